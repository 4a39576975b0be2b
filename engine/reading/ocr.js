import { intersection, outOf, union, unturnBox, WHOLE, within } from '../../utils/boxes';
import { frameOf, grown } from '../layout/pixelBoxes';
import { bandsOf, busynessOf } from '../measure/cuts';
import { greyOf } from '../measure/grey';
import { inkOf } from '../measure/ink';
import {
  blankCanvas,
  canvasOf,
  contextOf,
  pixelsOf,
  release,
  scaled,
  shrinkToFitCanvas,
} from '../pixels/canvas';
import { render, sizeOf } from '../pixels/render';
import { greyFrom } from '../survey';
import { recognise } from './tesseract';
import { tilted } from './tilt';

// The type size, in pixels, at which the reader does best.
const BEST_EM = 30;
const MOST_ENLARGEMENT = 3;
const TALLEST_TILE = 2600;
const BORDER = 16;
const LEAST_TILT = 0.006;
const LEAST_CONFIDENCE = 0.3;

function darkOnWhite({ width, height, data }) {
  const pixels = new Uint32Array(data.length);
  for (let at = 0; at < data.length; at += 1) pixels[at] = 0xffffffff - data[at] * 0x010101;
  return canvasOf(new ImageData(new Uint8ClampedArray(pixels.buffer), width, height));
}

/** Redraws a canvas with its lines level and a white border. Returns it with the way back for a box. */
function levelled(canvas, slope) {
  const angle = Math.abs(slope) < LEAST_TILT ? 0 : Math.atan(slope);
  const centre = [canvas.width / 2, canvas.height / 2];
  const bounds = grown(tilted(frameOf(canvas), -angle, centre), BORDER);
  const result = blankCanvas(scaled(bounds, 1));
  const context = contextOf(result);
  context.translate(centre[0] - bounds.x, centre[1] - bounds.y);
  context.rotate(-angle);
  context.drawImage(canvas, -centre[0], -centre[1]);
  const frame = frameOf(canvas);
  release(canvas);
  const back = (box) =>
    within(tilted({ ...box, x: box.x + bounds.x, y: box.y + bounds.y }, angle, centre), frame);
  return { canvas: result, back };
}

async function greyAt(page, request) {
  // Small text reads better enlarged, which an image is otherwise never.
  const maxScale = page.maxScale * MOST_ENLARGEMENT;
  const natural = sizeOf(page, request.region, request.rotation);
  const room = shrinkToFitCanvas(scaled(natural, (1.3 * request.width) / natural.width));
  return greyFrom(await render({ ...page, maxScale }, { ...request, width: request.width * room }));
}

// Icons and the corners of bubbles come back as stray, doubtful marks. A doubtful number is still worth having.
const isWord = ({ text, confidence, box }) =>
  box && (confidence >= LEAST_CONFIDENCE || /\d{3}|\w@\w/.test(text));

/** Reads where a survey found writing. `known` are the boxes of words that need no reading. */
export async function ocrLines(page, { grey, isFlat, writing }, { rotation, known }) {
  const whole = frameOf(grey);
  const near = intersection(grown(union(writing.boxes), writing.size * 6), whole);
  const shown = isFlat && !known.length ? WHOLE : within(near, whole);
  const width = (shown.width * grey.width * BEST_EM) / writing.size;
  const area = await greyAt(page, {
    region: unturnBox(shown, rotation),
    rotation,
    width,
    marks: { leftOut: known },
  });
  const ink = darkOnWhite(inkOf(area, Math.max(3, Math.round((BEST_EM / 4) * (area.width / width)))));
  const { canvas, back } = levelled(ink, writing.slope);
  const context = contextOf(canvas);
  const tiles = bandsOf(busynessOf(greyOf(pixelsOf(canvas)), frameOf(canvas)), TALLEST_TILE);
  const lines = [];
  for (const { y, height } of tiles) {
    const onPage = (box) =>
      intersection(unturnBox(outOf(back({ ...box, y: box.y + y }), shown), rotation), WHOLE);
    for (const words of await recognise(context.getImageData(0, y, canvas.width, height)))
      lines.push(words.map((word) => ({ ...word, box: onPage(word.box) })).filter(isWord));
  }
  release(canvas);
  return lines.filter((words) => words.some(({ text }) => /[\p{L}\d]{2}/u.test(text)));
}
