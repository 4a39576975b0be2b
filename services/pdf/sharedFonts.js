import { PDFDict, PDFName } from '@cantoo/pdf-lib';

const FONT_FILES = ['FontFile', 'FontFile2', 'FontFile3'].map((key) => PDFName.of(key));

const isSame = (bytes, other) =>
  bytes.length === other.length && bytes.every((byte, at) => byte === other[at]);

/** WebKit may embed a font whole in each printout. A file that joins several keeps one copy. */
export async function shareFonts({ context }, pause) {
  const bytesAt = (ref) => context.lookup(ref).getContents();
  const [kept, copies] = [[], []];
  for (const [, descriptor] of context.enumerateIndirectObjects()) {
    const key = descriptor instanceof PDFDict && FONT_FILES.find((name) => descriptor.has(name));
    if (!key) continue;
    const own = descriptor.get(key);
    const twin = kept.find((ref) => isSame(bytesAt(ref), bytesAt(own)));
    if (twin !== own) (twin ? copies : kept).push(own);
    descriptor.set(key, twin ?? own);
    await pause();
  }
  copies.forEach((ref) => context.delete(ref));
}
