import { unreadableHeic } from '../../engine/problems';
import { blobAt } from '../files.web';
import { isWholeHeic } from './heic';
import { bytesSentAhead } from './sentAhead';

const CONVERTED_QUALITY = 0.92;

async function convertToJpeg(blob) {
  const { heicTo } = await import('heic-to');
  return heicTo({ blob, type: 'image/jpeg', quality: CONVERTED_QUALITY }).catch(() =>
    Promise.reject(unreadableHeic()),
  );
}

const blobOf = ({ path, incoming }) => (path ? blobAt(path) : incoming.file);

export const pieceOf = async (source, at, length) => (await blobOf(source)).slice(at, at + length);

/** A frame takes a blob as it is, without a copy. */
export async function send(source, size, append) {
  const blob = await blobOf(source);
  const readAt = async (at, length) => new Uint8Array(await blob.slice(at, at + length).arrayBuffer());
  if (await isWholeHeic(size, readAt)) append(await convertToJpeg(blob));
  else append(blob.slice(0, await bytesSentAhead(size, readAt)));
}
