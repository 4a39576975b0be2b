import { declareRecord } from './declare';
import { instant, list, text } from './fields';

/** A screen that could not be drawn. It names only places in the code, never anything from a case. */
export const loggedError = declareRecord('logged error', {
  managed: { at: instant(), screen: text(), kind: text(), frames: list(text()) },
});
