import { DETAILS, eventOf } from '../support/cases';
import { paper } from '../support/makeFiles.mjs';
import { addFiles, keptFiles, openStore, storeWithCase } from './openStore';

const SUBSCRIPTION = { reasonCategory: 'subscription_canceled', productType: 'digital' };
const NEXT_CHARGE = { ...DETAILS, ...SUBSCRIPTION, amountMinor: 7900, orderRef: 'INV-2' };
const box = { x: 0.1, y: 0.05, width: 0.3, height: 0.1 };

async function storeWithFirstCharge() {
  const store = await storeWithCase({ ...SUBSCRIPTION, orderRef: 'INV-1', paymentDate: '2027-01-01' });
  const { actions, read } = store;
  const itemOf = (key) => read.dossier('a').items.find(({ templateKey }) => templateKey === key).id;
  await addFiles(store, [await paper('Invoice')], 'a', itemOf('receipt'));
  await addFiles(store, [await paper('Terms')], 'a', itemOf('cancellation_policy'));
  for (const { id } of read.dossier('a').evidence) {
    actions.updateEvidence('a', id, { caption: 'As it stood in January' });
    actions.addMarks(
      'a',
      id,
      ['cover', 'outline'].map((kind) => ({ page: 1, kind, box })),
    );
  }
  ['consented', 'period_used'].forEach((question) => actions.answerQuestion('a', question, 'yes'));
  ['signed_up', 'reminded', 'renewed', 'used'].forEach((starter) =>
    actions.saveEvent('a', starter, eventOf(starter, '2027-01-01')),
  );
  await actions.generatePacket('a');
  return store;
}

test('a copy keeps what holds for the customer, and no claim about the old charge', async () => {
  const { actions, read } = await storeWithFirstCharge();
  await actions.copyCase('b', 'a', NEXT_CHARGE);
  const { dispute, items, events, evidence, packets } = read.dossier('b');
  expect(dispute).toMatchObject({ status: 'draft', orderRef: 'INV-2', paymentDate: '', statement: null });
  expect(dispute.answers).toEqual({ consented: 'yes' });
  expect(dispute.estHours).toBeLessThan(read.dossier('a').dispute.estHours);
  expect(events.map(({ starter }) => starter)).toEqual(['signed_up', 'used']);
  expect(
    evidence.map(({ included, caption, marks }) => [included, caption, marks.map(({ kind }) => kind)]),
  ).toEqual([
    [false, '', ['cover']],
    [true, 'As it stood in January', ['cover', 'outline']],
  ]);
  expect(items.filter(({ state }) => state === 'done')).toMatchObject([
    { templateKey: 'cancellation_policy', evidenceIds: [evidence[1].id] },
  ]);
  expect(packets).toEqual([]);
});

test('a usage log comes along without what was said of the old period, and so does a line about the old charge', async () => {
  const store = await storeWithFirstCharge();
  const { actions, read } = store;
  const log = read.dossier('a').items.find(({ templateKey }) => templateKey === 'access_log');
  await addFiles(store, [await paper('Log')], 'a', log.id);
  const [, terms, file] = read.dossier('a').evidence;
  actions.updateEvidence('a', file.id, { caption: '14 logins in October' });
  actions.updateEvidence('a', terms.id, { caption: 'Accepted long before the October charge' });
  await actions.copyCase('b', 'a', NEXT_CHARGE);
  expect(read.dossier('b').evidence.slice(1)).toMatchObject(
    [1, 2].map(() => ({ included: true, caption: '' })),
  );
});

test('each case owns its files, so deleting the first leaves the copy whole', async () => {
  const { actions, read } = await storeWithFirstCharge();
  await Promise.all([1, 2].map(() => actions.copyCase('b', 'a', NEXT_CHARGE)));
  const files = keptFiles(read.dossier('b'));
  await actions.deleteCase('a');
  const reopened = await openStore();
  expect([reopened.read.cases().length, Object.keys(files).length]).toEqual([1, 2]);
  expect(keptFiles(reopened.read.dossier('b'))).toEqual(files);
});

test('the free limits apply to a copy', async () => {
  const { actions } = await storeWithFirstCharge();
  for (const id of 'bc') await actions.copyCase(id, 'a', NEXT_CHARGE);
  await expect(actions.copyCase('d', 'a', NEXT_CHARGE)).rejects.toMatchObject({ code: 'needs_pro' });
  await expect(actions.generatePacket('b')).rejects.toMatchObject({ code: 'needs_pro' });
});
