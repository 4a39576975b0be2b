import { files } from './files';

const DOWNLOAD_GRACE_MS = 60_000;

const download = (href, name) => Object.assign(document.createElement('a'), { href, download: name }).click();

async function downloadParts(parts, type, name) {
  const url = URL.createObjectURL(new Blob(parts, { type }));
  download(url, name);
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_GRACE_MS);
}

export const sharing = {
  sharePdf: async (path, name) => download(await files.uriOf(path), name),

  shareBytes: ({ name, bytes, mimeType }) => downloadParts([bytes], mimeType, name),

  async createArchive(name, fill) {
    const parts = [];
    await fill((bytes) => parts.push(bytes));
    return () => downloadParts(parts, 'application/zip', name);
  },
};
