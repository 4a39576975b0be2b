import * as fc from 'fast-check';

import { formatMoney, readMoney } from '../../utils/money';
import { ENGLISH_SIGNS } from '../../utils/numbers';
import { breakEvenOf, figuresOf } from './figures';

const BASE = {
  amountMinor: 20000,
  winProbability: 60,
  estHours: 2,
  laborRateMinor: 5000,
  feeMinor: 1500,
  feeRecoverable: false,
  responseFeeMinor: 0,
};

test.each([
  [{}, 2000, 'fight'],
  [{ estHours: 3 }, -3000, 'accept'],
  [{ feeRecoverable: true }, 2900, 'fight'],
  [{ amountMinor: 3300, winProbability: 30, laborRateMinor: 0, responseFeeMinor: 1500 }, -60, 'accept'],
  [{ amountMinor: 1999, winProbability: 50, estHours: 0.25, laborRateMinor: 3333 }, 167, 'marginal'],
])('%j nets %i: %s', (changes, net, verdict) => {
  expect(figuresOf({ ...BASE, ...changes })).toMatchObject({ net, verdict });
});

test('a response fee raises the break-even odds', () => {
  const dispute = { ...BASE, amountMinor: 6800, estHours: 1, laborRateMinor: 3000 };
  expect([breakEvenOf(dispute), breakEvenOf({ ...dispute, responseFeeMinor: 1500 })]).toEqual([44.1, 54.2]);
});

test('any formatted amount reads back as itself', () => {
  const signs = fc.constantFrom(ENGLISH_SIGNS, { decimal: ',', grouping: '.' });
  const property = fc.property(
    fc.nat(10_000_000),
    fc.constantFrom('JPY', 'USD', 'EUR', 'KWD'),
    signs,
    (minor, currency, local) => {
      expect(readMoney(formatMoney(minor, currency, local), currency, local)).toEqual({ value: minor });
    },
  );
  fc.assert(property, { seed: 1 });
});
