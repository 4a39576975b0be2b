// A file on its way in is `{ name, size(), start(), copyTo(path) }`, wherever it comes from.
import { checkSize, EXTENSIONS, PDF } from '../../services/evidence/fileTypes';
import { checkPdfEnding, END_BYTES, identify, START_BYTES } from '../../services/evidence/signatures';

export const picked = ({ incoming }, source) => ({
  name: source.name,
  source,
  size: () => incoming.sizeOf(source),
  start: () => incoming.readStart(source, START_BYTES),
  copyTo: (path) => incoming.copyTo(source, path),
});

export const held = (files, { name, path }) => ({
  name,
  path,
  size: () => files.sizeOf(path),
  start: () => files.readRange(path, 0, START_BYTES),
  copyTo: (to) => files.copy(path, to),
});

export const made = (files, name, bytes) => ({
  name,
  size: () => bytes.length,
  start: () => bytes.subarray(0, START_BYTES),
  copyTo: (path) => files.write(path, bytes),
});

/** Copies a file into the private folder if it is of a kind that is kept. `stem` is its path but for the extension. */
export async function takeIn(files, arrival, stem) {
  const byteSize = await arrival.size();
  checkSize(byteSize);
  const mimeType = identify(await arrival.start());
  const relativePath = `${stem}.${EXTENSIONS[mimeType]}`;
  await arrival.copyTo(relativePath);
  if (mimeType === PDF) {
    const length = Math.min(byteSize, END_BYTES);
    checkPdfEnding(await files.readRange(relativePath, byteSize - length, length));
  }
  return { mimeType, byteSize, relativePath };
}
