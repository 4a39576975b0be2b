import { daysBetween, isBefore, spelledDay, withTime } from '../../utils/dates';
import { formatWithCode } from '../../utils/money';
import { plural } from '../../utils/words';
import { chosenDefences } from '../checklist/guidance';
import { factsOf } from '../timeline/facts';
import { citationsOf } from './citations';

const sentence = (text, citation) => `${text}${citation ? ` (${citation})` : ''}.`;
const on = (moment) => withTime(spelledDay, moment);

const DELIVERY_WORDS = {
  physical: 'The order was delivered',
  digital: 'Access was provided',
  service: 'The service was provided',
};

function orderSentence({ dispute, ordered }, cite) {
  const { orderRef, otherOrderRef, reasonCategory } = dispute;
  const named = (reference, key) => `order ${reference}${cite.ofItems([key]) && ` (${cite.ofItems([key])})`}`;
  if (reasonCategory === 'duplicate' && orderRef && otherOrderRef) {
    return `The disputed charge is for ${named(orderRef, 'receipt')}, and the other charge is for ${named(otherOrderRef, 'other_receipt')}.`;
  }
  const action =
    reasonCategory === 'subscription_canceled' ? 'The customer signed up' : 'The order was placed';
  return ordered && sentence(`${action} on ${on(ordered)}`, cite.ofMoment('order', ordered));
}

function shipmentSentence({ dispute: { carrier, trackingNumber, productType }, shipped }, cite) {
  if (productType !== 'physical' || !(shipped || trackingNumber)) return null;
  const text = shipped
    ? `It was shipped on ${on(shipped)}${carrier && ` with ${carrier}`}${trackingNumber && `, tracking number ${trackingNumber}`}`
    : `Its ${carrier && `${carrier} `}tracking number is ${trackingNumber}`;
  return sentence(text, cite.ofMoment('shipment', shipped) || cite.ofTracking());
}

function datedSentences(facts, cite) {
  const { dispute, opened, promised, delivered, charged, canceled, lastUsed, refunded } = facts;
  const lead = (moment) =>
    isBefore(moment, opened) ? `, ${plural(daysBetween(moment, opened), 'day')} before the dispute` : '';
  const dated = (kind, moment, text, tail = '') =>
    moment && sentence(`${text} ${on(moment)}${tail}`, cite.ofMoment(kind, moment));
  const renewed = facts.all('renewal').includes(charged) && charged;
  return [
    orderSentence(facts, cite),
    dated('promised_delivery', promised, 'The date promised was'),
    shipmentSentence(facts, cite),
    dated('delivery', delivered, `${DELIVERY_WORDS[dispute.productType]} on`, lead(delivered)),
    dated('renewal', renewed, 'The subscription renewed on'),
    dated(
      'cancellation',
      canceled,
      'The customer canceled on',
      isBefore(charged, canceled) ? ', after the charge' : '',
    ),
    dated('access', lastUsed, 'The purchase was used on'),
    dated('refund_issued', refunded, 'A refund was issued on', lead(refunded)),
  ];
}

/** Every sentence rests on something that the merchant chose, dated or wrote. */
export function draftStatement(dossier, today) {
  const { dispute, items, events } = dossier;
  const cite = citationsOf(dossier);
  const amount = formatWithCode(dispute.amountMinor, dispute.currency);
  const order = dispute.orderRef && ` on order ${dispute.orderRef}`;
  const position = [
    sentence(`We contest this dispute of ${amount}${order}`, cite.ofItems(['receipt'])),
    ...chosenDefences(dispute).map((defence) => sentence(defence.position, cite.ofItems(defence.requires))),
  ];
  const answers = items
    .filter(({ answer, state }) => answer && state === 'done')
    .map(({ answer, evidenceIds }) => [
      answer,
      cite.ofFiles(evidenceIds) && `(${cite.ofFiles(evidenceIds)})`,
    ]);
  return [
    position,
    datedSentences(factsOf(dispute, events, today), cite),
    ...answers,
    ['We ask that the chargeback be reversed.'],
  ]
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
}
