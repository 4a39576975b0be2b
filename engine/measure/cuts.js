import { boxBetween, intersection, rightOf } from '../../utils/boxes';
import { frameOf } from '../layout/pixelBoxes';
import { rowOf } from './grey';

const EDGE = 14;
// Parts are planned this much short of the limit, to leave room for finding a gap.
const PLANNED_FILL = 0.94;
const SEARCH_SHARE = 0.2;
const CLEARANCE = 20;

export function edgesIn(row) {
  let edges = 0;
  for (let x = 1; x < row.length; x += 1) if (Math.abs(row[x] - row[x - 1]) > EDGE) edges += 1;
  return edges;
}

/** For each row of an area, how many edges it crosses: many in a line of text, two in a bubble, none in a gap. */
export const busynessOf = (grey, area) =>
  Uint32Array.from({ length: area.height }, (_, row) =>
    edgesIn(rowOf(grey, area.y + row).subarray(area.x, rightOf(area))),
  );

function quietestRow(busyness, from, to, ideal) {
  let [best, bestCost] = [to, Infinity];
  for (let row = from; row <= to; row += 1) {
    let cost = Math.abs(row - ideal) / (to - from + 1);
    for (let offset = -CLEARANCE; offset < CLEARANCE; offset += 1)
      cost += (busyness[row + offset] ?? 0) / (offset + 0.5) ** 2;
    if (cost < bestCost) [best, bestCost] = [row, cost];
  }
  return best;
}

/** The best place to cut across a whole picture, between two of its rows. */
export function gapIn(grey, from, to, ideal) {
  const near = intersection(boxBetween(0, from - CLEARANCE, grey.width, to + CLEARANCE), frameOf(grey));
  return near.y + quietestRow(busynessOf(grey, near), from - near.y, to - near.y, ideal - near.y);
}

/** Divides rows into nearly equal bands of at most `tallest`, each cut made between lines. As `{ y, height }`. */
export function bandsOf(busyness, tallest) {
  const bands = [];
  let y = 0;
  while (busyness.length - y > tallest) {
    const left = busyness.length - y;
    const ideal = y + left / Math.ceil(left / (tallest * PLANNED_FILL));
    const reach = tallest * SEARCH_SHARE;
    const from = Math.max(y + 1, Math.floor(ideal - reach));
    const to = Math.max(from, Math.floor(Math.min(ideal + reach, y + tallest)));
    const cut = quietestRow(busyness, from, to, ideal);
    bands.push({ y, height: cut - y });
    y = cut;
  }
  return [...bands, { y, height: busyness.length - y }];
}
