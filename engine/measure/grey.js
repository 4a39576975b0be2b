// A grey picture is { width, height, data }, with one byte for each pixel.
import { sum } from '../../utils/lists';

export const greyOfColour = (red, green, blue) => (red * 77 + green * 150 + blue * 29) >> 8;

export function greyOf({ width, height, data: rgba }) {
  const data = new Uint8Array(width * height);
  for (let at = 0, from = 0; at < data.length; at += 1, from += 4)
    data[at] = greyOfColour(rgba[from], rgba[from + 1], rgba[from + 2]);
  return { width, height, data };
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
