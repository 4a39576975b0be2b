import { PRODUCT_TYPE_KEYS, REASON_KEYS } from '../../records/case';
import { TODAY } from '../../tests/support/cases';
import { caseWith, CONTEXT, DINNER_SET, printedText } from '../../tests/support/letters';
import { dayAfter, spelledDay } from '../../utils/dates';
import { range } from '../../utils/lists';
import { newItem } from '../checklist/checklist';
import { ALL_DEFENCES, fitsProduct, guidanceFor } from '../checklist/guidance';
import { contentsOf } from '../packet/contents';
import { startersFor } from '../timeline/events';
import { argumentFor } from './arguments';
import { captionOf, exampleFor, recordOf } from './captions';
import { citedIn, exhibitIdsOf } from './citations';
import { conflictsOf } from './conflicts';
import { draftOf } from './draft';
import { sentencesOf } from './prose';
import { showsSentence } from './weave';

const FACTS = {
  orderRef: 'R-1847',
  otherOrderRef: 'R-1848',
  itemDescription: 'Stoneware dinner set',
  customerName: 'Zoë Ångström',
  customerEmail: 'zoe@example.com',
  cardLastFour: '4417',
  shippingAddress: '418 Shipping Court',
  billingAddress: '7 Billing Lane',
  trackingNumber: '1Z84F7R2',
};

// In an order that no defence contradicts, but for the few that NOT_WITH names.
const STORY =
  'policy_published listing_edited signed signed_up reminded ordered other_order authorized captured renewed shipped access_sent delivered performed used acknowledged approved complained replied offered offer_refused window_closed refund_asked canceled'.split(
    ' ',
  );
const ARRIVAL = ['delivered', 'performed', 'access_sent', 'used', 'acknowledged'];
const NOT_WITH = {
  not_due: ARRIVAL,
  customs: ARRIVAL,
  no_show: ARRIVAL,
  balance_unpaid: ARRIVAL,
  canceled_early: ARRIVAL,
  nothing_returned: ['canceled'],
  in_arrears: ['canceled'],
  instalment: ['canceled'],
  not_recurring: ['canceled'],
  never_raised: ['complained', 'replied', 'offered', 'offer_refused', 'refund_asked', 'window_closed'],
};

// Defences that are offered only in a dispute that is not ordinary.
const CODES = {
  already_accepted: { reasonCode: '10.5' },
  rule_kept: { reasonCode: 'noncompliant' },
  mandate: { reasonCode: 'debit_not_authorized ACH', stage: 'inquiry' },
};

function fullCase(details) {
  const { dispute, items } = caseWith(details);
  const [defence] = details.defences;
  const offered = startersFor(dispute, []).map(({ key }) => key);
  const dated = STORY.filter((key) => offered.includes(key) && !NOT_WITH[defence]?.includes(key));
  const dates = Object.fromEntries(dated.map((key, index) => [key, dayAfter('2027-02-01', index)]));
  const files = Object.fromEntries(
    items
      .filter((item) => item.required && !guidanceFor(item).forMerchant)
      .map(({ templateKey }) => [
        templateKey,
        {
          proves: [templateKey],
          caption: `The line about ${templateKey}`,
          reads: /access_log|service_proof/.test(templateKey) ? [dates.used ?? TODAY] : Object.values(dates),
        },
      ]),
  );
  return caseWith({ ...FACTS, carrier: 'UPS', ...details, dates, files });
}

const timesIn = (text, part) => text.split(part).length - 1;

function expectWellFormed(text) {
  expect(text).not.toMatch(
    /[{}[\]]|undefined|null|NaN|false|\(\)|“”| [,.:]|,[,.]|\.\.| {2}|\b(on|to|with|for|at|under)\.(?<!(agreed|paid) \w+\.)/,
  );
  const sentences = sentencesOf(text.replace(/^\d\. /gm, ''));
  expect(sentences.filter((sentence) => !/^[A-Z].*([.”]|Kiln)$/.test(sentence))).toEqual([]);
  expect([...new Set(sentences)]).toEqual(sentences);
}

const CHECKLISTS = REASON_KEYS.flatMap((reason) => PRODUCT_TYPE_KEYS.map((type) => [reason, type]));

