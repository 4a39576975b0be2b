import { copyFileTo } from '../pipeline/evidence/copyFile';
import { CASE_PARTS } from '../records';
import { citingCopies } from '../services/cases/copy';
import { checkRoom } from '../services/evidence/fileTypes';
import { privateItemOf } from '../services/evidence/links';
import { reusableFiles } from '../services/evidence/reuse';
import { pinned } from '../services/letter/captionLetters';
import { ascending } from '../utils/lists';

// Checklists are large, and are read only to put the likeliest files first.
const CHECKLISTS_READ = 30;

/** Using a file of another case, such as the shop's terms, without marking it up again. */
export function createReuseActions(core, jobs, { commitFile }) {
  const { records, read, dossierOf } = core;

  return {
    /** Resolves to `[{ file, source }]`, where `source` is the title of the file's case. */
    async filesOfOtherCases(caseId, itemId) {
      await records.load(['evidence']);
      const others = read
        .cases()
        .filter(({ id, isRealCase }) => id !== caseId && isRealCase && records.get('evidence', id)?.length)
        .sort((a, b) => ascending(b.createdAt, a.createdAt));
      await Promise.all(others.slice(0, CHECKLISTS_READ).map(({ id }) => records.load(['checklist'], id)));
      const dossiers = others.map((dispute) => ({
        dispute,
        evidence: records.get('evidence', dispute.id) ?? [],
        items: records.get('checklist', dispute.id) ?? [],
      }));
      return reusableFiles(
        dossiers,
        dossierOf(caseId).items.find(({ id }) => id === itemId),
      );
    },

    /** The case gets a copy of its own, marks and all. */
    takeFromCase: (caseId, fromCaseId, id, itemId) =>
      jobs.run([caseId], async (job) => {
        job.report('Copying the file', 0.5);
        checkRoom(dossierOf(caseId).evidence.length);
        await records.load(CASE_PARTS, fromCaseId);
        const { evidence, items } = dossierOf(fromCaseId);
        const file = evidence.find((candidate) => candidate.id === id);
        if (!file) return;
        const copy = await copyFileTo(core, pinned(file, evidence), caseId);
        job.check();
        commitFile(
          { ...citingCopies(copy, new Map([[id, copy.id]])), included: !privateItemOf(file, items) },
          itemId ? [itemId] : [],
        );
      }),
  };
}
