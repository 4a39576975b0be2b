import { unreadableHeic } from '../../engine/problems';
import { blobAt } from '../files.web';
import { isWholeHeic } from './heic';

const CONVERTED_QUALITY = 0.92;

async function convertToJpeg(blob) {
  const { heicTo } = await import('heic-to');
  return heicTo({ blob, type: 'image/jpeg', quality: CONVERTED_QUALITY }).catch(() =>
    Promise.reject(unreadableHeic()),
  );
}

/** A frame takes a blob as it is, without a copy. */
export async function send({ path, incoming }, size, append) {
  const blob = path ? await blobAt(path) : incoming.file;
  const readAt = async (at, length) => new Uint8Array(await blob.slice(at, at + length).arrayBuffer());
  append((await isWholeHeic(size, readAt)) ? await convertToJpeg(blob) : blob);
}
