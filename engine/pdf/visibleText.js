// A PDF's text includes what is covered, clipped, cropped, switched off or white on white. To tell which letters
// can be seen, each text object is drawn in a colour of its own, and each letter is looked for in the result.
import { bottomOf, intersection, rightOf, union, WHOLE } from '../../utils/boxes';
import { frameOf, grown, pixelsTouching } from '../layout/pixelBoxes';
import { greyOfColour } from '../measure/grey';
import { withoutHighlights } from './annotations';
import { drawPage } from './drawing';
import { cellOf, colourCode, colourOf, inkBoxOf, lettersIn, withTextOf } from './letters';

const LEAST_CONTRAST = 16;
const LEAST_INK = 0.08;
const LINE_END_HYPHEN = 2;

/** Seen means that nothing is drawn over it, and that it stands out from what is behind it. */
function isSeen({ inkBox, ownGrey, isSupplied }, isOwn, coded, grey) {
  const inkArea = pixelsTouching(inkBox, grey);
  const area = intersection(grown(inkArea, 1), frameOf(grey));
  if (!area) return false;
  const ground = [];
  let [ink, darkest, lightest] = [0, 255, 0];
  for (let y = area.y; y < bottomOf(area); y += 1) {
    for (let at = y * grey.width + area.x; at < y * grey.width + rightOf(area); at += 1) {
      if (isOwn(coded[at])) ink += 1;
      else ground.push(grey.data[at]);
      darkest = Math.min(darkest, grey.data[at]);
      lightest = Math.max(lightest, grey.data[at]);
    }
  }
  return (
    (isSupplied || ink >= LEAST_INK * inkArea.width * inkArea.height) &&
    lightest - darkest >= LEAST_CONTRAST &&
    Math.abs(ownGrey - Uint8Array.from(ground).sort()[ground.length >> 1]) >= LEAST_CONTRAST
  );
}

function linesOf(letters) {
  const lines = [[[]]];
  for (const letter of letters) {
    const words = lines.at(-1);
    if (letter.isSeen) words.at(-1).push(letter);
    else words.push([]);
    if (letter.endsLine) lines.push([[]]);
  }
  const wordOf = (word) => ({
    text: word.map(({ character }) => character).join(''),
    box: intersection(union(word.map(({ box }) => box)), WHOLE),
    confidence: 1,
  });
  return lines
    .map((words) => words.filter((word) => word.length).map(wordOf))
    .map((words) => words.filter(({ box }) => box))
    .filter((words) => words.length);
}

/** Lines, each a list of words. `grey` is the upright page as it prints. */
export async function visibleLines(page, grey) {
  const supplied = new Set(page.glyphs.map(({ index }) => index));
  return page.withSpare(async (handle) => {
    const letters = withTextOf(handle, (text) =>
      lettersIn(text).map((letter) => ({
        ...letter,
        character: letter.code === LINE_END_HYPHEN ? '-' : String.fromCodePoint(letter.code),
        box: cellOf(text, letter, page.place),
        ownGrey: greyOfColour(...colourOf(text, letter)),
        inkBox: (supplied.has(letter.index) ? cellOf : inkBoxOf)(text, letter, page.place),
        isSupplied: supplied.has(letter.index),
      })),
    );
    if (!letters.length) return [];
    const pixelTestFor = colourCode(letters);
    const drawing = await withoutHighlights(handle, () =>
      drawPage({ handle }, WHOLE, grey, { hasHardEdges: true }),
    );
    const coded = new Uint32Array(drawing.data.buffer);
    const isUncovered = ({ inkBox }) => !page.redactions.some((box) => intersection(box, inkBox));
    return linesOf(
      letters.map((letter) => ({
        ...letter,
        endsLine: letter.character === '\n' || letter.code === LINE_END_HYPHEN,
        isSeen:
          /[^\s\p{Cc}]/u.test(letter.character) &&
          isUncovered(letter) &&
          isSeen(letter, pixelTestFor(letter), coded, grey),
      })),
    );
  });
}
