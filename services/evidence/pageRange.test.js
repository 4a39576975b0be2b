import * as fc from 'fast-check';
import { formatPageRange, readPageRange } from './pageRange';

test.each(['1-3, 7', '7 1–3', 'pages 1 to 3 and 7', '1,2,3,7,7', '１-３、７'])(
  '%j is pages 1, 2, 3 and 7',
  (typed) => expect(readPageRange(typed, 9)).toEqual({ value: [1, 2, 3, 7] }),
);

test.each([
  ['0-2', 'This PDF has 9 pages.'],
  ['8-10', 'This PDF has 9 pages.'],
  ['3-1', '3-1 runs backwards.'],
  ['first', 'Type page numbers, such as 1-3, 7.'],
])('%j is refused', (typed, error) => expect(readPageRange(typed, 9)).toEqual({ error }));

test('any choice of pages reads back as itself', () => {
  const property = fc.property(fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9], { minLength: 1 }), (pages) => {
    expect(readPageRange(formatPageRange(pages), 9)).toEqual({ value: pages });
  });
  fc.assert(property, { seed: 1 });
  expect(formatPageRange([1, 2, 3, 7])).toBe('1-3, 7');
});
