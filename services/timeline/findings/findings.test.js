import { dossierWith, TODAY } from '../../../tests/support/cases';
import { checkEarlierPayments } from '../earlierPayments';
import { factsOf } from '../facts';
import { findingsOf, RULES } from '.';

function findings(details) {
  const { dispute, events, items } = dossierWith(details);
  return findingsOf(dispute, events, TODAY, items);
}

// The dispute is opened on 2027-03-06. Each row is a finding, its reason, the dates that stay fixed,
// the date that moves, its last value inside the boundary and its first outside.
// prettier-ignore
const BOUNDARIES = [
  ['delivery_before_shipment', 'not_received', { shipped: '2027-02-11' }, 'delivered', '2027-02-10', '2027-02-11'],
  ['shipment_before_order', 'fraud', { ordered: '2027-02-10' }, 'shipped', '2027-02-09', '2027-02-10'],
  ['delivery_before_order', 'other', { ordered: '2027-02-10T09:00' }, 'delivered', '2027-02-10T08:59', '2027-02-10T09:00'],
  ['cancellation_before_order', 'subscription_canceled', { signed_up: '2027-01-01' }, 'canceled', '2026-12-31', '2027-01-01'],
  ['return_before_shipment', 'not_as_described', { shipped: '2027-02-11' }, 'returned', '2027-02-10', '2027-02-11'],
  ['refund_before_payment', 'duplicate', { paid: '2027-02-10' }, 'refunded', '2027-02-09', '2027-02-10'],
  ['order_after_dispute', 'fraud', {}, 'ordered', '2027-03-07', '2027-03-06'],
  ['event_in_future', 'not_received', {}, 'delivered', '2027-03-09', '2027-03-08'],
  ['delivered_before_dispute', 'not_received', {}, 'delivered', '2027-03-05', '2027-03-06'],
  ['delivered_after_dispute', 'not_received', {}, 'delivered', '2027-03-06', '2027-03-05'],
  ['no_delivery_scan', 'not_received', { shipped: '2027-03-01' }, 'delivered', '2027-03-09', '2027-03-08'],
  ['late_but_kept', 'not_received', { promised: '2027-02-15' }, 'delivered', '2027-02-16', '2027-02-15'],
  ['disputed_before_due', 'not_received', {}, 'promised', '2027-03-07', '2027-03-06'],
  ['shipped_after_dispute', 'fraud', {}, 'shipped', '2027-03-07', '2027-03-06'],
  ['used_after_payment', 'fraud', { ordered: '2027-02-10' }, 'used', '2027-02-10', '2027-02-09'],
  ['used_after_delivery', 'not_as_described', { delivered: '2027-02-15' }, 'used', '2027-02-16', '2027-02-15'],
  ['listing_edited', 'not_as_described', { ordered: '2027-02-10' }, 'listing_edited', '2027-02-11', '2027-02-10'],
  ['complaint_unanswered', 'not_as_described', { complained: '2027-02-20' }, 'replied', '2027-02-19', '2027-02-20'],
  ['refunded_before_dispute', 'credit_not_processed', {}, 'refunded', '2027-03-05', '2027-03-06'],
  ['refunded_after_dispute', 'credit_not_processed', {}, 'refunded', '2027-03-06', '2027-03-05'],
  ['canceled_after_charge', 'subscription_canceled', { renewed: '2027-03-01' }, 'canceled', '2027-03-02', '2027-03-01'],
  ['canceled_before_charge', 'subscription_canceled', { renewed: '2027-03-01' }, 'canceled', '2027-02-28', '2027-03-01'],
  ['canceled_on_charge_day', 'subscription_canceled', { renewed: '2027-03-01T10:00' }, 'canceled', '2027-03-01', '2027-03-01T10:01'],
  ['used_after_canceling', 'subscription_canceled', { canceled: '2027-02-26' }, 'used', '2027-02-27', '2027-02-26'],
  ['used_after_canceling', 'subscription_canceled', { canceled: '2027-02-26' }, 'used', '2027-03-06', '2027-03-07'],
  ['late_reminder', 'subscription_canceled', { renewed: '2027-03-01' }, 'reminded', '2027-02-23', '2027-02-22'],
  ['orders_minutes_apart', 'duplicate', { ordered: '2027-02-10T10:00' }, 'other_order', '2027-02-10T10:10', '2027-02-10T10:11'],
  ['orders_apart', 'duplicate', { ordered: '2027-02-10T10:00' }, 'other_order', '2027-02-10T10:11', '2027-02-10T10:10'],
  ['orders_apart', 'duplicate', { ordered: '2027-02-10' }, 'other_order', '2027-02-11', '2027-02-10'],
  ['request_after_window', 'credit_not_processed', { window_closed: '2027-02-20' }, 'refund_asked', '2027-02-21', '2027-02-20'],
  ['policy_after_order', 'credit_not_processed', { ordered: '2027-02-10' }, 'policy_published', '2027-02-11', '2027-02-10'],
  ['returned_without_refund', 'credit_not_processed', { returned: '2027-02-10' }, 'refunded', '2027-03-09', '2027-03-08'],
  ['late_capture', 'other', { authorized: '2027-02-01' }, 'captured', '2027-02-12', '2027-02-11'],
  ['late_capture_in_person', 'other', { authorized: '2027-02-01' }, 'captured', '2027-02-07', '2027-02-06'],
  ['visa_out_of_time', 'duplicate', {}, 'ordered', '2026-11-05', '2026-11-06'],
  ['visa_out_of_time', 'credit_not_processed', { ordered: '2026-10-01' }, 'canceled', '2026-11-05', '2026-11-06'],
  ['visa_out_of_time', 'fraud', {}, 'ordered', '2026-11-05', '2026-11-06'],
  ['visa_out_of_time', 'not_as_described', { ordered: '2026-10-01' }, 'delivered', '2026-11-05', '2026-11-06'],
  ['mastercard_out_of_time', 'duplicate', {}, 'ordered', '2026-12-05', '2026-12-06'],
  ['early_after_payment', 'not_received', {}, 'ordered', '2027-02-20', '2027-02-19'],
  ['early_after_return', 'not_as_described', {}, 'returned', '2027-02-20', '2027-02-19'],
];

