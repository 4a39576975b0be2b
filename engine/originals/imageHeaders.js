import { imageDimensionsFromData } from 'image-dimensions';

import { exifOf, isWholeJpeg } from '../../utils/jpeg';
import { damaged } from '../problems';

const ORIENTATION_TAG = 0x0112;
const UPRIGHT = 1;
const FIRST_SIDEWAYS_ORIENTATION = 5;
const LAST_ORIENTATION = 8;

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function pngChunks(bytes) {
  const chunks = new Map();
  for (let at = 8; at + 12 <= bytes.length;) {
    const end = at + 8 + viewOf(bytes).getUint32(at);
    chunks.set(String.fromCharCode(...bytes.subarray(at + 4, at + 8)), {
      at,
      end: end + 4,
      data: bytes.subarray(at + 8, end),
    });
    at = end + 4;
  }
  return chunks;
}

export function withoutPngExif(bytes) {
  const { at, end } = pngChunks(bytes).get('eXIf');
  return new Blob([bytes.subarray(0, at), bytes.subarray(end)]);
}

function orientationIn(exif) {
  if (!exif || exif.length < 8) return UPRIGHT;
  const view = viewOf(exif);
  const isLittleEndian = exif[0] === 0x49;
  const start = view.getUint32(4, isLittleEndian);
  if (start + 2 > exif.length) return UPRIGHT;
  const end = Math.min(exif.length, start + 2 + 12 * view.getUint16(start, isLittleEndian));
  for (let at = start + 2; at + 12 <= end; at += 12) {
    if (view.getUint16(at, isLittleEndian) === ORIENTATION_TAG) return view.getUint16(at + 8, isLittleEndian);
  }
  return UPRIGHT;
}

/** The type and upright size, without decoding. Decoders draw half of a cut-off file in silence, so its ending is checked. */
export function headerOf(bytes) {
  const { type, width, height } = imageDimensionsFromData(bytes) ?? {};
  const chunks = type === 'png' && pngChunks(bytes);
  if (!width || !height || !(chunks ? chunks.has('IEND') : isWholeJpeg(bytes))) throw damaged();
  const orientation = orientationIn(chunks ? chunks.get('eXIf')?.data : exifOf(bytes));
  const isSideways = orientation >= FIRST_SIDEWAYS_ORIENTATION && orientation <= LAST_ORIENTATION;
  return { type, orientation, size: isSideways ? { width: height, height: width } : { width, height } };
}
