import {
  arrayAsString,
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFRawStream,
  PDFStream,
} from '@cantoo/pdf-lib';

import { withoutMetadata } from '../../utils/jpeg';
import { name } from './documents';

export const decoded = (stream) =>
  stream instanceof PDFRawStream ? decodePDFRawStream(stream).decode() : stream.getUnencodedContents();

function filtersOf({ dict }) {
  const filter = dict.lookup(name('Filter'));
  return filter instanceof PDFArray ? filter.asArray().map((_, index) => filter.lookup(index)) : [filter];
}

export const isJpeg = (object) =>
  object instanceof PDFRawStream && filtersOf(object).at(-1) === name('DCTDecode');

function stripJpeg(stream) {
  const wrappers = filtersOf(stream).slice(0, -1);
  if (wrappers.length) {
    stream.dict.set(name('Filter'), stream.dict.context.obj(wrappers));
    stream.updateContents(decoded(stream));
    stream.dict.set(name('Filter'), name('DCTDecode'));
    stream.dict.delete(name('DecodeParms'));
  }
  stream.updateContents(withoutMetadata(stream.contents));
}

/** The drawing instructions of a form, a tiling pattern or a Type 3 font; none for other objects. */
function programsOf(object, dict) {
  if (dict.lookup(name('Subtype')) === name('Type3')) {
    return dict
      .lookup(name('CharProcs'))
      .values()
      .map((ref) => dict.context.lookup(ref));
  }
  const draws = dict.lookup(name('Subtype')) === name('Form') || dict.has(name('PaintType'));
  return object instanceof PDFStream && draws ? [object] : [];
}

function resourcesUsedBy(programs, resources) {
  const text = programs.map((program) => arrayAsString(decoded(program))).join('\n');
  const used = new Set([...new Set(text.match(/\/[^\s/[\]<>(){}%]+/g))].map((token) => name(token.slice(1))));
  const kept = resources.clone();
  for (const kind of ['XObject', 'Pattern', 'Shading', 'Font', 'ExtGState', 'Properties'].map(name)) {
    const entries = resources.lookupMaybe(kind, PDFDict)?.entries();
    if (entries)
      kept.set(
        kind,
        PDFDict.fromMapWithContext(new Map(entries.filter(([key]) => used.has(key))), resources.context),
      );
  }
  return kept;
}

/**
 * A function that removes, from a form and all that it refers to, whatever describes rather than draws.
 * Many writers give every page one shared list of images, so `dropUnused` is what keeps left-out pages out.
 */
export function createScrubber(context, { dropUnused }) {
  const seen = new Set();
  return function scrub(reference, inherited) {
    const object = context.lookup(reference);
    if (seen.has(object)) return;
    if (object instanceof PDFArray) {
      seen.add(object);
      object.asArray().forEach((entry) => scrub(entry, inherited));
    }
    const dict = object instanceof PDFStream ? object.dict : object;
    if (!(dict instanceof PDFDict)) return;
    seen.add(object);
    ['Metadata', 'PieceInfo', 'PTEX.FileName', 'PTEX.InfoDict', 'AF'].forEach((key) =>
      dict.delete(name(key)),
    );
    if (isJpeg(object)) stripJpeg(object);
    const programs = dropUnused ? programsOf(object, dict) : [];
    const resources = (programs.length && dict.lookupMaybe(name('Resources'), PDFDict)) || inherited;
    if (programs.length && resources) dict.set(name('Resources'), resourcesUsedBy(programs, resources));
    dict.values().forEach((entry) => scrub(entry, resources));
  };
}
