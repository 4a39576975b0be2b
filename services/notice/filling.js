import { REASONS } from '../../locales/en';
import { dayOf, fullDay, timeOf, withTime } from '../../utils/dates';
import { formatTyped, formatWithCode } from '../../utils/money';
import { listOf } from '../../utils/words';
import { SALE_FACTS } from '../cases/saleFacts';

// A sum whose currency cannot be told is given two decimals, and leaves the currency to be typed.
const typed = ({ minor, currency }, signs) => formatTyped(minor, currency || 'USD', signs);
const spoken = (sum, signs) => (sum.currency ? formatWithCode(sum.minor, sum.currency) : typed(sum, signs));

const dayField = (name, label, question) => ({
  label,
  question,
  show: fullDay,
  fill: (moment) => ({ [name]: dayOf(moment) }),
  blank: { [name]: '' },
});

const UNCERTAIN = {
  amount: {
    label: 'Amount',
    question: 'Which amount is disputed?',
    show: spoken,
    fill: (sum, signs) => ({ amountMinor: typed(sum, signs), currency: sum.currency }),
    blank: { amountMinor: '' },
  },
  dueDate: {
    label: 'Due',
    question: 'Which due date does the notice mean?',
    show: (moment) => withTime(fullDay, moment),
    fill: (moment) => ({ dueDate: dayOf(moment), dueTime: timeOf(moment) }),
    blank: { dueDate: '', dueTime: '' },
  },
  disputeDate: dayField('disputeDate', 'Disputed', 'Which dispute date does it mean?'),
  paymentDate: dayField('paymentDate', 'Paid', 'Which payment date does it mean?'),
};

const FACT_LABELS = {
  reasonCategory: 'Reason',
  reasonCode: 'Code',
  processorLabel: 'Processor',
  stage: 'Type',
};

function factRow([name, value], facts) {
  if (name === 'stage' && value !== 'inquiry') return [];
  if (name === 'reasonCode' && facts.reasonCategory && !/\d/.test(value)) return [];
  const shown = { reasonCategory: REASONS[value], stage: 'Inquiry' }[name] ?? value;
  return { label: FACT_LABELS[name] ?? SALE_FACTS[name].label, value: shown };
}

/** A fee in another currency is never booked as it stands. */
function feeOf({ fee, candidates }, formCurrency, signs) {
  if (!fee) return {};
  const currencies = candidates.amount?.map(({ currency }) => currency) ?? [formCurrency];
  if (currencies.every((currency) => currency === fee.currency))
    return {
      changes: { feeMinor: typed(fee, signs) },
      row: { label: 'Fee', value: spoken(fee, signs) },
    };
  return { changes: { feeMinor: '' }, foreign: spoken(fee, signs) };
}

/**
 * What a notice does to the editor: the `changes` to its form, the rows `taken` for checking, the `questions`
 * whose options each carry their own changes, and a `foreignFee` to be asked for in the case's currency.
 */
export function fillingOf(reading, formCurrency, signs) {
  const { facts, candidates } = reading;
  const found = Object.entries(candidates).map(([name, values]) => ({ ...UNCERTAIN[name], values }));
  const certain = found.filter(({ values }) => values.length === 1);
  const doubtful = found.filter(({ values }) => values.length > 1);
  const fee = feeOf(reading, formCurrency, signs);
  return {
    changes: Object.assign(
      { ...facts, ...fee.changes },
      facts.reasonCode && !facts.reasonCategory && { reasonCategory: null },
      ...certain.map(({ fill, values }) => fill(values[0], signs)),
      ...doubtful.map(({ blank }) => blank),
    ),
    taken: [
      ...certain.map(({ label, show, values }) => ({ label, value: show(values[0], signs) })),
      ...(fee.row ? [fee.row] : []),
      ...Object.entries(facts).flatMap((fact) => factRow(fact, facts)),
    ],
    questions: doubtful.map(({ question, show, fill, values }) => ({
      question,
      options: values.map((value) => ({ label: show(value, signs), changes: fill(value, signs) })),
    })),
    foreignFee: fee.foreign,
  };
}

const IDENTIFYING = ['amountMinor', 'disputeId', 'orderRef'];

/** A second text adds to the first, as a dashboard does to an email, unless it is about another dispute. */
export function joinedFilling(first, second) {
  const differs = (name) =>
    first.changes[name] && second.changes[name] && first.changes[name] !== second.changes[name];
  if (!first || IDENTIFYING.some(differs)) return second;
  const isSettled = ({ options }) => Object.keys(options[0].changes).some((name) => name in second.changes);
  return {
    changes: { ...first.changes, ...second.changes },
    taken: [
      ...first.taken.filter((row) => !second.taken.some(({ label }) => label === row.label)),
      ...second.taken,
    ],
    questions: [...first.questions.filter((question) => !isSettled(question)), ...second.questions],
    foreignFee: 'feeMinor' in second.changes ? second.foreignFee : first.foreignFee,
  };
}

const NEEDED = { amountMinor: 'amount', currency: 'currency', reasonCategory: 'reason', dueDate: 'due date' };

/** What the notice did not settle and the form does not yet hold, in sentences. */
export function stillToGive({ questions, foreignFee }, form) {
  const isAsked = (name) => questions.some(({ options }) => name in options[0].changes);
  const missing = Object.keys(NEEDED).filter((name) => !form[name] && !isAsked(name));
  return [
    missing.length > 0 && `Still needed: ${listOf(missing.map((name) => NEEDED[name]))}.`,
    foreignFee &&
      !form.feeMinor &&
      `Its fee is ${foreignFee}. Type what that cost you in ${form.currency || 'the case’s currency'} under Dispute fee.`,
    form.isDisputeDateAssumed && 'No dispute date was found. Set it below, or the letter leaves it out.',
  ].filter(Boolean);
}
