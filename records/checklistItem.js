import { REASON_KEYS } from './case';
import { declareRecord } from './declare';
import { flag, id, list, NOTE_LIMIT, oneOf, requiredText, text } from './fields';

export const checklistItem = declareRecord('checklist item', {
  managed: {
    id: id(),
    caseId: id(),
    /** With `reason`, names the template's entry. Both are empty on the merchant's own items. */
    templateKey: text(),
    reason: oneOf(['', ...REASON_KEYS], ''),
    label: requiredText(80),
    required: flag(),
    state: oneOf(['open', 'done', 'unavailable'], 'open'),
    unavailableReason: text(200),
    answer: text(NOTE_LIMIT),
    evidenceIds: list(id()),
  },
});
