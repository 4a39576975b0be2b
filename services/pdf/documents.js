import { ParseSpeeds, PDFArray, PDFDict, PDFDocument, PDFName, PDFObjectCopier } from '@cantoo/pdf-lib';

export const name = PDFName.of;

// The empty password opens bank-locked files. Ignoring encryption instead would lose their text silently.
export const loadPdf = (bytes) =>
  PDFDocument.load(bytes, { password: '', updateMetadata: false, parseSpeed: ParseSpeeds.Fast });

export const createPdf = () => PDFDocument.create({ updateMetadata: false });

// Object streams save a few kilobytes but cost a deflate in JavaScript, and some upload forms reject them.
export const savePdf = (pdf) =>
  pdf.save({ useObjectStreams: false, objectsPerTick: 500, updateFieldAppearances: false });

const listIn = (dict, key) => dict?.lookupMaybe(name(key), PDFArray)?.asArray() ?? [];

/** Without its layer settings, a PDF's hidden layers would print. */
function carryLayers(source, target, copy) {
  const layers = source.catalog.lookupMaybe(name('OCProperties'), PDFDict);
  if (!layers) return;
  const all = listIn(layers, 'OCGs');
  const view = layers.lookupMaybe(name('D'), PDFDict);
  const startsOff = view?.lookup(name('BaseState')) === name('OFF');
  const hidden = startsOff ? all.filter((layer) => !listIn(view, 'ON').includes(layer)) : listIn(view, 'OFF');
  const earlier = target.catalog.lookupMaybe(name('OCProperties'), PDFDict);
  const merged = {
    OCGs: [...listIn(earlier, 'OCGs'), ...all.map(copy)],
    D: { OFF: [...listIn(earlier?.lookup(name('D')), 'OFF'), ...hidden.map(copy)] },
  };
  target.catalog.set(name('OCProperties'), target.context.obj(merged));
}

/** A function that copies an object, with all that it refers to, from one PDF into another. */
export function copierBetween(source, target) {
  const { copy } = PDFObjectCopier.for(source.context, target.context);
  carryLayers(source, target, copy);
  return copy;
}
