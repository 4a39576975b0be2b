// Which waiting job runs next, and on which worker. Drawing and reading each have workers of their own.
import { range } from '../../utils/lists';

const MOST_DRAWERS = 4;
const MOST_READERS = 3;
// What a screen is waiting for goes first.
const ORDER = ['textOf', 'inspect', 'draw', 'prepare', 'read'];

const laneOf = ({ name }) => (name === 'read' ? 'read' : 'draw');

/** Reading goes on behind the screens, so it leaves them half of the cores. */
export function slotsIn(lane, cores) {
  const count = lane === 'read' ? Math.min(MOST_READERS, cores >> 1) : Math.min(MOST_DRAWERS, cores);
  return range(Math.max(1, count)).map((index) => `${lane}${index}`);
}

/**
 * `running` maps busy slots to their jobs, and `lastKeys` every slot to the file that it has open.
 * Returns `{ job, slot }`, or null if nothing should start yet.
 */
export function nextToRun({ waiting, running, lastKeys, cores }) {
  const busy = [...running.values()];
  // A job that was running when the engine died goes again alone: it may have been short of memory, or the cause.
  const retry = waiting.find(({ isRetry }) => isRetry);
  if (busy.some(({ isRetry }) => isRetry) || (retry && busy.length)) return null;
  const job = retry ?? ORDER.map((name) => waiting.find((other) => other.name === name)).find(Boolean);
  if (!job) return null;
  // Reading waits for drawing, which needs the same cores.
  if (laneOf(job) === 'read' && busy.some((other) => laneOf(other) === 'draw')) return null;
  const free = slotsIn(laneOf(job), cores).filter((slot) => !running.has(slot));
  const slot = free.find((other) => lastKeys.get(other) === job.file.key) ?? free[0];
  return slot ? { job, slot } : null;
}

/** While several pages are being prepared and none is to be read, the readers' memory is better given back. */
export function spareReaders({ waiting, running, lastKeys, cores }) {
  const busy = [...running.values()];
  const isReading = [...waiting, ...busy].some((job) => laneOf(job) === 'read');
  const isPressed = busy.filter(({ name }) => name === 'prepare').length > 1;
  return isPressed && !isReading ? slotsIn('read', cores).filter((slot) => lastKeys.has(slot)) : [];
}
