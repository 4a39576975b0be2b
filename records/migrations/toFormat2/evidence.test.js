import { evidenceItem } from '../../evidenceItem';
import { upgradeEvidence } from './evidence';

// Four parts, each 1,120 pixels tall and overlapping the next by 120, of a picture 4,120 tall.
const PARTS = Array(4).fill({ width: 1000, height: 1120 });
const HEIGHT = 4120;

const stored = (fields) => ({
  id: 'f',
  caseId: 'a',
  mimeType: 'image/png',
  relativePath: 'a/f.png',
  byteSize: 9,
  fileName: 'chat.png',
  caption: '',
  included: true,
  sortIndex: 0,
  addedAt: '2027-03-08T12:00:00.000Z',
  rotation: 0,
  look: 'screenshot',
  chosenPages: null,
  omittedParts: [],
  prepared: { stem: 'a/1', parts: PARTS },
  ...fields,
});

const upgrade = (fields, checklist) =>
  evidenceItem.create(upgradeEvidence([stored(fields)], { checklist })[0]);
const pixels = (start, length) => [start, start + length].map((share) => Math.round(share * HEIGHT));

test.each([
  [[], []],
  [[0], [[0, 1000]]],
  [[2, 1], [[1120, 3000]]],
  [
    [3, 0],
    [
      [0, 1000],
      [3120, HEIGHT],
    ],
  ],
  [[0, 1, 2, 3], [[0, HEIGHT]]],
])('with parts %j left out, what no kept part showed stays out', (omittedParts, rows) => {
  expect(upgrade({ omittedParts }).leftOut.map(({ box }) => pixels(box.y, box.height))).toEqual(rows);
});

test('parts of a turned picture are placed on the original', () => {
  const [{ box }] = upgrade({ omittedParts: [0], rotation: 90 }).leftOut;
  expect([pixels(box.x, box.width), box.y, box.height]).toEqual([[0, 1000], 0, 1]);
});

test('a PDF keeps its pages and its turn', () => {
  const choices = { chosenPages: [1, 3], rotation: 180 };
  const prepared = { stem: 'a/1', parts: [{}], pages: [1, 3], pageCount: 5 };
  expect(upgrade({ ...choices, mimeType: 'application/pdf', look: undefined, prepared })).toMatchObject({
    ...choices,
    pageCount: 5,
    leftOut: [],
  });
});

test('a look that was only guessed from the type is judged afresh', () => {
  const looks = [{}, { look: 'page' }, { look: 'object' }, { look: 'object', mimeType: 'image/jpeg' }];
  expect(looks.map((fields) => upgrade(fields).look)).toEqual([null, 'page', 'object', null]);
});

test('captions that were labels go, and the bank’s own claim leaves the packet', () => {
  const checklist = [{ templateKey: '', label: 'Ask my cousin', evidenceIds: [] }];
  expect(upgrade({ caption: 'Ask my cousin' }, checklist)).toMatchObject({ caption: '', included: true });
  expect(upgrade({ caption: 'The reply' }, checklist).caption).toBe('The reply');
  expect(upgrade({}, [{ templateKey: 'claim_details', evidenceIds: ['f'] }]).included).toBe(false);
});
