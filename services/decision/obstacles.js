import { formatMoney } from '../../utils/money';
import { capitalized } from './reasons';
import { breakEvenRateOf } from './figures';
import { routeOf } from './route';

const UNCONTESTABLE = {
  monitoring: {
    title: 'Visa 10.5 cannot be contested',
    text: 'Only an earlier refund, a withdrawal or a dispute already accepted answers it, and your processor may still take no evidence.',
  },
  chip: {
    title: 'A chip liability shift cannot be contested',
    text: 'A chip card was not read by its chip, so the loss is yours unless you refunded or the customer withdraws.',
  },
  bank_debit: {
    title: 'A returned bank debit is final',
    text: 'It cannot be contested. If the money is owed, ask the customer for a new payment. Do not refund.',
  },
};

function deadlinePassed({ stage }) {
  const text =
    stage === 'inquiry'
      ? 'It may become a chargeback. Ask your processor whether you can still answer or refund.'
      : 'A missed deadline is a loss. If the date is wrong or was extended, correct it in Edit case.';
  return { title: 'The deadline has passed', text };
}

function decidedBy({ because, detail, next }) {
  const outlook = next
    ? 'Unless something listed under that question applies, a bank is very unlikely to side with you.'
    : 'A bank is very unlikely to side with you. Accepting saves your time and admits no fault.';
  return { title: capitalized(because), text: detail ?? outlook };
}

function noRate(dispute, signs) {
  const rate = breakEvenRateOf(dispute);
  const pays = rate
    ? `Fighting pays if your time is worth less than ${formatMoney(rate, dispute.currency, signs)} an hour.`
    : 'At these odds fighting does not pay even if your time is free.';
  return {
    title: `What is an hour worth in ${dispute.currency}?`,
    text: dispute.estHours ? pays : 'No time is counted yet.',
  };
}

const NO_COMPLIANCE_FEE = {
  title: 'The fee to contest is not counted yet',
  text: 'It is about USD 500 on Stripe. Enter yours under Response fee.',
};

/** What keeps the verdict from being taken at its word, the gravest first. `blocks` leaves little to fight for. */
export function obstacleTo(dispute, { against, isOverdue }, signs) {
  const route = routeOf(dispute);
  if (UNCONTESTABLE[route]) return { key: 'uncontestable', blocks: true, ...UNCONTESTABLE[route] };
  if (isOverdue) return { key: 'overdue', blocks: true, ...deadlinePassed(dispute) };
  if (against.length) return { key: 'decided', blocks: true, ...decidedBy(against[0]) };
  const isFeeUnknown = !dispute.responseFeeMinor && !dispute.setByMerchant.includes('responseFeeMinor');
  if (route === 'compliance' && isFeeUnknown) return { key: 'no_fee', ...NO_COMPLIANCE_FEE };
  return dispute.asksForRate ? { key: 'no_rate', ...noRate(dispute, signs) } : null;
}
