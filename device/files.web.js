import { clear, createStore, del, get, keys, promisifyRequest, set } from 'idb-keyval';

const store = createStore('dispute-files', 'files');
const objectUrls = new Map();

const TYPES = { pdf: 'application/pdf', jpg: 'image/jpeg', png: 'image/png', heic: 'image/heic' };

export async function blobAt(path) {
  const blob = await get(path, store);
  if (!blob) throw new Error('the file is missing');
  return blob;
}

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

function forgetUrl(path) {
  URL.revokeObjectURL(objectUrls.get(path));
  objectUrls.delete(path);
}

async function keep(path, parts) {
  await set(path, new Blob(parts, { type: TYPES[path.split('.').at(-1)] }), store);
  forgetUrl(path);
}

/** The private folder's twin: blobs in IndexedDB, keyed by path. */
export const files = {
  async uriOf(path) {
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(await blobAt(path)));
    return objectUrls.get(path);
  },
  read: async (path) => bytesOf(await blobAt(path)),
  readRange: async (path, offset, length) => bytesOf((await blobAt(path)).slice(offset, offset + length)),
  async readBase64(path) {
    const reader = new FileReader();
    reader.readAsDataURL(await blobAt(path));
    await new Promise((resolve, reject) =>
      Object.assign(reader, { onload: resolve, onerror: () => reject(reader.error) }),
    );
    return reader.result.slice(reader.result.indexOf(',') + 1);
  },
  write: (path, bytes) => keep(path, [bytes]),
  async writeChunks(path, fill) {
    // The browser may keep a blob on disk, which it cannot do with an array.
    const parts = [];
    await fill(async (bytes) => void parts.push(new Blob([bytes])));
    await keep(path, parts);
  },
  copy: async (from, to) => keep(to, [await blobAt(from)]),
  folders: async () => [...new Set((await keys(store)).map((path) => path.split('/')[0]))],
  list: (folder) =>
    store('readonly', (table) =>
      promisifyRequest(table.getAllKeys(IDBKeyRange.bound(`${folder}/`, `${folder}/\uFFFF`))),
    ),
  sizeOf: async (path) => (await get(path, store))?.size ?? null,
  async remove(path) {
    forgetUrl(path);
    await del(path, store);
  },
  async removeFolder(folder) {
    await Promise.all((await files.list(folder)).map(files.remove));
  },
  async removeAll() {
    [...objectUrls.keys()].forEach(forgetUrl);
    await clear(store);
  },
  clearScratch: async () => {},

  async *chunksOf(path) {
    const reader = (await blobAt(path)).stream().getReader();
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
  },

  incoming: {
    sizeOf: async ({ file }) => file.size,
    readStart: ({ file }, length) => bytesOf(file.slice(0, length)),
    // A picked file is only a pointer to the disk, where it may change or go.
    copyTo: async ({ file }, path) => keep(path, [await file.arrayBuffer()]),
    open: async ({ file }) => ({
      size: file.size,
      read: (offset, length) => bytesOf(file.slice(offset, offset + length)),
    }),
    discard: async ({ uri }) => URL.revokeObjectURL(uri),
  },
};
