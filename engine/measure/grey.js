// A grey picture is { width, height, data }, with one byte for each pixel.
import { sum } from '../../utils/lists';

export const greyOfColour = (red, green, blue) => (red * 77 + green * 150 + blue * 29) >> 8;

export const rowOf = ({ width, data }, y) => data.subarray(y * width, (y + 1) * width);

/** Pixels are worked on a row at a time, since each worker compiles a short loop far sooner than nested ones. */
export function greyByRows(width, height, fillRow) {
  const grey = { width, height, data: new Uint8Array(width * height) };
  for (let y = 0; y < height; y += 1) fillRow(rowOf(grey, y), y);
  return grey;
}

function fillWithGreys(greys, colours) {
  for (let x = 0; x < greys.length; x += 1) {
    const colour = colours[x];
    greys[x] = greyOfColour(colour & 255, (colour >> 8) & 255, (colour >> 16) & 255);
  }
}

export function greyOf({ width, height, data }) {
  const colours = { width, data: new Int32Array(data.buffer) };
  return greyByRows(width, height, (greys, y) => fillWithGreys(greys, rowOf(colours, y)));
}

export function histogramOf({ data }, step = 1) {
  const counts = new Uint32Array(256);
  for (let at = 0; at < data.length; at += step) counts[data[at]] += 1;
  return counts;
}

/** The grey that `share` of the counted pixels are no lighter than. */
export function greyAt(counts, share) {
  let left = sum(counts) * share;
  return counts.findIndex((count) => (left -= count) < 0);
}

/** How much of a picture is in its two commonest greys. A camera's noise and shading keep this low. */
export function flatnessOf(grey) {
  const counts = histogramOf(grey).sort();
  return (counts[255] + counts[254]) / grey.data.length;
}

export const valueAt = (values, share) =>
  [...values].sort((a, b) => a - b)[Math.min(values.length - 1, Math.floor(values.length * share))];
