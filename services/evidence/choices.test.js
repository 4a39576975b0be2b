import * as fc from 'fast-check';

import { fileWith } from '../../tests/support/evidence';
import { areaOf, bottomOf, outOf, rightOf, turnBox, unturnBox, WHOLE } from '../../utils/boxes';
import { range, sum } from '../../utils/lists';
import {
  hasCovers,
  isExcerpt,
  leadOf,
  marksOn,
  partsOf,
  printedBoxesOf,
  withPage,
  withPart,
} from './choices';
import { printKeyOf } from './copyKeys';
import { extentOf } from './extent';
import { isInPacket } from './ordering';

const PAGES = [1, 2];
const POINTS = range(23 * 23).map((at) => [((at % 23) + 0.47) / 23, (Math.floor(at / 23) + 0.47) / 23]);
const holds = (box, [x, y]) => x > box.x && x < rightOf(box) && y > box.y && y < bottomOf(box);
const pdf = (fields) => fileWith({ mimeType: 'application/pdf', pageCount: PAGES.length, ...fields });
const mark = (kind, page, box) => ({ id: kind, kind, page, box });

/** A page cut as the page engine might: top to bottom as shown, with its margins trimmed. */
function cutInto(count, file, page) {
  const frame = marksOn(file, page).crop ?? WHOLE;
  const parts = range(count).map((index) => {
    const slice = { x: 0.1, y: (index + 0.1) / count, width: 0.8, height: 0.8 / count };
    return { box: unturnBox(outOf(slice, turnBox(frame, file.rotation)), file.rotation) };
  });
  return partsOf(file, { page, parts, frame, rotation: file.rotation });
}

const tenth = (least, most) => fc.integer({ min: least, max: most }).map((count) => count / 10);
const edit = fc.record({
  kind: fc.constantFrom('rotate', 'crop', 'page', 'part', 'part'),
  page: fc.constantFrom(...PAGES),
  isOn: fc.boolean(),
  count: fc.integer({ min: 1, max: 6 }),
  index: fc.nat(),
  box: fc.record({ x: tenth(0, 4), y: tenth(0, 4), width: tenth(2, 6), height: tenth(2, 6) }),
});

test('after any series of edits, a point prints exactly when its page is chosen, in the crop and not left out', () => {
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 14, size: 'max' }), (edits) => {
      let file = pdf();
      const leftOut = { 1: new Set(), 2: new Set() };
      const chosen = { 1: true, 2: true };
      for (const { kind, page, isOn, count, index, box } of edits) {
        if (kind === 'rotate') file = { ...file, rotation: (file.rotation + 90) % 360 };
        if (kind === 'crop') file = { ...file, marks: isOn ? [mark('crop', page, box)] : [] };
        if (kind === 'page') [file, chosen[page]] = [withPage(file, page, isOn), isOn];
        if (kind !== 'part') continue;
        const part = cutInto(count, file, page)[index % count];
        file = withPart(file, part, isOn);
        POINTS.filter((point) => holds(part.band, point)).forEach((point) =>
          leftOut[page][isOn ? 'delete' : 'add'](point),
        );
        expect(cutInto(count, file, page)[index % count].prints).toBe(isOn ? 'all' : 'none');
      }
      for (const page of PAGES) {
        const [printed, crop] = [printedBoxesOf(file, page), marksOn(file, page).crop ?? WHOLE];
        const isWrong = (point) =>
          printed.some((box) => holds(box, point)) !==
          (chosen[page] && holds(crop, point) && !leftOut[page].has(point));
        expect(POINTS.filter(isWrong)).toEqual([]);
      }
    }),
    { seed: 11, numRuns: 300 },
  );
});

test.each([0, 90, 180, 270])(
  'turned by %i°, unticking every part leaves nothing, and ticking them leaves no trace',
  (rotation) => {
    const whole = fileWith({ rotation });
    const parts = cutInto(3, whole, 1);
    const none = parts.reduce((file, part) => withPart(file, part, false), whole);
    expect(sum(parts, ({ band }) => areaOf(band))).toBeCloseTo(1);
    expect([isInPacket(whole), isInPacket(none)]).toEqual([true, false]);
    expect(parts.reduce((file, part) => withPart(file, part, true), none)).toEqual(whole);
  },
);

test('a part that was left out shows as partly printed once the page is cut another way', () => {
  const file = withPart(fileWith(), cutInto(3, fileWith(), 1)[1], false);
  expect(cutInto(3, file, 1).map(({ prints }) => prints)).toEqual(['all', 'none', 'all']);
  expect(cutInto(1, { ...file, rotation: 90 }, 1).map(({ prints }) => prints)).toEqual(['some']);
});

test('a heading speaks only of what prints', () => {
  const covered = pdf({ marks: [mark('cover', 2, { x: 0.1, y: 0.1, width: 0.2, height: 0.1 })] });
  const described = (file) => [isExcerpt(file), hasCovers(file), extentOf(file)];
  expect(described(covered)).toEqual([false, true, '2 pages']);
  expect(described(withPage(covered, 2, false))).toEqual([true, false, '1 of 2 pages']);
  expect(withPage(withPage(covered, 2, false), 2, true).chosenPages).toBeNull();
});

test('the print key follows every choice that changes a picture, and no other', () => {
  const box = { x: 0, y: 0, width: 1, height: 0.5 };
  const changes = [
    {},
    { rotation: 90 },
    { look: 'object' },
    { chosenPages: [2] },
    { relativePath: 'a/other.pdf' },
    { leftOut: [{ page: 1, box }] },
    ...['crop', 'cover', 'outline'].flatMap((kind) =>
      PAGES.map((page) => ({ marks: [mark(kind, page, box)] })),
    ),
  ];
  expect(new Set(changes.map((change) => printKeyOf(pdf(change)))).size).toBe(changes.length);
  expect(printKeyOf(pdf({ caption: 'The receipt', fileName: 'Renamed', sortIndex: 4 }))).toBe(
    printKeyOf(pdf()),
  );
});

test('a page is shown by its first part that prints, and by its header only if nothing else does', () => {
  const leadWhen = (...states) => leadOf(states.map((prints, index) => ({ prints, isBody: index > 0 })));
  expect([
    leadWhen('all', 'all', 'all'),
    leadWhen('all', 'none', 'some'),
    leadWhen('all', 'none', 'none'),
    leadWhen('none', 'none', 'none'),
  ]).toEqual([1, 2, 0, 0]);
});
