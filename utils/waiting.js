const TICK_MS = 1000;

/** Lets the screens have a turn. */
export const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/**
 * Like setTimeout, but counted in ticks, so that time for which the system suspends the app costs only one.
 * Returns a function that cancels it.
 */
export function afterRunningFor(milliseconds, callback) {
  const step = Math.min(milliseconds, TICK_MS);
  let left = milliseconds;
  const timer = setInterval(() => {
    if ((left -= step) > 0) return;
    clearInterval(timer);
    callback();
  }, step);
  return () => clearInterval(timer);
}
