import { declareRecord } from './declare';
import { id, list, oneOf } from './fields';

/** Where the files of an open picker belong, in case Android closes the app behind it. */
export const pickRecord = declareRecord('pick', {
  managed: { caseId: id(), picker: oneOf(['camera', 'library', 'document']), itemIds: list(id()) },
});
