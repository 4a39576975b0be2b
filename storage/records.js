import { RECORD_TYPES } from '../records';
import { FORMAT_VERSION } from '../records/migrations';
import { Problem } from '../utils/problem';
import { ERASING, FORMAT, JOURNAL, keyOf, OUTDATED, parseValue, partsOf } from './keys';
import { migrate } from './migrate';
import { createWriter } from './writer';

// Android writes a value of any size, but cannot read back one over about 2 MB.
const MAX_VALUE_LENGTH = 1_000_000;

/** The records in memory, read from storage on demand and saved after every change. */
export function createRecords(keyValue) {
  const values = new Map();
  const notLoaded = new Set();
  /** Raw text by key, or null where even that could not be read. These keys are never written. */
  const unreadable = new Map();
  const lists = new Map();
  const listeners = new Set();
  let outdated = new Map();
  let saveError = null;

  const notify = () => listeners.forEach((listener) => listener());
  const writer = createWriter(keyValue, (error) => {
    if (error === saveError) return;
    saveError = error;
    notify();
  });

  // One bad row fails a whole read, so a failed read is repeated key by key.
  async function readEach(keys) {
    try {
      return await keyValue.getMany(keys);
    } catch {
      const texts = [];
      for (const key of keys) texts.push((await keyValue.getMany([key]).catch(() => []))[0]);
      return texts;
    }
  }

  function remember(key, value) {
    notLoaded.delete(key);
    unreadable.delete(key);
    lists.delete(partsOf(key).type);
    if (value === null) values.delete(key);
    else values.set(key, value);
  }

  async function loadKeys(wanted) {
    const keys = wanted.filter((key) => notLoaded.has(key));
    if (!keys.length) return;
    (await readEach(keys)).forEach((text, index) => {
      const key = keys[index];
      if (!notLoaded.has(key)) return;
      const value = outdated.has(key) ? null : (parseValue(key, text) ?? null);
      remember(key, value);
      if (value === null) unreadable.set(key, text ?? null);
    });
    notify();
  }

  const loadTypes = (isWanted) => loadKeys([...notLoaded].filter((key) => isWanted(partsOf(key))));

  function forgetAll() {
    [values, notLoaded, unreadable, lists, outdated].forEach((collection) => collection.clear());
    saveError = null;
  }

  /** `removeFiles` runs between the mark and its removal, so a stop at any point is finished at the next start. */
  async function erase(removeFiles) {
    await writer.discard();
    // A full disk may refuse the mark, and must not stand in the way of deleting.
    await keyValue.set(ERASING, 'true').catch(() => {});
    forgetAll();
    await removeFiles();
    const keys = (await keyValue.keys()).filter((key) => key !== ERASING);
    if (keys.length) await keyValue.removeMany(keys);
    await keyValue.removeMany([ERASING]);
  }

  /** Resolves to the changes that the journal held, and to the failure if they could not be saved. */
  async function finishJournal() {
    const [text] = await keyValue.getMany([JOURNAL]);
    const batch = parseValue(JOURNAL, text) ?? [];
    const failure = await writer.resume(batch);
    return { batch, failure };
  }

  async function readFormat() {
    const format = parseValue(FORMAT, (await keyValue.getMany([FORMAT]))[0]) ?? FORMAT_VERSION;
    if (format <= FORMAT_VERSION) return format;
    throw new Problem(
      'Your data was saved by a newer version of this app. It has been left untouched: update the app to open it.',
      'newer',
    );
  }

  async function open(removeFiles) {
    forgetAll();
    let keys = await keyValue.keys();
    if (keys.includes(ERASING)) return erase(removeFiles);
    let storedFormat = await readFormat();
    const { batch, failure } = keys.includes(JOURNAL) ? await finishJournal() : { batch: [] };
    if (batch.length && !failure) [keys, storedFormat] = [await keyValue.keys(), await readFormat()];
    if (storedFormat < FORMAT_VERSION || keys.includes(OUTDATED)) {
      if (failure) throw failure;
      outdated = await migrate({ keys, storedFormat, readEach, writer });
    }
    keys.filter((key) => key !== JOURNAL && key !== OUTDATED).forEach((key) => notLoaded.add(key));
    if (failure)
      batch.forEach(([key, value]) => remember(key, parseValue(key, JSON.stringify(value)) ?? null));
    await loadTypes(({ type, caseId }) => !caseId || type === 'case');
  }

  function write(key, value) {
    if (value !== null && key !== FORMAT && !values.has(FORMAT)) write(FORMAT, FORMAT_VERSION);
    if (unreadable.has(key) && !partsOf(key).caseId) {
      // The app cannot run without its settings, so a change to unreadable ones lasts until it closes.
      values.set(key, value ?? undefined);
      return;
    }
    remember(key, value);
    writer.queue(key, value);
    if (outdated.delete(key)) writer.queue(OUTDATED, Object.fromEntries(outdated));
  }

  return {
    open,
    erase,
    flush: writer.flush,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    saveError: () => saveError,
    get: (type, caseId) => values.get(keyOf(type, caseId)),
    /** Every loaded record of a type. The same array is returned until one of them changes. */
    all(type) {
      if (!lists.has(type)) {
        const prefix = `${type}/`;
        lists.set(
          type,
          [...values].filter(([key]) => key.startsWith(prefix)).map(([, value]) => value),
        );
      }
      return lists.get(type);
    },
    load: (types, caseId) =>
      caseId
        ? loadKeys(types.map((type) => keyOf(type, caseId)))
        : loadTypes(({ type }) => types.includes(type)),
    isLoaded: (type, caseId) => !notLoaded.has(keyOf(type, caseId)),
    isUnreadable: (type, caseId) => unreadable.has(keyOf(type, caseId)),
    unreadableCount: () => unreadable.size,
    unreadableValues: () => Object.fromEntries(unreadable),
    /** Applies `[type, caseId, value]` changes together. A null value removes the record. */
    put(changes) {
      changes.forEach(([type, , value]) => value !== null && RECORD_TYPES[type]?.check(value));
      const keyed = changes.map(([type, caseId, value]) => [keyOf(type, caseId), value]);
      if (keyed.some(([, value]) => JSON.stringify(value).length > MAX_VALUE_LENGTH))
        throw new Problem('This case cannot hold any more. Remove some of its marks or files first.');
      const isUnread = (key) => partsOf(key).caseId && (unreadable.has(key) || notLoaded.has(key));
      if (keyed.some(([key, value]) => value !== null && isUnread(key))) {
        throw new Problem(
          'That part of your data could not be read, so it has been left as it is. An export includes it.',
        );
      }
      keyed.forEach(([key, value]) => write(key, value));
      notify();
    },
  };
}
