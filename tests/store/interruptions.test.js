// Every action that writes meets a stop, a failure and a full disk at each of its writes in turn.
import { isDeepStrictEqual } from 'node:util';
import { clearSharedPayloads } from 'expo-sharing';
import { device } from '../../device';
import { isInUse } from '../../services/evidence/paths';
import { archiveNames } from '../../services/export/manifest';
import { keyValue } from '../../storage/keyValue';
import { phone } from '../phone/phone';
import { DETAILS, eventOf } from '../support/cases';
import { named, paper, photo } from '../support/makeFiles.mjs';
import {
  addFiles,
  exportOf,
  openStore,
  privateFile,
  restore,
  restoreFrom,
  snapshot,
  storeWithCase,
} from './openStore';

const OUTCOME = { result: 'lost', recoveredMinor: 0, actualHours: 1, rootCause: 'other', notes: '' };
const COVER = { page: 1, kind: 'cover', box: { x: 0, y: 0, width: 0.5, height: 0.5 } };
const PART = { page: 1, band: COVER.box };
let parcel, archive, start;

const itemOf = ({ read }) => read.dossier('a').items.at(-1).id;
const firstFileOf = ({ read }) => read.dossier('a').evidence[0].id;
const receiptOf = ({ read }) => read.dossier('a').evidence[1];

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
  orderEvidence: (store) => store.actions.orderEvidence('a', [receiptOf(store).id]),
  choosePage: (store) => store.actions.choosePage('a', receiptOf(store).id, 2, false),
  choosePart: (store) => store.actions.choosePart('a', firstFileOf(store), PART, false),
  addMarks: (store) => store.actions.addMarks('a', firstFileOf(store), [COVER]),
  saveMarks: (store) => store.actions.saveMarks('a', receiptOf(store).id, []),
  removeMarks: (store) => store.actions.removeMarks('a', receiptOf(store).id, [receiptOf(store).marks[0].id]),
  savePastedText: ({ actions }) => actions.savePastedText('a', 'It came on Monday.'),
  takeFromCase: (store) => store.actions.takeFromCase('b', 'a', firstFileOf(store)),
  copyCase: ({ actions }) => actions.copyCase('c', 'a', DETAILS),
  restoreExport: (store) => restoreFrom(store, [archive]),
  exportAll: ({ actions }) => actions.exportAll(),
  answerAgain: ({ actions }) => actions.answerAgain('s', { dueDate: '2027-04-01' }),
  giveFirstRate: ({ actions }) => actions.giveFirstRate('b', 4000),
  setDefaultRate: ({ actions }) => actions.setDefaultRate(4000),
  answerQuestion: ({ actions }) => actions.answerQuestion('a', 'tracked', 'yes'),
  chooseDefence: ({ actions }) => actions.chooseDefence('a', 'picked_up', true),
  chooseSituation: ({ actions }) => actions.chooseSituation('a', 'never_sent', true),
  setShare: ({ actions }) => actions.setShare('a', 'part_refunded', 2000),
  followOdds: ({ actions }) => actions.followOdds('a'),
  logError: ({ actions }) => actions.logError(new TypeError('broken'), 'Cases'),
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

// Two of these do save, but only what is worked out again whenever it is missing: odds and readings.
// prettier-ignore
const WRITES_NO_RECORD = [
  'open', 'loadCase', 'loadOutcomes', 'checkRoomForCase', 'checkPacketAllowed', 'newId', 'uriOf',
  'copyText', 'openSystemSettings', 'cancelJob', 'retrySave', 'dismissNotAdded', 'getPlans', 'sharePacket',
  'exhibitPage', 'exhibitFacts', 'exhibitView', 'pastedTextOf', 'filesOfOtherCases',
  'readAlong', 'readForPacket', 'readPage', 'readForSearch', 'readNoticeFile', 'refreshOdds', 'measurePacket', 'packetPages',
  'drawPacketPage', 'makeSlotFiles', 'makePicturePages', 'shareFormFile',
];

