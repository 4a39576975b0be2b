import { frontHtml } from '../../services/packet/html';
import { cellsOf, lettersOn } from '../../services/packet/sheets';
import { sheetsHtml } from '../../services/packet/sheetsHtml';
import { pdfTools } from '../../services/pdf';
import { batchesWithin, sum } from '../../utils/lists';
import { nextTurn } from '../../utils/waiting';
import { plural } from '../../utils/words';

// Keeps each HTML string, its WebView and its printout small, however many files there are. Each print starts a WebView,
// so a typical case takes only one.
const PIXELS_A_PRINT = 24_000_000;
const MOST_REPRINTS = 4;
const LONGEST_TURN_MS = 20;

/** The steps from HTML to a finished PDF, for one job. A printed page is `{ page, letters }`. */
export function createPress({ contents: { isSample }, paper }, device, job) {
  let turnStarted = 0;

  /** Lets the screens have a turn if they have waited. */
  async function pause() {
    job.check();
    if (performance.now() - turnStarted < LONGEST_TURN_MS) return;
    await nextTurn();
    turnStarted = performance.now();
  }

  async function print(html, leastPages) {
    await pause();
    const printing = job.unlessCancelled(device.print(html, paper));
    // Asked for only now, so that the library loads while the printer works.
    const { openPrintout, pagesOf } = pdfTools();
    return pagesOf(await openPrintout(await printing), leastPages);
  }

  /** Each cell's picture, read in the given way. */
  const readAll = async (cells, read) =>
    new Map(await Promise.all(cells.map(async (cell) => [cell, await read(cell)])));

  async function putPictures(printed, pictureOf) {
    const { putPicture } = pdfTools();
    const cells = printed.flatMap(({ holders }) => holders.map(([cell]) => cell));
    const bytes = await readAll(cells, (cell) => device.files.read(pictureOf(cell).path));
    for (const { page, holders } of printed)
      holders.forEach(([cell, holder]) => putPicture(page.doc, holder, bytes.get(cell)));
  }

  async function printBatch(sheets, pictureOf) {
    const sources = await readAll(sheets.flatMap(cellsOf), async (cell) => {
      const { type, path } = pictureOf(cell);
      return `data:image/${type};base64,${await device.files.readBase64(path)}`;
    });
    const pages = await print(sheetsHtml(sheets, sources, paper), sheets.length);
    // Any surprise here would make the index wrong, or lose a picture.
    if (pages.length !== sheets.length) {
      const error = new Error(`the printer made ${plural(pages.length, 'page')} instead of ${sheets.length}`);
      throw Object.assign(error, { hasSpilled: pages.length > sheets.length });
    }
    const { holdersOf } = pdfTools();
    const printed = [];
    for (const [index, page] of pages.entries()) {
      const cells = cellsOf(sheets[index]);
      const holders = holdersOf(page, cells.map(pictureOf)).map((holder, at) => [cells[at], holder]);
      printed.push({
        page,
        letters: lettersOn(sheets[index]),
        holders: holders.filter(([, holder]) => holder),
      });
      await pause();
    }
    await putPictures(printed, pictureOf);
    return printed;
  }

  return {
    /** The index's page numbers depend on how many pages the front takes, so print until the two agree. */
    async printFront(contents, guess, placesAt) {
      let pageCount = guess;
      for (let attempt = 0; attempt < MOST_REPRINTS; attempt += 1) {
        const html = frontHtml(contents, placesAt(pageCount));
        const pages = await print(html, 1);
        if (pages.length === pageCount || frontHtml(contents, placesAt(pages.length)) === html)
          return pages.map((page) => ({ page, letters: [] }));
        pageCount = pages.length;
      }
      throw new Error('the page numbers did not settle');
    },

    async printSheets(sheets, pictureOf) {
      const pixelsOn = (sheet) => sum(cellsOf(sheet).map(pictureOf), ({ width, height }) => width * height);
      const printed = [];
      for (const batch of batchesWithin(sheets, PIXELS_A_PRINT, pixelsOn)) {
        job.report('Printing the exhibits', 0.4 + (0.4 * printed.length) / sheets.length);
        printed.push(...(await printBatch(batch, pictureOf)));
      }
      return printed;
    },

    /** Changes the pictures of printed sheets, which needs no second print. */
    putPictures,
    bind: (printed) => pdfTools().assemble(printed, { paper, isSample, pause, uuid: device.newId() }),
  };
}
