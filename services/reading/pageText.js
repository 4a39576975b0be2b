import {
  boxBetween,
  bottomOf,
  intersection,
  rightOf,
  turnBox,
  union,
  unturnBox,
  WHOLE,
} from '../../utils/boxes';
import { groupBy, sum } from '../../utils/lists';
import { plainDigits } from '../../utils/numbers';
import { turnsOf } from './direction';

// A reading is { rotation, lines: [{ words: [{ text, box, confidence }] }] }. Here its words become one
// text to search, and a span of that text, { start, end }, leads back to places on the page.

// Room above and below, in line heights. A PDF's own words come with some, and recognised ones with none.
// An outline is drawn outside its box, and must not strike through the next line.
const ROOM = { cover: { stated: 0.08, guessed: 0.16 }, outline: { stated: -0.14, guessed: -0.04 } };
const BESIDE = 0.35;
// In letters.
const WIDE_LINE = 70;
const COLUMN_GAP = 4;
const NARROW_SIGNS = /[.,:;'|()[\]-]/;

const known = new WeakMap();

/** The words carry their place in the text, and their box once the page is turned by their `turn`. */
export function pageTextOf(reading) {
  if (known.has(reading)) return known.get(reading);
  let text = '';
  const turns = turnsOf(reading);
  const words = reading.lines.flatMap((line, lineIndex) =>
    line.words.map((word, index) => {
      const start = text.length;
      const plain = /^[!-~]+$/.test(word.text) ? word.text : plainDigits(word.text);
      text += plain + (index === line.words.length - 1 ? '\n' : ' ');
      const { turn, isSure } = turns[lineIndex];
      return {
        ...word,
        box: turnBox(word.box, turn),
        turn,
        isTurnSure: isSure,
        start,
        end: start + plain.length,
        lineIndex,
      };
    }),
  );
  const pageText = { text, words };
  known.set(reading, pageText);
  return pageText;
}

export function wordsIn({ words }, { start, end }) {
  let [first, after] = [0, words.length];
  while (first < after) {
    const middle = (first + after) >> 1;
    if (words[middle].end > start) after = middle;
    else first = middle + 1;
  }
  while (words[after]?.start < end) after += 1;
  return words.slice(first, after);
}

export const spanOf = (match, part = match[0]) => {
  const start = match.index + match[0].lastIndexOf(part);
  return { start, end: start + part.length };
};

export const isGuessed = (pageText, span) => wordsIn(pageText, span).some(({ confidence }) => confidence < 1);

const byLine = (words) => [...groupBy(words, ({ lineIndex }) => lineIndex).values()];

const letterWidthOf = (words) => sum(words, ({ box }) => box.width) / sum(words, ({ text }) => text.length);

function surround(words, purpose, right) {
  const room = ROOM[purpose][words[0].confidence < 1 ? 'guessed' : 'stated'];
  const box = union(words.map((word) => word.box));
  const height = Math.max(...words.map((word) => word.box.height));
  const letter = letterWidthOf(words);
  const padded = boxBetween(
    box.x - letter * BESIDE,
    box.y - height * room,
    right ?? rightOf(box) + letter * BESIDE,
    bottomOf(box) + height * room,
  );
  return unturnBox(intersection(padded, WHOLE) ?? box, words[0].turn);
}

/** One box a line around some words, with room for the edges of their letters. */
export const boxesAround = (words, purpose = 'cover') => byLine(words).map((line) => surround(line, purpose));

/**
 * The same for a span that may stop inside a word, where the place is judged from the letters' widths.
 * A word that may run the other way is taken whole.
 */
export function boxesUpTo(pageText, span) {
  const lines = byLine(wordsIn(pageText, span));
  const last = lines.at(-1).at(-1);
  const widthOf = (start, end) =>
    sum([...pageText.text.slice(start, end)], (sign) => (NARROW_SIGNS.test(sign) ? 0.7 : 1));
  const share = widthOf(last.start, span.end) / widthOf(last.start, last.end);
  const right = share < 1 && last.isTurnSure ? last.box.x + last.box.width * share : undefined;
  return lines.map((line) => surround(line, 'cover', line.includes(last) ? right : undefined));
}

/** The strip through the middle of a word. A mark on the line above or below does not reach it. */
export const heartOf = ({ box, turn }) =>
  unturnBox({ ...box, y: box.y + box.height * 0.4, height: box.height * 0.2 }, turn);

/** Some words with what a mark and a list need of them. */
const passageOf = (words) => ({
  turn: words[0].turn,
  text: words.map(({ text }) => text).join(' '),
  boxes: boxesAround(words),
  outlines: boxesAround(words, 'outline'),
  hearts: words.map(heartOf),
});

export const boxesFor = (kind, { boxes, outlines }) => (kind === 'outline' ? outlines : boxes);

export const passageAt = (pageText, span) => passageOf(wordsIn(pageText, span));

/** A line that was recognised across a wide page may run through columns that have nothing in common. */
function columnsOf(line) {
  const letter = letterWidthOf(line);
  const isWide = rightOf(line.at(-1).box) - line[0].box.x > WIDE_LINE * letter;
  if (!isWide || line.every(({ confidence }) => confidence === 1)) return [line];
  const columns = [];
  line.forEach((word, index) => {
    if (!index || word.box.x - rightOf(line[index - 1].box) > COLUMN_GAP * letter) columns.push([]);
    columns.at(-1).push(word);
  });
  return columns;
}

export const lineHolding = (pageText, word) =>
  passageOf(
    columnsOf(pageText.words.filter(({ lineIndex }) => lineIndex === word.lineIndex)).find((line) =>
      line.includes(word),
    ),
  );

/** The page's lines, leaving out specks that were taken for punctuation. */
export const linesOf = (pageText) =>
  byLine(pageText.words)
    .flatMap(columnsOf)
    .map((words) => passageOf(words))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
