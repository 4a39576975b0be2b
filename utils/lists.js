export const sum = (list, valueOf = (value) => value) =>
  list.reduce((total, item) => total + valueOf(item), 0);

export const range = (count) => Array.from({ length: count }, (_, index) => index);

export const without = (list, value) => list.filter((item) => item !== value);

export const toggled = (list, value) => (list.includes(value) ? without(list, value) : [...list, value]);

export const replaceById = (list, id, change) => list.map((item) => (item.id === id ? change(item) : item));

export const ascending = (a, b) => (a < b ? -1 : Number(a > b));

export function groupBy(list, keyOf) {
  const groups = new Map();
  for (const item of list) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Rising whole numbers, split wherever one is skipped. */
export const runsOf = (numbers) =>
  [...groupBy(numbers.entries(), ([index, number]) => number - index).values()].map((run) =>
    run.map(([, number]) => number),
  );

/** Splits a list, in order, into runs whose weight stays within a limit. A heavier item gets a run alone. */
export function batchesWithin(list, limit, weightOf) {
  const batches = [];
  let room = -1;
  for (const item of list) {
    const weight = weightOf(item);
    if (weight > room) {
      batches.push([]);
      room = limit;
    }
    batches.at(-1).push(item);
    room -= weight;
  }
  return batches;
}
