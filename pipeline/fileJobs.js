import { INBOX, isInUse } from '../services/evidence/paths';
import { cancelled } from '../utils/problem';
import { CASE_PARTS } from '../records';

/**
 * Runs work on files one job at a time. A folder is marked before it is touched and swept afterwards:
 * whatever no saved record names is removed. So a failed, cancelled or interrupted job needs no clean-up
 * of its own, and a file is deleted only after the record that named it is gone.
 */
export function createFileJobs({ records, device: { files, engine }, read, setSession }) {
  let queue = Promise.resolve();
  const waiting = new Set();

  const marks = () => records.get('sweep') ?? [];
  const markChange = (folder) => ['sweep', null, [...marks(), folder]];

  /** Nothing is removed from a folder whose records cannot be read. */
  async function sweepFolder(folder) {
    if (folder === INBOX ? records.isUnreadable('inbox') : read.hasUnknownFiles(folder)) return;
    const listOf = (type) => records.get(type, folder) ?? [];
    // Asked again before each removal, since a choice may be undone while a sweep runs.
    const isKept = (path) =>
      folder === INBOX
        ? read.inbox().some((held) => held.path === path)
        : isInUse(path, listOf('evidence'), listOf('packets'));
    const paths = await files.list(folder);
    const strays = paths.filter((path) => !isKept(path));
    strays.forEach((path) => engine.close({ path }));
    if (strays.length === paths.length) await files.removeFolder(folder);
    else for (const path of strays) if (!isKept(path)) await files.remove(path);
  }

  async function sweep() {
    const marked = marks();
    if (!marked.length) return;
    for (const folder of new Set(marked)) {
      await records.load(CASE_PARTS, folder);
      if (await records.flush()) return;
      await sweepFolder(folder);
    }
    const later = marks().slice(marked.length);
    records.put([['sweep', null, later.length ? later : null]]);
    await records.flush();
  }

  function enqueue(task) {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  // A sweep that fails keeps its marks, and is tried again after the next job or start.
  const sweepQuietly = () => sweep().catch(() => {});

  function createJob(folders) {
    const controller = new AbortController();
    const { signal } = controller;
    const stopped = new Promise((resolve) => signal.addEventListener('abort', resolve));
    const check = () => {
      if (signal.aborted) throw cancelled();
    };
    return {
      folders,
      check,
      signal,
      cancel: () => controller.abort(),
      report(label, fraction) {
        check();
        setSession({ job: { caseId: folders[0], label, fraction } });
      },
      /** Stops waiting on cancel, since a WebView that hangs cannot be told to stop. */
      unlessCancelled: (promise) => Promise.race([promise, stopped.then(check)]),
    };
  }

  function run(folders, work) {
    const job = createJob(folders);
    waiting.add(job);
    // Work that starts while all data is being deleted would write some of it back.
    if (read.session().phase !== 'ready') job.cancel();
    return enqueue(async () => {
      try {
        job.check();
        folders.forEach((folder) => records.put([markChange(folder)]));
        const failure = folders.length && (await records.flush());
        if (failure) throw failure;
        return await work(job);
      } finally {
        waiting.delete(job);
        await sweepQuietly();
        setSession({ job: null });
      }
    });
  }

  return {
    run,
    enqueue,
    markChange,
    sweep: () => enqueue(sweepQuietly),
    /** Cancels the jobs on one folder, or all of them. */
    cancel: (folder) => waiting.forEach((job) => (!folder || job.folders.includes(folder)) && job.cancel()),
  };
}
