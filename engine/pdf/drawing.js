import { boxBetween } from '../../utils/boxes';
import { allocate, free, heap, numbersFrom, pdfium } from './pdfium';

const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const HARD_EDGED_TEXT = 0x1000;
const FOUR_CHANNELS = 4;
// PDFium places points only on whole pixels, so it is asked about a huge drawing and points far apart.
const FINE_GRID = 1_000_000;
const FAR = 2000;

/** Draws a region of a loaded page, with its annotations and form fields, on white. */
export function drawPage({ handle, form }, region, { width, height }, { hasHardEdges } = {}) {
  const length = width * height * 4;
  const address = allocate(length);
  heap().fill(255, address, address + length);
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, FOUR_CHANNELS, address, width * 4);
  const [across, down] = [width / region.width, height / region.height];
  const place = [-region.x * across, -region.y * down, across, down].map(Math.round);
  const flags = WITH_ANNOTATIONS | RED_FIRST | (hasHardEdges ? HARD_EDGED_TEXT : 0);
  pdfium.FPDF_RenderPageBitmap(bitmap, handle, ...place, 0, flags);
  if (form) pdfium.FPDF_FFLDraw(form, bitmap, handle, ...place, 0, flags);
  const pixels = new Uint8ClampedArray(heap().buffer.slice(address, address + length));
  pdfium.FPDFBitmap_Destroy(bitmap);
  free(address);
  return new ImageData(pixels, width, height);
}

/** Returns a function from a rectangle in the PDF's own space to a box on the upright page. */
export function placerFor(handle) {
  const toPage = (x, y) =>
    numbersFrom(Int32Array, 2, (...answer) =>
      pdfium.FPDF_PageToDevice(handle, 0, 0, FINE_GRID, FINE_GRID, 0, x, y, ...answer),
    ).map((value) => value / FINE_GRID);
  const [origin, right, up] = [toPage(0, 0), toPage(FAR, 0), toPage(0, FAR)];
  const along = (axis, x, y) =>
    origin[axis] + ((right[axis] - origin[axis]) * x + (up[axis] - origin[axis]) * y) / FAR;
  return (x1, y1, x2, y2) => {
    const [xs, ys] = [0, 1].map((axis) => [along(axis, x1, y1), along(axis, x2, y2)]);
    return boxBetween(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  };
}
