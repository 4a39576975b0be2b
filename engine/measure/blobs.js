import { rowOf } from './grey';

// Low enough to keep the hairlines of a serif face joined.
export const SOLID = 85;

function rootOf(blob) {
  let root = blob;
  while (root.joined) root = root.joined;
  if (root !== blob) blob.joined = root;
  return root;
}

function join(kept, other) {
  if (kept === other) return;
  other.joined = kept;
  kept.left = Math.min(kept.left, other.left);
  kept.top = Math.min(kept.top, other.top);
  kept.right = Math.max(kept.right, other.right);
  kept.bottom = Math.max(kept.bottom, other.bottom);
  kept.area += other.area;
}

/** A row's stretches of solid ink, each a patch by itself. */
function runsIn(row, y) {
  const runs = [];
  for (let x = 0; x < row.length; x += 1) {
    if (row[x] < SOLID) continue;
    const start = x;
    while (x < row.length && row[x] >= SOLID) x += 1;
    const blob = { left: start, top: y, right: x, bottom: y + 1, area: x - start, joined: null };
    runs.push({ start, end: x, blob });
  }
  return runs;
}

/** Joins each run to the patches that it touches in the row above. One that touches none is added to `blobs`. */
function joinUpward(runs, above, blobs) {
  let first = 0;
  for (const run of runs) {
    const own = run.blob;
    while (first < above.length && above[first].end < run.start) first += 1;
    for (let index = first; index < above.length && above[index].start <= run.end; index += 1) {
      const root = rootOf(above[index].blob);
      join(root, run.blob);
      run.blob = root;
    }
    if (run.blob === own) blobs.push(own);
  }
}

/** The connected patches of ink, each as `{ left, top, right, bottom, area }` with right and bottom outside it. */
export function blobsOf(ink) {
  const blobs = [];
  let above = [];
  for (let y = 0; y < ink.height; y += 1) {
    const runs = runsIn(rowOf(ink, y), y);
    joinUpward(runs, above, blobs);
    above = runs;
  }
  return blobs.filter(({ joined }) => !joined);
}
