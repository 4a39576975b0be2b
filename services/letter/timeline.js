import { EVENT_KINDS } from '../../locales/en';
import { chosenDefences } from '../checklist/guidance';
import { citedEvidence, fitsCase, starterOf, withDisputeInPlace } from '../timeline/events';
import { citationOf, exhibitIdsOf, forPrint, relettered } from './citations';
import { enteredFacts } from './facts';

const PART_DELIVERED = 'Part of the order delivered';

/** The events around the dispute's opening, each with its citation and in today's exhibit letters. */
export function citedEvents(dossier) {
  const { dispute, events, evidence } = dossier;
  const exhibitIds = exhibitIdsOf(evidence);
  const isPartly = chosenDefences(dispute).some(({ key }) => key === 'partly');
  const isStockDelivery = ({ kind, description }) =>
    kind === 'delivery' && [starterOf('delivered').label, EVENT_KINDS.delivery].includes(description);
  return withDisputeInPlace(events, dispute).map((event) => ({
    ...event,
    description:
      isPartly && isStockDelivery(event)
        ? PART_DELIVERED
        : relettered(event.description, event.exhibitIds, evidence),
    exhibits: citationOf(citedEvidence(event, dossier), exhibitIds),
  }));
}

/** The bank is not shown an event that has yet to happen, does not fit what was sold, or has a guessed date. */
export function printedEvents(dossier, today) {
  const aheadIds = enteredFacts(dossier, today).future.map(({ id }) => id);
  return citedEvents(dossier)
    .filter((event) => fitsCase(dossier.dispute)(event) && !aheadIds.includes(event.id))
    .filter(({ isDispute }) => !(isDispute && dossier.dispute.isDisputeDateAssumed))
    .map((event) => ({ ...event, description: forPrint(event.description) }));
}
