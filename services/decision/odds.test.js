import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { PRODUCT_TYPE_KEYS, REASON_KEYS } from '../../records/case';
import { dossierWith, eventOf, TODAY } from '../../tests/support/cases';
import { replaceById } from '../../utils/lists';
import { fitChecklist, linked, markedUnavailable, ticked } from '../checklist/checklist';
import { questionsFor } from '../checklist/guidance';
import { conflictsOf } from '../letter/conflicts';
import { startersFor } from '../timeline/events';
import { findingsOf } from '../timeline/findings';
import { answersOf, worthAsking } from './answers';
import { assess } from './assessment';
import { laidOut, withAnswer, withDefence, withSituation } from './choices';
import { oddsOf, withFollowedOdds } from './odds';
import ODDS from './odds.json';

const SIGNS = { decimal: '.', group: ',' };
const KINDS = REASON_KEYS.flatMap((reasonCategory) =>
  PRODUCT_TYPE_KEYS.map((productType) => ({ reasonCategory, productType })),
);
const CODES = {
  fraud: ['10.4', '4837', '10.5'],
  not_as_described: ['13.3', '13.4', '13.5'],
  other: ['C028'],
};
const DAYS = ['2026-10-01', '2027-02-01', '2027-02-10', '2027-02-25', '2027-03-01', '2027-03-07'];

const percentOf = (dossier) => oddsOf(dossier, TODAY).percent;
const pick = (list, n) => list[n % list.length];
const asked = (dossier) => worthAsking(answersOf(dossier, TODAY));
const refitted = (dossier, dispute) => ({
  ...dossier,
  dispute,
  items: fitChecklist(dossier.items, dispute, randomUUID),
});
const answering = (dossier, { key }, answer) => refitted(dossier, withAnswer(dossier.dispute, key, answer));
const working = (dossier, { id }, work) =>
  refitted({ ...dossier, items: replaceById(dossier.items, id, work) }, dossier.dispute);
const dating = (dossier, { key }, day) => ({ ...dossier, events: [...dossier.events, eventOf(key, day)] });

// What a merchant can do, each steered by two numbers.
const MOVES = [
  (dossier, n, m) =>
    answering(dossier, pick(questionsFor(dossier.dispute), n), pick(['yes', 'no', 'unsure'], m)),
  (dossier, n) => working(dossier, pick(dossier.items, n), (item) => ticked(item, item.state !== 'done')),
  (dossier, n) => working(dossier, pick(dossier.items, n), (item) => markedUnavailable(item, 'Lost')),
  (dossier, n, m) => {
    const starters = startersFor(dossier.dispute, dossier.events);
    return starters.length ? dating(dossier, pick(starters, n), pick(DAYS, m)) : dossier;
  },
  (dossier, n) => {
    const { chosen, others, asked: questions } = laidOut(dossier.dispute, answersOf(dossier, TODAY));
    const choice = pick([...chosen, ...others, ...questions.flatMap(({ followUps }) => followUps)], n);
    const choose = choice.isDefence ? withDefence : withSituation;
    return refitted(dossier, choose(dossier.dispute, choice.key, !choice.isChosen));
  },
];

const casesOf = (kind) =>
  fc
    .tuple(
      fc.constantFrom('', '', ...(CODES[kind.reasonCategory] ?? [])),
      fc.constantFrom(0, 0, 4000),
      fc.array(fc.tuple(fc.constantFrom(...MOVES), fc.nat(99), fc.nat(99)), { maxLength: 10 }),
    )
    .map(([reasonCode, refundedMinor, moves]) =>
      moves.reduce(
        (dossier, [move, n, m]) => move(dossier, n, m),
        dossierWith({ ...kind, reasonCode, refundedMinor }),
      ),
    );

// Raise it with RUNS=200 after changing a weight.
const RUNS = Number(process.env.RUNS ?? 10);
const forCasesOf = (kind, check) => fc.assert(fc.property(casesOf(kind), check), { seed: 1, numRuns: RUNS });

