import { File, FileMode } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { Problem } from '../utils/problem';
import { files, outgoingFile } from './files';

const GRANT_READ_URI_PERMISSION = 1;
const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const ZIP = { mimeType: 'application/zip', UTI: 'public.zip-archive' };

// Another app may read the copy after the sheet has closed, so it stays until the next start.
async function namedCopy(path, name) {
  const copy = outgoingFile(name);
  await new File(await files.uriOf(path)).copy(copy, { overwrite: true });
  return copy;
}

export const sharing = {
  sharePdf: async (path, name) => shareAsync((await namedCopy(path, name)).uri, PDF),

  async openPdf(path, name) {
    const copy = await namedCopy(path, name);
    if (Platform.OS === 'ios') {
      // The print sheet is the system's page viewer, and it rejects when closed without printing.
      await printAsync({ uri: copy.uri }).catch((error) => {
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
      });
      return;
    }
    const intent = { data: copy.contentUri, type: PDF.mimeType, flags: GRANT_READ_URI_PERMISSION };
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() => {
      throw new Problem(
        'No app on this phone could open the PDF. Install a PDF viewer, or share the file instead.',
      );
    });
  },

  /** `fill` is given a function that appends bytes. Resolves to a function that shares the finished archive. */
  async createArchive(name, fill) {
    const archive = outgoingFile(name);
    archive.create({ overwrite: true });
    const handle = archive.open(FileMode.WriteOnly);
    try {
      await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    } catch (error) {
      archive.delete();
      throw error;
    }
    return () => shareAsync(archive.uri, ZIP);
  },
};
