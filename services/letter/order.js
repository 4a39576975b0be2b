import { citedIn, exhibitIdsOf } from './citations';

/** The exhibits in the order that a letter's points call on them, then the rest; null when they are so already. */
export function argumentOrder({ paragraphs }, evidence) {
  const current = exhibitIdsOf(evidence);
  const cited = paragraphs
    .filter(({ role }) => role !== 'sale')
    .flatMap(({ text }) => citedIn(text, current).flat());
  const order = [...new Set([...cited, ...current])].filter(Boolean);
  return order.every((id, place) => id === current[place]) ? null : order;
}
