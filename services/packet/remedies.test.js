import * as fc from 'fast-check';
import { measureWith, plannedWith, TILES } from '../../tests/support/measures';
import { range } from '../../utils/lists';
import { fitLevels } from './fit';
import { forecastOf } from './forecast';
import { standingOf } from './plan';
import { remedyOf } from './remedies';

const photos = (count, bytes) => range(count).map(() => measureWith([TILES.photo], bytes));
const pages = (count) => measureWith(range(count).map(() => TILES.page));

function judged(measures, details, change) {
  const { dossier, plan, exhibits } = plannedWith(measures, details, change);
  const forecast = forecastOf(plan, exhibits);
  return { forecast, ...remedyOf(dossier, plan, forecast) };
}

test('pictures step down only as far as the limit needs, the largest saving first', () => {
  const levelsWithin = (budget) => [
    ...fitLevels(
      [
        { id: 0, weights: [800, 600, 400] },
        { id: 1, weights: [1000, 700, 500] },
      ],
      budget,
    ).levels.values(),
  ];
  expect([1800, 1700, 1400, 100].map(levelsWithin)).toEqual([
    [0, 0],
    [0, 1],
    [1, 1],
    [2, 2],
  ]);
});

test('the cuts that are named are enough', () => {
  const anyMeasure = fc
    .tuple(
      fc.constantFrom(...Object.values(TILES)),
      fc.integer({ min: 1, max: 6 }),
      fc.integer({ min: 1, max: 150 }),
    )
    .map(([tile, count, size]) =>
      measureWith(
        range(count).map(() => tile),
        size * 4000,
      ),
    );
  const check = (measures, uploadLimit) => {
    const { forecast, cuts } = judged(measures, { uploadLimit });
    fc.pre(forecast.isOver);
    const leaveOut = ({ evidence }) =>
      evidence.forEach((file) => (file.included = !cuts.some(({ id }) => id === file.id)));
    expect(judged(measures, { uploadLimit }, leaveOut).forecast.isOver).toBe(false);
  };
  const anyCase = [
    fc.array(anyMeasure, { minLength: 4, maxLength: 30, size: 'max' }),
    fc.constantFrom('safe', 'stripe', 'ebay'),
  ];
  fc.assert(fc.property(...anyCase, check), { seed: 1, numRuns: 40 });
});

test('the largest file goes first, unless it is the proof of a required item', () => {
  const measures = [measureWith([TILES.photo], 1_000_000), ...photos(24, 156_000)];
  const letters = (change) => judged(measures, {}, change).cuts.map(({ letter }) => letter);
  expect(letters()).toEqual(['A', 'X', 'Y']);
  const link = ({ items }) => (items.find(({ required }) => required).evidenceIds = ['f0']);
  expect(letters(link)).toEqual([...'RSTUVWXY']);
});

test('it says when the real processor’s limit would do', () => {
  const heavy = photos(10, 500_000);
  expect(judged(heavy, { processorLabel: 'Stripe', uploadLimit: 'safe' }).ownLimit.key).toBe('stripe');
  expect(judged(heavy, { processorLabel: 'Shopify', uploadLimit: 'safe' }).ownLimit).toBeUndefined();
  expect(judged(heavy).lines[0]).toMatch(/^Stripe, PayPal, Square, Braintree and WooPayments would take all/);
});

test('Mastercard’s page limit holds until the reason code names another network', () => {
  const long = [pages(25)];
  const unknown = judged(long, { uploadLimit: 'stripe' });
  expect(unknown.forecast.isOverPages).toBe(true);
  expect(unknown.lines[0]).toMatch(/Mastercard’s limit.*add the reason code/);
  expect(judged(long, { uploadLimit: 'stripe', reasonCode: '4855' }).lines).toEqual([
    expect.stringMatching(/^It fits without Exhibit A/),
  ]);
  expect(judged(long, { uploadLimit: 'stripe', reasonCode: '13.1' }).forecast.isOver).toBe(false);
});

test.each([
  [19, 1_900_000, 'ready'],
  [20, 1_900_000, 'over'],
  [19, 1_900_001, 'over'],
])('a packet of %s pages and %s bytes is %s', (uploadPageCount, uploadByteSize, standing) => {
  const { plan } = plannedWith([]);
  expect(standingOf({ fingerprint: plan.fingerprint, uploadPageCount, uploadByteSize }, plan)).toBe(standing);
});
