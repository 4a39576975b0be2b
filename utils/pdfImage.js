import { imageDimensionsFromData } from 'image-dimensions';

// The page engine's PNGs hold a header, one block of data and an end, so each is at a known place.
const PNG = { bitDepth: 24, dataStart: 41, afterData: 16 };

/** A picture from the page engine as a PDF image object, with its compressed bytes unchanged. */
export function pdfImageOf(bytes) {
  const { type, width, height } = imageDimensionsFromData(bytes);
  const image = { Type: 'XObject', Subtype: 'Image', Width: width, Height: height };
  if (type === 'jpeg') {
    return {
      dictionary: { ...image, ColorSpace: 'DeviceRGB', BitsPerComponent: 8, Filter: 'DCTDecode' },
      stream: bytes,
    };
  }
  const BitsPerComponent = bytes[PNG.bitDepth];
  return {
    dictionary: {
      ...image,
      ColorSpace: 'DeviceGray',
      BitsPerComponent,
      Filter: 'FlateDecode',
      DecodeParms: { Predictor: 15, Colors: 1, BitsPerComponent, Columns: width },
    },
    stream: bytes.subarray(PNG.dataStart, -PNG.afterData),
  };
}
