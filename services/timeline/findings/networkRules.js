import { daysBetween } from '../../../utils/dates';
import { checkEarlierPayments } from '../earlierPayments';
import { helps, hurts, mayBe } from './rule';

const VISA_FILING_DAYS = 120;
const MASTERCARD_DUPLICATE_DAYS = 90;
const VISA_WAITING_DAYS = 15;

const daysToDispute = (moment, { opened }) => (moment ? daysBetween(moment, opened) : undefined);
const isWithinWait = (moment, facts) =>
  daysToDispute(moment, facts) >= 0 && daysToDispute(moment, facts) < VISA_WAITING_DAYS;

/** Visa counts from the payment or, where the claim is about what came, from when it came or was due. */
function filingStart({ dispute, charged, promised, delivered }) {
  const later = { not_received: [promised], not_as_described: [delivered] }[dispute.reasonCategory] ?? [];
  return charged && [charged, ...later].filter(Boolean).sort().at(-1);
}

// The networks' rule books were not read, so each of these is a point to raise, never a verdict.
const pointToRaise = (rule) => helps({ ...rule, tentative: true });

export const NETWORK_RULES = [
  hurts({
    key: 'cannot_be_contested',
    decisive: true,
    title: 'Visa 10.5 cannot be contested',
    detail: 'Processors take no evidence for this code.',
    holds: ({ network, code }) => network === 'visa' && code === '10.5',
  }),
  pointToRaise({
    key: 'earlier_payments_qualify',
    reasons: ['fraud'],
    title: 'May qualify for Visa’s earlier-payments rule',
    detail:
      'Confirm with your processor, and use its own Compelling Evidence 3.0 fields: a PDF alone may not trigger the rule.',
    holds: (facts) => checkEarlierPayments(facts).result === 'may_qualify',
  }),
  pointToRaise({
    key: 'visa_out_of_time',
    reasons: ['fraud', 'not_received', 'not_as_described', 'subscription_canceled'],
    title: 'Possibly filed too late',
    detail: `On a Visa card, the customer usually has ${VISA_FILING_DAYS} days. Raise it with your processor.`,
    holds: (facts) => mayBe('visa', facts) && daysToDispute(filingStart(facts), facts) > VISA_FILING_DAYS,
  }),
  pointToRaise({
    key: 'mastercard_out_of_time',
    reasons: ['duplicate'],
    title: 'Possibly filed too late',
    detail: `On a Mastercard, a duplicate claim usually has ${MASTERCARD_DUPLICATE_DAYS} days. Raise it with your processor.`,
    holds: (facts) =>
      mayBe('mastercard', facts) && daysToDispute(facts.charged, facts) > MASTERCARD_DUPLICATE_DAYS,
  }),
  pointToRaise({
    key: 'early_after_payment',
    reasons: ['not_received'],
    title: 'Possibly filed too early',
    detail: `If you promised no date, Visa has the customer wait ${VISA_WAITING_DAYS} days from the payment. Raise it with your processor.`,
    holds: (facts) => mayBe('visa', facts) && !facts.promised && isWithinWait(facts.charged, facts),
  }),
  pointToRaise({
    key: 'early_after_return',
    reasons: ['not_received', 'not_as_described', 'credit_not_processed'],
    title: 'Possibly filed too soon after the return or cancellation',
    detail: `Visa gives you ${VISA_WAITING_DAYS} days to refund first. Raise it with your processor.`,
    holds: (facts) => mayBe('visa', facts) && isWithinWait(facts.returned ?? facts.canceled, facts),
  }),
];
