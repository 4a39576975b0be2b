import { bottomOf, boxBetween, rightOf } from '../../utils/boxes';

// A box that was worked out from whole pixels must come back to the same ones.
const ROUNDING = 1e-4;
const down = (value) => Math.floor(value + ROUNDING);
const up = (value) => Math.ceil(value - ROUNDING);

/** Every pixel that a box touches, and `spare` more on each side. */
export const pixelsTouching = (box, { width, height }, spare = 0) =>
  boxBetween(
    down(box.x * width) - spare,
    down(box.y * height) - spare,
    up(rightOf(box) * width) + spare,
    up(bottomOf(box) * height) + spare,
  );

/** The pixels that lie wholly inside a box; at least one. */
export function pixelsInside(box, { width, height }) {
  const left = Math.min(up(box.x * width), width - 1);
  const top = Math.min(up(box.y * height), height - 1);
  return boxBetween(
    left,
    top,
    Math.max(left + 1, down(rightOf(box) * width)),
    Math.max(top + 1, down(bottomOf(box) * height)),
  );
}

export const frameOf = ({ width, height }) => ({ x: 0, y: 0, width, height });

export const grown = (box, dx, dy = dx) =>
  boxBetween(box.x - dx, box.y - dy, rightOf(box) + dx, bottomOf(box) + dy);
