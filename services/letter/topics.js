import { hasCardNumber } from '../packet/cardNumbers';
import { ended, oneLine } from './prose';
import { boxParagraphs, textWithin } from './shortForms';

// For each box, the points and checklist items that belong in it.
const TOPICS = {
  product_description: ['matched', 'as_agreed', 'contract', 'listing', 'item_condition', 'authentic'],
  access_activity_log: ['used', 'account_used', 'kept_using', 'access_log'],
  refund_policy_disclosure: ['policy', 'refund_policy', 'policy_disclosure'],
  refund_refusal_explanation: [
    'refunded',
    'refunded_otherwise',
    'credit_only',
    'outside_policy',
    'nothing_returned',
    'used_up',
    'part_refunded',
    'refusal_reason',
  ],
  cancellation_policy_disclosure: [
    'consent',
    'terms',
    'trial',
    'cancellation_policy',
    'cancel_path',
    'policy_disclosure',
    'policy',
  ],
  cancellation_rebuttal: [
    'instalment',
    'not_recurring',
    'in_arrears',
    'canceled_later',
    'never_canceled',
    'wrong_route',
    'kept_using',
    'nothing_returned',
    'cancellation_log',
  ],
  duplicate_charge_explanation: [
    'two_orders',
    'hold',
    'instalments',
    'other_payment',
    'other_order',
    'both_supplied',
    'payment_log',
    'difference',
  ],
};

/** What the letter says on one topic, for a form that has a box for it. Empty when it says nothing. */
export function topicText(topic, dossier, context, limit) {
  const sold = topic === 'product_description' && oneLine(dossier.dispute.itemDescription);
  const onTopic = boxParagraphs(dossier, context)
    .filter(({ key, itemKeys }) => [key, ...itemKeys].some((name) => TOPICS[topic].includes(name)))
    .map((paragraph) => ({ ...paragraph, number: 0 }));
  const opening = sold && !hasCardNumber(sold) ? [{ role: 'request', number: 0, text: ended(sold) }] : [];
  return textWithin([...opening, ...onTopic], limit);
}
