import { itemsLinkedTo } from '../checklist/checklist';
import { isPdf } from '../evidence/fileTypes';
import { captionToday } from './captionLetters';
import { forPrint } from './citations';
import { asHeading, oneLine } from './prose';
import records from './records.json';

const PLAIN_EXAMPLE = 'The customer’s message, saying that all was well';

/** How the bank is told of an item's files: a `name` for the middle of a sentence. The merchant's own items have none. */
export const recordOf = ({ templateKey, reason }) =>
  records[templateKey] && { ...records[templateKey], ...records[templateKey][reason] };

/** An example of "What it shows" for a file attached to this item, or to none. */
export const exampleFor = (item) => (item && recordOf(item)?.example) ?? PLAIN_EXAMPLE;

/** The merchant's own line, or "". An item's label, which earlier versions filled in, is not one. */
export function writtenCaption(file, { items, evidence }) {
  const line = oneLine(forPrint(captionToday(file, evidence)));
  return itemsLinkedTo(items, file.id).some(({ label }) => label === line) ? '' : line;
}

/** What prints beside an exhibit's letter: what it shows, or else what it is. */
export function captionOf(file, { items, evidence }) {
  const written = writtenCaption(file, { items, evidence });
  if (written) return asHeading(written);
  const named = itemsLinkedTo(items, file.id).filter((item) => !item.isAside && recordOf(item));
  // A tracking page that also proves the shipment is best named for the delivery, which comes later.
  const item = named.find(({ templateKey }) => templateKey === 'receipt') ?? named.at(-1);
  if (item) return asHeading(recordOf(item).name.replace(/^(the|an?) /, ''));
  return `Supporting ${isPdf(file) ? 'document' : file.look === 'object' ? 'photograph' : 'record'}`;
}
