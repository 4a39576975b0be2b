// Separates writing from its ground, whether it is dark on light, light on dark, in bubbles or in shadow.

const WINDOW_CELLS = 4;
const BLOCK = 32;
const FAINTEST = 12;

/** The median grey around each cell, which follows the edge of a bubble and ignores the letters in it. */
function groundOf({ width, height, data }, cell) {
  const [columns, rows] = [Math.ceil(width / cell), Math.ceil(height / cell)];
  const samples = new Uint8Array(columns * rows);
  for (let row = 0; row < rows; row += 1) {
    for (let column = 0; column < columns; column += 1) {
      // Staggered, so that a whole row of samples cannot fall along one line of serifs.
      const y = Math.min(height - 1, row * cell + ((column * 3) % cell));
      samples[row * columns + column] = data[y * width + Math.min(width - 1, column * cell + (cell >> 1))];
    }
  }
  const ground = new Uint8Array(samples.length);
  const counts = new Int16Array(256);
  for (let row = 0; row < rows; row += 1) {
    const [top, bottom] = [Math.max(0, row - WINDOW_CELLS), Math.min(rows - 1, row + WINDOW_CELLS)];
    let [median, darker, total] = [0, 0, 0];
    const count = (column, change) => {
      if (column < 0 || column >= columns) return;
      for (let at = top * columns + column; at <= bottom * columns + column; at += columns) {
        counts[samples[at]] += change;
        total += change;
        if (samples[at] < median) darker += change;
      }
    };
    counts.fill(0);
    for (let column = -WINDOW_CELLS; column < columns; column += 1) {
      count(column + WINDOW_CELLS, 1);
      count(column - WINDOW_CELLS - 1, -1);
      while (darker * 2 > total) darker -= counts[--median];
      while ((darker + counts[median]) * 2 <= total) darker += counts[median++];
      if (column >= 0) ground[row * columns + column] = median;
    }
  }
  return { ground, columns, rows };
}

/** How far each pixel is from its ground. Beside an edge, the ground on either side will do. */
function contrastOf(grey, cell) {
  const { width, height, data } = grey;
  const { ground, columns, rows } = groundOf(grey, cell);
  const contrast = new Uint8Array(data.length);
  for (let row = 0; row < rows; row += 1) {
    for (let column = 0; column < columns; column += 1) {
      let darkest = 255;
      let lightest = 0;
      for (let r = Math.max(0, row - 1); r <= Math.min(rows - 1, row + 1); r += 1) {
        for (let c = Math.max(0, column - 1); c <= Math.min(columns - 1, column + 1); c += 1) {
          darkest = Math.min(darkest, ground[r * columns + c]);
          lightest = Math.max(lightest, ground[r * columns + c]);
        }
      }
      const across = Math.min(cell, width - column * cell);
      for (let y = row * cell; y < Math.min(height, (row + 1) * cell); y += 1) {
        for (let at = y * width + column * cell, end = at + across; at < end; at += 1) {
          const value = data[at];
          if (value < darkest) contrast[at] = darkest - value;
          else if (value > lightest) contrast[at] = value - lightest;
        }
      }
    }
  }
  return contrast;
}

/**
 * Ink from 0 to 255, where the strongest stroke nearby is 255, so that pale writing counts as much as black.
 * `cell` is about a quarter of the type size, in pixels. Strokes fainter than `least` stay faint.
 */
export function inkOf(grey, cell, least = 40) {
  const { width, height } = grey;
  const data = contrastOf(grey, cell);
  for (let top = 0; top < height; top += BLOCK) {
    for (let left = 0; left < width; left += BLOCK) {
      const [across, end] = [Math.min(BLOCK, width - left), Math.min(height, top + BLOCK) * width];
      let strongest = 0;
      for (let start = top * width + left; start < end; start += width)
        for (let at = start; at < start + across; at += 1) if (data[at] > strongest) strongest = data[at];
      if (!strongest) continue;
      const gain = 255 / Math.max(strongest, least * 2);
      for (let start = top * width + left; start < end; start += width)
        for (let at = start; at < start + across; at += 1)
          data[at] = data[at] < FAINTEST ? 0 : data[at] * gain;
    }
  }
  return { width, height, data };
}
