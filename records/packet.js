import { declareRecord } from './declare';
import { id, instant, list, path, shape, text, whole } from './fields';

export const packetRecord = declareRecord('packet', {
  managed: {
    id: id(),
    caseId: id(),
    version: whole(),
    /** The review draft. */
    filePath: path(),
    pageCount: whole(),
    uploadPath: path(),
    uploadPageCount: whole(),
    uploadByteSize: whole(),
    /** With the bytes of its pictures, tells what a packet that is over its limit must lose. */
    uploadFrontPages: whole(0),
    uploadPictureBytes: whole(0),
    names: shape({ upload: text(), review: text() }),
    fingerprint: whole(0),
    /** One for each exhibit, changing with its pictures. */
    exhibitKeys: list(text()),
    missingRequired: whole(0),
    generatedAt: instant(),
  },
});
