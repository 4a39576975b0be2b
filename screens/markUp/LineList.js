import { FlatList, StyleSheet } from 'react-native';

import { CheckRow, Copy } from '../../components/ui';
import { colors } from '../../theme/colors';
import { space } from '../../theme/spacing';

const INVITATIONS = {
  crop: 'Tick the first and the last line to keep.',
  cover: 'Tick a line to black it out.',
  outline: 'Tick a line to outline it.',
};

function invitationFor(tool, { reading, lines }) {
  if (lines.length) return INVITATIONS[tool];
  return reading === undefined ? 'Reading this page…' : 'No lines could be read on this page.';
}

/** Marking without a drag or a precise tap, and with a screen reader. */
export default function LineList({ marking, finds }) {
  return (
    <FlatList
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={styles.content}
      data={finds.lines}
      extraData={marking}
      initialNumToRender={40}
      ListHeaderComponent={
        <Copy variant="label" color="inkSoft">
          {invitationFor(marking.tool, finds)}
        </Copy>
      }
      renderItem={({ item: line }) => (
        <CheckRow
          label={line.text}
          checked={marking.holds(line)}
          onChange={(isWanted) => (isWanted ? marking.markPassages([line]) : marking.unmark(line))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, backgroundColor: colors.page },
  content: { padding: space.lg },
});
