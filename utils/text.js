export const NOTE_LIMIT = 5000;

export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "A", "A and B", "A, B and C". Hermes has no Intl.ListFormat. */
export const listOf = (words) =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : (words[0] ?? '');

/** Counts an emoji or a rare ideograph as one character, not two. */
export const lengthOf = (text) => [...text].length;

export const clip = (text, limit) => [...text].slice(0, limit).join('');

/** Every reader of typed input returns `{ value }` or `{ error }`. */
export function readText(text, limit, whenEmpty) {
  const value = text.trim();
  if (!value && whenEmpty) return { error: whenEmpty };
  const excess = lengthOf(value) - limit;
  return excess > 0
    ? { error: `Too long by ${plural(excess, 'character')}. The limit is ${limit}.` }
    : { value };
}

/** Joins the readings of a form's fields into `{ values, errors }`; `errors` is null when all are good. */
export function readForm(readings) {
  const entries = Object.entries(readings);
  const failed = entries.filter(([, reading]) => reading.error);
  return {
    values: Object.fromEntries(entries.map(([name, reading]) => [name, reading.value])),
    errors: failed.length ? Object.fromEntries(failed.map(([name, reading]) => [name, reading.error])) : null,
  };
}

export const readChoice = (value, choices, error) => (Object.hasOwn(choices, value) ? { value } : { error });

/** Decimal units, as processors state their limits. Rounds up, so a file never looks smaller than it is. */
export const formatBytes = (bytes) =>
  bytes < 999_000 ? `${Math.ceil(bytes / 1000)} kB` : `${Math.ceil(bytes / 10_000) / 100} MB`;
