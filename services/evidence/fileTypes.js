import { evidenceItem } from '../../records/evidenceItem';
import { Problem } from '../../utils/problem';

export const MAX_FILE_MEGABYTES = 25;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_FILES = 60;
export const EVIDENCE_LIMITS = evidenceItem.limits;
const MAX_MEGAPIXELS = 120;
const MAX_PAGES = 1000;

export const PDF = 'application/pdf';
export const EXTENSIONS = { [PDF]: 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png', 'image/heic': 'heic' };

export const isPdf = ({ mimeType }) => mimeType === PDF;

export function checkRoom(fileCount) {
  if (fileCount >= MAX_FILES)
    throw new Problem(`A case holds at most ${MAX_FILES} files. Delete one that you can do without.`);
}

export function checkSize(byteSize) {
  if (byteSize === null) throw new Problem('It did not reach the app. Try adding it again.');
  if (byteSize === 0) throw new Problem('It is empty. Save or download it again.');
  if (byteSize > MAX_FILE_BYTES) {
    throw new Problem(
      `It is larger than the limit of ${MAX_FILE_MEGABYTES} MB. Add a smaller copy, or screenshots of what matters.`,
    );
  }
}

/** Takes what the page engine found on inspecting a file. */
export function checkExtent(file, { pageCount, pages: [{ width, height }] }) {
  if (pageCount > MAX_PAGES) {
    throw new Problem(
      `It has more than the limit of ${MAX_PAGES} pages. Print the pages that matter to a new PDF and add that.`,
    );
  }
  if (!isPdf(file) && width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Problem(
      `It is larger than the limit of ${MAX_MEGAPIXELS} megapixels. Add a smaller copy, or a screenshot of it.`,
    );
  }
}
