import { caseRecord } from './case';
import { declareRecord } from './declare';

const SHOWN = ['id', 'title', 'processorLabel', 'currency', 'amountMinor', 'stage', 'dueDate', 'dueTime'];
const SORTED_AND_COUNTED = ['status', 'isRealCase', 'createdAt'];

export const LISTED_FIELDS = [...SHOWN, ...SORTED_AND_COUNTED];

/** What the Cases list needs of an active case. */
export const listedCase = declareRecord('listed case', {
  managed: Object.fromEntries(LISTED_FIELDS.map((name) => [name, caseRecord.fields[name]])),
});
