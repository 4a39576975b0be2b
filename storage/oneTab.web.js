import { Problem } from '../utils/problem';

// A page that is reloaded lets go of its lock a moment after the new one has started.
const PAUSES_MS = [0, 200, 600];

let isHeld = false;

const takeLock = () =>
  new Promise((resolve, reject) => {
    const holdUntilClosed = (lock) => {
      resolve(Boolean(lock));
      return lock && new Promise(() => {});
    };
    navigator.locks.request('dispute-workspace', { ifAvailable: true }, holdUntilClosed).catch(reject);
  });

/** Each tab keeps the records in memory, so a second one would write over the first and delete its files. */
export async function claimStorage() {
  for (const pause of PAUSES_MS) {
    if (pause) await new Promise((resolve) => setTimeout(resolve, pause));
    isHeld ||= await takeLock();
    if (isHeld) return;
  }
  throw new Problem(
    'Only one tab can save at a time. Carry on there, or close it and try again.',
    'other_tab',
  );
}
