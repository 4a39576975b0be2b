// The phone's file adapters, where a phone differs from a plain disk.
import { Platform } from 'react-native';
import { device } from '../../device';
import { addFiles, storeWithCase } from '../store/openStore';
import { paper } from '../support/makeFiles.mjs';
import { allFiles, phone, resetPhone } from './phone';

const { files, pickers } = device;
const BYTES = Uint8Array.from({ length: 1000 }, (_, index) => index % 251);
const copiesLeft = () => allFiles().filter(({ uri }) => !uri.includes('/private/'));

beforeEach(resetPhone);

test('Open file works in Expo Go, takes a file of unknown size, and leaves the other app’s documents alone', async () => {
  const store = await storeWithCase();
  phone.isExpoGo = true;
  const picked = [await paper('Receipt'), { ...(await paper('Label')), isStreamed: true }];
  await addFiles(store, picked);
  expect(store.read.dossier('a').evidence.map(({ byteSize }) => byteSize)).toEqual(
    picked.map(({ buffer }) => buffer.length),
  );
  expect(copiesLeft()).toEqual([]);
  expect(phone.documents.size).toBe(Platform.OS === 'android' ? 2 : 0);
});

test.each([false, true])('a picked archive is read at any place (streamed: %s)', async (isStreamed) => {
  phone.picked = [{ name: 'export.zip', buffer: BYTES, isStreamed }];
  const [source] = await pickers.archives();
  const archive = await files.incoming.open(source);
  expect(archive.size).toBe(BYTES.length);
  expect(await archive.read(990, 50)).toEqual(BYTES.slice(990));
  expect(await archive.read(300, 4)).toEqual(BYTES.slice(300, 304));
  await files.incoming.discard(source);
  expect(copiesLeft()).toEqual([]);
});

test('a file is written in chunks and copied, and a write that fails leaves nothing', async () => {
  await files.writeChunks('a/one.pdf', async (append) => {
    await append(BYTES.subarray(0, 600));
    await append(BYTES.subarray(600));
  });
  await files.copy('a/one.pdf', 'b/two.pdf');
  await files.remove('a/one.pdf');
  expect(await files.read('b/two.pdf')).toEqual(BYTES);

  async function cutShort(append) {
    await append(BYTES);
    throw new Error('cut short');
  }
  await expect(files.writeChunks('a/three.pdf', cutShort)).rejects.toThrow('cut short');
  expect(await files.list('a')).toEqual([]);
});

if (Platform.OS === 'android') {
  test('a share whose permission has run out is reported once', async () => {
    const { actions, read } = await storeWithCase();
    Object.assign(phone, { sharedIn: [await paper('Receipt')], hasShareExpired: true });
    await actions.wake();
    expect(JSON.stringify(read.session().notAdded)).toContain('Share them again.');
    actions.dismissNotAdded('inbox');
    await actions.wake();
    expect(read.hasRefusedShare()).toBe(false);
  });
}
