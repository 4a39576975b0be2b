import { StyleSheet, View } from 'react-native';

import { tones } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import Copy from './Copy';
import Icon from './Icon';
import { Grow } from './layout';
import { useAnnouncement } from './useAnnouncement';

const ICONS = { good: 'check-circle', caution: 'warning-amber', bad: 'error-outline', note: 'info-outline' };

/** `alert` is for something that has just happened, and has it spoken. */
export default function Banner({
  tone = 'note',
  icon = ICONS[tone],
  title,
  text = [],
  alert = false,
  testID,
  children,
}) {
  const { ink, wash, edge } = tones[tone];
  const lines = [text].flat();
  useAnnouncement(alert && [title, ...lines].filter(Boolean).join('. '));
  return (
    <View
      testID={testID}
      role={alert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: wash, borderColor: edge }]}
    >
      <Icon name={icon} size={20} color={ink} />
      <Grow style={styles.body}>
        {Boolean(title) && (
          <Copy variant="action" color={ink}>
            {title}
          </Copy>
        )}
        {lines.map((line, index) => (
          <Copy key={index} variant="detail" color={ink}>
            {line}
          </Copy>
        ))}
        {children && <View style={styles.action}>{children}</View>}
      </Grow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    borderWidth: 1,
    borderRadius: corners.control,
    padding: space.md,
  },
  body: { gap: 2 },
  action: { marginTop: -space.xs, marginBottom: -space.md },
});
