import { CASE_PARTS, RECORD_TYPES } from '../records';

export const FORMAT = 'format';
/** Holds a change to several keys until all of them are written. */
export const JOURNAL = 'journal';
/** Present while Delete all data is under way. */
export const ERASING = 'erasing';
/** The keys whose values are still in an earlier format, each with that format. */
export const OUTDATED = 'outdated';

/** The keys that belong to no case, and are read before the first screen. */
export const SINGLE_KEYS = [
  FORMAT,
  'sweep',
  ...Object.keys(RECORD_TYPES).filter((type) => type !== 'case' && !CASE_PARTS.includes(type)),
];

/** Types that grow with cases have one key a case, because Android cannot read back a value over about 2 MB. */
export const keyOf = (type, caseId) => (caseId ? `${type}/${caseId}` : type);

export const isOfCase = (key) => key.includes('/');

export function partsOf(key) {
  const [type, caseId] = key.split('/');
  return { type, caseId };
}

const BOOKKEEPING = { sweep: Array.isArray, [JOURNAL]: Array.isArray, [FORMAT]: Number.isInteger };

export function parseJson(text) {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}

/** The stored value with its defaults, or undefined when the text is not one. */
export function parseValue(key, text) {
  const { type } = partsOf(key);
  const value = parseJson(text);
  if (RECORD_TYPES[type]) return RECORD_TYPES[type].read(value);
  return BOOKKEEPING[type]?.(value) === false ? undefined : value;
}
