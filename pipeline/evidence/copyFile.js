import { evidenceItem } from '../../records/evidenceItem';
import { ownPathsOf, pathIn, stemOf } from '../../services/evidence/paths';
import { missingOriginal } from './workingCopies';

/**
 * Gives a case its own copy of a file, with every mark and choice. Resolves to the new record, unsaved.
 * Call it within a job on that case, which clears up if the record is never saved.
 */
export async function copyFileTo({ device: { files, newId }, now }, file, caseId) {
  const id = newId();
  const moved = (path) => path.replace(stemOf(file), pathIn(caseId, id));
  for (const path of ownPathsOf(file)) {
    if ((await files.sizeOf(path)) === null) throw missingOriginal(file);
    await files.copy(path, moved(path));
  }
  const paths = { relativePath: moved(file.relativePath), textPath: moved(file.textPath) };
  return evidenceItem.create({ ...file, ...paths, id, caseId, addedAt: now() });
}
