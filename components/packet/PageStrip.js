import { FlatList, StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { space } from '../../theme/spacing';
import { range } from '../../utils/lists';

export const MINIATURE_WIDTH = 124;

/** A packet's pages in miniature, side by side. Only those near the screen are drawn. */
export default function PageStrip({ count, paper, renderPage }) {
  const size = { width: MINIATURE_WIDTH, height: (MINIATURE_WIDTH * paper.height) / paper.width };
  return (
    <FlatList
      horizontal
      role="group"
      aria-label="Pages"
      tabIndex={0}
      data={range(count)}
      keyExtractor={String}
      initialNumToRender={3}
      windowSize={2}
      style={styles.strip}
      contentContainerStyle={styles.pages}
      renderItem={({ item }) => <View style={[styles.page, size]}>{renderPage(item + 1)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.sand, marginHorizontal: -space.lg },
  pages: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  page: { backgroundColor: colors.paper, boxShadow: `0 1px 3px ${colors.rule}` },
});
