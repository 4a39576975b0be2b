import { REASONS } from '../../locales/en';
import { readCurrency } from '../../utils/currencies';
import { readDay } from '../../utils/dates';
import { formatTyped, readMoney } from '../../utils/money';
import { clip } from '../../utils/text';
import { caseRecord, PRODUCT_TYPE_KEYS, REASON_KEYS } from '../../records/case';
import { readChoice, readForm, readText } from '../../utils/forms';
import { readRecovered } from './outcome';
import { lookUpReasonCode } from './reasonCodes';

export const TEXT_LIMITS = caseRecord.limits;

const TEXTS = [
  'title',
  'processorLabel',
  'orderRef',
  'reasonCode',
  'disputeId',
  'customerName',
  'carrier',
  'trackingNumber',
  'otherOrderRef',
  'customerNote',
];

const eachText = (valueOf) => Object.fromEntries(TEXTS.map((name) => [name, valueOf(name)]));

/** A null title follows the reason and order until the merchant types one. */
export const blankCaseForm = (currency, today) => ({
  ...eachText(() => ''),
  title: null,
  currency,
  amountMinor: '',
  feeMinor: '',
  reasonCategory: null,
  chosenReason: null,
  productType: 'physical',
  disputeDate: today,
  dueDate: '',
  paymentDate: '',
});

export function caseFormOf(dispute, outcome, signs) {
  const typed = (minor) => formatTyped(minor, dispute.currency, signs);
  const { currency, reasonCategory, productType, disputeDate, dueDate, paymentDate } = dispute;
  return {
    ...eachText((name) => dispute[name]),
    ...{ currency, reasonCategory, productType, disputeDate, dueDate, paymentDate },
    chosenReason: reasonCategory,
    amountMinor: typed(dispute.amountMinor),
    feeMinor: dispute.feeMinor ? typed(dispute.feeMinor) : '',
    ...(outcome && { recoveredMinor: typed(outcome.recoveredMinor) }),
  };
}

/**
 * A code with one meaning picks the reason. Otherwise the merchant's own choice stands if the code allows it,
 * and is cleared if not, so that they are asked and nothing is guessed.
 */
export function withReasonCode({ chosenReason }, reasonCode) {
  const { reasons } = lookUpReasonCode(reasonCode);
  const allowed = !reasons.length || reasons.includes(chosenReason) ? chosenReason : null;
  return { reasonCode, reasonCategory: reasons.length === 1 ? reasons[0] : allowed };
}

export function titleOf({ title, reasonCategory, orderRef }) {
  const suggestion = [REASONS[reasonCategory], orderRef.trim()].filter(Boolean).join(' · ');
  return title ?? clip(suggestion, TEXT_LIMITS.title);
}

const refusing = (reading, isWrong, error) =>
  !reading.error && isWrong(reading.value) ? { error } : reading;

/** `outcome` is given for a closed case, whose recovered amount must still fit the edited one. */
export function readCaseForm(form, signs, outcome) {
  const currency = readCurrency(form.currency);
  const money = (text) => (currency.error ? {} : readMoney(text, currency.value, signs));
  const amountMinor = refusing(
    money(form.amountMinor),
    (minor) => minor === 0,
    'Enter an amount greater than 0.',
  );
  const disputeDate = readDay(form.disputeDate, 'Choose the date of the dispute.');
  return readForm({
    ...eachText((name) => readText(form[name] ?? '', TEXT_LIMITS[name])),
    title: readText(titleOf(form), TEXT_LIMITS.title, 'Give the case a title.'),
    currency,
    amountMinor,
    feeMinor: money(form.feeMinor),
    reasonCategory: readChoice(form.reasonCategory, REASON_KEYS, 'Choose the reason given on the notice.'),
    productType: readChoice(form.productType, PRODUCT_TYPE_KEYS, 'Choose what you sold.'),
    disputeDate,
    dueDate: refusing(
      readDay(form.dueDate, 'Copy the due date from the notice.'),
      (day) => day < disputeDate.value,
      'The due date must be on or after the dispute date.',
    ),
    paymentDate: refusing(
      readDay(form.paymentDate),
      (day) => day > disputeDate.value,
      'The payment must be on or before the dispute date.',
    ),
    ...(outcome &&
      amountMinor.value && {
        recoveredMinor: readRecovered(
          form.recoveredMinor,
          outcome.result,
          { amountMinor: amountMinor.value, currency: currency.value },
          signs,
        ),
      }),
  });
}
