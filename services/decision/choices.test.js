import { dossierWith, TODAY } from '../../tests/support/cases';
import { linked } from '../checklist/checklist';
import { chosenDefences } from '../checklist/guidance';
import { forNextCharge } from '../checklist/nextCharge';
import { answersOf, arguedDefences } from './answers';
import { laidOut, withAnswer, withDefence, withShare, withSituation } from './choices';

const keysOf = (entries) => entries.map(({ key }) => key);
const dossier = dossierWith();
const layoutOf = (dispute) => laidOut(dispute, answersOf({ ...dossier, dispute }, TODAY));
const shown = (dispute) =>
  layoutOf(dispute).asked.map(({ question, answer, followUps }) => [
    question.key,
    answer,
    ...keysOf(followUps),
  ]);

test('a Yes and its defence come and go together', () => {
  const delivered = withAnswer(dossier.dispute, 'tracked', 'yes');
  expect(keysOf(chosenDefences(delivered))).toEqual(['delivered']);
  expect(withDefence(dossier.dispute, 'delivered', true)).toEqual(delivered);
  expect(withDefence(delivered, 'delivered', false)).toEqual(dossier.dispute);
  expect(
    chosenDefences(withAnswer({ ...dossier.dispute, defences: ['delivered'] }, 'tracked', 'no')),
  ).toEqual([]);
});

test('one answer leaves the others alone', () => {
  const dispute = withAnswer(withAnswer(dossier.dispute, 'right_address', 'yes'), 'drop_off', 'no');
  expect(dispute.answers).toEqual({ right_address: 'yes', drop_off: 'no' });
});

test('a No offers what may explain it, folds to the one chosen, and drops the questions that followed it', () => {
  const undelivered = withAnswer(dossier.dispute, 'tracked', 'no');
  expect(shown(undelivered)[0]).toEqual(expect.arrayContaining(['picked_up', 'customs', 'never_sent']));
  expect(keysOf(layoutOf(undelivered).others)).not.toContain('picked_up');
  expect(shown(withDefence(undelivered, 'picked_up', true))).toEqual([
    ['tracked', 'no', 'picked_up'],
    ['acknowledged', undefined],
  ]);
});

test('a Yes takes the answers that it rules out off the list', () => {
  const others = keysOf(layoutOf(withAnswer(dossier.dispute, 'tracked', 'yes')).others);
  expect(['customs', 'lost', 'partly', 'late_kept'].filter((key) => others.includes(key))).toEqual([
    'partly',
    'late_kept',
  ]);
});

test('a change of mind takes back the story that it contradicts', () => {
  const lost = withSituation(withAnswer(dossier.dispute, 'tracked', 'no'), 'lost', true);
  const delivered = withAnswer(withDefence(lost, 'customs', true), 'tracked', 'yes');
  expect([keysOf(chosenDefences(delivered)), delivered.acceptSituations]).toEqual([['delivered'], []]);
  expect(keysOf(chosenDefences(withDefence(delivered, 'picked_up', true)))).toEqual(['picked_up']);
});

test('a refund is either full or partial, and its amount goes with it', () => {
  const part = withShare(dossier.dispute, 'part_refunded', 2000);
  const refunds = (dispute) => [keysOf(chosenDefences(dispute)), dispute.refundedMinor];
  expect(refunds(part)).toEqual([['part_refunded'], 2000]);
  expect(refunds(withShare(part, 'part_refunded', 0))).toEqual([['part_refunded'], 0]);
  expect(refunds(withDefence(part, 'refunded', true))).toEqual([['refunded'], 0]);
  expect(refunds(withDefence(part, 'part_refunded', false))).toEqual([[], 0]);
  expect(refunds({ ...part, refundedMinor: part.amountMinor })[0]).toEqual(['refunded']);
});

test('a tick or a date answers its question and argues its defence, unless the merchant says otherwise', () => {
  const argued = (details) => keysOf(arguedDefences(dossierWith(details), TODAY));
  expect(argued({ done: ['proof_of_delivery'] })).toEqual(['delivered']);
  expect(argued({ dates: { delivered: '2027-02-20' } })).toEqual(['delivered']);
  expect(argued({ done: ['proof_of_delivery'], answers: { tracked: 'unsure' } })).toEqual([]);
  expect(argued({ dates: { delivered: '2027-02-20' }, defences: ['partly'] })).toEqual(['partly']);
});

test('consent and terms hold for the next charge; its receipt, use and refund do not', () => {
  const { answers, defences, items } = forNextCharge(
    dossierWith({
      reasonCategory: 'subscription_canceled',
      productType: 'digital',
      answers: { consented: 'yes', charged_first: 'yes', period_used: 'yes' },
      refundedMinor: 500,
      done: ['receipt', 'signup_consent', 'cancellation_policy', 'access_log', 'refund_proof'],
    }),
  );
  expect([answers, defences]).toEqual([{ consented: 'yes' }, []]);
  expect(items.map(({ templateKey }) => templateKey)).toEqual(['signup_consent', 'cancellation_policy']);
});

test('a usage log’s files come to the next charge without the claim that its period was used', () => {
  const { dispute, items } = dossierWith({ reasonCategory: 'subscription_canceled', productType: 'digital' });
  const logged = items.map((item) => (item.templateKey === 'access_log' ? linked(item, 'log') : item));
  expect(forNextCharge({ dispute, items: logged }).items).toMatchObject([
    { state: 'open', evidenceIds: ['log'] },
  ]);
});
