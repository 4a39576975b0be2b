import { guidanceFor } from '../checklist/guidance';
import { SAMPLE_SHOP } from '../cases/sample';
import { contestedMinor } from '../decision/shares';
import { recordOf } from './captions';
import { citationOf, exhibitIdsOf } from './citations';
import { pointConflicts } from './conflicts';
import { letterFacts } from './facts';
import { groundsOf } from './grounds';
import { createWriter } from './paragraphs';
import { wordsOf } from './particulars';
import { citing } from './prose';
import { createSlots } from './slots';
import { fill } from './template';

const FEWEST_POINTS = 3;
export const MOST_POINTS = 5;

export const senderOf = (dispute, businessName) => (dispute.isRealCase ? businessName : SAMPLE_SHOP);

/** The points that the case raises and nothing contradicts or covers, strongest first, and those held back. */
function standingPoints(raised, conflicts) {
  const heldKeys = conflicts.flatMap(({ points }) => points);
  const free = raised.filter(({ key }) => !heldKeys.includes(key));
  // A held claim of a part delivery still keeps the letter from saying that all was delivered.
  const covering = raised.filter((point) => free.includes(point) || point.isPartial).map(({ key }) => key);
  return {
    standing: free.filter(({ unless }) => !unless.some((key) => covering.includes(key))),
    held: raised.filter((point) => !free.includes(point)),
  };
}

/** How much of the sum the points answer for: `share` is 0 where it is a part that has not been given. */
function stakeOf(dispute, standing) {
  const argued = standing.filter(({ answer }) => answer);
  const has = (key) => standing.some((point) => point.key === key);
  const refunded = has('part_refunded') ? dispute.refundedMinor : 0;
  if (standing.some(({ isPartial }) => isPartial) && !has('refunded') && !has('withdrawn'))
    return { flag: 'isPartial', share: dispute.suppliedMinor && contestedMinor(dispute) };
  if (has('part_refunded') && (argued.length === 1 || contestedMinor(dispute) === refunded))
    return { flag: 'isRefundOnly', share: refunded };
  return { flag: 'isWhole', share: 0 };
}

/**
 * The best five, keeping every defence that the merchant chose and every strong item before any other.
 * A point with an exhibit behind it goes before one without, unless that one sets the sum that is asked for.
 */
function rankedPoints(standing, writer) {
  const weighed = standing.map((point) => {
    const own = writer.itemsOf(point.items);
    const owners = writer.filesOf(own).length ? own : [...own, ...writer.itemsOf(point.otherwise)];
    const isStrong = own.some((item) => guidanceFor(item).strong);
    const isProved = writer.filesOf(owners).length > 0 || point.hasCitedDate || writer.hasWords(owners);
    return {
      ...point,
      owners,
      leads: isProved || Boolean(point.isPartial || point.settles),
      isKept: Boolean(point.defence) || isStrong || writer.hasWords(owners),
    };
  });
  const ordered = [...weighed.filter(({ leads }) => leads), ...weighed.filter(({ leads }) => !leads)];
  const room = Math.max(0, MOST_POINTS - ordered.filter(({ isKept }) => isKept).length);
  const admitted = ordered.filter(({ isKept }) => !isKept).slice(0, room);
  return ordered.filter((point) => point.isKept || admitted.includes(point));
}

