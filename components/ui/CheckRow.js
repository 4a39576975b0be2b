import { StyleSheet } from 'react-native';

import { space } from '../../theme/spacing';
import Copy from './Copy';
import Icon from './Icon';
import { Grow } from './layout';
import Touch from './Touch';

export default function CheckRow({ label, name = label, detail, checked, onChange }) {
  return (
    <Touch
      role="checkbox"
      label={name}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Icon
        name={checked ? 'check-box' : 'check-box-outline-blank'}
        size={26}
        color={checked ? 'goodSolid' : 'outline'}
      />
      <Grow>
        <Copy>{label}</Copy>
        {Boolean(detail) && (
          <Copy variant="caption" color="inkSoft">
            {detail}
          </Copy>
        )}
      </Grow>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});
