import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../theme/spacing';

const LEAST_WIDTH = 140;

/** Short fields two to a row, or one under another where the screen is narrow or the text large. */
export default function Pair({ stacked, style, children }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = stacked ? '100%' : LEAST_WIDTH * fontScale;
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
