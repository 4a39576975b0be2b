// What lies behind the writing, as small grey pictures with one pixel for each square cell.
import { greyByRows, rowOf } from './grey';

const WINDOW_CELLS = 4;

function samplesOf({ width, height, data }, cell) {
  return greyByRows(Math.ceil(width / cell), Math.ceil(height / cell), (samples, row) => {
    for (let column = 0; column < samples.length; column += 1) {
      // Staggered, so that a whole row of samples cannot fall along one line of serifs.
      const y = Math.min(height - 1, row * cell + ((column * 3) % cell));
      samples[column] = data[y * width + Math.min(width - 1, column * cell + (cell >> 1))];
    }
  });
}

/** The median around each cell, which follows the edge of a bubble and ignores the letters in it. */
function mediansOf({ width, height, data }) {
  const counts = new Int16Array(256);
  let median, darker, total;

  function count(row, column, change) {
    if (column < 0 || column >= width) return;
    const bottom = Math.min(height - 1, row + WINDOW_CELLS);
    for (let y = Math.max(0, row - WINDOW_CELLS); y <= bottom; y += 1) {
      const value = data[y * width + column];
      counts[value] += change;
      total += change;
      if (value < median) darker += change;
    }
  }

  return greyByRows(width, height, (medians, row) => {
    median = darker = total = 0;
    counts.fill(0);
    for (let column = -WINDOW_CELLS; column < width; column += 1) {
      count(row, column + WINDOW_CELLS, 1);
      count(row, column - WINDOW_CELLS - 1, -1);
      while (darker * 2 > total) darker -= counts[--median];
      while ((darker + counts[median]) * 2 <= total) darker += counts[median++];
      if (column >= 0) medians[column] = median;
    }
  });
}

/** For each cell, what `pick` takes from it and the eight around it. */
function spread(ground, pick) {
  const { width, height } = ground;
  return greyByRows(width, height, (picked, row) => {
    const above = rowOf(ground, Math.max(0, row - 1));
    const own = rowOf(ground, row);
    const below = rowOf(ground, Math.min(height - 1, row + 1));
    const inColumn = (column) => pick(above[column], own[column], below[column]);
    for (let column = 0; column < width; column += 1)
      picked[column] = pick(
        inColumn(Math.max(0, column - 1)),
        inColumn(column),
        inColumn(Math.min(width - 1, column + 1)),
      );
  });
}

const darkestOf = (a, b, c) => Math.min(a, b, c);
const lightestOf = (a, b, c) => Math.max(a, b, c);

/** The greys between which each cell's ground lies. Beside an edge, the ground on either side will do. */
export function groundOf(grey, cell) {
  const medians = mediansOf(samplesOf(grey, cell));
  return { darkest: spread(medians, darkestOf), lightest: spread(medians, lightestOf) };
}
