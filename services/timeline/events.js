import { EVENT_KINDS } from '../../locales/en';
import { EVENT_KIND_KEYS, timelineEvent } from '../../records/timelineEvent';
import { dayOf, readDay, timeOf, toMoment } from '../../utils/dates';
import { ascending } from '../../utils/lists';
import { readChoice, readForm, readText } from '../../utils/forms';
import { evidenceOfKeys } from '../checklist/checklist';
import { fitsProduct } from '../checklist/guidance';
import { forEditing } from '../letter/citations';
import { showsDay } from '../reading/shown';
import data from './starters.json';

export const MAX_EVENTS = 200;
export const DESCRIPTION_LIMIT = timelineEvent.limits.description;

// Where a kind has one meaning, an event entered without a starter cites the same files.
const PLAIN_STARTERS = [
  'ordered',
  'paid',
  'promised',
  'shipped',
  'delivered',
  'access_sent',
  'performed',
  'used',
  'renewed',
  'canceled',
  'refund_asked',
  'returned',
  'refunded',
];

export const starterOf = (key) => data.starters[key];

/** The events that matter to this reason and are not on the timeline yet. */
export const startersFor = (dispute, events) =>
  data.byReason[dispute.reasonCategory]
    .map((key) => ({ key, ...starterOf(key) }))
    .filter(fitsProduct(dispute.productType))
    .filter(({ key }) => !events.some(({ starter }) => starter === key));

/** By day; within a day, untimed events come first, in the order that such things happen. */
export const inOrder = (events) =>
  [...events].sort(
    (a, b) =>
      ascending(a.occurredAt, b.occurredAt) ||
      EVENT_KIND_KEYS.indexOf(a.kind) - EVENT_KIND_KEYS.indexOf(b.kind),
  );

/** The events in order, with the opening of the dispute after those of its day. */
export function withDisputeInPlace(events, { disputeDate, stage }) {
  const sorted = inOrder(events);
  const isEarlier = ({ occurredAt }) => dayOf(occurredAt) <= disputeDate;
  const opened = {
    id: 'dispute',
    isDispute: true,
    occurredAt: disputeDate,
    description: stage === 'inquiry' ? 'Inquiry opened' : 'Dispute opened',
    evidenceIds: [],
  };
  return [...sorted.filter(isEarlier), opened, ...sorted.filter((event) => !isEarlier(event))];
}

/**
 * The files that the merchant linked to an event or, until they do, those in which its date was read. Only files
 * of the items that bear on it count, since a log may hold any day by chance.
 */
export function citedEvidence({ starter, occurredAt, evidenceIds }, { items, evidence }) {
  if (evidenceIds) return evidenceIds;
  const ids = evidenceOfKeys(items, starterOf(starter)?.cites ?? []);
  return evidence
    .filter((file) => occurredAt && ids.includes(file.id) && showsDay(file, dayOf(occurredAt)))
    .map(({ id }) => id);
}

const KIND_TYPES = { shipment: ['physical'], return: ['physical'] };

/** False for an event that was entered for another type of product, such as a shipment of software. */
export const fitsCase = (dispute) => (event) =>
  fitsProduct(dispute.productType)({ types: KIND_TYPES[event.kind] ?? starterOf(event.starter)?.types });

export function eventFormOf(event, starter = null, evidence = []) {
  if (event) {
    const description = forEditing(event.description, event.exhibitIds, evidence);
    return { ...event, description, day: dayOf(event.occurredAt), time: timeOf(event.occurredAt) };
  }
  const { kind = null, label = '' } = starterOf(starter) ?? {};
  return { starter, kind, description: label, day: '', time: '', evidenceIds: null };
}

/** The description follows the kind until the merchant has written their own. */
export function withKind(form, kind, productType) {
  if (kind === form.kind) return form;
  const isStock = ['', EVENT_KINDS[form.kind], starterOf(form.starter)?.label].includes(form.description);
  const starter =
    PLAIN_STARTERS.find((key) => starterOf(key).kind === kind && fitsProduct(productType)(starterOf(key))) ??
    null;
  const stock = kind === 'other' ? '' : EVENT_KINDS[kind];
  return { ...form, kind, starter, description: isStock ? stock : form.description };
}

export function readEventForm(form) {
  const day = readDay(form.day, 'Choose the date.');
  return readForm({
    kind: readChoice(form.kind, EVENT_KIND_KEYS, 'Choose what happened.'),
    occurredAt: day.error ? day : { value: toMoment(day.value, form.time) },
    description: readText(form.description, DESCRIPTION_LIMIT, 'Say what happened.'),
    starter: { value: form.starter },
    evidenceIds: { value: form.evidenceIds },
  });
}
