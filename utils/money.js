import { digitsOf, everydayUnitOf, namesCurrency, prefixOf } from './currencies';
import { ENGLISH_SIGNS, plainDigits, readScaled } from './numbers';

const MOST_UNITS = 10_000_000;

/** Digits alone, as a field holds them: "1240.00". */
export function formatDigits(minor, currency, { decimal, grouping = '' }) {
  const digits = digitsOf(currency);
  const text = String(Math.abs(minor)).padStart(digits + 1, '0');
  const whole = text.slice(0, text.length - digits).replace(/\B(?=(\d{3})+$)/g, grouping);
  return digits ? whole + decimal + text.slice(-digits) : whole;
}

export const formatTyped = (minor, currency, signs) =>
  formatDigits(minor, currency, { decimal: signs.decimal });

export const formatMoney = (minor, currency, signs) =>
  (minor < 0 ? '−' : '') + prefixOf(currency) + formatDigits(minor, currency, signs);

/** For the bank, which may be in any country: "USD 1,240.00". */
export const formatWithCode = (minor, currency) =>
  `${currency} ${formatDigits(minor, currency, ENGLISH_SIGNS)}`;

const CURRENCY_WORD = /[^\d\s.,'()-]+(\.(?=\s|$))?/g;
const ABBREVIATION = /^(rs|kr|fr)\.(?=\d)/i;

/** Reads an amount as a person types or pastes it, in minor units. Blank is 0. */
export function readMoney(typed, currency, signs) {
  const text = plainDigits(typed)
    .replace(ABBREVIATION, '$1 ')
    .replace(/(\d) ?(?:[.,/]-+|\/=)$/, '$1');
  if (!text) return { value: 0 };
  const stranger = text.match(CURRENCY_WORD)?.find((word) => !namesCurrency(word, currency));
  if (stranger && /\d/.test(text)) {
    return {
      error: `This amount is in ${currency}, but it says “${stranger}”. Remove that, or change the currency.`,
    };
  }
  const digits = digitsOf(currency);
  const reading = readScaled(
    text.replace(CURRENCY_WORD, '¤').replace(/^[¤ ]+|[¤ ]+$/g, ''),
    digits,
    signs,
    digits ? `Too many decimals: ${currency} takes ${digits}.` : `${currency} takes no decimals.`,
  );
  const most = MOST_UNITS * everydayUnitOf(currency);
  return reading.value > most
    ? { error: `The most this app takes is ${formatMoney(most, currency, signs)}.` }
    : reading;
}
