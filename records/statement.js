import { list, id, NOTE_LIMIT, orNull, requiredText, shape } from './fields';

/** The merchant's own wording of a case's statement, or null while the app drafts it. */
export const statement = orNull(shape({ text: requiredText(NOTE_LIMIT), exhibitIds: list(id()) }));
