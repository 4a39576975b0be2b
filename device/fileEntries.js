// Small steps on expo-file-system's files and folders, which only phones have.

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
  if (file.size < bytes.length) throw new Error('the device ran out of space');
}
