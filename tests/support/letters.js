// Cases with files, for tests of the letter.
import { fitChecklist, linked } from '../../services/checklist/checklist';
import { letterOf, printedParagraphs, textOf } from '../../services/letter/letter';
import { editedStatement } from '../../services/letter/editing';
import { dossierWith, TODAY } from './cases';
import { fileWith } from './evidence';

export const CONTEXT = { businessName: 'Fern & Kiln', today: TODAY };

const box = { x: 0.1, y: 0.1, width: 0.5, height: 0.05 };

/** `reads` lists the days that were read in it, and `quotes` the passages that were outlined and confirmed. */
const exhibitWith = ({ reads = [], quotes = [], ...fields }) =>
  fileWith({
    marks: quotes.map((quote, index) => ({ id: `mark${index}`, page: 1, kind: 'outline', box, quote })),
    readPages: {
      1: { rotation: 0, isRead: true, cards: [], dates: reads.map((day) => ({ days: [day], box })) },
    },
    ...fields,
  });

/** `files` maps each file's id to its fields and the items that it `proves`; `written` maps items to answers. */
export function caseWith({ files = {}, written = {}, ...details } = {}) {
  const dossier = dossierWith(details);
  const withWork = (item) => {
    const ids = Object.keys(files).filter((id) => files[id].proves?.includes(item.templateKey));
    const answer = written[item.templateKey];
    return ids.reduce(linked, answer ? { ...item, answer, state: 'done' } : item);
  };
  return {
    ...dossier,
    items: dossier.items.map(withWork),
    evidence: Object.entries(files).map(([id, { proves, ...fields }]) => exhibitWith({ id, ...fields })),
  };
}

export function withDetails(dossier, details) {
  const dispute = { ...dossier.dispute, ...details };
  let count = 0;
  return { ...dossier, dispute, items: fitChecklist(dossier.items, dispute, () => `added${(count += 1)}`) };
}

/** The statement in its field, and as it prints. */
export const shownText = (dossier) => textOf(letterOf(dossier, CONTEXT).paragraphs);
export const printedText = (dossier) => textOf(printedParagraphs(dossier, CONTEXT));

/** The case after the merchant has changed the statement's text and saved it. */
export function edited(dossier, change) {
  const statement = editedStatement(change(shownText(dossier)), letterOf(dossier, CONTEXT), dossier.evidence);
  return { ...dossier, dispute: { ...dossier.dispute, statement } };
}

export const DINNER_SET = {
  amountMinor: 18_640,
  orderRef: '1847',
  itemDescription: 'Stoneware dinner set',
  customerName: 'Zoë Ångström',
  cardLastFour: '4417',
  shippingAddress: '418 Example Court\nSampleton 00000',
  carrier: 'UPS',
  trackingNumber: '1Z84F7R20391447265',
  defences: ['delivered', 'acknowledged'],
  dates: { ordered: '2027-02-01', shipped: '2027-02-02', delivered: '2027-02-08' },
  files: {
    order: { proves: ['receipt', 'order_address'], reads: ['2027-02-01'] },
    tracking: {
      proves: ['proof_of_shipment', 'proof_of_delivery'],
      reads: ['2027-02-02', '2027-02-08'],
      quotes: ['Left at Front Door'],
    },
    door: { proves: ['delivery_location'], caption: 'Parcel at the door of number 418' },
    thread: {
      proves: ['possession'],
      caption: 'her email of 9 February',
      quotes: ['The box came Monday, thanks.'],
    },
  },
};
