import { RECORD_TYPES } from '../records';
import { FORMAT_VERSION, hasChangedSince, readUpgraded } from '../records/migrations';
import { batchesWithin, groupBy, sum } from '../utils/lists';
import { FORMAT, OUTDATED, parseJson, partsOf } from './keys';

// A batch passes through the journal, which Android must be able to read back.
const CHARACTERS_A_BATCH = 400_000;

function upgradeGroup(group) {
  const readable = group.filter(
    ({ value, type }) => value && Array.isArray(value) === RECORD_TYPES[type].isList,
  );
  const siblings = Object.fromEntries(readable.map(({ type, value }) => [type, value]));
  return readable
    .filter(({ format }) => format)
    .map((entry) => ({ ...entry, next: readUpgraded(entry.type, entry.value, entry.format, siblings) }))
    .filter(({ next }) => next);
}

/**
 * Brings stored values up to today's format. Each batch is saved together with the list of keys still to do,
 * so no value is upgraded twice, and one that cannot be read now is tried again at the next start.
 * `earlier` is the list that the last start left, and it resolves to the new one.
 */
export async function migrate({ keys, storedFormat, earlier, readEach, writer }) {
  const recordKeys = keys.filter((key) => RECORD_TYPES[partsOf(key).type]);
  const formatOf = (key) =>
    earlier?.[key] ?? (hasChangedSince(storedFormat, partsOf(key).type) ? storedFormat : undefined);
  const outdated = new Map(recordKeys.filter(formatOf).map((key) => [key, formatOf(key)]));

  const caseIds = new Set([...outdated.keys()].map((key) => partsOf(key).caseId));
  const wanted = recordKeys.filter((key) => caseIds.has(partsOf(key).caseId));
  const entries = (await readEach(wanted)).map((text, index) => {
    const key = wanted[index];
    return { key, ...partsOf(key), text, value: parseJson(text), format: outdated.get(key) };
  });
  const groups = [...groupBy(entries, ({ caseId }) => caseId).values()].map(upgradeGroup);
  const batches = batchesWithin(groups, CHARACTERS_A_BATCH, (group) => sum(group, ({ text }) => text.length));

  for (const batch of batches.length ? batches : [[]]) {
    batch.flat().forEach(({ key }) => outdated.delete(key));
    batch.flat().forEach(({ key, next }) => writer.queue(key, next));
    writer.queue(FORMAT, FORMAT_VERSION);
    writer.queue(OUTDATED, outdated.size ? Object.fromEntries(outdated) : null);
    const failure = await writer.flush();
    if (failure) throw failure;
  }
  return outdated;
}
