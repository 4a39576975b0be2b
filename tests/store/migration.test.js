import AsyncStorage from '@react-native-async-storage/async-storage';
import { FORMAT_VERSION } from '../../records/migrations';
import { keyValue } from '../../storage/keyValue';
import withChoices from '../fixtures/format-1-choices.json';
import format1 from '../fixtures/format-1.json';
import format2 from '../fixtures/format-2.json';
import { installFixture, openStore, privateFile, snapshot } from './openStore';

const storedRecords = async () => (await snapshot()).records;

describe.each([
  ['the first format 1 fixture', format1],
  ['the one with choices', withChoices],
  ['format 2', format2],
])('%s', (_, fixture) => {
  test('opens whole when the upgrade is stopped at any write, and is upgraded once', async () => {
    await installFixture(fixture);
    await openStore();
    const upgraded = await storedRecords();
    expect(upgraded.format).toBe(String(FORMAT_VERSION));
    expect(Object.keys(upgraded).sort()).toEqual([...Object.keys(fixture.records), 'listing'].sort());

    for (let allowed = 0, wasStopped = true; wasStopped; allowed += 1) {
      await installFixture(fixture);
      let writes = 0;
      const stopping =
        (write) =>
        (...values) =>
          (writes += 1) > allowed ? Promise.reject(new Error('stopped')) : write(...values);
      await openStore({
        keyValue: { ...keyValue, set: stopping(keyValue.set), removeMany: stopping(keyValue.removeMany) },
      });
      wasStopped = writes > allowed;
      const { read } = await openStore();
      expect([allowed, read.unreadableCount(), await storedRecords()]).toEqual([allowed, 0, upgraded]);
      const { evidence, packets } = read.dossier('a');
      const paths = [
        ...evidence.map(({ relativePath }) => relativePath),
        packets[0].filePath,
        packets[0].uploadPath,
      ];
      expect(paths.map((path) => privateFile(path).base64Sync())).toEqual(
        paths.map((path) => fixture.files[path]),
      );
    }
  });
});

test('a value that cannot be read during the upgrade is withheld, and upgraded at the next start', async () => {
  await installFixture(withChoices);
  const whole = (await openStore()).read.dossier('a');

  await installFixture(withChoices);
  let failures = 2;
  const getMany = (keys) =>
    keys.includes('evidence/a') && (failures -= 1) >= 0
      ? Promise.reject(new Error('busy'))
      : keyValue.getMany(keys);
  const { read } = await openStore({ keyValue: { ...keyValue, getMany } });
  expect([read.isUnreadable('evidence', 'a'), read.dossier('a').items]).toEqual([true, whole.items]);
  expect((await openStore()).read.dossier('a')).toEqual(whole);
});

test('a damaged value stays as it is through the upgrade, and hides nothing else', async () => {
  await installFixture(format1);
  await AsyncStorage.setItem('evidence/a', '[{"id":7}]');
  const { read } = await openStore();
  expect([read.unreadableCount(), read.cases().length]).toEqual([1, 3]);
  expect(await AsyncStorage.getItem('evidence/a')).toBe('[{"id":7}]');
});
