import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners } from '../../theme/spacing';

export default function Meter({ label, fraction, color = 'goodSolid' }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corners.pill, backgroundColor: colors.sand },
  fill: { height: 8, borderRadius: corners.pill },
});
