import { Problem } from '../../utils/problem';
import { STATUSES } from '../../locales/en';

const MOVES = {
  draft: ['evaluating', 'fighting', 'accepted', 'closed'],
  evaluating: ['fighting', 'accepted', 'closed'],
  fighting: ['submitted', 'accepted', 'closed'],
  submitted: ['fighting', 'closed'],
  closed: ['fighting'],
  accepted: ['fighting'],
};

const DECISION_OF = { fighting: 'fight', accepted: 'accept' };

export const ACTIVE_STATUSES = ['draft', 'evaluating', 'fighting', 'submitted'];

export const isActive = ({ status }) => ACTIVE_STATUSES.includes(status);
export const isUndecided = ({ status }) => status === 'draft' || status === 'evaluating';
export const awaitsResponse = (dispute) => isActive(dispute) && dispute.status !== 'submitted';
export const canMove = ({ status }, to) => MOVES[status].includes(to);

/** The one place where a status changes. */
export function moved(dispute, status, now) {
  if (!canMove(dispute, status)) {
    throw new Problem(`A case cannot go from ${STATUSES[dispute.status]} to ${STATUSES[status]}.`);
  }
  return {
    ...dispute,
    status,
    decision: DECISION_OF[status] ?? dispute.decision,
    acceptedAt: status === 'accepted' ? now : null,
  };
}

/** The first edit of a decision's inputs ends the draft. */
export const beingEvaluated = (dispute, now) =>
  dispute.status === 'draft' ? moved(dispute, 'evaluating', now) : dispute;

/** A later deadline that is still ahead suggests that a submitted case needs another answer. */
export const mayHaveComeBack = (dispute, dueDate, today) =>
  dispute.status === 'submitted' && dueDate > dispute.dueDate && dueDate >= today;

function labelOf(dispute, status) {
  if (!isActive(dispute)) return 'Reopen case';
  if (dispute.status === 'submitted' && status === 'fighting') return 'I have not uploaded it yet';
  return {
    fighting: 'Fight this dispute',
    accepted: 'Accept the dispute',
    submitted: 'I uploaded it myself',
    closed: 'Record the outcome',
  }[status];
}

/** The moves that the status control offers. Evaluating is reached by editing the decision, not chosen. */
export const movesFrom = (dispute) => [
  ...MOVES[dispute.status]
    .filter((status) => status !== 'evaluating')
    .map((status) => ({ status, label: labelOf(dispute, status) })),
  ...(dispute.status === 'submitted'
    ? [{ status: 'fighting', label: 'It came back with a new deadline', needsDeadline: true }]
    : []),
];
