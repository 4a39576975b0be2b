import { union, WHOLE } from '../utils/boxes';
import { sum } from '../utils/lists';
import { render } from './pixels/render';
import { ocrLines } from './reading/ocr';
import { greyFrom, survey } from './survey';

// Pixels across the page's shorter side at which its letters are looked for.
const CHECKING_SIDE = 1400;

const rounded = (box) =>
  Object.fromEntries(Object.entries(box).map(([side, value]) => [side, Number(value.toFixed(6))]));

const lineOf = (words) => ({
  text: words.map(({ text }) => text).join(' '),
  box: rounded(union(words.map(({ box }) => box))),
  words: words.map((word) => ({ ...word, box: rounded(word.box) })),
});

async function ownText(page) {
  if (!page.isPdf) return [];
  const width = (page.width * CHECKING_SIDE) / Math.min(page.width, page.height);
  return page.visibleLines(await greyFrom(await render(page, { region: WHOLE, rotation: 0, width })));
}

// One word of five letters, or a number in widely spaced groups of four.
const isWorthReading = ({ longestRun, letters, share }) => longestRun >= 5 || (letters >= 12 && share > 0.5);

const confidenceIn = (lines) => sum(lines.flat(), ({ text, confidence }) => text.length * confidence ** 2);

/** The writing that the known words do not account for. Writing on its side is tried both ways up. */
async function otherText(page, rotation, known, mayTurn = true) {
  const surveyed = await survey(page, WHOLE, rotation, { leftOut: known, isThorough: true });
  if (!isWorthReading(surveyed.writing)) return [];
  if (!surveyed.writing.isSideways) return ocrLines(page, surveyed, { rotation, known });
  if (!mayTurn) return [];
  const right = await otherText(page, (rotation + 90) % 360, known, false);
  const left = await otherText(page, (rotation + 270) % 360, known, false);
  return confidenceIn(right) >= confidenceIn(left) ? right : left;
}

export async function read(page, { rotation, ocr = true }) {
  const own = await ownText(page);
  const known = own.flat().map(({ box }) => box);
  const others = ocr ? await otherText(page, rotation, known) : [];
  const isOcr = ocr && !own.length;
  return {
    method: isOcr ? 'ocr' : others.length ? 'both' : 'text',
    lines: [...own, ...others].map(lineOf),
  };
}
