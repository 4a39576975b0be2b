import { PIECE_BYTES } from '../../engine/blocks';

const PDF_START = '%PDF-';
// Enough for a page scanned in colour at 300 dpi, so that the first page is drawn at the first try.
const FIRST_PAGE_BYTES = 2 * PIECE_BYTES;

/** How much of a file goes ahead of its first job. The engine asks for more of a PDF as it reads. */
export async function bytesSentAhead(size, readAt) {
  if (size <= FIRST_PAGE_BYTES) return size;
  return String.fromCharCode(...(await readAt(0, PDF_START.length))) === PDF_START ? FIRST_PAGE_BYTES : size;
}
