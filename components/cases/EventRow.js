import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { fullDay, withTime } from '../../utils/dates';
import { Copy, Grow, Icon, Line, Panel, Touch } from '../ui';

export default function EventRow({ event, onPress }) {
  const when = [withTime(fullDay, event.occurredAt), event.exhibits].filter(Boolean).join(' · ');
  const card = (
    <Panel lead={event.isDispute} style={styles.card}>
      <Grow>
        <Copy variant="caption" color="inkSoft">
          {when}
        </Copy>
        <Copy variant="item">{event.description}</Copy>
      </Grow>
      {!event.isDispute && <Icon name="chevron-right" color="inkSoft" />}
    </Panel>
  );
  return (
    <Line gap="md" testID="timeline-row">
      <View style={[styles.dot, event.isDispute && styles.disputeDot]} />
      <Grow>
        {event.isDispute ? (
          card
        ) : (
          <Touch label={[when, event.description]} onPress={onPress}>
            {card}
          </Touch>
        )}
      </Grow>
    </Line>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm + 2,
    borderRadius: corners.card,
  },
  dot: { width: 10, height: 10, borderRadius: corners.pill, backgroundColor: colors.mark },
  disputeDot: { backgroundColor: colors.badSolid },
});
