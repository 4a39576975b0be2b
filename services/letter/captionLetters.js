// A caption's letters mean today's exhibits until those move. It then keeps the list that it was written for.
import { citedIn, exhibitIdsOf, REMOVED, relettered, unknownLetters } from './citations';

/** The file, with a record of what its caption's letters mean among `evidence`. */
export function pinned(file, evidence) {
  if (file.exhibitIds.length) return file;
  const exhibitIds = exhibitIdsOf(evidence);
  return citedIn(file.caption, exhibitIds).flat().some(Boolean) ? { ...file, exhibitIds } : file;
}

/** The evidence `after` a change, with its captions pinned if that change gave any letter to another file. */
export function withLettersKept(before, after) {
  const current = exhibitIdsOf(after);
  if (exhibitIdsOf(before).every((id, place) => current[place] === id)) return after;
  const captions = new Map(before.map(({ id, caption }) => [id, caption]));
  return after.map((file) => (captions.get(file.id) === file.caption ? pinned(file, before) : file));
}

export const captionToday = ({ caption, exhibitIds }, evidence) => relettered(caption, exhibitIds, evidence);

/** Whether a caption, as it prints, cites a file that does not. */
export const citesMissingFile = (caption, exhibitIds) =>
  caption.includes(REMOVED) || unknownLetters(caption, exhibitIds).length > 0;
