import { REASON_KEYS } from '../../../records/case';
import { daysBetween } from '../../../utils/dates';
import { checkEarlierPayments } from '../earlierPayments';
import { helps, mayBe } from './rule';

const VISA_FILING_DAYS = 120;
const VISA_SHORT_FILING = { days: 75, codes: ['11.2', '12.7'] };
const MASTERCARD_DUPLICATE_DAYS = 90;
const VISA_WAITING_DAYS = 15;
const RAISE_IT = 'Raise it with your processor.';

const daysToDispute = (moment, { opened }) => (moment ? daysBetween(moment, opened) : undefined);
const isWithinWait = (moment, facts) =>
  daysToDispute(moment, facts) >= 0 && daysToDispute(moment, facts) < VISA_WAITING_DAYS;

/** Visa counts from the payment or, where the claim is about what came or went back, from when it did. */
function filingStart({ dispute, charged, promised, delivered, returned, canceled, all }) {
  const later = {
    not_received: [promised],
    not_as_described: [delivered],
    credit_not_processed: [promised, delivered, returned, canceled, ...all('refund_request')],
  }[dispute.reasonCategory];
  return charged && [charged, ...(later ?? [])].filter(Boolean).sort().at(-1);
}

/** Undefined where the limit is not known, or runs from a counterfeit notice that only the bank has seen. */
function filingDays({ dispute, code }) {
  if (VISA_SHORT_FILING.codes.includes(code)) return VISA_SHORT_FILING.days;
  const isKnown = dispute.reasonCategory === 'other' ? code === '12.5' : code !== '13.4';
  return isKnown ? VISA_FILING_DAYS : undefined;
}

/** Under 13.1 the wait follows a return, or the seller's own cancellation, never the customer's. */
const waitStart = ({ dispute, returned, canceled }) =>
  returned ?? (dispute.reasonCategory === 'not_received' ? undefined : canceled);

// These count from dates that only the bank holds exactly, so each is a point to raise, never a verdict.
const pointToRaise = (rule) => helps({ ...rule, tentative: true });

export const NETWORK_RULES = [
  pointToRaise({
    key: 'earlier_payments_qualify',
    reasons: ['fraud'],
    source: 'Visa §11.7.5.3, §11.7.5.6',
    requires: ['prior_payments'],
    odds: { stated: 45, proved: 60 },
    title: 'May qualify for Visa’s earlier-payments rule',
    detail:
      'Confirm with your processor, and use its own Compelling Evidence 3.0 fields: a PDF alone may not trigger the rule.',
    holds: (facts) => checkEarlierPayments(facts).result === 'may_qualify',
  }),
  pointToRaise({
    key: 'visa_out_of_time',
    reasons: REASON_KEYS,
    source: 'Visa’s time limit for each condition',
    title: 'Possibly filed too late',
    detail: (facts) => {
      const talks =
        facts.dispute.reasonCategory === 'not_as_described' ? ', or longer after talks with you' : '';
      return `On a Visa card, the customer usually has ${filingDays(facts)} days${talks}. ${RAISE_IT}`;
    },
    holds: (facts) => mayBe('visa', facts) && daysToDispute(filingStart(facts), facts) > filingDays(facts),
  }),
  pointToRaise({
    key: 'mastercard_out_of_time',
    reasons: ['duplicate'],
    title: 'Possibly too late for Mastercard',
    detail: `On a Mastercard, a duplicate claim usually has ${MASTERCARD_DUPLICATE_DAYS} days. ${RAISE_IT}`,
    holds: (facts) =>
      mayBe('mastercard', facts) && daysToDispute(facts.charged, facts) > MASTERCARD_DUPLICATE_DAYS,
  }),
  pointToRaise({
    key: 'early_after_payment',
    reasons: ['not_received'],
    source: 'Visa condition 13.1',
    title: 'Possibly filed too early',
    detail: `On a Visa card, if you promised no date, the customer must wait ${VISA_WAITING_DAYS} days from the payment. ${RAISE_IT}`,
    holds: (facts) => mayBe('visa', facts) && !facts.promised && isWithinWait(facts.charged, facts),
  }),
  pointToRaise({
    key: 'early_after_return',
    reasons: ['not_received', 'not_as_described', 'credit_not_processed'],
    source: 'Visa conditions 13.1, 13.3 and 13.7',
    title: 'Possibly filed too soon after the return or cancellation',
    detail: `On a Visa card you have ${VISA_WAITING_DAYS} days to refund first, unless you refused the return. ${RAISE_IT}`,
    holds: (facts) =>
      mayBe('visa', facts) &&
      !facts.concedes('refused_return') &&
      !facts.argues('outside_policy') &&
      isWithinWait(waitStart(facts), facts),
  }),
];
