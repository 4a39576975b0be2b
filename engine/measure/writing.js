// Finds writing without reading it: rows of patches that are the size of letters and stand on one line.
import { boxBetween } from '../../utils/boxes';
import { blobsOf } from './blobs';
import { valueAt } from './grey';

const SMALLEST_LETTER = 4;
const LARGEST_LETTER = 220;
const SHORTEST_RUN = 4;
// Capitals, digits and letters such as "h" and "p" are about this tall, and are over a quarter of any text.
const TALL_LETTER_EMS = 0.73;
const BAND = 16;

/** The body text is the size that this share of the letters are no larger than. */
export const BODY_TEXT = 0.4;

const heightOf = ({ top, bottom }) => bottom - top;
const widthOf = ({ left, right }) => right - left;
const transposed = ({ left, top, right, bottom, area }) => ({
  left: top,
  top: left,
  right: bottom,
  bottom: right,
  area,
});

function couldBeLetter(blob) {
  const [width, height] = [widthOf(blob), heightOf(blob)];
  return (
    height >= SMALLEST_LETTER &&
    height <= LARGEST_LETTER &&
    width <= height * 6 &&
    blob.area > width * height * 0.14
  );
}

function follows(last, next) {
  const [short, tall] = [heightOf(last), heightOf(next)].sort((a, b) => a - b);
  const gap = next.left - last.right;
  const misalignment = Math.min(Math.abs(last.bottom - next.bottom), Math.abs(last.top - next.top));
  return (
    tall <= short * 1.9 && gap >= -short * 0.25 && gap <= tall && misalignment <= Math.max(1, tall * 0.14)
  );
}

function runsOf(letters) {
  const runs = [];
  const byBand = new Map();
  for (const letter of letters.sort((a, b) => a.left - b.left)) {
    const bands = [];
    for (let band = Math.floor(letter.top / BAND); band * BAND < letter.bottom; band += 1) bands.push(band);
    let run;
    for (const band of bands) {
      const open = (byBand.get(band) ?? []).filter(
        (other) => letter.left - other.at(-1).right <= heightOf(other.at(-1)) * 2,
      );
      byBand.set(band, open);
      run ??= open.find((other) => follows(other.at(-1), letter));
    }
    if (!run) runs.push((run = []));
    run.push(letter);
    bands.forEach((band) => byBand.get(band).includes(run) || byBand.get(band).push(run));
  }
  return runs.filter((run) => run.length >= SHORTEST_RUN);
}

/** The median slope between letters half a run apart, which the odd descender cannot tip. */
function slopeOf(run) {
  const half = run.length >> 1;
  const slopes = run
    .slice(half)
    .map((to, index) => (to.bottom - run[index].bottom) / (to.left - run[index].left || 1));
  return valueAt(slopes, 0.5);
}

// The bars of a barcode are narrower than letters, and leaves or gravel do not keep to a baseline.
function isWriting(run) {
  const height = valueAt(run.map(heightOf), 0.5);
  const slope = slopeOf(run);
  const offsets = run.map(({ left, bottom }) => bottom - slope * left);
  const baseline = valueAt(offsets, 0.4);
  const standing = offsets.filter((offset) => Math.abs(offset - baseline) <= Math.max(0.6, height * 0.1));
  return valueAt(run.map(widthOf), 0.6) >= height * 0.3 && standing.length >= run.length * 0.7;
}

function survey(blobs) {
  const letters = blobs.filter(couldBeLetter);
  const runs = runsOf(letters).filter(isWriting);
  const count = runs.reduce((sum, run) => sum + run.length, 0);
  return { runs, count, share: count / Math.max(1, letters.length) };
}

function boxOf(run, isSideways) {
  const along = [run[0].left, run.at(-1).right];
  const across = [Math.min(...run.map(({ top }) => top)), Math.max(...run.map(({ bottom }) => bottom))];
  const [xs, ys] = isSideways ? [across, along] : [along, across];
  return boxBetween(xs[0], ys[0], xs[1], ys[1]);
}

/**
 * `size` is the body text's type size in pixels, or null. `share` is how many of the letter-sized patches are
 * in writing: high for a page, low for a hedge. `slope` is the tilt of the lines.
 */
export function writingIn(ink) {
  const blobs = blobsOf(ink);
  const [upright, sideways] = [survey(blobs), survey(blobs.map(transposed))];
  const isSideways = sideways.count > upright.count * 1.5;
  const { runs, count, share } = isSideways ? sideways : upright;
  const perLetter = (measure) => runs.flatMap((run) => Array(run.length).fill(measure(run)));
  const sizes = perLetter((run) => valueAt(run.map(heightOf), 0.8) / TALL_LETTER_EMS);
  return {
    letters: count,
    share,
    isSideways,
    longestRun: Math.max(0, ...runs.map(({ length }) => length)),
    size: count ? valueAt(sizes, BODY_TEXT) : null,
    slope: count ? valueAt(perLetter(slopeOf), 0.5) : 0,
    boxes: runs.map((run) => boxOf(run, isSideways)),
  };
}
