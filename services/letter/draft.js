import { SAMPLE_SHOP } from '../cases/sample';
import { exhibitIdsOf } from './citations';
import { pointConflicts } from './conflicts';
import { letterFacts } from './facts';
import { furtherParagraphs } from './further';
import { groundsOf } from './grounds';
import { createWriter } from './paragraphs';
import { wordsOf } from './particulars';
import { MOST_POINTS, rankedPoints, stakeOf, standingPoints } from './ranking';
import { createSlots } from './slots';
import { fill } from './template';

// `lead` is the start of the text that prints in bold, `brief` a shorter wording, and `rests` the point that it needs.
const BLANK = { lead: '', brief: '', rests: '', itemKeys: [] };

export const senderOf = (dispute, businessName) => (dispute.isRealCase ? businessName : SAMPLE_SHOP);

function slotsFor(dispute, known, standing, exhibitIds) {
  const { flag, share } = stakeOf(dispute, standing);
  const claimed = standing.filter(({ defence, proof }) => defence || proof);
  const flags = new Set([
    ...known.flags,
    flag,
    ...standing.map(({ key }) => `point.${key}`),
    ...claimed.map(({ key }) => `claimed.${key}`),
  ]);
  return createSlots({ ...known, flags, words: wordsOf(dispute, share) }, exhibitIds);
}

/** The letter that the case supports. Every sentence rests on something that the merchant chose, ticked, dated or wrote. */
export function draftOf(dossier, { businessName, today }) {
  const { dispute, evidence } = dossier;
  const exhibitIds = exhibitIdsOf(evidence);
  const { argument, items, known, raised } = groundsOf(dossier, letterFacts(dossier, today));
  const { standing, held } = standingPoints(raised, pointConflicts(dossier, today));
  const slots = slotsFor(dispute, known, standing, exhibitIds);
  const writer = createWriter(dossier, items, slots, exhibitIds);

  const ranked = rankedPoints(standing, writer);
  const thesis = ranked.find(({ answer }) => fill(answer, slots));
  const opening = [argument.claim, thesis?.answer ?? argument.noAnswer].map((template) =>
    fill(template, slots),
  );

  // The sale is first to name its facts, but a point that rests on the receipt is first to describe it.
  const finishSale = writer.begin({ lead: argument.sale, owners: writer.itemsOf(['receipt']) });
  const points = ranked
    .map((point) => ({ ...writer.write(point), rests: point.key }))
    .filter(({ text }) => text);
  const sale = finishSale();

  const spokenFor = [
    ...ranked.flatMap(({ owners }) => owners),
    ...writer.itemsOf(['receipt', ...held.flatMap((point) => point.items)]),
  ];
  const others = items.filter((item) => item.state === 'done' && !spokenFor.includes(item));
  const body = [...points, ...furtherParagraphs(writer, others, points.length)].filter(({ text }) => text);
  const sender = senderOf(dispute, businessName);

  return [
    { key: 'sale', role: 'sale', text: sale.text },
    { key: 'opening', role: 'opening', text: opening.join(' '), rests: thesis?.key ?? '' },
    ...body.map((paragraph, index) => ({ ...paragraph, role: index < MOST_POINTS ? 'point' : 'further' })),
    { key: 'request', role: 'request', text: fill(argument.request, slots) },
    { key: 'sender', role: 'sender', text: sender && `Submitted by ${sender}` },
  ]
    .filter(({ text }) => text)
    .map((paragraph) => ({ ...BLANK, ...paragraph }));
}
