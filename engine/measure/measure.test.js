import * as fc from 'fast-check';

import { areaOf, intersection } from '../../utils/boxes';
import { sum } from '../../utils/lists';
import { frameOf } from '../layout/pixelBoxes';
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
