import { FORMAT_VERSION } from '../records/migrations';
import { Problem } from '../utils/problem';
import { FORMAT, JOURNAL, OUTDATED, parseValue } from './keys';
import { migrate } from './migrate';

async function readMarks(keyValue) {
  const [format, journal, outdated] = await keyValue.getMany([FORMAT, JOURNAL, OUTDATED]);
  const storedFormat = parseValue(FORMAT, format) ?? FORMAT_VERSION;
  if (storedFormat > FORMAT_VERSION) {
    throw new Problem(
      'Your data was saved by a newer version of this app. It has been left untouched: update the app to open it.',
      'newer',
    );
  }
  return { storedFormat, journal, earlier: outdated === null ? null : JSON.parse(outdated) };
}

/**
 * Finishes the last run's save, and upgrades what is in an earlier format. Resolves to the changes that still
 * cannot be saved, and the keys that could not be upgraded.
 */
export async function recover({ keyValue, readEach, writer }) {
  let marks = await readMarks(keyValue);
  let failure = null;
  const batch = parseValue(JOURNAL, marks.journal) ?? [];
  if (marks.journal !== null) {
    failure = await writer.resume(batch);
    if (!failure) marks = await readMarks(keyValue);
  }
  const { storedFormat, earlier } = marks;
  if (storedFormat === FORMAT_VERSION && !earlier)
    return { unsaved: new Map(failure ? batch : []), outdated: new Map() };
  if (failure) throw failure;
  const keys = await keyValue.keys();
  return { unsaved: new Map(), outdated: await migrate({ keys, storedFormat, earlier, readEach, writer }) };
}
