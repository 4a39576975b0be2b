import { id, list, oneOf, orNull, shape, text } from './fields';

const PARAGRAPH_ROLES = ['sale', 'opening', 'point', 'further', 'request', 'sender'];

const paragraph = shape({
  /** The drafted paragraph that this stands for. Empty for one that the merchant added. */
  key: text(),
  /** One that `follows` the case is drafted afresh, and its `text` is what the merchant added at its end. */
  mode: oneOf(['follows', 'edited', 'removed']),
  role: oneOf(PARAGRAPH_ROLES),
  text: text(),
  /** The exhibits when `text` was typed, which say what file each of its letters means. */
  exhibitIds: list(id()),
  /** The point that the drafted paragraph rested on, and what it said, when it was edited. */
  rests: text(),
  basis: text(),
});

/** How the merchant has changed a case's statement, or null while it is all as drafted. */
export const statement = orNull(shape({ paragraphs: list(paragraph) }));
