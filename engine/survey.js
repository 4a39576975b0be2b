import { flatnessOf, greyOf } from './measure/grey';
import { inkOf } from './measure/ink';
import { writingIn } from './measure/writing';
import { consume, pixelsOf } from './pixels/canvas';
import { render, sizeOf } from './pixels/render';

const SAMPLE_SIDE = 160;
const FLAT_ENOUGH = 0.3;
const GROUND_CELL = 8;
// Enough pixels for the smallest ordinary text of each kind to be measured, and no more.
const PHOTO_LONG_EDGE = 1400;
const SCREEN_WIDTH = 2000;
const PDF_SHORT_EDGE = 1300;
const MOST_PIXELS = 9_000_000;

export const greyFrom = (canvas) => consume(canvas, () => greyOf(pixelsOf(canvas)));

function measuringWidth({ width, height }, { isPdf, isFlat }) {
  if (!isFlat)
    return (width * PHOTO_LONG_EDGE) / Math.min(Math.max(width, height), 2 * Math.min(width, height));
  const wanted = isPdf ? (width * PDF_SHORT_EDGE) / Math.min(width, height) : Math.min(width, SCREEN_WIDTH);
  return Math.min(wanted, Math.sqrt((MOST_PIXELS * width) / height));
}

/** A region as shown, in grey, with the writing on it. `isFlat` is true of what a computer drew. */
export async function survey(page, region, rotation, leftOut = []) {
  const isFlat =
    page.isPdf || flatnessOf(await greyFrom(await page.sample(region, SAMPLE_SIDE))) >= FLAT_ENOUGH;
  const width = measuringWidth(sizeOf(page, region, rotation), { isPdf: page.isPdf, isFlat });
  const grey = await greyFrom(await render(page, { region, rotation, width, marks: { leftOut } }));
  return { grey, isFlat, writing: writingIn(inkOf(grey, GROUND_CELL), isFlat) };
}
