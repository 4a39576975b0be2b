import { PRODUCT_TYPES, REASONS } from '../../locales/en';
import { disputeWith } from '../../tests/support/cases';
import ODDS from '../decision/odds.json';
import { RULES } from '../timeline/findings';
import timeline from '../timeline/starters.json';
import common from './common.json';
import { acceptSituationsFor, briefingFor, defencesFor, templateFor } from './guidance';
import templates from './templates.json';

const KINDS = Object.keys(REASONS).flatMap((reasonCategory) =>
  Object.keys(PRODUCT_TYPES).map((productType) => disputeWith({ reasonCategory, productType })),
);
const keysOf = (items) => items.map(({ templateKey }) => templateKey);
const requiredKeys = (dispute) => keysOf(templateFor(dispute).filter(({ required }) => required));
const repeats = (keys) => keys.filter((key, index) => keys.indexOf(key) !== index);

describe.each(KINDS)('$reasonCategory, $productType', (dispute) => {
  const defences = defencesFor(dispute);
  const items = templateFor({ ...dispute, defences: defences.map(({ key }) => key) });

  test('has a briefing, a short required list, and situations in which to accept', () => {
    const { claim, prove, mistakes } = briefingFor(dispute);
    expect([claim, prove, mistakes[0]].every((text) => text.length > 20)).toBe(true);
    expect(requiredKeys(dispute).length).toBeGreaterThanOrEqual(2);
    expect(requiredKeys(dispute).length).toBeLessThanOrEqual(6);
    expect(acceptSituationsFor(dispute)).not.toEqual([]);
  });

  test('has unique keys and whole guidance, and mentions shipping only for goods', () => {
    expect(repeats([...keysOf(items), ...items.map(({ label }) => label)])).toEqual([]);
    expect(repeats(defences.map(({ key }) => key))).toEqual([]);
    expect(
      items.filter((item) => ['label', 'hint', 'why', 'show', 'where'].some((part) => !item[part])),
    ).toEqual([]);
    const shipping = items.filter(({ label, show }) => /\bship|tracking|carrier/i.test(label + show));
    expect(dispute.productType === 'physical' ? [] : shipping).toEqual([]);
  });

  test('lets every defence require an item that its sentence can cite', () => {
    expect(defences.map(({ key }) => key)).toEqual(expect.arrayContaining(['refunded', 'withdrawn']));
    for (const { key, requires } of defences) {
      const cited = requiredKeys({ ...dispute, defences: [key] }).filter((item) => requires.includes(item));
      expect([key, cited.length > 0]).toEqual([key, true]);
    }
  });
});

test('no two of the 21 checklists are the same', () => {
  expect(repeats(KINDS.map((dispute) => keysOf(templateFor(dispute)).join()))).toEqual([]);
});

test('defences, odds and starters name only items and findings that exist', () => {
  const unknown = (names, known) => names.filter((name) => name && !known.includes(name));
  for (const [reason, { items, defences }] of Object.entries(templates)) {
    const named = [...defences, ...ODDS[reason].strong].flatMap((rule) =>
      [rule.requires, rule.waives, rule.needs].flat(),
    );
    expect(repeats(keysOf(items))).toEqual([]);
    expect(unknown(named, keysOf([...items, ...common.items]))).toEqual([]);
    expect(
      unknown(
        ODDS[reason].strong.map(({ finding }) => finding),
        RULES.map(({ key }) => key),
      ),
    ).toEqual([]);
  }
  const allKeys = keysOf([common, ...Object.values(templates)].flatMap(({ items }) => items));
  expect(
    unknown(
      Object.values(timeline.starters).flatMap(({ cites }) => cites),
      allKeys,
    ),
  ).toEqual([]);
});

test('a full refund leaves only the receipt and its own proof required', () => {
  expect(requiredKeys(disputeWith({ defences: ['refunded'] }))).toEqual(['receipt', 'refund_proof']);
});
