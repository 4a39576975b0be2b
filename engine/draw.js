import { consume } from './pixels/canvas';
import { asJpeg } from './pixels/encode';
import { croppedTo, render, sizeOf } from './pixels/render';

const DEFAULT_WIDTH = 1600;

export async function draw(page, { rotation, marks, quality = 80, ...request }) {
  const region = croppedTo(request.region ?? marks?.crop);
  const natural = sizeOf(page, region, rotation);
  const width = request.height
    ? Math.min(request.width ?? Infinity, (request.height * natural.width) / natural.height)
    : (request.width ?? DEFAULT_WIDTH);
  const canvas = await render(page, { region, rotation, width, marks: marks ?? {} });
  return consume(canvas, () => asJpeg(canvas, quality));
}
