import { withoutMetadata } from '../../utils/jpeg';
import { LEVELS } from '../../utils/printing';
import { greyOf } from '../measure/grey';
import { colourShareOf, paletteFor } from '../measure/tones';
import { pixelsOf } from './canvas';
import { greyPng } from './greyPng';

// Shares of a picture, by level. A logo, a link or a coloured heading may turn grey.
const COLOUR_THAT_MAY_GO = [0.02, 0.03, 0.08];
const SPECK = 0.001;
// At its best, a picture gives up its colour only to save this much.
const WORTH_OF_COLOUR_BYTES = 150_000;

export async function asJpeg(canvas, quality) {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  const bytes = withoutMetadata(new Uint8Array(await blob.arrayBuffer()));
  return { type: 'jpeg', bytes, width: canvas.width, height: canvas.height };
}

/** For a drawn page: a JPEG, or a PNG of a few greys where that is smaller. */
export async function asSmallest(canvas, quality, level) {
  const jpeg = await asJpeg(canvas, quality);
  const pixels = pixelsOf(canvas);
  const colour = colourShareOf(pixels);
  const toBeat = jpeg.bytes.length - (level === 0 && colour > SPECK ? WORTH_OF_COLOUR_BYTES : 0);
  if (colour > COLOUR_THAT_MAY_GO[level] || toBeat <= 0) return jpeg;
  const grey = greyOf(pixels);
  const bytes = await greyPng(grey, paletteFor(grey, level === LEVELS - 1));
  return bytes.length < toBeat ? { ...jpeg, type: 'png', bytes } : jpeg;
}
