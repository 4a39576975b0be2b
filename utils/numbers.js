export const ENGLISH_SIGNS = { decimal: '.', grouping: ',' };

// Arabic, Persian, Thai, Lao, Burmese and Khmer digits start a row of 16 code points. India's scripts start at its seventh.
const DIGITS_FROM_ZERO = /[\u0660-\u0669\u06F0-\u06F9\u0E50-\u0E59\u0ED0-\u0ED9\u1040-\u1049\u17E0-\u17E9]/g;
const INDIC_DIGITS =
  /[\u0966-\u096F\u09E6-\u09EF\u0A66-\u0A6F\u0AE6-\u0AEF\u0B66-\u0B6F\u0BE6-\u0BEF\u0C66-\u0C6F\u0CE6-\u0CEF\u0D66-\u0D6F]/g;

/** Folds other scripts' digits, odd spaces, apostrophes and minus signs into plain ones. */
export const plainDigits = (text) =>
  text
    .replace(/[’‘´`]/g, "'")
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u061C\u202A-\u202E\u2066-\u2069\uFEFF]/g, '')
    .replace(DIGITS_FROM_ZERO, (digit) => digit.charCodeAt(0) % 16)
    .replace(INDIC_DIGITS, (digit) => (digit.charCodeAt(0) % 16) - 6)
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
  const notANumber = {
    error: `Type a number, such as ${digits ? `12 or 12${signs.decimal}50` : '1200'}.`,
  };
  if (/^-|-$|^\(.*\)$/.test(text)) return { error: 'This cannot be negative.' };
  if (!/^[\d., ']+$/.test(text) || !/\d/.test(text)) return notANumber;
  const position = decimalPosition(text, digits, signs);
  if (position === null) {
    const thousands = text.replace(/\D/, '');
    const otherwise = digits ? ', or use fewer decimals' : '';
    return { error: `${text} could be read two ways. Type ${thousands} if you mean thousands${otherwise}.` };
  }
  const whole = text.slice(0, position);
  const fraction = text.slice(position + 1).replace(/0+$/, '');
  if (/\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole))) return notANumber;
  if (fraction.length > digits) return { error: tooManyDecimals };
  return { value: Number(whole.replace(/\D/g, '') + fraction.padEnd(digits, '0')) };
}

/** Whole numbers only, so that no result depends on floating point. */
export const divideHalfUp = (dividend, divisor) => Math.floor((2 * dividend + divisor) / (2 * divisor));

export const toHundredths = (hours) => Math.round(hours * 100);

const MAX_HOURS = 200;

const CLOCK_HOURS = /^(\d+) ?[:h] ?([0-5]\d)(?: ?h)?$/;
const HOURS_AND_MINUTES = /^(?:(\d+) ?h,? ?(?:and )?)?(\d+) ?m$/;

/** Minutes seldom make a round share of an hour, so they are kept to the nearest hundredth. */
function readHundredths(text, signs) {
  const [, hours = 0, minutes] = CLOCK_HOURS.exec(text) ?? HOURS_AND_MINUTES.exec(text) ?? [];
  if (minutes) return { value: divideHalfUp((hours * 60 + Number(minutes)) * 100, 60) };
  if (/[:m]/.test(text)) return { error: 'Type hours and minutes as 1:05 or 65m.' };
  const tooManyDecimals = `Hours take at most two decimals, such as 1${signs.decimal}25.`;
  return readScaled(text.replace(/ ?h$/, ''), 2, signs, tooManyDecimals);
}

export function readHours(typed, signs) {
  const text = plainDigits(typed)
    .toLowerCase()
    .replace(/h(ou)?rs?\.?|h\.$/, 'h')
    .replace(/min(ute)?s?\.?/, 'm');
  if (!text) return { value: 0 };
  const { value, error } = readHundredths(text, signs);
  if (error) return { error };
  return value > MAX_HOURS * 100
    ? { error: `Hours must be from 0 to ${MAX_HOURS}.` }
    : { value: value / 100 };
}

export const formatDecimal = (number, signs) => String(number).replace('.', signs.decimal);

export const formatHours = (hours, signs) =>
  `${formatDecimal(hours, signs)} ${hours === 1 ? 'hour' : 'hours'}`;

export function readPercent(typed) {
  const [, digits] = /^%? ?(\d{1,3})(?:[.,]0{1,2})? ?%?$/.exec(plainDigits(typed)) ?? [];
  return digits && Number(digits) <= 100
    ? { value: Number(digits) }
    : { error: 'Type a whole number from 0 to 100.' };
}
