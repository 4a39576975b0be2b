import { decodeFromBase64, PDFHexString, PDFString } from '@cantoo/pdf-lib';

import { batchesWithin, sum } from './lists';

const SYMBOLIC = 4;
const MOST_IN_A_BLOCK = 100;

const hex = (number) => number.toString(16).padStart(4, '0');

function unicodeMap(letters) {
  const pairs = [...letters].map((letter, index) => `<${hex(index + 1)}><${hex(letter.charCodeAt(0))}>`);
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000><ffff> endcodespacerange',
    ...batchesWithin(pairs, MOST_IN_A_BLOCK, () => 1).map(
      (block) => `${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`,
    ),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Embeds a face that scripts/printFaces.mjs has cut. Its glyphs are numbered from 1, in its letters' order. */
export function embedFace(context, face) {
  const { letters, widths } = face;
  const BaseFont = `PACKET+${face.name}`;
  const program = context.stream(decodeFromBase64(face.program), {
    Filter: 'FlateDecode',
    Length1: face.programLength,
  });
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: BaseFont,
    Flags: SYMBOLIC,
    FontBBox: face.bounds,
    ItalicAngle: 0,
    Ascent: face.ascent,
    Descent: face.descent,
    CapHeight: face.capHeight,
    StemV: 0,
    FontFile2: context.register(program),
  });
  const glyphs = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
    CIDToGIDMap: 'Identity',
    FontDescriptor: context.register(descriptor),
    W: [1, widths],
  });
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont,
    Encoding: 'Identity-H',
    DescendantFonts: [context.register(glyphs)],
    ToUnicode: context.register(context.stream(unicodeMap(letters))),
  });
  const placesOf = (text) => [...text].map((letter) => letters.indexOf(letter));
  return {
    ref: context.register(font),
    has: (text) => !placesOf(text).includes(-1),
    widthOf: (text, size) => (sum(placesOf(text), (place) => widths[place]) * size) / 1000,
    encode: (text) =>
      PDFHexString.of(
        placesOf(text)
          .map((place) => hex(place + 1))
          .join(''),
      ),
  };
}
