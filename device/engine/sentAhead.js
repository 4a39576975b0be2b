import { PIECE_BYTES } from '../../engine/blocks';

const PDF_START = '%PDF-';

/** How much of a file goes ahead of its first job. The engine asks for more of a PDF as it reads. */
export async function bytesSentAhead(size, readAt) {
  if (size <= PIECE_BYTES) return size;
  return String.fromCharCode(...(await readAt(0, PDF_START.length))) === PDF_START ? PIECE_BYTES : size;
}
