import { middleOf, panned, zoomed } from '../../../utils/viewport';

const ZOOM_STEP = 1.6;
const SCREENFUL = 0.8;

const zoomBy = (factor) => (frame, view) => zoomed(frame, view, factor, middleOf(frame));
const panBy = (across, down) => (frame, view) =>
  panned(frame, view, -across * frame.width, -down * frame.height);

/** Moves of the view that need no gesture. */
export const STEPS = {
  zoomIn: zoomBy(ZOOM_STEP),
  zoomOut: zoomBy(1 / ZOOM_STEP),
  up: panBy(0, -SCREENFUL),
  down: panBy(0, SCREENFUL),
};

export const KEY_STEPS = {
  '+': STEPS.zoomIn,
  '=': STEPS.zoomIn,
  '-': STEPS.zoomOut,
  PageUp: STEPS.up,
  PageDown: STEPS.down,
  ArrowUp: panBy(0, -0.2),
  ArrowDown: panBy(0, 0.2),
  ArrowLeft: panBy(-0.2, 0),
  ArrowRight: panBy(0.2, 0),
};
