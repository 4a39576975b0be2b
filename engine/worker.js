// A worker does one job at a time, and keeps its last file open for the next.
import { Problem } from '../utils/problem';
import { loadOriginal, receiveAnswer } from './askPage';
import { draw } from './draw';
import { openImage } from './originals/image';
import { openPdf } from './originals/pdf';
import { startPdfium } from './pdf/pdfium';
import { prepare } from './prepare';
import { read } from './read';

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

async function run({ key, name, request }) {
  if (name === 'textOf') return (await import('./texts')).textOf(await loadOriginal(key), request);
  if (open?.key !== key) {
    close();
    const bytes = await loadOriginal(key);
    open = {
      key,
      original: await (JPEG_OR_PNG.includes(bytes[0]) ? openImage : openPdf)(bytes),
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

async function handle({ job, expectsPdf, forget }) {
  if (job) await answer(job);
  // If this fails, the job that needs it tries again and reports.
  else if (expectsPdf) await startPdfium().catch(() => {});
  else if (open?.key === forget) close();
}

let turn = Promise.resolve();

self.onmessage = ({ data }) => {
  if (data.answer) receiveAnswer(data.answer);
  else turn = turn.then(() => handle(data));
};
