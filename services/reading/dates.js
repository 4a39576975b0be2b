import { isExists } from 'date-fns/isExists';

import { spanOf } from './pageText';

// Whole pages are scanned on the app's thread and every way to read a date is wanted, so these are
// plain patterns and not a parser of prose, which would settle on one.

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\b\\.?';
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?\\b';
const YEAR = '(?:(?:,\\s?|[\\s-])((?:19|20)\\d\\d)\\b)?';
const FORMS = [
  '(20\\d\\d)[-/.](\\d\\d?)[-/.](\\d\\d?)(?!\\d)',
  '(\\d\\d?)[-/.](\\d\\d?)[-/.]((?:19|20)?\\d\\d)\\b(?![./]\\d)',
  `${DAY}(?: of |[ -])${MONTH}(?! \\d\\d?\\b(?!:))${YEAR}`,
  `${MONTH} ?${DAY}(?!:)${YEAR}`,
  '(\\d\\d)/(\\d\\d)\\b(?!/)',
];
const DATE = new RegExp(`(^|[^\\w./:])(?:${FORMS.join('|')})`, 'gi');
const LEAP_YEAR = 2000;

const monthNumber = (name) => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
const twoDigits = (number) => String(number).padStart(2, '0');

/** Each [year, month, day] that a match may mean. */
function meaningsOf([, , ...parts]) {
  const [iso, numeric, dayFirst, monthFirst, short] = [0, 3, 6, 9, 12].map((at) => parts.slice(at, at + 3));
  const bothWays = ([a, b, year]) => [
    [year, a, b],
    [year, b, a],
  ];
  if (iso[0]) return [iso];
  if (numeric[0]) return bothWays([numeric[0], numeric[1], numeric[2].padStart(4, '20')]);
  if (dayFirst[0]) return [[dayFirst[2], monthNumber(dayFirst[1]), dayFirst[0]]];
  if (monthFirst[0]) return [[monthFirst[2], monthNumber(monthFirst[0]), monthFirst[1]]];
  return bothWays(short);
}

/** The dates written on a page, as spans with the `days` that each may mean. With no year, one starts "--". */
export function findDates({ text }) {
  return [...text.matchAll(DATE)].flatMap((match) => {
    const written = match[0].slice(match[1].length);
    const days = meaningsOf(match)
      .filter(([year = LEAP_YEAR, month, day]) => isExists(Number(year), month - 1, Number(day)))
      .map(([year = '-', month, day]) => `${year}-${twoDigits(month)}-${twoDigits(day)}`);
    return days.length && !/\bmay\b/.test(written)
      ? [{ ...spanOf(match, written), days: [...new Set(days)] }]
      : [];
  });
}

export const mayMean = (days, day) => days.includes(day) || days.includes(`-${day.slice(4)}`);
