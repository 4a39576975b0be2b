import { checkRoom } from '../services/evidence/fileTypes';
import { CASE_PARTS } from '../records';

export function createPickActions(
  { records, device, dossierOf },
  jobs,
  { addFile, takeEach, readIncoming, discardAll },
) {
  const setPick = (target) => records.put([['pick', null, target]]);

  const forgetPick = (target) => target && records.get('pick') === target && setPick(null);

  const addPicked = (target, sources) =>
    jobs
      .run([target.caseId], (job) =>
        takeEach(job, sources, (source) => addFile(job, target, source.name, () => readIncoming(source))),
      )
      .finally(() => discardAll(sources));

  return {
    forgetPick,

    /** `picker` is 'camera', 'library' or 'document'. With an item, the files are linked to it and captioned. */
    async pickEvidence(caseId, picker, itemId) {
      checkRoom(dossierOf(caseId).evidence.length);
      const target = { caseId, picker, itemIds: itemId ? [itemId] : [] };
      // Android may close the app behind the picker, so note first where the result belongs.
      setPick(target);
      await records.flush();
      const sources = await device.pickers[picker]().finally(() => forgetPick(target));
      if (sources.length) await addPicked(target, sources);
    },

    async resumeInterruptedPick() {
      const target = records.get('pick');
      const sources = target ? await device.pickers.interrupted() : [];
      if (!sources.length) return;
      forgetPick(target);
      await records.load(CASE_PARTS, target.caseId);
      await addPicked(target, sources);
    },
  };
}
