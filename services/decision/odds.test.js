import * as fc from 'fast-check';
import { PRODUCT_TYPES, REASONS } from '../../locales/en';
import { disputeWith, dossierWith, SETTINGS, TODAY } from '../../tests/support/cases';
import { editedCase } from '../cases/caseChanges';
import { templateFor } from '../checklist/guidance';
import { findingsOf } from '../timeline/findings';
import { suggestOdds } from './odds';
import ODDS from './odds.json';

function suggestionFor(details) {
  const { dispute, items, events } = dossierWith(details);
  return suggestOdds(dispute, items, findingsOf(dispute, events, TODAY));
}

function withAllRequired({ done = [], ...details }) {
  const required = templateFor(dossierWith(details).dispute).filter((item) => item.required);
  return { ...details, done: [...done, ...required.map(({ templateKey }) => templateKey)] };
}

const LATE_CANCEL = { renewed: '2027-03-01', canceled: '2027-03-04' };
const LATE_REQUEST = { window_closed: '2027-02-01', refund_asked: '2027-02-05' };

test.each([
  ['fraud', 15, 5, 35, { done: ['possession'] }],
  ['fraud', 15, 5, 60, { defences: ['three_ds'], done: ['three_ds'] }],
  ['not_received', 35, 10, 55, { done: ['delivery_location'] }],
  ['not_received', 35, 10, 40, { productType: 'digital', done: ['digital_delivery'] }],
  ['not_as_described', 25, 10, 40, { done: ['remedy'] }],
  ['duplicate', 40, 5, 60, { done: ['both_shipments'] }],
  ['subscription_canceled', 25, 5, 45, { productType: 'digital', done: ['access_log'], dates: LATE_CANCEL }],
  ['credit_not_processed', 25, 5, 45, { dates: LATE_REQUEST }],
  ['other', 20, 10, 40, { done: ['agreed_amount'] }],
])('%s starts at %i%%, falls to %i%% and rises to %i%%', (reasonCategory, start, low, high, strong) => {
  expect(disputeWith({ reasonCategory }).winProbability).toBe(start);
  expect(suggestionFor({ reasonCategory })).toBeNull();
  expect(suggestionFor({ reasonCategory, done: ['receipt'] }).percent).toBe(low);
  expect(suggestionFor(withAllRequired({ reasonCategory })).percent).toBe(start);
  expect(suggestionFor(withAllRequired({ reasonCategory, ...strong })).percent).toBe(high);
});

test('digital fraud with only a receipt names the identity and usage proof that is missing', () => {
  const { percent, reasons } = suggestionFor({
    reasonCategory: 'fraud',
    productType: 'digital',
    done: ['receipt'],
  });
  expect(percent).toBe(5);
  expect(reasons[0]).toMatch(/Still missing:.*buyer’s identity.*Proof of usage/);
});

test('a refund counts only once it is proved, and a concession ends the case', () => {
  expect(suggestionFor({ defences: ['refunded'], done: ['receipt'] }).percent).toBe(10);
  expect(suggestionFor({ defences: ['refunded'], done: ['refund_proof'] }).percent).toBe(75);
  expect(suggestionFor(withAllRequired({ acceptSituations: ['never_sent'] }))).toEqual({
    percent: 0,
    reasons: ['You said: “I never supplied it”.'],
  });
});

test('ticking one more item never lowers a suggestion, which stays within its reason’s range', () => {
  const kinds = fc.record({
    reasonCategory: fc.constantFrom(...Object.keys(REASONS)),
    productType: fc.constantFrom(...Object.keys(PRODUCT_TYPES)),
  });
  const orders = kinds.chain((kind) => {
    const keys = templateFor(disputeWith(kind)).map(({ templateKey }) => templateKey);
    return fc.tuple(fc.constant(kind), fc.shuffledSubarray(keys, { minLength: 2 }));
  });
  const property = fc.property(orders, ([kind, done]) => {
    const { low, strong } = ODDS[kind.reasonCategory];
    const [fewer, more] = [done.slice(1), done].map((keys) => suggestionFor({ ...kind, done: keys }).percent);
    expect(fewer).toBeGreaterThanOrEqual(low);
    expect(more).toBeGreaterThanOrEqual(fewer);
    expect(more).toBeLessThanOrEqual(strong[0].percent);
  });
  fc.assert(property, { seed: 1 });
});

test('a new reason moves the starting guess, but never odds that the merchant set', () => {
  const toFraud = (dispute) => editedCase(dispute, { reasonCategory: 'fraud' }, SETTINGS).winProbability;
  expect(toFraud(disputeWith())).toBe(15);
  expect(toFraud(disputeWith({ winProbability: 70, setByMerchant: ['winProbability'] }))).toBe(70);
});
