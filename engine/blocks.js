// A PDF reaches the engine in blocks, as they are needed.
import { range } from '../utils/lists';

export const BLOCK_BYTES = 32 * 1024;
/** The most that crosses to a WebView in one message. */
export const PIECE_BYTES = 24 * BLOCK_BYTES;

export function blocksUnder(position, length) {
  const first = Math.floor(position / BLOCK_BYTES);
  return range(Math.ceil((position + length) / BLOCK_BYTES) - first).map((index) => first + index);
}

export const splitIntoBlocks = (bytes) =>
  blocksUnder(0, bytes.length).map((index) => bytes.subarray(index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES));
