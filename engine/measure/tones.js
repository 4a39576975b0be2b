// What is on a picture decides how it is best stored.
import { greyAt, histogramOf } from './grey';

const VIVID = 40;
const PATCH = 8;
const DARKEST_PAPER = 200;
const FAINTEST_MARK = 18;
// A scanner's noise, in greys. Marks must stand out from it.
const MOST_GRAIN = 8;
const DARKEST_TINT = 80;

/** The share of pixels that are clearly coloured. */
export function colourShareOf({ data }) {
  const step = 7 * 4;
  let coloured = 0;
  for (let at = 0; at < data.length; at += step) {
    const brightest = Math.max(data[at], data[at + 1], data[at + 2]);
    if (brightest - Math.min(data[at], data[at + 1], data[at + 2]) > VIVID) coloured += 1;
  }
  return (coloured * step) / data.length;
}

/** Whether any patch is wholly a pale tint, on which four greys could lose pale writing. */
function hasTints({ width, height, data }, white) {
  let tinted = 0;
  for (let top = 0; top + PATCH <= height; top += PATCH) {
    for (let left = 0; left + PATCH <= width; left += PATCH) {
      let index = 0;
      for (; index < PATCH * PATCH; index += 1) {
        const value = data[(top + (index >> 3)) * width + left + (index & 7)];
        if (value >= white || value < DARKEST_TINT) break;
      }
      if (index === PATCH * PATCH) tinted += 1;
    }
  }
  return tinted > 8;
}

/**
 * A table from each grey to one of a few, with the bits that they need. Plain ink on paper takes four, or
 * three if `isLean`, in which the palest mark is still darker than the paper. Anything else takes sixteen.
 */
export function paletteFor(grey, isLean) {
  const counts = histogramOf(grey, 3);
  const paper = counts.indexOf(Math.max(...counts));
  let grain = 0;
  while (grain < MOST_GRAIN && counts[paper - grain - 1] > counts[paper] * 0.6) grain += 1;
  const faintest = Math.max(FAINTEST_MARK, grain * 4);
  const white = paper - faintest;
  const hasLighterMarks = greyAt(counts, 0.999) > paper + faintest;
  if (paper < DARKEST_PAPER || hasLighterMarks || hasTints(grey, white))
    return { bits: 4, table: Uint8Array.from(counts, (_, value) => Math.round(value / 17)) };
  // Rounded towards black, so that grey type survives a fax.
  const shadeOf = (value) => (value < paper * 0.38 ? 0 : value < paper * 0.72 ? 1 : 2);
  const leanShadeOf = (value) => (value < paper * 0.62 ? 0 : 2);
  const inkShadeOf = isLean ? leanShadeOf : shadeOf;
  return { bits: 2, table: Uint8Array.from(counts, (_, value) => (value >= white ? 3 : inkShadeOf(value))) };
}
