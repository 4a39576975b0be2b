import { PDFArray, PDFNumber } from '@cantoo/pdf-lib';

import { name } from './documents';
import { isJpeg } from './scrub';

const WORTH_SHRINKING_BYTES = 60_000;

/** Colours that survive being decoded and saved again as plain RGB. */
function hasPlainColors({ dict }) {
  const space = dict.lookup(name('ColorSpace'));
  const isProfile = space instanceof PDFArray && space.lookup(0) === name('ICCBased');
  const isGrayOrRgb = isProfile
    ? space.lookup(1).dict.lookup(name('N')).asNumber() <= 3
    : [name('DeviceRGB'), name('DeviceGray')].includes(space);
  const decode = dict.lookupMaybe(name('Decode'), PDFArray);
  const isInverted = decode && decode.lookup(0).asNumber() !== 0;
  return (
    isGrayOrRgb &&
    !isInverted &&
    !dict.has(name('Mask')) &&
    !dict.lookup(name('SMask'))?.dict?.has(name('Matte'))
  );
}

/** The heavy JPEGs inside a PDF, each with a way to swap in a smaller copy. */
export function scansIn(pdf) {
  const images = pdf.context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object.dict?.has?.(name('Width')));
  const softMasks = new Set(images.map(({ dict }) => dict.lookup(name('SMask'))));
  return images
    .filter(
      (image) =>
        isJpeg(image) &&
        image.contents.length > WORTH_SHRINKING_BYTES &&
        !softMasks.has(image) &&
        hasPlainColors(image),
    )
    .map((image) => ({
      bytes: image.contents,
      swapIfSmaller({ bytes, width, height }) {
        if (bytes.length >= image.contents.length) return;
        image.updateContents(bytes);
        image.dict.set(name('Width'), PDFNumber.of(width));
        image.dict.set(name('Height'), PDFNumber.of(height));
        image.dict.set(name('ColorSpace'), name('DeviceRGB'));
        image.dict.delete(name('Decode'));
        image.dict.delete(name('DecodeParms'));
      },
    }));
}
