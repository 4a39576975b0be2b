import { sum } from '../../utils/lists';
import { Problem } from '../../utils/problem';
import { listOf } from '../../utils/words';
import { hasCovers, isExcerpt, printedPagesOf } from '../evidence/choices';

// A whole page of text, which stands in for those of a long file until they are drawn.
const USUAL_PAGE = { look: 'page', printWidth: 445, textSize: 9, aspect: 1.41 };
const USUAL_PAGE_BYTES = [60_000, 45_000, 35_000];
// A small photo blown up to fill a sheet only looks blurred.
const MOST_POINTS_A_PIXEL = 2;
const MOST_PAGES_TO_PREVIEW = 50;

const numbered = (noun, number, count) => (count > 1 ? `${noun} ${number} of ${count}` : []);

/** "Exhibit A", or "Exhibits A, C and D". */
export const namesOf = (exhibits) =>
  `Exhibit${exhibits.length > 1 ? 's' : ''} ${listOf(exhibits.map(({ letter }) => letter))}`;

/** What a heading tells the bank about the merchant's cuts. */
export const noteOf = (file) =>
  [isExcerpt(file) && 'excerpt', hasCovers(file) && 'parts covered'].filter(Boolean).join(', ');

/**
 * A file's prepared pages as tiles, the pictures that sheets are made of. `weights` holds the bytes that
 * they take at each of `levels`.
 */
export function measureOf(file, pages, levels) {
  const tiles = pages.flatMap(({ page, look, isBlank, parts }) =>
    parts.flatMap(({ isLeftOut, isBody, printWidth, textSize, aspect, thumbnail, pictures }, index) => {
      if (isLeftOut) return [];
      const label = [numbered('page', page, file.pageCount), numbered('part', index + 1, parts.length)];
      const sharpWidth = look === 'object' ? pictures[0].width * MOST_POINTS_A_PIXEL : Infinity;
      const shape = { look, printWidth: Math.min(printWidth, sharpWidth), textSize, aspect, isBlank, isBody };
      return { ...shape, page, label: label.flat().join(', '), thumbnail, pictures };
    }),
  );
  if (!tiles.length)
    throw new Problem(`Nothing of ${file.fileName} is left to print. Choose a part of it, or leave it out.`);
  return {
    tiles,
    weights: levels.map((level) => sum(tiles, ({ pictures }) => pictures[level].byteSize)),
    remarks: pages.flatMap(({ remarks }) => remarks),
  };
}

/** The preview does not wait to draw a file that is over the page limit by itself. */
export const isTooLong = (file, { made, limit }) =>
  !made && printedPagesOf(file).length > (limit.pages ?? MOST_PAGES_TO_PREVIEW);

export function guessedMeasureOf(file) {
  const tiles = printedPagesOf(file).map((page) => ({ ...USUAL_PAGE, page, label: '' }));
  return {
    tiles,
    weights: USUAL_PAGE_BYTES.map((bytes) => bytes * tiles.length),
    remarks: [],
    isGuess: true,
  };
}
