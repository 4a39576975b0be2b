// A worker does one job at a time, and keeps its last file open for the next.
import { Problem } from '../utils/problem';
import { receiveAnswer } from './askPage';
import { draw } from './draw';
import { openImage } from './originals/image';
import { openPdf } from './originals/pdf';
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

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

let open = null;

function close() {
  open?.original.close();
  open = null;
}

async function run({ key, blob, name, request }) {
  if (name === 'textOf') return (await import('./texts')).textOf(await bytesOf(blob), request);
  if (open?.key !== key) {
    close();
    const bytes = await bytesOf(blob);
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

let turn = Promise.resolve();

self.onmessage = ({ data }) => {
  if (data.answer) receiveAnswer(data.answer);
  else turn = turn.then(() => (data.job ? answer(data.job) : open?.key === data.forget && close()));
};
