import { intersection, within } from '../../utils/boxes';
import { grown, pixelsTouching } from '../layout/pixelBoxes';
import { contextOf } from './canvas';

// A box that only shares an edge with a region, give or take rounding, is not in it.
const touches = (box, region) => intersection(box, grown(region, -1e-7));

/** What replaces the pixels of a region, as `{ box, colour }`. */
export const coversIn = (region, { leftOut = [], blackOuts = [] }) =>
  [
    ...blackOuts.map((box) => ({ box, colour: 'black' })),
    ...leftOut.map((box) => ({ box, colour: 'white' })),
  ].filter(({ box }) => touches(box, region));

/** `spare` is how many pixels earlier scaling may have smeared the covered ones across. */
export function paintCovers(canvas, region, covers, spare) {
  const context = contextOf(canvas);
  for (const { box, colour } of covers) {
    const { x, y, width, height } = pixelsTouching(within(box, region), canvas, spare);
    context.fillStyle = colour;
    context.fillRect(x, y, width, height);
  }
}

/**
 * Heavy black boxes, just outside what they mark, with a white rim that shows on a dark ground.
 * They stay inside `frame`, and stay open where they run on into the next part of it.
 */
export function paintOutlines(canvas, { region, frame = region, outlines = [], thickness }) {
  const context = contextOf(canvas);
  const inPixels = (box) => pixelsTouching(within(box, region), canvas);
  const limit = grown(inPixels(frame), -thickness / 2);
  const boxes = outlines
    .filter((box) => touches(box, region))
    .map((box) => intersection(grown(inPixels(box), thickness), limit))
    .filter(Boolean);
  for (const [strokeStyle, lineWidth] of [
    ['white', thickness * 1.7],
    ['black', thickness],
  ]) {
    Object.assign(context, { strokeStyle, lineWidth });
    boxes.forEach(({ x, y, width, height }) => context.strokeRect(x, y, width, height));
  }
}
