// PDFium has only Latin fonts, and silently skips other letters whose font is not in the file.
import { WHOLE, within } from '../../utils/boxes';
import { contextOf, scaled, shrinkToFitCanvas } from '../pixels/canvas';
import { drawPage } from './drawing';
import { cellOf, colourCode, colourOf, isDrawn, lettersIn, withTextOf } from './letters';
import { numbersFrom, pdfium, withText } from './pdfium';

const LAST_LATIN_1 = 0xff;
const OTHER_BUILT_IN = /[\sŒœŠšŸŽžŁłıƒˆ-˝–—‘’‚“”„†‡•…‰‹›⁄€™−ﬁﬂ]/;
const SYMBOLIC_FONTS = /Symbol|Dingbats/i;
const FILL_AND_STROKE = 2;
const PROBE_SCALE = 2;

function lacksGlyph({ code, object }) {
  if (!object || code <= LAST_LATIN_1 || OTHER_BUILT_IN.test(String.fromCodePoint(code))) return false;
  const font = pdfium.FPDFTextObj_GetFont(object);
  if (pdfium.FPDFFont_GetIsEmbedded(font)) return false;
  const name = numbersFrom(Uint8Array, 64, (at) => pdfium.FPDFFont_GetBaseFontName(font, at, 64));
  return !SYMBOLIC_FONTS.test(String.fromCharCode(...name)) && isDrawn(object);
}

function lengthOf(object) {
  const [left, bottom, right, top] = numbersFrom(Float32Array, 4, (...sides) =>
    pdfium.FPDFPageObj_GetBounds(object, ...sides),
  );
  return Math.max(right - left, top - bottom);
}

/** Turns a text object into a solid bar of the same length, which keeps its layer, clip and place in the pile. */
function turnIntoBar(object) {
  const setLetters = (count) => withText('H'.repeat(count), (at) => pdfium.FPDFText_SetText(object, at));
  const length = lengthOf(object);
  setLetters(10);
  const advance = lengthOf(object) / 10;
  // The length leaves out the last letter, which has no outline.
  setLetters(Math.min(1000, (Math.ceil(length / advance) || 0) + 2));
  pdfium.FPDFTextObj_SetTextRenderMode(object, FILL_AND_STROKE);
  pdfium.FPDFPageObj_SetStrokeWidth(object, advance * 0.8);
}

function describe(text, letter, place, pageTurn) {
  const [red, green, blue] = colourOf(text, letter);
  return {
    ...letter,
    box: cellOf(text, letter, place),
    colour: (red << 16) | (green << 8) | blue,
    angle: pdfium.FPDFText_GetCharAngle(text, letter.index) + (pageTurn * Math.PI) / 2,
  };
}

/**
 * The letters that the WebView's fonts must supply, and whether any is left undrawn. Painting them over the page
 * would uncover hidden ones, so a spare copy of the page first shows which of them nothing hides.
 */
export function findMissingGlyphs(page) {
  const missingIn = (text) => lettersIn(text).filter(lacksGlyph);
  if (!withTextOf(page.handle, missingIn).length) return { glyphs: [], hasUndrawnText: false };
  return page.withSpare((handle) => {
    const pageTurn = pdfium.FPDFPage_GetRotation(handle);
    const missing = withTextOf(handle, (text) =>
      missingIn(text).map((letter) => describe(text, letter, page.place, pageTurn)),
    );
    new Set(missing.map(({ object }) => object)).forEach(turnIntoBar);
    const pixelTestFor = colourCode(missing);
    const size = scaled(page, PROBE_SCALE * shrinkToFitCanvas(scaled(page, PROBE_SCALE)));
    const probe = new Uint32Array(drawPage({ handle }, WHOLE, size).data.buffer);
    const glyphs = missing.filter(({ box, object }) => {
      const x = Math.floor((box.x + box.width / 2) * size.width);
      const y = Math.floor((box.y + box.height / 2) * size.height);
      return x >= 0 && x < size.width && pixelTestFor({ object })(probe[y * size.width + x]);
    });
    return { glyphs, hasUndrawnText: glyphs.length < missing.length };
  });
}

export function paintGlyphs(canvas, region, glyphs) {
  const context = contextOf(canvas);
  Object.assign(context, { textAlign: 'center', textBaseline: 'middle' });
  for (const { code, box, colour, angle } of glyphs) {
    const cell = within(box, region);
    const [width, height] = [cell.width * canvas.width, cell.height * canvas.height];
    const [advance, lineHeight] = Math.abs(Math.sin(angle)) > 0.7 ? [height, width] : [width, height];
    context.translate(cell.x * canvas.width + width / 2, cell.y * canvas.height + height / 2);
    context.rotate(angle);
    context.font = `${Math.min(lineHeight * 0.9, advance * 2)}px sans-serif`;
    context.fillStyle = `#${colour.toString(16).padStart(6, '0')}`;
    context.fillText(String.fromCodePoint(code), 0, 0, advance);
    context.resetTransform();
  }
}
