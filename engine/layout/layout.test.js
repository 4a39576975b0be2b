import * as fc from 'fast-check';

import { areaOf, bottomOf, intersection, outOf, turnBox, unturnBox, WHOLE, within } from '../../utils/boxes';
import { LEVELS, PICTURE_AREA } from '../../utils/printing';
import { bandsOf } from '../measure/cuts';
import { keptRowsOf } from './keptRows';
import { pixelsInside, pixelsTouching } from './pixelBoxes';
import { lookOf, maySlice, rungAt, sizeOnPaper } from './sizing';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 11, numRuns: 300 });
const between = (min, max) => fc.integer({ min: min * 10_000, max: max * 10_000 }).map((n) => n / 10_000);
const anyBox = fc.record({
  x: between(0, 0.5),
  y: between(0, 0.5),
  width: between(0.05, 0.5),
  height: between(0.05, 0.5),
});
const anyRotation = fc.constantFrom(0, 90, 180, 270);
const near = (box) =>
  Object.fromEntries(Object.entries(box).map(([side, value]) => [side, expect.closeTo(value, 9)]));

test('a box comes back from a turn and from a frame, and a quarter turn takes top left to top right', () => {
  holds(anyBox, anyBox, anyRotation, (box, frame, rotation) => {
    expect(unturnBox(turnBox(box, rotation), rotation)).toEqual(near(box));
    expect(outOf(within(box, frame), frame)).toEqual(near(box));
  });
  expect(turnBox({ x: 0, y: 0, width: 0.5, height: 0.25 }, 90)).toEqual({
    x: 0.75,
    y: 0,
    width: 0.25,
    height: 0.5,
  });
});

test('a cover takes every pixel that it touches, and a crop only those wholly inside it', () => {
  const box = { x: 0.105, y: 0.2, width: 0.2, height: 0.1 };
  const size = { width: 100, height: 100 };
  expect(pixelsTouching(box, size)).toEqual({ x: 10, y: 20, width: 21, height: 10 });
  expect(pixelsInside(box, size)).toEqual({ x: 11, y: 20, width: 19, height: 10 });
});

test('what may be sliced gets 9 pt text or the whole sheet, and what may not always fits', () => {
  holds(between(0.1, 20), between(0.004, 0.2), fc.boolean(), (aspect, em, canSlice) => {
    const { printWidth, isSliced } = sizeOnPaper({ aspect, em, canSlice });
    expect(printWidth).toBeLessThanOrEqual(PICTURE_AREA.width);
    if (!isSliced) expect(printWidth * aspect).toBeLessThanOrEqual(PICTURE_AREA.height + 1e-6);
    if (canSlice) expect(printWidth).toBeGreaterThanOrEqual(Math.min(9 / em, PICTURE_AREA.width) * 0.95);
    else expect(isSliced).toBe(false);
  });
});

test('each level of the ladder is smaller than the one before', () => {
  holds(
    fc.constantFrom('screenshot', 'page', 'object'),
    between(0.2, 3),
    between(0.01, 0.1),
    (look, aspect, em) => {
      const rungs = Array.from({ length: LEVELS }, (_, level) =>
        rungAt(level, { look, aspect, em, printWidth: 300 }),
      );
      rungs.slice(1).forEach(({ width }, index) => expect(width).toBeLessThan(rungs[index].width));
    },
  );
});

test.each([
  ['a screenshot', { isFlat: true, isWritten: true, aspect: 2 }, 'screenshot', true],
  ['a product on white', { isFlat: true, isWritten: false, aspect: 1 }, 'object', false],
  ['a photographed receipt', { isFlat: false, isWritten: true, aspect: 4 }, 'page', false],
  ['an upright panorama', { isFlat: false, isWritten: false, aspect: 4 }, 'object', false],
  ['a page of a PDF', { isPdf: true, aspect: 1.41 }, 'page', false],
  ['a web page saved as one long page', { isPdf: true, aspect: 8 }, 'page', true],
])('%s', (name, facts, look, canSlice) => {
  expect(lookOf(facts)).toBe(look);
  expect(Boolean(maySlice({ look, isPdf: facts.isPdf, pageAspect: facts.aspect }))).toBe(canSlice);
});

test('bands cover every row once, keep to their height, and are cut between lines', () => {
  const lines = fc.array(fc.tuple(fc.integer({ min: 8, max: 40 }), fc.integer({ min: 4, max: 60 })), {
    minLength: 1,
    maxLength: 80,
    size: 'max',
  });
  holds(lines, fc.integer({ min: 400, max: 1500 }), (heights, tallest) => {
    const busyness = heights.flatMap(([line, gap]) => [...Array(line).fill(80), ...Array(gap).fill(0)]);
    const bands = bandsOf(busyness, tallest);
    expect([...bands.map(({ y }) => y), busyness.length]).toEqual([0, ...bands.map(bottomOf)]);
    expect(bands.filter(({ height }) => height > tallest)).toEqual([]);
    expect(bands.slice(1).filter(({ y }) => busyness[y] && busyness[y - 1])).toEqual([]);
  });
});

describe('what is left of a part', () => {
  const rows = (y, height) => ({ ...WHOLE, y, height });

  test.each([
    [
      'nothing, under boxes that together cover it',
      [
        { ...WHOLE, width: 0.6 },
        { ...WHOLE, x: 0.6, width: 0.4 },
      ],
      null,
    ],
    ['nothing, when only a sliver shows', [rows(0.252, 0.5)], null],
    ['all of it, beside a neighbour that is left out', [rows(0, 0.25)], rows(0.25, 0.5)],
    ['its foot, when its head is left out', [rows(0, 0.5)], rows(0.5, 0.25)],
    ['all of it, around a hole', [rows(0.375, 0.125)], rows(0.25, 0.5)],
  ])('%s', (name, leftOut, remainder) => expect(keptRowsOf(rows(0.25, 0.5), leftOut)).toEqual(remainder));

  test('is always inside it', () => {
    holds(anyBox, fc.array(anyBox), (part, leftOut) => {
      const left = keptRowsOf(part, leftOut);
      if (left) expect(areaOf(intersection(left, part))).toBeCloseTo(areaOf(left), 9);
    });
  });
});
