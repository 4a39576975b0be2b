// What the merchant chose for a file. All of it is kept in the original's terms, so no edit undoes another.
import { WHOLE } from '../../utils/boxes';
import { range, without } from '../../utils/lists';
import { bandsOf, overlaps, remainderOf } from './regions';

export const sourceOf = ({ relativePath, mimeType }) => ({ path: relativePath, mimeType });

export const allPagesOf = ({ pageCount }) => range(pageCount).map((index) => index + 1);

export const chosenPagesOf = (file) => file.chosenPages ?? allPagesOf(file);

export const isChosen = ({ chosenPages }, page) => chosenPages?.includes(page) ?? true;

/** A page's marks, as the page engine takes them. */
export function marksOn({ marks, leftOut }, page) {
  const boxesOf = (list) => list.filter((entry) => entry.page === page).map(({ box }) => box);
  const ofKind = (kind) => boxesOf(marks.filter((mark) => mark.kind === kind));
  return {
    crop: ofKind('crop')[0] ?? null,
    blackOuts: ofKind('cover'),
    outlines: ofKind('outline'),
    leftOut: boxesOf(leftOut),
  };
}

function keptBoxesOf(file, page) {
  const { crop, leftOut } = marksOn(file, page);
  return remainderOf(crop ?? WHOLE, leftOut);
}

export const printedBoxesOf = (file, page) => (isChosen(file, page) ? keptBoxesOf(file, page) : []);

export const printedPagesOf = (file) => chosenPagesOf(file).filter((page) => keptBoxesOf(file, page).length);

export const printsAnything = (file) => chosenPagesOf(file).some((page) => keptBoxesOf(file, page).length);

export const isExcerpt = (file) =>
  chosenPagesOf(file).length < file.pageCount ||
  file.leftOut.length > 0 ||
  file.marks.some(({ kind }) => kind === 'crop');

export const hasCovers = (file) =>
  file.marks.some(
    ({ kind, page, box }) =>
      kind === 'cover' && printedBoxesOf(file, page).some((kept) => overlaps(kept, box)),
  );

function withPages(file, pages) {
  const chosen = new Set(pages);
  const chosenPages = allPagesOf(file).filter((page) => chosen.has(page));
  return { ...file, chosenPages: chosenPages.length === file.pageCount ? null : chosenPages };
}

export const withPage = (file, page, isWanted) =>
  withPages(file, isWanted ? [...chosenPagesOf(file), page] : without(chosenPagesOf(file), page));

/**
 * The region of each part of a prepared page, and whether 'all', 'some' or 'none' of it prints. It is 'some'
 * when the page was cut differently at the time that a part was left out.
 */
export function partsOf(file, { page, parts, frame, rotation }) {
  const { leftOut } = marksOn(file, page);
  return bandsOf(parts, frame, rotation).map((band, index) => {
    const { box, isBody } = parts[index];
    const isTouched = leftOut.some((hole) => overlaps(hole, box));
    const kept = remainderOf(box, leftOut).length ? 'some' : 'none';
    return { page, box, band, isBody, prints: isTouched ? kept : 'all' };
  });
}

/** Which of those parts stands for the page: the first that prints, and a header only if nothing else does. */
export function leadOf(parts) {
  const printed = parts.filter(({ prints }) => prints !== 'none');
  return Math.max(0, parts.indexOf(printed.find(({ isBody }) => isBody) ?? printed[0]));
}

/** Leaves out a part, or puts it back, and changes nothing outside it. */
export function withPart(file, { page, band }, isKept) {
  const elsewhere = file.leftOut.flatMap((region) =>
    region.page === page ? remainderOf(region.box, [band]).map((box) => ({ page, box })) : region,
  );
  return { ...file, leftOut: isKept ? elsewhere : [...elsewhere, { page, box: band }] };
}
