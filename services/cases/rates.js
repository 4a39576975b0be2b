/** The hourly rate for a currency, or undefined when the merchant has not given one. Never converted. */
export function rateFor({ defaultCurrency, laborRateMinor, isRateGiven, otherRates }, currency) {
  if (currency !== defaultCurrency) return otherRates[currency];
  return isRateGiven || laborRateMinor > 0 ? laborRateMinor : undefined;
}

/** A null rate takes it back to not given. */
export function withRate(settings, currency, rateMinor) {
  if (currency === settings.defaultCurrency)
    return { ...settings, laborRateMinor: rateMinor ?? 0, isRateGiven: rateMinor !== null };
  const { [currency]: old, ...others } = settings.otherRates;
  return { ...settings, otherRates: rateMinor === null ? others : { ...others, [currency]: rateMinor } };
}

/** Each rate stays with its currency, so the old default's rate is still there for its cases. */
export function withDefaultCurrency(settings, defaultCurrency) {
  const rate = rateFor(settings, settings.defaultCurrency);
  const { [defaultCurrency]: kept = null, ...otherRates } = {
    ...settings.otherRates,
    ...(rate !== undefined && { [settings.defaultCurrency]: rate }),
  };
  return withRate({ ...settings, defaultCurrency, otherRates }, defaultCurrency, kept);
}
