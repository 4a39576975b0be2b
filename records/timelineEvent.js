import { declareRecord } from './declare';
import { id, list, moment, oneOf, orNull, requiredText, text } from './fields';

/** In the order that such things happen, which is how events of one day are sorted. */
export const EVENT_KIND_KEYS = [
  'order',
  'payment',
  'promised_delivery',
  'shipment',
  'delivery',
  'access',
  'renewal',
  'cancellation',
  'contact',
  'refund_request',
  'return',
  'refund_issued',
  'policy',
  'other',
];

export const timelineEvent = declareRecord('timeline event', {
  managed: { id: id(), caseId: id() },
  editable: {
    kind: oneOf(EVENT_KIND_KEYS),
    occurredAt: moment(),
    description: requiredText(300),
    /** The exhibits when the description was typed, which say what file each of its letters means. */
    exhibitIds: list(id()),
    starter: orNull(text()),
    /** Null until the merchant picks the files that show it; until then it cites those in which its date was read. */
    evidenceIds: orNull(list(id())),
  },
});
