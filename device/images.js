import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { files, takeBytes } from './files';

const ALPHA_PROBE_WIDTH = 48;

async function render(source, { rotation, crop, width } = {}) {
  const context = ImageManipulator.manipulate(source);
  try {
    if (rotation) context.rotate(rotation);
    if (crop) context.crop({ originX: 0, originY: crop.top, width: source.width, height: crop.height });
    if (width) context.resize({ width });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

const save = async (image, format, quality) =>
  takeBytes((await image.saveAsync({ format, compress: quality / 100 })).uri);

/** Most screenshots have an alpha channel that they never use, so look at the pixels of a tiny copy. */
async function hasTransparency(image) {
  const { decode, toRGBA8 } = require('@cantoo/pdf-lib/upng');
  const probe = await render(image, {
    width: image.width > image.height * ALPHA_PROBE_WIDTH ? 0 : Math.min(image.width, ALPHA_PROBE_WIDTH),
  });
  const png = decode((await save(probe, SaveFormat.PNG, 100)).slice().buffer);
  probe.release();
  const pixels = new Uint8Array(toRGBA8(png)[0]);
  // Resizing can leave the outermost pixels partly clear, so they do not count.
  const isInside = (index, size) => size < 3 || (index > 0 && index < size - 1);
  return pixels.some(
    (value, at) =>
      at % 4 === 3 &&
      value < 250 &&
      isInside((at >> 2) % png.width, png.width) &&
      isInside(Math.floor((at >> 2) / png.width), png.height),
  );
}

const pictureOf = (image, format) => ({
  width: image.width,
  height: image.height,
  extension: format === SaveFormat.PNG ? 'png' : 'jpg',
  derive: async (changes) => pictureOf(await render(image, changes), format),
  encode: (quality) => save(image, format, quality),
  release: () => image.release(),
});

/**
 * Decodes an image, upright. One with clear areas stays PNG: the library cannot fill a background
 * on a phone, and as JPEG a signature on a clear ground turns solid black.
 */
export async function openPicture(path, mimeType) {
  const image = await render(await files.uriOf(path));
  const isClear = mimeType === 'image/png' && (await hasTransparency(image));
  return pictureOf(image, isClear ? SaveFormat.PNG : SaveFormat.JPEG);
}
