import { refreshListing } from './listing';
import { keepTime, timeAt } from './ticking';

/** Opening the data, taking up what the last run left, and deleting it all. */
export function createLifecycle(core, jobs, steps) {
  const { records, device, read, clock, setSession } = core;
  const { resumeInterruptedPick, forgetPick, collectArrivals, reportUnfinishedImport, refreshEntitlement } =
    steps;
  let hasStarted = false;

  const collectWaitingFiles = () => Promise.allSettled([resumeInterruptedPick(), collectArrivals()]);

  /** Finishes what the last run left, once the first screen is up. Scratch goes last: a pick may still be in it. */
  async function tidyUp() {
    reportUnfinishedImport();
    refreshListing(records);
    await jobs.sweep();
    const pick = records.get('pick');
    await collectWaitingFiles();
    forgetPick(pick);
    await jobs.enqueue(() => !records.get('pick') && device.files.clearScratch()).catch(() => {});
  }

  async function open() {
    setSession({ phase: 'opening' });
    try {
      await records.open(device.files.removeAll);
      setSession({ phase: 'ready' });
      await records.casesRead();
    } catch (openError) {
      setSession({ phase: 'failed', openError });
      return;
    }
    refreshEntitlement();
    await tidyUp();
  }

  /** Deadlines and the plan are read against the clock, so they are refreshed whenever the app is seen again. */
  function wake() {
    setSession(timeAt(clock()));
    // Opening ends by doing the same.
    if (read.session().phase !== 'ready' || !records.hasAllCases()) return undefined;
    refreshEntitlement();
    return collectWaitingFiles();
  }

  return {
    open,
    wake,

    /** Opens the data, the first time, and listens to the device. Returns a function that stops listening. */
    start() {
      const stops = [device.arrivals.watch(wake), device.onForeground(wake), keepTime(core)];
      if (hasStarted) wake();
      else open();
      hasStarted = true;
      return () => stops.forEach((stop) => stop());
    },

    async deleteAllData() {
      setSession({ phase: 'opening', notAdded: null });
      jobs.cancel();
      device.engine.reset();
      await jobs
        .enqueue(() => records.erase(device.files.removeAll))
        .then(
          () => setSession({ phase: 'ready' }),
          (openError) => setSession({ phase: 'failed', openError }),
        );
    },
  };
}
