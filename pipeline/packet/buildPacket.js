import { guessFrontPages } from '../../services/packet/frontLength';
import { placesOf } from '../../services/packet/sheets';
import { printRun } from './printRun';

/** A plan's review draft and upload copy. They differ only in their front pages. */
export async function buildPacket(plan, tools) {
  const { contents, exhibits, paper, limit } = plan;
  const groups = [exhibits.map(({ id }) => id)];
  const { press, front, layout, runs, bindWithin } = await printRun(plan, tools, {
    groups,
    budget: limit.bytes,
  });
  const bindAfter = (pages) => press.bind([...pages, ...runs[0]]);
  let reviewFront;
  return bindWithin(async () => {
    // The upload copy is joined while the printer works on this.
    reviewFront ??= press.printFront(
      contents,
      Math.max(front.length, guessFrontPages(contents, paper)),
      (frontPages) => placesOf(layout[0], frontPages),
    );
    const [review, upload] = await Promise.all([reviewFront.then(bindAfter), bindAfter(front)]);
    const excess = Math.max(review.bytes.length, upload.bytes.length) - limit.bytes;
    return { review, upload, frontPages: front.length, excess };
  });
}
