import { declareRecord } from './declare';
import { flag, id, instant, list, oneOf, orNull, path, requiredText, shape, text, whole } from './fields';

export const MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic'];
export const LOOK_KEYS = ['screenshot', 'page', 'object'];

export const evidenceItem = declareRecord('file', {
  managed: {
    id: id(),
    caseId: id(),
    mimeType: oneOf(MIME_TYPES),
    byteSize: whole(),
    relativePath: path(),
    sortIndex: whole(0),
    addedAt: instant(),
    prepared: shape({ stem: path() }),
  },
  editable: {
    fileName: requiredText(120),
    caption: text(120),
    included: flag(true),
    rotation: oneOf([0, 90, 180, 270], 0),
    look: orNull(oneOf(LOOK_KEYS)),
    chosenPages: orNull(list(whole())),
    omittedParts: list(whole()),
  },
});
