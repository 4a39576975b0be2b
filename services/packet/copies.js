import { PDF } from '../evidence/fileTypes';

export const COPY_NAMES = { review: 'Review draft', upload: 'Upload copy' };

/** One of a packet's two PDFs, as the page engine takes it. */
export const sourceOfCopy = (packet, copy) => ({
  path: copy === 'review' ? packet.filePath : packet.uploadPath,
  mimeType: PDF,
});
