import { groupBy, sum } from '../../utils/lists';

// Writing need not run the way that its page is shown: a PDF's own text turns with the page, and a photo
// on its side is read all the same. A line's turn is the rotation that makes it run from left to right.

const middleOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

function turnOfLine({ words }) {
  if (words.length < 2) return null;
  const [first, last] = [words[0], words.at(-1)].map(({ box }) => middleOf(box));
  const across = (last.x - first.x) / Math.max(...words.map(({ box }) => box.width));
  const down = (last.y - first.y) / Math.max(...words.map(({ box }) => box.height));
  if (Math.abs(across) >= Math.abs(down)) return across > 0 ? 0 : 180;
  return down > 0 ? 270 : 90;
}

/** Each line's `{ turn, isSure }`. A word alone on its line follows the other lines if its shape agrees. */
export function turnsOf({ lines, rotation }) {
  const turns = lines.map(turnOfLine);
  const byUse = [
    ...groupBy(
      turns.filter((turn) => turn !== null),
      (turn) => turn,
    ).values(),
  ]
    .sort((a, b) => b.length - a.length)
    .map(([turn]) => turn);
  return turns.map((known, index) => {
    if (known !== null) return { turn: known, isSure: true };
    const [{ box, confidence, text } = {}] = lines[index].words;
    const expected = byUse[0] ?? (confidence < 1 ? rotation : 0);
    if (!box) return { turn: expected, isSure: true };
    const [along, over] = expected % 180 ? [box.height, box.width] : [box.width, box.height];
    // Boxes are fractions of a page of unknown shape, so only a long word's shape tells.
    return { turn: expected, isSure: text.length < 8 || along > over };
  });
}

// OCR is about 0.5 to 0.7 sure of print that is upside down, and over 0.8 even of a crumpled receipt that is upright.
const UPRIGHT_CONFIDENCE = 0.75;

function confidenceOf({ lines }) {
  const words = lines.flatMap((line) => line.words);
  return words.length ? sum(words, ({ confidence }) => confidence) / words.length : 0;
}

export const mayBeUpsideDown = (reading) =>
  reading.lines.length > 0 && confidenceOf(reading) < UPRIGHT_CONFIDENCE;

export const surerOf = (first, second) => (confidenceOf(second) > confidenceOf(first) ? second : first);
