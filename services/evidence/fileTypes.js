import { imageDimensionsFromData } from 'image-dimensions';

import { evidenceItem } from '../../records/evidenceItem';
import { isWholeJpeg } from '../../utils/jpeg';
import { Problem } from '../../utils/problem';

export const MAX_FILE_MEGABYTES = 25;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_FILES = 60;
export const EVIDENCE_LIMITS = evidenceItem.limits;
const MAX_MEGAPIXELS = 120;

export const PDF = 'application/pdf';
export const EXTENSIONS = { [PDF]: 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png', 'image/heic': 'heic' };

export const isPdf = ({ mimeType }) => mimeType === PDF;

export const damaged = () => new Problem('It is damaged or incomplete. Save or download it again.');

export function checkRoom(fileCount) {
  if (fileCount >= MAX_FILES) throw new Problem(`A case holds at most ${MAX_FILES} files.`);
}

export function checkSize(byteSize) {
  if (byteSize > MAX_FILE_BYTES)
    throw new Problem(`It is larger than the limit of ${MAX_FILE_MEGABYTES} MB.`);
  if (byteSize === 0) throw new Problem('It is empty.');
}

const asText = (bytes) => String.fromCharCode.apply(null, bytes);
const tailOf = (bytes) => asText(bytes.subarray(-16_384));

// Decoders draw what they can of a cut-off file without complaint, so look for the format's own ending.
const IS_WHOLE = {
  [PDF]: (bytes) => tailOf(bytes).lastIndexOf('%%EOF') > tailOf(bytes).lastIndexOf('obj'),
  'image/jpeg': isWholeJpeg,
  'image/png': (bytes) => tailOf(bytes).includes('IEND'),
  'image/heic': () => true,
};

/** The type that the content has, whatever the name says. */
export function identify(bytes) {
  const image = imageDimensionsFromData(bytes);
  const mimeType = image ? `image/${image.type}` : asText(bytes.subarray(0, 1024)).includes('%PDF-') && PDF;
  if (!EXTENSIONS[mimeType]) {
    const found = image ? `It is a ${image.type.toUpperCase()} image, not` : 'Its content is not';
    throw new Problem(`${found} a PDF, JPEG, PNG or HEIC.`);
  }
  if (!IS_WHOLE[mimeType](bytes)) throw damaged();
  if (image?.width * image?.height > MAX_MEGAPIXELS * 1e6) {
    throw new Problem(`It is larger than the limit of ${MAX_MEGAPIXELS} megapixels.`);
  }
  return mimeType;
}
