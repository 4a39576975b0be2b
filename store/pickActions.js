import { picked } from '../pipeline/evidence/arrivals';
import { importBatch } from '../pipeline/evidence/batch';
import { readTextFile } from '../pipeline/text/readTextFile';
import { CASE_PARTS } from '../records';
import { checkRoom } from '../services/evidence/fileTypes';
import { isTextFile } from '../services/text/textFiles';
import { Problem } from '../utils/problem';

export function createPickActions(core, jobs, { stageFile, commitFile }) {
  const { records, device, read, setSession, dossierOf } = core;
  const { files } = device;
  const setPick = (target) => records.put([['pick', null, target]]);

  const forgetPick = (target) => target && records.get('pick') === target && setPick(null);

  /** A text file is not kept. Its refusal carries its text, for Paste text. */
  async function offerOf({ caseId, itemIds }, source) {
    const offer = {
      caseId,
      itemId: itemIds[0],
      name: source.name,
      text: await readTextFile(device, source),
    };
    return Object.assign(new Problem('It is text, so it goes in through Paste text.'), { offer });
  }

  async function stage(job, target, arrival) {
    const { caseId, picker } = target;
    checkRoom(dossierOf(caseId).evidence.length);
    try {
      return await stageFile(job, caseId, arrival, { fields: { look: picker === 'camera' ? 'page' : null } });
    } catch (error) {
      throw error.code === 'wrongType' && isTextFile(arrival.name)
        ? await offerOf(target, arrival.source)
        : error;
    }
  }

  const addPicked = (target, sources) =>
    importBatch(core, jobs, {
      folders: [target.caseId],
      arrivals: sources.map((source) => picked(files, source)),
      stage: (job, arrival) => stage(job, target, arrival),
      commit: (file, _, changes) => commitFile(file, target.itemIds, changes),
    }).finally(() => Promise.allSettled(sources.map(files.incoming.discard)));

  return {
    forgetPick,

    /**
     * `picker` is 'camera', 'library' or 'document'. With an item, the files are linked to it.
     * If one text file was picked, it resolves to what Paste text needs.
     */
    async pickEvidence(caseId, picker, itemId) {
      checkRoom(dossierOf(caseId).evidence.length);
      const target = { caseId, picker, itemIds: itemId ? [itemId] : [] };
      // Android may close the app behind the picker, so note first where the result belongs.
      setPick(target);
      await records.flush();
      const sources = await device.pickers[picker]().finally(() => forgetPick(target));
      if (!sources.length) return undefined;
      await addPicked(target, sources);
      const offer = sources.length === 1 ? read.session().notAdded?.refused[0].offer : undefined;
      if (offer) setSession({ notAdded: null });
      return offer;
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
