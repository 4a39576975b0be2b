import { areaOf, within } from '../../utils/boxes';
import { frameOf, pixelsInside } from '../layout/pixelBoxes';
import { blankCanvas, contextOf, release, resized, scaled, shrinkToFitCanvas } from '../pixels/canvas';
import { paintCovers } from '../pixels/marks';
import { decodeEighths, decodeWhole } from './decode';
import { headerOf } from './imageHeaders';

// How far the decoder's own shrinking can smear a pixel.
const SHRINKING_SMEAR = 4;
// A whole photo is measured, printed and shown at no more than this many pixels along its longer side.
const OVERVIEW_EDGE = 2000;

function scatteredPixels(source, region, side) {
  const { x, y, width, height } = pixelsInside(region, source);
  const canvas = blankCanvas({ width: side, height: side });
  contextOf(canvas).imageSmoothingEnabled = false;
  contextOf(canvas).drawImage(source, x, y, width, height, 0, 0, side, side);
  return canvas;
}

/** Covers go onto a copy at full size, so that no scaling can carry what they hide outside them. */
function coveredCopy(source, area, size, covers, smear) {
  const covered = resized(source, area, area);
  paintCovers(covered, within(area, frameOf(source)), covers, smear);
  const canvas = resized(covered, size);
  release(covered);
  return canvas;
}

/** A JPEG or PNG, decoded only when its pixels are needed, and no larger than they are needed. */
export function openImage(bytes) {
  const header = headerOf(bytes);
  const { size } = header;
  const maxScale = shrinkToFitCanvas(size);
  const overviewEighths = Math.ceil((8 * OVERVIEW_EDGE) / Math.max(size.width, size.height));
  const overviewSize = scaled(size, overviewEighths / 8);
  const hasOverview = header.type === 'jpeg' && overviewEighths <= 5 && size.height < size.width * 2;
  let full, overview;

  async function fullSize() {
    if (maxScale < 1) full ??= await decodeEighths(bytes, header, Math.max(1, Math.floor(maxScale * 8)));
    return (full ??= await decodeWhole(bytes, header, maxScale));
  }

  async function sourceFor(region, width) {
    if (!hasOverview || areaOf(region) < 1 || width > overviewSize.width) return fullSize();
    overview ??= await decodeEighths(bytes, header, overviewEighths);
    return (overview ??= resized(await fullSize(), overviewSize));
  }

  const page = {
    ...size,
    maxScale,
    remarks: [],

    async paint(region, wanted, covers) {
      const source = await (covers.length ? fullSize() : sourceFor(region, wanted.width));
      const area = pixelsInside(region, source);
      if (!covers.length) return resized(source, wanted, area);
      return coveredCopy(source, area, wanted, covers, maxScale < 1 ? SHRINKING_SMEAR : 0);
    },

    /** Single pixels from all over a region, unblended, so that a camera's noise is still in them. */
    sample: async (region, side) => scatteredPixels(await sourceFor(region, side), region, side),
  };

  return {
    inspect: () => ({ pageCount: 1, pages: [size], remarks: [] }),
    withPage: (number, work) => work(page),
    close: () =>
      [full, overview].forEach((source) => (source?.close ? source.close() : source && release(source))),
  };
}
