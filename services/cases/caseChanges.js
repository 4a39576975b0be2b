import { caseRecord } from '../../records/case';
import { startingGuess } from '../decision/odds';
import { rateFor } from './rates';

function moneyIn(currency, settings) {
  const rate = rateFor(settings, currency);
  return { laborRateMinor: rate ?? 0, asksForRate: rate === undefined, responseFeeMinor: 0 };
}

export const newCase = (id, details, settings, now) =>
  caseRecord.create({
    ...startingGuess(details.reasonCategory),
    ...moneyIn(details.currency, settings),
    ...details,
    id,
    createdAt: now,
    updatedAt: now,
  });

/** A new reason moves only the guesses that the merchant never set. A new currency carries no digits over. */
export function editedCase(dispute, details, settings) {
  const next = { ...dispute, ...caseRecord.allow(details) };
  const guesses = Object.entries(startingGuess(next.reasonCategory)).filter(
    ([field]) => next.reasonCategory !== dispute.reasonCategory && !dispute.setByMerchant.includes(field),
  );
  return {
    ...next,
    ...Object.fromEntries(guesses),
    ...(next.currency !== dispute.currency && moneyIn(next.currency, settings)),
  };
}
