import { dayOf, daysBetween, isBefore, timeOf, toDate } from '../../../utils/dates';
import { helps, hurts, mayBe } from './rule';

const SUBSCRIPTION = ['subscription_canceled'];
const CREDIT = ['credit_not_processed'];
const REMINDER_DAYS = 7;
const DOUBLE_CLICK_MINUTES = 10;
const CAPTURE_DAYS = { visa: 10, amex: 7 };
const VISA_SHORT_CAPTURE_DAYS = 5;

const usedAfterCanceling = (facts) =>
  facts.all('access').some((moment) => isBefore(facts.canceled, moment) && dayOf(moment) <= facts.opened);

/** Undefined unless the dates, or the times on a shared day, can tell. */
function minutesBetweenOrders(facts) {
  const [first, second] = [facts.ordered, facts.started('other_order')[0] ?? facts.all('order')[1]];
  if (!first || !second) return undefined;
  if (timeOf(first) && timeOf(second)) return Math.abs(toDate(first) - toDate(second)) / 60_000;
  return dayOf(first) === dayOf(second) ? undefined : Infinity;
}

const requestOf = (facts) =>
  [facts.all('refund_request')[0], facts.canceled, facts.returned].filter(Boolean).sort()[0];
const daysFrom = (from, to) => (from && to ? daysBetween(from, to) : undefined);
const captureDays = (facts) => daysFrom(facts.started('authorized')[0], facts.started('captured')[0]);
const isCapturedLate = (facts) => captureDays(facts) > (CAPTURE_DAYS[facts.network] ?? CAPTURE_DAYS.visa);

const claimsRefund = (facts) =>
  facts.argues('refunded', 'part_refunded', 'refunded_otherwise', 'credit_only');
const wasSentAgain = ({ all, returned }) =>
  [...all('shipment'), ...all('delivery')].some((moment) => isBefore(returned, moment));

