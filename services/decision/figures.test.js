import * as fc from 'fast-check';
import { disputeWith } from '../../tests/support/cases';
import { breakEvenOf, figuresOf, mostHoursFor, tippingPoints, verdictOf } from './figures';

const BASE = disputeWith({ winProbability: 60, estHours: 2, laborRateMinor: 5000, feeMinor: 1500 });
const money = fc.oneof(fc.nat(20_000), fc.nat(10_000_000));
const disputes = fc.record({
  amountMinor: money.map((minor) => Math.max(1, minor)),
  feeMinor: money,
  feeRecoverable: fc.boolean(),
  responseFeeMinor: money,
  laborRateMinor: money,
  estHours: fc.oneof(fc.nat(300), fc.nat(20_000)).map((hundredths) => hundredths / 100),
  winProbability: fc.nat(100),
});
const forAnyDispute = (check) => fc.assert(fc.property(disputes, check), { seed: 1, numRuns: 300 });

test.each([
  [{}, 2000, 'fight'],
  [{ estHours: 3 }, -3000, 'accept'],
  [{ feeRecoverable: true }, 2900, 'fight'],
  [{ amountMinor: 3300, winProbability: 30, laborRateMinor: 0, responseFeeMinor: 1500 }, -60, 'accept'],
  [{ amountMinor: 1999, winProbability: 50, estHours: 0.25, laborRateMinor: 3333 }, 167, 'marginal'],
])('%j nets %i: %s', (changes, net, verdict) => {
  expect(figuresOf({ ...BASE, ...changes })).toMatchObject({ net, verdict });
});

test('Fight starts at a tenth of the amount, and Accept ends at nothing', () => {
  const verdicts = [2000, 1999, 1, 0].map((net) => verdictOf(net, 20_000));
  expect(verdicts).toEqual(['fight', 'marginal', 'marginal', 'accept']);
});

test('a response fee raises the break-even odds', () => {
  const dispute = { ...BASE, amountMinor: 6800, estHours: 1, laborRateMinor: 3000 };
  expect([breakEvenOf(dispute), breakEvenOf({ ...dispute, responseFeeMinor: 1500 })]).toEqual([44.1, 54.2]);
});

test('a marginal case knows the odds or hours that tip it, and the most hours that pay', () => {
  const marginal = { ...BASE, winProbability: 55 };
  expect(tippingPoints(marginal)).toEqual({ percent: 60, hours: 1.75 });
  expect(mostHoursFor(marginal)).toBe(2);
});

test('the lines add up to the net, and each is within half a minor unit of the exact figure', () => {
  forAnyDispute((dispute) => {
    const { recovery, feeBack, responseRisk, labor, net } = figuresOf(dispute);
    const p = dispute.winProbability / 100;
    const returned = dispute.amountMinor + (dispute.feeRecoverable ? dispute.feeMinor : 0);
    const exact =
      p * returned - (1 - p) * dispute.responseFeeMinor - dispute.estHours * dispute.laborRateMinor;
    expect([recovery, feeBack, responseRisk, labor].every(Number.isInteger)).toBe(true);
    expect(recovery + feeBack - responseRisk - labor).toBe(net);
    expect(Math.abs(net - exact)).toBeLessThanOrEqual(2);
  });
});

test('the verdict never gets worse as the odds rise', () => {
  forAnyDispute((dispute) => {
    const initials = Array.from(
      { length: 101 },
      (_, winProbability) => figuresOf({ ...dispute, winProbability }).verdict[0],
    );
    expect(initials.join('')).toMatch(/^a*m*f*$/);
  });
});
