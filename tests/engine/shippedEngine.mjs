// The app's own engine client, joined to the page that phones ship, in Chromium or (ENGINE_BROWSER=webkit) WebKitGTK.
import { buildSync } from 'esbuild';
import { chromium } from 'playwright-core';

import { buildEngine } from '../../scripts/buildEngine.js';
import { findChromium, ROOT } from '../../scripts/tools.mjs';
import { openInChromium } from '../support/enginePage.mjs';
import { openInWebKit } from '../support/webKit.mjs';

const PIECE_BYTES = 768 * 1024;

// Node cannot follow the app's imports, which name no extension.
const { outputFiles } = buildSync({
  stdin: {
    contents: "export * from './client'; export * from './textChannel';",
    resolveDir: `${ROOT}/device/engine`,
  },
  bundle: true,
  format: 'esm',
  write: false,
});
const { asText, createEngine, textReceiver } = await import(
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
    async send({ path }, size, append) {
      for (let at = 0; at < size; at += PIECE_BYTES)
        append(files.get(path).toString('base64', at, at + PIECE_BYTES));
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
