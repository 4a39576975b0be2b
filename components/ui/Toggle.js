import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import Copy from './Copy';
import { Grow } from './layout';
import Touch from './Touch';

/** The whole row is the switch, since the system's own is smaller than a thumb. */
export default function Toggle({ label, value, onChange }) {
  return (
    <Touch
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Grow>
        <Copy variant="item">{label}</Copy>
      </Grow>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: {
    width: 50,
    padding: space.xs,
    borderWidth: 1.5,
    borderRadius: corners.pill,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.goodSolid, backgroundColor: colors.goodSolid },
  knob: { width: 19, height: 19, borderRadius: corners.pill, backgroundColor: colors.outline },
  knobOn: { backgroundColor: colors.paper },
});
