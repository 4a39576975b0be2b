import { range } from '../../utils/lists';
import { phone } from '../phone/phone';
import { cardPage } from '../support/cardPages.mjs';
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
