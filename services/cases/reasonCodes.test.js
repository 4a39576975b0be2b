import { REASONS } from '../../locales/en';
import { lookUpReasonCode, reasonFor } from './reasonCodes';
import CODES from './reasonCodes.json';

test.each([
  ...['13.1', ' 13 . 1 ', '13,1', '1310', 'Visa 13.1', 'Reason code: 13.1 - Merchandise not received'],
  ...['Visa 13,1 - Merchandise', '13, 1 Merchandise', '१३.१'],
  ...['Item not received', 'INR', 'Goods not received', 'The customer didn’t receive the order'],
  ...['C08', 'c 08', 'AMEX C-08', 'Ｃ０８', 'product_not_received', 'Product Not Received'],
])('%j picks Not received', (code) => {
  expect(reasonFor(code, 'fraud')).toBe('not_received');
});

test.each([
  ['Transaction unauthorized', 'fraud'],
  ['Significantly not as described', 'not_as_described'],
  ['SNAD', 'not_as_described'],
  ['Faulty goods', 'not_as_described'],
  ['Already paid', 'duplicate'],
  ['Cancelled recurring billing', 'subscription_canceled'],
  ['Refund not received', 'credit_not_processed'],
  ['Pre-compliance', 'other'],
])('a processor’s words %j pick %s', (words, reason) => {
  expect(reasonFor(words, null)).toBe(reason);
});

test('a code that spans several reasons asks, unless the merchant has already chosen one of them', () => {
  expect(lookUpReasonCode('4853').reasons.length).toBeGreaterThan(1);
  const picked = [null, 'fraud', 'not_as_described'].map((chosenReason) => reasonFor('4853', chosenReason));
  expect(picked).toEqual([null, null, 'not_as_described']);
});

test('an unknown code leaves the merchant’s choice alone', () => {
  expect(reasonFor('ZZ99', 'fraud')).toBe('fraud');
});

test('every listed code is found under its source’s name, and maps to real reasons', () => {
  for (const [source, codes] of Object.entries(CODES)) {
    for (const [code, reasons] of Object.entries(codes)) {
      expect([code, lookUpReasonCode(`${source} ${code}`).reasons]).toEqual([code, reasons]);
      expect(Object.keys(REASONS)).toEqual(expect.arrayContaining(reasons));
    }
  }
});
