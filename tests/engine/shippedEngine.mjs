// The app's own engine client, joined to the page that phones ship, in Chromium or (ENGINE_BROWSER=webkit) WebKitGTK.
import { buildSync } from 'esbuild';
import { chromium } from 'playwright-core';

import { buildEngine } from '../../scripts/buildEngine.js';
import { findChromium, ROOT } from '../../scripts/tools.mjs';
import { openInChromium } from '../support/enginePage.mjs';
import { openInWebKit } from '../support/webKit.mjs';

// Node cannot follow the app's imports, which name no extension.
const { outputFiles } = buildSync({
  stdin: {
    contents: ['./client', './sentAhead', './textChannel', '../../engine/blocks']
      .map((file) => `export * from '${file}';`)
      .join(''),
    resolveDir: `${ROOT}/device/engine`,
  },
  bundle: true,
  format: 'esm',
  write: false,
});
const { asText, bytesSentAhead, createEngine, PIECE_BYTES, textReceiver } = await import(
  `data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`
);

const WEBKIT = { open: async (...page) => openInWebKit(...page), close() {} };

async function launchChromium() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  return {
    open: (file, listeners) => openInChromium(browser, file, { platform: 'android', ...listeners }),
    close: () => browser.close(),
  };
}

export async function startShippedEngine() {
  const file = buildEngine();
  const browser = process.env.ENGINE_BROWSER === 'webkit' ? WEBKIT : await launchChromium();
  const files = new Map();
  let opening, onValue;

  const crossed = new Map();
  function pieceOf({ path }, at, length) {
    const bytes = files.get(path).subarray(at, at + length);
    crossed.set(path, (crossed.get(path) ?? 0) + bytes.length);
    return bytes.toString('base64');
  }

  const engine = createEngine({
    connect({ onMessage, onDeath }) {
      const receive = textReceiver(onMessage);
      const onText = (text) => (text.startsWith('=') ? onValue(text.slice(1)) : receive(text));
      const own = (opening = browser.open(file, { onText, onCrash: onDeath }));
      return {
        post: (message) => own.then((page) => page.post(asText(message))),
        stop: () => own.then((page) => page.close()),
      };
    },
    sizeOf: ({ path }) => files.get(path).length,
    pieceOf,
    async send(source, size, append) {
      const readAt = (at, length) => files.get(source.path).subarray(at, at + length);
      const ahead = source.isSentWhole ? size : await bytesSentAhead(size, readAt);
      for (let at = 0; at < ahead; at += PIECE_BYTES) append(pieceOf(source, at, PIECE_BYTES));
    },
  });

  return {
    engine,
    /** Makes bytes a source for the engine. */
    add(bytes) {
      const path = `file-${files.size}`;
      files.set(path, Buffer.from(bytes));
      return { path };
    },
    /** How many of a source's bytes have been sent. One marked `isSentWhole` goes ahead in full. */
    bytesSentOf: ({ path }) => crossed.get(path),
    /** What a promise comes to inside the engine's page. */
    async evaluate(promise) {
      const answer = new Promise((resolve) => (onValue = resolve));
      const script = `${promise}.then((value) => ReactNativeWebView.postMessage('=' + JSON.stringify(value)))`;
      (await opening).run(script.replaceAll('\n', ' '));
      return JSON.parse(await answer);
    },
    async close() {
      await (await opening)?.close();
      await browser.close();
    },
  };
}
