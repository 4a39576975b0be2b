import { held, picked, takeIn } from '../pipeline/evidence/arrivals';
import { importBatch } from '../pipeline/evidence/batch';
import { CASE_PARTS } from '../records';
import { INBOX, pathIn } from '../services/evidence/paths';
import { explain } from '../utils/problem';

/** Files shared into the app are held in the inbox until the merchant picks their case. */
export function createInboxActions(core, jobs, { stageFile, commitFile }) {
  const { records, device, read, setSession } = core;
  const { files } = device;
  let collecting = Promise.resolve();

  /** A cancelled share is let go, or it would come back the next time the app is seen. */
  async function holdAll(sources) {
    try {
      await importBatch(core, jobs, {
        folders: [INBOX],
        arrivals: sources.map((source) => picked(files, source)),
        stage: (_, arrival) => takeIn(files, arrival, pathIn(INBOX, device.newId())),
        commit: ({ relativePath }, { name }, changes) =>
          records.put([['inbox', null, [...read.inbox(), { path: relativePath, name }]], ...changes]),
      });
    } catch (error) {
      if (error.code !== 'cancelled') throw error;
    }
    await Promise.allSettled(sources.map(files.incoming.discard));
  }

  const release = ({ path }) => ['inbox', null, read.inbox().filter((file) => file.path !== path)];

  const report = (error) =>
    setSession({ notAdded: { folder: INBOX, refused: [{ name: 'Shared files', cause: explain(error) }] } });

  return {
    /** A share wakes the app twice, by link and by foreground, so collections take turns. */
    collectArrivals: () =>
      (collecting = collecting.then(() => device.arrivals.collect(holdAll)).catch(report)),

    /** A held file that the case refuses stays held. */
    async fileInbox(caseId) {
      await records.load(CASE_PARTS, caseId);
      await importBatch(core, jobs, {
        folders: [caseId, INBOX],
        arrivals: read.inbox().map((file) => held(files, file)),
        stage: (job, arrival) => stageFile(job, caseId, arrival),
        commit: (file, arrival, changes) => commitFile(file, [], [release(arrival), ...changes]),
      });
    },

    discardInbox() {
      records.put([['inbox', null, null], jobs.markChange(INBOX)]);
      return jobs.sweep();
    },
  };
}
