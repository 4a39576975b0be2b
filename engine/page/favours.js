import { fromBase64 } from '../../utils/base64';
import { joinBytes } from '../../utils/bytes';

/** The open files' pieces. A phone sends a file as several lots of bytes, and the preview as one blob. */
export const originals = new Map();
const payloads = new Map();

// The libraries come last in the page, so that a photo can be worked on while they are still being parsed.
const parsed = new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));

async function unpack(name) {
  await parsed;
  const packed = new Response(fromBase64(document.getElementById(name).textContent));
  return new Response(packed.body.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer();
}

const FAVOURS = {
  /** The page carries its libraries as inert text, and unpacks each when it is first asked for. */
  async payload(name) {
    if (!payloads.has(name)) payloads.set(name, unpack(name));
    return (await payloads.get(name)).slice(0);
  },
  original(key) {
    const pieces = originals.get(key) ?? [];
    return pieces[0] instanceof Blob ? pieces[0].arrayBuffer() : joinBytes(pieces).buffer;
  },
  bytes: (blob) => blob.arrayBuffer(),
  decode: (blob, options) => createImageBitmap(blob, options),
};

export async function doFavour(worker, { favour, id, values }) {
  try {
    const value = await FAVOURS[favour](...values);
    worker.postMessage({ answer: { id, value } }, [value]);
  } catch (error) {
    worker.postMessage({ answer: { id, failure: String(error) } });
  }
}
