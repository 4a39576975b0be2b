import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import {
  EVENT_KINDS,
  PACKET_SECTIONS,
  PRODUCT_TYPES,
  REASONS,
  RESULTS,
  ROOT_CAUSES,
  STATUSES,
} from '../locales/en';
import { disputeWith } from '../tests/support/cases';
import { RECORD_TYPES } from '.';
import { caseRecord, PRODUCT_TYPE_KEYS, REASON_KEYS, SECTION_KEYS, STATUS_KEYS } from './case';
import { path } from './fields';
import { RESULT_KEYS, ROOT_CAUSE_KEYS } from './outcome';
import { EVENT_KIND_KEYS } from './timelineEvent';

test('every choice has its wording, in the same order', () => {
  const wording = [REASONS, PRODUCT_TYPES, STATUSES, PACKET_SECTIONS, RESULTS, ROOT_CAUSES, EVENT_KINDS];
  expect(wording.map(Object.keys)).toEqual([
    REASON_KEYS,
    PRODUCT_TYPE_KEYS,
    STATUS_KEYS,
    SECTION_KEYS,
    RESULT_KEYS,
    ROOT_CAUSE_KEYS,
    EVENT_KIND_KEYS,
  ]);
});

test('a stored case that lacks an optional field gets its default, and one that lacks a required field is refused', () => {
  const { omittedSections, ...stored } = disputeWith();
  expect(caseRecord.read(stored)).toEqual({ ...stored, omittedSections: [] });
  expect(caseRecord.read({ ...stored, amountMinor: undefined })).toBeUndefined();
});

test.each([
  { status: 'closed' },
  { isRealCase: false },
  { typo: 1 },
  { id: 'other' },
  { amountMinor: 1.5 },
  { amountMinor: '12' },
  { currency: 'XXY' },
  { reasonCategory: 'constructor' },
  { dueDate: '17 March' },
  { title: undefined },
])('an edit of %j is refused', (changes) =>
  expect(() => caseRecord.allow(changes)).toThrow(Object.keys(changes)[0]),
);

test.each(['../a.pdf', 'a/../b.pdf', 'a/..', '/a/b.pdf', 'a/b/c.pdf', 'a\\b.pdf', 'a.pdf'])(
  '%s is no stored path',
  (text) => expect(path().accepts(text)).toBe(false),
);

test('whatever JSON is stored, reading gives a record that can be saved again, or nothing', () => {
  const sound = disputeWith();
  const spoiled = fc
    .tuple(fc.constantFrom(...Object.keys(sound), 'typo'), fc.jsonValue())
    .map(([name, value]) => ({ ...sound, [name]: value }));
  fc.assert(
    fc.property(fc.oneof(spoiled, fc.jsonValue()), (stored) => {
      for (const type of Object.values(RECORD_TYPES)) {
        const record = type.read(stored);
        if (record) expect(() => type.check(record)).not.toThrow();
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the manual lists exactly the fields of each record', () => {
  const rows = readFileSync('docs/records.md', 'utf8').split(/^\| `/m).slice(1);
  const listed = rows.map((row) => [
    /^\w+/.exec(row)[0],
    row
      .split('\n\n')[0]
      .match(/(?<= `)\w+(?=`)/g)
      .sort(),
  ]);
  const declared = Object.entries(RECORD_TYPES).map(([type, { fields }]) => [
    type,
    Object.keys(fields).sort(),
  ]);
  expect(Object.fromEntries(listed)).toEqual(Object.fromEntries(declared));
});
