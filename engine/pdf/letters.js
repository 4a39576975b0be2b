import { intersection } from '../../utils/boxes';
import { range } from '../../utils/lists';
import { numbersFrom, pdfium } from './pdfium';

const SPACE = 32;
const INVISIBLE = 3;

/** A scanner lays its own reading over a scan, as text that is never drawn. */
export const isDrawn = (object) => pdfium.FPDFTextObj_GetTextRenderMode(object) !== INVISIBLE;

export function withTextOf(handle, work) {
  const text = pdfium.FPDFText_LoadPage(handle);
  try {
    return work(text);
  } finally {
    pdfium.FPDFText_ClosePage(text);
  }
}

/** Every character that the page holds, seen or not, with the object that draws it. */
export const lettersIn = (text) =>
  range(pdfium.FPDFText_CountChars(text)).map((index) => ({
    index,
    code: pdfium.FPDFText_GetUnicode(text, index),
    object: pdfium.FPDFText_GetTextObject(text, index),
  }));

/** The letter's cell: as wide as its advance, and as tall as its font. */
export const cellOf = (text, { index }, place) =>
  place(...numbersFrom(Float32Array, 4, (rect) => pdfium.FPDFText_GetLooseCharBox(text, index, rect)));

export function inkBoxOf(text, { index }, place) {
  const [left, right, bottom, top] = numbersFrom(Float64Array, 4, (...sides) =>
    pdfium.FPDFText_GetCharBox(text, index, ...sides),
  );
  return place(left, top, right, bottom);
}

/** As red, green and blue. */
export const colourOf = (text, { index }) =>
  numbersFrom(Uint32Array, 4, (...channels) => pdfium.FPDFText_GetFillColor(text, index, ...channels)).slice(
    0,
    3,
  );

/** The type size of each letter that is drawn inside a region, in points. */
export const typeSizesIn = (handle, region, place) =>
  withTextOf(handle, (text) =>
    lettersIn(text)
      .filter(({ code, object }) => object && code > SPACE && isDrawn(object))
      .filter((letter) => intersection(cellOf(text, letter, place), region))
      .map(({ index }) => {
        const [, , c, d] = numbersFrom(Float32Array, 6, (matrix) =>
          pdfium.FPDFText_GetMatrix(text, index, matrix),
        );
        return pdfium.FPDFText_GetFontSize(text, index) * Math.hypot(c, d);
      }),
  );

/**
 * Gives the object of each letter a colour of its own. For a letter, the function returned gives a test of
 * whether a pixel of the drawing, read as one number, was put there by that letter's object.
 */
export function colourCode(letters) {
  const objects = [...new Set(letters.map(({ object }) => object).filter(Boolean))];
  // Scattered, so that a picture on the page is unlikely to hold the same colour in the same place.
  const colours = new Map(objects.map((object, count) => [object, Math.imul(count + 1, 0x9e3779b1) >>> 8]));
  for (const [object, colour] of colours) {
    const channels = [colour & 255, (colour >> 8) & 255, colour >> 16, 255];
    pdfium.FPDFPageObj_SetFillColor(object, ...channels);
    pdfium.FPDFPageObj_SetStrokeColor(object, ...channels);
  }
  return ({ object }) => {
    const colour = colours.get(object);
    return (pixel) => (pixel & 0xffffff) === colour;
  };
}
