import { Text } from 'react-native';

import { colors } from '../../theme/colors';
import { typography } from '../../theme/typography';

// Type that is already large grows less, so that an amount stays on one line.
const MOST_SCALE = { figure: 1.2, display: 1.5 };

/** All text goes through here, so that type and colour come only from the theme. */
export default function Copy({ variant = 'prose', color = 'ink', style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MOST_SCALE[variant]}
      style={[typography[variant], { color: colors[color], flexShrink: 1 }, style]}
      {...props}
    />
  );
}