/** Named, so that a failure says which step moved the odds the wrong way. */
const movesOf = (dossier, steps) => {
  const before = percentOf(dossier);
  return steps.map(([name, after]) => ({ name, by: percentOf(after) - before }));
};

/** Dates that add only helping findings, and contradict nothing that the merchant said. */
function helpingDates(dossier) {
  const found = ({ dispute, events, items }) => findingsOf(dispute, events, TODAY, items);
  const before = found(dossier);
  const isHelped = (after) => {
    const added = found(after).filter(({ key }) => !before.some((finding) => finding.key === key));
    const isGood = added.length > 0 && added.every(({ effect }) => effect === 'helps');
    return isGood && !conflictsOf(after, TODAY).length;
  };
  return startersFor(dossier.dispute, dossier.events)
    .flatMap((starter) =>
      DAYS.slice(1).map((day) => [`${starter.key} ${day}`, dating(dossier, starter, day)]),
    )
    .filter(([, after]) => isHelped(after));
}

describe.each(KINDS)('$reasonCategory, $productType', (kind) => {
  const { start, low, high } = ODDS[kind.reasonCategory];

  test('starts at the default, and the questions alone span the range', () => {
    const fresh = dossierWith(kind);
    const questions = questionsFor(fresh.dispute).filter(({ yes }) => yes.defence !== 'refunded');
    const all = (answer) =>
      percentOf(questions.reduce((dossier, question) => answering(dossier, question, answer), fresh));
    expect([percentOf(fresh), all('unsure')]).toEqual([start, start]);
    expect(all('no')).toBeLessThanOrEqual(low);
    expect(all('yes')).toBeGreaterThanOrEqual(Math.min(high, start + 15));
    for (const question of questions)
      expect(percentOf(answering(fresh, question, 'yes'))).toBeGreaterThan(start);
  });

  test('a Yes, a tick, a file or a helping date never lowers the odds, and a No never raises them', () => {
    forCasesOf(kind, (dossier) => {
      // A Yes to a question that a defence has replaced takes that defence back, which is a new story.
      const open = asked(dossier).filter(({ isReplaced }) => !isReplaced);
      const answers = (entries, answer) =>
        entries.map(({ question }) => [`${answer} ${question.key}`, answering(dossier, question, answer)]);
      const work = (name, change) =>
        dossier.items.map((item) => [`${name} ${item.templateKey}`, working(dossier, item, change)]);
      const good = [
        ...answers(open, 'yes'),
        ...work('tick', (item) => ticked(item, true)),
        ...work('file', (item) => linked(item, 'file')),
        ...helpingDates(dossier),
      ];
      const bad = [
        ...answers(asked(dossier), 'no'),
        ...work('lose', (item) => markedUnavailable(item, 'Lost')),
      ];
      expect(movesOf(dossier, good).filter(({ by }) => by < 0)).toEqual([]);
      expect(movesOf(dossier, bad).filter(({ by }) => by > 0)).toEqual([]);
    });
  });

  test('the merchant’s figure and a submitted case’s stay, and an obstacle is never green', () => {
    forCasesOf(kind, (dossier) => {
      const having = (changes) => ({ ...dossier, dispute: { ...dossier.dispute, ...changes } });
      const own = { winProbability: 99, setByMerchant: ['winProbability'] };
      expect(withFollowedOdds(dossier, TODAY).winProbability).toBe(percentOf(dossier));
      for (const kept of [own, { winProbability: 99, status: 'submitted' }])
        expect(withFollowedOdds(having(kept), TODAY).winProbability).toBe(99);
      for (const changes of [{}, { dueDate: '2027-03-07' }, { laborRateMinor: 0, asksForRate: true }]) {
        const { obstacle, tone, figures, odds } = assess(having({ ...own, ...changes }), TODAY, SIGNS);
        if (Object.keys(changes).length || odds.against.length) expect(obstacle).not.toBeNull();
        expect([figures.verdict, tone === 'good']).toEqual(['fight', !obstacle]);
      }
    });
  });
});
