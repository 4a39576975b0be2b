import { groupBy, range } from '../../utils/lists';
import { rowsIn } from './rows';

// In order of preference when two fit as many rows. The last two are also punctuation.
const SEPARATORS = ['\t', '|', ';', ','];
const LEAST_SHARE_OF_ROWS = 0.8;
const LONGEST_HEADING = 60;
// Excel's note of the separator that it used.
const SEPARATOR_NOTE = /^"?sep=."?\n/;

const isFilled = (cell) => cell.trim() !== '';
const filledIn = ({ cells }) => cells.filter(isFilled);
const isSpaced = ({ cells }) => cells.slice(1).some((cell) => cell.startsWith(' '));
const isHeading = (cell) => cell.length <= LONGEST_HEADING && !/^\W*\d|@|\w{2}[.?!]$/.test(cell.trim());

function usualWidth(rows) {
  const groups = [...groupBy(rows, ({ cells }) => cells.length)];
  return groups.reduce((most, group) => (group[1].length >= most[1].length ? group : most))[0];
}

/** In a sentence a comma has a space after it, or digits on both sides. Such lines must prove to be data. */
function readsAsProse([first, ...rest]) {
  const { cells } = first;
  if (cells.slice(1).every((cell, index) => /\d$/.test(cells[index]) && /^\d/.test(cell))) return true;
  if (!isSpaced(first)) return false;
  const isDataColumn = (_, column) => rest.every((row) => /[\d@]/.test(row.cells[column]));
  const isLabel = (cell) => isHeading(cell) && !/\d/.test(cell) && cell.trim().split(' ').length <= 3;
  return !(cells.length >= 3 && rest.length >= 2 && cells.every(isLabel) && cells.some(isDataColumn));
}

/** Titles may have the table's width too: a spreadsheet pads them, and a typed one may have as many commas. */
function withoutTitles(rows, columnCount) {
  const isTight = rows.filter(isSpaced).length < rows.length / 2;
  const mayLead = (row) => !(isTight && isSpaced(row));
  const complete = rows.find((row) => mayLead(row) && filledIn(row).length === columnCount);
  const first = complete?.cells.every(isHeading)
    ? complete
    : rows.find((row) => mayLead(row) && filledIn(row).length > columnCount / 2);
  return first ? rows.slice(rows.indexOf(first)) : [];
}

function tableWith(text, separator) {
  const all = rowsIn(text, separator);
  const several = all.filter((row) => filledIn(row).length > 1);
  if (several.length < 2) return null;
  const width = usualWidth(several);
  const fitting = several.filter(({ cells }) => cells.length === width);
  const columns = range(width).filter((column) =>
    all.some(({ cells }) => cells.length === width && isFilled(cells[column])),
  );
  const full = withoutTitles(fitting, columns.length);
  if (full.length < 2 || (';,'.includes(separator) && readsAsProse(full))) return null;

  const [start, end] = [all.indexOf(full[0]), all.indexOf(full.at(-1)) + 1];
  const inside = all.slice(start, end).filter((row) => filledIn(row).length > 0);
  const isRow = ({ cells }) => cells.length === width;
  if (inside.filter(isRow).length < inside.length * LEAST_SHARE_OF_ROWS) return null;

  const wordsOf = (row) => (isRow(row) && !row.cells.at(-1) ? filledIn(row).join(' ') : row.line);
  // A row of another width is kept whole, since there is no telling which column each value is of.
  const rows = inside.map((row) => (isRow(row) ? columns.map((column) => row.cells[column]) : [row.line]));
  const header = rows[0].every(isHeading) ? rows.shift() : null;
  const linesOf = (outside) => outside.map(wordsOf).join('\n').trim();
  return {
    score: full.length,
    table: { before: linesOf(all.slice(0, start)), header, rows, after: linesOf(all.slice(end)) },
  };
}

/**
 * The table in a tidied text, as `{ before, header, rows, after }`, or null. No value is trimmed or converted.
 * `header` is null when the first row is already data.
 */
export function tableIn(text) {
  const body = text.replace(SEPARATOR_NOTE, '');
  const found = SEPARATORS.filter((separator) => body.includes(separator)).map((separator) =>
    tableWith(body, separator),
  );
  return found.reduce((best, next) => (next?.score > (best?.score ?? 0) ? next : best), null)?.table ?? null;
}
