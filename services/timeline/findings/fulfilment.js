import { daysBetween, isBefore } from '../../../utils/dates';
import { plural } from '../../../utils/words';
import { helps, hurts } from './rule';

const NOT_RECEIVED = ['not_received'];

/** Only while nothing else says where the parcel is. */
const awaitsScan = ({ dispute, shipped, delivered, returned, argues, concedes, has }) =>
  dispute.productType === 'physical' &&
  Boolean(shipped) &&
  !(delivered || returned || has('proof_of_delivery')) &&
  !argues(
    'delivered',
    'picked_up',
    'partly',
    'customs',
    'late_kept',
    'acknowledged',
    'refunded',
    'withdrawn',
  ) &&
  !concedes('never_sent', 'lost', 'untracked', 'came_back');
const cameBack = ({ returned, concedes }) => Boolean(returned) || concedes('came_back');
const cameLate = ({ promised, delivered }) => isBefore(promised, delivered);
const daysLeft = ({ today, dispute }) => daysBetween(today, dispute.dueDate);
const isSound = (facts) =>
  !isBefore(facts.delivered, facts.shipped) && !isBefore(facts.delivered, facts.ordered) && !cameBack(facts);
const complaintOf = (facts) => facts.started('complained')[0];

export const FULFILMENT = [
  helps({
    key: 'delivered_before_dispute',
    reasons: NOT_RECEIVED,
    title: 'Delivered before the dispute',
    detail: ({ delivered, opened }) =>
      `It arrived ${plural(daysBetween(delivered, opened), 'day')} before the customer disputed. This is the strongest position.`,
    holds: (facts) => isBefore(facts.delivered, facts.opened) && isSound(facts),
  }),
  helps({
    key: 'delivered_after_dispute',
    reasons: NOT_RECEIVED,
    title: 'Delivered on or after the dispute date',
    detail: 'It has arrived now, so this is still worth fighting. Make the delivery date plain.',
    holds: (facts) => Boolean(facts.delivered) && !isBefore(facts.delivered, facts.opened) && isSound(facts),
  }),
  hurts({
    key: 'no_delivery_scan',
    reasons: NOT_RECEIVED,
    tentative: true,
    title: 'No delivery scan yet',
    detail: (facts) =>
      daysLeft(facts) > 1
        ? `Wait for the scan before you respond, since there is usually one submission. You have ${daysLeft(facts)} days.`
        : 'There is no time left to wait for it, and tracking that is still in transit rarely wins.',
    holds: awaitsScan,
  }),
  helps({
    key: 'late_but_kept',
    reasons: NOT_RECEIVED,
    source: 'Visa §11.10.2.2',
    tentative: true,
    title: 'Late, but not sent back',
    detail: (facts) =>
      `On a Visa card the customer must return late goods, or try to.${facts.argues('late_kept') ? '' : ' If they did not, choose “It came late, and they kept it”.'}`,
    holds: (facts) => facts.dispute.productType === 'physical' && cameLate(facts) && !cameBack(facts),
  }),
  hurts({
    key: 'delivered_late',
    reasons: NOT_RECEIVED,
    tentative: true,
    title: 'It came later than you promised',
    detail: 'Show that they agreed to the new date, or used it anyway.',
    holds: (facts) => facts.dispute.productType !== 'physical' && cameLate(facts),
  }),
  helps({
    key: 'disputed_before_due',
    reasons: NOT_RECEIVED,
    title: 'Disputed before the promised date',
    detail: 'The order was not late when the customer disputed. Show the date that they saw at checkout.',
    holds: (facts) => isBefore(facts.opened, facts.promised) && !cameBack(facts),
  }),
  hurts({
    key: 'shipped_after_dispute',
    reasons: ['fraud'],
    title: 'Shipped after the dispute',
    detail: 'Banks expect the ship date to come before the dispute.',
    holds: ({ opened, shipped }) => isBefore(opened, shipped),
  }),
  helps({
    key: 'used_after_payment',
    reasons: ['fraud', 'not_received'],
    title: 'Used after the payment',
    detail: 'Show the account, the times and the IP address behind that use.',
    holds: ({ charged, lastUsed }) => Boolean(charged && lastUsed) && !isBefore(lastUsed, charged),
  }),
  helps({
    key: 'used_after_delivery',
    reasons: ['not_as_described'],
    title: 'Still used after delivery',
    detail: 'Continued use suggests that it was what they wanted.',
    holds: ({ delivered, ordered, lastUsed }) => isBefore(delivered ?? ordered, lastUsed),
  }),
  hurts({
    key: 'listing_edited',
    reasons: ['not_as_described'],
    title: 'The listing changed after the order',
    detail: 'A screenshot from today does not show what the customer saw. Find the earlier version.',
    holds: (facts) => isBefore(facts.ordered, facts.started('listing_edited').at(-1)),
  }),
  hurts({
    key: 'complaint_unanswered',
    reasons: ['not_as_described'],
    title: 'No reply to the complaint',
    detail: 'An unanswered complaint weakens a case badly. If you did reply, add it.',
    tentative: true,
    holds: (facts) =>
      Boolean(complaintOf(facts)) &&
      !facts.argues('offer_refused', 'remedied') &&
      facts.all('contact').filter((moment) => !isBefore(moment, complaintOf(facts))).length ===
        facts.started('complained').length,
  }),
];
