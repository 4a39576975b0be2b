import * as fc from 'fast-check';

import { PRODUCT_TYPE_KEYS, REASON_KEYS } from '../../records/case';
import { TODAY } from '../../tests/support/cases';
import { caseWith, edited, printedText, withDetails } from '../../tests/support/letters';
import { defencesFor } from '../checklist/guidance';
import { contentsOf } from '../packet/contents';
import { frontHtml } from '../packet/html';
import { startersFor } from '../timeline/events';
import { conflictsOf } from './conflicts';

const front = (dossier) => frontHtml({ ...contentsOf(dossier, '', TODAY), checklist: [] }, new Map());
const titles = (dossier) => conflictsOf(dossier, TODAY).map(({ title }) => title);
const subscription = { reasonCategory: 'subscription_canceled', productType: 'digital' };

test('“Nothing was returned” is left out beside a return', () => {
  const details = { reasonCategory: 'credit_not_processed', defences: ['nothing_returned'] };
  expect(front(caseWith(details))).toContain('received no return');
  const dossier = caseWith({ ...details, dates: { returned: '2027-02-20' } });
  expect(front(dossier)).not.toContain('no return');
  expect(front(dossier)).toContain('Return reached us');
  expect(titles(dossier)).toEqual(['“Nothing was returned or canceled” conflicts with the timeline']);
});

test('“They had not canceled” is left out beside an earlier cancellation, but is true of a later one', () => {
  const canceledOn = (canceled) =>
    caseWith({ ...subscription, defences: ['never_canceled'], dates: { renewed: '2027-03-01', canceled } });
  expect(front(canceledOn('2027-02-26'))).not.toMatch(/no cancellation|was active/);
  expect(titles(canceledOn('2027-02-26'))).toHaveLength(1);
  expect(titles(canceledOn('2027-03-04'))).toEqual([]);
  expect(printedText(canceledOn('2027-03-04'))).toContain(
    'canceled on 4 March 2027, 3 days after the charge.',
  );
});

test('“Part of it arrived” with one delivery never says that the order was delivered', () => {
  const dossier = caseWith({
    defences: ['partly'],
    suppliedMinor: 12_000,
    dates: { delivered: '2027-02-10' },
  });
  expect(front(dossier)).not.toMatch(/The order was delivered|Order delivered|Delivered:/);
  expect(printedText(dossier)).toContain('Part of the order was delivered on 10 February 2027');
  expect(printedText(dossier)).toContain('USD 120.00 of the USD 200.00 disputed');
  expect(titles(dossier)).toEqual([]);
});

test('use in December does not answer for an October charge, unless the period ran so long', () => {
  const withDates = (dates) =>
    caseWith({
      ...subscription,
      defences: ['kept_using'],
      dates: { renewed: '2026-10-01', used: '2026-12-05', ...dates },
    });
  expect(printedText(withDates())).not.toMatch(/used|December/);
  expect(titles(withDates())).toHaveLength(1);
  expect(printedText(withDates({ period_ended: '2027-09-30' }))).toContain(
    'Use is recorded on 5 December 2026',
  );
  expect(titles(withDates({ period_ended: '2027-09-30' }))).toEqual([]);
});

test('a shipment does not print once the product is digital', () => {
  const shipped = caseWith({ carrier: 'UPS', trackingNumber: '1Z999', dates: { shipped: '2027-02-02' } });
  const dossier = withDetails(shipped, { productType: 'digital' });
  expect(front(shipped)).toContain('Order shipped');
  expect(front(dossier)).not.toMatch(/shipped|UPS|1Z999/);
  expect(titles(dossier)).toEqual(['“Order shipped” does not fit digital goods']);
});

test('two defences that exclude each other are both left out', () => {
  const dossier = caseWith({ reasonCategory: 'duplicate', defences: ['two_orders', 'hold'] });
  expect(printedText(dossier)).not.toMatch(/separate order|never captured/);
  expect(conflictsOf(dossier, TODAY)[0].chosen.map(({ key }) => key)).toEqual(['two_orders', 'hold']);
});

test('a defence is left out beside the merchant’s own admission', () => {
  const dossier = caseWith({ defences: ['delivered'], acceptSituations: ['never_sent'] });
  expect(printedText(dossier)).not.toContain('delivered');
  expect(titles(dossier)).toEqual(['“It was delivered” conflicts with “I never supplied it”']);
});

