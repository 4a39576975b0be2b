import { PDFName, PDFObjectCopier, PDFPage } from '@cantoo/pdf-lib';

import { PACKET_FOOTER } from '../../locales/en';
import { embedFace } from '../../utils/pdfFace';
import { createPdf, saveForArchive } from './documents';
import FOOTER_FACE from './footerFace.json';
import { shareFonts } from './sharedFonts';

const FOOTER = { size: 9, baseline: 30 };
const SAMPLE = { size: 16, rise: 12 };
const MOST_LETTERS = 8;

function placeOf(letters, number, count) {
  const isListed = letters.length > 0 && letters.length <= MOST_LETTERS;
  const label = isListed ? `Exhibit${letters.length > 1 ? 's' : ''} ${letters.join(', ')} · ` : '';
  return `${label}Page ${number} of ${count}`;
}

/** Fixed strings only: the merchant's own text goes through the WebView, which can set every script. */
function stamp(page, face, place, { paper: { margins }, isSample }) {
  const { context } = page.doc;
  const write = (text, size, x, y) =>
    `BT /Footer ${size} Tf ${x.toFixed(2)} ${y} Td ${face.encode(text)} Tj ET`;
  const placeAt = page.getWidth() - margins.right - face.widthOf(place, FOOTER.size);
  const lines = [
    write(PACKET_FOOTER, FOOTER.size, margins.left, FOOTER.baseline),
    write(place, FOOTER.size, placeAt, FOOTER.baseline),
    isSample ? write('SAMPLE', SAMPLE.size, margins.left, page.getHeight() - margins.top + SAMPLE.rise) : '',
  ];
  page.node.setFontDictionary(PDFName.of('Footer'), face.ref);
  page.node.addContentStream(context.register(context.stream(lines.join('\n'))));
}

/**
 * Joins printed pages, each `{ page, letters }`, into one PDF/A file with the footer on every page.
 * Only what a page draws is copied, so whatever else the printer stored is left behind.
 */
export async function assemble(printed, { uuid, pause, ...style }) {
  const pdf = await createPdf();
  pdf.setTitle('Dispute evidence');
  const face = embedFace(pdf.context, FOOTER_FACE);
  const copiers = new Map();
  for (const [index, { page: source, letters }] of printed.entries()) {
    if (!copiers.has(source.doc))
      copiers.set(source.doc, PDFObjectCopier.for(source.doc.context, pdf.context));
    const node = copiers.get(source.doc).copy(source.node);
    const page = pdf.addPage(PDFPage.of(node, pdf.context.register(node), pdf));
    stamp(page, face, placeOf(letters, index + 1, printed.length), style);
    await pause();
  }
  await shareFonts(pdf, pause);
  return { bytes: await saveForArchive(pdf, uuid), pageCount: printed.length };
}
