import { range } from '../../utils/lists';
import { withError } from './errorLog';

const AT = '2027-03-08T12:00:00.000Z';
const entryFor = (error) => withError([], error, 'CaseDetail', AT)[0];

test('an entry has the kind and the place in the code, and none of the words', () => {
  const error = new TypeError('Cannot read "Walnut organizer"\n    at Walnut (walnut@shop.example:4242:42)');
  error.name = 'Walnut';
  error.stack = `Walnut: ${error.message}\n    at figuresOf (address at /data/walnut/index.bundle:1:5012)\nrender@index.js:3:14`;
  expect(entryFor(error)).toEqual({
    at: AT,
    screen: 'CaseDetail',
    kind: 'TypeError',
    frames: ['figuresOf 1:5012', 'render 3:14'],
  });
  for (const thrown of ['Walnut', { message: 'Walnut', stack: 'Walnut@x:1:1' }, null])
    expect(JSON.stringify(entryFor(thrown))).not.toMatch(/walnut/i);
});

test('only the latest twenty are kept', () => {
  const log = range(25).reduce((earlier, index) => withError(earlier, new Error(), `${index}`, AT), []);
  expect(log.map(({ screen }) => Number(screen))).toEqual(range(25).slice(5));
});
