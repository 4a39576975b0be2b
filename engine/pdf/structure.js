// What PDFium does not tell. It takes a second parser, so it is asked only of the few files that need it.
import { PDFArray, PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';

const entry = (dictionary, key) => dictionary?.lookup?.(PDFName.of(key));
const isName = (value, name) => value === PDFName.of(name);

function listAt(dictionary, key) {
  const value = entry(dictionary, key);
  if (value instanceof PDFArray) return value.asArray().map((item) => dictionary.context.lookup(item));
  return value ? [value] : [];
}

function layerTest(catalog) {
  const view = entry(entry(catalog, 'OCProperties'), 'D');
  const isOn = (layer) =>
    isName(entry(view, 'BaseState'), 'OFF')
      ? listAt(view, 'ON').includes(layer)
      : !listAt(view, 'OFF').includes(layer);

  function holds(expression) {
    if (!(expression instanceof PDFArray)) return isOn(expression);
    const [operator, ...terms] = expression.asArray().map((item) => catalog.context.lookup(item));
    if (isName(operator, 'Not')) return !holds(terms[0]);
    return isName(operator, 'And') ? terms.every(holds) : terms.some(holds);
  }

  return (rule) => {
    if (!isName(entry(rule, 'Type'), 'OCMD')) return isOn(rule);
    if (entry(rule, 'VE')) return holds(entry(rule, 'VE'));
    const states = listAt(rule, 'OCGs').map(isOn);
    const policy = entry(rule, 'P')?.decodeText() ?? 'AnyOn';
    const wanted = policy.endsWith('On');
    return !states.length || (policy.startsWith('All') ? !states.includes(!wanted) : states.includes(wanted));
  };
}

export async function structureOf(bytes) {
  const pdf = await PDFDocument.load(bytes, { password: '', updateMetadata: false, parseSpeed: Infinity });
  const isShown = layerTest(pdf.catalog);
  return {
    isPortfolio: Boolean(entry(pdf.catalog, 'Collection')),
    isOnHiddenLayer(pageIndex, annotationIndex) {
      const rule = entry(listAt(pdf.getPage(pageIndex).node, 'Annots')[annotationIndex], 'OC');
      return rule instanceof PDFDict && !isShown(rule);
    },
  };
}
