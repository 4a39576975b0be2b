import { StyleSheet } from 'react-native';

import { space } from '../../theme/spacing';
import { Copy, Icon, Touch } from '../ui';

const BOXES = {
  all: { icon: 'check-box', color: 'goodSolid', checked: true },
  some: { icon: 'indeterminate-check-box', color: 'goodSolid', checked: 'mixed' },
  none: { icon: 'check-box-outline-blank', color: 'outline', checked: false },
};

/** Whether 'all', 'some' or 'none' of a page or part prints. A tap on 'some' leaves the rest out too. */
export default function PrintCheck({ name, prints, onChoose }) {
  const { icon, color, checked } = BOXES[prints];
  return (
    <Touch
      role="checkbox"
      label={name}
      aria-checked={checked}
      onPress={() => onChoose(!checked)}
      style={styles.check}
    >
      <Icon name={icon} size={24} color={color} />
      <Copy variant="label">{name}</Copy>
    </Touch>
  );
}

const styles = StyleSheet.create({
  check: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
