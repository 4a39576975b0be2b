// The page that a WebView or frame loads. It holds the open files, and passes each job to the worker named.
import { connectToApp } from './bridge';
import { createFavours } from './favours';
import { createOriginals } from './originals';
import { createWorkers } from './workers';

const tellApp = connectToApp((message) => HANDLERS[message.type](message));
const originals = createOriginals(tellApp);
const workers = createWorkers(tellApp, createFavours(originals));

const HANDLERS = {
  append: originals.append,
  supply: originals.supply,
  close({ key }) {
    originals.close(key);
    workers.forget(key);
  },
  run: ({ slot, job }) => workers.run(slot, job),
  warmUp: ({ slots }) => slots.forEach(workers.warmUp),
  retire: ({ slots }) => slots.forEach(workers.retire),
  cancel: ({ slot }) => workers.cancel(slot),
};

tellApp({ type: 'ready', cores: navigator.hardwareConcurrency });
