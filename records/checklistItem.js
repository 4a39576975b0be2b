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
    /** Work kept from another reason, product type or defence. It answers nothing in the case as it stands. */
    isAside: flag(),
    state: oneOf(['open', 'done', 'unavailable'], 'open'),
    unavailableReason: text(200),
    answer: text(NOTE_LIMIT),
    /** The files in exhibit order when the answer was written, so that a letter typed in it follows its file. */
    exhibitIds: list(id()),
    evidenceIds: list(id()),
  },
});
