import { evidenceItem } from '../records/evidenceItem';
import { linked, unlinked } from '../services/checklist/checklist';
import { movedTo, renumbered } from '../services/evidence/ordering';
import { replaceById, without } from '../utils/lists';
import { checkOriginalExists, prepareAgain } from '../pipeline/evidence/prepareFile';

export function createEvidenceActions(core, jobs) {
  const { device, dossierOf, save } = core;
  const withFile = (caseId, id, change) => replaceById(dossierOf(caseId).evidence, id, change);

  return {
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
