import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { writeInChunks, writeWhole } from './fileEntries';
import { files, outgoingFile } from './files';

const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const JPEG = { mimeType: 'image/jpeg', UTI: 'public.jpeg' };
const ZIP = { mimeType: 'application/zip', UTI: 'public.zip-archive' };

// Another app may read the copy after the sheet has closed, so it stays until the next start.
async function namedCopy(path, name) {
  const copy = outgoingFile(name);
  await new File(await files.uriOf(path)).copy(copy, { overwrite: true });
  return copy;
}

export const sharing = {
  sharePdf: async (path, name) => shareAsync((await namedCopy(path, name)).uri, PDF),

  async shareBytes({ name, bytes, mimeType }) {
    const file = outgoingFile(name);
    writeWhole(file, bytes);
    return shareAsync(file.uri, mimeType === PDF.mimeType ? PDF : JPEG);
  },

  /** `fill` is given a function that appends bytes. Resolves to a function that shares the finished archive. */
  async createArchive(name, fill) {
    const archive = outgoingFile(name);
    await writeInChunks(archive, fill);
    return () => shareAsync(archive.uri, ZIP);
  },
};
