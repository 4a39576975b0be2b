// Jest's global set-up: one Chromium for the whole run, started when a WebView first needs it.
// Each connection is one WebView. Its first line names the platform, and every later line is a message.
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { chromium } from 'playwright-core';

import { buildEngine } from '../../scripts/buildEngine.js';
import { findChromium } from '../../scripts/tools.mjs';
import { openInChromium } from '../support/enginePage.mjs';

export default async function startSharedChromium() {
  const file = buildEngine();
  const sockets = new Set();
  let launching;

  async function open(platform, socket) {
    // Playwright would otherwise swallow the signal that is meant to end Jest. Chromium ends when its pipe closes.
    launching ??= chromium.launch({
      executablePath: findChromium(),
      handleSIGTERM: false,
      handleSIGHUP: false,
    });
    const onText = (text) => socket.write(`${text}\n`);
    return openInChromium(await launching, file, { platform, onText, onCrash: () => socket.destroy() });
  }

  const server = createServer({ noDelay: true }, (socket) => {
    let opening;
    const withPage = (use) => opening?.then(use).catch(() => socket.destroy());
    sockets.add(socket);
    socket.on('close', () => withPage((page) => page.close()));
    createInterface({ input: socket })
      .on('error', () => socket.destroy())
      .on('line', (line) => {
        if (opening) return withPage((page) => page.post(line));
        opening = open(line, socket);
        return withPage(() => {});
      });
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  process.env.SHARED_CHROMIUM_PORT = server.address().port;

  globalThis.stopSharedChromium = async () => {
    sockets.forEach((socket) => socket.destroy());
    server.close();
    await (await launching)?.close();
  };
}
