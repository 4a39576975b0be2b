import { sum } from '../../utils/lists';
import { Problem } from '../../utils/problem';
import { formatBytes } from '../../utils/words';
import { foreign, partMissing } from './archiveProblems';
import { RECORDS_NAME } from './manifest';

const MAX_RECORDS_BYTES = 100_000_000;
// Photos and PDFs hardly compress, so only something that is not an export unpacks to many times its size.
const MAX_GROWTH = 10;
const ALWAYS_TAKEN_BYTES = 200_000_000;

const segmentsOf = (name) => name.split(/[\\/]/);
const leadsOutside = (name) => /^([\\/]|[a-z]:)/i.test(name) || segmentsOf(name).includes('..');
const isSystemLitter = (name) => /(^|[\\/])(__MACOSX|\.[^\\/]*$)|[\\/]$/.test(name);

/**
 * What tells a case's file from the others: "0001/evidence/01". Zipping again may put a folder in front
 * and respell the titles, but it leaves the numbers alone.
 */
const placeOf = (name) =>
  segmentsOf(name)
    .slice(-3)
    .map((segment) => /^\d+(?= )/.exec(segment)?.[0] ?? segment)
    .join('/');

/** The records' entry, and a way to find the others by the names that the records give. */
export function indexEntries(allEntries, archiveBytes) {
  if (allEntries.some(({ name }) => leadsOutside(name)))
    throw new Problem('That archive names a place outside itself, which no export does.');
  const limit = Math.max(ALWAYS_TAKEN_BYTES, archiveBytes * MAX_GROWTH);
  if (sum(allEntries, ({ size }) => size) > limit)
    throw new Problem(
      `That archive unpacks to more than ${formatBytes(limit)}, the limit for one of its size.`,
    );

  const entries = allEntries.filter(({ name }) => !isSystemLitter(name));
  const [recordsEntry, another] = entries.filter(({ name }) => segmentsOf(name).at(-1) === RECORDS_NAME);
  const byPlace = new Map(entries.map((entry) => [placeOf(entry.name), entry]));
  if (another) throw new Problem('That is more than one export. Restore one at a time.');
  if (!recordsEntry)
    throw [...byPlace.keys()].some((place) => /^\d+\/(evidence|packets)\//.test(place))
      ? partMissing()
      : foreign();
  if (recordsEntry.size > MAX_RECORDS_BYTES)
    throw new Problem(`Its records are larger than the limit of ${formatBytes(MAX_RECORDS_BYTES)}.`);
  return { recordsEntry, entryNamed: (name) => byPlace.get(placeOf(name)) };
}
