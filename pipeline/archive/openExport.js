import { indexEntries } from '../../services/export/archiveEntries';
import { cutShort, partMissing } from '../../services/export/archiveProblems';
import { archiveNames } from '../../services/export/manifest';
import { readRecords } from '../../services/export/readRecords';
import { sum } from '../../utils/lists';
import { createPacer } from './pacer';
import { readZip } from './readZip';

async function textOf(entry, job) {
  const afterChunk = createPacer(job, 'Reading the export', entry.size);
  const decoder = new TextDecoder();
  let text = '';
  for await (const chunk of entry.chunks()) {
    text += decoder.decode(chunk, { stream: true });
    await afterChunk(chunk.length);
  }
  return text;
}

/** Checks an export and writes nothing. Each of its `cases` is `{ parts, files: [{ path, entry }] }`. */
export async function openExport(archives, job) {
  const entries = (await Promise.all(archives.map(readZip))).flat();
  const { recordsEntry, entryNamed } = indexEntries(
    entries,
    sum(archives, ({ size }) => size),
  );
  const { cases, names, ...others } = readRecords(await textOf(recordsEntry, job));

  function filesOf({ case: dispute, evidence = [], packets = [] }) {
    const paths = archiveNames([{ dispute, evidence, packets }]).map(([path]) => path);
    if (!paths.every((path) => path.startsWith(`${dispute.id}/`))) throw cutShort();
    return paths
      .filter((path) => names.has(path))
      .map((path) => ({ path, entry: entryNamed(names.get(path)) }));
  }

  const found = cases.map((parts) => ({ parts, files: filesOf(parts) }));
  const needed = found.flatMap(({ files }) => files.map(({ entry }) => entry));
  if (needed.includes(undefined)) throw partMissing();
  // One entry named many times would unpack past the limit.
  if (new Set(needed).size < needed.length) throw cutShort();
  return { ...others, cases: found };
}
