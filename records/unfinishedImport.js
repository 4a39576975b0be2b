import { declareRecord } from './declare';
import { id, list, shape, text } from './fields';

/** What an import has not added so far, so that it can be named if the app is closed part-way. */
export const unfinishedImport = declareRecord('unfinished import', {
  managed: { folder: id(), refused: list(shape({ name: text(), cause: text() })) },
});
