// A box is [left, bottom, right, top]; a matrix is PDF's [a, b, c, d, e, f].

export const IDENTITY = [1, 0, 0, 1, 0, 0];

export const numbersOf = (array) => array?.asArray().map((_, index) => array.lookup(index).asNumber());

export const sizeOf = ([left, bottom, right, top]) => ({ width: right - left, height: top - bottom });

/** The upright box around a box after a transform. */
export function boundsOf([x1, y1, x2, y2], [a, b, c, d, e, f] = IDENTITY) {
  const corners = [
    [x1, y1],
    [x1, y2],
    [x2, y1],
    [x2, y2],
  ];
  const xs = corners.map(([x, y]) => a * x + c * y + e);
  const ys = corners.map(([x, y]) => b * x + d * y + f);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

export const hasArea = (box) => sizeOf(box).width > 0 && sizeOf(box).height > 0;

export const overlapOf = (a, b) => [
  Math.max(a[0], b[0]),
  Math.max(a[1], b[1]),
  Math.min(a[2], b[2]),
  Math.min(a[3], b[3]),
];

export function matrixOnto(from, to) {
  const x = sizeOf(to).width / sizeOf(from).width;
  const y = sizeOf(to).height / sizeOf(from).height;
  return [x, 0, 0, y, to[0] - from[0] * x, to[1] - from[1] * y];
}

const CLOCKWISE = [
  [1, 0, 0, 1],
  [0, -1, 1, 0],
  [-1, 0, 0, -1],
  [0, 1, -1, 0],
];

/** Turns a box clockwise and brings its corner to the origin. */
export function uprightMatrix(box, degrees) {
  const turn = CLOCKWISE[((Math.round(degrees / 90) % 4) + 4) % 4];
  const [left, bottom] = boundsOf(box, [...turn, 0, 0]);
  return [...turn, -left, -bottom];
}
