/**
 * Declares a stored record. `editable` holds the fields that a screen may set as they are, and `managed`
 * those that only a rule may change. A breach is a fault in the code, so it throws a plain Error.
 */
export function declareRecord(kind, { managed = {}, editable = {} }) {
  const fields = { ...managed, ...editable };
  const entries = Object.entries(fields);
  const names = Object.keys(fields);
  const each = (property) =>
    Object.fromEntries(
      entries.flatMap(([name, field]) => (property in field ? [[name, field[property]]] : [])),
    );
  const defaults = each('fallback');

  function checkNames(values, given, allowed) {
    const wrong = given.filter(
      (name) => !Object.hasOwn(allowed, name) || !allowed[name].accepts(values[name]),
    );
    if (wrong.length) throw new Error(`a ${kind} cannot take this ${wrong.join(', ')}`);
    return values;
  }

  const check = (record) => checkNames(record, Object.keys({ ...fields, ...record }), fields);

  return {
    fields,
    isList: false,
    limits: each('limit'),
    check,
    create: (values) => check({ ...defaults, ...values }),
    /** Returns the changes if a screen may make them. */
    allow: (changes) => checkNames(changes, Object.keys(changes), editable),
    /** A stored value with its defaults filled in, or undefined when it is not this record. */
    read(stored) {
      if (typeof stored !== 'object' || stored === null || Array.isArray(stored)) return undefined;
      const record = {};
      // Every case is read at start, without a JIT, so this is a plain loop that passes over defaults.
      for (let index = 0; index < names.length; index += 1) {
        const name = names[index];
        const value = stored[name] === undefined ? defaults[name] : stored[name];
        if (value === undefined || (value !== defaults[name] && !fields[name].accepts(value)))
          return undefined;
        record[name] = value;
      }
      return record;
    },
  };
}

/** Records of one kind that are stored together under one key. */
export const declareList = (record) => ({
  fields: record.fields,
  isList: true,
  check: (records) => records.forEach(record.check),
  read(stored) {
    const records = Array.isArray(stored) ? stored.map(record.read) : [undefined];
    return records.includes(undefined) ? undefined : records;
  },
});
