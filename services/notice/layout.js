import { plainDigits } from '../../utils/numbers';

const LABEL_WORD =
  /\b(amount|fees?|total|net|date|due|by|deadline|respond|on|opened|created|filed|reason|code|order|id|number|reference|customer|buyer|cardholder|name|email|card|method|currency|status|type|stage|processor|payout|balance|refunded|disputed|transaction|payment|case|dispute)( ?#)?$/i;
const TALLEST_STACK = 12;
const CELL_BREAK = /\t| \| |^\||\|$| {3,}/;

const isLabel = (line) =>
  line.split(' ').length <= 4 && !/[\d@]|:./.test(line) && LABEL_WORD.test(line.replace(/ ?:$/, ''));
const labelled = (label, value) => `${label.replace(/ ?:$/, '')}: ${value}`;

/** Takes out a mail program's *bold*, and the spaces that OCR puts before a colon or inside a sum. */
const mended = (cell) =>
  cell
    .replace(/(?<![*\w])\*([A-Za-z][^*]{1,40})\*(?!\*)/g, '$1')
    .replace(/ :(?= |$)/g, ':')
    .replace(/(\d) ([.,]\d\d)\b/g, '$1$2');

const cellsOf = (line) =>
  line
    .replace(/^[>\s]+/, '')
    .replace(/\b\w+:\/\/([^\s/]*)\S*/g, '$1')
    .split(CELL_BREAK)
    .map((cell) =>
      mended(
        plainDigits(
          cell.replace(/[“”„]/g, '"').replace(/^[-•*] |\*\*(?=[A-Za-z$€£])|(?<=[^*\s])\*\*(?!\*)/g, ''),
        ),
      ),
    )
    .filter((cell) => /[^\s:|=_-]/.test(cell));

/** A row of headings over a row of values becomes one labelled line for each column. */
function linesOfRows(rows) {
  const lines = [];
  for (let at = 0; at < rows.length; at += 1) {
    const [row, next] = [rows[at], rows[at + 1]];
    const isHeading = row.length > 1 && row.filter(isLabel).length > row.length / 2;
    if (isHeading && next?.length === row.length) {
      lines.push(...row.map((label, column) => labelled(label, next[column])));
      at += 1;
    } else if (!isHeading) lines.push(...row);
  }
  return lines;
}

/** Joins each label to the value under it. A stack of labels takes the stack of values that follows. */
function joinLabels(lines) {
  const joined = [];
  for (let at = 0; at < lines.length;) {
    let count = 0;
    while (count < TALLEST_STACK && at + count < lines.length && isLabel(lines[at + count])) count += 1;
    const values = lines.slice(at + count, at + 2 * count);
    const isStack =
      count > 0 && values.length === count && !values.some((line) => isLabel(line) || /: /.test(line));
    if (isStack) joined.push(...values.map((value, index) => labelled(lines[at + index], value)));
    else joined.push(lines[at]);
    at += isStack ? 2 * count : 1;
  }
  return joined;
}

const BARE_SUM = /^[^a-z\d]{0,5}\d[\d.,' ]*[^a-z\d]{0,4}$/;

/** Dashboard tiles put the figure over its label. That shows when every money label has one above, and one has none below. */
function isUpsideDown(lines) {
  const places = lines.flatMap((line, at) => (isLabel(line) && /(amount|fee)$/i.test(line) ? at : []));
  const isSum = (line = '') => BARE_SUM.test(line);
  return places.every((at) => isSum(lines[at - 1])) && places.some((at) => !isSum(lines[at + 1]));
}

// A mail program or a screenshot breaks a sentence wherever the line is full.
const RUNS_ON = /(\b(of|for|by|on|at|a|an|the|to|is|totall?ing|until|before|than|order|plus|and)|[+,])$/;

function unwrap(lines) {
  const whole = [];
  for (const line of lines) {
    const last = whole.at(-1) ?? '';
    const isLong = last.length > 28 && !/[.!?]$|: /.test(last);
    const isRunOn =
      !isLabel(last) &&
      last.includes(' ') &&
      (RUNS_ON.test(last) || (isLong && /^([a-z]|\d\d?(st|nd|rd|th)?, )/.test(line)));
    if (isRunOn && !/^[A-Z][\w #]{0,24}: /.test(line)) whole[whole.length - 1] = `${last} ${line}`;
    else whole.push(line);
  }
  return whole;
}

/** A notice as plain lines, each label beside its value and each sentence whole, however it was laid out. */
export function flattened(text) {
  const rows = text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(cellsOf)
    .filter((row) => row.length);
  const lines = unwrap(linesOfRows(rows));
  return (isUpsideDown(lines) ? joinLabels(lines.reverse()).reverse() : joinLabels(lines)).join('\n');
}

const CLAUSE_END =
  /\n|[!?;·•]|(?<!\b(?:no|ref|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec|[ap]\.m))\. | \/ /i;
const REACH = 160;

/** The words of the same sentence on either side of a span, in lower case. */
export function wordsAround(text, start, end) {
  return {
    before: text
      .slice(Math.max(0, start - REACH), start)
      .split(CLAUSE_END)
      .at(-1)
      .toLowerCase(),
    after: text
      .slice(end, end + REACH)
      .split(CLAUSE_END)[0]
      .toLowerCase(),
  };
}

export const cue = (source) => new RegExp(String.raw`\b(${source})\b`, 'g');

/** The name of the pattern whose last match ends latest in the text. An earlier pattern wins a tie. */
export function nearestCue(text, cues) {
  let nearest = { end: -1 };
  for (const [name, pattern] of Object.entries(cues)) {
    const match = [...text.matchAll(pattern)].at(-1);
    const end = match ? match.index + match[0].length : -1;
    if (end > nearest.end) nearest = { name, end };
  }
  return nearest.name;
}

export const distinct = (values) => [...new Set(values)];

/** The value that all agree on, or undefined. */
export const onlyOne = (values) => (distinct(values).length === 1 ? values[0] : undefined);
