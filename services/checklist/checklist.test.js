import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { PRODUCT_TYPES, REASONS } from '../../locales/en';
import { dossierWith, disputeWith } from '../../tests/support/cases';
import {
  answered,
  evidenceOfKeys,
  fitChecklist,
  isWorkedOn,
  linked,
  markedUnavailable,
  newItem,
  progressOf,
  ticked,
  unlinked,
} from './checklist';

const [receipt] = dossierWith().items;

test('linking a file ticks an item, and removing its last file reopens it', () => {
  const withTwo = linked(linked(receipt, 'a'), 'b');
  const withOne = unlinked(withTwo, 'a');
  expect([withTwo, withOne, unlinked(withOne, 'b')].map(({ state }) => state)).toEqual([
    'done',
    'done',
    'open',
  ]);
});

test('“not available” needs a reason and is not progress', () => {
  expect(markedUnavailable(receipt, '').state).toBe('open');
  const progress = progressOf([markedUnavailable(receipt, 'The shop closed')]);
  expect(progress).toMatchObject({ total: 1, done: 0, open: [], unavailable: [{ id: receipt.id }] });
});

test('a tick or a file that is taken away again brings back why the item was not available', () => {
  const lost = markedUnavailable(receipt, 'The shop closed');
  expect(ticked(lost, true).state).toBe('done');
  expect(ticked(ticked(lost, true), false)).toEqual(lost);
  expect(unlinked(linked(lost, 'a'), 'a')).toEqual(lost);
  expect(markedUnavailable(lost, '')).toEqual(receipt);
});

test('after a change of reason, work counts only for the question that it answered', () => {
  const fit = (items, reasonCategory) => fitChecklist(items, disputeWith({ reasonCategory }), randomUUID);
  const worked = fit([], 'subscription_canceled').map((item) =>
    ['messages', 'receipt'].includes(item.templateKey)
      ? linked(answered(item, 'None'), item.templateKey)
      : item,
  );
  const changed = fit(worked, 'not_as_described');
  const labelled = (label) => changed.find((item) => item.label === label);
  expect(labelled('Messages about the complaint')).toMatchObject({ state: 'open', answer: '' });
  expect(labelled('Cancellation messages')).toMatchObject({ answer: 'None', required: false, isAside: true });
  expect(evidenceOfKeys(changed, ['messages', 'receipt'])).toEqual(['receipt']);
  expect(fit(changed, 'subscription_canceled').filter(isWorkedOn)).toEqual(worked.filter(isWorkedOn));
});

test('a Yes requires its proof, and a No takes an optional item off the list unless it holds work', () => {
  const photoIn = (answer, items = []) =>
    fitChecklist(items, disputeWith({ answers: { drop_off: answer } }), randomUUID).find(
      ({ templateKey }) => templateKey === 'delivery_location',
    );
  expect(['yes', 'unsure', 'no'].map((answer) => photoIn(answer)?.required)).toEqual([
    true,
    false,
    undefined,
  ]);
  expect(photoIn('no', [linked(photoIn('yes'), 'a')])).toMatchObject({ evidenceIds: ['a'], isAside: false });
});

test('no series of changes to reason, product type or defence loses any work', () => {
  const work = fc.constantFrom(
    (item) => ticked(item, true),
    (item) => linked(item, 'file'),
    (item) => answered(item, 'They never wrote.'),
    (item) => markedUnavailable(item, 'Lost'),
  );
  const details = fc.record({
    reasonCategory: fc.constantFrom(...Object.keys(REASONS)),
    productType: fc.constantFrom(...Object.keys(PRODUCT_TYPES)),
    defences: fc.subarray(['refunded', 'withdrawn', 'two_orders', 'not_due']),
  });
  const workIn = (items) =>
    new Map(
      items
        .filter((item) => isWorkedOn(item) || item.id === 'own')
        .map(({ id, state, evidenceIds, answer, unavailableReason }) => [
          id,
          [state, evidenceIds, answer, unavailableReason],
        ]),
    );
  const property = fc.property(fc.array(fc.tuple(details, fc.nat(), work)), (steps) => {
    let items = [newItem('own', 'case', { label: 'My own item' })];
    for (const [changes, position, doWork] of steps) {
      const fitted = fitChecklist(items, disputeWith(changes), randomUUID);
      expect(workIn(fitted)).toEqual(workIn(items));
      items = fitted.with(position % fitted.length, doWork(fitted[position % fitted.length]));
    }
  });
  fc.assert(property, { seed: 1 });
});
