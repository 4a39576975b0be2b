import { timelineEvent } from '../records/timelineEvent';
import { exhibitIdsOf } from '../services/letter/citations';
import { MAX_EVENTS } from '../services/timeline/events';
import { Problem } from '../utils/problem';

export function createTimelineActions({ dossierOf, save }) {
  const othersThan = (caseId, id) => dossierOf(caseId).events.filter((event) => event.id !== id);

  return {
    saveEvent(caseId, id, values) {
      const others = othersThan(caseId, id);
      if (others.length >= MAX_EVENTS) throw new Problem(`A case holds at most ${MAX_EVENTS} events.`);
      const exhibitIds = exhibitIdsOf(dossierOf(caseId).evidence);
      save(caseId, { events: [...others, timelineEvent.create({ ...values, exhibitIds, id, caseId })] });
    },
    deleteEvent: (caseId, id) => save(caseId, { events: othersThan(caseId, id) }),
  };
}
