import sharp from 'sharp';
import { sum } from '../../utils/lists';
import format1 from '../fixtures/format-1-choices.json';
import { phone, resetPhone } from '../phone/phone';
import { fullPaper } from '../support/fullPaper.mjs';
import { named, paper, photo } from '../support/makeFiles.mjs';
import { pagesOf, readPicture } from '../support/pdfReading.mjs';
import { addFiles, installFixture, openStore, privateFile, storeWithCase } from './openStore';

const LIMIT = 1_900_000;
const FOOTER = 'Draft for merchant review — not legal advice.';

const bytesAt = (path) => Buffer.from(privateFile(path).bytesSync());
const lastPacket = ({ read }) => read.dossier('a').packets.at(-1);

async function generated(store) {
  await store.actions.generatePacket('a');
  return lastPacket(store);
}

async function storeWith(files, details) {
  const store = await storeWithCase(details);
  await addFiles(store, await Promise.all(files));
  return store;
}

const smallPhoto = async () => named('box.jpg', await photo({ width: 1600, height: 1200 }));

test('the checklist is in the review draft and not in the upload copy', async () => {
  const { filePath, uploadPath } = await generated(await storeWithCase());
  expect(bytesAt(filePath).includes('Proof of delivery')).toBe(true);
  expect(bytesAt(uploadPath).toString()).toMatch(/Not received/i);
  expect(bytesAt(uploadPath).toString()).not.toMatch(/Proof of delivery|>Checklist|required/);
});

test('the size does not depend on the printer, and a file over its limit is bound again with smaller pictures', async () => {
  const store = await storeWith([smallPhoto()]);
  const roomy = await generated(store);
  const overhead = roomy.uploadByteSize - roomy.uploadPictureBytes;
  expect(overhead).toBeLessThan(30_000);

  phone.frontBytes = LIMIT - roomy.uploadByteSize + 5000;
  const tight = await generated(store);
  expect(tight.uploadPictureBytes).toBeLessThan(roomy.uploadPictureBytes);
  expect(bytesAt(tight.uploadPath).length).toBe(tight.uploadByteSize);
  expect(tight.uploadByteSize).toBeLessThanOrEqual(LIMIT);

  phone.frontBytes = LIMIT;
  expect((await generated(store)).uploadByteSize).toBeGreaterThan(LIMIT);
});

test('a blank last page is dropped, a spilled sheet is printed again, and a lost picture stops the packet', async () => {
  const store = await storeWith([paper('Receipt')]);
  phone.printFaults = Array(3).fill('addsBlankPage');
  expect(await generated(store)).toMatchObject({ pageCount: 2, uploadPageCount: 2 });
  phone.printFaults = ['spills', 'spills'];
  expect(await generated(store)).toMatchObject({ pageCount: 2, uploadPageCount: 2 });
  phone.printFaults = Array(3).fill('dropsImages');
  await expect(generated(store)).rejects.toThrow('left a picture out');
  expect(lastPacket(store).version).toBe(2);
});

test('a deleted version’s number is not used again', async () => {
  const store = await storeWithCase();
  await generated(store);
  await store.actions.deletePacket('a', (await generated(store)).id);
  await store.actions.deletePacket('a', lastPacket(store).id);
  expect((await generated(store)).version).toBe(3);
});

test('a form’s slots get one file each, with the packet’s letters and footer', async () => {
  const store = await storeWith([paper('Receipt'), smallPhoto(), paper('Label')], { orderRef: '#1042' });
  const [receipt, box, label] = store.read.dossier('a').evidence.map(({ id }) => id);
  const slots = [
    { key: 'shipping', name: 'Shipping', evidenceIds: [label, receipt] },
    { key: 'policy', name: 'Policy', evidenceIds: [] },
    { key: 'other', name: 'Response', evidenceIds: [box], hasFront: true },
  ];
  await expect(store.actions.makeSlotFiles('a', slots)).rejects.toMatchObject({ code: 'out_of_date' });
  await generated(store);
  const files = await store.actions.makeSlotFiles('a', slots);
  const [shipping, response] = files.map(({ bytes }) => Buffer.from(bytes));
  expect(files).toMatchObject([
    { name: 'Shipping1042.pdf', letters: ['A', 'C'] },
    { name: 'Response1042.pdf', letters: ['B'], pageCount: 2 },
  ]);
  expect(pagesOf(shipping).join()).toContain('Exhibits A, C · Page 1 of 1');
  expect([shipping, response].flatMap(pagesOf).filter((text) => !text.includes(FOOTER))).toEqual([]);
  expect(response.toString().match(/Shipping1042\.pdf/g)).toHaveLength(2);
  expect(response.toString()).not.toMatch(/>Checklist/);

  await store.actions.shareFormFile(files[0]);
  expect(phone.handedOut.at(-1)).toMatchObject({ name: 'Shipping1042.pdf', bytes: shipping });
  expect(store.read.dossier('a').packets).toHaveLength(1);
});

test('slot files that are over the limit are refused with the way out', async () => {
  const store = await storeWithCase();
  phone.frontBytes = LIMIT;
  await generated(store);
  const slots = [{ key: 'other', name: 'Response', evidenceIds: [], hasFront: true }];
  await expect(store.actions.makeSlotFiles('a', slots)).rejects.toThrow(
    /Response\.pdf would be over.*1\.9 MB/,
  );
});

test('eBay gets at most five readable JPEG pages within its size, or is told what to cut', async () => {
  const store = await storeWith([smallPhoto(), paper('Receipt')], { uploadLimit: 'ebay' });
  const { uploadPageCount } = await generated(store);
  const pictures = await store.actions.makePicturePages('a');
  expect(pictures.map(({ name }) => name)).toEqual(['Page1.jpg', 'Page2.jpg']);
  expect(uploadPageCount).toBe(2);
  expect(sum(pictures, ({ bytes }) => bytes.length)).toBeLessThanOrEqual(1_750_000);
  expect(await sharp(Buffer.from(pictures[1].bytes)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1700,
  });

  await addFiles(store, [await fullPaper('Terms', 4)]);
  await generated(store);
  await expect(store.actions.makePicturePages('a')).rejects.toThrow(
    /eBay takes 5 pictures.*what to leave out/,
  );
});

test('a packet made in format 1 opens in the app', async () => {
  await resetPhone();
  await installFixture(format1);
  const { actions, read } = await openStore();
  const [packet] = read.dossier(read.cases()[0].id).packets;
  expect(await actions.packetPages(packet, 'upload')).toHaveLength(packet.uploadPageCount);
  const address = await actions.drawPacketPage(packet, 'upload', { page: 1, width: 1100 });
  expect(readPicture(Buffer.from(address.split(',')[1], 'base64'))).toContain('Draft for merchant review');
});
