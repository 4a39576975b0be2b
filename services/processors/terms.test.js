import { disputeWith, SETTINGS } from '../../tests/support/cases';
import { ENGLISH_SIGNS } from '../../utils/numbers';
import { editedCase } from '../cases/caseChanges';
import { kindOf } from '../cases/kinds';
import { UPLOAD_LIMITS } from '../packet/uploadLimits';
import { namesToOffer, processorOf, PROCESSORS } from './processors';
import { feeNote, termsOf, withCorrections } from './terms';

const on = (processorLabel, details) => disputeWith({ processorLabel, ...details });

test.each([
  ['my stripe acct', 'stripe'],
  ['Shopify Payments', 'shopify'],
  ['Pay Pal', 'paypal'],
  ['Klarna on Stripe', 'klarna'],
  ['Squarespace', undefined],
  ['Card processor A', undefined],
])('%j is %s', (label, key) => expect(processorOf(label)?.key).toBe(key));

test('names are offered as they are typed, and free text gets none', () => {
  expect(['', 'sq', 'Stripe', 'My bank'].map(namesToOffer)).toEqual([
    ['Stripe', 'Shopify', 'PayPal'],
    ['Square'],
    [],
    [],
  ]);
});

test.each([
  ['Stripe', {}, { feeMinor: 1500, responseFeeMinor: 1500, feeRecoverable: false, uploadLimit: 'stripe' }],
  ['Stripe', { currency: 'JPY' }, { feeMinor: 1500, responseFeeMinor: 0, asksForResponseFee: false }],
  ['Stripe', { currency: 'GBP' }, { feeMinor: 2000, responseFeeMinor: 0, asksForResponseFee: true }],
  ['Stripe', { currency: 'PLN' }, { feeMinor: 0, asksForResponseFee: true }],
  ['Stripe', { reasonCode: 'noncompliant' }, { responseFeeMinor: 51_500 }],
  ['Stripe', { reasonCode: 'C030', currency: 'AUD' }, { responseFeeMinor: 0, asksForResponseFee: true }],
  ['Stripe', { stage: 'inquiry' }, { feeMinor: 0, responseFeeMinor: 0, asksForResponseFee: false }],
  ['Shopify', {}, { feeMinor: 1500, responseFeeMinor: 0, feeRecoverable: true, uploadLimit: 'shopify' }],
  ['Shopify', { currency: 'GBP' }, { feeMinor: 0, feeRecoverable: false }],
  ['My bank', {}, { feeMinor: 0, asksForResponseFee: false, uploadLimit: 'safe' }],
])('a case on %s with %j starts with %j', (label, details, expected) => {
  expect(on(label, details)).toMatchObject(expected);
});

test('every fee that is booked has a date, and every other is asked for', () => {
  for (const { name, fees } of PROCESSORS) {
    for (const currency of Object.keys(fees)) {
      const dispute = on(name, { currency });
      const { feeMinor, uploadLimit } = termsOf(dispute, SETTINGS);
      expect(feeNote('feeMinor', dispute, SETTINGS, ENGLISH_SIGNS)).toMatch(
        feeMinor === undefined ? /^What does/ : /as of \w+ 20\d\d/,
      );
      expect(UPLOAD_LIMITS).toHaveProperty(uploadLimit);
    }
  }
});

test('a correction is remembered for its processor and currency alone, and not from an unusual case', () => {
  const corrected = withCorrections(SETTINGS, on('stripe'), { responseFeeMinor: 0, feeMinor: 2500 });
  const fees = (dispute) => Object.values(termsOf(dispute, corrected)).slice(0, 2);
  expect([on('Stripe'), on('Stripe', { currency: 'AUD' }), on('PayPal')].map(fees)).toEqual([
    [2500, 0],
    [2500, 2500],
    [1500, 0],
  ]);
  expect(withCorrections(SETTINGS, on('Stripe', { reasonCode: 'C028' }), { responseFeeMinor: 9 })).toBe(
    SETTINGS,
  );
});

test('naming a processor later sets its terms, unless the merchant set them or the case is over', () => {
  const feeAfter = (details) =>
    editedCase(on('', details), { processorLabel: 'Stripe' }, SETTINGS).responseFeeMinor;
  const own = { responseFeeMinor: 700, setByMerchant: ['responseFeeMinor'] };
  expect([{}, own, { status: 'closed' }].map(feeAfter)).toEqual([1500, 700, 0]);
});

test.each([
  ['Visa C0135', 'chargeback', 'compliance'],
  ['Pre-compliance', 'chargeback', 'compliance'],
  ['C02', 'chargeback', 'chargeback'],
  ['insufficient_funds', 'chargeback', 'bank_return'],
  ['Debit not authorized', 'inquiry', 'inquiry'],
  ['Each item late', 'chargeback', 'chargeback'],
])('%j at the %s stage is a %s', (reasonCode, stage, kind) =>
  expect(kindOf({ reasonCode, stage })).toBe(kind),
);
