import { Zip, ZipDeflate } from 'fflate';

// Marked as made on DOS, which is the default, non-Latin names come out garbled from Info-ZIP's unzip.
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

/**
 * Streams entries of `{ name, chunks() }` into `write`, holding one chunk at a time.
 * Level 0 skips compression, which PDFs and photos do not need, yet unlike a stored entry
 * with a trailing size it opens in every unzip tool.
 */
export async function writeZip(entries, write, afterChunk) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });
  for (const { name, chunks } of entries) {
    const entry = Object.assign(new ZipDeflate(name, { level: 0 }), UNIX_FILE);
    zip.add(entry);
    for await (const chunk of chunks()) {
      entry.push(chunk);
      await afterChunk(chunk.length);
    }
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
}
