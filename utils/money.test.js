import * as fc from 'fast-check';
import { formatMoney, formatTyped, formatWithCode, readMoney } from './money';
import { ENGLISH_SIGNS, formatHours, readHours, readPercent } from './numbers';

const GERMAN = { decimal: ',', grouping: '.' };
const FRENCH = { decimal: ',', grouping: '\u00A0' };

test.each([
  ...['1.240,00', '1,240.00', '1 240,00', '1\u202F240,00', "1'240.00", '1’240.00', '1240,-'],
  ...['€1240', '1240 EUR', 'eur 1240', '1240 euros', ' 1240 ', '１２４０', '١٢٤٠', '\u200E1240'],
])('%j is 1,240 euros on any phone', (typed) => {
  for (const signs of [ENGLISH_SIGNS, GERMAN, FRENCH])
    expect(readMoney(typed, 'EUR', signs)).toEqual({ value: 124_000 });
});

test.each([
  ['7,45', 'EUR', ENGLISH_SIGNS, 745],
  ['.5', 'USD', ENGLISH_SIGNS, 50],
  ['', 'USD', ENGLISH_SIGNS, 0],
  ['US$ 12', 'USD', ENGLISH_SIGNS, 1200],
  ['1,240', 'USD', ENGLISH_SIGNS, 124_000],
  ['1.240', 'EUR', GERMAN, 124_000],
  ['1.240', 'KWD', ENGLISH_SIGNS, 1240],
  ['2,980円', 'JPY', ENGLISH_SIGNS, 2980],
  ['₹24,000/-', 'INR', ENGLISH_SIGNS, 2_400_000],
  ['२४,०००.५०', 'INR', ENGLISH_SIGNS, 2_400_050],
  ['১২৯', 'BDT', ENGLISH_SIGNS, 12_900],
  ['฿๑๒๙', 'THB', ENGLISH_SIGNS, 12_900],
  ['350000', 'IDR', ENGLISH_SIGNS, 35_000_000],
  ['180000', 'COP', ENGLISH_SIGNS, 18_000_000],
  ['120000', 'HUF', ENGLISH_SIGNS, 12_000_000],
  ['Rs.1,00,000', 'INR', ENGLISH_SIGNS, 10_000_000],
])('%j in %s reads as meant', (typed, currency, signs, value) => {
  expect(readMoney(typed, currency, signs)).toEqual({ value });
});

test.each([
  ['1.240', 'USD', /could be read two ways/],
  ['12.3456', 'USD', /Too many decimals: USD takes 2/],
  ['2980.5', 'JPY', /JPY takes no decimals/],
  ['12 EUR', 'USD', /in USD, but it says “EUR”/],
  ['-5', 'USD', /negative/],
  ['(5.00)', 'USD', /negative/],
  ['1,24,0', 'USD', /Type a number/],
  ['twelve', 'USD', /Type a number/],
  ['10000001', 'IDR', /IDR.10,000,000/],
  ['100000.01', 'USD', /\$100,000\.00/],
  ['twelve', 'JPY', /such as 1200\.$/],
  ['2.980', 'JPY', /if you mean thousands\.$/],
  ['10000001', 'JPY', /¥10,000,000/],
])('%j in %s is refused with its cause', (typed, currency, message) => {
  expect(readMoney(typed, currency, ENGLISH_SIGNS)).toEqual({ error: expect.stringMatching(message) });
});

test('any formatted amount reads back as itself, with 0, 2 or 3 digits', () => {
  const property = fc.property(
    fc.nat(10_000_000),
    fc.constantFrom('JPY', 'ISK', 'USD', 'EUR', 'KWD'),
    fc.constantFrom(ENGLISH_SIGNS, GERMAN, FRENCH),
    fc.constantFrom(formatMoney, formatTyped),
    (minor, currency, signs, format) => {
      expect(readMoney(format(minor, currency, signs), currency, signs)).toEqual({ value: minor });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('amounts take ISO 4217’s digits', () => {
  const printed = ['JPY', 'HUF', 'IQD'].map((currency) => formatWithCode(2980, currency));
  expect(printed).toEqual(['JPY 2,980', 'HUF 29.80', 'IQD 2.980']);
});

test.each([
  ...['1h30', '1 h 30', '1h30m', '1 hr 30 mins', '1 hour and 30 minutes', '90m', '90 min', '१:३०'].map(
    (typed) => [typed, '1.5 hours'],
  ),
  ['1:20', '1.33 hours'],
  ['0:10', '0.17 hours'],
  ['1h5m', '1.08 hours'],
  ['60m', '1 hour'],
])('%j is understood as %s', (typed, words) => {
  expect(formatHours(readHours(typed, ENGLISH_SIGNS).value, ENGLISH_SIGNS)).toBe(words);
});

test.each(['1:75', '1h3', '1.333', '200h01', 'h'])('%j is not taken as hours', (typed) => {
  expect(readHours(typed, ENGLISH_SIGNS).value).toBeUndefined();
});

test('hours and percentages read as people type them', () => {
  const hours = ['1,5', '1.5 h', '1:30', '1.50 hours'].map((typed) => readHours(typed, ENGLISH_SIGNS).value);
  expect(hours).toEqual([1.5, 1.5, 1.5, 1.5]);
  expect(readHours('200.01', ENGLISH_SIGNS).error).toMatch(/0 to 200/);
  expect(['60', '60 %', '６０', '101', '60.5'].map((typed) => readPercent(typed).value)).toEqual([
    60,
    60,
    60,
    undefined,
    undefined,
  ]);
});
