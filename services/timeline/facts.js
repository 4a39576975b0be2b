import { dayOf } from '../../utils/dates';
import { lookUpReasonCode } from '../cases/reasonCodes';
import { inOrder } from './events';

/** The dates that findings and the statement reason about. Each is a moment, or undefined if not entered. */
export function factsOf(dispute, events, today) {
  const sorted = inOrder(events);
  // A promise or a deadline may lie ahead; anything else dated ahead has not happened.
  const mayLieAhead = ({ kind }) => ['promised_delivery', 'policy', 'cancellation', 'other'].includes(kind);
  const known = sorted.filter((event) => mayLieAhead(event) || dayOf(event.occurredAt) <= today);
  const momentsOf = (test) => known.filter(test).map(({ occurredAt }) => occurredAt);
  const all = (kind) => momentsOf((event) => event.kind === kind && event.starter !== 'other_order');
  const started = (starter) => momentsOf((event) => event.starter === starter);
  const renewals = all('renewal').filter((moment) => dayOf(moment) <= dispute.disputeDate);
  const renewed = renewals.find((moment) => dayOf(moment) === dispute.paymentDate) ?? renewals.at(-1);
  const isSubscription = dispute.reasonCategory === 'subscription_canceled';
  // A subscription's sign-up is not the disputed charge, so its date never stands in for one.
  const charge = isSubscription ? (renewed ?? all('payment').at(-1)) : (all('payment')[0] ?? all('order')[0]);
  const usesPaymentDate = dispute.paymentDate && dayOf(charge ?? '') !== dispute.paymentDate;
  return {
    ...lookUpReasonCode(dispute.reasonCode),
    dispute,
    today,
    all,
    started,
    future: sorted.filter((event) => !known.includes(event)),
    opened: dispute.disputeDate,
    charged: usesPaymentDate ? dispute.paymentDate : charge,
    ordered: all('order')[0],
    promised: all('promised_delivery')[0],
    shipped: all('shipment')[0],
    delivered: all('delivery')[0],
    lastUsed: all('access').at(-1),
    canceled: all('cancellation')[0],
    returned: all('return')[0],
    refunded: all('refund_issued')[0],
  };
}
