// Every action that writes meets a stop, a failure and a full disk at each of its writes in turn.
import { isDeepStrictEqual } from 'node:util';
import { clearSharedPayloads } from 'expo-sharing';
import { device } from '../../device';
import { pathsInUse } from '../../services/evidence/paths';
import { keyValue } from '../../storage/keyValue';
import { phone } from '../phone/phone';
import { DETAILS, eventOf } from '../support/cases';
import { named, paper, photo } from '../support/makeFiles.mjs';
import { addFiles, openStore, privateFile, restore, snapshot, storeWithCase } from './openStore';

const OUTCOME = { result: 'lost', recoveredMinor: 0, actualHours: 1, rootCause: 'other', notes: '' };
let parcel, start;

const itemOf = ({ read }) => read.dossier('a').items.at(-1).id;
const firstFileOf = ({ read }) => read.dossier('a').evidence[0].id;

const SCRIPTS = {
  createCase: ({ actions }) => actions.createCase('c', DETAILS),
  editCase: ({ actions }) => actions.editCase('a', { reasonCategory: 'fraud' }),
  setDecisionInput: ({ actions }) => actions.setDecisionInput('b', 'laborRateMinor', 4000),
  moveCase: ({ actions }) => actions.moveCase('a', 'accepted'),
  saveOutcome: ({ actions }) => actions.saveOutcome('a', OUTCOME),
  deleteCase: ({ actions }) => actions.deleteCase('a'),
  tickItem: (store) => store.actions.tickItem('a', itemOf(store), true),
  markItemUnavailable: (store) => store.actions.markItemUnavailable('a', itemOf(store), 'Lost'),
  answerItem: (store) => store.actions.answerItem('a', itemOf(store), 'None came.'),
  addItem: ({ actions }) => actions.addItem('a', 'Warranty card'),
  removeItem: (store) => store.actions.removeItem('a', itemOf(store)),
  saveEvent: ({ actions }) => actions.saveEvent('a', 'second', eventOf('shipped', '2027-02-11')),
  deleteEvent: ({ actions }) => actions.deleteEvent('a', 'first'),
  pickEvidence: (store) => addFiles(store, [parcel], 'a', itemOf(store)),
  wake({ actions }) {
    phone.sharedIn = [{ ...parcel }];
    return actions.wake().finally(() => clearSharedPayloads());
  },
  fileInbox: ({ actions }) => actions.fileInbox('a'),
  discardInbox: ({ actions }) => actions.discardInbox(),
  updateEvidence: (store) => store.actions.updateEvidence('a', firstFileOf(store), { caption: 'The box' }),
  moveEvidence: (store) => store.actions.moveEvidence('a', firstFileOf(store), 1),
  linkEvidence: (store) => store.actions.linkEvidence('a', itemOf(store), firstFileOf(store), true),
  reshapeEvidence: (store) => store.actions.reshapeEvidence('a', firstFileOf(store), { rotation: 90 }),
  deleteEvidence: (store) => store.actions.deleteEvidence('a', firstFileOf(store)),
  generatePacket: ({ actions }) => actions.generatePacket('b'),
  deletePacket: ({ actions, read }) => actions.deletePacket('a', read.dossier('a').packets[0].id),
  updateSettings: ({ actions }) => actions.updateSettings({ businessName: 'Example Woodshop' }),
  setDefaultCurrency: ({ actions }) => actions.setDefaultCurrency('EUR'),
  purchase: ({ actions }) => actions.purchase('pro_annual'),
  restorePurchases: ({ actions }) => actions.restorePurchases(),
  createSample: ({ actions }) => actions.createSample(),
  deleteAllData: ({ actions }) => actions.deleteAllData(),
};

// prettier-ignore
const WRITES_NO_RECORD = [
  'open', 'loadCase', 'loadOutcomes', 'checkRoomForCase', 'checkPacketAllowed', 'newId', 'uriOf',
  'copyText', 'openSystemSettings', 'cancelJob', 'retrySave', 'dismissNotAdded', 'getPlans', 'exportAll',
  'openEvidence', 'openPacket', 'sharePacket',
];

