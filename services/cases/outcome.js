import { outcomeRecord, RESULT_KEYS, ROOT_CAUSE_KEYS } from '../../records/outcome';
import { formatMoney, formatTyped, readMoney } from '../../utils/money';
import { formatDecimal, readHours } from '../../utils/numbers';
import { readChoice, readForm, readText } from '../../utils/forms';

export function readRecovered(text, result, { amountMinor, currency }, signs) {
  const { value, error } = readMoney(text, currency, signs);
  if (error) return { error };
  const amount = formatMoney(amountMinor, currency, signs);
  if (value > amountMinor) return { error: `You cannot recover more than the disputed ${amount}.` };
  if (result === 'won' && value === 0) return { error: 'A win recovers more than 0.' };
  if (result === 'lost' && value > 0)
    return { error: 'A loss recovers 0. Choose Partially won if some came back.' };
  if (result === 'partial' && (value === 0 || value === amountMinor)) {
    return { error: `A partial win recovers more than 0 and less than ${amount}.` };
  }
  return { value };
}

/** What a result puts in the recovered field. A withdrawn dispute returns the money, like a win. */
export function recoveredPrefill(result, dispute, signs) {
  if (result === 'partial') return '';
  return formatTyped(result === 'lost' ? 0 : dispute.amountMinor, dispute.currency, signs);
}

export const outcomeFormOf = (dispute, outcome, signs) => ({
  result: outcome?.result ?? null,
  recoveredMinor:
    outcome?.currency === dispute.currency
      ? formatTyped(outcome.recoveredMinor, dispute.currency, signs)
      : '',
  actualHours: formatDecimal(outcome?.actualHours ?? dispute.estHours, signs),
  rootCause: outcome?.rootCause ?? null,
  notes: outcome?.notes ?? '',
});

export const readOutcomeForm = (form, dispute, signs) =>
  readForm({
    result: readChoice(form.result, RESULT_KEYS, 'Choose how it ended.'),
    recoveredMinor: readRecovered(form.recoveredMinor, form.result, dispute, signs),
    actualHours: readHours(form.actualHours, signs),
    rootCause: readChoice(form.rootCause, ROOT_CAUSE_KEYS, 'Choose the cause that fits best.'),
    notes: readText(form.notes, outcomeRecord.limits.notes),
  });
