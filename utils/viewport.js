// A frame is the room on screen, `{ width, height, inset }`, with the content's `aspect` and its `fit`.
// A view places the content in it: `scale` is 1 when fitted, and `x` and `y` are its top left corner.

const MOST_WIDTHS = 6;
// Content that would be narrower than this share of the frame opens at full width instead of whole.
const LEAST_OPENING_WIDTH = 0.55;

export const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

const roomWidth = ({ width, inset }) => Math.max(1, width - 2 * inset);

const fittedWidth = (frame) =>
  frame.fit === 'whole'
    ? clamp((frame.height - 2 * frame.inset) / frame.aspect, 1, roomWidth(frame))
    : roomWidth(frame);

export function sizeAt(frame, scale) {
  const width = fittedWidth(frame) * scale;
  return { width, height: width * frame.aspect };
}

const fullWidthScale = (frame) => roomWidth(frame) / fittedWidth(frame);
export const mostScale = (frame) => fullWidthScale(frame) * MOST_WIDTHS;

const place = (start, length, room, inset) =>
  length <= room - 2 * inset ? (room - length) / 2 : clamp(start, room - inset - length, inset);

/** The nearest view that leaves no gap at an edge, with smaller content in the middle. */
function kept(frame, view) {
  const scale = clamp(view.scale, 1, mostScale(frame));
  const { width, height } = sizeAt(frame, scale);
  return {
    scale,
    x: place(view.x, width, frame.width, frame.inset),
    y: place(view.y, height, frame.height, frame.inset),
  };
}

export function openingView(frame) {
  const scale = fullWidthScale(frame);
  const view = kept(frame, {
    scale: 1 / scale < LEAST_OPENING_WIDTH ? scale : 1,
    x: frame.inset,
    y: frame.inset,
  });
  return frame.opensAt ? showing(frame, view, frame.opensAt) : view;
}

export const panned = (frame, view, dx, dy) => kept(frame, { ...view, x: view.x + dx, y: view.y + dy });

/** Zooms so that what was under `from` ends up under `to`. */
export function zoomed(frame, view, factor, from, to = from) {
  const scale = clamp(view.scale * factor, 1, mostScale(frame));
  const growth = scale / view.scale;
  return kept(frame, { scale, x: to.x - (from.x - view.x) * growth, y: to.y - (from.y - view.y) * growth });
}

/** A double tap zooms in on a point, or back out to how the content opened. */
export function toggledZoom(frame, view, point) {
  const { scale } = openingView(frame);
  const isOpening = Math.abs(view.scale / scale - 1) < 0.05;
  return zoomed(frame, view, (isOpening ? fullWidthScale(frame) * 2.5 : scale) / view.scale, point);
}

export const middleOf = ({ width, height }) => ({ x: width / 2, y: height / 2 });

/** A point of the frame as fractions of the content. */
export function pointAt(frame, view, { x, y }) {
  const { width, height } = sizeAt(frame, view.scale);
  return { x: (x - view.x) / width, y: (y - view.y) / height };
}

/** Puts a box, in fractions of the content, in the middle. It zooms out only if the box would not fit. */
export function showing(frame, view, box) {
  const fitted = sizeAt(frame, 1);
  const scale = clamp(roomWidth(frame) / (box.width * fitted.width), 1, view.scale);
  const { width, height } = sizeAt(frame, scale);
  return kept(frame, {
    scale,
    x: frame.width / 2 - (box.x + box.width / 2) * width,
    y: Math.max((frame.height - box.height * height) / 2, frame.inset) - box.y * height,
  });
}

/** The same content at the same size in a frame that has changed, unless it was as it opened. */
export function reframed(before, view, frame) {
  const opening = openingView(before);
  if (before.aspect !== frame.aspect || (view.scale === opening.scale && view.y === opening.y))
    return openingView(frame);
  return kept(frame, { ...view, scale: (view.scale * fittedWidth(before)) / fittedWidth(frame) });
}

/** The band of the content that is in sight, as fractions of its height. */
export const bandOf = (frame, view) => ({
  top: clamp(pointAt(frame, view, { x: 0, y: 0 }).y, 0, 1),
  bottom: clamp(pointAt(frame, view, { x: 0, y: frame.height }).y, 0, 1),
});
