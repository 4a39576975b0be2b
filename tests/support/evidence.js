import { evidenceItem } from '../../records/evidenceItem';
import { EXTENSIONS } from '../../services/evidence/fileTypes';
import { TODAY } from './cases';

/** A file's record, for tests of the rules. */
export const fileWith = ({ id = 'file', caseId = 'a', mimeType = 'image/png', ...fields } = {}) =>
  evidenceItem.create({
    id,
    caseId,
    mimeType,
    byteSize: 1000,
    relativePath: `${caseId}/${id}.${EXTENSIONS[mimeType]}`,
    fileName: `${id}.${EXTENSIONS[mimeType]}`,
    addedAt: `${TODAY}T12:00:00.000Z`,
    ...fields,
  });