beforeAll(async () => {
  parcel = named('parcel.jpg', await photo({ width: 80, height: 60 }));
  const store = await storeWithCase();
  const { actions, read } = store;
  actions.createCase('r', DETAILS);
  await addFiles(store, [parcel, await paper('Invoice')], 'r');
  archive = await exportOf(store);
  await actions.deleteCase('r');
  actions.createCase('s', { ...DETAILS, isRealCase: false });
  ['fighting', 'submitted'].forEach((status) => actions.moveCase('s', status));
  await addFiles(store, [parcel, await paper('Receipt', 2)], 'a', read.dossier('a').items[0].id);
  actions.addMarks('a', receiptOf(store).id, [COVER]);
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
    lastExportAt: null,
    freePacketCaseId: null,
  });
});

const pathOf = (uri) => uri.split('/private/')[1] ?? uri;

/** The data without its working copies, which may come and go. No named file is missing, and no stray is left. */
function lastingData({ read }, { records, files }) {
  const dossiers = read.cases().map(({ id }) => read.dossier(id));
  const kept = [...archiveNames(dossiers).map(([path]) => path), ...read.inbox().map(({ path }) => path)];
  const isAccountedFor = (path) =>
    kept.includes(path) || dossiers.some(({ evidence, packets }) => isInUse(path, evidence, packets));
  expect(
    Object.keys(files)
      .map(pathOf)
      .filter((path) => !isAccountedFor(path)),
  ).toEqual([]);
  expect(kept.filter((path) => !privateFile(path).exists)).toEqual([]);
  const { unfinishedImport, ...lasting } = records;
  return {
    records: lasting,
    files: Object.fromEntries(kept.map((path) => [path, files[privateFile(path).uri]])),
  };
}

const { files } = device;
const NEEDS_SPACE = [keyValue.set, files.write, files.writeChunks, files.copy, files.incoming.copyTo];

/** Runs a script from the starting data, with `isRefused(n, needsSpace)` deciding the fate of the nth write. */
async function runWith(script, isRefused) {
  await restore(start);
  let [writes, ids] = [0, 0];
  const guarded =
    (write, onRefusal) =>
    async (...values) => {
      if (!isRefused((writes += 1), NEEDS_SPACE.includes(write))) return write(...values);
      await onRefusal?.(...values);
      throw new Error('ENOSPC: no space left on device');
    };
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
        writeChunks: guarded(files.writeChunks),
        copy: guarded(files.copy),
        incoming: { ...files.incoming, copyTo: guarded(files.incoming.copyTo) },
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
  const data = lastingData(restarted, await snapshot());
  expect(restarted.read.unreadableCount()).toBe(0);
  return { writes, wasTold, data };
}

const without = ({ records, files }, caseId) => {
  const others = (entries) => Object.entries(entries).filter(([name]) => !name.includes(caseId));
  const listing = JSON.stringify(JSON.parse(records.listing).filter(({ id }) => id !== caseId));
  return {
    records: { ...Object.fromEntries(others(records)), listing },
    files: Object.fromEntries(others(files)),
  };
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
      const { data: before } = await runWith(
        () => {},
        () => false,
      );
      expect(after).not.toEqual(before);
      for (let at = 1; at <= writes; at += 1) {
        const { data, wasTold } = await runWith(script, faultAt(at));
        // The sample is built in several steps, so any whole step of it may be there.
        const kept = name === 'createSample' ? without(data, '00000001') : data;
        const isAfter = isDeepStrictEqual(data, after);
        expect([at, isAfter ? before : kept]).toEqual([at, before]);
        expect([at, isAfter || wasTold]).toEqual([at, true]);
      }
    },
  );
});

test('every action that writes is on the list above', async () => {
  const { actions } = await openStore();
  expect(Object.keys(actions).sort()).toEqual([...Object.keys(SCRIPTS), ...WRITES_NO_RECORD].sort());
});
