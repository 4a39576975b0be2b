import isoCurrencies from 'currency-codes/data';
import localSymbolOf from 'currency-symbol-map';

import { plainDigits } from './numbers';

// Digits come from ISO 4217, never from Intl, whose answer differs between engines.
// The table lists metals and test codes under "Zz" countries, and predates the Caribbean guilder.
const CURRENCIES = new Map(
  [...isoCurrencies, { code: 'XCG', digits: 2, currency: 'Caribbean Guilder', countries: [] }]
    .filter(({ countries }) => !countries[0]?.startsWith('Zz'))
    .map(({ code, digits, currency }) => [code, { digits, name: currency }]),
);

// Only signs that name one currency to most readers; the rest show their code.
const SHOWN_SYMBOLS = { USD: '$', EUR: '€', GBP: '£', JPY: '¥', INR: '₹', KRW: '₩' };
const SPOKEN_NAMES = {
  USD: /^DOLLARS?$/,
  EUR: /^EUROS?$/,
  GBP: /^POUNDS?$/,
  JPY: /^(円|YEN)$/,
  INR: /^RS$/,
  CNY: /^(元|RMB)$/,
};

// ISO 4217 gives these decimals, but CLDR gives their cash none.
const COUNTED_WHOLE =
  'AFN ALL AMD COP CRC CZK GYD HUF IDR IQD IRR KPW LAK LBP MGA MMK MNT MUR NOK PKR RSD SEK SOS SYP TWD TZS UZS YER';

export const isCurrency = (code) => CURRENCIES.has(code);
export const digitsOf = (code) => CURRENCIES.get(code).digits;
/** The smallest unit in everyday use, in minor units. */
export const everydayUnitOf = (code) => (COUNTED_WHOLE.includes(code) ? 10 ** digitsOf(code) : 1);
export const currencyName = (code) => CURRENCIES.get(code).name;
export const prefixOf = (code) => SHOWN_SYMBOLS[code] ?? `${code}\u00A0`;

/** Whether a word or sign typed beside an amount means this currency: "EUR", "€", "US$", "kr". */
export function namesCurrency(word, code) {
  const fold = (text) => plainDigits(text).toUpperCase().replace(/\./g, '');
  const typed = fold(word);
  const symbol = fold(localSymbolOf(code) ?? code);
  const sign = symbol.endsWith('$') ? '$' : symbol;
  const prefixed = [0, 1, 2, 3].map((length) => code.slice(0, length) + sign);
  return [code, symbol, ...prefixed].includes(typed) || Boolean(SPOKEN_NAMES[code]?.test(typed));
}

export function readCurrency(text) {
  const code = plainDigits(text).toUpperCase();
  return isCurrency(code)
    ? { value: code }
    : { error: 'Type a three-letter currency code, such as USD or EUR.' };
}
