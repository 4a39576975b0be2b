// Every processor's form for every reason, with the files really made.
import { device } from '../../device';
import { REASON_KEYS } from '../../records/case';
import { defencesFor } from '../../services/checklist/guidance';
import { lettersOf } from '../../services/evidence/ordering';
import { formOf } from '../../services/upload/forms';
import { slotsOf } from '../../services/upload/slots';
import { stepsOf } from '../../services/upload/steps';
import { sum } from '../../utils/lists';
import { TODAY } from '../support/cases';
import { named, textPdf } from '../support/makeFiles.mjs';
import { addFiles, storeWithCase } from './openStore';

// Characters in a text, bytes in a file, and bytes in all, written out again so that a slip in the data shows.
const LIMITS = {
  Stripe: [20_000, 4_500_000, 4_500_000],
  WooPayments: [20_000, 4_500_000, 4_500_000],
  Shopify: [2000, 1_999_999, 4_000_000],
  PayPal: [2000, 9_999_999, 50_000_000],
  Square: [500, 5_000_000, 5_000_000],
  eBay: [1000, 1_750_000, 1_750_000],
  Braintree: [2000, 4_000_000, 4_000_000],
  Adyen: [2000, 2_000_000, 2_000_000],
  'Card processor A': [2000, 1_900_000, 1_900_000],
};
const PRIVATE = /SECRET|77\.77|66\.66/;
const DETAILS = {
  title: 'SECRET title',
  customerNote: 'SECRET note',
  decisionNote: 'SECRET decision',
  feeMinor: 7777,
  orderRef: '1042',
  customerName: 'A. Buyer',
  itemDescription: 'A walnut desk organizer with three trays',
  shippingAddress: '1 Long Lane, Springfield',
  carrier: 'USPS',
  trackingNumber: '9400 1112 0620 1042',
};

async function caseFor(reasonCategory, printed) {
  const print = (html, paper) => printed.push(html) && device.print(html, paper);
  const store = await storeWithCase({ ...DETAILS, reasonCategory }, { device: { print } });
  const { actions, read } = store;
  actions.setDecisionInput('a', 'laborRateMinor', 6666);
  actions.chooseDefence('a', defencesFor(read.dossier('a').dispute)[0].key, true);
  await addFiles(
    store,
    await Promise.all([0, 1, 2].map(async (n) => named(`SECRET${n}.pdf`, await textPdf(`Proof ${n}`)))),
  );
  const { items, evidence } = read.dossier('a');
  items.forEach(
    (item, index) =>
      item.templateKey !== 'claim_details' &&
      actions.linkEvidence('a', item.id, evidence[index % 2].id, true),
  );
  for (const { id } of evidence)
    actions.updateEvidence('a', id, {
      caption: 'A record of the order that was kept at the time of the sale',
    });
  return store;
}

/** Each way that the form may be filled in, as its steps. */
async function waysToFill({ actions, read }) {
  const dossier = read.dossier('a');
  const form = formOf(dossier.dispute);
  const slots = slotsOf(dossier);
  const cuts = form.key === 'ebay' ? [await actions.makePicturePages('a')] : [undefined];
  if (slots.length) cuts.push(await actions.makeSlotFiles('a', slots));
  return cuts.map((cutFiles) => stepsOf(form, dossier, { businessName: 'Oak Shop', today: TODAY, cutFiles }));
}

test.each(REASON_KEYS)(
  '%s: all is within its limit, each exhibit is in one file, and nothing is private',
  async (reason) => {
    const printed = [];
    const store = await caseFor(reason, printed);
    const letters = [...lettersOf(store.read.dossier('a').evidence).values()];
    expect(letters).toEqual(['A', 'B', 'C']);
    let slotFileCount = 0;

    for (const [processorLabel, [textLimit, fileLimit, totalLimit]] of Object.entries(LIMITS)) {
      store.actions.editCase('a', { processorLabel });
      await store.actions.generatePacket('a');
      const { uploadPageCount } = store.read.dossier('a').packets.at(-1);

      for (const steps of await waysToFill(store)) {
        const texts = steps.flatMap(({ text }) => text ?? []);
        const files = steps.flatMap(({ file }) => file ?? []);
        expect(texts.length > 0 || processorLabel === 'Adyen').toBe(true);
        expect(texts.filter(({ length }) => length > textLimit)).toEqual([]);
        expect(files.filter(({ byteSize }) => byteSize > fileLimit)).toEqual([]);
        expect(sum(files, ({ byteSize }) => byteSize)).toBeLessThanOrEqual(totalLimit);
        expect([...texts, ...files.map(({ name }) => name)].join()).not.toMatch(PRIVATE);
        expect(files.some(({ bytes }) => bytes && Buffer.from(bytes).includes('SECRET'))).toBe(false);

        if (files[0].letters) {
          slotFileCount += files.length;
          expect(files.flatMap((file) => file.letters).sort()).toEqual(letters);
        } else expect(sum(files, ({ pageCount }) => pageCount)).toBe(uploadPageCount);
        if (processorLabel === 'eBay') expect(files.length).toBeLessThanOrEqual(5);
      }
    }
    expect(slotFileCount).toBeGreaterThanOrEqual(4);
    expect(printed.filter((html) => PRIVATE.test(html.replace(/style="[^"]*"|base64,[^"]*/g, '')))).toEqual(
      [],
    );
  },
);
