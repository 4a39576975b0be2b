// The page that a WebView or frame loads. It holds the open files, and passes each job to the worker named.
import { connectToApp } from './bridge';
import { createWorkers } from './workers';

const originals = new Map();
const workers = createWorkers((reply) => tellApp(reply));

const HANDLERS = {
  // A phone sends a file in pieces, and the preview as one blob.
  append: ({ key, piece }) => originals.set(key, [...(originals.get(key) ?? []), new Blob([piece])]),
  close({ key }) {
    originals.delete(key);
    workers.forget(key);
  },
  run: ({ slot, job }) => workers.run(slot, { ...job, blob: new Blob(originals.get(job.key)) }),
  warmUp: ({ slots }) => slots.forEach(workers.warmUp),
  cancel: ({ slot }) => workers.cancel(slot),
};

const tellApp = connectToApp((message) => HANDLERS[message.type](message));
tellApp({ type: 'ready', cores: navigator.hardwareConcurrency });
