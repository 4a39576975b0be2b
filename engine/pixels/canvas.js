/** iOS refuses a larger canvas. */
const MAX_PIXELS = 16_000_000;
const MAX_SIDE = 32_000;
const LONGEST_STEP = 2.1;

export const shrinkToFitCanvas = ({ width, height }) =>
  Math.min(1, Math.sqrt(MAX_PIXELS / (width * height)), MAX_SIDE / Math.max(width, height));

export const scaled = ({ width, height }, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

export const turnSize = ({ width, height }, rotation) =>
  rotation % 180 ? { width: height, height: width } : { width, height };

// Kept off the graphics card: every canvas here is read back, and a hidden page may have none.
// Opaque pixels are copied, where others would be blended.
export const contextOf = (canvas) => canvas.getContext('2d', { willReadFrequently: true, alpha: false });

/** White, so that clear areas of an image print as paper. */
export function blankCanvas({ width, height }) {
  const canvas = new OffscreenCanvas(width, height);
  const context = contextOf(canvas);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return canvas;
}

export function canvasOf(imageData) {
  const canvas = new OffscreenCanvas(imageData.width, imageData.height);
  contextOf(canvas).putImageData(imageData, 0, 0);
  return canvas;
}

/** Frees the pixels at once; the collector does not know how large they are. */
export const release = (canvas) => Object.assign(canvas, { width: 0, height: 0 });

export const pixelsOf = (canvas) => contextOf(canvas).getImageData(0, 0, canvas.width, canvas.height);

/** Makes something of a canvas, then frees the canvas. */
export async function consume(canvas, work) {
  try {
    return await work(canvas);
  } finally {
    release(canvas);
  }
}

/** A copy of `area` at `size`. It shrinks by halves, since one big step skips pixels and breaks up text. */
export function resized(source, size, area = { x: 0, y: 0, width: source.width, height: source.height }) {
  const isOneStep = area.width <= size.width * LONGEST_STEP + 1;
  const canvas = blankCanvas(isOneStep ? size : scaled(area, 0.5));
  const { x, y, width, height } = area;
  contextOf(canvas).drawImage(source, x, y, width, height, 0, 0, canvas.width, canvas.height);
  if (isOneStep) return canvas;
  const smaller = resized(canvas, size);
  release(canvas);
  return smaller;
}

/** A copy of `source` at `size`, mirrored if asked, and then turned clockwise. */
export function turnedCopy(source, size, rotation, isMirrored) {
  const result = blankCanvas(turnSize(size, rotation));
  const context = contextOf(result);
  const [cos, sin] = [Math.cos, Math.sin].map((of) => Math.round(of((rotation * Math.PI) / 180)));
  context.setTransform(cos, sin, -sin, cos, result.width / 2, result.height / 2);
  // Whole pixels only change places, and smoothing would only slow that down.
  context.imageSmoothingEnabled = source.width !== size.width;
  if (isMirrored) context.scale(-1, 1);
  context.drawImage(source, -size.width / 2, -size.height / 2, size.width, size.height);
  context.resetTransform();
  return result;
}
