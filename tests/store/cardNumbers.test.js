import { degrees } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import { unturnBox } from '../../utils/boxes';
import { range } from '../../utils/lists';
import { phone } from '../phone/phone';
import { cardPage } from '../support/cardPages.mjs';
import { named, paper } from '../support/makeFiles.mjs';
import { addFiles, storeWithCase } from './openStore';

const PAGES = 42;

test('on generated pages, card numbers are covered and tracking numbers are not', async () => {
  const pages = await Promise.all(range(PAGES).map(cardPage));
  const store = await storeWithCase();
  phone.reader = 'ocr';
  await addFiles(store, pages);
  const files = () => store.read.dossier('a').evidence;
  await Promise.all(files().map((file) => store.actions.readPage(file, 1)));

  const missed = [];
  const overdone = [];
  for (const { name, card, tracking, shareUnder } of pages) {
    const file = files().find(({ fileName }) => fileName === name);
    const covers = file.marks.map(({ box }) => box);
    if ((await shareUnder('secret', covers)) < 0.99 || (await shareUnder('end', covers)) > 0.01)
      missed.push(card);
    if ((await shareUnder('tracking', covers)) > 0) overdone.push(tracking);
  }
  process.stdout.write(
    `Card numbers covered: ${PAGES - missed.length} of ${PAGES}. Tracking numbers covered: ${overdone.length} of ${PAGES}.\n`,
  );
  expect(overdone).toEqual([]);
  expect(missed.length).toBeLessThanOrEqual(PAGES * 0.05);
});

test('a number with no spaces is covered just as well on a page that lies on its side', async () => {
  const store = await storeWithCase();
  phone.reader = 'ocr';
  const picture = await cardPage(2);
  const statement = (turn) =>
    paper(`Statement ${turn}`, 1, (pdf) => {
      pdf.getPage(0).drawText('Card 4242424242424242', { x: 60, y: 600, size: 16 });
      pdf.getPage(0).setRotation(degrees(turn));
    });
  await addFiles(store, [
    named('sideways.png', await sharp(picture.buffer).rotate(90).toBuffer()),
    named('upside-down.png', await sharp(picture.buffer).rotate(180).toBuffer()),
    ...(await Promise.all([0, 90, 180].map(statement))),
  ]);
  const files = () => store.read.dossier('a').evidence;
  await Promise.all(files().map((file) => store.actions.readPage(file, 1)));

  const [sideways, upsideDown, upright, ...turned] = [90, 180, 0, 90, 180].map((turn, index) =>
    unturnBox(files()[index].marks[0].box, turn),
  );
  for (const box of [sideways, upsideDown]) {
    expect(await picture.shareUnder('secret', [box])).toBeGreaterThan(0.99);
    expect(await picture.shareUnder('end', [box])).toBe(0);
  }
  for (const box of turned) for (const side of Object.keys(box)) expect(box[side]).toBeCloseTo(upright[side]);
});
