import { files } from './files';

const DOWNLOAD_GRACE_MS = 60_000;

const download = (href, name) => Object.assign(document.createElement('a'), { href, download: name }).click();

export const sharing = {
  sharePdf: async (path, name) => download(await files.uriOf(path), name),

  async openPdf(path) {
    window.open(await files.uriOf(path));
  },

  async createArchive(name, fill) {
    const parts = [];
    await fill((bytes) => parts.push(bytes));
    return async () => {
      const url = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
      download(url, name);
      setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_GRACE_MS);
    };
  },
};
