import { bottomOf, boxBetween, intersection, rightOf, turnBox, unturnBox } from '../../utils/boxes';

// Turning a box there and back moves its edges by about this much.
const HAIR = 1e-9;

const isSolid = (box) => Boolean(box) && box.width > HAIR && box.height > HAIR;

export const overlaps = (a, b) => isSolid(intersection(a, b));

function around(box, hole) {
  if (!overlaps(box, hole)) return [box];
  const shared = intersection(box, hole);
  return [
    boxBetween(box.x, box.y, rightOf(box), shared.y),
    boxBetween(box.x, shared.y, shared.x, bottomOf(shared)),
    boxBetween(rightOf(shared), shared.y, rightOf(box), bottomOf(shared)),
    boxBetween(box.x, bottomOf(shared), rightOf(box), bottomOf(box)),
  ].filter(isSolid);
}

/** What is left of a box once the holes are cut from it, as boxes that do not overlap. */
export const remainderOf = (box, holes) =>
  holes.reduce((pieces, hole) => pieces.flatMap((piece) => around(piece, hole)), [box]);

/** Each part with its share of the blank margins, so that together they fill the frame. */
export function bandsOf(parts, frame, rotation) {
  const shown = turnBox(frame, rotation);
  const edges = [shown.y, ...parts.slice(1).map(({ box }) => turnBox(box, rotation).y), bottomOf(shown)];
  return parts.map((_, index) =>
    unturnBox(boxBetween(shown.x, edges[index], rightOf(shown), edges[index + 1]), rotation),
  );
}
