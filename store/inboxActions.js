import { EXTENSIONS, identify } from '../services/evidence/fileTypes';
import { INBOX, pathIn } from '../services/evidence/paths';
import { without } from '../utils/lists';
import { explain } from '../utils/problem';
import { CASE_PARTS } from '../records';

/** Files shared into the app are held in the inbox until the merchant picks their case. */
export function createInboxActions(
  { records, device, read, setSession },
  jobs,
  { addFile, takeEach, readIncoming, discardAll },
) {
  const { files } = device;
  let collecting = Promise.resolve();

  async function hold(job, source) {
    const bytes = await readIncoming(source);
    const path = pathIn(INBOX, `${device.newId()}.${EXTENSIONS[identify(bytes)]}`);
    await files.write(path, bytes);
    job.check();
    records.put([['inbox', null, [...read.inbox(), { path, name: source.name }]]]);
  }

  /** A cancelled share is let go, or it would come back the next time the app is seen. */
  async function holdAll(sources) {
    try {
      await jobs.run([INBOX], (job) => takeEach(job, sources, (source) => hold(job, source)));
    } catch (error) {
      if (error.code !== 'cancelled') throw error;
    }
    await discardAll(sources);
  }

  const report = (error) =>
    setSession({ notAdded: { folder: INBOX, refused: [{ name: 'Shared files', cause: explain(error) }] } });

  return {
    /** A share wakes the app twice, by link and by foreground, so collections take turns. */
    collectArrivals: () =>
      (collecting = collecting.then(() => device.arrivals.collect(holdAll)).catch(report)),

    /** A held file that the case refuses stays held. */
    async fileInbox(caseId) {
      await records.load(CASE_PARTS, caseId);
      const add = (job, held) =>
        addFile(
          job,
          { caseId },
          held.name,
          () => files.read(held.path),
          () => [['inbox', null, without(read.inbox(), held)]],
        );
      await jobs.run([caseId, INBOX], (job) => takeEach(job, read.inbox(), (held) => add(job, held)));
    },

    discardInbox() {
      records.put([['inbox', null, null], jobs.markChange(INBOX)]);
      return jobs.sweep();
    },
  };
}
