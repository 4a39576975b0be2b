import { formatMoney } from '../../utils/money';
import { formatHours } from '../../utils/numbers';
import { chosenDefences, REFUND_DEFENCES } from '../checklist/guidance';
import { processorOf } from '../processors/processors';
import { tippingPoints } from './figures';
import { routeOf } from './route';
import { sharesOf } from './shares';

const NO_REFUND = 'Do not also refund: the money has already been taken, so you would pay twice.';
const ONE_SUBMISSION = 'There is usually one submission, so gather everything first and send it a day early.';
const NEW_PAYMENT = 'If the money is owed, ask the customer for a new payment. Do not refund.';

const BY_STATUS = {
  chargeback: {
    accepted: `Accept the dispute on your processor’s site too, or it may respond for you. ${NO_REFUND}`,
    fighting: `${ONE_SUBMISSION} ${NO_REFUND}`,
    submitted: 'Banks usually take 60 to 75 days. Record the result under Outcome when it comes.',
  },
  inquiry: {
    accepted:
      'Accepting does not end an inquiry. Refund in full on your processor’s site, or it may become a chargeback with a fee.',
    fighting:
      'Answer before the due date: an inquiry that is ignored can become a chargeback that cannot be won.',
    submitted: 'If it becomes a chargeback, it needs a new response. Otherwise record it under Outcome.',
  },
  bank_debit: { accepted: NEW_PAYMENT, fighting: NEW_PAYMENT, submitted: NEW_PAYMENT },
};

const ANY_REFUND = [...REFUND_DEFENCES, 'other_refunded'];

const argues = (dispute, keys) => chosenDefences(dispute).some(({ key }) => keys.includes(key));

export function adviceForStatus(dispute) {
  const kind = routeOf(dispute) === 'bank_debit' ? 'bank_debit' : dispute.stage;
  if (dispute.status === 'accepted' && kind === 'chargeback' && argues(dispute, ANY_REFUND))
    return 'You have refunded already, so accepting pays the customer twice. To get that back, reopen the case and send proof of the refund.';
  if (dispute.status === 'accepted' && kind === 'inquiry' && argues(dispute, ['refunded']))
    return 'Send your processor proof of the refund, so that the inquiry closes.';
  return BY_STATUS[kind][dispute.status];
}

/** Some money is lost by silence alone, however the rest of the case stands. */
function reasonToRespond(dispute, signs) {
  const { refunded } = sharesOf(dispute);
  if (argues(dispute, ANY_REFUND)) {
    const sum = refunded
      ? `the ${formatMoney(refunded, dispute.currency, signs)} that you refunded`
      : 'your refund';
    const loss = dispute.stage === 'inquiry' ? 'could be' : 'is';
    return `Respond anyway, or ${sum} ${loss} paid twice. Sending its record alone takes minutes.`;
  }
  return (
    argues(dispute, ['withdrawn']) &&
    'Respond anyway: the bank can read silence as accepting. Sending their withdrawal takes minutes.'
  );
}

/** What the dates say that must be heard before the verdict is acted on. */
function reasonToHold(dispute, findings, daysLeft) {
  if (findings.some(({ key }) => key.startsWith('refunded_')) && !argues(dispute, ANY_REFUND))
    return 'Your timeline shows a refund. Respond with its record, or it is paid twice. Say below whether it was all or part.';
  return daysLeft > 1 && findings.find(({ key }) => key === 'no_delivery_scan')?.detail;
}

function inquiryNote(dispute, isFight) {
  const money =
    processorOf(dispute.processorLabel)?.key === 'paypal'
      ? 'PayPal is only holding the money'
      : 'nothing has been taken yet';
  const move = isFight
    ? 'A good answer or a full refund ends it, usually with no fee.'
    : 'A full refund ends it, usually with no fee. Do not just ignore it.';
  return `This is an inquiry: ${money}. ${move}`;
}

export function whatWouldTip(dispute, signs) {
  const { percent, hours } = tippingPoints(dispute);
  const ways = [
    percent !== null && `at odds of ${percent}% or more`,
    hours && `in ${formatHours(hours, signs)} or less`,
  ].filter(Boolean);
  return ways.length
    ? `It becomes a Fight ${ways.join(', or ')}.`
    : 'Neither better odds nor fewer hours alone would make it a Fight.';
}

const NO_RESPONSE_FEE =
  'Your processor’s fee for contesting is not counted yet. Enter it under Response fee.';
const COMPLIANCE =
  'A compliance case turns on one network rule, and a loss forfeits a large extra fee. It seldom pays for a modest sum.';

/**
 * What the figures leave unsaid, the most pressing first. `isFight` is whether the card says Fight with
 * nothing against it. A note that `urgesResponse` holds even though the card leans to accepting.
 */
export function notesOn(dispute, { findings, isFight, deadline }, signs) {
  if (!deadline) return [];
  const canRespond = !deadline.isOverdue && routeOf(dispute) !== 'bank_debit';
  const isCompliance = routeOf(dispute) === 'compliance';
  const isSettled = argues(dispute, ['refunded']);
  // Klarna's and Etsy's own routes replace the usual one for an inquiry.
  const route = processorOf(dispute.processorLabel)?.advice;
  return [
    { text: canRespond && !isFight && reasonToRespond(dispute, signs), urgesResponse: true },
    { text: canRespond && reasonToHold(dispute, findings, deadline.daysLeft), urgesResponse: true },
    { text: dispute.stage === 'inquiry' && !isSettled && !route && inquiryNote(dispute, isFight) },
    { text: isCompliance && COMPLIANCE },
    { text: route },
    { text: isFight && !isCompliance && dispute.asksForResponseFee && NO_RESPONSE_FEE },
  ].filter(({ text }) => text);
}
