import { withoutMetadata } from '../../utils/jpeg';
import { decodeImage } from '../askPage';
import { scaled, turnedCopy, turnSize } from '../pixels/canvas';
import { damaged } from '../problems';
import { withoutPngExif } from './imageHeaders';

// By EXIF's number: how far to turn the stored picture clockwise, after mirroring it if it is one of those.
const ROTATIONS = { 3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270 };
const MIRRORED = [2, 4, 5, 7];

const storedSizeOf = ({ size, orientation }) => turnSize(size, ROTATIONS[orientation] ?? 0);

/** A bitmap as it is if that is upright and of this size. Otherwise it is drawn so, and closed. */
function upright(image, size, orientation) {
  if (orientation === 1 && image.width === size.width) return image;
  const canvas = turnedCopy(image, size, ROTATIONS[orientation] ?? 0, MIRRORED.includes(orientation));
  image.close();
  return canvas;
}

/**
 * A JPEG can be decoded straight to any number of eighths of its size, in less time and far less memory.
 * Null where the WebView cannot. Versions differ on EXIF, so it is removed and the turn is made here.
 */
export async function decodeEighths(bytes, header, eighths) {
  if (header.type !== 'jpeg' || !self.ImageDecoder) return null;
  const stored = storedSizeOf(header);
  const [width, height] = [stored.width, stored.height].map((side) => Math.ceil((side * eighths) / 8));
  const data = withoutMetadata(bytes);
  const decoder = new ImageDecoder({ type: 'image/jpeg', data, desiredWidth: width, desiredHeight: height });
  const { image } = await decoder.decode().catch(() => ({}));
  const bitmap = image && (await createImageBitmap(image));
  image?.close();
  decoder.close();
  return bitmap ? upright(bitmap, { width, height }, header.orientation) : null;
}

function decodeAt(blob, size, scale) {
  const { width, height } = scaled(size, scale);
  const smaller = scale < 1 ? { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' } : {};
  return decodeImage(blob, smaller).catch(() => Promise.reject(damaged()));
}

/** Any image, upright, at `scale` of its size. Every WebView follows a JPEG's EXIF, but only some a PNG's. */
export async function decodeWhole(bytes, header, scale) {
  if (header.type === 'jpeg' || header.orientation === 1)
    return decodeAt(new Blob([bytes]), header.size, scale);
  const bitmap = await decodeAt(withoutPngExif(bytes), storedSizeOf(header), scale);
  return upright(bitmap, scaled(bitmap, 1), header.orientation);
}
