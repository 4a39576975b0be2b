import { Directory, File, FileMode, Paths } from 'expo-file-system';

import {
  copyWhole,
  fileAt,
  folderAt,
  readAt,
  removeIfThere,
  sizeIfThere,
  withParent,
  writeInChunks,
  writeWhole,
} from './fileEntries';
import { incoming, INCOMING } from './incoming';

const CHUNK_BYTES = 256 * 1024;
const OUTGOING = 'outgoing';
// Where the pickers, the image library, the printer and the share sheet leave copies.
const SCRATCH_FOLDERS = [INCOMING, OUTGOING, 'ImagePicker', 'ImageManipulator', 'Print', 'expo-sharing'];

const entriesOf = (folder) => (folder.exists ? folder.list() : []);

export const outgoingFile = (name) => withParent(new File(Paths.cache, OUTGOING, name));

/** The private folder, by relative path. A file is written whole before any record names it. */
export const files = {
  uriOf: async (path) => fileAt(path).uri,
  read: (path) => fileAt(path).bytes(),
  readRange: async (path, offset, length) => readAt(fileAt(path), offset, length),
  readBase64: (path) => fileAt(path).base64(),
  write: async (path, bytes) => writeWhole(fileAt(path), bytes),
  writeChunks: (path, fill) => writeInChunks(fileAt(path), fill),
  copy: (from, to) => copyWhole(fileAt(from), fileAt(to)),
  folders: async () => entriesOf(folderAt()).map(({ name }) => name),
  list: async (folder) => entriesOf(folderAt(folder)).map(({ name }) => `${folder}/${name}`),
  /** Null for a missing file. */
  sizeOf: async (path) => sizeIfThere(fileAt(path)),
  remove: async (path) => removeIfThere(fileAt(path)),
  removeFolder: async (folder) => removeIfThere(folderAt(folder)),

  /** Empties the private folder but keeps it, since the mark that excludes it from backups is on the folder. */
  async removeAll() {
    entriesOf(folderAt()).forEach(removeIfThere);
    entriesOf(new Directory(Paths.document, 'Inbox')).forEach(removeIfThere);
    await files.clearScratch();
  },

  async clearScratch() {
    SCRATCH_FOLDERS.forEach((name) => removeIfThere(new Directory(Paths.cache, name)));
  },

  async *chunksOf(path) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      for (let left = handle.size; left > 0; left -= CHUNK_BYTES)
        yield handle.readBytes(Math.min(left, CHUNK_BYTES));
    } finally {
      handle.close();
    }
  },

  incoming,
};
