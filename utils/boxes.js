// A box is { x, y, width, height }, in fractions of a page unless a caller says otherwise.
export const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

export const rightOf = (box) => box.x + box.width;
export const bottomOf = (box) => box.y + box.height;
export const areaOf = (box) => box.width * box.height;

export const boxBetween = (left, top, right, bottom) => ({
  x: left,
  y: top,
  width: right - left,
  height: bottom - top,
});

/** Where a box lies once its page is turned clockwise. */
export function turnBox(box, rotation = 0) {
  const { x, y, width, height } = box;
  if (rotation === 90) return { x: 1 - bottomOf(box), y: x, width: height, height: width };
  if (rotation === 180) return { x: 1 - rightOf(box), y: 1 - bottomOf(box), width, height };
  if (rotation === 270) return { x: y, y: 1 - rightOf(box), width: height, height: width };
  return { x, y, width, height };
}

export const unturnBox = (box, rotation = 0) => turnBox(box, (360 - rotation) % 360);

/** Null when they do not overlap. */
export function intersection(a, b) {
  const shared = boxBetween(
    Math.max(a.x, b.x),
    Math.max(a.y, b.y),
    Math.min(rightOf(a), rightOf(b)),
    Math.min(bottomOf(a), bottomOf(b)),
  );
  return shared.width > 0 && shared.height > 0 ? shared : null;
}

export const union = (boxes) =>
  boxBetween(
    Math.min(...boxes.map(({ x }) => x)),
    Math.min(...boxes.map(({ y }) => y)),
    Math.max(...boxes.map(rightOf)),
    Math.max(...boxes.map(bottomOf)),
  );

/** A box as fractions of a frame. */
export const within = (box, frame) => ({
  x: (box.x - frame.x) / frame.width,
  y: (box.y - frame.y) / frame.height,
  width: box.width / frame.width,
  height: box.height / frame.height,
});

/** The inverse of `within`. */
export const outOf = (box, frame) => ({
  x: frame.x + box.x * frame.width,
  y: frame.y + box.y * frame.height,
  width: box.width * frame.width,
  height: box.height * frame.height,
});
