// Small steps on expo-file-system's files and folders, which only phones have.
import { Directory, File, FileMode, Paths } from 'expo-file-system';

// The config plugin keeps a folder of this name out of iCloud backups.
export const folderAt = (...path) => new Directory(Paths.document, 'private', ...path);
export const fileAt = (path) => new File(folderAt(), path);

const outOfSpace = () => new Error('the device ran out of space');

export function removeIfThere(entry) {
  if (entry.exists) entry.delete();
}

export const sizeIfThere = (file) => (file.exists ? file.size : null);

export function withParent(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function writeWhole(file, bytes) {
  withParent(file).write(bytes);
  // On a disk that fills part-way, Android writes what fits and reports nothing.
  if (file.size < bytes.length) throw outOfSpace();
}

export async function copyWhole(file, copy) {
  await file.copy(withParent(copy), { overwrite: true });
  if (copy.size < file.size) throw outOfSpace();
}

/** Fewer bytes than asked for at the end of the file. */
export function readAt(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** `fill` is given a function that appends bytes. If it fails, no file is left. */
export async function writeInChunks(file, fill) {
  withParent(file).create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  } catch (error) {
    removeIfThere(file);
    throw error;
  }
}
