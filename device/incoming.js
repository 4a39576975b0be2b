import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import { removeIfThere, sizeIfThere, withParent, writeWhole } from './fileEntries';

export const INCOMING = 'incoming';

const copies = new Map();

/** On Android, a picked document stays with the app that provides it. It may be a stream, of unknown size. */
const isProvided = (uri) => uri.startsWith('content:');

async function localFile(uri) {
  if (!isProvided(uri)) return new File(uri);
  if (!copies.has(uri)) {
    const copy = withParent(new File(Paths.cache, INCOMING, randomUUID()));
    await new File(uri).copy(copy);
    // The library copies as many bytes as a stream says it has, which is none.
    if (!copy.size) writeWhole(copy, await new File(uri).bytes());
    copies.set(uri, copy);
  }
  return copies.get(uri);
}

function readAt(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Picked and shared files, each given as `{ uri }`. */
export const incoming = {
  /** Null when the file is not there: Android reports a share even if copying it failed. */
  async sizeOf({ uri }) {
    const size = sizeIfThere(new File(uri));
    return size === 0 ? (await localFile(uri)).size : size;
  },

  read: ({ uri }) => (copies.get(uri) ?? new File(uri)).bytes(),

  /** For a file too large to hold in memory. */
  async open({ uri }) {
    const file = await localFile(uri);
    return { size: file.size, read: async (offset, length) => readAt(file, offset, length) };
  },

  /** Removes the copy that was made for this app, and never another app's document. */
  async discard({ uri }) {
    const copy = isProvided(uri) ? copies.get(uri) : new File(uri);
    copies.delete(uri);
    if (copy) removeIfThere(copy);
  },
};
