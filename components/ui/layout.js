import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/spacing';

/** Children one under another. */
export function Stack({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: space[gap] }, style]} {...props} />;
}

/** Children side by side on one line. */
export function Line({ gap = 'sm', style, ...props }) {
  return <View style={[styles.line, { gap: space[gap] }, style]} {...props} />;
}

/** Children pushed to both ends, wrapping when large text leaves no room. */
export function Spread({ style, ...props }) {
  return <View style={[styles.spread, style]} {...props} />;
}

/** Takes the room that is left on a line. */
export function Grow({ style, ...props }) {
  return <View style={[styles.grow, style]} {...props} />;
}

/** Children that share a row and drop to the next when they need more than their share. */
export function Cells({ basis, children }) {
  return (
    <View style={styles.cells}>
      {[children].flat().map(
        (child, index) =>
          child && (
            <View key={index} style={[styles.cell, basis && { flexBasis: basis }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
  grow: { flex: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
