import { box, flag, id, list, lookup, oneOf, shape, text, whole } from './fields';

const MARK_KINDS = ['crop', 'cover', 'outline'];
export const QUOTE_LIMIT = 300;

const optional = ({ accepts }) => ({ accepts: (value) => value === undefined || accepts(value) });

const mark = shape({
  id: id(),
  page: whole(),
  kind: oneOf(MARK_KINDS),
  box,
  /** A cover that the app put on a card number. */
  isCard: optional(flag()),
  /** The words inside an outline, as the merchant confirmed them, and where they are. */
  quote: optional(text(QUOTE_LIMIT)),
  quoted: optional(list(box)),
});

/** What must outlast a page's reading, which is only a working copy. */
const readPage = shape({
  rotation: whole(),
  isRead: flag(),
  /** Card numbers that were covered once, so that a cover which the merchant removed does not come back. */
  cards: list(box),
  /** For each date as written, the days that it may mean. One with no year starts with "--". */
  dates: list(shape({ days: list(text()), box })),
});

/** The fields of a file that marking up and reading keep. */
export const markFields = { marks: list(mark), readPages: lookup(readPage) };
