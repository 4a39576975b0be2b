import { joinBytes } from '../../utils/bytes';
import { range } from '../../utils/lists';
import { loadBlocks } from '../askPage';
import { BLOCK_BYTES, blocksUnder, splitIntoBlocks } from '../blocks';

// Less than this is quicker to fetch at once than to find out which of it is needed.
const SMALL_REST_BYTES = 1.5 * 1024 * 1024;
// What follows a gap is likely to be read next. The gaps of one turn share this many blocks of it.
const BLOCKS_AHEAD = 8;
// After this many turns the file is being read all over, as a damaged one is, or one shown page by page.
const MOST_TURNS = 8;

/**
 * A file of which only the `start` has arrived. PDFium cannot wait for bytes, so a read of any that are not here
 * leaves a gap, and whatever was made meanwhile must be made again after `fillGaps`.
 */
export function borrow(key, size, start) {
  const all = blocksUnder(0, size);
  const blocks = splitIntoBlocks(start);
  const gaps = new Set();
  let turns = 0;

  async function bring(wanted) {
    const lacking = wanted.filter((index) => !blocks[index]);
    if (!lacking.length) return;
    splitIntoBlocks(await loadBlocks(key, lacking)).forEach((block, at) => (blocks[lacking[at]] = block));
  }

  return {
    size,
    /** A PDF is read from its end. */
    bringEnd: () => bring(size - start.length <= SMALL_REST_BYTES ? all : all.slice(-BLOCKS_AHEAD)),
    whole: () => bring(all).then(() => joinBytes(blocks)),
    hasGaps: () => gaps.size > 0,

    /** Fills `target` with the bytes from `position`. False if some are not here. */
    read(position, target) {
      const needed = blocksUnder(position, target.length);
      const lacking = needed.filter((index) => !blocks[index]);
      lacking.forEach((index) => gaps.add(index));
      if (lacking.length) return false;
      for (const index of needed) {
        const offset = index * BLOCK_BYTES - position;
        target.set(blocks[index].subarray(Math.max(0, -offset), target.length - offset), Math.max(0, offset));
      }
      return true;
    },

    async fillGaps() {
      const reach = range(1 + Math.floor(BLOCKS_AHEAD / gaps.size));
      const isNearGap = (index) => reach.some((distance) => gaps.has(index - distance));
      const wanted = (turns += 1) > MOST_TURNS ? all : all.filter(isNearGap);
      gaps.clear();
      await bring(wanted);
    },
  };
}
