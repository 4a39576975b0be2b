import { formatWithCode } from '../../utils/money';
import { listOf, plural } from '../../utils/words';
import { processorOf } from '../processors/processors';
import { oneLine } from './prose';
import { soldPhrase } from './weave';

const PURCHASES = { physical: 'the order', digital: 'the purchase', service: 'had the service' };
const SHARED_DETAILS = { ip: 'IP address', device: 'device', login: 'login', address: 'delivery address' };

/** "order 1847", whether the merchant typed "1847" or "Order 1847". */
const referenceTo = (noun, reference) =>
  reference && (/^(order|invoice|booking)\b\W/i.test(reference) ? reference : `${noun} ${reference}`);

const addressOf = (text) => oneLine(text.replace(/,?\s*\n\s*/g, ', ')).replace(/[.,]$/, '');

/** Names that a letter may use again and again. */
export function wordsOf(dispute, share) {
  const money = (minor) => formatWithCode(minor, dispute.currency);
  const who = dispute.reasonCategory === 'fraud' ? 'the cardholder' : 'the customer';
  const isWallet = processorOf(dispute.processorLabel)?.key === 'paypal';
  return {
    who,
    purchase: PURCHASES[dispute.productType],
    buyer: dispute.customerName || who,
    carrier: dispute.productType === 'physical' ? dispute.carrier : '',
    order: referenceTo('order', dispute.orderRef) || 'an order',
    amount: money(dispute.amountMinor),
    share: share > 0 && share < dispute.amountMinor ? money(share) : '',
    refundedPart:
      dispute.refundedMinor > 0 ? `${money(dispute.refundedMinor)} of the payment` : 'part of the payment',
    reversal: isWallet ? 'the dispute be decided in our favor' : 'the chargeback be reversed',
  };
}

/** Facts that a letter states once. */
export function particularsOf(dispute, usage) {
  const isPhysical = dispute.productType === 'physical';
  return {
    item: dispute.itemDescription && soldPhrase(dispute.itemDescription),
    customer: dispute.customerName,
    email: dispute.customerEmail,
    lastFour: dispute.cardLastFour,
    orderRef: referenceTo('order', dispute.orderRef),
    invoice: referenceTo('invoice', dispute.orderRef),
    otherOrder: referenceTo('order', dispute.otherOrderRef),
    tracking: isPhysical && dispute.trackingNumber,
    shippingAddress: isPhysical && addressOf(dispute.shippingAddress),
    billingAddress: addressOf(dispute.billingAddress),
    sharedDetails: listOf(dispute.earlierPayments.matches.map((key) => SHARED_DETAILS[key])),
    loggedDays: usage.days.length > 1 && plural(usage.days.length, 'day'),
  };
}
