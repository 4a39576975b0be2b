import { itemsLinkedTo } from '../checklist/checklist';
import { guidanceFor } from '../checklist/guidance';
import { forNextCharge } from '../checklist/nextCharge';
import { startingGuess } from '../decision/odds';

// Most of the gathering and marking is already done.
const SHARE_OF_HOURS = 1 / 3;
const QUARTERS = 4;

const SUBSCRIPTION_HISTORY = ['order', 'access', 'cancellation', 'contact', 'policy'];
const OF_ONE_CHARGE = ['reminded', 'window_closed', 'listing_edited', 'period_ended'];

/** A subscription's history holds for each of its charges. Another order shares only the shop's policies. */
const isShared = ({ kind, starter }, { reasonCategory }) =>
  !OF_ONE_CHARGE.includes(starter) &&
  (reasonCategory === 'subscription_canceled' ? SUBSCRIPTION_HISTORY.includes(kind) : kind === 'policy');

/** A file that proved only the old charge keeps its crop and covers, but waits outside the packet and claims nothing. */
const setAside = (file) => ({
  ...file,
  included: false,
  caption: '',
  marks: file.marks.filter(({ kind }) => kind !== 'outline'),
});

function figuresFrom(source, details) {
  const hours = Math.min(source.estHours, startingGuess(details.reasonCategory).estHours);
  const keepsRate = details.currency === source.currency && !source.asksForRate;
  return {
    estHours: Math.ceil(hours * SHARE_OF_HOURS * QUARTERS) / QUARTERS,
    ...(keepsRate && { laborRateMinor: source.laborRateMinor }),
  };
}

/** What a dossier hands to the same customer's next dispute. Its records still carry the old ids. */
export function carriedOver(dossier, details) {
  const { dispute, items, events, evidence } = dossier;
  const { items: lasting, ...choices } = forNextCharge(dossier);
  const isSameKind = ['reasonCategory', 'productType'].every(
    (field) => (details[field] ?? dispute[field]) === dispute[field],
  );
  const isOfOldNotice = ({ id }) => itemsLinkedTo(items, id).some((item) => guidanceFor(item).forMerchant);
  const isOfOldCharge = ({ id }) => itemsLinkedTo(items, id).length > 0 && !itemsLinkedTo(lasting, id).length;
  return {
    details: { ...figuresFrom(dispute, details), ...(isSameKind && choices), ...details },
    items: lasting,
    events: events.filter((event) => isShared(event, dispute)),
    evidence: evidence
      .filter((file) => !isOfOldNotice(file))
      .map((file) => (isOfOldCharge(file) ? setAside(file) : file)),
  };
}

/** A checklist item or an event in the new case. `fileIds` maps each copied file's old id to its new one. */
export const rehomed = (record, id, caseId, fileIds) => ({
  ...record,
  id,
  caseId,
  evidenceIds: record.evidenceIds?.flatMap((old) => fileIds.get(old) ?? []) ?? null,
  // Places are kept, since a typed letter is found by its place. A file left behind reads as removed.
  ...(record.exhibitIds && { exhibitIds: record.exhibitIds.map((old) => fileIds.get(old) ?? old) }),
});
