import { StyleSheet, View } from 'react-native';

import { tones } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import Copy from './Copy';
import Icon from './Icon';

export default function Badge({ label, tone = 'plain', icon }) {
  const { ink, wash, edge } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: wash, borderColor: edge }]}>
      {icon && <Icon name={icon} size={15} color={ink} />}
      <Copy variant="badge" color={ink}>
        {label}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderRadius: corners.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    maxWidth: '100%',
  },
});
