import { checkPdfEnding, identify } from './signatures';

const bytes = (text) => Uint8Array.from(Buffer.from(text, 'latin1'));

test.each([
  ['\xFF\xD8\xFF\xE1', 'image/jpeg'],
  ['\x89PNG\r\n', 'image/png'],
  ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'image/heic'],
  ['\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'image/heic'],
  ['\xEF\xBB\xBF\r\n%PDF-1.7', 'application/pdf'],
])('%j starts a file of type %s', (start, mimeType) => expect(identify(bytes(start))).toBe(mimeType));

test.each([
  ['\0\0\0\x1Cftypavif\0\0\0\0mif1', /It is an AVIF image.*Add a screenshot/],
  ['\0\0\0\x1Cftypmif1\0\0\0\0mif1avif', /It is an AVIF image/],
  ['\0\0\0\x14ftypqt  \0\0\0\0qt  ', /It is a video.*Add screenshots/],
  ['RIFF\n\0\0\0WEBP', /It is a WebP image.*Add a screenshot/],
  ['GIF89a', /It is a GIF image/],
  ['II*\0', /It is a TIFF image/],
  ['PK\x03\x04label.pdf%PDF-1.4', /an archive.*as a PDF/],
  ['<!DOCTYPE html>', /a web page.*print it to a PDF/],
  ['BMW service record', /copy its words into Paste text/],
])('%j is refused with what to do instead', (start, advice) =>
  expect(() => identify(bytes(start))).toThrow(advice),
);

test('a PDF may be followed by anything but more of itself', () => {
  const check = (end) => () => checkPdfEnding(bytes(end));
  expect(check('1 0 obj endobj %%EOF\n<html><script>var object = {};</script></html>')).not.toThrow();
  expect(check(`%%EOF${'\0'.repeat(100_000)}`)).not.toThrow();
  expect(check('%%EOF\n12 0 obj <</Length 900>> stream')).toThrow('damaged');
  expect(check('1 0 obj endobj xref')).toThrow('damaged');
});
