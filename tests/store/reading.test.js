import { device } from '../../device';
import { readingPath } from '../../services/reading/paths';
import { unreadNotes } from '../../services/reading/unread';
import { Problem } from '../../utils/problem';
import { allFiles, phone } from '../phone/phone';
import { named, paper, signature, textPdf } from '../support/makeFiles.mjs';
import { readingOf } from '../support/readings';
import { addFiles, openStore, privateFile, snapshot, storeWithCase } from './openStore';

const CARD = 'Card 4242 4242 4242 4242';

const rest = () => new Promise((resolve) => setTimeout(resolve, 10));
const fileOf = (store) => store.read.dossier('a').evidence[0];
const readingsOnDisk = () => allFiles().filter(({ name }) => name.includes('-read-'));

async function until(isReady) {
  while (!isReady()) await rest();
  await rest();
}

/** A page engine whose readings end only when the test says so. */
function slowReader() {
  const asked = [];
  const read = (_, { page }) =>
    new Promise((resolve, reject) =>
      asked.push({
        page,
        finish: () => resolve(readingOf(CARD)),
        fail: () => reject(new Problem('Died.', 'engine')),
      }),
    );
  return { asked, parts: { device: { engine: { ...device.engine, read } } } };
}

async function storeReading(pageCount = 1, chosenPages = null) {
  const { asked, parts } = slowReader();
  const store = await storeWithCase({}, parts);
  await addFiles(store, [await paper('Statement', pageCount)]);
  store.actions.updateEvidence('a', fileOf(store).id, { chosenPages });
  store.actions.readAlong('a');
  await until(() => asked.length);
  return { store, asked, parts };
}

test('only chosen pages are read, and other work on files goes on meanwhile', async () => {
  const { store, asked } = await storeReading(5, [2, 4]);
  expect(asked.map(({ page }) => page)).toEqual([2, 4]);
  await addFiles(store, [await paper('Invoice')]);
  expect(store.read.dossier('a').evidence).toHaveLength(2);
  asked[1].finish();
  await until(() => fileOf(store).marks.length);
  expect(fileOf(store).marks).toMatchObject([{ kind: 'cover', page: 4, isCard: true }]);
});

test('a packet waits for reading, with progress, and can be cancelled while it does', async () => {
  const { store, asked } = await storeReading();
  const cancelled = store.actions.generatePacket('a');
  await until(() => store.read.session().job?.label === 'Reading page 1 of 1');
  store.actions.cancelJob('a');
  await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' });

  const generating = store.actions.generatePacket('a');
  await until(() => store.read.session().job?.label === 'Reading page 1 of 1');
  expect(store.read.dossier('a').packets).toEqual([]);
  asked[0].finish();
  await generating;
  expect([asked.length, fileOf(store).marks.length, store.read.dossier('a').packets.length]).toEqual([
    1, 1, 1,
  ]);
});

test('a page that cannot be read is named, and tried again for the packet', async () => {
  const { store, asked } = await storeReading();
  asked[0].fail();
  await until(() => unreadNotes(store.read.dossier('a')).length);
  const generating = store.actions.generatePacket('a');
  await until(() => asked.length === 2);
  asked[1].finish();
  await generating;
  expect(unreadNotes(store.read.dossier('a'))).toEqual([]);
  expect(fileOf(store).marks).toHaveLength(1);
});

test('a reading that is lost or cut short is made again, and a removed cover stays off', async () => {
  const { store, asked, parts } = await storeReading();
  asked[0].finish();
  await until(() => fileOf(store).marks.length);
  store.actions.saveMarks('a', fileOf(store).id, []);
  await store.actions.retrySave();

  const restarted = async () => {
    const next = await openStore(parts);
    next.actions.readAlong('a');
    await until(() => asked.length > 1 || Object.keys(next.read.session().readings).length);
    return next;
  };
  await restarted();
  expect(asked).toHaveLength(1);

  privateFile(readingPath(fileOf(store), 1)).write('{"lines":[');
  const next = await restarted();
  asked[1].finish();
  await until(() => Object.values(next.read.session().readings).some(Boolean));
  expect(fileOf(next).marks).toEqual([]);
});

describe.each([
  ['its file', (store) => store.actions.deleteEvidence('a', fileOf(store).id)],
  ['its case', (store) => store.actions.deleteCase('a')],
  ['all data', (store) => store.actions.deleteAllData()],
])('deleting %s', (_, remove) => {
  test('leaves nothing of what was read, or of what was being read', async () => {
    const { store, asked } = await storeReading(2);
    asked[0].finish();
    await until(() => readingsOnDisk().length);
    await remove(store);
    asked[1].finish();
    await rest();
    await store.actions.retrySave();
    const { records, files } = await snapshot();
    expect(files).toEqual({});
    expect(JSON.stringify(records)).not.toContain('isCard');
    expect(store.read.session().readings).toEqual({});
  });
});

test('a case that awaits no response is not read', async () => {
  const { asked, parts } = slowReader();
  const store = await storeWithCase({}, parts);
  await addFiles(store, [await paper('Statement')]);
  store.actions.moveCase('a', 'accepted');
  store.actions.readAlong('a');
  await rest();
  expect(asked).toEqual([]);
});

test('a notice is read in order and nothing of it is kept', async () => {
  const store = await storeWithCase();
  const before = await snapshot();
  phone.picked = [named('notice.pdf', await textPdf('Notice', 2))];
  expect(await store.actions.readNoticeFile('document')).toBe('Notice sheet 1\nNotice sheet 2');
  phone.picked = [named('blank.png', await signature())];
  await expect(store.actions.readNoticeFile('library')).rejects.toThrow('No writing could be read');
  phone.picked = [named('notice.pdf', Buffer.from('not a notice'))];
  await expect(store.actions.readNoticeFile('document')).rejects.toBeInstanceOf(Problem);
  phone.picked = [];
  expect(await store.actions.readNoticeFile('document')).toBeNull();
  expect(await snapshot()).toEqual(before);
});
