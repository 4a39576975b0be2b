/** The hourly rate for a currency, or undefined when the merchant has not given one. Never converted. */
export const rateFor = (settings, currency) =>
  currency === settings.defaultCurrency ? settings.laborRateMinor : settings.otherRates[currency];

export const withRate = (settings, currency, rateMinor) =>
  currency === settings.defaultCurrency
    ? { ...settings, laborRateMinor: rateMinor }
    : { ...settings, otherRates: { ...settings.otherRates, [currency]: rateMinor } };

/** Each rate stays with its currency, so the old default's rate is still there for its cases. */
export function withDefaultCurrency(settings, defaultCurrency) {
  const rates = { ...settings.otherRates };
  if (settings.laborRateMinor > 0) rates[settings.defaultCurrency] = settings.laborRateMinor;
  const { [defaultCurrency]: laborRateMinor = 0, ...otherRates } = rates;
  return { ...settings, defaultCurrency, laborRateMinor, otherRates };
}
