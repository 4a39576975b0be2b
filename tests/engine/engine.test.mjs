// The page that phones ship, loaded from file://. One browser serves every suite, since starting it is the slow part.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, describe, test } from 'node:test';

import { largePdfSuite } from './largePdfs.mjs';
import { pdfSuite } from './pdfs.mjs';
import { pictureSuite } from './pictures.mjs';
import { readingSuite } from './reading.mjs';
import { startShippedEngine } from './shippedEngine.mjs';

const lab = await startShippedEngine();
after(() => lab.close());

describe('pictures', () => pictureSuite(lab));
describe('PDFs', () => pdfSuite(lab));
describe('large PDFs', () => largePdfSuite(lab));
describe('reading', () => readingSuite(lab));

test('neither the page nor a worker can make a request', async () => {
  const asked = [];
  const server = createServer(({ url }, response) => response.end(String(asked.push(url))));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const load = (name) =>
    `fetch('${origin}/${name}', { mode: 'no-cors' }).then(() => 'loaded', () => 'refused')`;
  await lab.engine.textOf(lab.add('started'), {});

  const outcomes = await lab.evaluate(`Promise.all([
    ${load('page')},
    new Promise((resolve) => Object.assign(new Image(), { onerror: () => resolve('refused'), src: '${origin}/image' })),
    new Promise((resolve) => {
      const script = new Blob(["${load('worker')}.then(postMessage)"], { type: 'text/javascript' });
      new Worker(URL.createObjectURL(script)).onmessage = ({ data }) => resolve(data);
    }),
  ])`);

  server.close();
  assert.deepEqual({ outcomes, asked }, { outcomes: ['refused', 'refused', 'refused'], asked: [] });
});
