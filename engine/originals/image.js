import { within } from '../../utils/boxes';
import { decodeImage } from '../askPage';
import { frameOf, pixelsInside } from '../layout/pixelBoxes';
import { blankCanvas, contextOf, release, resized, scaled, shrinkToFitCanvas } from '../pixels/canvas';
import { paintCovers } from '../pixels/marks';
import { damaged } from '../problems';
import { uprightSizeOf } from './imageHeaders';

// How far the decoder's own shrinking can smear a pixel.
const SHRINKING_SMEAR = 3;

function decode(blob, size) {
  const shrink = shrinkToFitCanvas(size);
  const { width, height } = scaled(size, shrink);
  const smaller = shrink < 1 ? { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' } : {};
  return decodeImage(blob, smaller).catch(() => Promise.reject(damaged()));
}

function pageOf(bitmap, isShrunk) {
  let half;

  function paintCovered(area, size, covers) {
    const covered = resized(bitmap, area, area);
    paintCovers(covered, within(area, frameOf(bitmap)), covers, isShrunk ? SHRINKING_SMEAR : 0);
    const canvas = resized(covered, size);
    release(covered);
    return canvas;
  }

  return {
    width: bitmap.width,
    height: bitmap.height,
    maxScale: 1,
    remarks: [],

    paint(region, size, covers) {
      const area = pixelsInside(region, bitmap);
      if (covers.length) return paintCovered(area, size, covers);
      const isWhole = area.width === bitmap.width && area.height === bitmap.height;
      if (!isWhole || size.width * 2 > bitmap.width) return resized(bitmap, size, area);
      // A photo is measured, printed and made a thumbnail, and each would begin by halving it.
      half ??= resized(bitmap, scaled(bitmap, 0.5));
      return resized(half, size);
    },

    /** Scattered pixels of a region, unblended, so that a camera's noise is still in them. */
    sample(region, side) {
      const { x, y, width, height } = pixelsInside(region, bitmap);
      const canvas = blankCanvas({ width: side, height: side });
      contextOf(canvas).imageSmoothingEnabled = false;
      contextOf(canvas).drawImage(bitmap, x, y, width, height, 0, 0, side, side);
      return canvas;
    },

    close() {
      bitmap.close();
      if (half) release(half);
    },
  };
}

/** A JPEG or PNG, decoded once, and only when its pixels are needed. */
export function openImage(bytes, blob) {
  const size = uprightSizeOf(bytes);
  let page;
  return {
    inspect: () => ({ pageCount: 1, pages: [size], remarks: [] }),
    async withPage(number, work) {
      page ??= pageOf(await decode(blob, size), shrinkToFitCanvas(size) < 1);
      return work(page);
    },
    close: () => page?.close(),
  };
}
