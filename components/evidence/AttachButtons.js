import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { Copy, Icon, Touch } from '../ui';

const WAYS = [
  { way: 'camera', label: 'Scan', icon: 'document-scanner' },
  { way: 'library', label: 'Choose image', icon: 'photo-library' },
  { way: 'document', label: 'Open file', icon: 'folder-open' },
  { way: 'text', label: 'Paste text', icon: 'content-paste' },
];

// Where the four do not fit on a line, they wrap two and two.
const PAIRS = [WAYS.slice(0, 2), WAYS.slice(2)];

export default function AttachButtons({ onPick, disabled }) {
  return (
    <View style={styles.tiles}>
      {PAIRS.map((pair) => (
        <View key={pair[0].way} style={[styles.tiles, styles.pair]}>
          {pair.map(({ way, label, icon }) => (
            <Touch
              key={way}
              label={label}
              disabled={disabled}
              onPress={() => onPick(way)}
              style={styles.tile}
            >
              <Icon name={icon} size={24} color="inkLink" />
              <Copy variant="badge" style={styles.label}>
                {label}
              </Copy>
            </Touch>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2 },
  pair: { flexGrow: 1, maxWidth: '100%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs + 2,
    minWidth: 56,
    borderWidth: 1.5,
    borderRadius: corners.control,
    borderColor: colors.outline,
    backgroundColor: colors.paper,
  },
  label: { textAlign: 'center' },
});
