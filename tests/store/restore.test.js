import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { REASON_KEYS } from '../../records/case';
import { Problem } from '../../utils/problem';
import withChoices from '../fixtures/format-1-choices.json';
import { phone, resetPhone } from '../phone/phone';
import { DETAILS, eventOf } from '../support/cases';
import { named, paper, photo } from '../support/makeFiles.mjs';
import { unzipped } from '../support/unzipped.mjs';
import {
  addFiles,
  exportOf,
  installFixture,
  keptFiles,
  openStore,
  restoreFrom,
  snapshot,
  storeWithCase,
} from './openStore';

const OUTCOME = { result: 'lost', recoveredMinor: 0, actualHours: 1, rootCause: 'other', notes: '' };
const FORMAT_1_EXPORT = readFileSync('tests/fixtures/format-1-export.zip');

const contentsOf = ({ read }) => {
  const dossiers = read.cases().map(({ id }) => read.dossier(id));
  return Object.fromEntries(dossiers.map((dossier) => [dossier.dispute.id, [dossier, keptFiles(dossier)]]));
};

const zipped = (files, level = 6) =>
  Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, new Uint8Array(bytes)])), {
      level,
    }),
  );

const renamed = (files, rename) =>
  Object.fromEntries(Object.entries(files).map(([name, bytes]) => [rename(name), bytes]));

async function freshStore() {
  await resetPhone();
  return openStore();
}

let archive, files, contents;

beforeAll(async () => {
  const store = await storeWithCase({ title: 'Café 山田' });
  store.actions.createCase('b', { ...DETAILS, title: 'Bookends' });
  await addFiles(store, [
    named('parcel.jpg', await photo({ width: 80, height: 60 })),
    await paper('Receipt'),
  ]);
  await addFiles(store, [await paper('Invoice')], 'b');
  await store.actions.generatePacket('a');
  await store.actions.purchase('pro_monthly');
  store.actions.updateSettings({ businessName: 'Example Woodshop', laborRateMinor: 3000 });
  [contents, archive] = [contentsOf(store), await exportOf(store)];
  files = unzipped(archive);
});

const withRecords = (change) => {
  const json = JSON.parse(files['records.json']);
  change(json);
  return zipped({ ...files, 'records.json': strToU8(JSON.stringify(json)) });
};

test('export, delete all and restore give the same cases and files', async () => {
  const papers = [await paper('Receipt', 2), named('parcel.jpg', await photo({ width: 80, height: 60 }))];
  const aCase = fc.record({
    title: fc.string({ unit: 'binary', minLength: 1, maxLength: 30 }),
    reasonCategory: fc.constantFrom(...REASON_KEYS),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    attached: fc.subarray(papers),
    steps: fc.subarray(['event', 'packet', 'close']),
  });
  async function roundTrip(cases) {
    const store = await freshStore();
    const { actions, read } = store;
    await actions.purchase('pro_monthly');
    for (const [index, { attached, steps, ...details }] of cases.entries()) {
      const id = `c${index}`;
      actions.createCase(id, { ...DETAILS, ...details });
      await addFiles(store, attached, id, read.dossier(id).items[0].id);
      if (steps.includes('event')) actions.saveEvent(id, 'first', eventOf('ordered', '2027-02-10'));
      if (steps.includes('packet')) await actions.generatePacket(id);
      if (steps.includes('close')) actions.saveOutcome(id, OUTCOME);
    }
    const [before, bytes] = [contentsOf(store), await exportOf(store)];
    await actions.deleteAllData();
    await restoreFrom(store, [bytes]);
    expect(contentsOf(await openStore())).toEqual(before);
  }
  await fc.assert(fc.asyncProperty(fc.array(aCase, { minLength: 1, maxLength: 5 }), roundTrip), {
    seed: 1,
    numRuns: 8,
  });
});

test('a format 1 export restores as its stored data would open', async () => {
  await installFixture(withChoices);
  const upgraded = contentsOf(await openStore());
  const store = await freshStore();
  await restoreFrom(store, [FORMAT_1_EXPORT]);
  expect(contentsOf(store)).toEqual(upgraded);
});

test('it adds what is missing, replaces nothing, grants no plan and keeps the free packet spent', async () => {
  const store = await storeWithCase({ title: 'Already here' });
  store.actions.updateSettings({ laborRateMinor: 5000 });
  expect(await restoreFrom(store, [archive])).toMatchObject({ caseCount: 1, skippedCount: 1 });
  expect(store.read.cases().map(({ title }) => title)).toEqual(['Already here', 'Bookends']);
  expect(store.read.isPro()).toBe(false);
  expect(store.read.settings()).toMatchObject({
    packetWorkflowsUsed: 1,
    freePacketCaseId: 'a',
    laborRateMinor: 5000,
    businessName: 'Example Woodshop',
  });
  expect(await restoreFrom(store, [archive])).toMatchObject({ caseCount: 0, skippedCount: 2 });
});

test('declining changes nothing', async () => {
  const store = await freshStore();
  expect(await restoreFrom(store, [archive], () => false)).toBeNull();
  expect(await snapshot()).toEqual({ records: {}, files: {} });
});

