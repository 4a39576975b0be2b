import { evidenceItem } from '../../records/evidenceItem';
import { linked } from '../../services/checklist/checklist';
import { guidanceFor } from '../../services/checklist/guidance';
import {
  checkRoom,
  checkSize,
  EVIDENCE_LIMITS,
  EXTENSIONS,
  identify,
} from '../../services/evidence/fileTypes';
import { pathIn } from '../../services/evidence/paths';
import { replaceById } from '../../utils/lists';
import { explain, Problem } from '../../utils/problem';
import { clip } from '../../utils/text';
import { prepareFile } from './prepareFile';

/** The steps by which a picked, shared or sample file becomes evidence. */
export function createIntake({ device, now, dossierOf, save, setSession }) {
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
    setSession({ notAdded: null });
    for (const [index, source] of sources.entries()) {
      job.report(`Adding file ${index + 1} of ${sources.length}`, index / sources.length);
      try {
        await take(source);
      } catch (error) {
        if (error.code === 'cancelled') throw error;
        refused.push({ name: source.name, cause: explain(error) });
      }
    }
    if (refused.length) setSession({ notAdded: { folder: job.folders[0], refused } });
  }

  async function addFile(job, { caseId, itemIds = [], picker }, name, readBytes, otherChanges = () => []) {
    checkRoom(dossierOf(caseId).evidence.length);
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

    const { evidence, items } = dossierOf(caseId);
    const item = items.find((candidate) => candidate.id === itemIds[0]);
    const file = evidenceItem.create({
      ...original,
      ...preparation,
      pageCount: preparation.prepared.pageCount ?? 1,
      fileName: clip(name, EVIDENCE_LIMITS.fileName),
      caption: item?.label ?? '',
      included: !(item && guidanceFor(item).forMerchant),
      sortIndex: evidence.length,
      addedAt: now(),
    });
    const checklist = itemIds.reduce(
      (list, itemId) => replaceById(list, itemId, (each) => linked(each, id)),
      items,
    );
    save(caseId, { evidence: [...evidence, file], ...(item && { checklist }) }, otherChanges());
  }

  const discardAll = (sources) => Promise.allSettled(sources.map(files.incoming.discard));

  return { readIncoming, takeEach, addFile, discardAll };
}
