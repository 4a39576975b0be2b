import { sum } from '../../utils/lists';
import { fitLevels, guessOverhead, hasEveryLevel, leastBytesOf } from './fit';
import { guessFrontPages } from './frontLength';
import { excessOf, sizeOf, withoutChecklist } from './plan';
import { fitsAtTightest, sheetsOf } from './sheets';

export const guessUploadFront = ({ contents, paper }) => guessFrontPages(withoutChecklist(contents), paper);

export const roomForSheets = ({ pages }, frontPages) => (pages ?? Infinity) - frontPages;

/** The upload copy's sheets and size, given its measured exhibits. The size is a guess until it has been made. */
export function forecastOf(plan, exhibits) {
  const { paper, limit, made } = plan;
  const frontPages = made?.uploadFrontPages ?? guessUploadFront(plan);
  const [sheets] = sheetsOf([exhibits], paper, roomForSheets(limit, frontPages));
  const pageCount = frontPages + sheets.length;
  const overhead = guessOverhead(pageCount);
  const guessed = { pageCount, byteSize: overhead + fitLevels(exhibits, limit.bytes - overhead).bytes };
  const size = made ? sizeOf(made) : guessed;
  const needsSmaller = guessed.byteSize > limit.bytes || size.byteSize > limit.bytes;
  return {
    exhibits,
    sheets,
    frontPages,
    ...size,
    ...excessOf(size, limit),
    needsSmaller: needsSmaller && !hasEveryLevel(exhibits),
  };
}

/**
 * Returns a test of whether some of a plan's exhibits fit a limit. It takes the worse of the guess and
 * the packet that was made, so that what passes is within the limit before printing and after.
 */
export function fitTestOf(plan) {
  const { paper, made } = plan;
  const frontPages = Math.max(guessUploadFront(plan), made?.uploadFrontPages ?? 0);
  const measuredOverhead = made ? made.uploadByteSize - made.uploadPictureBytes : 0;
  return (exhibits, limit) => {
    const room = roomForSheets(limit, frontPages);
    const tileCount = sum(exhibits, ({ tiles }) => tiles.length);
    const overhead = Math.max(guessOverhead(frontPages + Math.min(tileCount, room)), measuredOverhead);
    if (overhead + sum(exhibits, leastBytesOf) > limit.bytes) return false;
    return tileCount <= room || fitsAtTightest([exhibits], paper, room);
  };
}
