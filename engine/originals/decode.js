import { withoutMetadata } from '../../utils/jpeg';
import { decodeImage } from '../askPage';
import { resized, scaled, turned, turnSize } from '../pixels/canvas';
import { damaged } from '../problems';

// EXIF's orientations that are plain turns. The other four are mirrored, and rare.
const ROTATIONS = { 1: 0, 3: 180, 6: 90, 8: 270 };

/**
 * A JPEG can be decoded straight to any number of eighths of its size, in less time and far less memory.
 * Null where the WebView cannot. Versions differ on EXIF, so it is removed and the turn is made here.
 */
export async function decodeEighths(bytes, { type, size, orientation }, eighths) {
  const rotation = ROTATIONS[orientation];
  if (type !== 'jpeg' || rotation === undefined || !self.ImageDecoder) return null;
  const stored = turnSize(size, rotation);
  const [desiredWidth, desiredHeight] = [stored.width, stored.height].map((side) => Math.ceil((side * eighths) / 8));
  const decoder = new ImageDecoder({ type: 'image/jpeg', data: withoutMetadata(bytes), desiredWidth, desiredHeight });
  const { image } = await decoder.decode().catch(() => ({}));
  const area = image && { x: 0, y: 0, width: image.displayWidth, height: image.displayHeight };
  const canvas = image && resized(image, { width: desiredWidth, height: desiredHeight }, area);
  image?.close();
  decoder.close();
  return canvas ? turned(canvas, rotation) : null;
}

/** Any image, upright, at `scale` of its size. */
export function decodeWhole(blob, size, scale) {
  const { width, height } = scaled(size, scale);
  const smaller = scale < 1 ? { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' } : {};
  return decodeImage(blob, smaller).catch(() => Promise.reject(damaged()));
}
