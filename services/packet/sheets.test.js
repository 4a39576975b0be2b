import * as fc from 'fast-check';
import { TILES } from '../../tests/support/measures';
import { range, sum } from '../../utils/lists';
import { PICTURE_AREA } from '../../utils/printing';
import { letterAt } from '../evidence/ordering';
import { paperFor } from './paper';
import { cellsOf, GAP, placesOf, sheetsOf, textSizeOf } from './sheets';
import { sheetsHtml } from './sheetsHtml';

const LETTER = paperFor('US');

const exhibitOf = (tiles, index, caption = 'Tracking page') => ({
  id: index,
  letter: letterAt(index),
  caption,
  note: '',
  tiles,
});
const each = (tiles) => tiles.map((tile, index) => exhibitOf([tile], index));
const sheetsFor = (exhibits, mostSheets) => sheetsOf([exhibits], LETTER, mostSheets)[0];
const times = (count, tile) => range(count).map(() => tile);

const anyTile = fc
  .record({
    look: fc.constantFrom('screenshot', 'page', 'object'),
    width: fc.integer({ min: 40, max: PICTURE_AREA.width }),
    height: fc.integer({ min: 20, max: PICTURE_AREA.height }),
    textSize: fc.option(fc.integer({ min: 3, max: 20 })),
    label: fc.constantFrom('', 'page 12 of 62, part 2 of 3'),
  })
  .map(({ width, height, ...tile }) => ({ ...tile, printWidth: width, aspect: height / width }));

const anyExhibits = fc
  .array(
    fc.tuple(fc.array(anyTile, { minLength: 1, maxLength: 3 }), fc.string({ maxLength: 160, size: 'max' })),
  )
  .map((pairs) => pairs.map(([tiles, caption], index) => exhibitOf(tiles, index, caption)));

test('every picture prints once and in order, inside its column and its sheet', () => {
  const check = (exhibits, region, mostSheets) => {
    const paper = paperFor(region);
    const [sheets] = sheetsOf([exhibits], paper, mostSheets);
    expect(sheets.flatMap(cellsOf).map(({ tile }) => tile)).toEqual(exhibits.flatMap(({ tiles }) => tiles));
    for (const rows of sheets) {
      const heightOf = ({ heading, cells }) =>
        heading + Math.max(...cells.map(({ width, tile }) => width * tile.aspect));
      expect(sum(rows, heightOf) + GAP * (rows.length - 1)).toBeLessThan(paper.inner.height);
      expect(rows[0].cells[0].hasCaption).toBe(true);
      for (const { cells } of rows) {
        expect(sum(cells, ({ column }) => column + GAP) - GAP).toBeLessThan(paper.inner.width + 0.01);
        expect(cells.filter(({ width, column }) => width > column)).toEqual([]);
      }
    }
  };
  fc.assert(fc.property(anyExhibits, fc.constantFrom('US', 'DE'), fc.nat(12), check), {
    seed: 1,
    numRuns: 150,
  });
});

test('text keeps 9 pt while there is room, and is never squeezed under 7', () => {
  const isBelow = (points) => (cell) => textSizeOf(cell) < Math.min(points, cell.tile.textSize) - 0.01;
  const check = (tiles, mostSheets) => {
    expect(sheetsFor(each(tiles)).flatMap(cellsOf).filter(isBelow(9))).toEqual([]);
    expect(sheetsFor(each(tiles), mostSheets).flatMap(cellsOf).filter(isBelow(7))).toEqual([]);
  };
  fc.assert(fc.property(fc.array(anyTile), fc.nat(6), check), { seed: 1, numRuns: 150 });
});

test.each([
  ['phone', 3],
  ['desktop', 3],
  ['photo', 3],
  ['page', 6],
])('six pictures of a %s take %s sheets', (kind, count) =>
  expect(sheetsFor(each(times(6, TILES[kind])))).toHaveLength(count),
);

test('pictures are made smaller only when that meets the page limit', () => {
  const receipts = each(times(8, TILES.receipt));
  const sizesWithin = (mostSheets) => {
    const sheets = sheetsFor(receipts, mostSheets);
    return [sheets.length, Math.round(textSizeOf(cellsOf(sheets[0])[0]))];
  };
  expect([8, 5, 1].map(sizesWithin)).toEqual([
    [8, 10],
    [4, 8],
    [8, 10],
  ]);
});

test('the index gives each exhibit’s true pages', () => {
  const sheets = sheetsFor([exhibitOf(times(3, TILES.phone), 0), exhibitOf([TILES.phone], 1)]);
  expect([...placesOf(sheets, 2).values()]).toEqual(['Pages 3–4', 'Page 4']);
});

test('a heading names the part and the cuts, and a caption stays text', () => {
  const exhibit = {
    ...exhibitOf([{ ...TILES.page, label: 'page 7 of 62' }], 0, '<img src=x> & co'),
    note: 'excerpt',
  };
  expect(sheetsHtml(sheetsFor([exhibit]), new Map(), LETTER)).toContain(
    '<b>Exhibit A</b>, page 7 of 62 (excerpt)<div><bdi>&lt;img src=x&gt; &amp; co</bdi>',
  );
});
