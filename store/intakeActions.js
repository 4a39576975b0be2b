import { linked } from '../services/checklist/checklist';
import { guidanceFor } from '../services/checklist/guidance';
import { checkRoom, checkSize, EVIDENCE_LIMITS, EXTENSIONS, identify } from '../services/evidence/intake';
import { INBOX, pathIn } from '../services/evidence/paths';
import { replaceById, without } from '../utils/lists';
import { explain, Problem } from '../utils/problem';
import { clip } from '../utils/text';
import { CASE_PARTS } from './core';
import { prepareFile } from './prepareFile';

export function createIntakeActions({ records, device, read, now, fileOf, save, setSession }, jobs) {
  const { files } = device;

  async function readIncoming(source) {
    const size = await files.incoming.sizeOf(source);
    if (size === null) throw new Problem('It did not reach the app. Try adding it again.');
    checkSize(size);
    return files.incoming.read(source);
  }

  /** Takes each file in turn. One that fails is reported by name and cause, and the rest go on. */
  async function takeEach(job, sources, take) {
    const refused = [];
    setSession({ refusals: null });
    for (const [index, source] of sources.entries()) {
      job.report(`Adding file ${index + 1} of ${sources.length}`, index / sources.length);
      try {
        await take(source);
      } catch (error) {
        if (error.code === 'cancelled') throw error;
        refused.push({ name: source.name, cause: explain(error) });
      }
    }
    if (refused.length) setSession({ refusals: { folder: job.folders[0], refused } });
  }

  async function addFile(job, { caseId, itemIds = [], picker }, name, readBytes, otherChanges = () => []) {
    checkRoom(fileOf(caseId).evidence.length);
    const bytes = await readBytes();
    const mimeType = identify(bytes);
    const id = device.newId();
    const relativePath = pathIn(caseId, `${id}.${EXTENSIONS[mimeType]}`);
    const original = {
      id,
      caseId,
      mimeType,
      relativePath,
      byteSize: bytes.length,
      rotation: 0,
      chosenPages: null,
      omittedParts: [],
    };
    await files.write(relativePath, bytes);
    const preparation = await prepareFile(original, device, job, picker);
    job.check();

    const { evidence, items } = fileOf(caseId);
    const item = items.find((candidate) => candidate.id === itemIds[0]);
    const file = {
      ...original,
      ...preparation,
      fileName: clip(name, EVIDENCE_LIMITS.fileName),
      caption: item?.label ?? '',
      included: !(item && guidanceFor(item).forMerchant),
      sortIndex: evidence.length,
      addedAt: now(),
    };
    const checklist = itemIds.reduce(
      (list, itemId) => replaceById(list, itemId, (each) => linked(each, id)),
      items,
    );
    save(caseId, { evidence: [...evidence, file], ...(item && { checklist }) }, otherChanges());
  }

  const discardAll = (sources) => Promise.allSettled(sources.map(files.incoming.discard));

  const addPicked = (target, sources) =>
    jobs
      .run('import', [target.caseId], (job) =>
        takeEach(job, sources, (source) => addFile(job, target, source.name, () => readIncoming(source))),
      )
      .finally(() => discardAll(sources));

  const setPick = (target) => records.put([['pick', null, target]]);

  async function holdShared(job, sources) {
    await takeEach(job, sources, async (source) => {
      const bytes = await readIncoming(source);
      const path = pathIn(INBOX, `${device.newId()}.${EXTENSIONS[identify(bytes)]}`);
      await files.write(path, bytes);
      job.check();
      records.put([['inbox', null, [...read.inbox(), { path, name: source.name }]]]);
    });
  }

  /** A cancelled share is let go, or it would come back the next time the app is seen. */
  async function keepShared(sources) {
    await jobs
      .run('import', [INBOX], (job) => holdShared(job, sources))
      .catch((error) => {
        if (error.code !== 'cancelled') throw error;
      });
    await discardAll(sources);
  }

  let collecting = Promise.resolve();

  return {
    addFile,

    /** `picker` is 'camera', 'library' or 'document'. With an item, the files are linked to it and captioned. */
    async pickEvidence(caseId, picker, itemId) {
      checkRoom(fileOf(caseId).evidence.length);
      const target = { caseId, picker, itemIds: itemId ? [itemId] : [] };
      // Android may close the app behind the picker, so note first where the result belongs.
      setPick(target);
      await records.flush();
      const sources = await device.pickers[picker]().finally(() => records.get('pick') && setPick(null));
      if (sources.length) await addPicked(target, sources);
    },

    async resumeInterruptedPick() {
      const target = records.get('pick');
      if (!target) return;
      const sources = await device.pickers.interrupted();
      setPick(null);
      await records.load(CASE_PARTS, target.caseId);
      if (sources.length) await addPicked(target, sources);
    },

    /** A share wakes the app twice, by link and by foreground, so collections take turns. */
    collectArrivals() {
      collecting = collecting
        .then(() => device.arrivals.collect(keepShared))
        .catch((error) =>
          setSession({
            refusals: { folder: INBOX, refused: [{ name: 'Shared files', cause: explain(error) }] },
          }),
        );
      return collecting;
    },

    /** A held file that the case refuses stays held. */
    async fileInbox(caseId) {
      await records.load(CASE_PARTS, caseId);
      await jobs.run('import', [caseId, INBOX], (job) =>
        takeEach(job, read.inbox(), (held) =>
          addFile(
            job,
            { caseId },
            held.name,
            () => files.read(held.path),
            () => [['inbox', null, without(read.inbox(), held)]],
          ),
        ),
      );
    },

    discardInbox() {
      records.put([['inbox', null, null], jobs.markChange(INBOX)]);
      return jobs.sweep();
    },

    dismissRefusals: (folder) => read.session().refusals?.folder === folder && setSession({ refusals: null }),
  };
}