const isOfBookends = (name) => name.includes('Bookends');
const only = (isWanted) =>
  zipped(Object.fromEntries(Object.entries(files).filter(([name]) => isWanted(name))));

test.each([
  ['without compression', () => [zipped(files, 0)]],
  [
    'on a Mac',
    () => [
      zipped({
        ...renamed(files, (name) => `disputes/${name.normalize('NFD')}`),
        ...renamed(files, (name) => `__MACOSX/disputes/${name}`),
        'disputes/.DS_Store': [0],
      }),
    ],
  ],
  [
    'on Windows',
    () => [zipped(renamed(files, (name) => name.replaceAll('/', '\\').replace(/[^ -~]/g, '_')))],
  ],
  ['as two archives', () => [only(isOfBookends), only((name) => !isOfBookends(name))]],
])('an export that was zipped again %s restores', async (_, archives) => {
  const store = await freshStore();
  await restoreFrom(store, archives());
  expect(contentsOf(store)).toEqual(contents);
});

test.each([
  ['cut short', () => archive.subarray(0, -40), /cut short/],
  ['not a zip', () => Buffer.from('%PDF-1.7 and so on'), /not an export/],
  ['empty', () => Buffer.alloc(0), /not an export/],
  ['another program’s', () => zipped({ 'notes.txt': [1] }), /not an export/],
  ['another app’s records', () => withRecords((json) => (json.app = 'other')), /not an export/],
  ['newer', () => withRecords((json) => (json.formatVersion = 99)), /newer version/],
  ['without its second part', () => only((name) => !isOfBookends(name)), /choose them all/],
  ['without its first part', () => only(isOfBookends), /choose them all/],
  ['naming a path outside itself', () => zipped({ ...files, '../x.pdf': [1] }), /outside itself/],
  [
    'naming another case’s file',
    () => withRecords((json) => (json.evidenceItems[0].relativePath = 'z/x.jpg')),
    /damaged/,
  ],
  [
    'larger unpacked than the limit',
    () => {
      const bytes = zipped({ ...files, zeros: [0] });
      bytes.writeUInt32LE(3e9, bytes.lastIndexOf('PK\x01\x02') + 24);
      return bytes;
    },
    /unpacks to more than 200 MB/,
  ],
])('an archive that is %s is refused, and changes nothing', async (_, make, cause) => {
  const store = await storeWithCase();
  const before = await snapshot();
  await expect(restoreFrom(store, [make()])).rejects.toThrow(cause);
  expect(await snapshot()).toEqual(before);
});

test('a case whose file is damaged is named and left out, and the others are restored', async () => {
  const bytes = Buffer.from(archive);
  bytes[bytes.indexOf('PRIVATECAMERA')] ^= 1;
  const store = await freshStore();
  expect(await restoreFrom(store, [bytes])).toMatchObject({ caseCount: 1, damaged: ['Café 山田'] });
  expect(contentsOf(store)).toEqual({ b: contents.b });
  expect(Object.keys((await snapshot()).files).filter((uri) => uri.includes('/a/'))).toEqual([]);
});

test('whatever bytes are changed or cut, it gives whole cases or a plain refusal', () => {
  const samples = [archive, zipped(files)];
  const place = fc.oneof(fc.nat(), fc.integer({ min: -900, max: -1 }));
  const edits = fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 4 });
  async function attempt(sample, changes, cut) {
    const bytes = Buffer.from(samples[sample]);
    changes.forEach(([at, value]) => (bytes[(at + bytes.length) % bytes.length] = value));
    const store = await freshStore();
    await restoreFrom(store, [bytes.subarray(0, bytes.length - cut)]).catch((error) =>
      expect(error).toBeInstanceOf(Problem),
    );
    for (const [id, restored] of Object.entries(contentsOf(store))) expect(restored).toEqual(contents[id]);
  }
  return fc.assert(fc.asyncProperty(fc.nat(1), edits, fc.constantFrom(0, 0, 0, 0, 1, 30), attempt), {
    seed: 1,
    numRuns: 250,
  });
});

test('whatever stands in its records, it gives sound cases or a plain refusal', () => {
  const json = JSON.parse(files['records.json']);
  async function attempt(name, index, value) {
    const spoil = (records) => {
      const first = records[name]?.[0];
      if (index % 3 === 0 || !first?.caseId) records[name] = value;
      else first[Object.keys(first)[index % Object.keys(first).length]] = value;
    };
    await restoreFrom(await freshStore(), [withRecords(spoil)]).catch((error) =>
      expect(error).toBeInstanceOf(Problem),
    );
    expect((await openStore()).read.unreadableCount()).toBe(0);
  }
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.keys(json)), fc.nat(), fc.jsonValue(), attempt),
    { seed: 1, numRuns: 150 },
  );
});

test('Settings remembers when the last export was made', async () => {
  const store = await storeWithCase();
  await exportOf(store);
  expect([store.read.settings().lastExportAt.slice(0, 10), phone.handedOut.length]).toEqual([
    '2027-03-08',
    1,
  ]);
});
