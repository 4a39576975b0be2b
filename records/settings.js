import { declareRecord } from './declare';
import { currency, flag, id, instant, lookup, orNull, shape, text, whole } from './fields';

// Null where the merchant has corrected nothing.
const corrections = shape({
  feeMinor: orNull(whole()),
  responseFeeMinor: orNull(whole()),
  feeRecoverable: orNull(flag()),
  uploadLimit: orNull(text()),
});

export const settingsRecord = declareRecord('settings record', {
  managed: {
    defaultCurrency: currency(),
    /** Hourly rates by currency, apart from the default currency's. */
    otherRates: lookup(whole()),
    /** Tells a default rate of 0 that was typed from one that was never given. */
    isRateGiven: flag(),
    /** By processor and currency, as in "stripe/USD". */
    processorTerms: lookup(corrections),
    packetWorkflowsUsed: whole(0),
    freePacketCaseId: orNull(id()),
    lastExportAt: orNull(instant()),
  },
  editable: {
    laborRateMinor: whole(0),
    businessName: text(80),
    disclaimerAccepted: flag(),
  },
});
