import { fromBase64 } from '../../utils/base64';
import { nextTurn } from '../../utils/waiting';

// Decoding this many pieces takes a few tens of milliseconds without a JIT, and then the screens get a turn.
const PIECES_AT_ONCE = 3;

/** A file's piece follows its message as it is, since putting a megabyte through JSON at both ends is slow. */
export const asText = ({ piece = '', ...message }) => `${JSON.stringify(message)}\t${piece}`;

/** Returns the function that takes a WebView's strings: base64 pieces, then the JSON message that they belong in. */
export function textReceiver(onMessage) {
  const pieces = [];
  let decoded = 0;
  let turn = Promise.resolve();

  async function fill(bytes, own) {
    let at = 0;
    for (const piece of own) {
      if ((decoded += 1) % PIECES_AT_ONCE === 0) await nextTurn();
      const part = fromBase64(piece);
      bytes.set(part, at);
      at += part.length;
    }
  }

  function withBytes(name, value) {
    if (value?.pieceCount === undefined) return value;
    const [bytes, own] = [new Uint8Array(value.byteLength), pieces.splice(0, value.pieceCount)];
    turn = turn.then(() => fill(bytes, own));
    return bytes;
  }

  return (text) => {
    if (!text.startsWith('{')) return void pieces.push(text);
    const message = pieces.length ? JSON.parse(text, withBytes) : JSON.parse(text);
    turn = turn.then(() => onMessage(message));
  };
}
