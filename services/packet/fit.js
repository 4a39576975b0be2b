import { sum } from '../../utils/lists';
import { LEVELS } from '../../utils/printing';

const FIXED_BYTES = 70_000;
const BYTES_A_PAGE = 4000;

/** Text, fonts and page structure: a guess until a file has been measured. */
export const guessOverhead = (pageCount) => FIXED_BYTES + BYTES_A_PAGE * pageCount;

export const leastBytesOf = ({ weights }) => Math.min(...weights);

/** Smaller pictures are made only once they are needed. */
export const hasEveryLevel = (exhibits) => exhibits.every(({ weights }) => weights.length === LEVELS);

/**
 * A level for each exhibit, by id, that brings the pictures within `budget` bytes if the floor allows.
 * No exhibit takes a second step down before all have taken a first, and the largest savings go first.
 */
export function fitLevels(exhibits, budget) {
  const levels = new Map(exhibits.map(({ id }) => [id, 0]));
  let bytes = sum(exhibits, ({ weights }) => weights[0]);
  for (let level = 1; level < LEVELS; level += 1) {
    const steps = exhibits
      .filter(({ weights }) => level < weights.length)
      .map(({ id, weights }) => ({ id, saving: weights[levels.get(id)] - weights[level] }))
      .sort((a, b) => b.saving - a.saving);
    for (const { id, saving } of steps) {
      if (bytes <= budget || saving <= 0) break;
      levels.set(id, level);
      bytes -= saving;
    }
  }
  return { levels, bytes };
}
