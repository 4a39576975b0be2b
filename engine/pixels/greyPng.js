import { buf as crcOf } from 'crc-32';

import { joinBytes } from '../../utils/bytes';
import { greyByRows, rowOf } from '../measure/grey';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

const bigEndian = (number) => [24, 16, 8, 0].map((shift) => (number >>> shift) & 255);

function chunk(name, data) {
  const type = new TextEncoder().encode(name);
  return [bigEndian(data.length), type, data, bigEndian(crcOf(data, crcOf(type)))];
}

/** A row starts with a zero, PNG's mark for "not filtered". */
function pack(packed, greys, { bits, table }) {
  for (let x = 0, bit = 0; x < greys.length; x += 1, bit += bits)
    packed[1 + (bit >> 3)] |= table[greys[x]] << (8 - bits - (bit & 7));
}

const packedRows = (grey, palette) =>
  greyByRows(1 + Math.ceil((grey.width * palette.bits) / 8), grey.height, (packed, y) =>
    pack(packed, rowOf(grey, y), palette),
  ).data;

/** A canvas writes only full-colour PNGs, which are several times larger. */
export async function greyPng(grey, palette) {
  const rows = new Response(packedRows(grey, palette)).body.pipeThrough(new CompressionStream('deflate'));
  const header = Uint8Array.of(...bigEndian(grey.width), ...bigEndian(grey.height), palette.bits, 0, 0, 0, 0);
  const data = new Uint8Array(await new Response(rows).arrayBuffer());
  const chunks = [chunk('IHDR', header), chunk('IDAT', data), chunk('IEND', new Uint8Array())];
  return joinBytes([SIGNATURE, ...chunks.flat()]);
}
