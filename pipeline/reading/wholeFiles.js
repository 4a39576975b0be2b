import { allPagesOf, sourceOf } from '../../services/evidence/choices';
import { checkSize } from '../../services/evidence/fileTypes';
import { searchablePage } from '../../services/reading/search';
import { inTurns } from '../../utils/inTurns';
import { Problem } from '../../utils/problem';
import { AT_ONCE } from '../evidence/workingCopies';

const MOST_NOTICE_PAGES = 3;
// A scanned page may still carry a stamp or a page number as text.
const LEAST_LINES = 3;

/** Hands `onPage` the text of every page for a search. Scans are slow to read, so they come last. */
export async function readForSearch(engine, file, { signal, onPage }) {
  const { rotation } = file;
  const readPages = (pages, ocr) =>
    inTurns(pages, ocr ? 2 : AT_ONCE, async (page) => {
      if (signal.aborted) return [];
      const found = await engine.read(sourceOf(file), { page, rotation, ocr }, { signal }).catch(() => null);
      if (signal.aborted) return [];
      if (!ocr && !(found?.lines.length >= LEAST_LINES)) return [page];
      onPage(page, searchablePage(found ?? { lines: [] }));
      return [];
    });
  const scans = await readPages(allPagesOf(file), false);
  await readPages(scans.flat(), true);
}

/** The text of a picked picture or PDF, of which no copy is made. */
export async function readPicked({ files, engine }, picked) {
  const size = await files.incoming.sizeOf(picked);
  if (size === null) throw new Problem('It did not reach the app. Try choosing it again.');
  checkSize(size);
  const source = { incoming: picked };
  try {
    const pages = allPagesOf(await engine.inspect(source)).slice(0, MOST_NOTICE_PAGES);
    const readings = await Promise.all(pages.map((page) => engine.read(source, { page })));
    return readings.flatMap(({ lines }) => lines.map(({ text }) => text)).join('\n');
  } finally {
    await engine.close(source);
  }
}
