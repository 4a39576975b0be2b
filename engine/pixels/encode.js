import { withoutMetadata } from '../../utils/jpeg';
import { LEVELS } from '../../utils/printing';
import { greyOf } from '../measure/grey';
import { colourShareOf, paletteFor } from '../measure/tones';
import { pixelsOf } from './canvas';
import { greyPng } from './greyPng';

// At its best a picture keeps any colour but a speck. To save room, a logo or a coloured heading may turn grey.
const COLOUR_THAT_MAY_GO = [0.001, 0.03, 0.08];

export async function asJpeg(canvas, quality) {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  const bytes = withoutMetadata(new Uint8Array(await blob.arrayBuffer()));
  return { type: 'jpeg', bytes, width: canvas.width, height: canvas.height };
}

/** For a drawn page: a JPEG, or a PNG of a few greys where that is smaller. */
export async function asSmallest(canvas, quality, level) {
  const jpeg = await asJpeg(canvas, quality);
  const pixels = pixelsOf(canvas);
  if (colourShareOf(pixels) > COLOUR_THAT_MAY_GO[level]) return jpeg;
  const grey = greyOf(pixels);
  const bytes = await greyPng(grey, paletteFor(grey, level === LEVELS - 1));
  return bytes.length < jpeg.bytes.length ? { ...jpeg, type: 'png', bytes } : jpeg;
}
