import { bottomOf, boxBetween, intersection, rightOf } from '../../utils/boxes';

const ROUNDING = 1e-6;
// Thinner than a line of text: what is left where two platforms cut a row or two apart.
const SLIVER = 0.015;

function spansWidth(part, boxes) {
  let reached = part.x;
  for (const box of [...boxes].sort((a, b) => a.x - b.x))
    if (box.x <= reached + ROUNDING) reached = Math.max(reached, rightOf(box));
  return reached >= rightOf(part) - ROUNDING;
}

/** A part without the rows at its head and foot that are wholly left out, or null when that is all of it. */
export function keptRowsOf(part, leftOut) {
  const covering = leftOut.map((box) => intersection(box, part)).filter(Boolean);
  const edges = [part, ...covering].flatMap((box) => [box.y, bottomOf(box)]).sort((a, b) => a - b);
  const open = edges
    .slice(1)
    .map((bottom, index) => ({ top: edges[index], bottom, middle: (edges[index] + bottom) / 2 }))
    .filter(({ top, bottom }) => bottom - top > ROUNDING)
    .filter(
      ({ middle }) =>
        !spansWidth(
          part,
          covering.filter((box) => box.y < middle && middle < bottomOf(box)),
        ),
    );
  const openHeight = open.reduce((sum, { top, bottom }) => sum + bottom - top, 0);
  if (openHeight < part.height * SLIVER) return null;
  return boxBetween(part.x, open[0].top, rightOf(part), open.at(-1).bottom);
}
