import { itemsLinkedTo } from '../checklist/checklist';
import { guidanceFor } from '../checklist/guidance';
import { isPdf } from '../evidence/fileTypes';
import { oneLine } from './prose';
import records from './records.json';

const PLAIN_EXAMPLE = 'The customer’s message, saying that all was well';

/** How the bank is told of an item's files: a `name` for the middle of a sentence. The merchant's own items have none. */
export const recordOf = (item) => records[item.templateKey];

const EXAMPLES_BY_REASON = {
  subscription_canceled: {
    receipt: 'The invoice, with the period that it pays for',
    access_log: 'The customer’s logins after the charge',
    service_proof: 'The customer’s check-ins after the charge',
    messages: 'The request to cancel, with its date',
  },
};

/** An example of "What it shows" for a file attached to this item, or to none. */
export const exampleFor = (item, { reasonCategory }) =>
  (item && (EXAMPLES_BY_REASON[reasonCategory]?.[item.templateKey] ?? recordOf(item)?.example)) ??
  PLAIN_EXAMPLE;

/** The merchant's own line, or "". An item's label, which earlier versions filled in, is not one. */
export function writtenCaption({ id, caption }, items) {
  const line = oneLine(caption);
  return itemsLinkedTo(items, id).some(({ label }) => label === line) ? '' : line;
}

const capitalized = (text) => text[0].toUpperCase() + text.slice(1);

/** What prints beside an exhibit's letter: what it shows, or else what it is. */
export function captionOf(file, { items }) {
  const record = itemsLinkedTo(items, file.id)
    .filter((item) => !item.isAside && !guidanceFor(item).forMerchant)
    .map(recordOf)
    .find(Boolean);
  const kind = isPdf(file) ? 'document' : file.look === 'object' ? 'photograph' : 'record';
  const written = writtenCaption(file, items);
  if (written) return /^[a-z]+\s/.test(written) ? capitalized(written) : written;
  return record ? capitalized(record.name.replace(/^(the|an?) /, '')) : `Supporting ${kind}`;
}
