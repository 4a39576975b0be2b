export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "A", "A and B", "A, B and C". Hermes has no Intl.ListFormat. */
export const listOf = (words) =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : (words[0] ?? '');

/** Decimal units, as processors state their limits. Rounds up, so a file never looks smaller than it is. */
export const formatBytes = (bytes) =>
  bytes < 999_000 ? `${Math.ceil(bytes / 1000)} kB` : `${Math.ceil(bytes / 10_000) / 100} MB`;