beforeAll(async () => {
  parcel = named('parcel.jpg', await photo({ width: 80, height: 60 }));
  const store = await storeWithCase();
  const { actions, read } = store;
  await addFiles(store, [parcel, await paper('Receipt')], 'a', read.dossier('a').items[0].id);
  actions.saveEvent('a', 'first', eventOf('ordered', '2027-02-10'));
  actions.createCase('b', { ...DETAILS, currency: 'EUR' });
  await actions.generatePacket('a');
  phone.sharedIn = [await paper('Shared')];
  await actions.wake();
  start = await snapshot();
  // Leaves the free packet for case b, so that generating also has the settings to write.
  start.records.settings = JSON.stringify({
    ...read.settings(),
    packetWorkflowsUsed: 0,
    freePacketCaseId: null,
  });
});

/** The files that records name: none may be missing, and no other may be left. */
const namedFiles = (read) =>
  [
    ...read
      .cases()
      .map(({ id }) => read.dossier(id))
      .flatMap(({ evidence, packets }) => pathsInUse(evidence, packets)),
    ...read.inbox().map(({ path }) => path),
  ].map((path) => privateFile(path).uri);

/** Runs a script from the starting data, with `isRefused(n, needsSpace)` deciding the fate of the nth write. */
async function runWith(script, isRefused) {
  await restore(start);
  let [writes, ids] = [0, 0];
  const guarded =
    (write, onRefusal) =>
    async (...values) => {
      if (!isRefused((writes += 1), [keyValue.set, device.files.write].includes(write)))
        return write(...values);
      await onRefusal?.(...values);
      throw new Error('ENOSPC: no space left on device');
    };
  const { files } = device;
  // iOS neither writes a file nor removes several keys in one step.
  const writeHalf = (path, bytes) =>
    !isRefused(writes - 1, false) && files.write(path, bytes.subarray(0, bytes.length / 2));
  const removeOne = guarded((key) => keyValue.removeMany([key]));
  const store = await openStore({
    keyValue: {
      ...keyValue,
      set: guarded(keyValue.set),
      async removeMany(keys) {
        for (const key of keys) await removeOne(key);
      },
    },
    device: {
      newId: () => String((ids += 1)).padStart(8, '0'),
      files: {
        ...files,
        write: guarded(files.write, writeHalf),
        remove: guarded(files.remove),
        removeFolder: guarded(files.removeFolder),
        removeAll: guarded(files.removeAll),
      },
    },
  });
  const error = await (async () => script(store))().then(
    () => null,
    (thrown) => thrown,
  );
  await new Promise((resolve) => setTimeout(resolve));
  const { notAdded, phase } = store.read.session();
  const wasTold = Boolean(error || notAdded || store.read.saveError() || phase === 'failed');
  await store.actions.retrySave();
  const restarted = await openStore();
  const data = await snapshot();
  expect(Object.keys(data.files).sort()).toEqual(namedFiles(restarted.read).sort());
  expect(restarted.read.unreadableCount()).toBe(0);
  return { writes, wasTold, data };
}

const without = ({ records, files }, caseId) => {
  const others = (entries) => Object.entries(entries).filter(([name]) => !name.includes(caseId));
  return { records: Object.fromEntries(others(records)), files: Object.fromEntries(others(files)) };
};

describe.each(Object.entries(SCRIPTS))('%s', (name, script) => {
  const faults = {
    'a stop': (at) => (write) => write >= at,
    'one failure': (at) => (write) => write === at,
    'a full disk': (at) => (write, needsSpace) => write >= at && needsSpace,
  };

  test.each(Object.entries(faults))(
    '%s at any write leaves the data as before or as after',
    async (_, faultAt) => {
      const { writes, data: after } = await runWith(script, () => false);
      expect(after).not.toEqual(start);
      for (let at = 1; at <= writes; at += 1) {
        const { data, wasTold } = await runWith(script, faultAt(at));
        // The sample is built in several steps, so any whole step of it may be there.
        const kept = name === 'createSample' ? without(data, '00000001') : data;
        const isAfter = isDeepStrictEqual(data, after);
        expect([at, isAfter ? start : kept]).toEqual([at, start]);
        expect([at, isAfter || wasTold]).toEqual([at, true]);
      }
    },
  );
});

test('every action that writes is on the list above', async () => {
  const { actions } = await openStore();
  expect(Object.keys(actions).sort()).toEqual([...Object.keys(SCRIPTS), ...WRITES_NO_RECORD].sort());
});
