import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { Copy, Icon } from '../ui';

export default function HeaderPill({ label, icon }) {
  return (
    <View style={[styles.pill, icon && styles.withIcon]}>
      <Copy variant="badge" maxFontSizeMultiplier={1.2}>
        {label}
      </Copy>
      {icon && <Icon name={icon} size={20} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 32,
    paddingHorizontal: space.md,
    borderRadius: corners.pill,
    backgroundColor: colors.page,
  },
  withIcon: { paddingRight: space.xs },
});
