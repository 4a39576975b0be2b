import { INBOX } from '../../services/evidence/paths';
import { inTurns } from '../../utils/inTurns';
import { explain } from '../../utils/problem';
import { AT_ONCE } from './workingCopies';

// Two more are being copied or saved meanwhile, so that no worker waits for the disk.
const STAGED_AT_ONCE = AT_ONCE + 2;

const CANCELLED = 'You cancelled before it was added.';
const INTERRUPTED = 'The app was closed before it was added. Add it again.';

const refusalOf = ({ name }, error) => ({
  name,
  cause: explain(error),
  ...(error.offer && { offer: error.offer }),
});

/**
 * Imports files as one job. `stage` does the slow work, on several at once; `commit` saves each result, in the
 * order given and together with the changes that it is handed. Every file that is not added is named with its
 * cause: when it is refused, after a cancel, and at the next start if the app is closed part-way.
 */
export async function importBatch({ records, read, setSession }, jobs, { folders, arrivals, stage, commit }) {
  const [folder] = folders;
  const staged = [];
  const refused = [];
  let settledCount = 0;

  const notAdded = (from, cause) => [
    ...refused,
    ...arrivals.slice(from).map(({ name }) => ({ name, cause })),
  ];

  function noteFrom(index) {
    const rest = notAdded(index, INTERRUPTED).map(({ name, cause }) => ({ name, cause }));
    return ['unfinishedImport', null, index < arrivals.length ? { folder, refused: rest } : null];
  }

  function settle(index) {
    const { value, error } = staged[index];
    try {
      if (error) throw error;
      commit(value, arrivals[index], [noteFrom(index + 1)]);
    } catch (failure) {
      if (failure.code === 'cancelled') throw failure;
      refused.push(refusalOf(arrivals[index], failure));
      records.put([noteFrom(index + 1)]);
    }
  }

  async function work(job) {
    const report = () =>
      job.report(`Adding file ${settledCount + 1} of ${arrivals.length}`, settledCount / arrivals.length);
    setSession({ notAdded: null });
    records.put([noteFrom(0)]);
    try {
      await inTurns(arrivals, STAGED_AT_ONCE, async (arrival, index) => {
        report();
        staged[index] = await stage(job, arrival).then(
          (value) => ({ value }),
          (error) => ({ error }),
        );
        for (; staged[settledCount]; settledCount += 1) {
          job.check();
          settle(settledCount);
        }
        if (settledCount < arrivals.length) report();
      });
    } finally {
      if (records.get('unfinishedImport')) records.put([['unfinishedImport', null, null]]);
    }
  }

  function tell(cause) {
    const files = notAdded(settledCount, cause);
    const isStillThere =
      read.session().phase === 'ready' && (folder === INBOX || records.get('case', folder));
    if (files.length && isStillThere) setSession({ notAdded: { folder, refused: files } });
  }

  try {
    await jobs.run(folders, work);
  } catch (error) {
    tell(error.code === 'cancelled' ? CANCELLED : explain(error));
    throw error;
  }
  tell();
}
