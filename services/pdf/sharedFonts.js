import { PDFDict, PDFName } from '@cantoo/pdf-lib';

const FONT_FILES = ['FontFile', 'FontFile2', 'FontFile3'].map((key) => PDFName.of(key));

const isSame = (bytes, other) =>
  bytes.length === other.length && bytes.every((byte, at) => byte === other[at]);

/** WebKit may embed a font whole in each printout. A file that joins several keeps one copy. */
export async function shareFonts({ context }, pause) {
  const bytesAt = (ref) => context.lookup(ref).getContents();
  const keptFor = new Map();
  for (const [, descriptor] of context.enumerateIndirectObjects()) {
    const key = descriptor instanceof PDFDict && FONT_FILES.find((name) => descriptor.has(name));
    if (!key) continue;
    const own = descriptor.get(key);
    const isTwin = (ref) => isSame(bytesAt(ref), bytesAt(own));
    if (!keptFor.has(own)) keptFor.set(own, [...keptFor.values()].find(isTwin) ?? own);
    descriptor.set(key, keptFor.get(own));
    await pause();
  }
  for (const [own, kept] of keptFor) if (own !== kept) context.delete(own);
}
