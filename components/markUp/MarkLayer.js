import { StyleSheet, View } from 'react-native';

import { gripsOf } from '../../services/marks/dragging';
import { colors } from '../../theme/colors';
import { placedAt } from './placing';

const HANDLE = 14;

function Handles({ box, size }) {
  return (
    <View style={placedAt(box)}>
      <View style={styles.frame} />
      {gripsOf(box, size).map(({ x, y }) => (
        <View
          key={`${x},${y}`}
          style={[
            styles.handle,
            // They stand just outside the box, so that a thin one is not hidden by them.
            { left: `${(x + 1) * 50}%`, marginLeft: (x * 0.6 - 1) * (HANDLE / 2) },
            { top: `${(y + 1) * 50}%`, marginTop: (y * 0.6 - 1) * (HANDLE / 2) },
          ]}
        />
      ))}
    </View>
  );
}

/** A page's marks over its picture, as boxes of the page as shown. `veiled` is what will not print. */
export default function MarkLayer({ size, covers, outlines, veiled, hints, hintStyle, held }) {
  const layer = (boxes, style) =>
    boxes.map((box, index) => <View key={index} style={[placedAt(box), style]} />);
  return (
    <>
      {layer(hints, [styles.hint, styles[hintStyle]])}
      {layer(covers, styles.cover)}
      {outlines.map((box, index) => (
        <View key={index} style={placedAt(box)}>
          <View style={styles.outline} />
        </View>
      ))}
      {layer(veiled, styles.veil)}
      {held && <Handles box={held} size={size} />}
    </>
  );
}

const around = (gap) => ({ position: 'absolute', left: -gap, top: -gap, right: -gap, bottom: -gap });
// A pale edge keeps black visible on a dark screenshot.
const halo = `0 0 0 1px ${colors.paper}, inset 0 0 0 0.5px ${colors.paper}`;

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.pen, boxShadow: `0 0 0 0.5px ${colors.paper}` },
  outline: { ...around(2), borderWidth: 2.5, borderColor: colors.pen, boxShadow: halo },
  veil: { backgroundColor: colors.scrim },
  hint: { borderRadius: 2, opacity: 0.35 },
  private: { backgroundColor: colors.badSolid },
  helpful: { backgroundColor: colors.action },
  frame: { ...around(3), borderWidth: 1.5, borderColor: colors.action },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderRadius: HANDLE / 2,
    borderWidth: 2,
    borderColor: colors.paper,
    backgroundColor: colors.action,
    boxShadow: `0 0 0 1px ${colors.ink}`,
  },
});
