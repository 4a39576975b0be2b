import { buf as crc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import { cutShort, foreign } from '../../services/export/archiveProblems';
import { Problem } from '../../utils/problem';

// fflate's streaming reader finds an entry's end by searching for signatures, which a PDF's bytes may hold.
// So entries are found through the directory at the archive's end, as the format intends.
const SIGNATURES = {
  entry: 0x04034b50,
  listing: 0x02014b50,
  end: 0x06054b50,
  end64: 0x06064b50,
  locator64: 0x07064b50,
};
const [STORED, DEFLATED] = [0, 8];
const ENCRYPTED = 1;
const IN_ZIP64 = 0xffffffff;
const LONGEST_END = 20 + 22 + 0xffff;
const MAX_DIRECTORY_BYTES = 64_000_000;
const READ_BYTES = 256 * 1024;
// Deflate can grow a thousandfold, so it is fed little at a time.
const INFLATE_BYTES = 32 * 1024;

function numbersIn(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const within = (at, width) => {
    if (at < 0 || at + width > bytes.length) throw cutShort();
    return at;
  };
  const u16 = (at) => view.getUint16(within(at, 2), true);
  const u32 = (at) => view.getUint32(within(at, 4), true);
  return { u16, u32, u64: (at) => u32(at) + u32(at + 4) * 2 ** 32 };
}

async function readExactly({ size, read }, from, length) {
  if (from + length > size) throw cutShort();
  return read(from, length);
}

async function findDirectory(archive) {
  const tail = await readExactly(
    archive,
    Math.max(0, archive.size - LONGEST_END),
    Math.min(archive.size, LONGEST_END),
  );
  const { u32, u64 } = numbersIn(tail);
  let end = tail.length - 22;
  while (end >= 0 && u32(end) !== SIGNATURES.end) end -= 1;
  if (end < 0) {
    const isZip = archive.size >= 4 && numbersIn(await archive.read(0, 4)).u32(0) === SIGNATURES.entry;
    throw isZip ? cutShort() : foreign();
  }
  if (end < 20 || u32(end - 20) !== SIGNATURES.locator64)
    return { length: u32(end + 12), from: u32(end + 16) };
  const end64 = numbersIn(await readExactly(archive, u64(end - 12), 56));
  if (end64.u32(0) !== SIGNATURES.end64) throw cutShort();
  return { length: end64.u64(40), from: end64.u64(48) };
}

/** Sizes and offsets too large for their place stand in an extra field, in this order. */
function widened(numbers, { u16, u64 }, extraFrom, extraEnd) {
  let at = extraFrom;
  while (at < extraEnd && u16(at) !== 1) at += 4 + u16(at + 2);
  at -= 4;
  return numbers.map((number) => (number === IN_ZIP64 ? u64((at += 8)) : number));
}

async function* unpack(archive, { offset, packedSize, size, crc, method }) {
  const { u16, u32 } = numbersIn(await readExactly(archive, offset, 30));
  if (u32(0) !== SIGNATURES.entry) throw cutShort();
  const start = offset + 30 + u16(26) + u16(28);
  const ready = [];
  const inflater = new Inflate((chunk) => ready.push(chunk));
  let [length, checksum] = [0, 0];
  for (let done = 0; done < packedSize; done += READ_BYTES) {
    const packed = await readExactly(archive, start + done, Math.min(READ_BYTES, packedSize - done));
    for (let at = 0; at < packed.length; at += INFLATE_BYTES) {
      const piece = packed.subarray(at, at + INFLATE_BYTES);
      try {
        if (method === STORED) ready.push(piece);
        else inflater.push(piece, done + at + piece.length === packedSize);
      } catch {
        throw cutShort();
      }
      for (const chunk of ready.splice(0).filter((each) => each.length)) {
        if ((length += chunk.length) > size) throw cutShort();
        checksum = crc32(chunk, checksum);
        yield chunk;
      }
    }
  }
  if (length !== size || checksum >>> 0 !== crc) throw cutShort();
}

/**
 * The entries of an archive of `{ size, read(from, length) }`, as `{ name, size, chunks() }`.
 * Reading an entry fails unless it has exactly the size and checksum that the directory states.
 */
export async function readZip(archive) {
  const { from, length } = await findDirectory(archive);
  if (length > MAX_DIRECTORY_BYTES) throw foreign();
  const directory = await readExactly(archive, from, length);
  const numbers = numbersIn(directory);
  const { u16, u32 } = numbers;
  const entries = [];
  for (let at = 0; at < length;) {
    if (u32(at) !== SIGNATURES.listing) throw cutShort();
    const [method, crc] = [u16(at + 10), u32(at + 16)];
    if (u16(at + 8) & ENCRYPTED || ![STORED, DEFLATED].includes(method))
      throw new Problem(
        'It has a password, or an unusual compression. Unpack it on a computer and zip it again plainly.',
      );
    const extraFrom = at + 46 + u16(at + 28);
    const extraEnd = extraFrom + u16(at + 30);
    const [size, packedSize, offset] = widened(
      [u32(at + 24), u32(at + 20), u32(at + 42)],
      numbers,
      extraFrom,
      extraEnd,
    );
    entries.push({
      name: strFromU8(directory.subarray(at + 46, extraFrom)),
      size,
      chunks: () => unpack(archive, { offset, packedSize, size, crc, method }),
    });
    at = extraEnd + u16(at + 32);
  }
  return entries;
}
