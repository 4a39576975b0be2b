import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space, targets } from '../../theme/spacing';
import Copy from './Copy';
import { Scrolling } from './scrolling';
import { useAnnouncement } from './useAnnouncement';

/** A control with its label above and its error, or else its hint, below. */
export default function Labelled({ label, error, hint, isFocused = false, children }) {
  const view = useRef(null);
  const { failedSaves, revealError, keepInView } = useContext(Scrolling);
  const hasError = Boolean(error);
  useAnnouncement(error && `${label}: ${error}`);
  useEffect(() => {
    if (failedSaves && hasError) revealError(view.current);
  }, [failedSaves, hasError, revealError]);
  useEffect(() => (isFocused ? keepInView(view.current) : undefined), [isFocused, keepInView]);

  return (
    <View ref={view} collapsable={false} style={styles.group}>
      {Boolean(label) && <Copy variant="label">{label}</Copy>}
      {children}
      {hasError && (
        <Copy variant="label" color="badInk" role="alert">
          {error}
        </Copy>
      )}
      {Boolean(hint) && (
        <Copy variant="caption" color="inkSoft">
          {hint}
        </Copy>
      )}
    </View>
  );
}

export const boxStyle = (hasError, isFocused) => [
  styles.box,
  isFocused && styles.focused,
  hasError && styles.wrong,
];

const styles = StyleSheet.create({
  group: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: targets.main,
    paddingHorizontal: space.md,
    borderWidth: 1.5,
    borderRadius: corners.control,
    borderColor: colors.outline,
    backgroundColor: colors.paper,
  },
  focused: { borderColor: colors.selected, boxShadow: `0 0 0 1px ${colors.selected}` },
  wrong: { borderColor: colors.badInk, backgroundColor: colors.badWash },
});
