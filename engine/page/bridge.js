import { fromBase64, toBase64 } from '../../utils/base64';

// Small enough for the app to decode in a few milliseconds without a JIT.
const PIECE_BYTES = 96 * 1024;

/** A WebView carries only strings, so bytes go ahead as base64 pieces and the message says how many. */
function connectToWebView(receive) {
  const post = (text) => window.ReactNativeWebView.postMessage(text);
  function onMessage({ data }) {
    const end = data.indexOf('\t');
    const [message, piece] = [JSON.parse(data.slice(0, end)), data.slice(end + 1)];
    receive(piece ? { ...message, piece: fromBase64(piece) } : message);
  }
  // iOS delivers to the window, and Android to the document.
  window.addEventListener('message', onMessage);
  document.addEventListener('message', onMessage);

  function sendAhead(name, value) {
    if (!(value instanceof Uint8Array)) return value;
    for (let at = 0; at < value.length; at += PIECE_BYTES)
      post(toBase64(value.subarray(at, at + PIECE_BYTES)));
    return { pieceCount: Math.ceil(value.length / PIECE_BYTES), byteLength: value.length };
  }
  return (message) => post(JSON.stringify(message, sendAhead));
}

function connectToParent(receive) {
  window.addEventListener('message', ({ source, data }) => source === window.parent && receive(data));
  return (message) => window.parent.postMessage(message, '*');
}

/** Returns the function that sends a message to the app. */
export const connectToApp = (receive) =>
  window.parent === window ? connectToWebView(receive) : connectToParent(receive);
