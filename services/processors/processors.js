import DATA from './processors.json';

export const PROCESSORS = Object.entries(DATA).map(([key, { pattern, fees = {}, ...facts }]) => ({
  key,
  fees,
  ...facts,
  spelling: new RegExp(`\\b(${pattern})\\b`, 'i'),
}));

/** The first one named, so that "Klarna on Stripe" is Klarna. Null for a name that the app does not know. */
export function processorOf(label = '') {
  const named = PROCESSORS.filter(({ spelling }) => spelling.test(label));
  return named.sort((a, b) => label.search(a.spelling) - label.search(b.spelling))[0] ?? null;
}

const OFFERED = 3;

/** Names to offer under the field: those that the typed text begins, or the commonest. None once it is known. */
export function namesToOffer(typed) {
  if (processorOf(typed)) return [];
  const start = typed.trim().toLowerCase();
  return PROCESSORS.map(({ name }) => name)
    .filter((name) => name.toLowerCase().startsWith(start))
    .slice(0, OFFERED);
}
