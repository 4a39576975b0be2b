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
// A first look at a quarter of the pixels, or half of a photo's, settles most pictures.
const FIRST_LOOK = { flat: 1 / 2, photo: 5 / 7, leastPixels: 1_000_000, clearEm: 18, strayLetters: 8 };

export const greyFrom = (canvas) => consume(canvas, () => greyOf(pixelsOf(canvas)));

function measuringWidth({ width, height }, { isPdf, isFlat }) {
  if (!isFlat)
    return (width * PHOTO_LONG_EDGE) / Math.min(Math.max(width, height), 2 * Math.min(width, height));
  const wanted = isPdf ? (width * PDF_SHORT_EDGE) / Math.min(width, height) : Math.min(width, SCREEN_WIDTH);
  return Math.min(wanted, Math.sqrt((MOST_PIXELS * width) / height));
}

/** A region as shown, in grey, with the writing on it. `isFlat` is true of what a computer drew. */
export async function survey(page, region, rotation, { leftOut, isThorough } = {}) {
  const isFlat =
    page.isPdf || flatnessOf(await greyFrom(await page.sample(region, SAMPLE_SIDE))) >= FLAT_ENOUGH;
  const size = sizeOf(page, region, rotation);
  const width = measuringWidth(size, { isPdf: page.isPdf, isFlat });

  async function lookAt(scale) {
    const grey = await greyFrom(
      await render(page, { region, rotation, width: width * scale, marks: { leftOut } }),
    );
    return { grey, isFlat, writing: writingIn(inkOf(grey, GROUND_CELL), isFlat) };
  }

  if (isThorough || page.isPdf || (width * width * size.height) / size.width < FIRST_LOOK.leastPixels)
    return lookAt(1);
  const first = await lookAt(isFlat ? FIRST_LOOK.flat : FIRST_LOOK.photo);
  const { size: em, letters } = first.writing;
  const isSettled = letters < FIRST_LOOK.strayLetters ? !isFlat : em >= FIRST_LOOK.clearEm;
  return isSettled ? first : lookAt(1);
}
