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

const wasPaidInFull = (dispute, outcome) =>
  outcome.currency === dispute.currency && outcome.recoveredMinor === dispute.amountMinor;

/** What was recovered of an edited case: all of it if it was all, and undefined where the merchant must say. */
export function recoveredOf(dispute, outcome, { amountMinor, currency }) {
  if (wasPaidInFull(dispute, outcome)) return amountMinor;
  return currency === outcome.currency || outcome.recoveredMinor === 0 ? outcome.recoveredMinor : undefined;
}

export function outcomeAfterEdit({ dispute, outcome }, edited, given) {
  const recoveredMinor = outcome && (given ?? recoveredOf(dispute, outcome, edited));
  if (recoveredMinor === undefined) return outcome;
  const isSame = recoveredMinor === outcome.recoveredMinor && edited.currency === outcome.currency;
  return isSame ? outcome : { ...outcome, recoveredMinor, currency: edited.currency };
}

/** A correction keeps its date, and so does a reopened case that ends as it did before. */
export function closingTime(dispute, earlier, { result, recoveredMinor }, now) {
  const isSameEnd = earlier?.result === result && earlier.recoveredMinor === recoveredMinor;
  return earlier && (dispute.status === 'closed' || isSameEnd) ? earlier.closedAt : now;
}

/** What a result puts in the recovered field. A withdrawn dispute returns the money, like a win. */
function recoveredPrefill(result, dispute, outcome) {
  if (outcome?.result === result && outcome.currency === dispute.currency) return outcome.recoveredMinor;
  return { won: dispute.amountMinor, withdrawn: dispute.amountMinor, lost: 0 }[result];
}

/** The form, given what has been typed into it. */
export function outcomeFormOf(typed, dispute, outcome, signs) {
  const result = typed.result ?? outcome?.result ?? null;
  const recovered = recoveredPrefill(result, dispute, outcome);
  return {
    actualHours: formatDecimal(outcome?.actualHours ?? dispute.estHours, signs),
    rootCause: outcome?.rootCause ?? null,
    notes: outcome?.notes ?? '',
    ...typed,
    result,
    recoveredMinor:
      typed.recoveredMinor ??
      (recovered === undefined ? '' : formatTyped(recovered, dispute.currency, signs)),
  };
}

export const readOutcomeForm = (form, dispute, signs) =>
  readForm({
    result: readChoice(form.result, RESULT_KEYS, 'Choose how it ended.'),
    recoveredMinor: readRecovered(form.recoveredMinor, form.result, dispute, signs),
    actualHours: readHours(form.actualHours, signs),
    rootCause: readChoice(form.rootCause, ROOT_CAUSE_KEYS, 'Choose the cause that fits best.'),
    notes: readText(form.notes, outcomeRecord.limits.notes),
  });
