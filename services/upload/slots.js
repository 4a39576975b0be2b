import { isInPacket } from '../evidence/ordering';
import KINDS from './evidenceKinds.json';
import { formOf } from './forms';

/** The slot for a file is that of the first item it is linked to which has one, required items first. */
function slotFor(file, items, slots) {
  const linked = items.filter(({ evidenceIds }) => evidenceIds.includes(file.id));
  const inOrder = [
    ...linked.filter(({ required }) => required),
    ...linked.filter(({ required }) => !required),
  ];
  return inOrder.flatMap(({ templateKey }) =>
    slots.filter(({ takes }) => KINDS[takes].includes(templateKey)),
  )[0];
}

/**
 * The exhibits dealt out over the slots of the case's form, each to exactly one. The last slot takes the
 * letter and whatever fits nowhere else. Empty when there is nothing to deal out: one PDF then says it all.
 */
export function slotsOf({ dispute, items, evidence }) {
  const slots = formOf(dispute).boxes.filter(({ gives }) => gives === 'slot');
  const exhibits = evidence.filter(isInPacket);
  const idsIn = (slot) => exhibits.filter((file) => slotFor(file, items, slots) === slot).map(({ id }) => id);
  const filled = slots
    .map((slot) => ({ key: slot.key, name: slot.name, evidenceIds: idsIn(slot), hasFront: false }))
    .filter(({ evidenceIds }) => evidenceIds.length);
  const rest = { key: 'packet', name: 'Response', evidenceIds: idsIn(undefined), hasFront: true };
  return filled.length ? [...filled, rest] : [];
}
