import { evidenceItem } from '../../records/evidenceItem';
import { linked } from '../../services/checklist/checklist';
import { checkExtent, checkRoom, EVIDENCE_LIMITS } from '../../services/evidence/fileTypes';
import { withPrivateFilesOut } from '../../services/evidence/links';
import { pathIn } from '../../services/evidence/paths';
import { replaceById } from '../../utils/lists';
import { clip } from '../../utils/text';
import { made, takeIn } from './arrivals';
import { workingCopiesOf } from './workingCopies';

/** The steps by which a picked, shared, pasted or sample file becomes evidence. Each runs within a job. */
export function createIntake(core) {
  const { device, now, dossierOf, save } = core;
  const { files } = device;
  const copies = workingCopiesOf(core);

  /** Copies a file in and draws its first page, which shows that it can be drawn. Resolves to its unsaved record. */
  async function stageFile(job, caseId, arrival, { text, fields } = {}) {
    const id = device.newId();
    const stem = pathIn(caseId, id);
    const file = evidenceItem.create({
      ...(await takeIn(files, arrival, stem)),
      id,
      caseId,
      fileName: clip(arrival.name, EVIDENCE_LIMITS.fileName),
      textPath: text === undefined ? '' : `${stem}.txt`,
      addedAt: now(),
      ...fields,
    });
    if (file.textPath) await files.write(file.textPath, new TextEncoder().encode(text));
    const options = { signal: job.signal, isNew: true };
    const facts = await copies.factsOf(file, options);
    checkExtent(file, facts);
    await copies.pageOf(file, 1, options);
    job.check();
    return { ...file, pageCount: facts.pageCount };
  }

  /** Saves a file's record as the case's last, linked to these checklist items. */
  function commitFile(file, itemIds = [], otherChanges = []) {
    const { evidence, items } = dossierOf(file.caseId);
    checkRoom(evidence.length);
    const isLinked = items.some(({ id }) => itemIds.includes(id));
    const checklist = items.map((item) => (itemIds.includes(item.id) ? linked(item, file.id) : item));
    const all = withPrivateFilesOut([...evidence, { ...file, sortIndex: evidence.length }], checklist);
    save(file.caseId, { evidence: all, ...(isLinked && { checklist }) }, otherChanges);
    return all.at(-1);
  }

  /** For a file that the app makes itself. `extras` may hold the `text` that it was set from, and other `fields`. */
  async function addFile(job, { caseId, itemIds }, name, readBytes, extras) {
    checkRoom(dossierOf(caseId).evidence.length);
    return commitFile(await stageFile(job, caseId, made(files, name, await readBytes()), extras), itemIds);
  }

  /** Gives an exhibit a new original. Marks and page choices pointed at the old one, so they go. */
  async function replaceFile(job, caseId, id, bytes, extras) {
    const fresh = await stageFile(job, caseId, made(files, '', bytes), extras);
    const renew = ({ fileName, caption, exhibitIds, included, sortIndex, addedAt }) => ({
      ...fresh,
      ...{ id, fileName, caption, exhibitIds, included, sortIndex, addedAt },
    });
    save(caseId, { evidence: replaceById(dossierOf(caseId).evidence, id, renew) });
  }

  return { stageFile, commitFile, addFile, replaceFile };
}
