import { daysBetween, shortDay, timeOf, toMoment, withTime } from '../../utils/dates';
import { plural } from '../../utils/words';
import { awaitsResponse } from './status';

const URGENT_DAYS = 3;

const dueMoment = ({ dueDate, dueTime }) => toMoment(dueDate, dueTime);

export const dueWords = (dispute) => withTime(shortDay, dueMoment(dispute));

/** Null once there is nothing left to send. `now` is a moment; given a bare day, a due time is not counted. */
export function deadlineOf(dispute, now) {
  if (!awaitsResponse(dispute)) return null;
  const daysLeft = daysBetween(now, dispute.dueDate);
  const isPastItsTime = daysLeft === 0 && Boolean(dispute.dueTime) && timeOf(now) >= dispute.dueTime;
  const isOverdue = daysLeft < 0 || isPastItsTime;
  const ahead = daysLeft === 0 ? 'Due today' : `${plural(daysLeft, 'day')} left`;
  return { daysLeft, isOverdue, label: isOverdue ? 'Overdue' : ahead, isUrgent: daysLeft <= URGENT_DAYS };
}
