import { dossierWith, TODAY } from '../../tests/support/cases';
import { markedUnavailable } from '../checklist/checklist';
import { hasCardNumber } from './cardNumbers';
import { planPacket } from './plan';
import { warningsOf } from './warnings';

const CARD = '4242 4242 4242 4242';
const planOf = (dossier, businessName = '') =>
  planPacket(dossier, { businessName, region: 'US', today: TODAY });
const fixesOf = (dossier, businessName) =>
  Object.fromEntries(
    warningsOf(dossier, planOf(dossier, businessName), TODAY).map(({ key, fix }) => [key, fix.to]),
  );

/** An image whose three working copies weigh `bytes`, three quarters of that, and half. */
const imageOf = (id, bytes, caption = '') => ({
  id,
  caption,
  fileName: `${id}.jpg`,
  mimeType: 'image/jpeg',
  included: true,
  omittedParts: [],
  prepared: {
    pairings: ['stack'],
    parts: [{ width: 1600, height: 1200 }],
    bytes: [[bytes], [bytes * 0.75], [bytes / 2]],
  },
});

test.each([CARD, '4242-4242-4242-4242 12/28', '378282246310005', 'card ５５５５５５５５５５５５４４４４'])(
  '%s is a card number',
  (text) => expect(hasCardNumber(text)).toBe(true),
);

test.each(['4242 4242 4242 4241', '9400111899223197428490', '1Z999AA10123456784', 'ending 4242'])(
  '%s is not',
  (text) => expect(hasCardNumber(text)).toBe(false),
);

test('a card number is found in every text that prints, and in none that does not', () => {
  const dossier = dossierWith({
    customerName: CARD,
    statement: { text: CARD, exhibitIds: [] },
    dates: { ordered: '2027-02-10' },
  });
  dossier.events[0].description = CARD;
  dossier.items[0] = markedUnavailable(dossier.items[0], CARD);
  dossier.evidence = [imageOf('a', 1000, CARD)];
  const places = (fixes) =>
    Object.keys(fixes)
      .filter((key) => key.startsWith('card-'))
      .map((key) => fixes[key]);
  expect(places(fixesOf(dossier, CARD))).toEqual([
    'settings',
    'editor',
    'statement',
    'timeline',
    'checklist',
    'evidence',
  ]);
  expect(places(fixesOf(dossierWith({ title: CARD, customerNote: CARD })))).toEqual([]);
});

test('each warning leads to where it is mended', () => {
  const dossier = dossierWith({
    dueDate: '2027-03-07',
    done: ['proof_of_shipment'],
    dates: { shipped: '2027-02-11', delivered: '2027-02-10' },
  });
  dossier.items[0] = markedUnavailable(dossier.items[0], 'Lost');
  expect(fixesOf(dossier)).toEqual({
    overdue: 'editor',
    open: 'checklist',
    unavailable: 'checklist',
    unproved: 'checklist',
    dates: 'timeline',
  });
});

test('images step down only as far as the limit needs; at the floor, the heaviest is named', () => {
  const withImages = (...weights) => ({
    ...dossierWith(),
    evidence: weights.map((bytes, index) => imageOf(`photo${index}`, bytes)),
  });
  const levelsOf = (dossier) => [...planOf(dossier).levels.values()];
  expect(levelsOf(withImages(800_000, 1_000_000))).toEqual([0, 0]);
  expect(levelsOf(withImages(900_000, 1_000_000))).toEqual([0, 1]);

  const heavy = withImages(1_000_000, 3_000_000);
  expect(levelsOf(heavy)).toEqual([2, 2]);
  expect(warningsOf(heavy, planOf(heavy), TODAY)[0]).toMatchObject({
    title: '2.05 MB is over the limit of 1.9 MB',
    lines: [expect.stringContaining('The largest: photo1.jpg (1.5 MB)')],
  });
});

test('a packet goes out of date when something printed changes, and not otherwise', () => {
  const fingerprintWith = (details) => planOf(dossierWith(details)).fingerprint;
  expect(fingerprintWith({ title: 'Other', winProbability: 99, customerNote: 'x', feeMinor: 1 })).toBe(
    fingerprintWith(),
  );
  for (const details of [{ orderRef: '7' }, { dates: { ordered: '2027-02-10' } }, { done: ['receipt'] }])
    expect(fingerprintWith(details)).not.toBe(fingerprintWith());
});

test('with a shipment and no delivery entered, nothing printed says “delivered”', () => {
  const { statement, summary, timeline } = planOf(dossierWith({ dates: { shipped: '2027-03-01' } })).contents;
  expect(statement).toContain('It was shipped on 1 March 2027.');
  expect(JSON.stringify([statement, summary, timeline])).not.toMatch(/deliver/i);
});
