import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { colors } from '../../theme/colors';

export const iconFont = MaterialIcons.font;

/** Decoration only: the control around an icon carries the name. */
export default function Icon({ name, size = 22, color = 'ink' }) {
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
