import Papa from 'papaparse';

import { localDayOf } from '../../utils/dates';
import { formatDigits } from '../../utils/money';

// A spreadsheet runs the first kind as a formula, and turns the second into a number or a date.
const NOT_KEPT_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^[\d\s.,:/%eE+-]+$|^(true|false)$/i;

const text = (value = '') => (NOT_KEPT_AS_TEXT.test(value) ? `'${value}` : value);
const money = (minor, { currency }) =>
  minor === undefined ? '' : formatDigits(minor, currency, { decimal: '.' });

const dayIfAny = (instant) => instant && localDayOf(instant);

const COLUMNS = {
  id: (dispute) => dispute.id,
  title: (dispute) => text(dispute.title),
  processor: (dispute) => text(dispute.processorLabel),
  order_reference: (dispute) => text(dispute.orderRef),
  reason: (dispute) => dispute.reasonCategory,
  status: (dispute) => dispute.status,
  currency: (dispute) => dispute.currency,
  amount: (dispute) => money(dispute.amountMinor, dispute),
  fee: (dispute) => money(dispute.feeMinor, dispute),
  dispute_date: (dispute) => dispute.disputeDate,
  due_date: (dispute) => dispute.dueDate,
  win_probability: (dispute) => dispute.winProbability,
  decision: (dispute) => dispute.decision,
  result: (dispute, outcome) => outcome?.result,
  recovered: (dispute, outcome) => money(outcome?.recoveredMinor, dispute),
  actual_hours: (dispute, outcome) => outcome?.actualHours,
  root_cause: (dispute, outcome) =>
    dispute.status === 'accepted' ? dispute.acceptedCause : outcome?.rootCause,
  customer_note: (dispute) => text(dispute.customerNote),
  outcome_notes: (dispute, outcome) => text(outcome?.notes),
  sample: (dispute) => (dispute.isRealCase ? 'no' : 'yes'),
  closed_date: (dispute, outcome) => dayIfAny(dispute.acceptedAt ?? outcome?.closedAt),
  labor_rate: (dispute) => (dispute.asksForRate ? '' : money(dispute.laborRateMinor, dispute)),
  response_fee: (dispute) => (dispute.asksForResponseFee ? '' : money(dispute.responseFeeMinor, dispute)),
  dispute_id: (dispute) => text(dispute.disputeId),
  customer: (dispute) => text(dispute.customerName),
};

/** The byte order mark is what makes Excel read the file as UTF-8. */
export function casesCsv(dossiers) {
  const rows = dossiers.map(({ dispute, outcome }) =>
    Object.values(COLUMNS).map((valueOf) => valueOf(dispute, dispute.status === 'closed' ? outcome : null)),
  );
  return `\uFEFF${Papa.unparse([Object.keys(COLUMNS), ...rows])}\r\n`;
}
