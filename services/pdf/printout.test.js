import { drawObject, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { assemble } from './assemble';
import { openPrintout } from './documents';
import { holdersOf, pagesOf } from './printout';

const PHOTO = { width: 800, height: 600 };
const SCREEN = { width: 390, height: 844 };
const EMOJI = { width: 64, height: 64 };

/** A printer's PDF with a page for each list of images. Each image's data is its place in the list. */
async function printoutOf(...pages) {
  const pdf = await PDFDocument.create();
  for (const images of pages) {
    const page = pdf.addPage();
    const keys = [...images.entries()].reverse().map(([index, { width, height }]) => {
      const image = pdf.context.stream(`end${index}`, { Subtype: 'Image', Width: width, Height: height });
      return page.node.newXObject('Image', pdf.context.register(image));
    });
    page.pushOperators(...keys.reverse().map(drawObject));
  }
  return pdf.save({ useObjectStreams: false });
}

async function placesIn(bytes, pictures) {
  const [page] = (await openPrintout(bytes)).getPages();
  return holdersOf(page, pictures).map((ref) => ref && page.doc.context.lookup(ref).getContentsString());
}

test.each([
  ['as they were given', [PHOTO, SCREEN, PHOTO], ['end0', 'end1', 'end2']],
  ['among emoji', [EMOJI, PHOTO, SCREEN, EMOJI, PHOTO], ['end1', 'end2', 'end4']],
  ['resampled', [{ width: 401, height: 300 }, { width: 195, height: 422 }, PHOTO], ['end0', 'end1', 'end2']],
  [
    'with one in strips',
    [PHOTO, { width: 390, height: 422 }, { width: 390, height: 422 }, PHOTO],
    ['end0', undefined, 'end3'],
  ],
])('pictures are found %s', async (_, images, places) =>
  expect(await placesIn(await printoutOf(images), [PHOTO, SCREEN, PHOTO])).toEqual(places),
);

test.each([[[PHOTO]], [[PHOTO, EMOJI]]])('a page that lacks a picture stops the packet: %j', async (images) =>
  expect(placesIn(await printoutOf(images), [PHOTO, SCREEN])).rejects.toThrow('the printer'),
);

test('streams whose length follows them, as Apple writes them, are read exactly', async () => {
  const text = Buffer.from(await printoutOf([PHOTO, SCREEN])).toString('latin1');
  const rewritten = Buffer.from(text.replace(/Length \d+/g, 'Length 99 0 R'), 'latin1');
  expect(await placesIn(new Uint8Array(rewritten), [PHOTO, SCREEN])).toEqual(['end0', 'end1']);
});

test('a blank last page is dropped, and one with anything on it is kept', async () => {
  const countOf = async (...pages) => pagesOf(await openPrintout(await printoutOf(...pages)), 1).length;
  expect([await countOf([PHOTO], []), await countOf([PHOTO], [SCREEN]), await countOf([])]).toEqual([
    1, 2, 1,
  ]);
});

async function joined(...printouts) {
  const printed = (await Promise.all(printouts.map(openPrintout)))
    .flatMap((printout) => printout.getPages())
    .map((page) => ({ page, letters: ['A'] }));
  const style = { paper: { margins: { left: 48, right: 48 } }, uuid: '0'.repeat(32), pause() {} };
  return (await assemble(printed, style)).bytes;
}

test('a font that several printouts embed is stored once, and each page keeps its own', async () => {
  async function printoutIn(font) {
    const pdf = await PDFDocument.create();
    const { context } = pdf;
    const FontFile2 = context.register(context.stream(font));
    const { node } = pdf.addPage();
    for (const key of ['F', 'G']) {
      const FontDescriptor = context.register(context.obj({ FontFile2 }));
      node.setFontDictionary(PDFName.of(key), context.register(context.obj({ FontDescriptor })));
    }
    return pdf.save({ useObjectStreams: false });
  }
  const fontOn = ({ node }) =>
    ['Resources', 'Font', 'G', 'FontDescriptor', 'FontFile2']
      .reduce((object, key) => object.lookup(PDFName.of(key)), node)
      .getContentsString();
  const fonts = ['upright letters', 'slanted letters', 'upright letters'];

  const bytes = await joined(...(await Promise.all(fonts.map(printoutIn))));

  expect((await openPrintout(bytes)).getPages().map(fontOn)).toEqual(fonts);
  expect(
    Buffer.from(bytes)
      .toString('latin1')
      .match(/\w+ letters/g),
  ).toEqual(fonts.slice(0, 2));
});

test('a file is PDF/A with its font embedded, on an engine without crypto', async () => {
  const random = jest.spyOn(globalThis.crypto, 'getRandomValues');
  const bytes = await joined(await printoutOf([]));
  expect(Buffer.from(bytes).toString('latin1')).toMatch(/FontFile2.*pdfaid:part>2<.*conformance>B</s);
  expect(random).not.toHaveBeenCalled();
});
