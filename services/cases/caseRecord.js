import { startingGuess } from '../decision/odds';
import { rateFor } from './rates';

const NO_EARLIER_PAYMENTS = { first: '', second: '', matches: [] };

const BLANK_CASE = {
  processorLabel: '',
  orderRef: '',
  feeMinor: 0,
  customerNote: '',
  productType: 'physical',
  reasonCode: '',
  disputeId: '',
  customerName: '',
  paymentDate: '',
  carrier: '',
  trackingNumber: '',
  otherOrderRef: '',
  status: 'draft',
  decision: 'none',
  decisionNote: '',
  feeRecoverable: false,
  setByMerchant: [],
  defences: [],
  acceptSituations: [],
  earlierPayments: NO_EARLIER_PAYMENTS,
  statement: null,
  omittedSections: [],
  uploadLimit: 'safe',
  acceptedAt: null,
  acceptedCause: null,
  isRealCase: true,
};

function moneyIn(currency, settings) {
  const rate = rateFor(settings, currency);
  return { laborRateMinor: rate ?? 0, asksForRate: rate === undefined, responseFeeMinor: 0 };
}

export const newCase = (id, details, settings, now) => ({
  ...BLANK_CASE,
  ...startingGuess(details.reasonCategory),
  ...moneyIn(details.currency, settings),
  ...details,
  id,
  createdAt: now,
  updatedAt: now,
});

/** A new reason moves only the guesses that the merchant never set. A new currency carries no digits over. */
export function editedCase(dispute, details, settings) {
  const next = { ...dispute, ...details };
  const guesses = Object.entries(startingGuess(next.reasonCategory)).filter(
    ([field]) => next.reasonCategory !== dispute.reasonCategory && !dispute.setByMerchant.includes(field),
  );
  return {
    ...next,
    ...Object.fromEntries(guesses),
    ...(next.currency !== dispute.currency && moneyIn(next.currency, settings)),
  };
}
