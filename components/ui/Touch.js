import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { targets } from '../../theme/spacing';
import { acceptsTap } from './secondTap';

/**
 * The one pressable: named, large enough for a thumb, and dimmed while pressed.
 * A row with several texts gives them all as its `label`, in order, so that a screen reader misses none.
 */
export default function Touch({ label, role = 'button', disabled, style, onPress, ...props }) {
  const id = useId();
  const texts = [label].flat().filter(Boolean);
  return (
    <Pressable
      role={role}
      aria-label={texts.join(', ')}
      disabled={disabled}
      // Under another name, it is another control to whoever taps it.
      onPress={(event) => acceptsTap(event, id + texts[0]) && onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: targets.least, minWidth: targets.least, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
