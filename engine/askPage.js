// What a worker cannot do for itself, it asks the page to do.
import { createReplies } from '../utils/replies';

const replies = createReplies();

const askPage = (favour, ...values) => replies.ask((id) => self.postMessage({ favour, id, values }));

export function receiveAnswer({ id, value, failure }) {
  const { resolve, reject } = replies.take(id);
  if (failure) reject(new Error(failure));
  else resolve(value);
}

/** One of the libraries that the page carries. */
export const loadPayload = (name) => askPage('payload', name);

/** All of a file, or the start of a PDF. */
export const loadOriginal = async (key) => new Uint8Array(await askPage('original', key));

export const loadBlocks = async (key, indexes) => new Uint8Array(await askPage('blocks', key, indexes));

// WebKit lets no worker of a file:// page read a blob, even one that it made. Libraries read blobs too.
const { arrayBuffer } = Blob.prototype;
Blob.prototype.arrayBuffer = function () {
  return arrayBuffer.call(this).catch(() => askPage('bytes', this));
};

export const decodeImage = (blob, options) =>
  createImageBitmap(blob, options).catch(() => askPage('decode', blob, options));
