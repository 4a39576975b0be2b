import { withTime, spelledDay } from '../../utils/dates';
import { currentItems } from '../checklist/checklist';
import { isInPacket, letterAt } from '../evidence/ordering';
import { captionOf } from '../letter/captions';
import { citationOf, exhibitIdsOf } from '../letter/citations';
import { senderOf } from '../letter/draft';
import { printedParagraphs } from '../letter/letter';
import { summaryOf } from '../letter/summary';
import { printedEvents } from '../letter/timeline';

const STATE_WORDS = { done: 'Done', open: 'Open', unavailable: 'Not available' };

/**
 * The allow-list: a packet prints this and nothing else. Odds, costs, notes, the private title and
 * file names stay out because nothing here reads them.
 */
export function contentsOf(dossier, businessName, today) {
  const { dispute, items, evidence } = dossier;
  const exhibitIds = exhibitIdsOf(evidence);
  const has = (section) => !dispute.omittedSections.includes(section);
  const paragraph = ({ role, number, lead, text }) => ({ role, number, lead, text });
  const timelineRow = ({ occurredAt, description, exhibits, isDispute = false }) => ({
    when: withTime(spelledDay, occurredAt),
    description,
    exhibits,
    isDispute,
  });
  const checklistRow = (item) => ({
    label: item.label + (item.required ? ' (required)' : ''),
    state: STATE_WORDS[item.state],
    reason: item.state === 'unavailable' ? item.unavailableReason : '',
    exhibits: citationOf(item.evidenceIds, exhibitIds),
  });
  return {
    isSample: !dispute.isRealCase,
    title: `Response to ${dispute.stage}`,
    businessName: senderOf(dispute, businessName),
    summary: summaryOf(dossier, today),
    letter: has('statement') ? printedParagraphs(dossier, { businessName, today }).map(paragraph) : [],
    timeline: has('timeline') ? printedEvents(dossier, today).map(timelineRow) : [],
    checklist: has('checklist') ? currentItems(items).map(checklistRow) : [],
    hasIndex: has('index'),
    exhibits: evidence
      .filter(isInPacket)
      .map((file, place) => ({ id: file.id, letter: letterAt(place), caption: captionOf(file, dossier) })),
  };
}
