import { caseRecord, PRODUCT_TYPE_KEYS, REASON_KEYS } from '../../records/case';
import { readCurrency } from '../../utils/currencies';
import { readDay } from '../../utils/dates';
import { readChoice, readForm, readText } from '../../utils/forms';
import { formatMoney, readMoney } from '../../utils/money';
import { FACTS, figuresLeftBehind, OWN_TEXTS } from './caseForm';
import { readRecovered } from './outcome';
import { readSaleFact } from './saleFacts';
import { awaitsResponse } from './status';

const ASKED_ON_DECISION = ['laborRateMinor', 'responseFeeMinor'];

const refusing = (reading, isWrong, error) =>
  !reading.error && isWrong(reading.value) ? { error } : reading;

/** A figure that was held in another currency may be left for Decision to ask, but never falls to 0 unsaid. */
function readLeftBehind(name, text, sale, { dispute, signs }) {
  const { currency } = sale;
  if (text.trim())
    return name === 'refundedMinor'
      ? readSaleFact(name, text, sale, signs)
      : readMoney(text, currency, signs);
  if (ASKED_ON_DECISION.includes(name) && awaitsResponse(dispute)) return { value: null };
  const before = formatMoney(dispute[name], dispute.currency, signs);
  return { error: `This was ${before}. Type it in ${currency}, or 0.` };
}

function readFigures(form, sale, scene) {
  const { outcome, signs } = scene;
  const leftBehind = figuresLeftBehind(sale.currency, scene).map((name) => [
    name,
    readLeftBehind(name, form[name], sale, scene),
  ]);
  return {
    feeMinor: readMoney(form.feeMinor, sale.currency, signs),
    refundedMinor: readSaleFact('refundedMinor', form.refundedMinor, sale, signs),
    ...Object.fromEntries(leftBehind),
    ...(outcome &&
      sale.amountMinor && {
        recoveredMinor: readRecovered(form.recoveredMinor, outcome.result, sale, signs),
      }),
  };
}

export function readCaseForm(form, scene) {
  const { limits } = caseRecord;
  const currency = readCurrency(form.currency);
  const amountMinor = refusing(
    currency.error ? {} : readMoney(form.amountMinor, currency.value, scene.signs),
    (minor) => minor === 0,
    'Enter an amount greater than 0.',
  );
  const disputeDate = readDay(form.disputeDate, 'Choose the date of the dispute.');
  const sale = { currency: currency.value, amountMinor: amountMinor.value, disputeDate: disputeDate.value };
  return readForm({
    ...Object.fromEntries([
      ...FACTS.map((name) => [name, readSaleFact(name, form[name], sale)]),
      ...OWN_TEXTS.map((name) => [name, readText(form[name], limits[name])]),
    ]),
    title: readText(form.title, limits.title, 'Give the case a title.'),
    currency,
    amountMinor,
    reasonCategory: readChoice(form.reasonCategory, REASON_KEYS, 'Choose the reason given on the notice.'),
    productType: readChoice(form.productType, PRODUCT_TYPE_KEYS, 'Choose what you sold.'),
    stage: { value: form.stage },
    disputeDate,
    isDisputeDateAssumed: { value: form.isDisputeDateAssumed },
    dueDate: refusing(
      readDay(form.dueDate, 'Copy the due date from the notice.'),
      (day) => day < disputeDate.value,
      'The due date must be on or after the dispute date.',
    ),
    dueTime: { value: form.dueTime },
    ...(!currency.error && readFigures(form, sale, scene)),
  });
}
