import { TODAY } from '../../tests/support/cases';
import { measureWith, plannedWith, TILES } from '../../tests/support/measures';
import { markedUnavailable } from '../checklist/checklist';
import { forecastOf } from './forecast';
import { warningsOf } from './warnings';

const BOX = { x: 0, y: 0, width: 0.5, height: 0.5 };
const mark = (kind) => ({ id: kind, page: 1, kind, box: BOX });

function warningsFor(...scene) {
  const { dossier, plan, exhibits } = plannedWith(...scene);
  return warningsOf(dossier, plan, forecastOf(plan, exhibits), `${TODAY}T12:00`);
}

test('each warning leads to where it is mended', () => {
  const details = {
    dueDate: '2027-03-07',
    done: ['proof_of_shipment'],
    dates: { shipped: '2027-02-11', delivered: '2027-02-10' },
  };
  const warnings = warningsFor([], details, ({ items }) => (items[0] = markedUnavailable(items[0], 'Lost')));
  expect(Object.fromEntries(warnings.map(({ key, fix }) => [key, fix.to]))).toMatchObject({
    overdue: 'editor',
    open: 'checklist',
    unavailable: 'checklist',
    unproved: 'checklist',
    dates: 'timeline',
  });
});

test('small text, a blank file and what could not be drawn each name their exhibit and the way out', () => {
  const measures = [
    measureWith([TILES.phone, TILES.photo]),
    measureWith([TILES.desktop]),
    measureWith([{ ...TILES.page, isBlank: true }]),
    { ...measureWith([TILES.page]), remarks: [{ type: 'attachments', names: ['invoice.xml'] }] },
  ];
  const aboutFiles = warningsFor(measures).filter(({ fix }) => fix.to === 'evidenceFile');
  expect(aboutFiles.map(({ title, lines, fix }) => `${fix.evidenceId} ${title} ${lines}`)).toEqual([
    expect.stringMatching(/^f2 Exhibit C is blank Leave it out/),
    expect.stringMatching(/^f3 Not all of Exhibit D prints.*invoice\.xml/),
    expect.stringMatching(/^f1 Text in Exhibit B prints as small as 4\.9 pt.*Crop it/),
  ]);
});

test('small text in a site’s header alone is said to be only there', () => {
  const header = { ...TILES.desktop, aspect: 0.04, isBody: false };
  const { title, lines } = warningsFor([measureWith([header, TILES.page])]).find(
    ({ key }) => key === 'small',
  );
  expect(`${title} ${lines}`).toMatch(/^Text at the top or foot of Exhibit A prints.*Untick that part/);
});

test('text that is made small to meet the page limit is owned up to', () => {
  const titlesAt = (uploadLimit) =>
    warningsFor([measureWith(Array(8).fill({ ...TILES.receipt, printWidth: 315 }))], { uploadLimit }).map(
      ({ title }) => title,
    );
  expect(titlesAt('ebay')).toContain('To fit 5 pages, some text prints at 7.2 pt');
  expect(titlesAt('safe').join()).not.toContain(' pt');
});

const planWith = (details, fields) =>
  plannedWith([measureWith([TILES.page])], details, ({ evidence }) => Object.assign(evidence[0], fields))
    .plan;

test('a packet goes out of date when something printed changes, and not otherwise', () => {
  const { fingerprint } = planWith();
  const unprinted = { title: 'Other', winProbability: 99, customerNote: 'x', feeMinor: 1 };
  expect(planWith(unprinted, { fileName: 'x.png' }).fingerprint).toBe(fingerprint);
  for (const details of [
    { orderRef: '7' },
    { dates: { ordered: '2027-02-10' } },
    { done: ['receipt'] },
    { uploadLimit: 'ebay' },
  ])
    expect(planWith(details).fingerprint).not.toBe(fingerprint);
  for (const fields of [
    { rotation: 90 },
    { caption: 'Signed' },
    { marks: [mark('outline')] },
    { included: false },
  ])
    expect(planWith({}, fields).fingerprint).not.toBe(fingerprint);
});

test.each([
  [{ marks: [mark('outline')] }, ''],
  [{ marks: [mark('cover')] }, 'parts covered'],
  [{ leftOut: [{ page: 1, box: BOX }] }, 'excerpt'],
  [{ pageCount: 3, chosenPages: [1], marks: [mark('cover')] }, 'excerpt, parts covered'],
])('with %j the heading says “%s”', (fields, note) =>
  expect(planWith({}, fields).exhibits[0].note).toBe(note),
);
