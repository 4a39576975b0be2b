import { nextTurn } from '../../utils/waiting';

const BYTES_BETWEEN_PAUSES = 512 * 1024;

/** Returns a function to await after each chunk. It reports progress, and lets the screens have a turn. */
export function createPacer(job, label, totalBytes) {
  let [done, pausedAt] = [0, 0];
  return async function afterChunk(length) {
    done += length;
    if (done - pausedAt < BYTES_BETWEEN_PAUSES) return;
    if (Math.floor((100 * done) / totalBytes) > Math.floor((100 * pausedAt) / totalBytes))
      job.report(label, done / totalBytes);
    job.check();
    pausedAt = done;
    await nextTurn();
  };
}
