import { runsOf } from '../../utils/lists';
import { listOf } from '../../utils/words';
import { evidenceOfKeys } from '../checklist/checklist';
import { isInPacket, letterAt } from '../evidence/ordering';
import { citedEvidence, inOrder } from '../timeline/events';

const TRACKING_ITEMS = ['proof_of_shipment', 'delivery_verified', 'renewal_shipment'];

/** Functions that name the exhibits behind a fact, as "Exhibits A and C to F", or "" when there are none. */
export function citationsOf({ items, events, evidence }) {
  const inPacket = evidence.filter(isInPacket);
  function ofFiles(ids) {
    const cited = inPacket.flatMap(({ id }, index) => (ids.includes(id) ? index : []));
    const names = runsOf(cited).flatMap((run) =>
      run.length > 2 ? `${letterAt(run[0])} to ${letterAt(run.at(-1))}` : run.map(letterAt),
    );
    return cited.length ? `Exhibit${cited.length > 1 ? 's' : ''} ${listOf(names)}` : '';
  }
  const ofItems = (keys) => ofFiles(evidenceOfKeys(items, keys));
  const ofEvent = (event) => (event ? ofFiles(citedEvidence(event, items)) : '');
  const ofMoment = (kind, moment) =>
    ofEvent(inOrder(events).find((event) => event.kind === kind && event.occurredAt === moment));
  const ofTracking = () => ofItems(TRACKING_ITEMS) || ofItems(['proof_of_delivery']);
  return { ofFiles, ofItems, ofEvent, ofMoment, ofTracking };
}
