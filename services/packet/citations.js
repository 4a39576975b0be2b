import { listOf } from '../../utils/text';
import { evidenceOfKeys } from '../checklist/checklist';
import { lettersOf } from '../evidence/ordering';
import { citedEvidence, inOrder } from '../timeline/events';

const TRACKING_ITEMS = ['proof_of_shipment', 'delivery_verified', 'renewal_shipment'];

/** Functions that name the exhibits behind a fact, as "Exhibits A and C", or "" when there are none. */
export function citationsOf({ items, events, evidence }) {
  const letters = lettersOf(evidence);
  function ofFiles(ids) {
    const cited = [...letters].filter(([id]) => ids.includes(id)).map(([, letter]) => letter);
    return cited.length ? `Exhibit${cited.length > 1 ? 's' : ''} ${listOf(cited)}` : '';
  }
  const ofItems = (keys) => ofFiles(evidenceOfKeys(items, keys));
  const ofEvent = (event) => (event ? ofFiles(citedEvidence(event, items)) : '');
  const ofMoment = (kind, moment) =>
    ofEvent(inOrder(events).find((event) => event.kind === kind && event.occurredAt === moment));
  const ofTracking = () => ofItems(TRACKING_ITEMS) || ofItems(['proof_of_delivery']);
  return { ofFiles, ofItems, ofEvent, ofMoment, ofTracking };
}
