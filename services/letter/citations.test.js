import * as fc from 'fast-check';

import { upgradeStatement } from '../../records/migrations/toFormat2/statement';
import { fileWith } from '../../tests/support/evidence';
import {
  caseWith,
  CONTEXT,
  DINNER_SET,
  edited,
  printedText,
  shownText,
  withDetails,
} from '../../tests/support/letters';
import { unlinked } from '../checklist/checklist';
import { lettersOf, movedTo } from '../evidence/ordering';
import { citedIn, relettered, REMOVED } from './citations';
import { readStatement } from './editing';
import { letterOf } from './letter';
import { argumentOrder } from './order';
import { citedEvents } from './timeline';
import { editNotes } from './warnings';

const files = (...ids) => ids.map((id) => fileWith({ id }));
const moved = (dossier, id, index) => ({ ...dossier, evidence: movedTo(dossier.evidence, id, index) });
const included = (dossier, id, isIncluded) => ({
  ...dossier,
  evidence: dossier.evidence.map((file) => (file.id === id ? { ...file, included: isIncluded } : file)),
});
const deleted = (dossier, id) => ({
  ...dossier,
  evidence: dossier.evidence.filter((file) => file.id !== id),
  items: dossier.items.map((item) => unlinked(item, id)),
});
const noteKeys = (dossier) => editNotes(letterOf(dossier, CONTEXT)).map(({ key }) => key);

test.each([
  ['See Exhibit A.', 'See Exhibit D.'],
  ['see exhibit b, which is signed', 'see Exhibit C, which is signed'],
  ['(Ex. A)', '(Exhibit D)'],
  ['Exhibits A, B & D agree', 'Exhibits A, C and D agree'],
  ['Exhibits A-C', 'Exhibits B to D'],
  ['Exhibit A and I think that is enough', 'Exhibit D and I think that is enough'],
  ['Exhibit B - A photo of it', 'Exhibit C - A photo of it'],
  ['Exhibit A’s last line', 'Exhibit D’s last line'],
  [
    'The logs exhibit a pattern, as the exhibit I sent does',
    'The logs exhibit a pattern, as the exhibit I sent does',
  ],
  [
    'The exhibits are attached, each exhibit as it came',
    'The exhibits are attached, each exhibit as it came',
  ],
  ['It says “as listed in Exhibit A” there', 'It says “as listed in Exhibit A” there'],
])('typed by hand, “%s” follows its files', (typed, expected) => {
  expect(relettered(typed, ['a', 'b', 'c', 'd'], files('d', 'c', 'b', 'a'))).toBe(expected);
});

test('a date cites a file only where it was read or linked', () => {
  const { tracking } = DINNER_SET.files;
  const dossier = caseWith({ ...DINNER_SET, files: { tracking: { ...tracking, reads: ['2027-02-08'] } } });
  expect(shownText(dossier)).toContain('8 February 2027 (Exhibit A)');
  expect(shownText(dossier)).toContain('on 2 February 2027. Its');
  expect(citedEvents(dossier).map(({ exhibits }) => exhibits)).toEqual(['', '', 'Exhibit A', '']);

  dossier.events[1].evidenceIds = ['tracking'];
  expect(shownText(dossier)).toContain('2 February 2027 (Exhibit A)');
});

test('adding “Thank you.” leaves every paragraph following the case', () => {
  const thanked = edited(caseWith(DINNER_SET), (text) =>
    text.replace('returned to us.', 'returned to us. Thank you.'),
  );
  const later = (dossier) => withDetails(moved(dossier, 'thread', 0), { amountMinor: 10_000 });
  expect(shownText(later(thanked))).toBe(
    shownText(later(caseWith(DINNER_SET))).replace('returned to us.', 'returned to us. Thank you.'),
  );
  expect(edited(thanked, (text) => text.replace(' Thank you.', '')).dispute.statement).toBeNull();
});

test('an edited paragraph keeps its words and its file, and says when the case has moved on', () => {
  const dossier = edited(caseWith(DINNER_SET), (text) =>
    text.replace('delivered the order', 'handed it over'),
  );
  const later = withDetails(moved(dossier, 'tracking', 0), { trackingNumber: '1Z999' });
  expect(shownText(later)).toContain('UPS handed it over on 8 February 2027 (Exhibit A)');
  expect(shownText(later)).toContain('tracking number is 1Z999');
  expect(noteKeys(later)).toEqual([]);
  expect(noteKeys(withDetails(later, { carrier: 'DHL' }))).toEqual(['redrafted']);
});

test('a deleted paragraph stays out, and a new point still comes in', () => {
  const { door, ...others } = DINNER_SET.files;
  const before = edited(caseWith({ ...DINNER_SET, files: others }), (text) =>
    text.replace(/\d\. We shipped.*\n\n/, ''),
  );
  const text = shownText(withDetails(caseWith(DINNER_SET), { statement: before.dispute.statement }));
  expect(text).not.toContain('We shipped');
  expect(text).toContain('4. The carrier recorded where it left the parcel.');
});