const payments = (changes) => ({
  reasonCategory: 'fraud',
  earlierPayments: { first: '2026-03-06', second: '2026-11-05', matches: ['ip', 'login'], ...changes },
});

// Findings that turn on something other than one event's date: the case inside, and the case outside.
const OTHER_BOUNDARIES = [
  ...[
    [
      'delivered_late',
      { dates: { promised: '2027-02-15', performed: '2027-02-16' } },
      { productType: 'service' },
      {},
    ],
    ['no_delivery_scan', { dates: { shipped: '2027-03-01' } }, {}, { defences: ['customs'] }],
    ['no_delivery_scan', { dates: { shipped: '2027-03-01' } }, {}, { productType: 'digital' }],
    [
      'returned_part_refunded',
      { dates: { returned: '2027-03-01' } },
      { refundedMinor: 500 },
      { refundedMinor: 20_000 },
    ],
    ['no_delivery_scan', { dates: { shipped: '2027-03-01' } }, {}, { done: ['proof_of_delivery'] }],
    [
      'early_after_return',
      { dates: { canceled: '2027-03-01' } },
      { reasonCategory: 'credit_not_processed' },
      {},
    ],
    [
      'early_after_return',
      { reasonCategory: 'not_as_described', dates: { returned: '2027-03-01' } },
      {},
      { acceptSituations: ['refused_return'] },
    ],
  ].map(([key, both, ...sides]) => [key, ...sides.map((side) => ({ ...both, ...side }))]),
  ['earlier_payments_qualify', payments(), payments({ first: '2026-03-05' })],
  ['earlier_payments_qualify', payments(), payments({ second: '2026-11-06' })],
  ['earlier_payments_qualify', payments(), payments({ matches: ['ip'] })],
  ['earlier_payments_qualify', payments(), payments({ matches: ['login', 'address'] })],
  ['earlier_payments_qualify', { ...payments(), reasonCode: '10.4' }, { ...payments(), reasonCode: '4837' }],
  ...[
    ['visa_out_of_time', 'fraud', { ordered: '2026-10-01' }, '10.4', '4837'],
    ['visa_out_of_time', 'fraud', { ordered: '2026-10-01' }, '10.4', '10.5'],
    ['visa_out_of_time', 'not_as_described', { ordered: '2026-10-01' }, '13.3', '13.4'],
    ['visa_out_of_time', 'other', { ordered: '2026-12-20' }, '11.2', '12.5'],
    ['late_capture', 'other', { authorized: '2027-02-01', captured: '2027-02-09' }, 'P07', '11.3'],
  ].map(([key, reasonCategory, dates, ...codes]) => [
    key,
    ...codes.map((reasonCode) => ({ reasonCategory, dates, reasonCode })),
  ]),
];

const CASES = [
  ...BOUNDARIES.map(([key, reasonCategory, fixed, starter, ...moments]) => [
    key,
    ...moments.map((moment) => ({ reasonCategory, dates: { ...fixed, [starter]: moment } })),
  ]),
  ...OTHER_BOUNDARIES,
];

test.each(CASES)('%s holds inside its boundary and not outside', (key, inside, outside) => {
  expect(findings(inside).map((finding) => finding.key)).toContain(key);
  expect(findings(outside).map((finding) => finding.key)).not.toContain(key);
});

test('every finding has a boundary test', () => {
  expect(new Set(CASES.map(([key]) => key))).toEqual(new Set(RULES.map(({ key }) => key)));
});

test('a parcel with no scan is told to wait, unless the deadline is tomorrow', () => {
  const adviceWhenDue = (dueDate) => findings({ dueDate, dates: { shipped: '2027-03-01' } })[0].detail;
  expect(adviceWhenDue('2027-03-17')).toMatch(/^Wait for the scan.*one submission\. You have 9 days/);
  expect(adviceWhenDue('2027-03-09')).toMatch(/^There is no time left/);
});

test('a delivery with impossible dates is not also called strong', () => {
  const keys = findings({ dates: { shipped: '2027-02-11', delivered: '2027-02-10' } }).map(({ key }) => key);
  expect(keys).toEqual(['delivery_before_shipment']);
});

test('earlier payments inside Visa’s count may qualify, with a note where Stripe counts otherwise', () => {
  const { dispute, events } = dossierWith({ ...payments(), paymentDate: '2027-02-10' });
  expect(checkEarlierPayments(factsOf(dispute, events, TODAY))).toMatchObject({
    result: 'may_qualify',
    text: expect.stringContaining('Stripe counts from the payment'),
  });
});
