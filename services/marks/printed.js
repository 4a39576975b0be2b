import { areaOf, WHOLE } from '../../utils/boxes';
import { sum } from '../../utils/lists';
import { marksOn, printedBoxesOf } from '../evidence/choices';
import { remainderOf } from '../evidence/regions';

// One covered letter in a long line must count.
const WHOLE_FROM = 0.999;
const HIDDEN_BELOW = 0.02;

const shareOutside = (box, frames) => sum(remainderOf(box, frames), areaOf) / areaOf(box);

export const isMostlyIn = (box, frame) => shareOutside(box, [frame]) < 0.5;

/**
 * What the bank gets of the boxes on one page. Quoting needs `isWhole`, and privacy needs `isHidden`:
 * something that is partly covered is neither.
 */
export function sightOf(file, page) {
  const gone = [...remainderOf(WHOLE, printedBoxesOf(file, page)), ...marksOn(file, page).blackOuts];
  return {
    isWhole: (box) => shareOutside(box, gone) > WHOLE_FROM,
    isHidden: (box) => shareOutside(box, gone) < HIDDEN_BELOW,
  };
}
