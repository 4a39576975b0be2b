import * as fc from 'fast-check';
import { dayAfter, daysBetween, isBefore, readDay, toDate, toDay } from './dates';

const days = fc
  .nat(30_000)
  .map((offset) => new Date(Date.UTC(2000, 0, 1 + offset)).toISOString().slice(0, 10));

test('any day survives a picker, and days add and subtract alike', () => {
  const property = fc.property(days, fc.integer({ min: -800, max: 800 }), (day, offset) => {
    expect(readDay(toDay(toDate(day)))).toEqual({ value: day });
    expect(daysBetween(day, dayAfter(day, offset))).toBe(offset);
    expect(isBefore(day, dayAfter(day, offset))).toBe(offset > 0);
  });
  fc.assert(property, { seed: 1 });
});

test('on one day, only two times can tell which came first', () => {
  expect(isBefore('2027-03-01T09:00', '2027-03-01T09:01')).toBe(true);
  expect(isBefore('2027-03-01', '2027-03-01T09:01')).toBe(false);
});

test.each(['2027-02-29', '0027-03-01', '2027-13-01'])('%s is not a date', (day) => {
  expect(readDay(day).error).toMatch(/real date/);
});
