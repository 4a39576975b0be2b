// How large a picture prints, and with how many pixels. Widths on paper are in points.
import { PICTURE_AREA, READABLE_POINTS } from '../../utils/printing';

/** Two of these fit side by side. */
const COLUMN = 243;
const COMFORTABLE_POINTS = 11;
// Generous, because joined scripts such as Arabic measure larger than they are.
const LARGEST_POINTS = 20;
const SMALLEST_LONG_EDGE = 200;
// Text this near the goal is not worth cutting a picture in two for.
const NEAR_ENOUGH = 0.95;
// Height over width. No paper is taller than the first, and no phone's screen than the second.
const TALLEST_PAPER = 1.8;
const TALLEST_SCREEN = 2.6;

// Each ladder runs from the starting size down to the smallest that stays legible.
const OBJECT_LADDER = [
  { longEdge: 1600, quality: 60 },
  { longEdge: 1280, quality: 55 },
  { longEdge: 1000, quality: 50 },
];
const TEXT_LADDER = [
  { perPoint: 3.1, perEm: 20, quality: 60 },
  { perPoint: 2.7, perEm: 18, quality: 55 },
  { perPoint: 2.4, perEm: 16, quality: 50 },
];
const WIDEST_PICTURE = 2400;

/** Whether the patches that look like letters are enough to be writing. A photo needs more to be believed. */
export const hasWriting = ({ letters, share, longestRun }, isFlat) =>
  isFlat ? letters >= 6 && share >= 0.2 : letters >= 20 && longestRun >= 6 && share >= 0.3;

export function lookOf({ isPdf, isFlat, isWritten, aspect }) {
  if (isPdf) return 'page';
  if (isFlat) return isWritten || aspect > TALLEST_SCREEN ? 'screenshot' : 'object';
  return isWritten ? 'page' : 'object';
}

/** Photos are never cut, nor are pages of paper; a web page saved as one long PDF page is. */
export const maySlice = ({ look, isPdf, pageAspect }) =>
  look === 'screenshot' || (look === 'page' && isPdf && pageAspect > TALLEST_PAPER);

/** Whether text stays short of a readable size even across the sheet. */
export const isTooWide = (em) => em * PICTURE_AREA.width < READABLE_POINTS * NEAR_ENOUGH;

/**
 * `em` is the type size as a share of the picture's width, or null without text.
 * Large type alone does not shrink it below `leastWidth`.
 */
export function sizeOnPaper({ aspect, em, canSlice, leastWidth = 0 }) {
  const whole = Math.min(PICTURE_AREA.width, PICTURE_AREA.height / aspect);
  if (!em) {
    const isSliced = canSlice && aspect > TALLEST_SCREEN;
    return { printWidth: isSliced ? COLUMN : whole, isSliced };
  }
  const needed = Math.min(PICTURE_AREA.width, READABLE_POINTS / em);
  const inColumn = Math.min(COLUMN, LARGEST_POINTS / em);
  if (canSlice && whole < needed * NEAR_ENOUGH)
    return { printWidth: Math.max(needed, inColumn), isSliced: true };
  const enough = needed <= COLUMN ? inColumn : COMFORTABLE_POINTS / em;
  const smallest = Math.max(leastWidth, SMALLEST_LONG_EDGE / Math.max(1, aspect));
  return { printWidth: Math.min(whole, Math.max(enough, smallest)), isSliced: false };
}

/** The width in pixels and the JPEG quality at one level of the ladder. */
export function rungAt(level, { look, aspect, printWidth, em }) {
  if (look === 'object') {
    const { longEdge, quality } = OBJECT_LADDER[level];
    return { width: longEdge / Math.max(1, aspect), quality };
  }
  const { perPoint, perEm, quality } = TEXT_LADDER[level];
  return { width: Math.min(WIDEST_PICTURE, Math.max(printWidth * perPoint, em ? perEm / em : 0)), quality };
}
