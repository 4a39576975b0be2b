import { areaOf, intersection } from '../../utils/boxes';
import { sum } from '../../utils/lists';
import { marksOn, printedBoxesOf } from '../evidence/choices';

const NEARLY_ALL = 0.98;

const shareIn = (box, frames) =>
  sum(frames, (frame) => areaOf(intersection(box, frame) ?? { width: 0, height: 0 })) / areaOf(box);

/**
 * What the bank gets of the boxes on one page. Quoting needs `isWhole`, and privacy needs `isHidden`:
 * something that is partly covered is neither.
 */
export function sightOf(file, page) {
  const frames = printedBoxesOf(file, page);
  const { blackOuts = [] } = marksOn(file, page);
  return {
    isWhole: (box) => shareIn(box, frames) > NEARLY_ALL && shareIn(box, blackOuts) < 1 - NEARLY_ALL,
    isHidden: (box) => shareIn(box, frames) < 1 - NEARLY_ALL || shareIn(box, blackOuts) > NEARLY_ALL,
  };
}

export const isMostlyIn = (box, frame) => shareIn(box, [frame]) > 0.5;
