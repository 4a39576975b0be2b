import { plural } from '../../utils/words';
import { isExcerpt, printedPagesOf } from './choices';

/** How much of a file prints, as "3 of 62 pages" or "Excerpt". Empty for the whole of a single page. */
export function extentOf(file) {
  const { pageCount } = file;
  if (pageCount === 1) return isExcerpt(file) ? 'Excerpt' : '';
  const kept = printedPagesOf(file).length;
  return `${kept < pageCount ? `${kept} of ` : ''}${plural(pageCount, 'page')}`;
}
