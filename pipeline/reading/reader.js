import { isInPacket } from '../../services/evidence/ordering';
import { isReadingOf } from '../../services/reading/paths';
import { pagesToCheck, pagesToReadAhead } from '../../services/reading/unread';
import { inTurns } from '../../utils/inTurns';
import { AT_ONCE } from '../evidence/workingCopies';
import { createPageReadings } from './pageReadings';

/**
 * Decides which pages are read, and when. It follows the case that is open, gives way to every file job,
 * and stands outside their queue, so that nothing but a packet ever waits for it.
 */
export function createReader(core, jobs) {
  const { records, read, dossierOf } = core;
  const { readPage, isTried, keepOnly } = createPageReadings(core, jobs);
  let followed = null;
  let lanes = 0;
  let seen = [];

  const filesOf = (caseId) =>
    (caseId && read.session().phase === 'ready' && records.get('evidence', caseId)) || [];

  /** Every file's first page comes before any file's second. */
  function nextPage() {
    const dispute = followed && records.get('case', followed);
    if (!dispute || read.session().job) return undefined;
    return filesOf(followed)
      .flatMap((file) => pagesToReadAhead(file, dispute).map((page, turn) => ({ file, page, turn })))
      .filter(({ file, page }) => !isTried(file, page))
      .sort((a, b) => a.turn - b.turn)[0];
  }

  function fillLanes() {
    for (let next; lanes < AT_ONCE && (next = nextPage());) {
      lanes += 1;
      readPage(next.file, next.page).then(() => {
        lanes -= 1;
        fillLanes();
      });
    }
  }

  function onChange() {
    const { phase, job } = read.session();
    const now = [
      phase,
      !job,
      followed,
      ...['evidence', 'case'].map((type) => followed && records.get(type, followed)),
    ];
    if (now.every((value, index) => value === seen[index])) return;
    seen = now;
    const files = filesOf(followed);
    keepOnly((path) => files.some((file) => isReadingOf(file, path)));
    fillLanes();
  }

  core.subscribe(onChange);

  return {
    readPage,

    follow(caseId) {
      followed = caseId;
      onChange();
    },

    /** Resolves once every page that prints has been read, or has failed again, so its card numbers are covered. */
    async readChosenPages(caseId, job) {
      const tried = new Set();
      const keyOf = ({ file, page }) => [file.relativePath, file.rotation, page].join();
      // The merchant may choose other pages meanwhile.
      for (;;) {
        const pages = dossierOf(caseId)
          .evidence.filter(isInPacket)
          .flatMap((file) => pagesToCheck(file).map((page) => ({ file, page })))
          .filter((entry) => !tried.has(keyOf(entry)));
        if (!pages.length) return;
        let done = 0;
        const report = () =>
          job.report(
            `Reading page ${Math.min(done + 1, pages.length)} of ${pages.length}`,
            done / pages.length,
          );
        report();
        await inTurns(pages, AT_ONCE, async (entry) => {
          await job.unlessCancelled(readPage(entry.file, entry.page));
          const file = dossierOf(caseId).evidence.find(({ id }) => id === entry.file.id);
          if (file?.readPages[entry.page]?.rotation === entry.file.rotation) tried.add(keyOf(entry));
          done += 1;
          report();
        });
      }
    },
  };
}