test('dates in an impossible order stay out of the letter', () => {
  const dossier = caseWith({
    defences: ['delivered'],
    dates: { shipped: '2027-02-10', delivered: '2027-02-08' },
  });
  expect(printedText(dossier)).toContain('The order was delivered.');
  expect(printedText(dossier)).not.toContain('February');
});

test('a reworded claim is left out too, and the wording comes back with it', () => {
  const details = { reasonCategory: 'credit_not_processed', defences: ['nothing_returned'] };
  const reworded = edited(caseWith(details), (text) =>
    text.replace('We have received', 'We have certainly received'),
  );
  const contradicted = { ...reworded, events: caseWith({ dates: { returned: '2027-02-20' } }).events };
  expect(printedText(contradicted)).not.toContain('no return');
  const saved = edited(contradicted, (text) => `${text}\n\nThank you.`);
  expect(printedText({ ...saved, events: [] })).toContain('1. We have certainly received no return');
});

test('no set of defences and events prints a claim with its contradiction', () => {
  const DELIVERED =
    /(?<!Part of t)he order was delivered|Order delivered|collected the order|confirmed having the order/;
  const PERFORMED = /We provided the service|Service provided/;
  const before = (a, b) => (dates) => dates[a] < dates[b];
  // Each claim, in the printed words, and what would make it false: other printed words or the dates entered.
  const FALSE_IF = [
    [/received no return|kept the goods (and|\.)|not been returned/, /Return reached us/],
    [/and no cancellation|received no cancellation\./, /Customer canceled/],
    [/no cancellation when/, (dates) => dates.canceled && !(dates.renewed < dates.canceled)],
    [/The charge came first/, before('canceled', 'renewed')],
    [/Part of the order was delivered/, DELIVERED],
    [/not yet due|Customs in/, DELIVERED],
    [/not yet due/, (dates) => dates.promised < '2027-03-06'],
    [/did not take it up|was available/, PERFORMED],
    [
      /did not bring any problem/,
      /Customer complained|Customer asked for a refund|repair or replacement|offered to put/,
    ],
    [/in the period that this charge/, (dates) => dates.used < dates.renewed],
    [/of the charge .*before making it/, before('renewed', 'reminded')],
    [/too late/, (dates) => dates.refund_asked <= dates.window_closed],
    [/policy was disclosed/, before('ordered', 'policy_published')],
    [/a separate order/, /never captured|separate installments/],
    [/refunded the payment in full/, /part of the payment/],
    [/in person, with the card/, /3-D Secure/],
    [/passed the issuer/, /did not match|without making it/],
    [/Only the amount above/, /accepted the total/],
  ];
  const day = fc.constantFrom('2027-01-05', '2027-01-20', '2027-02-01', '2027-02-15', '2027-03-01');
  const keysOf = (entries) => entries.map(({ key }) => key);
  const seen = new Set();

  function check(details) {
    const dossier = caseWith(details);
    const [claims, page] = [printedText(dossier), front(dossier)];
    for (const [claim, denial] of FALSE_IF.filter(([claim]) => claim.test(claims))) {
      seen.add(claim);
      expect([claim, Boolean(denial.test?.(page) ?? denial(details.dates))]).toEqual([claim, false]);
    }
  }

  // Every defence of every checklist, with other defences, ticks and dates at random.
  for (const reasonCategory of REASON_KEYS) {
    for (const productType of PRODUCT_TYPE_KEYS) {
      const { dispute, items } = caseWith({ reasonCategory, productType });
      const keys = keysOf(defencesFor(dispute));
      const rest = fc.record({
        others: fc.subarray(keys, { maxLength: 2 }),
        done: fc.subarray(
          items.map(({ templateKey }) => templateKey),
          { maxLength: 2 },
        ),
        dates: fc.dictionary(fc.constantFrom(...keysOf(startersFor(dispute, []))), day, { maxKeys: 5 }),
      });
      keys.forEach((key, seed) =>
        fc.assert(
          fc.property(rest, ({ others, ...details }) =>
            check({ reasonCategory, productType, defences: [key, ...others], ...details }),
          ),
          { seed, numRuns: 6, unbiased: true },
        ),
      );
    }
  }
  expect(FALSE_IF.filter(([claim]) => !seen.has(claim))).toEqual([]);
});
