import { JOURNAL } from './keys';

/**
 * Saves changes in the background, one batch at a time. A batch of several keys goes to the journal
 * first, because iOS does not write keys together: after a stop, either none or all of it is found.
 * A batch that fails stays queued, and goes out with the next.
 */
export function createWriter(keyValue, onSettled) {
  const queued = new Map();
  let running = null;
  let hasJournal = false;

  async function writeBatch() {
    const batch = [...queued];
    if (batch.length > 1 || hasJournal) {
      hasJournal = true;
      await keyValue.set(JOURNAL, JSON.stringify(batch));
    }
    for (const [key, value] of batch) {
      await (value === null ? keyValue.removeMany([key]) : keyValue.set(key, JSON.stringify(value)));
    }
    if (hasJournal) await keyValue.removeMany([JOURNAL]);
    hasJournal = false;
    batch.filter(([key, value]) => queued.get(key) === value).forEach(([key]) => queued.delete(key));
  }

  async function drain() {
    // Lets everything that one action changes join the same batch.
    await null;
    let failure = null;
    try {
      while (queued.size) await writeBatch();
    } catch (error) {
      failure = error ?? new Error('the save failed');
    }
    running = null;
    onSettled(failure);
    return failure;
  }

  /** Resolves to null once everything queued is saved, or to the error that stopped it. */
  const flush = () => (running ??= drain());

  return {
    flush,
    /** A null value removes its key. */
    queue(key, value) {
      queued.set(key, value);
      flush();
    },
    /** Takes up a journal that an earlier run left unfinished. */
    resume(batch) {
      hasJournal = true;
      batch.forEach(([key, value]) => queued.set(key, value));
      return flush();
    },
    async discard() {
      queued.clear();
      await running;
      hasJournal = false;
    },
  };
}