test('a removed file’s citation shows in place through a save, is not printed, and returns with the file', () => {
  const dossier = edited(caseWith(DINNER_SET), (text) => `${text}\n\nThat is their own door (Exhibit C).`);
  const saved = edited(included(dossier, 'door', false), (text) => text.replace('own door', 'front door'));
  expect(shownText(saved)).toContain(`front door (${REMOVED}).`);
  expect(noteKeys(saved)).toEqual(['removed']);
  expect(printedText(saved)).toMatch(/That is their front door\.$/);
  expect(shownText(moved(included(saved, 'door', true), 'door', 0))).toContain('front door (Exhibit A).');
});

test('a letter that no exhibit has is refused', () => {
  const dossier = caseWith(DINNER_SET);
  expect(readStatement('See Exhibits A and F.', letterOf(dossier, CONTEXT), dossier.evidence)).toEqual({
    error: 'The packet has no Exhibit F. Check the letters.',
  });
});

test('a statement from format 1 keeps its words, and its letters follow their files', () => {
  const text = 'It came (Exhibit B).\nTruly.\n\n3. See Exhibits A and C.';
  const statement = upgradeStatement({ text, exhibitIds: ['order', 'tracking', 'door', 'thread'] });
  const dossier = withDetails(caseWith(DINNER_SET), { statement });
  expect(shownText(dossier)).toBe(text);
  expect(shownText(edited(dossier, (same) => same))).toBe(text);
  expect(shownText(deleted(dossier, 'order'))).toBe(
    `It came (Exhibit A).\nTruly.\n\n3. See Exhibit B and ${REMOVED}.`,
  );
  expect(upgradeStatement(null)).toBeNull();
});

test('the exhibits can be put in the order of the argument, once', () => {
  const dossier = caseWith(DINNER_SET);
  const order = argumentOrder(letterOf(dossier, CONTEXT), dossier.evidence);
  expect(order).toEqual(['thread', 'tracking', 'order', 'door']);
  const sorted = order.reduce(moved, dossier);
  expect(argumentOrder(letterOf(sorted, CONTEXT), sorted.evidence)).toBeNull();
});

test('after any adds, moves, omissions, deletions and edits, each citation names the file that it was made for', () => {
  const paragraphs = (dossier, change) => edited(dossier, (text) => change(text.split('\n\n')).join('\n\n'));
  const changeAt = (list, at, change) =>
    list.map((text, index) => (index === at % list.length ? change(text) : text));
  const steps = {
    add: (dossier, file, at, turn) =>
      moved(
        { ...dossier, evidence: [...dossier.evidence, fileWith({ id: `new${turn}` })] },
        `new${turn}`,
        at,
      ),
    move: (dossier, { id }, at) => moved(dossier, id, at),
    omit: (dossier, file) => included(dossier, file.id, !file.included),
    remove: (dossier, { id }) => (dossier.evidence.length > 1 ? deleted(dossier, id) : dossier),
    reword: (dossier, file, at) =>
      paragraphs(dossier, (all) => changeAt(all, at, (text) => text.replace(/^(\d\. )?/, '$1Indeed: '))),
    cite(dossier, { id }, at, turn) {
      const letter = lettersOf(dossier.evidence).get(id);
      const sentence = `Exhibit ${letter} shows <${id}>.`;
      if (!letter) return dossier;
      return paragraphs(dossier, (all) =>
        turn % 2 ? [...all, sentence] : changeAt(all, at, (text) => `${text} ${sentence}`),
      );
    },
  };
  // Each file's line names the file, so that a sentence about it can be told from any other.
  const start = caseWith({
    ...DINNER_SET,
    files: Object.fromEntries(
      Object.entries(DINNER_SET.files).map(([id, { proves }]) => [id, { proves, caption: `shows <${id}>` }]),
    ),
  });
  const series = fc.array(fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(9), fc.nat(9)), {
    minLength: 6,
    maxLength: 14,
  });
  let checked = 0;
  fc.assert(
    fc.property(series, (taken) => {
      const dossier = taken.reduce(
        (current, [name, which, at], turn) =>
          steps[name](current, current.evidence[which % current.evidence.length], at, turn),
        start,
      );
      const ids = [...lettersOf(dossier.evidence).keys()];
      const text = shownText(dossier);
      const claims = [...text.matchAll(/(Exhibit \w+|\[removed exhibit\]) shows <(\w+)>/g)];
      expect(claims).toHaveLength(text.split('<').length - 1);
      for (const [, citation, id] of claims) {
        if (citation !== REMOVED) expect(citedIn(citation, ids)).toEqual([[id]]);
        checked += 1;
      }
    }),
    { seed: 14, numRuns: 120 },
  );
  expect(checked).toBeGreaterThan(300);
});
