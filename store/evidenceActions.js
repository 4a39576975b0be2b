import { evidenceItem } from '../records/evidenceItem';
import { linked, unlinked } from '../services/checklist/checklist';
import { withPage, withPart } from '../services/evidence/choices';
import { movedTo, orderedBy, renumbered } from '../services/evidence/ordering';
import { replaceById, without } from '../utils/lists';
import { checkOriginalExists, prepareAgain } from '../pipeline/evidence/prepareFile';
import { workingCopiesOf } from '../pipeline/evidence/workingCopies';

export function createEvidenceActions(core, jobs) {
  const { device, dossierOf, save } = core;
  const withFile = (caseId, id, change) => replaceById(dossierOf(caseId).evidence, id, change);
  const copies = workingCopiesOf(core);

  return {
    exhibitPage: copies.pageOf,
    exhibitPages: copies.pagesOf,
    exhibitFacts: copies.factsOf,
    exhibitView: copies.viewOf,
    pastedTextOf: async (file) => new TextDecoder().decode(await device.files.read(file.textPath)),
    choosePage: (caseId, id, page, isChosen) =>
      save(caseId, { evidence: withFile(caseId, id, (file) => withPage(file, page, isChosen)) }),
    choosePart: (caseId, id, part, isKept) =>
      save(caseId, { evidence: withFile(caseId, id, (file) => withPart(file, part, isKept)) }),
    orderEvidence: (caseId, ids) => save(caseId, { evidence: orderedBy(dossierOf(caseId).evidence, ids) }),

    updateEvidence: (caseId, id, changes) =>
      save(caseId, {
        evidence: withFile(caseId, id, (file) => ({ ...file, ...evidenceItem.allow(changes) })),
      }),

    moveEvidence: (caseId, id, index) =>
      save(caseId, { evidence: movedTo(dossierOf(caseId).evidence, id, index) }),

    reshapeEvidence: (caseId, id, changes) =>
      jobs.run([caseId], (job) => {
        job.report('Preparing the file', 0.5);
        return prepareAgain(core, job, caseId, id, changes);
      }),

    /** Linking gives an uncaptioned file the item's name. */
    linkEvidence(caseId, itemId, id, isLinked) {
      const { items } = dossierOf(caseId);
      const label = isLinked ? items.find((item) => item.id === itemId).label : '';
      save(caseId, {
        checklist: replaceById(items, itemId, (item) => (isLinked ? linked(item, id) : unlinked(item, id))),
        evidence: withFile(caseId, id, (file) => ({ ...file, caption: file.caption || label })),
      });
    },

    deleteEvidence(caseId, id) {
      const { evidence, items, events } = dossierOf(caseId);
      const parts = {
        evidence: renumbered(evidence.filter((file) => file.id !== id)),
        checklist: items.map((item) => unlinked(item, id)),
        events: events.map((event) => ({
          ...event,
          evidenceIds: event.evidenceIds && without(event.evidenceIds, id),
        })),
      };
      save(caseId, parts, [jobs.markChange(caseId)]);
      return jobs.sweep();
    },

    async openEvidence(file) {
      await checkOriginalExists(file, device);
      await device.sharing.openPdf(file.relativePath, 'Exhibit.pdf');
    },
  };
}
