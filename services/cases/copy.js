import { itemsLinkedTo } from '../checklist/checklist';
import { guidanceFor } from '../checklist/guidance';
import { forNextCharge } from '../checklist/nextCharge';
import { startingGuess } from '../decision/odds';
import { pinned } from '../letter/captionLetters';

// Most of the gathering and marking is already done.
const SHARE_OF_HOURS = 1 / 3;
const QUARTERS = 4;

const SUBSCRIPTION_HISTORY = ['order', 'access', 'cancellation', 'contact', 'policy'];
const OF_ONE_CHARGE = ['reminded', 'window_closed', 'listing_edited', 'period_ended'];

/** A subscription's history holds for each of its charges. Another order shares only the shop's policies. */
const isShared = ({ kind, starter }, { reasonCategory }) =>
  !OF_ONE_CHARGE.includes(starter) &&
  (reasonCategory === 'subscription_canceled' ? SUBSCRIPTION_HISTORY.includes(kind) : kind === 'policy');

const NAMES_A_CHARGE = /\b(this|that|the|disputed)( \w+)? (charge|payment|invoice|renewal)\b/i;

/** Its crop and covers hold for any charge, but what was said and outlined was chosen for the old one. */
const withoutClaims = (file) => ({
  ...file,
  caption: '',
  marks: file.marks.filter(({ kind }) => kind !== 'outline'),
});

/** A file that proved only the old charge waits outside the packet. One that may cover the next period too stays in. */
function carriedFile(file, items, lasting) {
  const [before, after] = [items, lasting].map((list) => itemsLinkedTo(list, file.id));
  if (before.length && !after.length) return { ...withoutClaims(file), included: false };
  if (after.length && after.every((item) => guidanceFor(item).lastingFiles)) return withoutClaims(file);
  return NAMES_A_CHARGE.test(file.caption) ? { ...file, caption: '' } : file;
}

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
  return {
    details: { ...figuresFrom(dispute, details), ...(isSameKind && choices), ...details },
    items: lasting,
    events: events.filter((event) => isShared(event, dispute)),
    evidence: evidence
      .filter((file) => !isOfOldNotice(file))
      .map((file) => carriedFile(pinned(file, evidence), items, lasting)),
  };
}

/**
 * A record whose typed letters mean the copies. `fileIds` maps each copied file's old id to its new one.
 * Places are kept, since a letter is found by its place. A file left behind reads as removed.
 */
export const citingCopies = (record, fileIds) => ({
  ...record,
  exhibitIds: record.exhibitIds.map((old) => fileIds.get(old) ?? old),
});

/** A checklist item or an event in the new case. */
export const rehomed = (record, id, caseId, fileIds) => ({
  ...citingCopies(record, fileIds),
  id,
  caseId,
  evidenceIds: record.evidenceIds?.flatMap((old) => fileIds.get(old) ?? []) ?? null,
});
