import { without } from '../../utils/lists';
import { checklistItem } from '../../records/checklistItem';
import { guidanceFor, templateFor } from './guidance';

export const ITEM_LIMITS = checklistItem.limits;

export const newItem = (id, caseId, fields) => checklistItem.create({ id, caseId, ...fields });

export const isOwnItem = (item) => !item.templateKey;
const hasProof = (item) => item.evidenceIds.length > 0 || Boolean(item.answer);
export const isWorkedOn = (item) => item.state !== 'open' || hasProof(item);

/** The checklist that a case should have now. Work that the template no longer asks for stays, as optional. */
export function fitChecklist(items, dispute, newId) {
  const template = templateFor(dispute);
  const fitted = template.map(({ templateKey, label, required }) => ({
    ...(items.find((item) => item.templateKey === templateKey) ?? newItem(newId(), dispute.id, { label })),
    templateKey,
    reason: dispute.reasonCategory,
    label,
    required,
  }));
  const kept = items
    .filter((item) => !template.some(({ templateKey }) => templateKey === item.templateKey))
    .filter((item) => isOwnItem(item) || isWorkedOn(item))
    .map((item) => ({ ...item, required: false }));
  return [...fitted, ...kept];
}

const withState = (item, state) => ({ ...item, state, unavailableReason: '' });

export const ticked = (item, isDone) => withState(item, isDone ? 'done' : 'open');

export function markedUnavailable(item, unavailableReason) {
  return unavailableReason
    ? { ...item, state: 'unavailable', unavailableReason }
    : ticked(item, hasProof(item));
}

export function answered(item, answer) {
  const next = { ...item, answer };
  return answer === item.answer ? item : ticked(next, hasProof(next));
}

export const linked = (item, evidenceId) =>
  ticked({ ...item, evidenceIds: [...without(item.evidenceIds, evidenceId), evidenceId] }, true);

export function unlinked(item, evidenceId) {
  if (!item.evidenceIds.includes(evidenceId)) return item;
  const next = { ...item, evidenceIds: without(item.evidenceIds, evidenceId) };
  return next.state === 'done' && !hasProof(next) ? ticked(next, false) : next;
}

export function progressOf(items) {
  const required = items.filter((item) => item.required);
  const inState = (state) => required.filter((item) => item.state === state);
  return {
    total: required.length,
    done: inState('done').length,
    open: inState('open'),
    unavailable: inState('unavailable'),
  };
}

/** Ticked items that will show the bank nothing, given the files that the packet holds. */
export const ticksWithoutFile = (items, printedIds) =>
  items.filter(
    (item) =>
      item.state === 'done' &&
      !item.answer &&
      !guidanceFor(item).forMerchant &&
      !item.evidenceIds.some((id) => printedIds.includes(id)),
  );

export const itemsLinkedTo = (items, evidenceId) =>
  items.filter((item) => item.evidenceIds.includes(evidenceId));

export const evidenceOfKeys = (items, templateKeys) =>
  items.filter((item) => templateKeys.includes(item.templateKey)).flatMap((item) => item.evidenceIds);
