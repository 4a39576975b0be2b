import { sum } from '../../utils/lists';
import { READABLE_POINTS } from '../../utils/printing';
import { headingHeight } from './heading';

export const SMALLEST_POINTS = 7;
export const GAP = 14;
// Left empty at the foot of a sheet, so that no WebView spills it onto a second page.
const SPARE = 8;
// The narrowest column that a heading can be read in.
const NARROWEST = 150;
// Text may outgrow the width that it was prepared for by this much, and still look sharp.
const MOST_GROWTH = 1.12;
const HALVINGS = 8;

/**
 * How small a picture may print, from the roomiest way to the tightest: the size of its text, the least
 * share of the width that it was prepared for, and a photo's long edge. All are in points but the share.
 */
const DENSITIES = [
  { text: READABLE_POINTS, share: 0.85, photo: 280 },
  { text: READABLE_POINTS, share: 0.65, photo: 240 },
  { text: 8, share: 0.55, photo: 240 },
  { text: SMALLEST_POINTS, share: 0.5, photo: 200 },
];

function widthsOf({ look, printWidth, textSize, aspect, isBlank }, { text, share, photo }) {
  if (isBlank) return { least: NARROWEST / Math.max(1, aspect), most: NARROWEST / Math.max(1, aspect) };
  const least =
    look === 'object'
      ? photo / Math.max(1, aspect)
      : printWidth * Math.max(share, text / (textSize ?? READABLE_POINTS));
  return { least: Math.min(least, printWidth), most: printWidth * (look === 'object' ? 1 : MOST_GROWTH) };
}

/** Cells side by side, sharing the width by their needs. Null if they do not fit across. */
function rowOf(cells, inner) {
  const needOf = ({ least }) => Math.max(least, NARROWEST);
  const stretch = (inner.width - GAP * (cells.length - 1)) / sum(cells, needOf);
  if (stretch < 1 && cells.length > 1) return null;
  const columns = cells.map((cell) => needOf(cell) * stretch);
  return { cells, columns, heading: Math.max(...cells.map((cell, at) => headingHeight(cell, columns[at]))) };
}

/** `growth` runs from 0, a picture's least width, to 1, its most. It never outgrows its column or the sheet. */
const widthAt = ({ least, most, tile }, growth, column, room) =>
  Math.min(least + growth * (most - least), column, room / tile.aspect);

function heightOf(rows, growth, inner) {
  const rowHeight = ({ cells, columns, heading }) => {
    const room = inner.height - SPARE - heading;
    return (
      heading +
      Math.max(...cells.map((cell, at) => widthAt(cell, growth, columns[at], room) * cell.tile.aspect))
    );
  };
  return sum(rows, rowHeight) + GAP * (rows.length - 1);
}

const fits = (rows, growth, inner) => heightOf(rows, growth, inner) <= inner.height - SPARE + 0.01;

/** Narrower columns make taller headings, which can leave a tall picture less than it needs. */
const isSquashed = ({ cells, heading }, inner) =>
  cells.some(({ least, tile }) => heading + least * tile.aspect > inner.height - SPARE);

/** A picture goes beside the last, or else under it, or else on a new sheet. */
function place(cell, sheets, inner) {
  const rows = sheets.at(-1);
  const beside = rows && rowOf([...rows.at(-1).cells, cell], inner);
  if (beside && fits([...rows.slice(0, -1), beside], 0, inner) && !isSquashed(beside, inner)) {
    rows[rows.length - 1] = beside;
    return;
  }
  const under = rows && rowOf([cell], inner);
  if (under && fits([...rows, under], 0, inner)) rows.push(under);
  else sheets.push([rowOf([{ ...cell, hasCaption: true }], inner)]);
}

/** Each group's sheets, or null as soon as they come to more than `mostSheets`. */
function packed(groups, density, { inner }, mostSheets = Infinity) {
  const layout = groups.map(() => []);
  for (const [at, exhibits] of groups.entries()) {
    for (const exhibit of exhibits) {
      for (const [index, tile] of exhibit.tiles.entries()) {
        place(
          { exhibit, tile, index, ...widthsOf(tile, density), hasCaption: index === 0 },
          layout[at],
          inner,
        );
        if (sum(layout, ({ length }) => length) > mostSheets) return null;
      }
    }
  }
  return layout;
}

export const fitsAtTightest = (groups, paper, mostSheets) =>
  mostSheets >= 0 && Boolean(packed(groups, DENSITIES.at(-1), paper, mostSheets));

/** Lets a sheet's pictures grow together until it is full. */
function filled(rows, inner) {
  let growth = 1;
  if (!fits(rows, growth, inner)) {
    growth = 0;
    for (let step = 1 / 2; step >= 2 ** -HALVINGS; step /= 2)
      if (fits(rows, growth + step, inner)) growth += step;
  }
  return rows.map(({ cells, columns, heading }) => ({
    heading,
    cells: cells.map((cell, at) => ({
      ...cell,
      column: columns[at],
      width: widthAt(cell, growth, columns[at], inner.height - SPARE - heading),
    })),
  }));
}

/**
 * Each group of exhibits as sheets, in order. A sheet is one page: a list of rows of cells. Pictures are
 * made smaller only if that brings all the groups within `mostSheets`.
 */
export function sheetsOf(groups, paper, mostSheets = Infinity) {
  const within = DENSITIES.reduce(
    (found, density) => found ?? packed(groups, density, paper, mostSheets),
    null,
  );
  const layout = within ?? packed(groups, DENSITIES[0], paper);
  return layout.map((sheets) => sheets.map((rows) => filled(rows, paper.inner)));
}

export const cellsOf = (sheet) => sheet.flatMap(({ cells }) => cells);

export const lettersOn = (sheet) => [...new Set(cellsOf(sheet).map(({ exhibit }) => exhibit.letter))];

/** The size in points at which a cell's text prints. A photo of a thing has none to speak of. */
export const textSizeOf = ({ tile: { look, textSize, printWidth, isBlank }, width }) =>
  look === 'object' || isBlank || !textSize ? Infinity : (textSize * width) / printWidth;

/** Where the index says that each exhibit is, by id, when `frontPages` pages come before the sheets. */
export function placesOf(sheets, frontPages) {
  const firsts = new Map();
  const places = new Map();
  sheets.forEach((sheet, index) => {
    const page = frontPages + index + 1;
    for (const { exhibit } of cellsOf(sheet)) {
      if (!firsts.has(exhibit.id)) firsts.set(exhibit.id, page);
      const first = firsts.get(exhibit.id);
      places.set(exhibit.id, first === page ? `Page ${page}` : `Pages ${first}–${page}`);
    }
  });
  return places;
}
