import { REASONS, RESULTS, STATUSES } from '../../locales/en';
import { fullDay, localDayOf } from '../../utils/dates';
import { deadlineOf, dueWords } from './deadlines';
import { hasOwnTitle } from './title';

const RESULT_TONES = { won: 'good', withdrawn: 'good', partial: 'caution', lost: 'bad' };

const dated = (verb, instant) => (instant ? `${verb} ${fullDay(localDayOf(instant))}` : '');

/** Where a case stands: the date that matters, and its result once nothing is left to send. */
export function standingOf(dispute, outcome) {
  const { status, stage } = dispute;
  if (status === 'submitted') return { when: 'Submitted', result: 'Awaiting the result', tone: 'note' };
  if (status === 'accepted') return { when: dated('Closed', dispute.acceptedAt), result: STATUSES.accepted };
  if (status !== 'closed')
    return { when: `${stage === 'inquiry' ? 'Inquiry due' : 'Due'} ${dueWords(dispute)}` };
  if (!outcome) return { when: '', result: STATUSES.closed };
  const { result, closedAt } = outcome;
  return { when: dated('Closed', closedAt), result: RESULTS[result], tone: RESULT_TONES[result] };
}

/** The line under a case's title. The deadline comes first, since a narrow header cuts the end. */
export function headlineOf(dispute, outcome, now) {
  const deadline = deadlineOf(dispute, now);
  const lead = deadline
    ? `${deadline.isOverdue ? 'Overdue' : 'Due'} ${dueWords(dispute)}`
    : standingOf(dispute, outcome).result;
  return hasOwnTitle(dispute) ? `${lead} · ${REASONS[dispute.reasonCategory]}` : lead;
}
