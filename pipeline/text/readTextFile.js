import { pathIn } from '../../services/evidence/paths';
import { checkTextFileSize, isEmailFile, offeredText } from '../../services/text/textFiles';
import { Problem } from '../../utils/problem';

/** The text of a picked file. It passes through `folder`, which must be that of a running job, and is not kept. */
export async function readTextFile({ files, engine, newId }, source, folder) {
  const size = await files.incoming.sizeOf(source);
  if (size === null) throw new Problem('It did not reach the app. Try adding it again.');
  checkTextFileSize(source.name, size);
  const path = pathIn(folder, `${newId()}.txt`);
  await files.incoming.copyTo(source, path);
  try {
    return offeredText(source.name, await engine.textOf({ path }, { isEmail: isEmailFile(source.name) }));
  } finally {
    await engine.close(path);
    await files.remove(path);
  }
}
