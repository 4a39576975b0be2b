import { grayscale, StandardFonts } from '@cantoo/pdf-lib';

import { PACKET_FOOTER } from '../../locales/en';
import { plural } from '../../utils/words';
import { containedIn } from '../packet/sheets';
import { copierBetween, createPdf, savePdf } from './documents';
import { formOfPage, paint } from './flatten';

const FOOTER = { size: 9, baseline: 30 };

async function append(pdf, source, pageCount = source.getPageCount()) {
  const pages = await pdf.copyPages(source, source.getPageIndices().slice(0, pageCount));
  return pages.map((page) => pdf.addPage(page));
}

/** Some WebViews add a blank last page. Any other surprise would make the index wrong, so it stops the packet. */
function checkPageCount({ printed, sheets }) {
  const extra = printed.getPageCount() - sheets.length;
  if (extra !== 0 && extra !== 1) {
    throw new Error(`the printer made ${plural(printed.getPageCount(), 'page')} instead of ${sheets.length}`);
  }
}

function placeEvidencePage(page, evidencePage, form, { room }, paper) {
  const { width, height } = containedIn(evidencePage.getSize(), room);
  const x = paper.margins.left + (room.width - width) / 2;
  const y = page.getHeight() - paper.margins.top - room.top - height;
  const scale = width / evidencePage.getWidth();
  page.pushOperators(...paint(page.node.newXObject('Evidence', form), [scale, 0, 0, scale, x, y]));
  page.drawRectangle({ x, y, width, height, borderWidth: 0.5, borderColor: grayscale(0.5) });
}

/** Fixed strings only: the merchant's own text goes through the WebView, which can set every script. */
async function stamp(pdf, letters, { margins }, isSample) {
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  pdf.getPages().forEach((page, index, pages) => {
    const exhibits = letters.get(page) ?? [];
    const label = exhibits.length ? `Exhibit${exhibits.length > 1 ? 's' : ''} ${exhibits.join(', ')} · ` : '';
    const place = `${label}Page ${index + 1} of ${pages.length}`;
    const style = { font, size: FOOTER.size, y: FOOTER.baseline };
    page.drawText(PACKET_FOOTER, { ...style, x: margins.left });
    page.drawText(place, {
      ...style,
      x: page.getWidth() - margins.right - font.widthOfTextAtSize(place, FOOTER.size),
    });
    if (isSample)
      page.drawText('SAMPLE', { font, size: 16, x: margins.left, y: page.getHeight() - margins.top + 12 });
  });
}

/** Joins the printed front pages and exhibit sheets, lays evidence PDFs onto their sheets and stamps each page. */
export async function assemble({ front, runs, evidencePdfs, paper, isSample }) {
  const pdf = await createPdf();
  pdf.setTitle('Dispute evidence');
  await append(pdf, front);
  const copiers = new Map([...evidencePdfs].map(([id, source]) => [id, copierBetween(source, pdf)]));
  const letters = new Map();
  for (const run of runs) {
    checkPageCount(run);
    const pages = await append(pdf, run.printed, run.sheets.length);
    run.sheets.forEach(({ tiles }, index) => {
      letters.set(pages[index], [...new Set(tiles.map(({ exhibit }) => exhibit.letter))]);
      const [tile] = tiles;
      if (!tile.exhibit.isPdf) return;
      const evidencePage = evidencePdfs.get(tile.exhibit.id).getPage(tile.index);
      placeEvidencePage(
        pages[index],
        evidencePage,
        copiers.get(tile.exhibit.id)(formOfPage(evidencePage)),
        tile,
        paper,
      );
    });
  }
  await stamp(pdf, letters, paper, isSample);
  return { bytes: await savePdf(pdf), pageCount: pdf.getPageCount() };
}
