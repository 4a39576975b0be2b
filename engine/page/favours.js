import { fromBase64 } from '../../utils/base64';

const payloads = new Map();

// The libraries come last in the page, so that a photo can be worked on while they are still being parsed.
const parsed = new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));

async function unpack(name) {
  await parsed;
  const packed = new Response(fromBase64(document.getElementById(name).textContent));
  return new Response(packed.body.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer();
}

/** Returns the function that does what a worker asks, and answers it. */
export function createFavours(originals) {
  const favours = {
    /** The page carries its libraries as inert text, and unpacks each when it is first asked for. */
    async payload(name) {
      if (!payloads.has(name)) payloads.set(name, unpack(name));
      return (await payloads.get(name)).slice(0);
    },
    original: originals.start,
    blocks: originals.blocks,
    bytes: (blob) => blob.arrayBuffer(),
    decode: (blob, options) => createImageBitmap(blob, options),
  };

  return async (worker, { favour, id, values }) => {
    try {
      const value = await favours[favour](...values);
      worker.postMessage({ answer: { id, value } }, [value]);
    } catch (error) {
      worker.postMessage({ answer: { id, failure: String(error) } });
    }
  };
}
