// The page that a WebView or frame loads. It holds the open files, and passes each job to the worker named.
import { connectToApp } from './bridge';
import { originals } from './favours';
import { createWorkers } from './workers';

const workers = createWorkers((reply) => tellApp(reply));

const isPdfStart = (piece) => piece[0] === '%'.charCodeAt(0);

const HANDLERS = {
  append({ key, piece, slot }) {
    // A large PDF takes a while to arrive, and its renderer can start meanwhile.
    if (!originals.has(key) && isPdfStart(piece)) workers.warmUp(slot, { forPdf: true });
    originals.set(key, [...(originals.get(key) ?? []), piece]);
  },
  close({ key }) {
    originals.delete(key);
    workers.forget(key);
  },
  run: ({ slot, job }) => workers.run(slot, job),
  warmUp: ({ slots }) => slots.forEach((slot) => workers.warmUp(slot)),
  retire: ({ slots }) => slots.forEach(workers.retire),
  cancel: ({ slot }) => workers.cancel(slot),
};

const tellApp = connectToApp((message) => HANDLERS[message.type](message));
tellApp({ type: 'ready', cores: navigator.hardwareConcurrency });
