import { sourceOf } from '../../services/evidence/choices';
import { mayBeUpsideDown, surerOf } from '../../services/reading/direction';
import { readingPath } from '../../services/reading/paths';
import { readingFrom, withFailure, withReading } from '../../services/reading/recording';
import { isChecked } from '../../services/reading/unread';
import { replaceById } from '../../utils/lists';
import { createCopyShelf, jsonBytes } from '../evidence/copyShelf';

/**
 * Reads single pages. A reading is kept beside its file, and in the session's `readings` by that path,
 * where null stands for a page that could not be read. What must outlast it goes on the file's record.
 */
export function createPageReadings(core, jobs) {
  const { records, device, read, save, setSession } = core;
  const shelf = createCopyShelf(core);
  const underWay = new Map();

  const held = () => read.session().readings;

  /** The file as it is stored at this moment, if a reading that was begun for it still fits it. */
  const stillThere = (file) =>
    read.session().phase === 'ready' &&
    records
      .get('evidence', file.caseId)
      ?.find(
        ({ relativePath, rotation }) => relativePath === file.relativePath && rotation === file.rotation,
      );

  async function obtain(file, page, signal) {
    const path = readingPath(file, page);
    const kept = held()[path] ?? (await shelf.readJson(path));
    if (Array.isArray(kept?.lines)) return kept;
    const readAt = async (rotation) =>
      readingFrom(await device.engine.read(sourceOf(file), { page, rotation }, { signal }), rotation);
    const asShown = await readAt(file.rotation);
    const reading = mayBeUpsideDown(asShown)
      ? surerOf(asShown, await readAt((file.rotation + 180) % 360))
      : asShown;
    // A copy that cannot be written is made again when it is next needed.
    await shelf.keep(file, [[path, jsonBytes(reading)]]).catch(() => {});
    return reading;
  }

  function record(file, page, reading) {
    const { caseId } = file;
    if (isChecked(file, page)) return;
    const changed = reading
      ? withReading(file, page, reading, records.get('case', caseId), device.newId)
      : withFailure(file, page);
    const isCovered = changed.marks !== file.marks;
    const evidence = replaceById(records.get('evidence', caseId), file.id, () => changed);
    save(caseId, { evidence }, isCovered ? [jobs.markChange(caseId)] : []);
    // The pictures that were drawn with the number in sight go.
    if (isCovered) jobs.sweep();
  }

  async function settle(file, page, signal) {
    const reading = await obtain(file, page, signal).catch(() => null);
    const current = !signal.aborted && stillThere(file);
    if (!current) return;
    record(current, page, reading);
    setSession({ readings: { ...held(), [readingPath(file, page)]: reading } });
  }

  return {
    isTried(file, page) {
      const path = readingPath(file, page);
      return underWay.has(path) || held()[path] === null || (path in held() && isChecked(file, page));
    },

    /** Never rejects for a page that cannot be read: that is noted on its file. */
    readPage(file, page) {
      const path = readingPath(file, page);
      if (!underWay.has(path)) {
        const controller = new AbortController();
        const done = settle(file, page, controller.signal).finally(
          () => underWay.get(path)?.done === done && underWay.delete(path),
        );
        underWay.set(path, { file, controller, done });
      }
      return underWay.get(path).done;
    },

    /** Stops reading files that were deleted or turned, and lets go of what was read of any but these. */
    keepOnly(isWanted) {
      for (const [path, { file, controller }] of underWay) {
        if (stillThere(file)) continue;
        controller.abort();
        underWay.delete(path);
      }
      const wanted = Object.entries(held()).filter(([path]) => isWanted(path));
      if (wanted.length < Object.keys(held()).length) setSession({ readings: Object.fromEntries(wanted) });
    },
  };
}
