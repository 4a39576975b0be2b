// Files of each kind that has tripped a renderer, made afresh for the engine's tests.
import { PDFDocument, PDFName, PDFString, StandardFonts } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import { photo } from '../support/makeFiles.mjs';

const svg = (width, height, body) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Liberation Sans, Arial">${body}</svg>`,
  );

export const drawn = (width, height, body) =>
  sharp(svg(width, height, `<rect width="100%" height="100%" fill="white"/>${body}`));

export const textLines = (
  count,
  { x = 40, y = 60, size = 16, text = (n) => `Order ${1000 + n} was delivered to the front door` } = {},
) =>
  Array.from(
    { length: count },
    (_, n) => `<text x="${x}" y="${y + n * size * 1.6}" font-size="${size}">${text(n)}</text>`,
  ).join('');

/** A long receipt in uneven light, lying a little askew on a table. */
export async function photographedReceipt() {
  const light =
    '<linearGradient id="light" y2="1"><stop stop-color="#eee"/><stop offset="1" stop-color="#999"/></linearGradient>';
  const paper = `<rect x="120" y="90" width="660" height="2500" fill="url(#light)" opacity="0.96"/>`;
  const lines = textLines(45, {
    x: 150,
    y: 180,
    size: 30,
    text: (n) => `Walnut organizer number ${n} USD 24.90`,
  });
  return sharp(await photo({ width: 900, height: 2700 })).composite([
    { input: svg(900, 2700, `${light}<g transform="rotate(2 450 1350)">${paper}${lines}</g>`) },
  ]);
}

export const line = (text, y, more = '') => `BT /F 14 Tf ${more} 60 ${y} Td (${text}) Tj ET`;
export const japanese = (text, y) =>
  `BT /J 14 Tf 60 ${y} Td <${Buffer.from(text, 'utf16le').swap16().toString('hex')}> Tj ET`;

/**
 * One page from its drawing instructions, with the fonts F and J (Japanese, not embedded) and the layers On and Off.
 * `change` may add to it.
 */
export async function pdfOf(content, change = () => {}, size = [612, 792]) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const add = (object) => context.register(context.obj(object));
  const page = pdf.addPage(size);
  const [on, off] = ['On', 'Off'].map((name) => add({ Type: 'OCG', Name: PDFString.of(name) }));
  const font = { Type: 'Font', BaseFont: 'HeiseiKakuGo-W5' };
  const descendant = {
    ...font,
    Subtype: 'CIDFontType0',
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1'), Supplement: 2 },
    FontDescriptor: add({
      Type: 'FontDescriptor',
      FontName: font.BaseFont,
      Flags: 4,
      Ascent: 880,
      Descent: -120,
      FontBBox: [0, -120, 1000, 880],
    }),
  };
  const Resources = {
    Font: {
      F: (await pdf.embedFont(StandardFonts.Helvetica)).ref,
      J: add({ ...font, Subtype: 'Type0', Encoding: 'UniJIS-UCS2-H', DescendantFonts: [add(descendant)] }),
    },
    Properties: { On: on, Off: off },
  };
  pdf.catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [on, off], D: { OFF: [off] } }));
  page.node.set(PDFName.of('Resources'), context.obj(Resources));
  page.node.addContentStream(context.register(context.flateStream(content)));

  /** `appearance` draws in the page's own coordinates. */
  function annotate({ appearance, ...entries }) {
    const form = () =>
      context.register(context.flateStream(appearance, { Subtype: 'Form', BBox: entries.Rect, Resources }));
    page.node.addAnnot(add({ Type: 'Annot', F: 4, ...entries, ...(appearance && { AP: { N: form() } }) }));
  }
  await change({ pdf, page, annotate, on, off, add });
  return pdf.save({ updateFieldAppearances: false });
}

/** A picture's pixels, with `at` for the colour at fractions across and down. */
export async function pixelsOf({ bytes }) {
  const { data, info } = await sharp(Buffer.from(bytes))
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixel = (index) => [...data.subarray(index * 3, index * 3 + 3)];
  return {
    ...info,
    at: (x, y) => pixel(Math.floor(y * info.height) * info.width + Math.floor(x * info.width)),
    count(matches) {
      let found = 0;
      for (let at = 0; at < data.length; at += 3)
        if (matches(data[at], data[at + 1], data[at + 2])) found += 1;
      return found;
    },
  };
}
