export const ENGLISH_SIGNS = { decimal: '.', grouping: ',' };

const NOT_A_NUMBER = { error: 'Type a number, such as 12 or 12.50.' };

/** Folds full-width and Arabic digits, odd spaces, apostrophes and minus signs into plain ones. */
export const plainDigits = (text) =>
  text
    .replace(/[’‘´`]/g, "'")
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u061C\u202A-\u202E\u2066-\u2069\uFEFF]/g, '')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, "'")
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

// Thousands, or the Indian lakh and crore, with one sign throughout.
const GROUPED = /^[1-9]\d{0,2}([., '])(\d{3}\1)*\d{3}$|^[1-9]\d?,(\d{2},)+\d{3}$/;

/** Where the decimal sign is: its index, the text's length when there is none, or null when unknowable. */
function decimalPosition(text, digits, signs) {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const sign = text.at(-4);
    if (sign === signs.grouping) return text.length;
    return sign === signs.decimal && digits === 3 ? text.length - 4 : null;
  }
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  return last < 0 || text.indexOf(text[last]) < last ? text.length : last;
}

/** Reads typed digits as a whole count of 10^-digits units. Never rounds or cuts. */
export function readScaled(text, digits, signs, tooManyDecimals) {
  if (/^-|-$|^\(.*\)$/.test(text)) return { error: 'This cannot be negative.' };
  if (!/^[\d., ']+$/.test(text) || !/\d/.test(text)) return NOT_A_NUMBER;
  const position = decimalPosition(text, digits, signs);
  if (position === null) {
    const thousands = text.replace(/\D/, '');
    return {
      error: `${text} could be read two ways. Type ${thousands} if you mean thousands, or use fewer decimals.`,
    };
  }
  const whole = text.slice(0, position);
  const fraction = text.slice(position + 1).replace(/0+$/, '');
  if (/\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole))) return NOT_A_NUMBER;
  if (fraction.length > digits) return { error: tooManyDecimals };
  return { value: Number(whole.replace(/\D/g, '') + fraction.padEnd(digits, '0')) };
}

/** Whole numbers only, so that no result depends on floating point. */
export const divideHalfUp = (dividend, divisor) => Math.floor((2 * dividend + divisor) / (2 * divisor));

export const toHundredths = (hours) => Math.round(hours * 100);

const MAX_HOURS = 200;

export function readHours(typed, signs) {
  const text = plainDigits(typed).replace(/ ?(h|hrs?|hours?)\.?$/i, '');
  if (!text) return { value: 0 };
  const [, hours, minutes] = /^(\d+):([0-5]\d)$/.exec(text) ?? [];
  const decimal = minutes ? String((hours * 60 + Number(minutes)) / 60) : text;
  const { value, error } = readScaled(decimal, 2, signs, 'Hours take at most two decimals, such as 1.25.');
  if (error) return { error };
  return value > MAX_HOURS * 100
    ? { error: `Hours must be from 0 to ${MAX_HOURS}.` }
    : { value: value / 100 };
}

export const formatDecimal = (number, signs) => String(number).replace('.', signs.decimal);

export function readPercent(typed) {
  const [, digits] = /^%? ?(\d{1,3})(?:[.,]0{1,2})? ?%?$/.exec(plainDigits(typed)) ?? [];
  return digits && Number(digits) <= 100
    ? { value: Number(digits) }
    : { error: 'Type a whole number from 0 to 100.' };
}
