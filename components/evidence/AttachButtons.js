import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { Copy, Icon, Touch } from '../ui';

const PICKERS = [
  { picker: 'camera', label: 'Scan', icon: 'document-scanner' },
  { picker: 'library', label: 'Choose image', icon: 'photo-library' },
  { picker: 'document', label: 'Open file', icon: 'folder-open' },
];

export default function AttachButtons({ onPick, disabled }) {
  return (
    <View style={styles.tiles}>
      {PICKERS.map(({ picker, label, icon }) => (
        <Touch
          key={picker}
          label={label}
          disabled={disabled}
          onPress={() => onPick(picker)}
          style={styles.tile}
        >
          <Icon name={icon} size={24} color="inkLink" />
          <Copy variant="label">{label}</Copy>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    padding: space.sm + 2,
    minWidth: 80,
    borderWidth: 1.5,
    borderRadius: corners.control,
    borderColor: colors.outline,
    backgroundColor: colors.paper,
  },
});
