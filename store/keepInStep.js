import { awaitsResponse } from '../services/cases/status';
import { fitChecklist } from '../services/checklist/checklist';
import { withFollowedOdds } from '../services/decision/odds';
import { withLettersKept } from '../services/letter/captionLetters';

const WEIGHED = ['case', 'checklist', 'events', 'evidence'];
const SHAPING = ['reasonCategory', 'productType', 'reasonCode', 'answers', 'defences', 'refundedMinor'];

/** Adds to a save what follows from it, whichever action made it: captions' letters, the checklist's shape, the odds. */
export function keptInStep({ records, device, read }, caseId, given) {
  const stored = (type) => records.get(type, caseId);
  const parts = given.evidence
    ? { ...given, evidence: withLettersKept(stored('evidence') ?? [], given.evidence) }
    : given;
  const next = (type) => (type in parts ? parts[type] : stored(type));
  const isKnown = (type) => records.isLoaded(type, caseId) && !records.isUnreadable(type, caseId);
  const dispute = next('case');
  if (!dispute || !WEIGHED.some((type) => type in parts) || !isKnown('checklist')) return parts;

  // A case that has been answered keeps its checklist through a change of templates.
  const mayRefit =
    awaitsResponse(dispute) || SHAPING.some((field) => dispute[field] !== stored('case')?.[field]);
  const held = next('checklist') ?? [];
  const items = mayRefit ? fitChecklist(held, dispute, device.newId) : held;
  const dossier = { dispute, items, events: next('events') ?? [], evidence: next('evidence') ?? [] };
  const followed = WEIGHED.every(isKnown) ? withFollowedOdds(dossier, read.session().today) : dispute;
  return {
    ...parts,
    ...(followed !== dispute && { case: followed }),
    ...(items !== held && { checklist: items }),
  };
}
