import { checkTextFileSize, isEmailFile, offeredText } from '../../services/text/textFiles';
import { Problem } from '../../utils/problem';

/** The text of a picked file, which is read where it is and not kept. */
export async function readTextFile({ files, engine }, incoming) {
  const { name } = incoming;
  const size = await files.incoming.sizeOf(incoming);
  if (size === null) throw new Problem('It did not reach the app. Try adding it again.');
  checkTextFileSize(name, size);
  try {
    return offeredText(name, await engine.textOf({ incoming }, { isEmail: isEmailFile(name) }));
  } finally {
    await engine.close({ incoming });
  }
}
