import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { PRODUCT_TYPES, REASONS } from '../../locales/en';
import { dossierWith, disputeWith } from '../../tests/support/cases';
import {
  answered,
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
