import * as fc from 'fast-check';

import { areaOf, intersection } from '../../utils/boxes';
import { range, sum } from '../../utils/lists';
import { frameOf } from '../layout/pixelBoxes';
import { blobsOf, SOLID } from './blobs';
import { greyOf } from './grey';
import { inkOf } from './ink';
import { contentOf } from './margins';
import { sectionsOf } from './sections';
import { paletteFor } from './tones';

/** A grey picture, with boxes given as [x, y, width, height, grey] painted in order. */
function picture(ground, ...boxes) {
  const [width, height] = [200, 400];
  const data = new Uint8Array(width * height).fill(ground);
  for (const [x, y, across, down, grey] of boxes)
    for (let row = y; row < y + down; row += 1) data.fill(grey, row * width + x, row * width + x + across);
  return { width, height, data };
}

const MARK = [50, 100, 60, 20, 0];

test.each([
  ['nothing', picture(255), null],
  ['a mark on a dark ground', picture(20, [50, 100, 60, 20, 240]), [50, 100, 60, 20]],
  ['a mark under a bar that runs to the edges', picture(255, [0, 0, 200, 30, 40], MARK), [50, 30, 60, 90]],
  ['a pale mark far below', picture(255, MARK, [50, 380, 60, 2, 230]), [50, 100, 60, 282]],
  [
    'a mark in a panel that is empty below it',
    picture(255, [20, 80, 160, 300, 238], MARK),
    [20, 80, 160, 40],
  ],
  ['a dark panel, which may be a picture', picture(255, [20, 80, 160, 300, 90]), [20, 80, 160, 300]],
])('the content of %s', (name, grey, expected) => {
  const content = contentOf(grey);
  expect(content && Object.values(content)).toEqual(expected);
});

test('a header, body and footer hold every row once and every mark whole', () => {
  const between = (min, max) => fc.integer({ min, max });
  const markIn = (x, y) => fc.tuple(x, y, between(1, 20), between(1, 12), between(0, 235));
  const inColumn = fc.array(markIn(between(70, 110), between(0, 388)), { minLength: 5, maxLength: 30 });
  const anywhere = fc.array(markIn(between(2, 178), between(0, 388)), { maxLength: 4 });
  const counts = new Set();
  fc.assert(
    fc.property(inColumn, anywhere, (...lists) => {
      const grey = picture(255, ...lists.flat());
      const sections = Object.values(sectionsOf(grey, frameOf(grey), 3)).filter(Boolean);
      const areaKept = (box) =>
        sum(
          sections.flatMap((section) => intersection(section, box) ?? []),
          areaOf,
        );
      counts.add(sections.length);
      expect(sum(sections, ({ height }) => height)).toBe(grey.height);
      for (const [x, y, width, height] of lists.flat())
        expect(areaKept({ x, y, width, height })).toBe(width * height);
    }),
    { seed: 11, numRuns: 150 },
  );
  expect([...counts].sort()).toEqual([1, 2, 3]);
});

test.each([1, 70, 139])('a column %i pixels from the left is set apart from its wide header', (x) => {
  const lines = range(18).map((line) => [x, 40 + line * 20, 60, 8, 0]);
  const grey = picture(255, [5, 10, 190, 8, 0], ...lines);
  const { header, body, footer } = sectionsOf(grey, frameOf(grey), 3);
  expect([header.width > 190, body.y > 18 && body.y < 40, body.width <= 66, footer]).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test.each([
  ['pale on white', 255, 225, []],
  ['pale on a tinted page', 238, 205, [[0, 0, 200, 150, 255]]],
  ['white on grey', 205, 255, []],
  ['grey on a pale panel', 255, 185, [[0, 200, 200, 100, 224]]],
  ['grey on black', 0, 70, []],
])('writing that is %s differs from its ground in a few greys', (name, ground, ink, panels) => {
  const grey = picture(ground, ...panels, [20, 250, 150, 3, ink]);
  for (const isLean of [false, true]) {
    const { table } = paletteFor(grey, isLean);
    expect(table[ink]).not.toBe(table[grey.data[245 * grey.width + 30]]);
  }
});

test('each colour becomes its grey, row after row', () => {
  const colours = [
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
    [255, 255, 255],
  ];
  const data = Uint8ClampedArray.from(colours.flatMap((colour) => [...colour, 255]));
  expect([...greyOf({ width: 2, height: 2, data }).data]).toEqual([76, 149, 28, 255]);
});

test('strokes that touch, even at a corner or only lower down, are one patch', () => {
  const strokes = [
    [10, 10, 2, 20],
    [20, 5, 2, 25],
    [10, 30, 12, 2],
    [22, 32, 3, 3],
    [26, 32, 1, 1],
    [198, 398, 2, 2],
  ];
  expect(blobsOf(picture(SOLID - 1, ...strokes.map((stroke) => [...stroke, SOLID])))).toMatchObject([
    { left: 10, top: 5, right: 25, bottom: 35, area: 123 },
    { left: 26, top: 32, right: 27, bottom: 33, area: 1 },
    { left: 198, top: 398, right: 200, bottom: 400, area: 4 },
  ]);
});

test.each([
  ['black on white', 255, 0, []],
  ['pale on white', 255, 170, []],
  ['white on black', 0, 255, []],
  ['white in a dark bubble', 255, 255, [[0, 200, 200, 200, 60]]],
])('writing that is %s is full ink, up to the last row and column', (name, ground, grey, bubbles) => {
  const strokes = (value) => [
    [60, 300, 3, 12, value],
    [198, 394, 2, 6, value],
  ];
  const { data } = inkOf(picture(ground, ...bubbles, ...strokes(grey)), 7);
  const expected = picture(0, ...strokes(255)).data;
  expect(data.findIndex((value, at) => Math.abs(value - expected[at]) > 1)).toBe(-1);
});
