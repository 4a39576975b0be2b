import { buf as crc32 } from 'crc-32';
import { Zip } from 'fflate';

const DEFLATE = 8;
const BLOCK_BYTES = 0xffff;
// Marked as made on DOS, which is the default, non-Latin names come out garbled from Info-ZIP's unzip.
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

/** What stands before an uncompressed deflate block: whether it is the last, its length, and that inverted. */
const blockHeader = (length, isLast) =>
  Uint8Array.of(Number(isLast), length, length >> 8, ~length, ~length >> 8);

/**
 * Streams entries of `{ name, chunks() }` into `write`, holding one chunk at a time. PDFs and photos need no
 * compression, but some unzip tools refuse a streamed entry that is not deflate, so they go in as raw blocks.
 * fflate's own level 0 copies every byte in JavaScript, which is slow without a JIT.
 */
export async function writeZip(entries, write, afterChunk) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });
  for (const { name, chunks } of entries) {
    const entry = { filename: name, compression: DEFLATE, size: 0, crc: 0, ...UNIX_FILE };
    zip.add(entry);
    for await (const chunk of chunks()) {
      entry.size += chunk.length;
      entry.crc = crc32(chunk, entry.crc);
      for (let at = 0; at < chunk.length; at += BLOCK_BYTES) {
        const block = chunk.subarray(at, at + BLOCK_BYTES);
        entry.ondata(null, blockHeader(block.length, false), false);
        entry.ondata(null, block, false);
      }
      await afterChunk(chunk.length);
    }
    entry.ondata(null, blockHeader(0, true), true);
  }
  zip.end();
}
