import { isBefore } from '../../../utils/dates';
import { hurts } from './rule';

const conflict = (key, title, holds) =>
  hurts({
    key,
    title,
    holds,
    conflict: true,
    tentative: true,
    detail: 'Check the dates. A reviewer who sees this will doubt the rest.',
  });

export const CONFLICTS = [
  conflict('delivery_before_shipment', 'Delivery is dated before shipment', (facts) =>
    isBefore(facts.delivered, facts.shipped),
  ),
  conflict('shipment_before_order', 'Shipment is dated before the order', (facts) =>
    isBefore(facts.shipped, facts.ordered),
  ),
  conflict('delivery_before_order', 'Delivery is dated before the order', (facts) =>
    isBefore(facts.delivered, facts.ordered),
  ),
  conflict('cancellation_before_order', 'The cancellation is dated before the order', (facts) =>
    isBefore(facts.canceled, facts.ordered),
  ),
  conflict('return_before_shipment', 'The return is dated before shipment', (facts) =>
    isBefore(facts.returned, facts.shipped ?? facts.ordered),
  ),
  conflict('refund_before_payment', 'The refund is dated before the payment', (facts) =>
    isBefore(facts.refunded, facts.charged),
  ),
  conflict('order_after_dispute', 'The order or payment is dated after the dispute', (facts) =>
    [facts.ordered, facts.charged].some((moment) => isBefore(facts.opened, moment)),
  ),
  conflict('event_in_future', 'An event is dated in the future', (facts) => facts.future.length > 0),
];
