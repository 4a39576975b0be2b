// Finds writing without reading it: rows of patches that are the size of letters and stand on one line.
import { bottomOf, boxBetween, intersection, rightOf, union } from '../../utils/boxes';
import { sum } from '../../utils/lists';
import { frameOf, grown } from '../layout/pixelBoxes';
import { blobsOf, SOLID } from './blobs';
import { valueAt } from './grey';

const SMALLEST_LETTER = 4;
const LARGEST_LETTER = 220;
const SHORTEST_RUN = 4;
// Capitals, digits and letters such as "h" and "p" are about this tall, and are over a quarter of any text.
const TALL_LETTER_EMS = 0.73;
const BAND = 16;
const CLEARING = 0.4;
const OWN_INK = 0.65;

/** The body text is the size that this share of the letters are no larger than. */
export const BODY_TEXT = 0.4;

const heightOf = ({ top, bottom }) => bottom - top;
const widthOf = ({ left, right }) => right - left;

// Each gives a patch's sides as they would be with the picture turned that way, and keeps the patch itself.
const TURNS = [
  (blob) => ({ ...blob, blob }),
  (blob) => ({
    left: blob.top,
    right: blob.bottom,
    top: -blob.right,
    bottom: -blob.left,
    area: blob.area,
    blob,
  }),
  (blob) => ({
    left: -blob.bottom,
    right: -blob.top,
    top: blob.left,
    bottom: blob.right,
    area: blob.area,
    blob,
  }),
];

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

const boxOf = (run) => union(run.map(({ blob }) => boxBetween(blob.left, blob.top, blob.right, blob.bottom)));

/** Letters have a clear ground around them. A row that turns up by chance in a photo is crowded by other patches. */
function standsClear(run, ink) {
  const clearing = grown(boxOf(run), Math.ceil(valueAt(run.map(heightOf), 0.5) * CLEARING));
  const area = intersection(clearing, frameOf(ink));
  let inked = 0;
  for (let y = area.y; y < bottomOf(area); y += 1)
    for (let x = area.x; x < rightOf(area); x += 1) if (ink.data[y * ink.width + x] >= SOLID) inked += 1;
  return sum(run, (letter) => letter.area) >= inked * OWN_INK;
}

function survey(patches, isBelieved) {
  const letters = patches.filter(couldBeLetter);
  const runs = runsOf(letters).filter(isWriting).filter(isBelieved);
  const count = sum(runs, ({ length }) => length);
  return { runs, count, share: count / Math.max(1, letters.length) };
}

/**
 * `size` is the body text's type size in pixels, or null. `share` is how many of the letter-sized patches are
 * in writing: high for a page, low for a hedge. `slope` is the tilt of the lines.
 */
export function writingIn(ink, isFlat) {
  const blobs = blobsOf(ink);
  const isBelieved = (run) => isFlat || standsClear(run, ink);
  const [upright, ...others] = TURNS.map((turn) => survey(blobs.map(turn), isBelieved));
  const [sideways] = others.sort((a, b) => b.count - a.count);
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
    boxes: runs.map(boxOf),
  };
}
