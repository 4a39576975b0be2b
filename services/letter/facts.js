import { fitsCase } from '../timeline/events';
import { factsOf } from '../timeline/facts';
import { CONFLICTS } from '../timeline/findings/conflicts';

// Of two dates in an impossible order, either may be the wrong one.
const DOUBTED_BY = {
  delivery_before_shipment: ['delivered', 'shipped'],
  shipment_before_order: ['shipped', 'ordered'],
  delivery_before_order: ['delivered', 'ordered'],
  cancellation_before_order: ['canceled', 'ordered'],
  return_before_shipment: ['returned', 'shipped'],
  refund_before_payment: ['refunded', 'charged'],
  order_after_dispute: ['ordered', 'charged'],
};

/** The case's dates, from the events that fit its type of product. */
export const enteredFacts = ({ dispute, events }, today) =>
  factsOf(dispute, events.filter(fitsCase(dispute)), today);

/** The dates that may be told to the bank: those that were given, and that no other date contradicts. */
export function letterFacts(dossier, today) {
  const facts = enteredFacts(dossier, today);
  const doubted = CONFLICTS.filter(({ holds }) => holds(facts)).flatMap(({ key }) => DOUBTED_BY[key] ?? []);
  const assumed = dossier.dispute.isDisputeDateAssumed ? ['opened'] : [];
  return { ...facts, ...Object.fromEntries([...doubted, ...assumed].map((name) => [name, undefined])) };
}
