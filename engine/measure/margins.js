import { boxBetween } from '../../utils/boxes';
import { rowOf } from './grey';

// Under this, a difference is compression. Pale grey text is well over it.
const TOLERANCE = 10;
const NOISE_ALLOWED = 6;
const PANEL_EDGE = 4;
const PALE = 220;

/** Whether a line differs anywhere from the one that is `offset` further on. */
function differs(data, { start, step, length }, offset, tolerance) {
  for (let at = start, end = start + length * step; at < end; at += step) {
    const change = data[at + offset] - data[at];
    if (change > tolerance || -change > tolerance) return true;
  }
  return false;
}

/** How many lines from one edge only repeat the outermost. Lines start `stride` apart, and pixels `step`. */
function repeatedLines(data, lines) {
  const { start, stride, count, step, length } = lines;
  let noise = 0;
  for (let at = start; at < start + length * step && count > 1; at += step)
    noise += Math.min(TOLERANCE, Math.abs(data[at + stride] - data[at]));
  const tolerance = TOLERANCE + (NOISE_ALLOWED * noise) / length;
  for (let line = 1; line < count; line += 1) if (differs(data, lines, line * stride, tolerance)) return line;
  return count;
}

/** The height of an empty pale panel that ends at a row, such as the unfilled end of a web page, or else 0. */
function emptyPanelAbove({ width, data }, bottom) {
  const row = bottom - PANEL_EDGE;
  if (row < 1) return 0;
  const greys = rowOf({ width, data }, row);
  const tinted = greys.filter((value) => Math.abs(value - data.at(-1)) > TOLERANCE);
  if (tinted.length < width / 2 || greys.some((value) => value < PALE)) return 0;
  const rows = repeatedLines(data, {
    start: row * width,
    stride: -width,
    count: row,
    step: 1,
    length: width,
  });
  return rows > width / 4 && rows < row ? rows + PANEL_EDGE - 1 : 0;
}

/**
 * What is left without blank margins, in pixels, or null for a blank picture. A bar that runs to the edge repeats
 * it, so it does not hold a margin open.
 */
export function contentOf({ width, height, data }) {
  const rows = { count: height, step: 1, length: width };
  const columns = { count: width, step: width, length: height };
  const top = repeatedLines(data, { ...rows, start: 0, stride: width });
  const foot = height - repeatedLines(data, { ...rows, start: (height - 1) * width, stride: -width });
  const bottom = foot - emptyPanelAbove({ width, data }, foot);
  const left = repeatedLines(data, { ...columns, start: 0, stride: 1 });
  const right = width - repeatedLines(data, { ...columns, start: width - 1, stride: -1 });
  if (top === height && left === width) return null;
  const [xs, ys] = [left < right ? [left, right] : [0, width], top < bottom ? [top, bottom] : [0, height]];
  return boxBetween(xs[0], ys[0], xs[1], ys[1]);
}
