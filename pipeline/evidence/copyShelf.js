import { Problem } from '../../utils/problem';

/** Where working copies are kept. They are written outside any job, so it guards against what a job would. */
export function createCopyShelf({ records, read, device: { files } }) {
  const underWay = new Map();

  const isOnRecord = ({ caseId, relativePath }) =>
    read.session().phase === 'ready' &&
    Boolean(records.get('evidence', caseId)?.some((file) => file.relativePath === relativePath));

  return {
    /** Tasks of one name take turns, so that the second finds what the first made. */
    inTurn(name, task) {
      const result = (underWay.get(name) ?? Promise.resolve()).then(task, task);
      const forget = () => underWay.get(name) === result && underWay.delete(name);
      underWay.set(name, result);
      result.then(forget, forget);
      return result;
    },

    /** Null when it is missing or cut short. */
    async readJson(path) {
      try {
        return JSON.parse(new TextDecoder().decode(await files.read(path)));
      } catch {
        return null;
      }
    },

    /**
     * Writes `[path, bytes]` pairs in order. The file may be deleted at any moment, and nothing drawn from it
     * may outlast it. One that `isNew` has no record yet, and is looked after by its import.
     */
    async keep(file, entries, isNew) {
      const checkWanted = () => {
        if (!isNew && !isOnRecord(file)) throw new Problem('That file no longer exists.', 'cancelled');
      };
      checkWanted();
      try {
        for (const [path, bytes] of entries) await files.write(path, bytes);
        checkWanted();
      } catch (error) {
        await Promise.allSettled(entries.map(([path]) => files.remove(path)));
        throw error;
      }
    },
  };
}

export const jsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value));
