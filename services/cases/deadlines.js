import { daysBetween } from '../../utils/dates';
import { plural } from '../../utils/words';
import { awaitsResponse } from './status';

const URGENT_DAYS = 3;

/** Null once there is nothing left to send. */
export function deadlineOf(dispute, today) {
  if (!awaitsResponse(dispute)) return null;
  const daysLeft = daysBetween(today, dispute.dueDate);
  const ahead = daysLeft === 0 ? 'Due today' : `${plural(daysLeft, 'day')} left`;
  return { daysLeft, label: daysLeft < 0 ? 'Overdue' : ahead, isUrgent: daysLeft <= URGENT_DAYS };
}
