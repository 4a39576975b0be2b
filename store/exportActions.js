import { strToU8 } from 'fflate';

import { FORMAT_VERSION } from '../records/migrations';
import { archiveNames, RECORDS_NAME, recordsJson } from '../services/export/manifest';
import { casesCsv } from '../services/export/spreadsheet';
import { createPacer } from '../pipeline/archive/pacer';
import { writeZip } from '../pipeline/archive/writeZip';
import { INBOX } from '../services/evidence/paths';
import { ascending, batchesWithin, sum } from '../utils/lists';
import { CASE_PARTS } from '../records';
import { joining } from './joining';

// A ZIP without the 64-bit extension holds 4 GB and 65,535 entries. Counting each entry as at least
// 64 kB keeps an archive under both, and whatever is left goes into another.
const ARCHIVE_BYTES = 3_900_000_000;
const LEAST_ENTRY_BYTES = 65_000;
const CHUNK_BYTES = 256 * 1024;

function textEntry(name, text) {
  const bytes = strToU8(text);
  return {
    name,
    size: bytes.length,
    *chunks() {
      for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
    },
  };
}

export function createExportActions({ records, device, read, now, settingsChange }, jobs) {
  const { files } = device;

  /** Held shares, and the files of a case whose records cannot be read, go in under their stored names. */
  async function unnamedPaths(named) {
    const isUnsorted = (folder) => folder === INBOX || read.hasUnknownFiles(folder);
    const paths = await Promise.all((await files.folders()).filter(isUnsorted).map(files.list));
    return paths.flat().filter((path) => !named.has(path));
  }

  async function entriesOfArchive() {
    await records.load(CASE_PARTS);
    const dossiers = [...read.cases()]
      .sort((a, b) => ascending(a.createdAt, b.createdAt))
      .map(({ id }) => read.dossier(id));
    const names = new Map(archiveNames(dossiers));
    (await unnamedPaths(names)).forEach((path) => names.set(path, `unsorted/${path}`));
    const stored = await Promise.all(
      [...names].map(async ([path, name]) => ({
        path,
        name,
        size: await files.sizeOf(path),
        chunks: () => files.chunksOf(path),
      })),
    );
    const present = stored.filter(({ size }) => size !== null);
    const json = recordsJson({
      formatVersion: FORMAT_VERSION,
      exportedAt: now(),
      settings: read.settings(),
      entitlement: read.entitlement(),
      byType: records.all,
      inbox: read.inbox(),
      errors: records.get('errors') ?? [],
      names: present.map(({ path, name }) => [path, name]),
      missing: stored.filter(({ size }) => size === null).map(({ path }) => path),
      unreadable: records.unreadableValues(),
    });
    return [textEntry(RECORDS_NAME, json), textEntry('cases.csv', casesCsv(dossiers)), ...present];
  }

  async function writeArchives(job) {
    job.report('Gathering your records', 0);
    const entries = await entriesOfArchive();
    const afterChunk = createPacer(
      job,
      'Writing the archive',
      sum(entries, ({ size }) => size),
    );
    const volumes = batchesWithin(entries, ARCHIVE_BYTES, ({ size }) => Math.max(size, LEAST_ENTRY_BYTES));
    const shares = [];
    for (const [index, volume] of volumes.entries()) {
      const name = `disputes-${read.session().today}${volumes.length > 1 ? `-part${index + 1}` : ''}.zip`;
      shares.push(await device.sharing.createArchive(name, (write) => writeZip(volume, write, afterChunk)));
    }
    job.check();
    return shares;
  }

  return {
    exportAll: joining(async () => {
      for (const share of await jobs.run([], writeArchives)) await share();
      // All data may have been deleted while the share sheet was open.
      if (records.get('settings')) records.put([settingsChange({ ...read.settings(), lastExportAt: now() })]);
    }),
  };
}
