import { CASE_PARTS, RECORD_TYPES } from '../../records';
import { FORMAT_VERSION, readUpgraded } from '../../records/migrations';
import { groupBy } from '../../utils/lists';
import { Problem } from '../../utils/problem';
import { INBOX } from '../evidence/paths';
import { foreign, cutShort } from './archiveProblems';
import { APP_NAME, LIST_NAMES } from './manifest';

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw foreign();
  }
}

/** A case's id names its folder, so it must be a plain name. */
const isFolderName = (id) => /^[\w-]{1,64}$/.test(id) && id !== INBOX;

/** A case's stored values by type, in today's format. Undefined if any of them is damaged. */
function partsOf(stored, format) {
  const parts = Object.entries(stored)
    .filter(([, value]) => value !== undefined)
    .map(([type, value]) => [type, readUpgraded(type, value, format, stored)]);
  return parts.every(([, value]) => value) && isFolderName(stored.case.id)
    ? Object.fromEntries(parts)
    : undefined;
}

/** What an export's records.json holds. Each of `cases` maps the types of record to their values. */
export function readRecords(text) {
  const json = parsed(text);
  const format = json?.formatVersion;
  if (json?.app !== APP_NAME || !Number.isInteger(format) || format < 1) throw foreign();
  if (format > FORMAT_VERSION)
    throw new Problem('That export was made by a newer version of this app. Update the app to restore it.');
  if (!Object.values(LIST_NAMES).every((name) => Array.isArray(json[name]))) throw cutShort();

  const byCase = CASE_PARTS.map((type) => [
    type,
    groupBy(json[LIST_NAMES[type]], (record) => record?.caseId),
  ]);
  const storedOf = (dispute) => ({
    case: dispute,
    ...Object.fromEntries(
      byCase.map(([type, groups]) => [
        type,
        RECORD_TYPES[type].isList ? groups.get(dispute?.id) : groups.get(dispute?.id)?.[0],
      ]),
    ),
  });
  const read = json.cases.map((dispute) => dispute && partsOf(storedOf(dispute), format));
  const cases = [...new Map(read.filter(Boolean).map((parts) => [parts.case.id, parts])).values()];
  return {
    cases,
    unreadableCount: json.cases.length - cases.length + Object.keys(json.unreadable ?? {}).length,
    settings: readUpgraded('settings', json.settings, format),
    exportedAt: RECORD_TYPES.settings.fields.lastExportAt.accepts(json.exportedAt) ? json.exportedAt : null,
    /** Each stored path with its name in the archive. A file that the device had lost has none. */
    names: new Map(Object.entries(json.files ?? {}).filter(([, name]) => typeof name === 'string')),
  };
}
