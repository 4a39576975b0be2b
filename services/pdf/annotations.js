import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFDropdown,
  PDFStream,
  PDFTextField,
  StandardFonts,
} from '@cantoo/pdf-lib';

import { name } from './documents';
import { boundsOf, hasArea, matrixOnto, numbersOf } from './geometry';

const HIDDEN_OR_NO_VIEW = 0b100010;
const NOT_MARKS = [name('Link'), name('Popup')];

function textOf(field) {
  if (field instanceof PDFTextField) return field.getText() ?? '';
  return field instanceof PDFDropdown ? field.getSelected().join('') : '';
}

/** Draws filled fields that a viewer would draw by itself. Returns how many could not be drawn. */
export async function drawFormFields(pdf) {
  const form = pdf.catalog.AcroForm();
  if (!form) return 0;
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const drawable = new Set([...font.getCharacterSet(), 9, 10, 13]);
  const areStale = form.lookup(name('NeedAppearances')) === PDFBool.True;
  let undrawn = 0;
  for (const field of pdf.getForm().getFields()) {
    try {
      const text = textOf(field);
      const isMissing = field.needsAppearancesUpdate();
      // Helvetica would print "?" for letters that it lacks, which is worse than saying so.
      if ([...text].some((letter) => !drawable.has(letter.codePointAt(0)))) undrawn += Number(isMissing);
      else if (isMissing || (areStale && text)) field.defaultUpdateAppearances(font);
    } catch {
      undrawn += 1;
    }
  }
  await pdf.flush();
  return undrawn;
}

function appearanceOf(annotation) {
  const normal = annotation.lookupMaybe(name('AP'), PDFDict)?.lookup(name('N'));
  const chosen =
    normal instanceof PDFDict ? normal.lookup(annotation.lookup(name('AS')) ?? name('Off')) : normal;
  return chosen instanceof PDFStream ? chosen : undefined;
}

const isVisibleMark = (annotation) =>
  annotation instanceof PDFDict &&
  !NOT_MARKS.includes(annotation.lookup(name('Subtype'))) &&
  !((annotation.lookup(name('F'))?.asNumber() ?? 0) & HIDDEN_OR_NO_VIEW);

/** A page's stamps, notes and field values as forms to paint, and the count of those with nothing to paint. */
export function marksOn(page) {
  const annotations = (page.node.Annots()?.asArray() ?? [])
    .map((ref) => page.doc.context.lookup(ref))
    .filter(isVisibleMark);
  const marks = [];
  let undrawn = 0;
  for (const annotation of annotations) {
    const form = appearanceOf(annotation);
    const numbers = (dict, key) => numbersOf(dict?.lookupMaybe(name(key), PDFArray));
    const [box, rect] = [numbers(form?.dict, 'BBox'), numbers(annotation, 'Rect')];
    if (!box || !rect) {
      undrawn += Number(annotation.lookup(name('Subtype')) !== name('Widget'));
      continue;
    }
    const bounds = boundsOf(box, numbers(form.dict, 'Matrix'));
    form.dict.set(name('Subtype'), name('Form'));
    if (hasArea(bounds)) marks.push({ form, matrix: matrixOnto(bounds, boundsOf(rect)) });
  }
  return { marks, undrawn };
}
