import * as fc from 'fast-check';

import { disputeWith } from '../../tests/support/cases';
import { fileWith } from '../../tests/support/evidence';
import { boxOfLetters, readingOf } from '../../tests/support/readings';
import { sightOf } from '../marks/printed';
import { findCards } from './cards';
import { pageTextOf } from './pageText';
import { withReading } from './recording';

const OCR = { confidence: 0.8 };

function found(text, options, references) {
  const pageText = pageTextOf(readingOf(text, options));
  return findCards(pageText, references).map(
    ({ secret, isSure }) => `${isSure ? '' : '?'}${pageText.text.slice(secret.start, secret.end)}`,
  );
}

let ids = 0;
const read = (file, text, options) =>
  withReading(file, 1, readingOf(text, options), disputeWith(), () => `mark-${(ids += 1)}`);

test.each([
  ['Paid with 4242 4242 4242 4242 today', '4242 4242 4242'],
  ['4242424242424242', '424242424242'],
  ['5555-5555-5555-4444', '5555-5555-5555-'],
  ['Amex 3782 822463 10005', '3782 822463 1'],
  ['Card:4242.4242.4242.4242', '4242.4242.4242.'],
  ['4242 4242 4242 4242 12/28 123', '4242 4242 4242'],
  ['12/01/2026 4242 4242 4242 4242 186.40', '4242 4242 4242'],
  ['1847      4242 4242 4242 4242', '4242 4242 4242'],
  ['Order #1847 4242 4242 4242 4242', '4242 4242 4242'],
  ['my card is 4242 4242\n4242 4242 thanks', '4242 4242\n4242'],
  ['Use my other one for this order: 5555 5555 5555 4444', '5555 5555 5555'],
  ['I placed the order\n4242 4242 4242 4242 is mine', '4242 4242 4242'],
  ['Transaction 4111 1111 1111 1111 approved', '4111 1111 1111'],
  ['The order was paid by 4242 4242 4242 4242', '4242 4242 4242'],
  ['４２４２ ４２４２ ４２４２ ４２４２', '4242 4242 4242'],
])('covers all but the last four in %j', (text, secret) => expect(found(text)).toEqual([secret]));

test('cards listed one under another are each found', () => {
  expect(found('4242 4242 4242 4242\n5555 5555 5555 4444\n4111 1111 1111 1111')).toEqual([
    '4242 4242 4242',
    '5555 5555 5555',
    '4111 1111 1111',
  ]);
});

test.each([
  ['4O12 8888 8888 188l', '4O12 8888 8888'],
  ['42424242 4242 4242', '42424242 4242'],
  ['4242 42 42 4242 4242', '4242 42 42 4242'],
  ['Card number\n4242 4242 4842 4242', '4242 4242 4842'],
  ['4242 4242 4842 4242', '?4242 4242 4842'],
])('allows for misreading in %j', (text, secret) => expect(found(text, OCR)).toEqual([secret]));

test.each([
  '9400 4242 4242 4242 4242 12',
  'Tracking number: 4242 4242 4242 4242',
  'Tracking number\n4242424242424242',
  'FedEx 378282246310005',
  'Order # 4242424242424242',
  'DE89 4242 4242 4242 4242 31',
  'TBA4242424242424242',
  '1Z 999 AA1 01 2345 6784',
  'Visa •••• 4242',
  '4001\n4002\n4003\n4006',
])('leaves %j alone', (text) => {
  expect(found(text).filter((secret) => secret[0] !== '?')).toEqual([]);
  expect(found(text, OCR).filter((secret) => secret[0] !== '?')).toEqual([]);
});

test('a number of the case’s own is no card, with or without a label', () => {
  expect(found('4242 4242 4242 4242', OCR, ['4242424242424242'])).toEqual([]);
});

test('no long postal tracking number is covered, whatever its digits', () => {
  const digits = (length) => fc.stringMatching(new RegExp(`^\\d{${length}}$`));
  fc.assert(
    fc.property(
      fc.oneof(digits(18), digits(20), digits(24)),
      fc.constantFrom('94', '92', '61'),
      (rest, start) => {
        const grouped = `${start}${rest}`.replace(/\d{4}(?=\d)/g, '$& ');
        expect(found(`${grouped}\nDelivered`, OCR).filter((secret) => secret[0] !== '?')).toEqual([]);
      },
    ),
    { seed: 13, numRuns: 500 },
  );
});

const TURNS = [0, 90, 180, 270];

test.each(TURNS)(
  'the cover hides twelve digits of writing turned by %i, however its page is shown',
  (turn) => {
    for (const rotation of TURNS) {
      for (const number of ['4242424242424242', '4242 4242 4242 4242', '4242-4242-4242-4242']) {
        const sightFor = (text) => {
          const reading = { ...readingOf(text, { rotation: turn }), rotation };
          return sightOf(
            withReading(fileWith({ rotation }), 1, reading, disputeWith(), () => 'mark'),
            1,
          );
        };
        const digits = [...number.matchAll(/\d/g)].map(({ index }) => boxOfLetters(0, index, 1, turn));
        const { isHidden, isWhole } = sightFor(`${number}\nThank you`);
        expect(digits.slice(0, 12).every(isHidden)).toBe(true);
        expect(digits.slice(12).every(isWhole)).toBe(true);
        // Alone on its page and on its side, it does not show which way it runs.
        if (turn % 180) expect(digits.slice(0, 12).every(sightFor(number).isHidden)).toBe(true);
      }
    }
  },
);

test('a cover that was removed stays off when the page is read again, and a new number is still covered', () => {
  const uncovered = { ...read(fileWith(), '4242 4242 4242 4242'), marks: [] };
  expect(read(uncovered, '4242 4242 4242 4242').marks).toEqual([]);
  expect(read(uncovered, '4242 4242 4242 4242\n5555 5555 5555 4444').marks).toHaveLength(1);
});
