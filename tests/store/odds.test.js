import { readFileSync } from 'node:fs';
import { upgradeChecklist, upgradeDecision } from '../../records/migrations/toFormat2/decision';
import { figuresOf } from '../../services/decision/figures';
import { resetPhone } from '../phone/phone';
import { eventOf } from '../support/cases';
import { paper } from '../support/makeFiles.mjs';
import { addFiles, installFixture, openStore, storeWithCase } from './openStore';

const oddsIn = (store) => store.read.cases()[0].winProbability;
const itemIn = (store, key) =>
  store.read.dossier('a').items.find(({ templateKey }) => templateKey === key).id;

test('the stored odds follow whichever action changes the case', async () => {
  const store = await storeWithCase();
  const { actions } = store;
  const steps = [
    () => actions.saveEvent('a', 'event', eventOf('delivered', '2027-02-20')),
    () => actions.deleteEvent('a', 'event'),
    async () => addFiles(store, [await paper('Scan')], 'a', itemIn(store, 'proof_of_delivery')),
    () => actions.answerQuestion('a', 'drop_off', 'yes'),
    () => actions.deleteEvidence('a', store.read.dossier('a').evidence[0].id),
    () => actions.markItemUnavailable('a', itemIn(store, 'proof_of_delivery'), 'Untracked'),
    () => actions.editCase('a', { reasonCategory: 'duplicate' }),
  ];
  const odds = [];
  for (const step of steps) {
    await step();
    odds.push(oddsIn(store));
  }
  expect(odds).toEqual([45, 35, 45, 50, 40, 15, 40]);
  await actions.retrySave();
  expect(oddsIn(await openStore())).toBe(40);
});

test('they stop at the merchant’s own figure until that is given up, and once the response is sent', async () => {
  const store = await storeWithCase();
  const { actions } = store;
  actions.setDecisionInput('a', 'winProbability', 70);
  actions.answerQuestion('a', 'tracked', 'yes');
  expect(oddsIn(store)).toBe(70);
  actions.followOdds('a');
  expect(oddsIn(store)).toBe(45);
  actions.moveCase('a', 'fighting');
  actions.moveCase('a', 'submitted');
  actions.answerQuestion('a', 'tracked', 'no');
  expect(oddsIn(store)).toBe(45);
});

test('a format 1 case keeps its figures through the upgrade and through later work', async () => {
  const fixture = JSON.parse(readFileSync('tests/fixtures/format-1.json', 'utf8'));
  const before = Object.entries(fixture.records)
    .filter(([key]) => key.startsWith('case/'))
    .map(([, text]) => JSON.parse(text));
  await resetPhone();
  await installFixture(fixture);
  const { actions, read } = await openStore();
  expect(before.length).toBeGreaterThan(0);
  for (const old of before) {
    actions.chooseDefence(old.id, 'withdrawn', true);
    expect(figuresOf(read.dossier(old.id).dispute)).toEqual(figuresOf(old));
  }
});

test('format 1 choices keep their meaning, and work from another reason is set aside', () => {
  const old = {
    productType: 'service',
    defences: ['matched'],
    acceptSituations: ['no_consent', 'no_reminder'],
  };
  expect(upgradeDecision(old)).toMatchObject({
    defences: ['as_agreed'],
    acceptSituations: ['no_reminder'],
    answers: { consented: 'no' },
  });
  const items = ['fraud', 'duplicate', ''].map((reason) => ({ reason }));
  const kept = upgradeChecklist(items, { case: { reasonCategory: 'fraud' } });
  expect(kept.map(({ isAside }) => isAside)).toEqual([false, true, false]);
});
