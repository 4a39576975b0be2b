import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { copyWhole, fileAt, readAt, removeIfThere, sizeIfThere, writeWhole } from './fileEntries';

export const INCOMING = 'incoming';

const copies = new Map();

/** On Android, a picked document stays with the app that provides it. It may be a stream, of unknown size. */
const isProvided = (uri) => uri.startsWith('content:');

const nearestFile = (uri) => copies.get(uri) ?? new File(uri);

async function copyOut(file, copy) {
  await copyWhole(file, copy);
  // The library copies as many bytes as a stream says it has, which is none.
  if (!copy.size) writeWhole(copy, await file.bytes());
}

async function localFile(uri) {
  if (isProvided(uri) && !copies.has(uri)) {
    const copy = new File(Paths.cache, INCOMING, randomUUID());
    await copyOut(new File(uri), copy);
    copies.set(uri, copy);
  }
  return nearestFile(uri);
}

/** Picked and shared files, each given as `{ uri }`. */
export const incoming = {
  /** Null when the file is not there: Android reports a share even if copying it failed. */
  async sizeOf({ uri }) {
    const size = sizeIfThere(new File(uri));
    return size === 0 ? (await localFile(uri)).size : size;
  },

  readStart: async ({ uri }, length) => readAt(await localFile(uri), 0, length),
  copyTo: ({ uri }, path) => copyOut(nearestFile(uri), fileAt(path)),

  /** An address that native code can read in ranges. */
  uriOf: async ({ uri }) => (await localFile(uri)).uri,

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
