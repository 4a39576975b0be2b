import { workingCopiesOf } from '../pipeline/evidence/workingCopies';
import { evidenceItem } from '../records/evidenceItem';
import { linked, unlinked } from '../services/checklist/checklist';
import { withPage, withPart } from '../services/evidence/choices';
import { isFirstUse, withPrivateFilesOut } from '../services/evidence/links';
import { movedTo, orderedBy, renumbered } from '../services/evidence/ordering';
import { replaceById, without } from '../utils/lists';

export function createEvidenceActions(core, jobs) {
  const { device, dossierOf, save } = core;
  const copies = workingCopiesOf(core);

  function withFile(caseId, id, change) {
    const { evidence, items } = dossierOf(caseId);
    return { evidence: withPrivateFilesOut(replaceById(evidence, id, change), items) };
  }

  /** For a change that leaves files or working copies behind. */
  function saveAndSweep(caseId, parts) {
    save(caseId, parts, [jobs.markChange(caseId)]);
    return jobs.sweep();
  }

  return {
    exhibitPage: copies.pageOf,
    exhibitFacts: copies.factsOf,
    exhibitView: copies.viewOf,
    pastedTextOf: async (file) => new TextDecoder().decode(await device.files.read(file.textPath)),

    updateEvidence(caseId, id, changes) {
      const letters = 'caption' in changes && { exhibitIds: [] };
      const parts = withFile(caseId, id, (file) => ({ ...file, ...evidenceItem.allow(changes), ...letters }));
      return 'rotation' in changes || 'look' in changes ? saveAndSweep(caseId, parts) : save(caseId, parts);
    },

    choosePage: (caseId, id, page, isChosen) =>
      save(
        caseId,
        withFile(caseId, id, (file) => withPage(file, page, isChosen)),
      ),

    /** `part` is one of `partsOf(file, preparedPage)`. */
    choosePart: (caseId, id, part, isKept) =>
      saveAndSweep(
        caseId,
        withFile(caseId, id, (file) => withPart(file, part, isKept)),
      ),

    moveEvidence: (caseId, id, index) =>
      save(caseId, { evidence: movedTo(dossierOf(caseId).evidence, id, index) }),

    orderEvidence: (caseId, ids) => save(caseId, { evidence: orderedBy(dossierOf(caseId).evidence, ids) }),

    linkEvidence(caseId, itemId, id, isLinked) {
      const { evidence, items } = dossierOf(caseId);
      const checklist = replaceById(items, itemId, (item) => (isLinked ? linked : unlinked)(item, id));
      const isTakenUp = isLinked && isFirstUse(items, itemId, id);
      const all = isTakenUp ? replaceById(evidence, id, (file) => ({ ...file, included: true })) : evidence;
      save(caseId, { checklist, evidence: withPrivateFilesOut(all, checklist) });
    },

    deleteEvidence(caseId, id) {
      const { evidence, items, events } = dossierOf(caseId);
      return saveAndSweep(caseId, {
        evidence: renumbered(evidence.filter((file) => file.id !== id)),
        checklist: items.map((item) => unlinked(item, id)),
        events: events.map((event) => ({
          ...event,
          evidenceIds: event.evidenceIds && without(event.evidenceIds, id),
        })),
      });
    },
  };
}
