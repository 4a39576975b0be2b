import { isPdf } from '../services/evidence/intake';
import { pathIn } from '../services/evidence/paths';
import { prepareImage } from './prepareImage';
import { preparePdf } from './preparePdf';

/** Makes a file's working copies under a new name, so the old ones stay valid until the record moves on. */
export function prepareFile(file, device, job, source) {
  const stem = pathIn(file.caseId, device.newId().slice(0, 8));
  return isPdf(file) ? preparePdf(file, stem, device, job) : prepareImage(file, stem, device, source);
}
