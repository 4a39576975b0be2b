import { currentItems, isOwnItem, isWorkedOn } from './checklist';
import { chosenAcceptSituations, chosenDefences, guidanceFor, questionsFor } from './guidance';

const lastingKeys = (entries) => entries.filter(({ lasting }) => lasting).map(({ key }) => key);

/** A log may cover the next period too, so its files come along, unticked. */
function carriedItem(item) {
  const { lasting, lastingFiles } = guidanceFor(item);
  if (isOwnItem(item) || (lasting && isWorkedOn(item))) return item;
  const hasFiles = lastingFiles && item.evidenceIds.length > 0;
  return hasFiles ? { ...item, state: 'open', answer: '', unavailableReason: '' } : [];
}

/**
 * What holds for the same customer's next charge: their consent, the terms, their history. Whatever is a
 * claim about one charge (its receipt, its delivery, use in its period, a refund) has to be made again.
 */
export function forNextCharge({ dispute, items }) {
  const questions = lastingKeys(questionsFor(dispute));
  return {
    answers: Object.fromEntries(Object.entries(dispute.answers).filter(([key]) => questions.includes(key))),
    defences: lastingKeys(chosenDefences(dispute)),
    acceptSituations: lastingKeys(chosenAcceptSituations(dispute)),
    items: currentItems(items).flatMap(carriedItem),
  };
}