/** Paragraphs for ticked items and loose files that no point has told of. */
function furtherParagraphs(writer, leftItems, count) {
  const candidates = [
    ...leftItems.map((item) => ({
      key: `item:${item.templateKey || item.id}`,
      item,
      owners: [item],
      files: writer.filesOf([item]),
    })),
    ...writer.loose.map((file) => ({ key: `file:${file.id}`, owners: [], files: [file] })),
  ];
  const paragraphs = [];
  const writeThose = (isWanted) =>
    candidates.forEach((candidate) => {
      const { key, item, files } = candidate;
      if (
        paragraphs.some((written) => written.key === key) ||
        !isWanted(candidate, count + paragraphs.length)
      )
        return;
      const record = item && recordOf(item);
      const lead = record?.lead ?? (record && files.length > 0 ? `We enclose ${record.name}.` : []);
      paragraphs.push(writer.write({ ...candidate, lead }));
    });
  const isReceipt = ({ item }) => item?.templateKey === 'receipt';
  const isStrong = ({ item, files }) => item && guidanceFor(item).strong && files.length > 0;
  writeThose((candidate) => writer.hasWords(candidate.owners, candidate.files) || isStrong(candidate));
  writeThose(
    (candidate, made) => made < MOST_POINTS && !isReceipt(candidate) && writer.hasCaption(candidate.files),
  );
  writeThose(
    ({ item, files }, made) =>
      made < FEWEST_POINTS && item?.templateKey && !isReceipt({ item }) && files.length > 0,
  );
  return paragraphs;
}

/**
 * The letter that the case supports, as paragraphs { key, role, text, lead, brief, rests }. Every sentence rests on
 * something that the merchant chose, ticked, dated or wrote.
 */
export function draftOf(dossier, { businessName, today }) {
  const { dispute, evidence } = dossier;
  const exhibitIds = exhibitIdsOf(evidence);
  const { argument, items, known, raised } = groundsOf(dossier, letterFacts(dossier, today));
  const { standing, held } = standingPoints(raised, pointConflicts(dossier, today));
  const { flag, share } = stakeOf(dispute, standing);
  const flags = new Set([
    ...known.flags,
    flag,
    ...standing.flatMap(({ key, defence, proof }) => [
      `point.${key}`,
      ...(defence || proof ? [`claimed.${key}`] : []),
    ]),
  ]);
  const slots = createSlots({ ...known, flags, words: wordsOf(dispute, share) }, exhibitIds);
  const writer = createWriter(dossier, items, slots, exhibitIds);

  const ranked = rankedPoints(standing, writer);

  const sale = fill(argument.sale, slots);
  const receipts = writer.filesOf(writer.itemsOf(['receipt'])).map(({ id }) => id);
  const [saleDate] = slots.takeDates();
  const receiptCitation = citationOf(receipts, exhibitIds);
  const claim = fill(argument.claim, slots);
  const thesis = ranked.find(({ answer }) => fill(answer, slots));
  const answer = fill(thesis?.answer ?? argument.noAnswer, slots);
  const saleSentences = !sale
    ? []
    : saleDate
      ? [
          sale,
          receiptCitation &&
            !receipts.every((id) => saleDate.ids.includes(id)) &&
            `See ${receiptCitation} for the receipt.`,
        ]
      : [citing(sale, receiptCitation)];

  const points = ranked
    .map((point) => ({ ...writer.write(point), rests: point.key }))
    .filter(({ text }) => text);
  const spokenFor = [
    ...ranked.flatMap(({ owners }) => owners),
    ...writer.itemsOf(held.flatMap((point) => point.items)),
  ];
  const leftItems = items.filter((item) => item.state === 'done' && !spokenFor.includes(item));
  const body = [...points, ...furtherParagraphs(writer, leftItems, points.length).filter(({ text }) => text)];
  const sender = senderOf(dispute, businessName);

  return [
    { key: 'sale', role: 'sale', text: saleSentences.filter(Boolean).join(' ') },
    { key: 'opening', role: 'opening', text: `${claim} ${answer}`, rests: thesis?.key ?? '' },
    ...body.map((paragraph, index) => ({ ...paragraph, role: index < MOST_POINTS ? 'point' : 'further' })),
    { key: 'request', role: 'request', text: fill(argument.request, slots) },
    { key: 'sender', role: 'sender', text: sender && `Submitted by ${sender}` },
  ]
    .filter(({ text }) => text)
    .map((paragraph) => ({
      lead: '',
      brief: '',
      rests: '',
      itemKeys: [],
      fileIds: [],
      ...paragraph,
    }));
}
