import { joinBytes } from '../../utils/bytes';
import { batchesWithin, runsOf } from '../../utils/lists';
import { createReplies } from '../../utils/replies';
import { BLOCK_BYTES, PIECE_BYTES, splitIntoBlocks } from '../blocks';

// A phone sends bytes, and the preview a blob.
const bytesOf = async (piece) => (piece instanceof Blob ? new Uint8Array(await piece.arrayBuffer()) : piece);

/** What has arrived of each open file. Every worker is served from here, so no part crosses from the app twice. */
export function createOriginals(tellApp) {
  const files = new Map();
  const replies = createReplies();

  function fileAt(key) {
    if (!files.has(key)) files.set(key, { pieces: [], blocks: [] });
    return files.get(key);
  }

  const askFor = (key, run) =>
    replies.ask((id) =>
      tellApp({ type: 'lack', id, key, at: run[0] * BLOCK_BYTES, length: run.length * BLOCK_BYTES }),
    );

  return {
    append: ({ key, piece }) => fileAt(key).pieces.push(bytesOf(piece)),
    close: (key) => files.delete(key),

    /** The app's answer. It has no piece when the file could not be read. */
    supply({ id, piece }) {
      const { resolve, reject } = replies.take(id);
      if (piece) resolve(bytesOf(piece).then(splitIntoBlocks));
      else reject(new Error('the file could not be read'));
    },

    start: async (key) => joinBytes(await Promise.all(fileAt(key).pieces)).buffer,

    async blocks(key, wanted) {
      const { blocks } = fileAt(key);
      const runs = runsOf(wanted.filter((index) => !blocks[index]));
      for (const run of runs.flatMap((whole) => batchesWithin(whole, PIECE_BYTES, () => BLOCK_BYTES))) {
        const arrival = askFor(key, run);
        run.forEach((index, at) => (blocks[index] = arrival.then((arrived) => arrived[at])));
      }
      return joinBytes(await Promise.all(wanted.map((index) => blocks[index]))).buffer;
    },
  };
}
