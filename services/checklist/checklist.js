import { without } from '../../utils/lists';
import { checklistItem } from '../../records/checklistItem';
import { guidanceFor, templateFor } from './guidance';

export const ITEM_LIMITS = checklistItem.limits;

export const newItem = (id, caseId, fields) => checklistItem.create({ id, caseId, ...fields });

export const isOwnItem = (item) => !item.templateKey;
const hasProof = (item) => item.evidenceIds.length > 0 || Boolean(item.answer);
export const isWorkedOn = (item) => item.state !== 'open' || hasProof(item);

/** The items that answer the case as it stands, the merchant's own included. */
export const currentItems = (items) => items.filter(({ isAside }) => !isAside);

/** Reasons share item keys, but work carries over only where the item asks the same thing. */
function itemFor(entry, items, reason) {
  const namesakes = items.filter(({ templateKey }) => templateKey === entry.templateKey);
  return (
    namesakes.find((item) => item.reason === reason) ??
    namesakes.find((item) => entry.templateKey === 'receipt' || guidanceFor(item).label === entry.label)
  );
}

const changed = (item, fields) =>
  Object.keys(fields).every((name) => item[name] === fields[name]) ? item : { ...item, ...fields };

/**
 * The checklist that a case should have, and the same array if it has it already. Work that the template
 * does not ask for is set aside: it stays, and counts again when its question comes back.
 */
export function fitChecklist(items, dispute, newId) {
  const reason = dispute.reasonCategory;
  const fitted = templateFor(dispute).flatMap((entry) => {
    const { templateKey, label, required, isRuledOut } = entry;
    const item = itemFor(entry, items, reason);
    if (isRuledOut && !(item && isWorkedOn(item))) return [];
    const fields = { templateKey, reason, label, required, isAside: false };
    return item ? changed(item, fields) : newItem(newId(), dispute.id, fields);
  });
  const kept = items
    .filter((item) => !fitted.some(({ id }) => id === item.id) && (isOwnItem(item) || isWorkedOn(item)))
    .map((item) => changed(item, { required: false, isAside: !isOwnItem(item) }));
  const next = [...fitted, ...kept];
  return next.length === items.length && next.every((item, index) => item === items[index]) ? items : next;
}

/** A tick hides why an item was not available, so that taking the tick away brings the reason back. */
export function ticked(item, isDone) {
  const undone = item.unavailableReason ? 'unavailable' : 'open';
  return { ...item, state: isDone ? 'done' : undone };
}

export const markedUnavailable = (item, unavailableReason) =>
  ticked({ ...item, unavailableReason }, !unavailableReason && hasProof(item));

export function answered(item, answer, exhibitIds = []) {
  const next = { ...item, answer, exhibitIds };
  return ticked(next, hasProof(next));
}

export const linked = (item, evidenceId) =>
  ticked({ ...item, evidenceIds: [...without(item.evidenceIds, evidenceId), evidenceId] }, true);

export function unlinked(item, evidenceId) {
  if (!item.evidenceIds.includes(evidenceId)) return item;
  const next = { ...item, evidenceIds: without(item.evidenceIds, evidenceId) };
  return next.state === 'done' && !hasProof(next) ? ticked(next, false) : next;
}

export const sectionsOf = (items) => ({
  required: items.filter(({ required }) => required),
  optional: currentItems(items).filter(({ required }) => !required),
  aside: items.filter(({ isAside }) => isAside),
});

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
  currentItems(items).filter(
    (item) =>
      item.state === 'done' &&
      !item.answer &&
      !guidanceFor(item).forMerchant &&
      !item.evidenceIds.some((id) => printedIds.includes(id)),
  );

export const itemsLinkedTo = (items, evidenceId) =>
  items.filter((item) => item.evidenceIds.includes(evidenceId));

export const itemsOfKeys = (items, templateKeys) =>
  currentItems(items).filter((item) => templateKeys.includes(item.templateKey));

export const evidenceOfKeys = (items, templateKeys) =>
  itemsOfKeys(items, templateKeys).flatMap((item) => item.evidenceIds);

export const isAnyIn = (state, items, templateKeys = []) =>
  itemsOfKeys(items, templateKeys).some((item) => item.state === state);
