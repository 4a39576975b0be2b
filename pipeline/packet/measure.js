import { printedPagesOf } from '../../services/evidence/choices';
import { guessedMeasureOf, isTooLong, measureOf } from '../../services/packet/exhibits';
import { forecastOf } from '../../services/packet/forecast';
import { inTurns } from '../../utils/inTurns';
import { range, sum } from '../../utils/lists';
import { LEVELS } from '../../utils/printing';
import { AT_ONCE } from '../evidence/workingCopies';

export const EVERY_LEVEL = range(LEVELS);

/** A plan's exhibits with their tiles and weights. Pictures that are missing are made on the way. */
export function measureExhibits(exhibits, copies, { levels, signal, onProgress = () => {}, isGuessed }) {
  const total = sum(exhibits, ({ file }) => printedPagesOf(file).length);
  let done = 0;
  const onPage = () => onProgress((done += 1) / total);
  return inTurns(exhibits, AT_ONCE, async (exhibit) => {
    const { file } = exhibit;
    if (isGuessed?.(file)) return { ...exhibit, ...guessedMeasureOf(file) };
    return { ...exhibit, ...measureOf(file, await copies.pagesOf(file, { levels, signal, onPage }), levels) };
  });
}

/** Resolves to pairs of an exhibit's key and its measure, with smaller pictures only if the limit needs them. */
export async function measureForPreview(plan, copies, signal) {
  const isGuessed = (file) => isTooLong(file, plan);
  const at = (levels) => measureExhibits(plan.exhibits, copies, { levels, signal, isGuessed });
  const best = await at([0]);
  const exhibits = forecastOf(plan, best).needsSmaller ? await at(EVERY_LEVEL) : best;
  return inTurns(exhibits, AT_ONCE, async (exhibit) => {
    const { remarks } = await copies.factsOf(exhibit.file, { signal });
    return [exhibit.key, { ...exhibit, remarks: [...remarks, ...exhibit.remarks] }];
  });
}
