/** About 25 pages of prose, which is more than a whole packet may have. */
export const TEXT_LIMIT = 100_000;

const LIMIT_IN_WORDS = `${TEXT_LIMIT / 1000},000 characters`;

export const TOO_LONG = `It is longer than the limit of ${LIMIT_IN_WORDS}. Keep only the part about this customer.`;

/** The same text whichever program wrote it: one kind of line end, and nothing that cannot be seen. */
export const tidied = (text) =>
  text
    .replace(/\r\n?|[\u0085\u2028\u2029\f\v]/g, '\n')
    .replace(/[\0-\x08\x0E-\x1F\x7F\uFEFF]/g, '')
    .replace(/^\s*\n/, '')
    .replace(/\n\s*$/, '');
