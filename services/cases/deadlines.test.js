import { disputeWith } from '../../tests/support/cases';
import { deadlineOf } from './deadlines';

test.each([
  ['2027-03-13', '4 days left', false],
  ['2027-03-14', '3 days left', true],
  ['2027-03-16', '1 day left', true],
  ['2027-03-17', 'Due today', true],
  ['2027-03-18', 'Overdue', true],
])('on %s a case due on 17 March says %s', (today, label, isUrgent) => {
  expect(deadlineOf(disputeWith(), today)).toMatchObject({ label, isUrgent });
});

test.each(['submitted', 'closed', 'accepted'])('a %s case has no badge', (status) => {
  expect(deadlineOf(disputeWith({ status }), '2027-03-18')).toBeNull();
});

test.each([
  ['2027-03-16T23:59', '03:00', '1 day left'],
  ['2027-03-17T02:59', '03:00', 'Due today'],
  ['2027-03-17T18:00', '03:00', 'Overdue'],
  ['2027-03-17T23:59', '', 'Due today'],
  ['2027-03-18T00:00', '', 'Overdue'],
])('at %s a case due on 17 March at %j says %s', (now, dueTime, label) => {
  expect(deadlineOf(disputeWith({ dueTime }), now)).toMatchObject({ label, isOverdue: label === 'Overdue' });
});
