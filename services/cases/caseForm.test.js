import { disputeWith, SETTINGS, TODAY } from '../../tests/support/cases';
import { ENGLISH_SIGNS } from '../../utils/numbers';
import { caseFormOf, factsToOffer } from './caseForm';
import { readCaseForm } from './readCaseForm';
import { readSaleFact } from './saleFacts';

function edit(typed, parts = {}) {
  const scene = { settings: SETTINGS, today: TODAY, signs: ENGLISH_SIGNS, ...parts };
  const form = caseFormOf(typed, scene);
  return { form, ...readCaseForm(form, scene) };
}

const COSTS = { feeMinor: 1500, responseFeeMinor: 1500, refundedMinor: 2000, suppliedMinor: 500 };
const outcomeOf = (result, recoveredMinor) => ({ result, recoveredMinor, currency: 'USD' });

test('opening and saving a case changes nothing', () => {
  const dispute = disputeWith({ ...COSTS, processorLabel: 'Stripe', feeMinor: 0, dueTime: '03:00' });
  const { values, errors } = edit({}, { dispute });
  expect(errors).toBeNull();
  expect({ ...dispute, ...values }).toEqual(dispute);
});

test('a title follows the reason and order until one is typed', () => {
  const titleAfter = (title) =>
    edit({ reasonCategory: 'fraud' }, { dispute: disputeWith({ title, orderRef: '7' }) }).values.title;
  expect(['Not received · 7', 'Blue mug'].map(titleAfter)).toEqual(['Fraud · 7', 'Blue mug']);
});

test('a closed case’s new currency asks for every figure that it held, and carries none over', () => {
  const scene = { dispute: disputeWith({ ...COSTS, status: 'closed' }), outcome: outcomeOf('partial', 5000) };
  const { errors } = edit({ currency: 'EUR' }, scene);
  expect(Object.keys(errors).sort()).toEqual(
    [...Object.keys(COSTS), 'laborRateMinor', 'recoveredMinor'].sort(),
  );
  expect(errors.laborRateMinor).toBe('This was $30.00. Type it in EUR, or 0.');
  const answers = Object.fromEntries(Object.keys(errors).map((name) => [name, '12']));
  expect(edit({ currency: 'EUR', ...answers }, scene).values).toMatchObject({
    laborRateMinor: 1200,
    recoveredMinor: 1200,
  });
});

test('an open case may leave its rate and response fee for Decision to ask', () => {
  const { values, errors } = edit({ currency: 'EUR' }, { dispute: disputeWith({ responseFeeMinor: 1500 }) });
  expect([errors, values.laborRateMinor, values.responseFeeMinor]).toEqual([null, null, null]);
});

test.each([
  ['won', 8000, 80_000],
  ['withdrawn', 8000, 80_000],
  ['partial', 3000, 3000],
  ['lost', 0, 0],
])('raising 80 to 800 on a case %s with %i recovers %i', (result, before, after) => {
  const scene = {
    dispute: disputeWith({ amountMinor: 8000, status: 'closed' }),
    outcome: outcomeOf(result, before),
  };
  expect(edit({ amountMinor: '800' }, scene).values.recoveredMinor).toBe(after);
});

test('the fee follows the processor until it is typed, and an inquiry has none until it escalates', () => {
  const feeOf = (typed, scene) => edit({ processorLabel: 'Stripe', ...typed }, scene).form.feeMinor;
  expect(
    [{}, { currency: 'jpy' }, { currency: 'CAD' }, { feeMinor: '9' }, { stage: 'inquiry' }].map((typed) =>
      feeOf(typed),
    ),
  ).toEqual(['15.00', '1500', '', '9', '']);
  const inquiry = disputeWith({ processorLabel: 'Stripe', stage: 'inquiry', status: 'submitted' });
  expect(feeOf({}, { dispute: inquiry, cameBack: true })).toBe('15.00');
});

test('a copy keeps the customer and asks for the charge', () => {
  const ofTheCharge = {
    orderRef: '7',
    disputeId: 'du_1',
    transactionId: 'ch_1',
    trackingNumber: 'Z1',
    paymentDate: '2027-02-01',
    dueTime: '03:00',
    reasonCode: '13.1',
    customerNote: 'Late',
  };
  const source = disputeWith({
    ...ofTheCharge,
    refundedMinor: 500,
    customerName: 'Sample Customer',
    processorLabel: 'Stripe',
  });
  const { form, errors } = edit({}, { source });
  expect(form).toMatchObject({
    customerName: 'Sample Customer',
    reasonCategory: 'not_received',
    feeMinor: '15.00',
  });
  expect([...Object.keys(ofTheCharge), 'refundedMinor'].filter((name) => form[name])).toEqual([]);
  expect(Object.keys(errors)).toEqual(['amountMinor', 'dueDate']);
});

test('a carrier is asked for only where something was shipped, or one is already there', () => {
  const asks = (typed) =>
    factsToOffer(edit({ reasonCategory: 'not_received', ...typed }).form, typed).includes('carrier');
  expect([{}, { productType: 'digital' }, { productType: 'digital', carrier: 'Post' }].map(asks)).toEqual([
    true,
    false,
    true,
  ]);
});

test.each([
  ['cardLastFour', ['0042', '•••• 0042', '००४२', ''], ['42', '00421', '4242 4242 4242 4242', 'abcd']],
  ['customerEmail', ['a@example.com', ''], ['a@example', 'a b@example.com']],
  ['paymentDate', ['2027-03-06', ''], ['2027-03-07']],
  ['refundedMinor', ['200', ''], ['200.01', '-1']],
])('%s takes %j and not %j', (name, taken, refused) => {
  const isRefused = (typed) => Boolean(readSaleFact(name, typed, disputeWith(), ENGLISH_SIGNS).error);
  expect([...taken, ...refused].filter(isRefused)).toEqual(refused);
});

test('a notice with no dispute date leaves it assumed, even when it is overdue, until one is given or confirmed', () => {
  const pasted = { isFromNotice: true, amountMinor: '40', reasonCategory: 'fraud', dueDate: '2027-03-05' };
  expect(edit(pasted)).toMatchObject({
    errors: null,
    values: { disputeDate: '2027-03-05', isDisputeDateAssumed: true },
  });
  expect(edit({ ...pasted, disputeDate: '2027-03-01' }).values.isDisputeDateAssumed).toBe(false);
  expect(edit({}, { dispute: disputeWith({ isDisputeDateAssumed: true }) }).values.isDisputeDateAssumed).toBe(
    false,
  );
});
