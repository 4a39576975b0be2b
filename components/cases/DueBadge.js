import { Badge } from '../ui';

export default function DueBadge({ deadline: { label, isUrgent } }) {
  return <Badge icon="schedule" label={label} tone={isUrgent ? 'bad' : 'plain'} />;
}
