import { range } from '../../utils/lists';
import { Problem } from '../../utils/problem';

// Each ladder runs from the starting size down to the smallest that stays legible, as [pixels, JPEG quality].
const LADDERS = {
  phoneScreen: [
    [780, 60],
    [680, 55],
    [585, 50],
  ],
  wideScreen: [
    [1600, 60],
    [1400, 55],
    [1200, 50],
  ],
  page: [
    [2000, 70],
    [1800, 60],
    [1600, 50],
  ],
  object: [
    [1600, 60],
    [1280, 55],
    [1000, 50],
  ],
};

/** Scans inside a PDF are left as they are at the first level, then follow the page ladder. */
export const SCAN_STEPS = [LADDERS.page[0], LADDERS.page.at(-1)];

const WIDEST_PHONE = 1500;
const MAX_PARTS = 40;
// Height over width: the tallest that prints whole, and the shape of a part.
const SLICING = { phoneScreen: { whole: 2.6, part: 2.3 }, wideScreen: { whole: 1.5, part: 1.2 } };
const OVERLAP_OF_WIDTH = 0.12;

export function lookOf({ width, height }, mimeType, source) {
  if (source === 'camera') return 'page';
  const isPhoneShaped = width <= WIDEST_PHONE && height / width >= 1.9;
  return mimeType === 'image/png' || isPhoneShaped ? 'screenshot' : 'object';
}

function ladderName({ width, height }, look) {
  if (look !== 'screenshot') return look;
  return width <= WIDEST_PHONE && height / width >= 1.5 ? 'phoneScreen' : 'wideScreen';
}

/** Parts overlap, so that a line cut at the foot of one is whole at the head of the next. */
function slice({ width, height }, slicing) {
  if (!slicing || height / width <= slicing.whole) return [{ top: 0, height }];
  const overlap = Math.round(width * OVERLAP_OF_WIDTH);
  const count = Math.ceil((height - overlap) / (width * slicing.part - overlap));
  if (count > MAX_PARTS) throw new Problem(`It is too tall: it would print as more than ${MAX_PARTS} parts.`);
  const partHeight = Math.ceil((height + (count - 1) * overlap) / count);
  return range(count).map((index) => ({
    top: Math.round((index * (height - partHeight)) / (count - 1)),
    height: partHeight,
  }));
}

/** The ways in which it can share a sheet, best first. None means that it takes a whole sheet. */
function pairingsOf(ladder, { width, height }) {
  if (ladder === 'object') return height > width ? ['side', 'stack'] : ['stack', 'side'];
  if (ladder === 'phoneScreen') return ['side'];
  return ladder === 'wideScreen' && height / width <= 0.65 ? ['stack'] : [];
}

/** The width at which the long edge is `pixels`. Never enlarges. */
export const widthForLongEdge = ({ width, height }, pixels) =>
  Math.max(1, Math.round(width * Math.min(1, pixels / Math.max(width, height))));

export function planImage(size, look) {
  const ladder = ladderName(size, look);
  return {
    parts: slice(size, SLICING[ladder]),
    pairings: pairingsOf(ladder, size),
    levels: LADDERS[ladder].map(([pixels, quality]) => ({
      width: SLICING[ladder] ? Math.min(size.width, pixels) : widthForLongEdge(size, pixels),
      quality,
    })),
  };
}
