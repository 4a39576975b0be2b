import { intersection, WHOLE } from '../../utils/boxes';
import { consume, scaled, shrinkToFitCanvas, turnedCopy, turnSize } from './canvas';
import { coversIn, paintOutlines } from './marks';

const OUTLINE_SHARE_OF_WIDTH = 1 / 200;

export const croppedTo = (crop) => (crop && intersection(crop, WHOLE)) ?? WHOLE;

/** A region's size as shown: in pixels for an image, and in points for a PDF. */
export const sizeOf = (page, region, rotation) =>
  turnSize({ width: page.width * region.width, height: page.height * region.height }, rotation);

/** The one way in which a page becomes pixels. `width` is as shown, and is reduced to what the page can give. */
export async function render(page, { region, rotation, width, marks = {}, frame, outlineShare }) {
  const natural = sizeOf(page, region, rotation);
  const scale = Math.min(width / natural.width, page.maxScale);
  const shown = scaled(natural, scale * shrinkToFitCanvas(scaled(natural, scale)));
  const canvas = await page.paint(region, turnSize(shown, rotation), coversIn(region, marks));
  const thickness = Math.max(2, shown.width * (outlineShare ?? OUTLINE_SHARE_OF_WIDTH));
  paintOutlines(canvas, { region, frame, outlines: marks.outlines, thickness });
  return rotation ? consume(canvas, () => turnedCopy(canvas, canvas, rotation)) : canvas;
}
