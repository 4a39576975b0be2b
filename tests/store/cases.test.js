import { deadlineOf } from '../../services/cases/deadlines';
import { insightsOf } from '../../services/insights/totals';
import { keepTime } from '../../store/ticking';
import { toDate } from '../../utils/dates';
import { DETAILS, disputeWith } from '../support/cases';
import { storeWithCase } from './openStore';

const LOSS = { result: 'lost', recoveredMinor: 0, actualHours: 1, rootCause: 'other', notes: '' };
const caseIn = ({ read }, id = 'a') => read.dossier(id).dispute;

test('the first rate in a currency is remembered, a typed 0 included, and later ones stay on their case', async () => {
  const store = await storeWithCase({ currency: 'EUR' });
  const { actions } = store;
  expect(caseIn(store).asksForRate).toBe(true);
  actions.setDecisionInput('a', 'laborRateMinor', 0);
  actions.setDecisionInput('a', 'laborRateMinor', 4000);
  actions.createCase('b', { ...DETAILS, currency: 'EUR' });
  actions.createCase('c', DETAILS);
  expect(['a', 'b', 'c'].map((id) => caseIn(store, id))).toMatchObject([
    { laborRateMinor: 4000, asksForRate: false },
    { laborRateMinor: 0, asksForRate: false },
    { laborRateMinor: 0, asksForRate: true },
  ]);
});

test('a change of currency asks for the rate and response fee, and finds the old rate on the way back', async () => {
  const store = await storeWithCase({ responseFeeMinor: 1500 });
  store.actions.setDefaultRate(5000);
  store.actions.setDefaultCurrency('GBP');
  store.actions.editCase('a', { currency: 'EUR' });
  expect(caseIn(store)).toMatchObject({ asksForRate: true, asksForResponseFee: true, responseFeeMinor: 0 });
  store.actions.editCase('a', { currency: 'USD' });
  expect(caseIn(store)).toMatchObject({ asksForRate: false, laborRateMinor: 5000 });
});

test('a corrected fee reaches the processor’s next case, and leaves its earlier ones alone', async () => {
  const store = await storeWithCase({ processorLabel: 'Stripe' });
  store.actions.createCase('b', { ...DETAILS, processorLabel: 'Stripe', feeMinor: 2000 });
  store.actions.setDecisionInput('b', 'responseFeeMinor', 0);
  store.actions.editCase('a', { feeMinor: 1500, orderRef: '7' });
  store.actions.createCase('c', { ...DETAILS, processorLabel: 'stripe' });
  expect(caseIn(store, 'a')).toMatchObject({ feeMinor: 1500, responseFeeMinor: 1500 });
  expect(caseIn(store, 'c')).toMatchObject({ feeMinor: 2000, responseFeeMinor: 0 });
});

test('a title that was never typed follows an edit from anywhere', async () => {
  const store = await storeWithCase({ title: 'Not received' });
  store.actions.editCase('a', { reasonCategory: 'fraud', orderRef: '7' });
  expect(caseIn(store).title).toBe('Fraud · 7');
});

test('a full win stays full when its amount is raised', async () => {
  const { actions, read } = await storeWithCase({ amountMinor: 8000 });
  actions.saveOutcome('a', { ...LOSS, result: 'won', recoveredMinor: 8000 });
  actions.editCase('a', { amountMinor: 80_000 });
  expect(insightsOf(read.cases(), read.outcomes()).currencies).toMatchObject([
    { recovered: 80_000, lost: 0 },
  ]);
});

test('a reopened loss keeps its date unless it ends differently', async () => {
  let now = new Date('2026-10-12T12:00:00Z');
  const { actions, read } = await storeWithCase({}, { clock: () => now });
  const monthAfter = (outcome) => {
    actions.moveCase('a', 'fighting');
    actions.saveOutcome('a', outcome);
    return read.dossier('a').outcome.closedAt.slice(0, 7);
  };
  monthAfter(LOSS);
  now = new Date('2027-01-12T12:00:00Z');
  expect([LOSS, { ...LOSS, result: 'won', recoveredMinor: 20_000 }].map(monthAfter)).toEqual([
    '2026-10',
    '2027-01',
  ]);
});

test('an inquiry that comes back as a chargeback awaits an answer again, on the processor’s terms', async () => {
  const store = await storeWithCase({ processorLabel: 'Stripe', stage: 'inquiry', uploadTicks: ['receipt'] });
  ['fighting', 'submitted'].forEach((status) => store.actions.moveCase('a', status));
  store.actions.answerAgain('a', { stage: 'chargeback', dueDate: '2027-03-30' });
  expect(caseIn(store)).toMatchObject({ status: 'fighting', responseFeeMinor: 1500, uploadTicks: [] });
  expect(deadlineOf(caseIn(store), store.read.session().now).label).toBe('22 days left');
});

test('with the app left open, a case due today is overdue once midnight has passed', () => {
  jest.useFakeTimers({ now: toDate('2027-03-17T23:58:30') });
  const labels = [];
  const setSession = ({ now }) => labels.push(deadlineOf(disputeWith(), now).label);
  const stop = keepTime({ clock: () => new Date(), setSession });
  jest.advanceTimersByTime(90_000);
  stop();
  jest.advanceTimersByTime(90_000);
  jest.useRealTimers();
  expect(labels).toEqual(['Due today', 'Overdue']);
});
