import MurmurHash3 from 'imurmurhash';

import { marksOn, printedPagesOf } from './choices';

// Raise this when the page engine draws differently, and every working copy is made again.
const DRAWING = 2;
// Packets store their exhibits' keys, so raising this marks every one of them out of date.
const PRINTING = 1;

/** Two hashes, so that no two sets of choices share a key by chance. */
export function keyOf(value) {
  const text = JSON.stringify(value);
  return [1, 2].map((seed) => new MurmurHash3(text, seed).result().toString(36).padStart(7, '0')).join('');
}

const withNothingLeftOut = (file, page) => ({ ...marksOn(file, page), leftOut: [] });

/** What the page engine is asked, for each way in which a page is drawn. A working copy is keyed by all of it. */
export const REQUESTS = {
  printed: (file, page) => ({ page, rotation: file.rotation, look: file.look, marks: marksOn(file, page) }),
  whole: (file, page) => ({ ...REQUESTS.printed(file, page), marks: withNothingLeftOut(file, page) }),
  marked: (file, page) => ({ page, rotation: file.rotation, marks: withNothingLeftOut(file, page) }),
  plain: (_, page) => ({ page }),
};

export const copyKeyOf = (file, page, way) => keyOf([DRAWING, REQUESTS[way](file, page)]);

/** Changes exactly when what a packet shows of the file would. */
export const printKeyOf = (file) =>
  keyOf([PRINTING, [file.relativePath, printedPagesOf(file).map((page) => REQUESTS.printed(file, page))]]);
