import { bottomOf, boxBetween, rightOf } from '../../utils/boxes';
import { clamp } from '../../utils/viewport';

// Boxes and points are fractions of the page as it is shown. `size` is that page on screen, in dp.

const REACH = 18;
const LEAST = { crop: 32, cover: 8, outline: 8 };

/** A handle is named by the side that it moves on each axis: -1, 1, or 0 for neither. */
const GRIPS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => ({ x, y }))).filter(({ x, y }) => x || y);

const placeOf = (box, grip) => ({
  x: box.x + (box.width * (grip.x + 1)) / 2,
  y: box.y + (box.height * (grip.y + 1)) / 2,
});

/** The handles that a box has room for: a line of text gets two corners, as selected text does. */
export function gripsOf(box, size) {
  const isRoomy = Math.min(box.width * size.width, box.height * size.height) > 3 * REACH;
  return isRoomy ? GRIPS : GRIPS.filter(({ x, y }) => x === y);
}

/** How far a point is outside a box, in dp. */
const distanceTo = (box, { x, y }, size) =>
  Math.hypot(
    (x - clamp(x, box.x, rightOf(box))) * size.width,
    (y - clamp(y, box.y, bottomOf(box))) * size.height,
  );

/** Of the things within reach of a point, the nearest, and the smaller when it is inside two. */
export function nearest(things, boxOf, point, size, reach = REACH) {
  const measured = things.map((thing) => {
    const box = boxOf(thing);
    return { thing, distance: distanceTo(box, point, size), area: box.width * box.height };
  });
  return measured
    .filter(({ distance }) => distance <= reach)
    .sort((a, b) => a.distance - b.distance || a.area - b.area)[0]?.thing;
}

const gripAt = (box, point, size) =>
  nearest(gripsOf(box, size), (grip) => ({ ...placeOf(box, grip), width: 0, height: 0 }), point, size);

/** A crop can also be taken anywhere along an edge, which on a tall page is all that is in sight. */
function edgeAt(box, point, size) {
  const edgeOf = ({ x, y }) => ({
    x: x > 0 ? rightOf(box) : box.x,
    y: y > 0 ? bottomOf(box) : box.y,
    width: x ? 0 : box.width,
    height: y ? 0 : box.height,
  });
  return nearest(
    GRIPS.filter(({ x, y }) => !(x && y)),
    edgeOf,
    point,
    size,
  );
}

function stretch(start, end, side, shift, least) {
  if (side < 0) return [clamp(start + shift, 0, Math.max(start, end - least)), end];
  if (side > 0) return [start, clamp(end + shift, Math.min(end, start + least), 1)];
  return [start, end];
}

function resized(box, grip, shift, least) {
  const [left, right] = stretch(box.x, rightOf(box), grip.x, shift.x, least.x);
  const [top, bottom] = stretch(box.y, bottomOf(box), grip.y, shift.y, least.y);
  return boxBetween(left, top, right, bottom);
}

const moved = (box, shift) => ({
  ...box,
  x: clamp(box.x + shift.x, 0, 1 - box.width),
  y: clamp(box.y + shift.y, 0, 1 - box.height),
});

function between(a, b, least) {
  const [from, to] = [a, b].map((end) => clamp(end, 0, 1));
  const length = Math.min(1, Math.max(Math.abs(to - from), least));
  const start = clamp((from + to - length) / 2, 0, 1 - length);
  return [start, start + length];
}

function drawn(from, to, least) {
  const [[left, right], [top, bottom]] = [between(from.x, to.x, least.x), between(from.y, to.y, least.y)];
  return boxBetween(left, top, right, bottom);
}

/**
 * What a drag from `start` does with a tool: `boxAt(point)` is the box that it has made so far, and `isNew`
 * says that it draws one instead of changing `held`. Null in the margin, where a drag moves the page.
 */
export function planDrag(kind, held, start, size) {
  const least = { x: LEAST[kind] / size.width, y: LEAST[kind] / size.height };
  const shiftTo = ({ x, y }) => ({ x: x - start.x, y: y - start.y });
  const isWholePage = held?.width === 1 && held?.height === 1;
  const grip =
    held && (gripAt(held, start, size) ?? (kind === 'crop' && !isWholePage && edgeAt(held, start, size)));
  if (grip) return { isNew: false, boxAt: (point) => resized(held, grip, shiftTo(point), least) };
  if (held && !isWholePage && distanceTo(held, start, size) === 0)
    return { isNew: false, boxAt: (point) => moved(held, shiftTo(point)) };
  if (distanceTo(boxBetween(0, 0, 1, 1), start, size) > REACH / 3) return null;
  return { isNew: true, boxAt: (point) => drawn(start, point, least) };
}

/** Whether a drag ran along a line, as a marker pen would, and did not frame anything. */
export const isStroke = (box, size) =>
  box.height * size.height < LEAST.cover + 1 && box.width * size.width > 2 * LEAST.cover;
