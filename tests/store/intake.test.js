import { degrees, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { MAX_FILE_BYTES } from '../../services/evidence/fileTypes';
import { renditionPath } from '../../services/evidence/paths';
import { allFiles, phone } from '../phone/phone';
import {
  heicPhotos,
  invoices,
  named,
  paper,
  photo,
  scannedPdf,
  screenshot,
  signature,
  textPdf,
} from '../support/makeFiles.mjs';
import { everythingIn, imagesIn, pagesOf, renderPage } from '../support/pdfReading.mjs';
import { addFiles, privateFile, storeWithCase } from './openStore';

const workingCopy = ({ prepared }) => Buffer.from(privateFile(renditionPath(prepared, 0, 0)).bytesSync());
const smallPhoto = (seed) => photo({ seed, width: 80, height: 60 });

async function added(files) {
  const store = await storeWithCase();
  await addFiles(store, files);
  const refused = store.read.session().notAdded?.refused ?? [];
  return {
    ...store,
    evidence: store.read.dossier('a').evidence,
    causes: Object.fromEntries(refused.map(({ name, cause }) => [name, cause])),
  };
}

test('a batch names each file that it refuses, keeps the rest, and leaves no copy behind', async () => {
  const [jpeg, pdf] = [await smallPhoto(), await textPdf('Receipt')];
  const { evidence, causes } = await added([
    named('empty.pdf', Buffer.alloc(0)),
    named('cut.pdf', pdf.subarray(0, pdf.length / 2)),
    named('cut.jpg', jpeg.subarray(0, jpeg.length - 200)),
    named('photo.pdf', jpeg),
    named('page.webp', await sharp(jpeg).webp().toBuffer()),
    await paper('locked', 1, (document) => document.encrypt({ userPassword: 'open', ownerPassword: 'own' })),
    // The fake decoder, like Android 8, has no HEIC.
    ...(await heicPhotos(1)),
    named('no extension', pdf),
  ]);
  expect(evidence.map(({ fileName, mimeType }) => [fileName, mimeType])).toEqual([
    ['photo.pdf', 'image/jpeg'],
    ['no extension', 'application/pdf'],
  ]);
  expect(causes).toEqual({
    'empty.pdf': expect.stringContaining('It is empty.'),
    'cut.pdf': expect.stringContaining('damaged'),
    'cut.jpg': expect.stringContaining('damaged'),
    'page.webp': expect.stringContaining('It is a WebP image'),
    'locked.pdf': expect.stringContaining('needs a password'),
    'IMG_1.HEIC': expect.stringContaining('could not read the image'),
  });
  // Each kept file is an original and its working copies: four of the image, and one of the PDF.
  expect(allFiles().map(({ uri }) => uri.includes('/private/a/'))).toEqual(Array(7).fill(true));
  expect(phone.liveImages).toBe(0);
});

test('25 MB is allowed and one byte more is not; so are 60 files and the 61st', async () => {
  const jpeg = await smallPhoto();
  const padded = (size) => named(`${size}.jpg`, Buffer.concat([jpeg], size));
  const store = await added([padded(MAX_FILE_BYTES), padded(MAX_FILE_BYTES + 1), ...(await invoices(60))]);
  expect(store.evidence).toHaveLength(60);
  expect(store.causes).toEqual({
    '26214401.jpg': expect.stringContaining('It is larger than the limit of 25 MB.'),
    'invoice-60.pdf': expect.stringContaining('A case holds at most 60 files.'),
  });
});

test('backing out of a picker changes nothing', async () => {
  expect(await added(null)).toMatchObject({ evidence: [], causes: {} });
});

test('only a PNG that is really see-through stays PNG, and a tall screenshot is cut into parts', async () => {
  const { evidence } = await added([
    named('signed.png', await signature()),
    named('chat.png', await screenshot({ height: 9000 })),
  ]);
  expect(evidence.map(({ prepared }) => [prepared.extension, prepared.parts.length])).toEqual([
    ['png', 1],
    ['jpg', 4],
  ]);
});

test('a bank-locked form shows its filled fields, even those that came with no appearance', async () => {
  const { evidence } = await added([
    await paper('Form', 1, async (pdf) => {
      const field = pdf.getForm().createTextField('order');
      field.addToPage(pdf.getPage(0), { x: 60, y: 600 });
      field.setText('ORD-77341');
      field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
      await pdf.flush();
      pdf.encrypt({ userPassword: '', ownerPassword: 'bank' });
    }),
  ]);
  expect(pagesOf(workingCopy(evidence[0]))).toEqual(['Form sheet 1 ORD-77341']);
});

test.each([0, 90, 180, 270])('a cropped page turned by %i° looks as it does in a viewer', async (turn) => {
  const shape = (pdf) => {
    const page = pdf.getPage(0);
    page.drawRectangle({ x: 40, y: 500, width: 100, height: 200 });
    page.setCropBox(40, 500, 400, 300);
    page.setRotation(degrees(turn));
  };
  const original = await paper('Cropped', 1, shape);
  const { evidence } = await added([original]);
  const [seen, kept] = await Promise.all(
    [original.buffer, workingCopy(evidence[0])].map((pdf) =>
      sharp(renderPage(pdf, 1, 72))
        .greyscale()
        .raw()
        .toBuffer(),
    ),
  );
  expect(kept.length).toBe(400 * 300);
  expect(kept.filter((shade, at) => Math.abs(shade - seen[at]) > 64).length).toBe(0);
});

test('a left-out page leaves nothing behind, though all pages share one list of images and link to it', async () => {
  const pdf = await PDFDocument.load(
    new Uint8Array(await scannedPdf([await smallPhoto(1), await smallPhoto(2)])),
  );
  const [first, second] = pdf.getPages().map(({ node }) => node);
  second
    .normalizedEntries()
    .XObject.entries()
    .forEach(([key, image]) => first.setXObject(key, image));
  first.addAnnot(
    pdf.context.register(
      pdf.context.obj({ Subtype: 'Link', Rect: [0, 0, 9, 9], Dest: [pdf.getPage(1).ref, 'Fit'] }),
    ),
  );
  const { actions, read, evidence } = await added([named('scan.pdf', await pdf.save())]);
  await actions.reshapeEvidence('a', evidence[0].id, { chosenPages: [1] });

  const kept = workingCopy(read.dossier('a').evidence[0]);
  expect(imagesIn(kept)).toHaveLength(1);
  expect(kept.toString('latin1').match(/DCTDecode/g)).toHaveLength(1);
  expect(everythingIn(kept)).not.toMatch(/sheet 2|PRIVATECAMERA/);
});
