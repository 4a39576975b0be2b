import { rateFor, withRate } from '../cases/rates';

/** An export fills in only what is blank here. It never grants a plan, and a spent free packet stays spent. */
export function restoredSettings(here, exported) {
  if (!exported) return here;
  const { packetWorkflowsUsed, freePacketCaseId } = here.packetWorkflowsUsed ? here : exported;
  const rates = [exported.defaultCurrency, ...Object.keys(exported.otherRates)].filter(
    (currency) => rateFor(here, currency) === undefined && rateFor(exported, currency) !== undefined,
  );
  return {
    ...rates.reduce((settings, currency) => withRate(settings, currency, rateFor(exported, currency)), here),
    businessName: here.businessName || exported.businessName,
    processorTerms: { ...exported.processorTerms, ...here.processorTerms },
    packetWorkflowsUsed,
    freePacketCaseId,
  };
}
