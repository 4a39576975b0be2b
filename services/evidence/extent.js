import { plural } from '../../utils/words';
import { isPdf } from './fileTypes';

/** How much of a file prints, as "3 of 62 pages" or "4 parts". Empty for a whole picture. */
export function extentOf(file) {
  const { pages, pageCount, parts } = file.prepared;
  const [kept, all, noun] = isPdf(file)
    ? [pages.length, pageCount, 'page']
    : [parts.length - file.omittedParts.length, parts.length, 'part'];
  if (kept < all) return `${kept} of ${plural(all, noun)}`;
  return isPdf(file) || all > 1 ? plural(all, noun) : '';
}
