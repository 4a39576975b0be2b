import * as fc from 'fast-check';
import { NOTICES } from '../../tests/support/notices';
import { ENGLISH_SIGNS } from '../../utils/numbers';
import { fillingOf, joinedFilling } from './filling';
import { NOTICE_LIMIT, readNotice } from './readNotice';

const NEW_YORK = new Intl.DateTimeFormat('sv', {
  timeZone: 'America/New_York',
  dateStyle: 'short',
  timeStyle: 'short',
});
const DEVICE = {
  today: '2027-03-08',
  currency: 'USD',
  localMomentAt: (date) => NEW_YORK.format(date).replace(' ', 'T'),
};

/** All that a notice fills in or asks, so that a value which should not be there fails the test. */
function filledBy(text, currency = 'USD') {
  const reading = readNotice(text, { ...DEVICE, currency });
  if (reading.error) return reading;
  const { changes, questions, foreignFee } = fillingOf(reading, currency, ENGLISH_SIGNS);
  const filled = Object.entries(changes).filter(
    ([name, value]) => name === 'currency' || (value && value !== 'chargeback'),
  );
  const asks = questions.flatMap(({ options }) => options.map(({ label }) => label));
  return { ...Object.fromEntries(filled), foreignFee, asks: asks.length ? asks : undefined };
}

test.each(NOTICES.map(([name, ...notice]) => [name, notice]))('%s', (_, [text, expected, currency]) => {
  expect(filledBy(text, currency)).toEqual(expected);
});

test('line ends, quoting and odd spaces change nothing', () => {
  const rewrites = [
    (text) => text.replace(/\n/g, '\r\n'),
    (text) => text.replace(/\n/g, '\n\n'),
    (text) => text.replace(/^/gm, '> '),
    (text) => `\uFEFF${text.replace(/(?<=\S) (?=[^\s|])(?<!\| )/g, '\u00A0')} \n`,
  ];
  for (const [name, text, expected, currency] of NOTICES)
    for (const rewrite of rewrites)
      expect([name, filledBy(rewrite(text), currency)]).toEqual([name, expected]);
});

test.each([
  ['Reply within 72 hours.', /never worked out/],
  ['Milk $3.50\nEggs $4.20\nPhone case $12.00\nBread by March 9', /does not read like a dispute notice/],
  ['Disputed amount: $10.00\n'.repeat(9000), /too long/],
  ['Your invoice of $29.00 is due by March 31, 2027. Reply with any questions.', /does not read like/],
  ['About your dispute', /No amount, date or reason/],
  [' ', /no text/],
])('text that gives nothing says why (%#)', (text, why) => {
  expect(readNotice(text, DEVICE)).toEqual({ error: expect.stringMatching(why) });
});

test('shuffled and damaged notices never throw, and give no amount that is not in the text', () => {
  const pieces = NOTICES.flatMap(([, text]) => text.split(/(?<=[\s$:])/));
  const piece = fc.oneof(
    { arbitrary: fc.constantFrom(...pieces), weight: 9 },
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const significant = (digits) => digits.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  let amountsSeen = 0;
  const property = fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (parts) => {
    const text = `Dispute ${parts.join('')}`;
    const reading = readNotice(text, DEVICE);
    if (reading.error) return;
    fillingOf(reading, 'USD', ENGLISH_SIGNS);
    const written = text.normalize('NFKC').replace(/(?<=\d)[\s.,'’]+(?=\d)/g, '');
    for (const { minor } of [...(reading.candidates.amount ?? []), ...(reading.fee ? [reading.fee] : [])]) {
      amountsSeen += 1;
      expect(written).toContain(significant(String(minor)));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 600 });
  expect(amountsSeen).toBeGreaterThan(100);
});

// A pattern that backtracks would take minutes over these, and the test would time out.
test.each([
  '1',
  '1 ',
  '1,',
  '$1 ',
  'a',
  ' ',
  'Reason: ',
  'order ',
  'dispute for ',
  'Amount\n',
  'by 1/2/27 ',
  'Customer: a',
  '<a@',
  '*',
])('the longest text of %j is read to its end', (unit) => {
  const text = `Dispute ${unit.repeat(NOTICE_LIMIT)}`.slice(0, NOTICE_LIMIT - 20) + '\nDispute ID: 77120';
  expect(readNotice(text, DEVICE).facts.disputeId).toBe('77120');
});

test('a second text adds to the first, unless it is about another dispute', () => {
  const filling = (text) => fillingOf(readNotice(text, DEVICE), 'USD', ENGLISH_SIGNS);
  const first = filling('Chargeback for $186.40 on order #1042');
  const [more, another] = [
    'Reason: Product not received\nRespond by: Mar 22, 2027',
    'Chargeback for $9.00',
  ].map(filling);
  expect(joinedFilling(first, more).changes).toMatchObject({
    amountMinor: '186.40',
    orderRef: '1042',
    dueDate: '2027-03-22',
  });
  expect(joinedFilling(first, another)).toBe(another);
});
