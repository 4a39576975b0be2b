import { joinBytes } from './bytes';

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;
const EXIF = 0xe1;
// JFIF, the colour profile and Adobe's colour transform change how pixels look; other headers only describe them.
const NEEDED_HEADERS = { 0xe0: 'JFIF', 0xe2: 'ICC_', 0xee: 'Adob' };

function endOfScan(bytes, from) {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const next = bytes[at + 1];
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return bytes.length;
}

const nameOf = (segment) => String.fromCharCode(...segment.subarray(4, 8));

function isMetadata(segment) {
  const marker = segment[1];
  if (marker === COMMENT) return true;
  return marker >= 0xe0 && marker <= 0xef && nameOf(segment) !== NEEDED_HEADERS[marker];
}

function* segmentsOf(bytes) {
  yield bytes.subarray(0, 2);
  for (let at = bytes.indexOf(0xff, 2); at >= 0 && at + 1 < bytes.length;) {
    const marker = bytes[at + 1];
    let end = at + 1;
    if (marker === END_OF_IMAGE) return yield bytes.subarray(at, at + 2);
    if (marker !== 0xff) {
      end = at + 2 + ((bytes[at + 2] << 8) | bytes[at + 3]);
      if (marker === START_OF_SCAN) end = endOfScan(bytes, end);
      yield bytes.subarray(at, end);
    }
    at = bytes.indexOf(0xff, end);
  }
}

export const isWholeJpeg = (bytes) => [...segmentsOf(bytes)].at(-1)[1] === END_OF_IMAGE;

/** The same pixels without EXIF, XMP, comments or anything appended after the image. */
export const withoutMetadata = (bytes) =>
  joinBytes([...segmentsOf(bytes)].filter((segment) => !isMetadata(segment)));

/** The TIFF structure inside the EXIF header, if there is one. */
export function exifOf(bytes) {
  for (const segment of segmentsOf(bytes))
    if (segment[1] === EXIF && nameOf(segment) === 'Exif') return segment.subarray(10);
  return undefined;
}
