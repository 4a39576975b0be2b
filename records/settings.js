import { declareRecord } from './declare';
import { currency, flag, id, instant, lookup, orNull, text, whole } from './fields';

export const settingsRecord = declareRecord('settings record', {
  managed: {
    defaultCurrency: currency(),
    /** Hourly rates by currency, apart from the default currency's. */
    otherRates: lookup(whole()),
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
