import { View } from 'react-native';

import Copy from './Copy';

export default function Stat({ label, value, color, variant = 'stat', testID }) {
  return (
    <View accessible style={{ maxWidth: '100%' }}>
      <Copy variant="detail" color="inkSoft">
        {label}
      </Copy>
      <Copy variant={variant} color={color} testID={testID}>
        {value}
      </Copy>
    </View>
  );
}
