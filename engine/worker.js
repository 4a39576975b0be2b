// A worker does one job at a time, and keeps its last file open for the next.
import { Problem } from '../utils/problem';
import { loadOriginal, receiveAnswer } from './askPage';
import { draw } from './draw';
import { borrow } from './originals/borrowed';
import { openImage } from './originals/image';
import { openPdf } from './originals/pdf';
import { prepare } from './prepare';
import { read } from './read';
import { rehearse } from './rehearse';

const JPEG_OR_PNG = [0xff, 0x89];

const onPage = (job) => (original, request) =>
  original.withPage(request.page ?? 1, (page) => job(page, { ...request, rotation: request.rotation ?? 0 }));

const JOBS = {
  inspect: (original) => original.inspect(),
  draw: onPage(draw),
  prepare: onPage(prepare),
  read: onPage(read),
};

let open = null;

function close() {
  open?.original.close();
  open = null;
}

async function run({ key, size, name, request }) {
  if (name === 'textOf') {
    const bytes = await borrow(key, size, await loadOriginal(key)).whole();
    return (await import('./texts')).textOf(bytes, request);
  }
  if (open?.key !== key) {
    close();
    const bytes = await loadOriginal(key);
    open = {
      key,
      original: JPEG_OR_PNG.includes(bytes[0]) ? openImage(bytes) : await openPdf(borrow(key, size, bytes)),
    };
  }
  return JOBS[name](open.original, request);
}

async function answer(job) {
  try {
    self.postMessage({ result: await run(job) });
  } catch (error) {
    const code = error instanceof Problem ? error.code : 'engine';
    self.postMessage({ error: { code, message: error?.message } });
  }
}

async function handle({ job, isRehearsal, forget }) {
  if (job) await answer(job);
  // Whatever stops a rehearsal will be reported by the first job.
  else if (isRehearsal) await rehearse().catch(() => {});
  else if (open?.key === forget) close();
}

let turn = Promise.resolve();

self.onmessage = ({ data }) => {
  if (data.answer) receiveAnswer(data.answer);
  else turn = turn.then(() => handle(data));
};
