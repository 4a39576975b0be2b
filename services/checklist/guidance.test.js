import { PRODUCT_TYPES, REASONS } from '../../locales/en';
import { disputeWith } from '../../tests/support/cases';
import { RULES } from '../timeline/findings';
import timeline from '../timeline/starters.json';
import { acceptSituationsFor, briefingFor, defencesFor, questionsFor, templateFor } from './guidance';
import { COMMON, TEMPLATES } from './templates';

const KINDS = Object.keys(REASONS).flatMap((reasonCategory) =>
  Object.keys(PRODUCT_TYPES).map((productType) => disputeWith({ reasonCategory, productType })),
);
const keysOf = (items) => items.map(({ templateKey }) => templateKey);
const requiredKeys = (dispute) => keysOf(templateFor(dispute).filter(({ required }) => required));
const repeats = (keys) => keys.filter((key, index) => keys.indexOf(key) !== index);

describe.each(KINDS)('$reasonCategory, $productType', (dispute) => {
  const defences = defencesFor(dispute);
  const items = defences.flatMap(({ key }) => templateFor({ ...dispute, defences: [key] }));

  test('has a briefing, a short required list, and situations in which to accept', () => {
    const { claim, prove, mistakes } = briefingFor(dispute);
    expect([claim, prove, mistakes[0]].every((text) => text.length > 20)).toBe(true);
    expect(requiredKeys(dispute).length).toBeGreaterThanOrEqual(2);
    expect(requiredKeys(dispute).length).toBeLessThanOrEqual(6);
    expect(acceptSituationsFor(dispute)).not.toEqual([]);
  });

  test('has unique keys and whole guidance, and mentions shipping only for goods', () => {
    const labels = new Map(items.map(({ templateKey, label }) => [templateKey, label]));
    expect(repeats([...labels.values()])).toEqual([]);
    expect(repeats(defences.map(({ key }) => key))).toEqual([]);
    expect(
      items.filter((item) => ['label', 'hint', 'why', 'show', 'where'].some((part) => !item[part])),
    ).toEqual([]);
    const shipping = items.filter(({ label, show }) => /\bship|tracking|carrier/i.test(label + show));
    expect(dispute.productType === 'physical' ? [] : shipping).toEqual([]);
  });

  test('asks two to four questions, whatever the code', () => {
    for (const reasonCode of ['', '10.5', '13.4', '13.5', 'noncompliant']) {
      const keys = questionsFor({ ...dispute, reasonCode }).map(({ key }) => key);
      expect([reasonCode, keys.length >= 2 && keys.length <= 4, repeats(keys)]).toEqual([
        reasonCode,
        true,
        [],
      ]);
    }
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

const unknown = (names, known) => names.flat(2).filter((name) => name && !known.includes(name));
const named = (entries) => entries.map(({ key }) => key);

test.each(Object.keys(TEMPLATES))('the data of %s names only what exists', (reason) => {
  const [items, defences, questions] = ['items', 'defences', 'questions'].map((part) => [
    ...TEMPLATES[reason][part],
    ...COMMON[part],
  ]);
  const { acceptWhen } = TEMPLATES[reason];
  const sides = questions.flatMap(({ yes, no }) => [yes, no]);
  const all = (field) => [...questions, ...sides, ...defences, ...acceptWhen].map((entry) => entry[field]);
  expect(repeats(keysOf(TEMPLATES[reason].items))).toEqual([]);
  expect(repeats(named([...defences, ...acceptWhen]))).toEqual([]);
  expect(unknown(['requires', 'waives', 'proof'].map(all), keysOf(items))).toEqual([]);
  expect(unknown(['replaces', 'follows'].map(all), named(questions))).toEqual([]);
  expect(unknown(all('dates'), named(RULES))).toEqual([]);
  expect(
    unknown(['defence', 'next', 'unless'].map(all), named([...defences, ...acceptWhen, ...RULES])),
  ).toEqual([]);
  expect(sides.filter(({ points, because }) => points !== 0 && !because)).toEqual([]);
  expect(defences.filter(({ network, source }) => network && !source)).toEqual([]);
});

test('a question’s key has one meaning, so that an answer survives a change of reason only where it is the same', () => {
  const questions = [COMMON, ...Object.values(TEMPLATES)].flatMap((template) => template.questions);
  const keys = new Map(questions.map(({ key, text }) => [`${key} ${text}`, key]));
  expect(repeats([...keys.values()])).toEqual([]);
});

test('starters cite only items that exist', () => {
  const items = [COMMON, ...Object.values(TEMPLATES)].flatMap((template) => template.items);
  const cited = Object.values(timeline.starters).map(({ cites }) => cites);
  expect(unknown(cited, keysOf(items))).toEqual([]);
});

test('a full refund leaves only the receipt and its own proof required', () => {
  expect(requiredKeys(disputeWith({ defences: ['refunded'] }))).toEqual(['receipt', 'refund_proof']);
});
