// What a file is, told from its two ends, so that no file has to be read whole.
import { Problem } from '../../utils/problem';
import { range } from '../../utils/lists';
import { PDF } from './fileTypes';

export const START_BYTES = 1024;
export const END_BYTES = 256 * 1024;
const BYTES_A_CALL = 8192;

const asText = (bytes) =>
  range(Math.ceil(bytes.length / BYTES_A_CALL))
    .map((index) => bytes.subarray(index * BYTES_A_CALL, (index + 1) * BYTES_A_CALL))
    .map((piece) => String.fromCharCode.apply(null, piece))
    .join('');

const refusal = (found, instead) => `It is ${found}, not a PDF, JPEG, PNG or HEIC. ${instead}`;
const otherImage = (kind) => refusal(`${kind} image`, 'Add a screenshot of it, or save it as a JPEG.');

// The first that matches wins: AVIF and video share HEIC's wrapper, and an archive may start with a PDF.
const SIGNATURES = [
  { pattern: /^\xFF\xD8\xFF/, mimeType: 'image/jpeg' },
  { pattern: /^\x89PNG/, mimeType: 'image/png' },
  { pattern: /^[^]{4}ftyp[^]{0,24}avi[fs]/, refused: otherImage('an AVIF') },
  { pattern: /^[^]{4}ftyp[^]{0,24}(hei[cxms]|hev[cx]|mif1)/, mimeType: 'image/heic' },
  {
    pattern: /^[^]{4}ftyp/,
    refused: refusal('a video or a recording', 'Add screenshots of the moments that matter.'),
  },
  { pattern: /^RIFF[^]{4}WEBP/, refused: otherImage('a WebP') },
  { pattern: /^GIF8/, refused: otherImage('a GIF') },
  { pattern: /^(II\*\0|MM\0\*)/, refused: otherImage('a TIFF') },
  { pattern: /^BM[^]{4}\0{4}/, refused: otherImage('a BMP') },
  {
    pattern: /^(PK\x03\x04|\xD0\xCF\x11\xE0|\{\\rtf)/,
    refused: refusal(
      'an office document or an archive',
      'Open it, save what matters as a PDF, and add that.',
    ),
  },
  { pattern: /%PDF-/, mimeType: PDF },
  {
    pattern: /<!doctype html|<html/i,
    refused: refusal('a web page', 'Open it, print it to a PDF, and add that.'),
  },
];

const UNKNOWN =
  'Its content is not a PDF, JPEG, PNG or HEIC. Add a screenshot of it, or copy its words into Paste text.';

/** The type that the content has, whatever the name says. */
export function identify(start) {
  const text = asText(start);
  const { mimeType, refused = UNKNOWN } = SIGNATURES.find(({ pattern }) => pattern.test(text)) ?? {};
  if (!mimeType) throw new Problem(refused, 'wrongType');
  return mimeType;
}

/**
 * A renderer draws what it can of a PDF that is cut short, so look for its ending. Something else may follow
 * that, such as the web page that served it, but no part of the PDF may.
 */
export function checkPdfEnding(end) {
  const text = asText(end);
  const at = text.lastIndexOf('%%EOF');
  if (at < 0 || /\d obj\b/.test(text.slice(at)))
    throw new Problem('It is damaged or incomplete. Save or download it again.', 'damaged');
}
