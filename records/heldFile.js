import { declareRecord } from './declare';
import { path, text } from './fields';

/** A file that was shared into the app and waits for its case. */
export const heldFile = declareRecord('held file', { managed: { path: path(), name: text() } });
