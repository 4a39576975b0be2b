import { View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { Copy, Stack } from '../ui';

const PARTS = { why: 'Why it matters', show: 'It must show', where: 'Where to find it' };

export default function ItemGuidance({ guidance }) {
  return (
    <Stack
      gap="sm"
      style={{ padding: space.md, borderRadius: corners.control, backgroundColor: colors.page }}
    >
      {Object.entries(PARTS).map(([part, title]) => (
        <View key={part} accessible>
          <Copy variant="badge" color="inkLink">
            {title}
          </Copy>
          <Copy variant="detail">{guidance[part]}</Copy>
        </View>
      ))}
    </Stack>
  );
}
