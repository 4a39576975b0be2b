import { range } from '../../utils/lists';
import { numbersFrom, pdfium } from './pdfium';

const SUBTYPE = { note: 1, link: 2, highlight: 9, popup: 16, widget: 20, redact: 28 };
// These lose nothing by having no appearance of their own.
const NEVER_MISSED = [SUBTYPE.link, SUBTYPE.popup, SUBTYPE.widget, SUBTYPE.redact];
// PDFium draws notes, squares, circles, ink and the four kinds of text markup by itself.
const DRAWN_UNAIDED = [SUBTYPE.note, 5, 6, SUBTYPE.highlight, 10, 11, 12, 15];
const HIDDEN = 2;
const NOT_ON_SCREEN = 32;

const subtypeOf = (annotation) => pdfium.FPDFAnnot_GetSubtype(annotation);
const isShown = (annotation) => !(pdfium.FPDFAnnot_GetFlags(annotation) & (HIDDEN | NOT_ON_SCREEN));
const hide = (annotation) => pdfium.FPDFAnnot_SetFlags(annotation, HIDDEN);

async function withAnnotations(handle, work) {
  const all = range(pdfium.FPDFPage_GetAnnotCount(handle)).map((index) =>
    pdfium.FPDFPage_GetAnnot(handle, index),
  );
  try {
    return await work(all);
  } finally {
    all.forEach((annotation) => pdfium.FPDFPage_CloseAnnot(annotation));
  }
}

function rectanglesOf(annotation) {
  const quads = range(pdfium.FPDFAnnot_CountAttachmentPoints(annotation)).map((index) =>
    numbersFrom(Float32Array, 8, (quad) => pdfium.FPDFAnnot_GetAttachmentPoints(annotation, index, quad)),
  );
  if (!quads.length)
    return [numbersFrom(Float32Array, 4, (rect) => pdfium.FPDFAnnot_GetRect(annotation, rect))];
  return quads.map((quad) => {
    const [xs, ys] = [0, 1].map((axis) => quad.filter((_, index) => index % 2 === axis));
    return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
  });
}

function ensureAppearance(annotation) {
  if ([...NEVER_MISSED, ...DRAWN_UNAIDED].includes(subtypeOf(annotation))) return true;
  const hasAppearance = () => pdfium.FPDFAnnot_HasKey(annotation, 'AP');
  return hasAppearance() || (pdfium.EPDFAnnot_GenerateAppearance(annotation) && hasAppearance());
}

/**
 * Makes a page's annotations draw as a reader shows them. Returns the boxes of Redact marks that were never
 * applied, which are treated as black-outs, and how many marks cannot be drawn.
 */
export const settleAnnotations = (handle, place, isOnHiddenLayer) =>
  withAnnotations(handle, async (all) => {
    for (const [index, annotation] of all.entries())
      if (pdfium.FPDFAnnot_HasKey(annotation, 'OC') && (await isOnHiddenLayer(index))) hide(annotation);
    return {
      redactions: all
        .filter((annotation) => subtypeOf(annotation) === SUBTYPE.redact)
        .flatMap(rectanglesOf)
        .map((rectangle) => place(...rectangle)),
      undrawnMarks: all.filter((annotation) => isShown(annotation) && !ensureAppearance(annotation)).length,
    };
  });

/** A highlighter tints the letters under it, which would spoil a drawing that tells them apart by colour. */
export const withoutHighlights = (handle, draw) =>
  withAnnotations(handle, (all) => {
    const highlights = all.filter((annotation) => subtypeOf(annotation) === SUBTYPE.highlight);
    const flags = highlights.map((annotation) => pdfium.FPDFAnnot_GetFlags(annotation));
    highlights.forEach(hide);
    const drawing = draw();
    highlights.forEach((annotation, index) => pdfium.FPDFAnnot_SetFlags(annotation, flags[index]));
    return drawing;
  });