describe.each(CHECKLISTS)('%s, %s', (reasonCategory, productType) => {
  const kind = { reasonCategory, productType };
  const defences = ALL_DEFENCES.filter(({ reason }) => [reasonCategory, ''].includes(reason)).filter(
    fitsProduct(productType),
  );
  const detailsOf = ({ key, only }) => ({
    ...kind,
    defences: [key],
    ...(CODES[key] ?? (only && { reasonCode: only.at(-1) })),
  });
  const pointOf = ({ key }) =>
    argumentFor(reasonCategory).points.find((point) => point.defences.includes(key))?.key;

  test('each defence is argued from a bare case, with no fact that was not given', () => {
    for (const defence of defences) {
      const dossier = caseWith(detailsOf(defence));
      const text = printedText(dossier);
      expectWellFormed(text);
      expect([defence.key, draftOf(dossier, CONTEXT).map(({ key }) => key)]).toEqual([
        defence.key,
        expect.arrayContaining([pointOf(defence)]),
      ]);
      expect(text.replace(/^\d\. |USD 200\.00|3-D Secure|7 days of notice/gm, '')).not.toMatch(
        /\d|Exhibit|outlined|enclose/,
      );
    }
  });

  test('each defence is argued from a full case, in three to five cited points that repeat nothing', () => {
    for (const defence of defences) {
      const dossier = fullCase(detailsOf(defence));
      const text = printedText(dossier);
      const points = draftOf(dossier, CONTEXT).filter(({ role }) => role === 'point');
      const about = (value) => [defence.key, text, value];
      expectWellFormed(text);
      expect(about(conflictsOf(dossier, TODAY))).toEqual(about([]));
      expect(points.length).toBeLessThanOrEqual(5);
      expect(about(points.length >= Math.min(3, dossier.evidence.length - 1))).toEqual(about(true));
      const argued =
        points.find(({ key }) => key === pointOf(defence)) ??
        points.find(({ key }) => key === 'canceled_later');
      expect(about(argued?.text)).toEqual(about(expect.stringContaining('Exhibit')));

      const days = dossier.events.map(({ occurredAt }) => ` ${spelledDay(occurredAt)}`);
      const facts = [...Object.values(FACTS), ...days, ...dossier.evidence.map(({ id }) => `about ${id}.`)];
      expect(about(facts.filter((fact) => timesIn(text, fact) > 1))).toEqual(about([]));
      expect(about(text.match(/ \d+ \w+ 20\d\d/g)?.filter((day) => !days.includes(day)) ?? [])).toEqual(
        about([]),
      );
    }
  });

  test('every ticked strong item is used, and every item has an example and a name for the bank', () => {
    const { items } = caseWith(kind);
    const ticked = items.filter((item) => !guidanceFor(item).forMerchant);
    const files = Object.fromEntries(
      ticked.map(({ templateKey }) => [templateKey, { proves: [templateKey] }]),
    );
    const dossier = caseWith({ ...kind, files });
    const used = citedIn(printedText(dossier), exhibitIdsOf(dossier.evidence)).flat();
    const strong = ticked.filter((item) => guidanceFor(item).strong).map(({ templateKey }) => templateKey);
    expect(used).toEqual(expect.arrayContaining(strong));
    expectWellFormed(printedText(dossier));

    for (const item of defences.flatMap((defence) => caseWith(detailsOf(defence)).items)) {
      if (guidanceFor(item).forMerchant) continue;
      expect([item.templateKey, Boolean(recordOf(item)?.name)]).toEqual([item.templateKey, true]);
      expect(exampleFor(item)).not.toBe(exampleFor());
    }
  });
});

test('a not-received letter leads with the customer’s own words', () => {
  expect(printedText(caseWith(DINNER_SET)).split('\n\n')).toEqual([
    'On 1 February 2027 (Exhibit A), Zoë Ångström placed order 1847 for “Stoneware dinner set”, paying with the card ending 4417.',
    'The customer says that the order was not received. Both the carrier’s record and the customer’s own words show that it was.',
    '1. The customer has confirmed having the order. Exhibit D shows her email of 9 February. The outlined passage reads: “The box came Monday, thanks.”',
    '2. UPS delivered the order on 8 February 2027 (Exhibit B), 26 days before the dispute. The outlined passage in Exhibit B reads: “Left at Front Door”.',
    '3. The parcel went to the address that the customer gave: 418 Example Court, Sampleton 00000 (Exhibit A).',
    '4. The carrier recorded where it left the parcel. Exhibit C shows the parcel at the door of number 418.',
    '5. We shipped the order with UPS on 2 February 2027 (Exhibit B). Its tracking number is 1Z84F7R20391447265.',
    'We ask that the chargeback be reversed and the USD 186.40 returned to us.',
    'Submitted by Fern & Kiln',
  ]);
});