export const BILLING = [
  helps({
    key: 'refunded_before_dispute',
    title: 'Refunded before the dispute',
    detail: (facts) =>
      `A refund to the card is close to decisive. ${claimsRefund(facts) ? 'Attach' : 'Under Decision, say whether it was all or part, then attach'} its record.`,
    holds: ({ refunded, opened, charged }) => isBefore(refunded, opened) && !isBefore(refunded, charged),
  }),
  hurts({
    key: 'refunded_after_dispute',
    tentative: true,
    title: 'Refunded on or after the dispute date',
    detail: 'You may have paid twice. Respond with proof of the refund to get one payment back.',
    holds: ({ refunded, opened }) => Boolean(refunded) && !isBefore(refunded, opened),
  }),
  helps({
    key: 'canceled_after_charge',
    reasons: SUBSCRIPTION,
    title: 'Canceled after the renewal',
    detail: (facts) =>
      `The plan was active when you charged. This is strong for you.${mayBe('visa', facts) ? ' Visa is reported to treat such a dispute as invalid: raise it with your processor.' : ''}`,
    holds: ({ charged, canceled }) => isBefore(charged, canceled),
  }),
  hurts({
    key: 'canceled_before_charge',
    reasons: SUBSCRIPTION,
    decisive: true,
    title: 'Canceled before the renewal',
    source: 'Visa §11.10.3.6',
    unless: ['used_after_canceling', 'kept_using'],
    detail:
      'With no later use, this decides the case against you, unless the charge was for earlier time. If it took effect later, enter that date.',
    holds: (facts) =>
      isBefore(facts.canceled, facts.charged) && !facts.argues('in_arrears', 'instalment', 'not_recurring'),
  }),
  hurts({
    key: 'canceled_on_charge_day',
    reasons: SUBSCRIPTION,
    tentative: true,
    title: 'Canceled on the day of the renewal',
    detail: 'Which came first decides this. Add both times, in the same time zone.',
    holds: ({ charged, canceled }) =>
      Boolean(charged && canceled) && !isBefore(charged, canceled) && !isBefore(canceled, charged),
  }),
  helps({
    key: 'used_after_canceling',
    reasons: SUBSCRIPTION,
    title: 'Used after canceling',
    detail: 'Use between the cancellation and the dispute is a defence that Visa recognizes.',
    holds: usedAfterCanceling,
  }),
  hurts({
    key: 'late_reminder',
    reasons: SUBSCRIPTION,
    tentative: true,
    title: `The reminder gave less than ${REMINDER_DAYS} days`,
    source: 'Visa §5.8.11.1',
    detail:
      'That breaks Visa’s notice rule if the charge followed a trial or an offer, or in Europe a change of terms.',
    holds: (facts) =>
      mayBe('visa', facts) && daysFrom(facts.started('reminded')[0], facts.charged) < REMINDER_DAYS,
  }),
  hurts({
    key: 'orders_minutes_apart',
    reasons: ['duplicate'],
    points: -15,
    title: 'The two orders are minutes apart',
    detail: 'With the same basket and one fulfilment, this is almost certainly a real duplicate.',
    holds: (facts) =>
      minutesBetweenOrders(facts) <= DOUBLE_CLICK_MINUTES && !facts.argues('hold', 'instalments'),
  }),
  helps({
    key: 'orders_apart',
    reasons: ['duplicate'],
    title: 'A clear gap between the two orders',
    detail:
      'Two checkouts at different times point to two purchases. Visa’s duplicate code needs the same date and amount.',
    holds: (facts) => minutesBetweenOrders(facts) > DOUBLE_CLICK_MINUTES,
  }),
  helps({
    key: 'request_after_window',
    reasons: CREDIT,
    title: 'They asked after your deadline',
    detail: 'This is strong, provided you can prove that they saw the policy before paying.',
    holds: (facts) => isBefore(facts.started('window_closed')[0], requestOf(facts)),
  }),
  hurts({
    key: 'policy_after_order',
    reasons: CREDIT,
    title: 'The policy changed after the order',
    detail: 'Only the wording in force on the order date counts.',
    holds: (facts) => isBefore(facts.ordered, facts.started('policy_published').at(-1)),
  }),
  hurts({
    key: 'returned_without_refund',
    reasons: [...CREDIT, 'not_as_described', 'not_received'],
    title: 'It came back and no refund is recorded',
    decisive: true,
    unless: ['used', 'remedied', 'partly', 'outside_policy'],
    detail: 'A bank will rarely let you keep both the goods and the money.',
    holds: (facts) =>
      Boolean(facts.returned) && !facts.refunded && !claimsRefund(facts) && !wasSentAgain(facts),
  }),
  hurts({
    key: 'returned_part_refunded',
    reasons: [...CREDIT, 'not_as_described', 'not_received'],
    points: -15,
    title: 'It came back and only part is refunded',
    detail:
      'The rest stands only if they kept part of the order, or a policy that they saw allows the deduction.',
    holds: (facts) => Boolean(facts.returned) && facts.argues('part_refunded') && !wasSentAgain(facts),
  }),
  hurts({
    key: 'late_capture',
    reasons: ['other'],
    tentative: true,
    title: 'The payment may have been captured late',
    source: 'Visa §5.7.3.5',
    detail: 'Visa allows 10 days for a payment made online, and Amex 7. Some industries get longer.',
    holds: isCapturedLate,
  }),
  hurts({
    key: 'late_capture_in_person',
    reasons: ['other'],
    tentative: true,
    source: 'Visa §5.7.3.5',
    title: 'Captured late, if it was in person or a renewal',
    detail: `On a Visa card those, and any payment that you started, have ${VISA_SHORT_CAPTURE_DAYS} days.`,
    holds: (facts) =>
      mayBe('visa', facts) && captureDays(facts) > VISA_SHORT_CAPTURE_DAYS && !isCapturedLate(facts),
  }),
];
