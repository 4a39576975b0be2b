import { bottomOf, boxBetween, rightOf } from '../../utils/boxes';

/** The smallest upright box around a box that is turned clockwise about a point. */
export function tilted(box, angle, [centreX, centreY]) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const corners = [box.x, rightOf(box)].flatMap((x) =>
    [box.y, bottomOf(box)].map((y) => [x - centreX, y - centreY]),
  );
  const xs = corners.map(([x, y]) => centreX + x * cos - y * sin);
  const ys = corners.map(([x, y]) => centreY + x * sin + y * cos);
  return boxBetween(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
}
