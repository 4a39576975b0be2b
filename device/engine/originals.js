import { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PIECE_BYTES } from '../../engine/blocks';
import { unreadableHeic } from '../../engine/problems';
import { fromBase64 } from '../../utils/base64';
import { isOutOfSpace } from '../../utils/problem';
import { removeIfThere } from '../fileEntries';
import { files } from '../files';
import { isWholeHeic } from './heic';
import { bytesSentAhead } from './sentAhead';

const CONVERTED_QUALITY = 0.92;

// Only the older API encodes a range natively. In JavaScript, a large file would take seconds of the app's thread.
const base64At = (uri, position, length) => readAsStringAsync(uri, { encoding: 'base64', position, length });

const uriOf = ({ path, incoming }) => (path ? files.uriOf(path) : files.incoming.uriOf(incoming));

export const pieceOf = async (source, position, length) => base64At(await uriOf(source), position, length);

async function sendPieces(uri, size, append) {
  for (let at = 0; at < size; at += PIECE_BYTES)
    append(await base64At(uri, at, Math.min(PIECE_BYTES, size - at)));
}

async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    return new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: CONVERTED_QUALITY })).uri);
  } catch (error) {
    throw isOutOfSpace(error) ? error : unreadableHeic();
  } finally {
    image?.release();
    context.release();
  }
}

// One at a time, since each is decoded at full size in the app's own memory.
let converting = Promise.resolve();

/** Passes a source to `append` as base64 pieces. A WebView may not read HEIC, so the system converts it first. */
export async function send(source, size, append) {
  const uri = await uriOf(source);
  const readAt = async (position, length) => fromBase64(await base64At(uri, position, length));
  if (!(await isWholeHeic(size, readAt))) return sendPieces(uri, await bytesSentAhead(size, readAt), append);
  converting = converting.catch(() => {}).then(() => convertToJpeg(uri));
  const jpeg = await converting;
  return sendPieces(jpeg.uri, jpeg.size, append).finally(() => removeIfThere(jpeg));
}
