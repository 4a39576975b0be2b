import { caseRecord } from '../../records/case';
import { startingGuess } from '../decision/odds';
import { isSameProcessor, termsOf } from '../processors/terms';
import { kindOf } from './kinds';
import { rateFor } from './rates';
import { awaitsResponse } from './status';
import { hasOwnTitle, suggestedTitle } from './title';

const ASKED_BY = { laborRateMinor: 'asksForRate', responseFeeMinor: 'asksForResponseFee' };

/** A rate or response fee that is null or undefined is held as 0, with the flag that has Decision ask for it. */
function withAsking(values) {
  const asked = Object.entries(ASKED_BY)
    .filter(([field]) => field in values)
    .flatMap(([field, flag]) => [
      [field, values[field] ?? 0],
      [flag, (values[field] ?? null) === null],
    ]);
  return { ...values, ...Object.fromEntries(asked) };
}

function allowed(changes) {
  const values = withAsking(changes);
  caseRecord.allow(Object.fromEntries(Object.keys(changes).map((field) => [field, values[field]])));
  return values;
}

export function newCase(id, details, settings, now) {
  const { feeMinor = 0, ...terms } = termsOf(details, settings);
  return caseRecord.create({
    ...startingGuess(details.reasonCategory),
    ...withAsking({ laborRateMinor: rateFor(settings, details.currency), feeMinor, ...terms, ...details }),
    id,
    createdAt: now,
    updatedAt: now,
  });
}

const unlessSet = ({ setByMerchant }, values) =>
  Object.fromEntries(Object.entries(values).filter(([field]) => !setByMerchant.includes(field)));

/** Digits never cross into another currency, and a fee that was charged does not quietly become none. */
function inNewCurrency(dispute, next, settings) {
  const { responseFeeMinor } = termsOf(next, settings);
  const wasOwnFee =
    dispute.responseFeeMinor > 0 && dispute.responseFeeMinor !== termsOf(dispute, settings).responseFeeMinor;
  return withAsking({
    laborRateMinor: rateFor(settings, next.currency),
    responseFeeMinor: wasOwnFee && !responseFeeMinor ? null : responseFeeMinor,
  });
}

function onNewTerms(dispute, next, settings) {
  const { responseFeeMinor, feeRecoverable, uploadLimit } = termsOf(next, settings);
  const isOwnFee = dispute.setByMerchant.includes('responseFeeMinor') && kindOf(next) === kindOf(dispute);
  return {
    ...(!isOwnFee && withAsking({ responseFeeMinor })),
    ...unlessSet(dispute, { feeRecoverable }),
    ...(!isSameProcessor(dispute, next) && { uploadLimit }),
  };
}

/** What the app filled in follows the edit. What the merchant set, and a finished case's figures, stay. */
export function editedCase(dispute, details, settings) {
  const changes = allowed(details);
  const next = { ...dispute, ...changes };
  const isOpen = awaitsResponse(dispute);
  const hasNewTerms = !isSameProcessor(dispute, next) || kindOf(next) !== kindOf(dispute);
  const hasNewReason = next.reasonCategory !== dispute.reasonCategory;
  return {
    ...next,
    ...(!hasOwnTitle(dispute) && { title: suggestedTitle(next) }),
    ...(isOpen &&
      hasNewReason &&
      unlessSet(dispute, { estHours: startingGuess(next.reasonCategory).estHours })),
    ...(isOpen && hasNewTerms && onNewTerms(dispute, next, settings)),
    ...(next.currency !== dispute.currency && inNewCurrency(dispute, next, settings)),
    ...changes,
  };
}

export const withDecisionInput = (dispute, field, value) => ({
  ...dispute,
  ...allowed({ [field]: value }),
  setByMerchant: [...new Set([...dispute.setByMerchant, field])],
});
