// Expo's in-memory file system, with other apps' documents added as Android provides them.
const fileSystem = jest.requireActual('expo-file-system');

const documentAt = (uri) => require('../phone').phone.documents.get(uri);

class ProvidedDocument {
  constructor(uri) {
    this.uri = uri;
  }

  get exists() {
    return Boolean(documentAt(this.uri));
  }

  /** A provider that streams a file gives no size. */
  get size() {
    const { buffer, isStreamed } = documentAt(this.uri);
    return isStreamed ? 0 : buffer.length;
  }

  bytes = async () => new Uint8Array(documentAt(this.uri).buffer);
  copy = async (target) => target.write((await this.bytes()).subarray(0, this.size));
  delete = () => require('../phone').phone.documents.delete(this.uri);

  open() {
    throw new Error('Unable to read from a file handle: Illegal seek');
  }
}

module.exports = {
  ...fileSystem,
  File: new Proxy(fileSystem.File, {
    construct: (File, path) =>
      /^content:/.test(path[0]) ? new ProvidedDocument(path[0]) : new File(...path),
  }),
};
