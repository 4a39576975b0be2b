import { declareRecord } from './declare';
import { currency, decimal, id, instant, NOTE_LIMIT, oneOf, text, whole } from './fields';

export const RESULT_KEYS = ['won', 'lost', 'partial', 'withdrawn'];
export const ROOT_CAUSE_KEYS = [
  'friendly_fraud',
  'true_fraud',
  'shipping_issue',
  'product_issue',
  'unclear_policy',
  'billing_descriptor',
  'customer_service',
  'other',
];

export const outcomeRecord = declareRecord('outcome', {
  managed: { caseId: id(), currency: currency(), closedAt: instant() },
  editable: {
    result: oneOf(RESULT_KEYS),
    recoveredMinor: whole(),
    actualHours: decimal(0),
    rootCause: oneOf(ROOT_CAUSE_KEYS),
    notes: text(NOTE_LIMIT),
  },
});
