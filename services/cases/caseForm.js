import { readCurrency } from '../../utils/currencies';
import { formatTyped, readMoney } from '../../utils/money';
import { isSameProcessor, termsOf } from '../processors/terms';
import { recoveredOf } from './outcome';
import { rateFor } from './rates';
import { SALE_FACTS } from './saleFacts';
import { awaitsResponse } from './status';
import { hasOwnTitle, suggestedTitle } from './title';

// The editor's `scene` is { dispute, outcome, source, cameBack, settings, today, signs }: `dispute` is the case
// being edited, with its `outcome` if it is closed, and `source` the case being copied.

export const FACTS = Object.keys(SALE_FACTS).filter((name) => SALE_FACTS[name].type !== 'money');
export const OWN_TEXTS = ['processorLabel', 'reasonCode', 'customerNote'];

const CHOSEN = ['currency', 'reasonCategory', 'productType', 'stage', 'disputeDate', 'dueDate', 'dueTime'];
const TRUE_OF_ANOTHER_CHARGE = [
  ...['processorLabel', 'currency', 'reasonCategory', 'productType', 'itemDescription'],
  ...['customerName', 'customerEmail', 'billingAddress', 'shippingAddress', 'cardLastFour'],
];
const HELD_IN_CURRENCY = ['feeMinor', 'refundedMinor', 'suppliedMinor', 'laborRateMinor', 'responseFeeMinor'];

const each = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));

function startOf({ dispute, source, cameBack, settings, today, signs }) {
  if (dispute) {
    return {
      ...each([...FACTS, ...OWN_TEXTS, ...CHOSEN], (name) => dispute[name]),
      amountMinor: formatTyped(dispute.amountMinor, dispute.currency, signs),
      ...(hasOwnTitle(dispute) && { title: dispute.title }),
      ...(cameBack && { stage: 'chargeback', dueDate: '', dueTime: '' }),
    };
  }
  return {
    ...each([...FACTS, ...OWN_TEXTS, 'amountMinor', 'dueDate', 'dueTime'], () => ''),
    currency: settings.defaultCurrency,
    reasonCategory: null,
    productType: 'physical',
    stage: 'chargeback',
    disputeDate: today,
    ...(source && each(TRUE_OF_ANOTHER_CHARGE, (name) => source[name])),
  };
}

/** The saved figures that a change of currency leaves behind, and that must be asked for again. */
export function figuresLeftBehind(currency, { dispute }) {
  if (!dispute || !currency || currency === dispute.currency) return [];
  return HELD_IN_CURRENCY.filter((name) => dispute[name] > 0);
}

/** A saved fee follows a new processor, or an inquiry's turning into a chargeback, unless it was corrected. */
function savedFeeOf(sale, { dispute, cameBack, settings }) {
  const hasNewTerms = !isSameProcessor(dispute, sale) || sale.stage !== dispute.stage;
  const follows =
    hasNewTerms &&
    (cameBack || awaitsResponse(dispute)) &&
    [0, termsOf(dispute, settings).feeMinor].includes(dispute.feeMinor);
  return (follows ? termsOf(sale, settings).feeMinor : undefined) ?? dispute.feeMinor;
}

function figuresOf(sale, scene) {
  const { dispute, outcome, settings, signs } = scene;
  const { currency } = sale;
  const { feeMinor, responseFeeMinor } = termsOf(sale, settings);
  const amountMinor = readMoney(sale.amountMinor, currency, signs).value || undefined;
  const figures =
    dispute?.currency === currency
      ? { feeMinor: savedFeeOf(sale, scene), refundedMinor: dispute.refundedMinor }
      : { feeMinor, responseFeeMinor, laborRateMinor: rateFor(settings, currency) };
  const recovered = outcome && recoveredOf(dispute, outcome, { amountMinor, currency });
  return {
    ...each(HELD_IN_CURRENCY, (name) => (figures[name] ? formatTyped(figures[name], currency, signs) : '')),
    recoveredMinor: recovered === undefined ? '' : formatTyped(recovered, currency, signs),
  };
}

/** Where a pasted notice gave no dispute date, the latest that it can be stands in. */
function disputeDateOf({ dueDate }, typed, { dispute, today }) {
  const isDisputeDateAssumed = !dispute && Boolean(typed.isFromNotice) && !('disputeDate' in typed);
  const latest = dueDate && dueDate < today ? dueDate : today;
  return { isDisputeDateAssumed, ...(isDisputeDateAssumed && { disputeDate: latest }) };
}

/** The whole form, given what has been typed. The title, fees and recovered amount follow it until they are typed. */
export function caseFormOf(typed, scene) {
  const form = { ...startOf(scene), ...typed };
  const currency =
    readCurrency(form.currency).value ?? scene.dispute?.currency ?? scene.settings.defaultCurrency;
  return {
    title: suggestedTitle(form),
    ...figuresOf({ ...form, currency }, scene),
    ...form,
    ...disputeDateOf(form, typed, scene),
  };
}

const SHIPPING_MATTERS = ['fraud', 'not_received', 'not_as_described', 'duplicate'];

/** The facts that the editor folds away: those that this kind of dispute uses, and any that it already holds. */
export function factsToOffer(form, typed) {
  const isShipped = form.productType === 'physical' && SHIPPING_MATTERS.includes(form.reasonCategory);
  const used = [
    ...['disputeId', 'customerName', 'paymentDate', 'refundedMinor'],
    ...(isShipped ? ['carrier', 'trackingNumber'] : []),
    ...(form.reasonCategory === 'duplicate' ? ['otherOrderRef'] : []),
  ];
  const held = FACTS.filter((name) => name !== 'orderRef' && (form[name] || name in typed));
  return [...new Set([...used, ...held])];
}
