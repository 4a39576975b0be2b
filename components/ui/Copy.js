import { Text } from 'react-native';

import { colors } from '../../theme/colors';
import { typography } from '../../theme/typography';

/** All text goes through here, so that type and colour come only from the theme. */
export default function Copy({ variant = 'prose', color = 'ink', style, ...props }) {
  return <Text style={[typography[variant], { color: colors[color], flexShrink: 1 }, style]} {...props} />;
}
