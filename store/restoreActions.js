import { openExport } from '../pipeline/archive/openExport';
import { createPacer } from '../pipeline/archive/pacer';
import { isDamage } from '../services/export/archiveProblems';
import { restoredSettings } from '../services/export/restoredSettings';
import { sum } from '../utils/lists';
import { refreshListing } from './listing';

const RESTORING = 'Restoring cases';

export function createRestoreActions({ records, device: { files, pickers }, read, settingsChange }, jobs) {
  const isHere = ({ parts }) =>
    Boolean(records.get('case', parts.case.id)) || records.isUnreadable('case', parts.case.id);

  /** Files go first and a case's records together, so a stop leaves only whole cases. */
  async function restoreCase({ parts, files: wanted }, settings, job, afterChunk) {
    for (const { path, entry } of wanted) {
      await files.writeChunks(path, async (append) => {
        for await (const chunk of entry.chunks()) {
          await append(chunk);
          await afterChunk(chunk.length);
        }
      });
    }
    job.check();
    records.put([
      ...Object.entries(parts).map(([type, value]) => [type, parts.case.id, value]),
      ...(settings ? [settingsChange(restoredSettings(read.settings(), settings))] : []),
    ]);
    const failure = await records.flush();
    if (failure) throw failure;
  }

  /** Resolves to the titles of the cases whose files are damaged, which are left out. */
  async function restoreCases(cases, settings, job) {
    job.report(RESTORING, 0);
    const totalBytes = sum(
      cases.flatMap(({ files: wanted }) => wanted),
      ({ entry }) => entry.size,
    );
    const afterChunk = createPacer(job, RESTORING, totalBytes);
    const damaged = [];
    // The settings go with the first case that is restored.
    let unsavedSettings = settings;
    for (const found of cases.filter((each) => !isHere(each))) {
      try {
        await restoreCase(found, unsavedSettings, job, afterChunk);
        unsavedSettings = undefined;
      } catch (error) {
        if (!isDamage(error)) throw error;
        damaged.push(found.parts.case.title);
      }
    }
    return damaged;
  }

  async function restoreFrom(sources, confirm) {
    const { cases, settings, exportedAt, unreadableCount } = await jobs.run([], async (job) => {
      job.report('Reading the export', 0);
      const archives = [];
      for (const source of sources) archives.push(await files.incoming.open(source));
      return openExport(archives, job);
    });
    await records.casesRead();
    const fresh = cases.filter((found) => !isHere(found));
    const summary = {
      exportedAt,
      unreadableCount,
      caseCount: fresh.length,
      skippedCount: cases.length - fresh.length,
    };
    if (!fresh.length) return { ...summary, damaged: [] };
    if (!(await confirm(summary))) return null;
    const ids = fresh.map(({ parts }) => parts.case.id);
    const damaged = await jobs.run(ids, (job) =>
      restoreCases(fresh, settings, job).finally(() => refreshListing(records)),
    );
    return { ...summary, caseCount: fresh.length - damaged.length, damaged };
  }

  return {
    /** `confirm` is told what was found. Resolves to what was restored, or to null if the merchant backs out. */
    async restoreExport(confirm) {
      const sources = await pickers.archives();
      if (!sources.length) return null;
      return restoreFrom(sources, confirm).finally(() =>
        Promise.allSettled(sources.map(files.incoming.discard)),
      );
    },
  };
}