test('each renewal’s letter cites the use inside its own period, from the dates read in the log', () => {
  const reads = range(30).map((step) => dayAfter('2026-10-02', step * 3));
  const chargedOn = (paymentDate) =>
    printedText(
      caseWith({
        reasonCategory: 'subscription_canceled',
        productType: 'digital',
        paymentDate,
        files: { log: { proves: ['access_log'], reads } },
      }),
    );
  expect(chargedOn('2026-10-01')).toContain('10 days, from 2 October 2026 to 29 October 2026 (Exhibit A)');
  expect(chargedOn('2026-11-01')).toContain('10 days, from 1 November 2026 to 28 November 2026 (Exhibit A)');
  expect(chargedOn('2027-02-01')).not.toMatch(/used|entries/);
});

test.each([
  [{ defences: ['delivered'] }, 'the chargeback be reversed and the USD 200.00 returned to us.'],
  [{ defences: ['delivered'], processorLabel: 'PayPal' }, 'the dispute be decided in our favor and'],
  [
    { defences: ['delivered'], stage: 'inquiry' },
    'this inquiry be closed, with no chargeback of the USD 200.00.',
  ],
  [{ refundedMinor: 2000 }, 'USD 20.00 of the USD 200.00 disputed be returned'],
  [
    { defences: ['delivered'], refundedMinor: 2000 },
    'the chargeback be reversed and the whole USD 200.00 returned',
  ],
  [
    { defences: ['partly'], suppliedMinor: 5000, refundedMinor: 2000 },
    'USD 70.00 of the USD 200.00 disputed',
  ],
  [{ defences: ['partly'] }, 'the value of that part be returned'],
])('the request fits %j', (details, request) => {
  expect(printedText(caseWith(details))).toContain(`We ask that ${request}`);
});

test('a shipment with no delivery, or tracking that the merchant says is not final, is never called delivered', () => {
  const dates = { shipped: '2027-02-02' };
  expect(printedText(caseWith({ dates }))).not.toMatch(/delivered|went to/);
  const files = { tracking: { proves: ['proof_of_delivery', 'order_address'] } };
  expect(printedText(caseWith({ dates, files, answers: { tracked: 'no' } }))).not.toMatch(
    /delivered|went to/,
  );
});

test.each([
  ['The parcel at the door.', 'Exhibit A shows the parcel at the door.'],
  ['parcel at the door', 'Exhibit A shows the parcel at the door.'],
  ['Customer says it came on Monday!', 'Exhibit A shows that the customer says it came on Monday!'],
  ['This shows that she signed', 'Exhibit A shows that she signed.'],
  ['Screenshot of the tracking page', 'Exhibit A is a screenshot of the tracking page.'],
  ['account was active', 'Exhibit A shows that the account was active.'],
  ['The box that was ticked', 'Exhibit A shows the box that was ticked.'],
  ['31 logins', 'Exhibit A shows 31 logins.'],
  ['Clause 4: no refunds.', 'See Exhibit A (clause 4: no refunds).'],
  ['Zoë’s reply', 'Exhibit A shows Zoë’s reply.'],
  ['I offered a reshoot,', 'Exhibit A shows that we offered a reshoot.'],
  ['I love them, she wrote', 'See Exhibit A: I love them, she wrote.'],
  ['Delivered  to the porch', 'See Exhibit A: delivered to the porch.'],
  ['Order #12, paid', 'See Exhibit A: Order #12, paid.'],
  ['THE BOX WAS LEFT', 'See Exhibit A: THE BOX WAS LEFT.'],
  ['配達完了。', 'See Exhibit A: 配達完了。'],
])('“%s” is woven in', (typed, sentence) => {
  expect(showsSentence('Exhibit A', typed, ['Zoë Ångström'])).toBe(sentence);
});

test('no exhibit prints as “Image”, as its file’s name or under a private label', () => {
  const dossier = caseWith({
    files: { loose: {}, own: {}, old: { proves: ['possession'], caption: 'Customer confirms having it' } },
  });
  dossier.items.push(newItem('mine', 'a', { label: 'Scammer stuff', state: 'done', evidenceIds: ['own'] }));
  expect(dossier.evidence.map((file) => captionOf(file, dossier))).toEqual([
    'Supporting record',
    'Supporting record',
    'Customer’s acknowledgment',
  ]);
  expect(JSON.stringify({ ...contentsOf(dossier, '', TODAY), checklist: [] })).not.toMatch(
    /Scammer|confirms having|\.png/,
  );
});

test('a sentence that opens with a fact has its capital', () => {
  const text = printedText(
    caseWith({ refundedMinor: 2000, defences: ['delivered'], dates: { delivered: '2027-02-15' } }),
  );
  expect(text).toMatch(/returned to us\. The customer keeps the refund/);
});
