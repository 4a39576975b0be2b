import { RECORD_TYPES } from '../records';
import { FORMAT_VERSION } from '../records/migrations';
import { Problem } from '../utils/problem';
import { ERASING, FORMAT, isOfCase, keyOf, OUTDATED, parseValue, partsOf, SINGLE_KEYS } from './keys';
import { recover } from './recover';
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
  /** The cases are read behind the first screen. Null once they have been. */
  let awaitedCases = null;

  const notify = () => listeners.forEach((listener) => listener());
  const writer = createWriter(keyValue, (error) => {
    if (error === saveError) return;
    saveError = error;
    notify();
  });

  // One bad row fails a whole read, so a failed read is repeated key by key. Null is absent, and undefined failed.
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
      const mayBeLacking = RECORD_TYPES[key]?.isCopy || (text === null && !isOfCase(key));
      if (value === null && !mayBeLacking) unreadable.set(key, text ?? null);
    });
    notify();
  }

  const loadTypes = (types) => loadKeys([...notLoaded].filter((key) => types.includes(partsOf(key).type)));
  const isLoaded = (key) => !awaitedCases && !notLoaded.has(key);

  function forgetAll() {
    [values, notLoaded, unreadable, lists, outdated].forEach((collection) => collection.clear());
    saveError = null;
    awaitedCases = null;
  }

  /** `removeFiles` runs between the mark and its removal, so a stop at any point is finished at the next start. */
  async function erase(removeFiles) {
    await Promise.allSettled([awaitedCases]);
    await writer.discard();
    // A full disk may refuse the mark, and must not stand in the way of deleting.
    await keyValue.set(ERASING, 'true').catch(() => {});
    forgetAll();
    await removeFiles();
    const keys = (await keyValue.keys()).filter((key) => key !== ERASING);
    if (keys.length) await keyValue.removeMany(keys);
    await keyValue.removeMany([ERASING]);
  }

  /** Resolves once the first screen has what it needs. With a listing, that is before the cases are read. */
  async function open(removeFiles) {
    forgetAll();
    if ((await keyValue.getMany([ERASING]))[0] !== null) return erase(removeFiles);
    const { unsaved, ...recovered } = await recover({ keyValue, readEach, writer });
    outdated = recovered.outdated;
    unsaved.forEach((value, key) => remember(key, parseValue(key, JSON.stringify(value)) ?? null));
    const expect = (keys) => keys.forEach((key) => unsaved.has(key) || notLoaded.add(key));

    async function readCases() {
      expect((await keyValue.keys()).filter(isOfCase));
      await loadTypes(['case']);
      awaitedCases = null;
      notify();
    }

    expect(SINGLE_KEYS);
    await loadKeys(SINGLE_KEYS);
    awaitedCases = readCases();
    if (!values.has('listing')) await awaitedCases;
  }

  function write(key, value) {
    if (value !== null && key !== FORMAT && !values.has(FORMAT)) write(FORMAT, FORMAT_VERSION);
    if (unreadable.has(key) && !isOfCase(key)) {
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
    /** Whatever is loaded, the cases are too. */
    async load(types, caseId) {
      await awaitedCases;
      await (caseId ? loadKeys(types.map((type) => keyOf(type, caseId))) : loadTypes(types));
    },
    casesRead: async () => awaitedCases,
    hasAllCases: () => !awaitedCases,
    isLoaded: (type, caseId) => isLoaded(keyOf(type, caseId)),
    isUnreadable: (type, caseId) => unreadable.has(keyOf(type, caseId)),
    unreadableCount: () => unreadable.size,
    unreadableValues: () => Object.fromEntries(unreadable),
    /** Applies `[type, caseId, value]` changes together. A null value removes the record. */
    put(changes) {
      changes.forEach(([type, , value]) => value !== null && RECORD_TYPES[type]?.check(value));
      const keyed = changes.map(([type, caseId, value]) => [keyOf(type, caseId), value]);
      if (keyed.some(([, value]) => JSON.stringify(value).length > MAX_VALUE_LENGTH))
        throw new Problem('This case cannot hold any more. Remove some of its marks or files first.');
      const isUnread = (key) => isOfCase(key) && (unreadable.has(key) || !isLoaded(key));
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
