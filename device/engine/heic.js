import { damaged } from '../../engine/problems';

const HEADER_BYTES = 16;
const MOST_BOXES = 64;

const typeOf = (header) => String.fromCharCode(...header.subarray(4, 8));

/**
 * Whether a file is a HEIC, given a way to read a few of its bytes. Decoders fill in the rest of a cut-off one
 * without complaint, so each of its boxes must end inside the file.
 */
export async function isWholeHeic(size, readAt) {
  for (let at = 0, count = 0; at + HEADER_BYTES <= size && count < MOST_BOXES; count += 1) {
    const header = await readAt(at, HEADER_BYTES);
    if (!at && typeOf(header) !== 'ftyp') return false;
    const view = new DataView(header.buffer, header.byteOffset);
    // A length of 1 means that a longer one follows, and 0 that the box runs to the end.
    const length = view.getUint32(0) === 1 ? view.getUint32(12) : view.getUint32(0) || size - at;
    at += length;
    if (at > size) break;
    // Some phones append data of their own after the picture's.
    if (typeOf(header) === 'mdat') return true;
  }
  if (size < HEADER_BYTES) return false;
  throw damaged();
}
