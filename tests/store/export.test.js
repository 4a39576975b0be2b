import Papa from 'papaparse';
import { DETAILS, eventOf } from '../support/cases';
import { named, paper, photo } from '../support/makeFiles.mjs';
import { unzipped } from '../support/unzipped.mjs';
import { addFiles, exportOf, privateFile, storeWithCase } from './openStore';

const archiveOf = async (store) => unzipped(await exportOf(store));

test('an export holds every record, and every original and packet byte for byte', async () => {
  const store = await storeWithCase({ title: '../山田: a/b?' });
  const originals = [
    named('../../parcel.png', await photo({ width: 1600, height: 1200 })),
    await paper('Receipt'),
  ];
  await addFiles(store, originals);
  store.actions.saveEvent('a', 'first', eventOf('ordered', '2027-02-10'));
  store.actions.saveOutcome('a', {
    result: 'won',
    recoveredMinor: 20_000,
    actualHours: 1,
    rootCause: 'other',
    notes: '',
  });
  await store.actions.generatePacket('a');

  const archive = await archiveOf(store);
  const folder = 'cases/0001 山田 a b';
  expect(Object.keys(archive)).toEqual([
    'cases.csv',
    `${folder}/evidence/01 parcel.jpg`,
    `${folder}/evidence/02 Receipt.pdf`,
    `${folder}/packets/v1 review draft.pdf`,
    `${folder}/packets/v1 upload copy.pdf`,
    'records.json',
  ]);
  const json = JSON.parse(archive['records.json']);
  for (const [path, name] of Object.entries(json.files))
    expect(archive[name].equals(privateFile(path).bytesSync())).toBe(true);
  expect(
    json.evidenceItems.map(({ relativePath }, index) =>
      archive[json.files[relativePath]].equals(originals[index].buffer),
    ),
  ).toEqual([true, true]);
});

test.each([
  ['=HYPERLINK("x")', `'=HYPERLINK("x")`],
  ['+1 555', "'+1 555"],
  ['-2+3', "'-2+3"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['00123', "'00123"],
  ['1E5', "'1E5"],
  ['Mug, "XL"\nand lid', 'Mug, "XL"\nand lid'],
])('the title %j stays text in the spreadsheet', async (title, cell) => {
  const store = await storeWithCase({ title });
  store.actions.createCase('b', { ...DETAILS, currency: 'JPY', amountMinor: 2980 });
  const csv = (await archiveOf(store))['cases.csv'].toString();
  expect(csv[0]).toBe('\uFEFF');
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { title: cell, amount: '200.00' },
    { currency: 'JPY', amount: '2980' },
  ]);
});

test('the spreadsheet ends with the closing date, rate, response fee, dispute ID and customer', async () => {
  const store = await storeWithCase({ disputeId: 'du_1', customerName: '=Zoë' });
  store.actions.setDecisionInput('a', 'laborRateMinor', 3000);
  store.actions.setDecisionInput('a', 'responseFeeMinor', 1500);
  store.actions.moveCase('a', 'accepted');
  const [names, row] = Papa.parse((await archiveOf(store))['cases.csv'].toString()).data;
  expect(names.slice(-6)).toEqual([
    'sample',
    'closed_date',
    'labor_rate',
    'response_fee',
    'dispute_id',
    'customer',
  ]);
  expect(row.slice(-5)).toEqual(['2027-03-08', '30.00', '15.00', 'du_1', "'=Zoë"]);
});
