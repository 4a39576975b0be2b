import * as fc from 'fast-check';

import { fileWith } from '../../tests/support/evidence';
import { boxOfLetters, readingOf } from '../../tests/support/readings';
import { bottomOf, rightOf, turnBox, WHOLE } from '../../utils/boxes';
import { boxesFor, linesOf, pageTextOf } from '../reading/pageText';
import { differs, marksOfDraft, newDraft, undone, withStep } from './draft';
import { planDrag } from './dragging';
import { boxOfStroke, frameOfWriting, marksHolding, withLine, withMark } from './editing';
import { sightOf } from './printed';
import { offeredQuotation, quotationsOf } from './quotations';

const RUNS = { seed: 13, numRuns: 400 };
const SIZE = { width: 300, height: 600 };
const HAIR = 1e-9;

const between = (least, most) => fc.integer({ min: least * 1000, max: most * 1000 }).map((n) => n / 1000);
const points = fc.record({ x: between(-0.3, 1.3), y: between(-0.3, 1.3) });
const boxes = fc
  .tuple(between(0, 0.9), between(0, 0.9), between(0.02, 1), between(0.02, 1))
  .map(([x, y, across, down]) => ({ x, y, width: (1 - x) * across, height: (1 - y) * down }));
const rotations = fc.constantFrom(0, 90, 180, 270);

const closeTo = (box) =>
  Object.fromEntries(Object.entries(box).map(([side, n]) => [side, expect.closeTo(n)]));
const mark = (kind, box, id = kind) => ({ id, page: 1, kind, box });

describe('a drag', () => {
  test('always leaves a box with an inside, on the page', () => {
    const kinds = fc.constantFrom('crop', 'cover', 'outline');
    fc.assert(
      fc.property(
        kinds,
        fc.option(fc.oneof(boxes, fc.constant(WHOLE))),
        points,
        points,
        (kind, held, from, to) => {
          const box = planDrag(kind, held, from, SIZE)?.boxAt(to) ?? WHOLE;
          expect(Math.min(box.x, box.y, 1 - rightOf(box), 1 - bottomOf(box))).toBeGreaterThan(-HAIR);
          expect(Math.min(box.width, box.height)).toBeGreaterThan(0);
        },
      ),
      { ...RUNS, numRuns: 1000 },
    );
  });

  test('draws the same box in any direction', () => {
    const inside = fc.record({ x: between(0, 1), y: between(0, 1) });
    const draw = (from, to) => planDrag('cover', null, from, SIZE).boxAt(to);
    fc.assert(
      fc.property(inside, inside, (a, b) => void expect(draw(a, b)).toEqual(closeTo(draw(b, a)))),
      RUNS,
    );
  });

  test('moves a box from inside, and from a handle moves only that side', () => {
    const held = { x: 0.2, y: 0.2, width: 0.5, height: 0.4 };
    const after = (from, to) => planDrag('cover', held, from, SIZE).boxAt(to);
    expect(after({ x: 0.4, y: 0.4 }, { x: 1, y: 0.5 })).toEqual(closeTo({ ...held, x: 0.5, y: 0.3 }));
    expect(after({ x: 0.71, y: 0.4 }, { x: 0.81, y: 0.9 })).toEqual(closeTo({ ...held, width: 0.6 }));
    expect(after({ x: 0.2, y: 0.2 }, { x: 0.1, y: 0.1 })).toEqual(
      closeTo({ x: 0.1, y: 0.1, width: 0.6, height: 0.5 }),
    );
    expect(planDrag('cover', held, { x: -0.05, y: 0.9 }, SIZE)).toBeNull();
  });

  test('along a line covers the whole height of the words that it crosses', () => {
    const pageText = pageTextOf(readingOf('Ellie was ill\nSee you'));
    const box = boxOfStroke('cover', { x: 0.03, y: 0.05, width: 0.03, height: 0.004 }, pageText);
    const { isHidden, isWhole } = sightOf(fileWith({ marks: [mark('cover', box)] }), 1);
    expect([
      isHidden(boxOfLetters(0, 0, 5)),
      isWhole(boxOfLetters(0, 6, 3)),
      isWhole(boxOfLetters(1, 0, 3)),
    ]).toEqual([true, true, true]);
  });
});

describe('tapping lines', () => {
  const TEXT = 'It came on Monday\nand looks lovely\n\nEllie was in hospital';

  test.each([0, 90, 180, 270])(
    'covers one line, and joins outlines of neighbours, when turned by %i',
    (rotation) => {
      const lines = linesOf(pageTextOf(readingOf(TEXT, { rotation })));
      const tap = (kind, tapped) =>
        tapped.reduce(
          (marks, line, id) =>
            withLine(marks, { id: `${id}`, page: 1, kind }, boxesFor(kind, line)[0], rotation),
          [],
        );
      const covers = tap('cover', [lines[1]]);
      expect(lines.map((line) => marksHolding(covers, 'cover', line).length)).toEqual([0, 1, 0]);
      expect(tap('outline', lines)).toHaveLength(2);
      const { isHidden } = sightOf(fileWith({ rotation, marks: tap('crop', [lines[1]]) }), 1);
      expect(isHidden(boxOfLetters(0, 0, 17, rotation))).toBe(true);
      const crops = tap('crop', [lines[0], lines[1]]);
      expect(lines.map((line) => marksHolding(crops, 'crop', line).length)).toEqual([1, 1, 0]);
    },
  );

  test('a page has one crop, none when it keeps everything, and one that fits its writing', () => {
    const frame = frameOfWriting(pageTextOf(readingOf(TEXT)));
    expect(rightOf(frame)).toBeLessThan(0.3);
    const marks = withMark([mark('crop', { ...WHOLE, width: 0.5 }, 'old')], mark('crop', frame));
    expect(marks).toEqual([mark('crop', frame)]);
    expect(withMark(marks, mark('crop', WHOLE))).toEqual([]);
  });
});

