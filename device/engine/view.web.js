import { Asset } from 'expo-asset';

// The page says that it is ready as it finishes loading. If it has not soon after, something else was loaded.
const READY_AFTER_LOAD_MS = 10_000;

/** The preview needs nothing mounted: its engine is a frame that `connect` adds to the document. */
export const EngineHost = () => null;

export function connect({ onMessage, onDeath }) {
  const frame = document.createElement('iframe');
  let hasSpoken = false;
  function receive({ source, data }) {
    if (source !== frame.contentWindow) return;
    hasSpoken = true;
    onMessage(data);
  }
  window.addEventListener('message', receive);
  frame.onload = () => setTimeout(() => hasSpoken || onDeath('it did not load'), READY_AFTER_LOAD_MS);
  // With scripts alone allowed, it has no origin: no storage, no pop-ups, and no way to move the app's page.
  frame.setAttribute('sandbox', 'allow-scripts');
  frame.title = 'Page engine';
  frame.hidden = true;
  frame.src = Asset.fromModule(require('../../engine/generated/engine.html')).uri;
  document.body.append(frame);
  return {
    post: (message) => frame.contentWindow.postMessage(message, '*'),
    stop() {
      window.removeEventListener('message', receive);
      frame.remove();
    },
  };
}
