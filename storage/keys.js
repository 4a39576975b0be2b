export const FORMAT = 'format';
/** Holds a change to several keys until all of them are written. */
export const JOURNAL = 'journal';
/** Present while Delete all data is under way. */
export const ERASING = 'erasing';

/** Types that grow with cases have one key a case, because Android cannot read back a value over about 2 MB. */
export const keyOf = (type, caseId) => (caseId ? `${type}/${caseId}` : type);

export function partsOf(key) {
  const [type, caseId] = key.split('/');
  return { type, caseId };
}

const has = (value, fields) =>
  Object.entries(fields).every(([field, type]) => typeof value?.[field] === type);
const record = (fields) => (value) => has(value, fields);
const list = (fields) => (value) => Array.isArray(value) && value.every(record(fields));

// Enough of each shape to tell a record from other JSON.
const SHAPES = {
  case: record({
    id: 'string',
    title: 'string',
    status: 'string',
    currency: 'string',
    amountMinor: 'number',
    dueDate: 'string',
  }),
  checklist: list({ id: 'string', label: 'string', evidenceIds: 'object' }),
  events: list({ id: 'string', occurredAt: 'string' }),
  evidence: list({ id: 'string', relativePath: 'string', prepared: 'object' }),
  packets: list({ id: 'string', filePath: 'string' }),
  outcome: record({ result: 'string', recoveredMinor: 'number' }),
  settings: record({ defaultCurrency: 'string', laborRateMinor: 'number' }),
  entitlement: record({ isPro: 'boolean' }),
  inbox: list({ path: 'string' }),
  sweep: Array.isArray,
  [JOURNAL]: Array.isArray,
  [FORMAT]: Number.isInteger,
};

/** The stored value, or undefined when the text is not one. */
export function parseValue(key, text) {
  try {
    const value = JSON.parse(text);
    return SHAPES[partsOf(key).type]?.(value) === false ? undefined : value;
  } catch {
    return undefined;
  }
}
