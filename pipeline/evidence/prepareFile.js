import { isPdf } from '../../services/evidence/fileTypes';
import { pathIn } from '../../services/evidence/paths';
import { replaceById } from '../../utils/lists';
import { Problem } from '../../utils/problem';
import { prepareImage } from './prepareImage';
import { preparePdf } from './preparePdf';

/** Makes a file's working copies under a new name, so the old ones stay valid until the record moves on. */
export function prepareFile(file, device, job, source) {
  const stem = pathIn(file.caseId, device.newId().slice(0, 8));
  return isPdf(file) ? preparePdf(file, stem, device, job) : prepareImage(file, stem, device, source);
}

/** Changes how a file prints: its turn, its look or its pages. The original is never touched. */
export async function prepareAgain({ device, dossierOf, save }, job, caseId, id, changes) {
  const dossier = dossierOf(caseId).evidence.find((candidate) => candidate.id === id);
  if (!dossier) return;
  await checkOriginalExists(dossier, device);
  const preparation = await prepareFile({ ...dossier, ...changes }, device, job);
  job.check();
  const isCutAlike = preparation.prepared.parts.length === dossier.prepared.parts.length;
  const update = (latest) => ({
    ...latest,
    ...changes,
    ...preparation,
    omittedParts: isCutAlike ? latest.omittedParts : [],
  });
  save(caseId, { evidence: replaceById(dossierOf(caseId).evidence, id, update) });
}

export async function checkOriginalExists({ relativePath, fileName }, { files }) {
  if ((await files.sizeOf(relativePath)) === null)
    throw new Problem(`${fileName} is missing from this device. Delete it under Evidence and add it again.`);
}
