import { AnekLatin_500Medium } from '@expo-google-fonts/anek-latin/500Medium';
import { AnekLatin_600SemiBold } from '@expo-google-fonts/anek-latin/600SemiBold';
import { AnekLatin_700Bold } from '@expo-google-fonts/anek-latin/700Bold';
import { AnekLatin_800ExtraBold } from '@expo-google-fonts/anek-latin/800ExtraBold';

export const fontFiles = {
  Anek500: AnekLatin_500Medium,
  Anek600: AnekLatin_600SemiBold,
  Anek700: AnekLatin_700Bold,
  Anek800: AnekLatin_800ExtraBold,
};

// The weight is in the font file: setting fontWeight as well makes Android fall back to its own font.
const style = (fontSize, lineHeight, weight) => ({
  fontSize,
  lineHeight,
  fontFamily: `Anek${weight}`,
  includeFontPadding: false,
});

export const typography = {
  figure: style(44, 50, 800),
  display: style(30, 38, 800),
  title: style(22, 30, 700),
  stat: style(20, 26, 700),
  heading: style(18, 24, 700),
  action: style(16, 22, 700),
  item: style(16, 22, 600),
  prose: style(16, 22, 500),
  label: style(14, 20, 600),
  detail: style(14, 20, 500),
  caption: style(13, 18, 500),
  badge: style(13, 18, 700),
};
