import MurmurHash3 from 'imurmurhash';

import { REASONS } from '../../locales/en';
import { spelledDay, withTime } from '../../utils/dates';
import { formatWithCode } from '../../utils/money';
import { SAMPLE_SHOP } from '../cases/sample';
import { isPdf } from '../evidence/fileTypes';
import { isInPacket, letterAt } from '../evidence/ordering';
import { withDisputeInPlace } from '../timeline/events';
import { factsOf } from '../timeline/facts';
import { citationsOf } from './citations';
import { draftStatement } from './statement';

const STATE_WORDS = { done: 'Done', open: 'Open', unavailable: 'Not available' };
const DELIVERY_LABELS = { physical: 'Delivered', digital: 'Access provided', service: 'Service provided' };

function summaryOf({ dispute, events }, cite, today) {
  const { delivered } = factsOf(dispute, events, today);
  const isPhysical = dispute.productType === 'physical';
  const row = (label, value, exhibits = '') => (value ? { label, value, exhibits } : []);
  return [
    row('Dispute ID', dispute.disputeId),
    row('Reason', REASONS[dispute.reasonCategory] + (dispute.reasonCode && ` (${dispute.reasonCode})`)),
    row('Disputed amount', formatWithCode(dispute.amountMinor, dispute.currency)),
    row('Order', dispute.orderRef, cite.ofItems(['receipt'])),
    row(
      'Other order',
      dispute.reasonCategory === 'duplicate' && dispute.otherOrderRef,
      cite.ofItems(['other_receipt']),
    ),
    row('Customer', dispute.customerName),
    row('Payment date', dispute.paymentDate && spelledDay(dispute.paymentDate)),
    row(
      'Tracking number',
      isPhysical && dispute.trackingNumber && `${dispute.carrier} ${dispute.trackingNumber}`.trim(),
      cite.ofTracking(),
    ),
    row(
      DELIVERY_LABELS[dispute.productType],
      delivered && spelledDay(delivered),
      cite.ofMoment('delivery', delivered),
    ),
    row('Dispute opened', spelledDay(dispute.disputeDate)),
  ].flat();
}

function tilesOf(file) {
  const { parts, pages, pageCount } = file.prepared;
  if (isPdf(file))
    return pages.map((page, index) => ({
      index,
      label: pageCount > 1 ? `page ${page} of ${pageCount}` : '',
    }));
  return parts
    .map((size, index) => ({
      ...size,
      index,
      label: parts.length > 1 ? `part ${index + 1} of ${parts.length}` : '',
    }))
    .filter(({ index }) => !file.omittedParts.includes(index));
}

function exhibitOf(file, position) {
  const { stem, extension, pairings, bytes } = file.prepared;
  return {
    id: file.id,
    letter: letterAt(position),
    caption: file.caption || (isPdf(file) ? 'Document' : 'Image'),
    isPdf: isPdf(file),
    tiles: tilesOf(file),
    rendition: { stem, extension, bytes },
    pairings,
  };
}

/**
 * The allow-list: a packet prints this and nothing else. Odds, costs, notes, the private title and
 * file names stay out because nothing here reads them.
 */
export function contentsOf(dossier, businessName, today) {
  const { dispute, items, events, evidence } = dossier;
  const cite = citationsOf(dossier);
  const has = (section) => !dispute.omittedSections.includes(section);
  const timelineRow = (event) => ({
    when: withTime(spelledDay, event.occurredAt),
    description: event.description,
    exhibits: cite.ofEvent(event),
    isDispute: Boolean(event.isDispute),
  });
  const checklistRow = (item) => ({
    label: item.label + (item.required ? ' (required)' : ''),
    state: STATE_WORDS[item.state],
    reason: item.unavailableReason,
    exhibits: cite.ofFiles(item.evidenceIds),
  });
  return {
    isSample: !dispute.isRealCase,
    businessName: dispute.isRealCase ? businessName : SAMPLE_SHOP,
    summary: summaryOf(dossier, cite, today),
    statement: has('statement') ? (dispute.statement?.text ?? draftStatement(dossier, today)) : '',
    timeline: has('timeline') ? withDisputeInPlace(events, dispute.disputeDate).map(timelineRow) : [],
    checklist: has('checklist') ? items.map(checklistRow) : [],
    hasIndex: has('index'),
    exhibits: evidence.filter(isInPacket).map(exhibitOf),
  };
}

/** Changes whenever the packet would, which is how an earlier one is known to be out of date. */
export const fingerprintOf = (contents, limit) =>
  new MurmurHash3(JSON.stringify([contents, limit.bytes])).result();

/** Mastercard's system takes names of at most 16 letters and digits. */
export function packetNames({ orderRef }) {
  const reference = orderRef
    .replace(/^order/i, '')
    .replace(/[^A-Za-z0-9]/g, '')
    .slice(-11);
  return reference
    ? { upload: `Order${reference}.pdf`, review: `Draft${reference}.pdf` }
    : { upload: 'Evidence.pdf', review: 'ReviewDraft.pdf' };
}
