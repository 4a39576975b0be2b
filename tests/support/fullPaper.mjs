import { paper } from './makeFiles.mjs';

const CLAUSE =
  'Goods may be returned within thirty days of delivery, unused and in the packing in which they came to you.';

/** A PDF whose pages are full of small print, so that each needs a sheet to itself. */
export const fullPaper = (title, pageCount = 1) =>
  paper(title, pageCount, (pdf) => {
    for (const page of pdf.getPages())
      page.drawText(`${CLAUSE}\n`.repeat(12), { x: 60, y: 700, size: 9, lineHeight: 48 });
  });
