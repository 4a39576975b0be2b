import { renditionPath } from '../../services/evidence/paths';
import { bytesAt, fitLevels, guessFrontPages } from '../../services/packet/fit';
import { frontHtml, sheetsHtml } from '../../services/packet/html';
import { withoutChecklist } from '../../services/packet/plan';
import { pageSpans } from '../../services/packet/sheets';
import { pdfTools } from '../../services/pdf';
import { batchesWithin, sum } from '../../utils/lists';

// Keeps each HTML string, and the WebView that holds it, small however many files there are.
const IMAGE_BYTES_A_JOB = 3_000_000;
const MOST_REPRINTS = 4;
const REFIT_MARGIN_BYTES = 4000;

/** Prints a plan's review draft and upload copy, stepping images down until both are within its limit. */
export async function buildPacket({ contents, paper, limit, sheets, levels: plannedLevels }, device, job) {
  const { loadPdf, assemble } = pdfTools();
  const print = async (html) => loadPdf(await job.unlessCancelled(device.print(html, paper)));

  /** The index's page numbers depend on how many pages the front takes, so print until the two agree. */
  async function printFront(shown) {
    let pageCount = guessFrontPages(shown, paper);
    for (let attempt = 0; attempt < MOST_REPRINTS; attempt += 1) {
      const front = await print(frontHtml(shown, pageSpans(sheets, pageCount)));
      if (front.getPageCount() === pageCount) return front;
      pageCount = front.getPageCount();
    }
    throw new Error('the page numbers did not settle');
  }

  async function printExhibits(levels) {
    const pathOf = ({ id, rendition }, part) => renditionPath(rendition, levels.get(id), part);
    const imagesOn = ({ tiles }) => tiles.filter(({ exhibit }) => !exhibit.isPdf);
    const weightOf = (sheet) =>
      sum(imagesOn(sheet), ({ exhibit, index }) => exhibit.rendition.bytes[levels.get(exhibit.id)][index]);
    const batches = batchesWithin(sheets, IMAGE_BYTES_A_JOB, weightOf);
    const runs = [];
    for (const batch of batches) {
      job.report('Printing the exhibits', 0.25 + (0.5 * runs.length) / batches.length);
      const sources = new Map();
      for (const tile of batch.flatMap(imagesOn)) {
        const type = tile.exhibit.rendition.extension === 'png' ? 'png' : 'jpeg';
        sources.set(
          tile,
          `data:image/${type};base64,${await device.files.readBase64(pathOf(tile.exhibit, tile.index))}`,
        );
      }
      runs.push({ sheets: batch, printed: await print(sheetsHtml(batch, sources, paper)) });
    }
    const evidencePdfs = new Map();
    for (const exhibit of contents.exhibits.filter(({ isPdf }) => isPdf)) {
      job.check();
      evidencePdfs.set(exhibit.id, await loadPdf(await device.files.read(pathOf(exhibit, 0))));
    }
    return { runs, evidencePdfs, paper, isSample: contents.isSample };
  }

  job.report('Printing the first pages', 0.05);
  const fronts = { review: await printFront(contents), upload: await printFront(withoutChecklist(contents)) };

  async function buildAt(levels) {
    const exhibits = await printExhibits(levels);
    job.report('Joining the pages', 0.8);
    const review = await assemble({ ...exhibits, front: fronts.review });
    const uploadCopy = await assemble({ ...exhibits, front: fronts.upload });
    const excess = Math.max(review.bytes.length, uploadCopy.bytes.length) - limit.bytes;
    const evidenceBytes = sum(contents.exhibits, (exhibit) => bytesAt(exhibit, levels.get(exhibit.id)));
    const tighter = excess > 0 && fitLevels(contents.exhibits, evidenceBytes - excess - REFIT_MARGIN_BYTES);
    return tighter && tighter.bytes < evidenceBytes ? buildAt(tighter.levels) : { review, uploadCopy };
  }
  return buildAt(plannedLevels);
}
