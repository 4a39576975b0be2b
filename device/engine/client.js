import { engineFailed, missing } from '../../engine/problems';
import { cancelled } from '../../utils/problem';
import { afterRunningFor } from '../../utils/waiting';
import { nextToRun, spareReaders, slotsIn } from './lanes';
import { startSession } from './session';

// Far beyond what a slow phone needs. A job that takes longer has hung.
const PATIENCE_MS = { textOf: 60_000, inspect: 60_000, draw: 60_000, prepare: 90_000, read: 240_000 };

const nameOf = ({ path, incoming }) => path ?? incoming.uri;

/**
 * The app's side of the page engine. `host` is the platform's: `connect` loads the page, `sizeOf` finds a source,
 * `send` passes on what goes ahead of a job, and `pieceOf` reads a range that the engine asks for.
 */
export function createEngine(host, patience = PATIENCE_MS) {
  let waiting = [];
  const running = new Map();
  const lastKeys = new Map();
  let session = null;
  let cores = 1;

  function liveSession() {
    if (session && !session.hasEnded()) return session;
    session = startSession(host);
    session.ready.then(
      (count) => {
        cores = count || 2;
        startJobs();
      },
      () => {},
    );
    return session;
  }

  async function run(job, slot) {
    const current = liveSession();
    const stopWaiting = afterRunningFor(patience[job.name], () => current.end(engineFailed('it hung')));
    try {
      job.resolve(await current.run(slot, job));
    } catch (error) {
      const mayRetry = error.code === 'engine' && !job.isRetry && !job.signal?.aborted;
      if (mayRetry) waiting.push(Object.assign(job, { isRetry: true }));
      else job.reject(error);
    }
    stopWaiting();
    running.delete(slot);
    startJobs();
  }

  function startJobs() {
    for (let next; (next = nextToRun({ waiting, running, lastKeys, cores }));) {
      const { job, slot } = next;
      waiting = waiting.filter((other) => other !== job);
      running.set(slot, job);
      lastKeys.set(slot, job.file.key);
      run(job, slot);
    }
    const spare = spareReaders({ waiting, running, lastKeys, cores });
    spare.forEach((slot) => lastKeys.delete(slot));
    if (spare.length) session.retire(spare);
  }

  async function call(name, source, request = {}, { signal } = {}) {
    const size = await host.sizeOf(source);
    if (signal?.aborted) throw cancelled();
    if (size === null) throw missing();
    const file = { source, size, name: nameOf(source), key: `${nameOf(source)} ${size}` };
    const job = { name, file, request, signal };
    function cancel() {
      waiting = waiting.filter((other) => other !== job);
      job.reject(cancelled());
    }
    signal?.addEventListener('abort', cancel);
    return new Promise((resolve, reject) => {
      waiting.push(Object.assign(job, { resolve, reject }));
      startJobs();
    }).finally(() => signal?.removeEventListener('abort', cancel));
  }

  return {
    inspect: (source, options) => call('inspect', source, {}, options),
    draw: (...request) => call('draw', ...request),
    prepare: (...request) => call('prepare', ...request),
    read: (...request) => call('read', ...request),
    textOf: (...request) => call('textOf', ...request),
    close: (source) => session?.closeNamed(nameOf(source)),

    /** Starts it ahead of need. If that fails, the first job starts it again and reports. */
    warmUp() {
      const current = liveSession();
      current.ready.then(() => current.warmUp(slotsIn('draw', cores))).catch(() => {});
    },

    /** Cancels every job, and unloads the page with all that it holds. */
    reset() {
      waiting.splice(0).forEach(({ reject }) => reject(cancelled()));
      session?.end(cancelled());
    },
  };
}
