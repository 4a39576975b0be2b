import { PRODUCT_TYPE_KEYS, REASON_KEYS } from '../../records/case';
import { dossierWith, TODAY } from '../../tests/support/cases';
import { fileWith } from '../../tests/support/evidence';
import { linked } from '../checklist/checklist';
import { ALL_DEFENCES } from '../checklist/guidance';
import { planPacket } from '../packet/plan';
import KINDS from './evidenceKinds.json';
import { formOf } from './forms';
import { holdUpOf } from './readiness';
import { slotsOf } from './slots';
import { stepsOf } from './steps';
import { withTick } from './ticks';

const VOICE = { businessName: 'Oak Shop', today: TODAY };
const planOf = (dossier) => planPacket(dossier, { ...VOICE, region: 'US' });

/** `links` gives each file's id and the items that it is linked to. */
function caseWith(details, links = {}, packetFields = {}) {
  const bare = dossierWith({ carrier: 'USPS', trackingNumber: '9400 1112', orderRef: '1042', ...details });
  const idsFor = ({ templateKey }) => Object.keys(links).filter((id) => links[id].includes(templateKey));
  const dossier = {
    ...bare,
    items: bare.items.map((item) => idsFor(item).reduce((each, id) => linked(each, id), item)),
    evidence: Object.keys(links).map((id, sortIndex) =>
      fileWith({ id, sortIndex, included: id !== 'unticked' }),
    ),
  };
  const { fingerprint } = planOf(dossier);
  const packet = { id: 'v1', names: { upload: 'Order1042.pdf' }, uploadByteSize: 9000, uploadPageCount: 3 };
  return { ...dossier, packets: [{ ...packet, fingerprint, ...packetFields }] };
}

const stepsFor = (dossier) => stepsOf(formOf(dossier.dispute), dossier, VOICE);
const labelsFor = (details) => stepsFor(caseWith(details)).map(({ label }) => label);

test('the boxes follow the processor, the reason and the product, and an empty one is skipped', () => {
  expect(labelsFor({ processorLabel: 'paypal' })).toEqual([
    'Carrier name',
    'Tracking Number',
    'Notes',
    'Documents',
  ]);
  expect(labelsFor({ processorLabel: 'PayPal', productType: 'digital', defences: ['refunded'] })).toEqual([
    'Refund ID',
    'Notes',
    'Documents',
  ]);
  expect(
    labelsFor({ processorLabel: 'Stripe', reasonCategory: 'not_as_described', itemDescription: 'Oak tray' }),
  ).toEqual(['Product description', 'Additional information', 'Uncategorized file']);
  expect(labelsFor({ processorLabel: 'Card processor A', carrier: '' })).toEqual([
    'Tracking number',
    'Your explanation',
    'Evidence file',
  ]);
  expect(formOf({ processorLabel: 'Etsy' })).toMatchObject({
    key: 'general',
    advice: expect.stringContaining('Etsy'),
  });
});

const LINKS = {
  scan: ['messages', 'proof_of_delivery'],
  invoice: ['receipt'],
  chat: ['messages'],
  loose: [],
  unticked: ['receipt'],
};
const dealt = (details, links = LINKS) =>
  Object.fromEntries(slotsOf(caseWith(details, links)).map(({ key, evidenceIds }) => [key, evidenceIds]));

test('an exhibit goes to the slot of its required item, or with the letter where the form has none', () => {
  const shared = { customer_communication: ['chat'], shipping_documentation: ['scan'] };
  expect(dealt({ processorLabel: 'Stripe' })).toEqual({ ...shared, receipt: ['invoice'], packet: ['loose'] });
  expect(dealt({ processorLabel: 'Shopify' })).toEqual({ ...shared, packet: ['invoice', 'loose'] });
  expect(dealt({ processorLabel: 'Stripe' }, { loose: [] })).toEqual({});
  expect(dealt({ processorLabel: 'PayPal' })).toEqual({});
});

test('every item that a slot takes is on some checklist', () => {
  const defences = ALL_DEFENCES.map(({ key }) => key);
  const known = REASON_KEYS.flatMap((reasonCategory) =>
    PRODUCT_TYPE_KEYS.flatMap((productType) => dossierWith({ reasonCategory, productType, defences }).items),
  ).map(({ templateKey }) => templateKey);
  expect(
    Object.values(KINDS)
      .flat()
      .filter((key) => !known.includes(key)),
  ).toEqual([]);
});

test('every form takes the packet, and shows no box twice', () => {
  for (const processorLabel of [
    'Stripe',
    'Shopify',
    'WooPayments',
    'PayPal',
    'Square',
    'eBay',
    'Braintree',
    'Adyen',
    '',
  ])
    for (const reasonCategory of REASON_KEYS) {
      const { boxes, name } = formOf({ processorLabel, reasonCategory });
      expect(Boolean(name)).toBe(Boolean(processorLabel));
      expect(boxes.filter(({ gives }) => gives === 'packet' || gives === 'pictures')).toHaveLength(1);
      expect(new Set(boxes.map(({ key }) => key)).size).toBe(boxes.length);
    }
});

test.each([
  ['ready', 'Stripe', {}, {}, undefined],
  ['out of date', 'Stripe', {}, { fingerprint: 1 }, 'The packet is out of date'],
  [
    'too large',
    'Stripe',
    { uploadLimit: 'stripe' },
    { uploadByteSize: 4_500_001 },
    'The packet is over its limit',
  ],
  ['too long', '', {}, { uploadPageCount: 20 }, 'The packet is over its limit'],
  [
    'made for a laxer limit',
    'Shopify',
    { uploadLimit: 'paypal' },
    { uploadByteSize: 2_000_000 },
    'The packet does not fit Shopify',
  ],
  ['not made for pictures', 'eBay', { uploadLimit: 'safe' }, {}, 'The packet does not fit eBay'],
])('a packet that is %s', (_, processorLabel, changes, packet, title) => {
  const made = caseWith({ processorLabel });
  const dossier = { ...made, dispute: { ...made.dispute, ...changes } };
  dossier.packets = [{ ...made.packets[0], fingerprint: planOf(dossier).fingerprint, ...packet }];
  expect(holdUpOf(formOf(dossier.dispute), dossier, planOf(dossier))?.title).toBe(title);
});

test('a tick lasts only as long as the text or file that it was for', () => {
  const before = stepsFor(caseWith({ processorLabel: 'PayPal' }));
  const ticks = before.reduce((list, step) => withTick(list, step, true), []);
  const after = stepsFor(
    caseWith({ processorLabel: 'PayPal', trackingNumber: '9400 2223' }, {}, { id: 'v2' }),
  );
  const isDone = Object.fromEntries(after.map(({ key, tick }) => [key, ticks.includes(tick)]));
  expect(isDone).toMatchObject({ carrier: true, trackingNumber: false, packet: false });
  expect(withTick(ticks, after[1], true)).toHaveLength(ticks.length);
});
