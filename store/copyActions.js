import { copyFileTo } from '../pipeline/evidence/copyFile';
import { CASE_PARTS } from '../records';
import { carriedOver, citingCopies, rehomed } from '../services/cases/copy';
import { renumbered } from '../services/evidence/ordering';
import { Problem } from '../utils/problem';

export function createCopyActions(core, jobs, { checkRoomForCase, createCase }) {
  const { records, device, dossierOf, save } = core;

  async function copy(job, caseId, sourceId, newDetails) {
    if (records.get('case', caseId)) return;
    checkRoomForCase();
    await records.load(CASE_PARTS, sourceId);
    if (CASE_PARTS.some((part) => records.isUnreadable(part, sourceId)))
      throw new Problem('Part of that case could not be read, so it cannot be copied.');
    const { details, items, events, evidence } = carriedOver(dossierOf(sourceId), newDetails);
    const copies = [];
    for (const file of evidence) {
      job.report('Copying the files', copies.length / evidence.length);
      copies.push(await copyFileTo(core, file, caseId));
    }
    job.check();
    const fileIds = new Map(evidence.map(({ id }, index) => [id, copies[index].id]));
    const own = (record) => rehomed(record, device.newId(), caseId, fileIds);
    // Made in one turn, the two are saved as one change.
    createCase(caseId, details);
    save(caseId, {
      checklist: items.map(own),
      events: events.map(own),
      evidence: renumbered(copies.map((file) => citingCopies(file, fileIds))),
    });
  }

  return {
    /** The editor chooses the id, so a double tap on Save makes one case. */
    copyCase: (caseId, sourceId, details) =>
      jobs.run([caseId], (job) => copy(job, caseId, sourceId, details)),
  };
}
