import { fullDay, localDayOf } from '../../utils/dates';
import { listOf, plural } from '../../utils/words';

const leftOut = ({ skippedCount, unreadableCount }) => [
  skippedCount > 0 && `Skipped, as already here: ${plural(skippedCount, 'case')}.`,
  unreadableCount > 0 && `Left in the archive, as unreadable: ${plural(unreadableCount, 'record')}.`,
];

export const foundWords = (found) => ({
  title: `Add ${plural(found.caseCount, 'case')} to this device?`,
  message: [
    found.exportedAt && `The export is from ${fullDay(localDayOf(found.exportedAt))}.`,
    'Nothing here is replaced or deleted.',
    ...leftOut(found),
  ].filter(Boolean),
});

export const restoredWords = (result) => ({
  title: `${plural(result.caseCount, 'case')} restored`,
  message: [
    ...leftOut(result),
    result.damaged.length > 0 &&
      `Damaged in the archive, and left out: ${listOf(result.damaged)}. Copy the archive again and restore it once more.`,
  ].filter(Boolean),
});
