import { currentItems, isOwnItem, isWorkedOn } from './checklist';
import { chosenAcceptSituations, chosenDefences, guidanceFor, questionsFor } from './guidance';

const lastingKeys = (entries) => entries.filter(({ lasting }) => lasting).map(({ key }) => key);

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
    items: currentItems(items).filter(
      (item) => isOwnItem(item) || (isWorkedOn(item) && guidanceFor(item).lasting),
    ),
  };
}
