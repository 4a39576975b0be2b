import { lengthOf } from './text';
import { plural } from './words';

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

export const readChoice = (value, choices, error) => (choices.includes(value) ? { value } : { error });