describe('a quotation', () => {
  const WORDS = ['aaa bbb ccc', 'ddd eee fff', 'ggg hhh iii'];
  const outline = mark('outline', { x: 0, y: 0, width: 1, height: 1 });

  test('never holds a word that is covered, cropped or left out, before or after it is confirmed', () => {
    const small = boxes.map((box) => ({
      x: box.x / 6,
      y: box.y / 6,
      width: box.width / 6,
      height: box.height / 6,
    }));
    const cuts = fc.array(fc.tuple(fc.constantFrom('cover', 'crop', 'leftOut'), small), { maxLength: 2 });
    fc.assert(
      fc.property(rotations, cuts, cuts, (rotation, before, after) => {
        const cut = (file, [kind, shown]) => {
          const box = turnBox(shown, (360 - rotation) % 360);
          if (kind === 'leftOut') return { ...file, leftOut: [...file.leftOut, { page: 1, box }] };
          return { ...file, marks: withMark(file.marks, mark(kind, box, `${kind}${file.marks.length}`)) };
        };
        const file = before.reduce(cut, fileWith({ rotation }));
        const offer = offeredQuotation(file, outline, readingOf(WORDS.join('\n'), { rotation }));
        const last = after.reduce(cut, { ...file, marks: [...file.marks, { ...outline, ...offer }] });
        const quoted = quotationsOf(last)[0]?.text ?? '';
        const { isHidden } = sightOf(last, 1);
        WORDS.forEach((line, row) =>
          [...line].forEach((letter, column) => {
            if (letter !== ' ' && isHidden(boxOfLetters(row, column, 1, rotation)))
              expect(quoted).not.toContain(letter);
          }),
        );
      }),
      RUNS,
    );
  });

  test.each([
    ['We love them!! & 14:22', 'We love them!!'],
    ['It came at 2:14 PM', 'It came at 2:14 PM'],
    ['> > It came today.', 'It came today.'],
    ['The box came Monday, thanks. The green is darker than\nin the photo.', 'The box came Monday, thanks.'],
    ['The box came Monday, thanks. The green is darker than\nI thought.', 'The box came Monday, thanks.'],
    ['the period. Fees are not refunded. We may\nchange them.', 'Fees are not refunded.'],
    ['fees paid to Dr. Lee are not\nrefunded.', '… fees paid to Dr. Lee are not …'],
    ['Left at Front Door\nDelivered To', 'Left at Front Door'],
    ['Delivered 12/07 2:14 PM', 'Delivered 12/07 2:14 PM'],
  ])('of %j is offered as %j', (text, quote) => {
    expect(offeredQuotation(fileWith(), mark('outline', boxOfLetters(0, 0, 90)), readingOf(text)).quote).toBe(
      quote,
    );
  });

  test('of a slanted line leaves out the neighbours that its outline takes in', () => {
    const reading = readingOf('One two three four\nFive six seven eight\nNine ten eleven twelve');
    reading.lines.forEach(({ words }) => words.forEach(({ box }) => (box.y += box.x * 0.3)));
    const [box] = linesOf(pageTextOf(reading))[1].boxes;
    expect(offeredQuotation(fileWith(), mark('outline', box), reading).quote).toBe('Five six seven eight');
  });

  test('does not begin with the end of a sentence from the line above', () => {
    const reading = readingOf(
      'Your plan renews monthly until you cancel it under\nSettings. Fees are not refunded.',
    );
    const { quote } = offeredQuotation(fileWith(), mark('outline', boxOfLetters(1, 0, 90)), reading);
    expect(quote).toBe('Fees are not refunded.');
  });

  test('goes when a single letter of a long line is covered', () => {
    const reading = readingOf(
      'We agreed that the second table would be sent on without any charge at all by day 9 of June.',
    );
    const marks = [{ ...outline, ...offeredQuotation(fileWith(), outline, reading) }];
    expect(quotationsOf(fileWith({ marks }))).toHaveLength(1);
    expect(quotationsOf(fileWith({ marks: [...marks, mark('cover', boxOfLetters(0, 82, 1))] }))).toEqual([]);
  });

  test('shows a gap for covered words, and outlasts a cover on the next line', () => {
    const reading = readingOf(WORDS.join('\n'));
    const firstLine = mark('outline', linesOf(pageTextOf(reading))[0].boxes[0]);
    const marks = [
      mark('cover', boxOfLetters(0, 4, 3)),
      mark('cover', linesOf(pageTextOf(reading))[1].boxes[0]),
    ];
    const offer = offeredQuotation(fileWith({ marks: marks.slice(0, 1) }), firstLine, reading);
    const file = fileWith({ pageCount: 2, marks: [...marks, { ...firstLine, ...offer }] });
    expect(quotationsOf(file)).toEqual([{ id: 'outline', page: 1, text: '… aaa … ccc …' }]);
    expect(quotationsOf({ ...file, chosenPages: [2] })).toEqual([]);
  });
});

test('a card that is covered while the merchant edits survives their undo, and their removal of it holds', () => {
  const [mine, card] = [mark('outline', WHOLE), mark('cover', WHOLE)];
  const edited = withStep(newDraft([]), [mine], []);
  expect(marksOfDraft(edited, [card])).toEqual([mine, card]);
  expect(differs(marksOfDraft(undone(edited), [card]), [card])).toBe(false);
  expect(marksOfDraft(withStep(edited, [mine], [card]), [card])).toEqual([mine]);
});
