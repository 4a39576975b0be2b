import { Asset } from 'expo-asset';
import { useEffect } from 'react';

// The page says that it is ready as it finishes loading. If it has not soon after, something else was loaded.
const READY_AFTER_LOAD_MS = 10_000;
const LONGEST_WAIT_FOR_IDLE_MS = 1000;

let keeping;

/** The address of a copy of the page, kept in memory so that the preview goes on working without its server. */
function keptPage() {
  const { uri } = Asset.fromModule(require('../../engine/generated/engine.html'));
  // eslint-disable-next-line no-restricted-globals -- one of the preview's own files, like its script
  keeping ??= fetch(uri)
    .then((response) => (response.ok ? response.blob() : Promise.reject(new Error(response.statusText))))
    .then((page) => URL.createObjectURL(new Blob([page], { type: 'text/html' })))
    .catch((error) => {
      keeping = null;
      throw error;
    });
  return keeping;
}

/** A phone has the engine inside the app. The preview gets it, and the HEIC decoder, once the first screen is up. */
export function EngineHost() {
  useEffect(() => {
    const keep = () => Promise.allSettled([keptPage(), import('heic-to')]);
    if (window.requestIdleCallback) requestIdleCallback(keep, { timeout: LONGEST_WAIT_FOR_IDLE_MS });
    else setTimeout(keep, LONGEST_WAIT_FOR_IDLE_MS);
  }, []);
  return null;
}

export function connect({ onMessage, onDeath }) {
  const frame = document.createElement('iframe');
  let hasSpoken = false;
  let isStopped = false;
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
  keptPage().then((src) => isStopped || document.body.append(Object.assign(frame, { src })), onDeath);
  return {
    post: (message) => frame.contentWindow.postMessage(message, '*'),
    stop() {
      isStopped = true;
      window.removeEventListener('message', receive);
      frame.remove();
    },
  };
}
