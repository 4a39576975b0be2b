import { boxBetween } from '../../utils/boxes';

// Under this, a difference is compression. Pale grey text is well over it.
const TOLERANCE = 10;
const NOISE_ALLOWED = 6;

/** How many lines from one edge only repeat the outermost. Lines start `stride` apart, and pixels `step`. */
function repeatedLines(data, { start, stride, count, step, length }) {
  const difference = (line, index) =>
    Math.abs(data[start + line * stride + index * step] - data[start + index * step]);
  let noise = 0;
  for (let index = 0; index < length && count > 1; index += 1)
    noise += Math.min(TOLERANCE, difference(1, index));
  const tolerance = TOLERANCE + (NOISE_ALLOWED * noise) / length;
  for (let line = 1; line < count; line += 1)
    for (let index = 0; index < length; index += 1) if (difference(line, index) > tolerance) return line;
  return count;
}

/**
 * What is left without blank margins, in pixels, or null for a blank picture. A bar that runs to the edge repeats
 * it, so it does not hold a margin open.
 */
export function contentOf({ width, height, data }) {
  const rows = { count: height, step: 1, length: width };
  const columns = { count: width, step: width, length: height };
  const top = repeatedLines(data, { ...rows, start: 0, stride: width });
  const bottom = height - repeatedLines(data, { ...rows, start: (height - 1) * width, stride: -width });
  const left = repeatedLines(data, { ...columns, start: 0, stride: 1 });
  const right = width - repeatedLines(data, { ...columns, start: width - 1, stride: -1 });
  if (top === height && left === width) return null;
  const [xs, ys] = [left < right ? [left, right] : [0, width], top < bottom ? [top, bottom] : [0, height]];
  return boxBetween(xs[0], ys[0], xs[1], ys[1]);
}
