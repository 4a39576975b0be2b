import { disputeWith } from '../../tests/support/cases';
import { ENGLISH_SIGNS } from '../../utils/numbers';
import { readRecovered } from './outcome';

test.each([
  ['won', ['0.01', '200'], ['0', '200.01']],
  ['lost', ['0', ''], ['0.01']],
  ['partial', ['0.01', '199.99'], ['0', '200']],
  ['withdrawn', ['0', '200'], ['200.01']],
])('of 200.00, %s may recover %j and not %j', (result, allowed, refused) => {
  const isRefused = (typed) => Boolean(readRecovered(typed, result, disputeWith(), ENGLISH_SIGNS).error);
  expect([...allowed, ...refused].filter(isRefused)).toEqual(refused);
});
