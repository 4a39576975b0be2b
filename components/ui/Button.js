import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space, targets } from '../../theme/spacing';
import Copy from './Copy';
import Icon from './Icon';
import Touch from './Touch';

const INKS = {
  main: 'ink',
  outline: 'ink',
  small: 'ink',
  danger: 'inkInverse',
  link: 'inkLink',
  dangerLink: 'badInk',
};

/** `main` is the one orange button of a screen. `name` is for a label that needs its context spoken. */
export default function Button({
  label,
  name = label,
  look = 'outline',
  icon,
  busy = false,
  disabled,
  onPress,
}) {
  const ink = INKS[look];
  const isLink = look === 'link' || look === 'dangerLink';
  return (
    <Touch
      label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.base, isLink ? styles.link : styles[look]]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Copy
        variant={isLink || look === 'small' ? 'label' : 'action'}
        color={ink}
        style={!isLink && styles.label}
      >
        {label}
      </Copy>
    </Touch>
  );
}

const outlined = { backgroundColor: colors.paper, borderWidth: 1.5, borderColor: colors.outline };

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: corners.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
  main: { minHeight: targets.main, backgroundColor: colors.action },
  outline: { minHeight: targets.main, ...outlined },
  small: { ...outlined, paddingHorizontal: space.md, gap: space.xs },
  danger: { minHeight: targets.main, backgroundColor: colors.badSolid },
  link: { alignSelf: 'flex-start', justifyContent: 'flex-start', paddingHorizontal: 0, gap: space.xs },
  label: { textAlign: 'center' },
});
