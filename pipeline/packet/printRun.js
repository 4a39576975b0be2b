import { fitLevels, guessOverhead, hasEveryLevel } from '../../services/packet/fit';
import { guessUploadFront, roomForSheets } from '../../services/packet/forecast';
import { withoutChecklist } from '../../services/packet/plan';
import { placesOf, sheetsOf } from '../../services/packet/sheets';
import { EVERY_LEVEL, measureExhibits } from './measure';
import { createPress } from './press';

const REFIT_MARGIN_BYTES = 1000;
// How much of a sheet is filled for a printer whose type is larger than was allowed for.
const SHARE_AFTER_A_SPILL = 0.85;

async function printUsing(sheetShare, plan, { device, copies, job }, { groups, otherPlaces = [], budget }) {
  const { contents, paper, limit } = plan;
  const measure = (levels, label) =>
    job.unlessCancelled(
      measureExhibits(plan.exhibits, copies, {
        levels,
        signal: job.signal,
        onProgress: (share) => job.report(label, 0.3 * share),
      }),
    );
  let exhibits = await measure([0], 'Drawing the exhibits');

  async function fitTo(bytes) {
    if (fitLevels(exhibits, bytes).bytes > bytes && !hasEveryLevel(exhibits))
      exhibits = await measure(EVERY_LEVEL, 'Making the pictures smaller');
    const { levels, bytes: pictureBytes } = fitLevels(exhibits, bytes);
    const tilesOf = new Map(exhibits.map(({ id, tiles }) => [id, tiles]));
    const pictureOf = ({ exhibit: { id }, index }) => tilesOf.get(id)[index].pictures[levels.get(id)];
    return { pictureOf, pictureBytes };
  }

  job.report('Printing the first pages', 0.3);
  const press = createPress(plan, device, job);
  const grouped = groups.map((ids) => exhibits.filter(({ id }) => ids.includes(id)));
  const inner = { ...paper.inner, height: paper.inner.height * sheetShare };
  const layoutAt = (frontPages) => sheetsOf(grouped, { inner }, roomForSheets(limit, frontPages));
  const placesAt = (frontPages) =>
    new Map([...otherPlaces, ...placesOf(layoutAt(frontPages).at(-1), frontPages)]);
  const front = await press.printFront(withoutChecklist(contents), guessUploadFront(plan), placesAt);
  const layout = layoutAt(front.length);

  let fit = await fitTo(budget - guessOverhead(front.length + layout.flat().length));
  const runs = [];
  for (const sheets of layout) runs.push(await press.printSheets(sheets, fit.pictureOf));

  /** `bind` makes the files and says by how many bytes they are too large. Pictures shrink while that helps. */
  async function bindWithin(bind) {
    job.report('Joining the pages', 0.85);
    const { excess, ...bound } = await bind();
    const tighter = excess > 0 && (await fitTo(fit.pictureBytes - excess - REFIT_MARGIN_BYTES));
    if (!tighter || tighter.pictureBytes >= fit.pictureBytes)
      return { ...bound, pictureBytes: fit.pictureBytes };
    fit = tighter;
    await press.putPictures(runs.flat(), fit.pictureOf);
    return bindWithin(bind);
  }

  return { press, front, layout, runs, bindWithin };
}

/**
 * Prints a plan's front pages, and a run of sheets for each group of exhibit ids. The last group follows the
 * front pages; `otherPlaces` tells the index where the rest are. `budget` is the bytes that all may take.
 */
export const printRun = (...request) =>
  printUsing(1, ...request).catch((error) => {
    if (!error.hasSpilled) throw error;
    return printUsing(SHARE_AFTER_A_SPILL, ...request);
  });
