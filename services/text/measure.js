import { range, sum } from '../../utils/lists';

// No printer repeats a table's header on all three platforms, so pages are planned here, with generous guesses.

export const CELL = { size: 9.5, lineHeight: 12, gap: 7, padding: 1.5 };
// iOS prints CSS points about 7% large.
const ALLOWANCE = 1.07;
const NARROWEST_COLUMN = 56;

/** A number as long as a card's. It is kept on one line, or it would not be found and covered. */
export const LONG_NUMBER = /(\d(?:[ -]?\d){12,18})/;

const EMS = [
  [/[ ijlft.,:;'!|/I]/, 0.28],
  [/[r()-]/, 0.34],
  [/[a-ln-vx-z\d_]/, 0.56],
  [/[A-LN-VX-Zw#$&*+=?<>[\]]/, 0.76],
];
const ASCII_EMS = range(128).map((code) => EMS.find(([kind]) => kind.test(String.fromCharCode(code)))?.[1]);

function widthOf(text) {
  let ems = 0;
  for (let index = 0; index < text.length; index += 1) ems += ASCII_EMS[text.charCodeAt(index)] ?? 1;
  return ems * CELL.size * ALLOWANCE;
}

const widest = (texts) => texts.reduce((most, text) => Math.max(most, widthOf(text)), 0);

/** The lines that text takes when it wraps between words, and inside a word that is wider than the room. */
export function linesOf(text, room) {
  return sum(text.split('\n'), (line) => {
    let [lines, used] = [1, 0];
    for (const word of line.split(/(?= )/)) {
      const width = widthOf(word);
      if (used > 0 && used + width > room) [lines, used] = [lines + 1, 0];
      const extraLines = Math.max(0, Math.ceil((used + width) / room - 1e-6) - 1);
      [lines, used] = [lines + extraLines, used + width - extraLines * room];
    }
    return lines;
  });
}

/**
 * Widths that fill `room`. A short column never wraps, and the others share what is left by how much they
 * hold. Null when the columns cannot stand side by side.
 */
export function columnWidths(rows, room) {
  const full = rows.filter((row) => row.length > 1);
  const columns = full[0].map((_, column) => {
    const cells = full.map((row) => row[column]);
    const most = widest(cells.flatMap((cell) => cell.split('\n'))) + CELL.gap;
    const unbroken = widest(cells.map((cell) => LONG_NUMBER.exec(cell)?.[0] ?? '')) + CELL.gap;
    const fair = room / full[0].length;
    const word = Math.min(fair, widest(cells.flatMap((cell) => cell.split(/\s/))) + CELL.gap);
    const least = most <= fair ? most : Math.min(most, Math.max(NARROWEST_COLUMN, word, unbroken));
    return { most, least, usual: sum(cells, widthOf) / cells.length };
  });
  for (let scale = 50; scale > 0.001; scale *= 0.98) {
    const widths = columns.map(({ most, least, usual }) => Math.max(least, Math.min(most, usual * scale)));
    if (sum(widths) <= room) return widths.map((width) => (width * room) / sum(widths));
  }
  return null;
}

export function rowHeight(cells, widths) {
  const roomOf = (column) => (cells.length > 1 ? widths[column] : sum(widths)) - CELL.gap;
  const lines = Math.max(...cells.map((cell, column) => linesOf(cell, roomOf(column))));
  return (lines * CELL.lineHeight + 2 * CELL.padding + 1) * ALLOWANCE;
}
