import { digitsOf, isCurrency, namesCurrency } from '../../utils/currencies';
import { readMoney } from '../../utils/money';
import { ENGLISH_SIGNS } from '../../utils/numbers';

const CONTINENTAL_SIGNS = { decimal: ',', grouping: '.' };

const SIGNS = {
  ...{ '€': 'EUR', '£': 'GBP', '₹': 'INR', '₩': 'KRW', '₪': 'ILS', '₺': 'TRY', '₱': 'PHP', '฿': 'THB' },
  ...{ US$: 'USD', CA$: 'CAD', C$: 'CAD', AU$: 'AUD', A$: 'AUD', NZ$: 'NZD', SG$: 'SGD', S$: 'SGD' },
  ...{ Euro: 'EUR', euros: 'EUR' },
  ...{ HK$: 'HKD', MX$: 'MXN', R$: 'BRL', 円: 'JPY', zł: 'PLN', Kč: 'CZK', Ft: 'HUF', Rp: 'IDR', RM: 'MYR' },
};
// Signs that several currencies share, and what each means where the merchant's own does not use it.
const SHARED_SIGNS = { $: 'USD', '¥': 'JPY', Rs: 'INR', kr: '' };
const ALSO_WORDS = /^(ALL|TOP|TRY|CUP|PEN|MAD|BOB|GEL|SOS|MOP|PHP|AMD|RON|BAM)$/;

const SIGN = Object.keys({ ...SIGNS, ...SHARED_SIGNS })
  .sort((a, b) => b.length - a.length)
  .join('|')
  .replace(/\$/g, '\\$');
const CODE = '[A-Z]{3}|usd|eur|gbp|cad|aud';
const NUMBER = String.raw`\d{1,3}(?: \d{3}){1,3}(?:[.,]\d\d\b|(?= ?(?:${SIGN}|${CODE})))|\d+(?:[.,']\d+)*`;
const BEFORE = new RegExp(`(?:(?<![A-Za-z])(${CODE}) ?)?-?(?:(?<![A-Za-z])(${SIGN})\\.? ?)?-?$`);
const AFTER = new RegExp(`^(?: ?(${SIGN})(?![A-Za-z\\d]))?(?: ?\\(?(${CODE})\\b(?! ?-?[$€£]?\\d))?`);
const NOT_A_SUM = /^( ?%|[A-Za-z\d]|[/:-]\d|\/(mo|yr|month|year)\b| (million|billion)\b)/;

/** A notice is written by a machine, so three digits after a separator are thousands unless the currency has three. */
export function minorOf(digits, currency) {
  const readings = [ENGLISH_SIGNS, CONTINENTAL_SIGNS].map(
    (signs) => readMoney(digits, currency, signs).value,
  );
  if (digitsOf(currency) === 3) return /^\d+,\d{3}$/.test(digits) ? undefined : readings[0];
  return readings[0] ?? readings[1];
}

/** The currency that a sum names, reading a shared sign as `likely` where that fits. '' when it cannot be told. */
export function currencyOf({ code, sign }, likely) {
  if (code) return code;
  if (!sign || (sign in SHARED_SIGNS && likely && namesCurrency(sign, likely))) return likely;
  return SIGNS[sign] ?? SHARED_SIGNS[sign];
}

/** Each number that is written as money: with a sign, a currency code or two decimals. */
export function sumsIn(text) {
  const sums = [];
  for (const { 0: digits, index } of text.matchAll(new RegExp(NUMBER, 'g'))) {
    const end = index + digits.length;
    const before = BEFORE.exec(text.slice(Math.max(sums.at(-1)?.end ?? 0, index - 12), index));
    const after = AFTER.exec(text.slice(end, end + 16));
    const hasCents = /[.,]\d\d$/.test(digits);
    const asCode = (word = '') =>
      isCurrency(word.toUpperCase()) && (hasCents || !ALSO_WORDS.test(word)) ? word.toUpperCase() : undefined;
    const [leading, trailing] = [asCode(before[1]), asCode(after[2])];
    const sign = before[2] ?? after[1];
    const isMarked = Boolean(sign ?? leading ?? trailing);
    const isGlued = !before[2] && !leading && /[\w#/]-?$/.test(text.slice(Math.max(0, index - 2), index));
    const runsOn = !after[1] && !trailing && NOT_A_SUM.test(text.slice(end, end + 10));
    if ((!isMarked && !hasCents) || isGlued || runsOn) continue;
    sums.push({
      digits,
      sign,
      code: leading ?? trailing,
      isMarked,
      start: index - (leading ? before[0].length : before[0].length - (before[1]?.length ?? 0)),
      end: end + (trailing || after[1] ? after[0].length : 0),
    });
  }
  return sums;
}
