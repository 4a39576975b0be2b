import { randomUUID } from 'node:crypto';
import { DETAILS, eventOf } from '../support/cases';
import { openStore, snapshot, storeWithCase } from './openStore';

test('the fullest timeline stays far below the 2 MB that Android can read back', async () => {
  const { actions } = await storeWithCase();
  const evidenceIds = Array.from({ length: 60 }, () => randomUUID());
  const add = () =>
    actions.saveEvent('a', randomUUID(), {
      ...eventOf('used', '2027-02-10'),
      description: '📦'.repeat(300),
      evidenceIds,
    });
  Array.from({ length: 200 }, add);
  expect(add).toThrow('A case holds at most 200 events.');
  await actions.retrySave();
  expect(Buffer.byteLength((await snapshot()).records['events/a'])).toBeLessThan(800_000);
});

test('a long history is read whole, and an edit writes only its own case', async () => {
  const { actions } = await storeWithCase();
  await actions.purchase('pro_monthly');
  for (let index = 0; index < 450; index += 1) actions.createCase(`c${index}`, DETAILS);
  actions.setDecisionInput('c449', 'estHours', 2);
  await actions.retrySave();
  const [before, store] = [await snapshot(), await openStore()];
  store.actions.setDecisionInput('c449', 'estHours', 3);
  await store.actions.retrySave();
  const { records } = await snapshot();
  expect(store.read.cases()).toHaveLength(451);
  expect(Object.keys(records).filter((key) => records[key] !== before.records[key])).toEqual(['case/c449']);
});
