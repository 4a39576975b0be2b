import { Directory, File, FileMode, Paths } from 'expo-file-system';

const CHUNK_BYTES = 256 * 1024;
const OUTGOING = 'outgoing';
// Where the pickers, the image library, the printer and the share sheet leave copies.
const SCRATCH_FOLDERS = [
  OUTGOING,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
  'expo-sharing',
];

// The config plugin keeps a folder of this name out of iCloud backups.
const folderAt = (...path) => new Directory(Paths.document, 'private', ...path);
const fileAt = (path) => new File(folderAt(), path);

function removeIfThere(entry) {
  if (entry.exists) entry.delete();
}

function withParent(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

const sizeIfThere = (file) => (file.exists ? file.size : null);

const entriesOf = (folder) => (folder.exists ? folder.list() : []);

export const outgoingFile = (name) => withParent(new File(Paths.cache, OUTGOING, name));

/** Reads a library's temporary file and removes it. */
export async function takeBytes(uri) {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    removeIfThere(file);
  }
}

/** The private folder, by relative path. A file is written whole before any record names it. */
export const files = {
  uriOf: async (path) => fileAt(path).uri,
  read: (path) => fileAt(path).bytes(),
  readBase64: (path) => fileAt(path).base64(),
  async write(path, bytes) {
    const file = withParent(fileAt(path));
    file.write(bytes);
    // On a disk that fills part-way, Android writes what fits and reports nothing.
    if (file.size < bytes.length) throw new Error('the device ran out of space');
  },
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

  /** A picked or shared file, which is a copy that a library made for this app. */
  incoming: {
    /** Null when the copy is not there: Android reports a share even if copying it failed. */
    sizeOf: async ({ uri }) => sizeIfThere(new File(uri)),
    read: ({ uri }) => new File(uri).bytes(),
    async discard({ uri }) {
      if (uri.startsWith('file:')) removeIfThere(new File(uri));
    },
  },
};
