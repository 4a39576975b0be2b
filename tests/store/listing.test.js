// The Cases list is shown from a brief copy, before a long history has been read.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValue } from '../../storage/keyValue';
import { resetPhone } from '../phone/phone';
import { DETAILS } from '../support/cases';
import { exportOf, newStore, openStore, restoreFrom, snapshot, storeWithCase } from './openStore';

const titlesOf = (cases) => cases.map(({ title }) => title).sort();

/** Three active cases, and one that was accepted. */
async function storeWithHistory() {
  const store = await storeWithCase({ title: 'Accepted' });
  store.actions.moveCase('a', 'accepted');
  ['b', 'c', 'd'].forEach((id) => store.actions.createCase(id, { ...DETAILS, title: `Order ${id}` }));
  await store.actions.retrySave();
  return store;
}

/** A store that has opened as far as it can before `finish` lets it read the cases. */
async function startSlowly() {
  let settle;
  const gate = new Promise((resolve, reject) => (settle = { resolve, reject }));
  const store = newStore({ keyValue: { ...keyValue, keys: () => gate.then(keyValue.keys) } });
  const opening = store.actions.open();
  await new Promise((resolve) => setTimeout(resolve, 20));
  const finish = (error) => (error ? settle.reject(error) : settle.resolve()) ?? opening;
  return { ...store, finish };
}

test('the active cases and the free limit are there before any case is read, and the rest follow', async () => {
  await storeWithHistory();
  const { read, actions, finish } = await startSlowly();
  expect([read.session().phase, read.cases()]).toEqual(['ready', []]);
  expect(titlesOf(read.listedCases())).toEqual(['Order b', 'Order c', 'Order d']);
  expect(actions.checkRoomForCase).toThrow('3 active cases');

  const loading = actions.loadCase('b');
  expect(read.dossier('b')).toBeUndefined();
  await finish();
  await loading;
  expect(read.dossier('b').items).not.toEqual([]);
  expect(titlesOf(read.listedCases())).toEqual(['Accepted', 'Order b', 'Order c', 'Order d']);
});

test('an export and a restore that start meanwhile see every case', async () => {
  const archive = await exportOf(await storeWithHistory());
  const store = await startSlowly();
  const [restoring, exporting] = [restoreFrom(store, [archive]), exportOf(store)];
  await new Promise((resolve) => setTimeout(resolve, 50));
  await store.finish();
  expect(await restoring).toMatchObject({ caseCount: 0, skippedCount: 4 });

  const second = await exporting;
  await resetPhone();
  expect(await restoreFrom(await openStore(), [second])).toMatchObject({ caseCount: 4 });
  expect(titlesOf(JSON.parse(await AsyncStorage.getItem('listing')))).toEqual([
    'Order b',
    'Order c',
    'Order d',
  ]);
});

test('Delete all data meanwhile brings nothing back', async () => {
  await storeWithHistory();
  const { read, actions, finish } = await startSlowly();
  await Promise.all([actions.deleteAllData(), finish()]);
  await actions.retrySave();
  expect([read.listedCases(), await snapshot()]).toEqual([[], { records: {}, files: {} }]);
});

test('cases that cannot be listed are a failure to open, and nothing is written', async () => {
  await storeWithHistory();
  const before = await snapshot();
  const { read, finish } = await startSlowly();
  await finish(new Error('busy'));
  expect([read.session().phase, await snapshot()]).toEqual(['failed', before]);
});

test.each([
  ['missing', () => AsyncStorage.removeItem('listing'), 'opening'],
  ['damaged', () => AsyncStorage.setItem('listing', '[{"cut off'), 'opening'],
  ['out of date', () => AsyncStorage.setItem('listing', '[]'), 'ready'],
])('a listing that is %s is made again from the cases', async (_, spoil, phase) => {
  await storeWithHistory();
  const before = await snapshot();
  await spoil();
  const { read, actions, finish } = await startSlowly();
  expect(read.session().phase).toBe(phase);
  await finish();
  await actions.retrySave();
  expect([read.unreadableCount(), read.cases().length, await snapshot()]).toEqual([0, 4, before]);
});

test('a deleted case leaves no title behind, and an edit that the list does not show leaves it alone', async () => {
  const { actions } = await storeWithHistory();
  await actions.deleteCase('b');
  expect(JSON.stringify(await snapshot())).not.toContain('Order b');

  const set = jest.spyOn(keyValue, 'set');
  actions.editCase('c', { customerNote: 'Called twice' });
  await actions.retrySave();
  expect(set.mock.calls.map(([key]) => key)).toEqual(['case/c']);
  set.mockRestore();
});
