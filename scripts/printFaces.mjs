// Cuts the letters that PDFs need out of Arimo, which has Helvetica's widths. PDF/A wants every font
// embedded, and the font library cannot run on a phone, so the cutting is done here once.
import { readFileSync, writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import { create } from '@cantoo/fontkit';

const between = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

const FOOTER = `${between(0x20, 0x7e)}—·`;
const WESTERN = `${between(0x20, 0x7e)}${between(0xa1, 0xac)}${between(0xae, 0xff)}ŒœŠšŽžŸ–—‘’‚“”„•…€™−`;

function cut(weight, letters) {
  const font = create(readFileSync(`node_modules/@expo-google-fonts/arimo/${weight}/Arimo_${weight}.ttf`));
  const inThousandths = (units) => Math.round((units * 1000) / font.unitsPerEm);
  const subset = font.createSubset();
  const glyphs = [...letters].map((letter) => font.glyphForCodePoint(letter.codePointAt(0)));
  glyphs.forEach((glyph, index) => {
    if (subset.includeGlyph(glyph) !== index + 1)
      throw new Error(`no glyph of its own for ${letters[index]}`);
  });
  const program = subset.encode();
  const { minX, minY, maxX, maxY } = font.bbox;
  return {
    name: font.postscriptName,
    letters,
    widths: glyphs.map(({ advanceWidth }) => inThousandths(advanceWidth)),
    bounds: [minX, minY, maxX, maxY].map(inThousandths),
    ascent: inThousandths(font.ascent),
    descent: inThousandths(font.descent),
    capHeight: inThousandths(font.capHeight),
    programLength: program.length,
    program: deflateSync(program, { level: 9 }).toString('base64'),
  };
}

const write = (path, value) => writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`);

write('services/pdf/footerFace.json', cut('400Regular', FOOTER));
write('device/webPrinter/faces.json', [cut('400Regular', WESTERN), cut('700Bold', WESTERN)]);
