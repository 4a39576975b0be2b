// Low enough to keep the hairlines of a serif face joined.
export const SOLID = 85;

/** The connected patches of ink, each as `{ left, top, right, bottom, area }` with right and bottom outside it. */
export function blobsOf({ width, height, data }) {
  const blobs = [];
  const rootOf = (blob) => {
    let root = blob;
    while (root.joined) root = root.joined;
    if (root !== blob) blob.joined = root;
    return root;
  };
  function join(kept, other) {
    if (kept === other) return;
    other.joined = kept;
    kept.left = Math.min(kept.left, other.left);
    kept.top = Math.min(kept.top, other.top);
    kept.right = Math.max(kept.right, other.right);
    kept.bottom = Math.max(kept.bottom, other.bottom);
    kept.area += other.area;
  }

  let above = [];
  for (let y = 0; y < height; y += 1) {
    const runs = [];
    let first = 0;
    for (let x = 0; x < width; x += 1) {
      if (data[y * width + x] < SOLID) continue;
      const start = x;
      while (x < width && data[y * width + x] >= SOLID) x += 1;
      let blob = { left: start, top: y, right: x, bottom: y + 1, area: x - start, joined: null };
      while (first < above.length && above[first].end < start) first += 1;
      let isNew = true;
      for (let index = first; index < above.length && above[index].start <= x; index += 1) {
        const root = rootOf(above[index].blob);
        join(root, blob);
        [blob, isNew] = [root, false];
      }
      if (isNew) blobs.push(blob);
      runs.push({ start, end: x, blob });
    }
    above = runs;
  }
  return blobs.filter(({ joined }) => !joined);
}
