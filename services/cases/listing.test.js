import { disputeWith } from '../../tests/support/cases';
import { range } from '../../utils/lists';
import { listingOf } from './listing';
import { overviewOf } from './overview';

test('the list is the same from the listing as from the cases', () => {
  const cases = [
    { dueDate: '2027-03-20', status: 'fighting' },
    { dueDate: '2027-03-20', dueTime: '09:00', status: 'fighting', currency: 'EUR' },
    { isRealCase: false },
    { status: 'submitted' },
    { status: 'closed' },
  ].map((details, index) => ({ ...disputeWith(), ...details, id: `case-${index}` }));
  const { finished, ...active } = overviewOf(listingOf(cases));
  expect(overviewOf(cases)).toMatchObject(active);
  expect([finished, active.groups.flatMap((group) => group.cases).length]).toEqual([[], 4]);
});

test('there is none when it would be too large for Android to read back', () => {
  const casesOf = (count) => range(count).map((index) => ({ ...disputeWith(), id: `case-${index}` }));
  expect([listingOf(casesOf(1000)).length, listingOf(casesOf(3000))]).toEqual([1000, null]);
});
