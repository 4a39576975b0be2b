import { declareRecord } from './declare';
import {
  box,
  flag,
  id,
  instant,
  list,
  oneOf,
  orNull,
  path,
  requiredText,
  shape,
  text,
  whole,
} from './fields';
import { markFields } from './marks';

const MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic'];
const LOOK_KEYS = ['screenshot', 'page', 'object'];

/** A file and what the merchant chose for it. Its pictures are a cache, which no field names. */
export const evidenceItem = declareRecord('file', {
  managed: {
    id: id(),
    caseId: id(),
    mimeType: oneOf(MIME_TYPES),
    byteSize: whole(),
    relativePath: path(),
    sortIndex: whole(0),
    addedAt: instant(),
    pageCount: whole(1),
    /** The text that the original was typeset from, if it was pasted. */
    textPath: path(''),
    /** Regions that never print, in fractions of the upright page before any rotation. */
    leftOut: list(shape({ page: whole(), box })),
    /** What the letters in `caption` mean, once the exhibits have moved since it was typed. */
    exhibitIds: list(id()),
    ...markFields,
  },
  editable: {
    fileName: requiredText(120),
    /** "What it shows", in the merchant's own words. */
    caption: text(160),
    included: flag(true),
    rotation: oneOf([0, 90, 180, 270], 0),
    /** Null leaves it to be judged from the content. */
    look: orNull(oneOf(LOOK_KEYS)),
    /** Null is every page. */
    chosenPages: orNull(list(whole())),
  },
});
