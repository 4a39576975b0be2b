// Needs Debian's gir1.2-webkit2-4.1, python3-gi and xvfb. `npm run check:webkit` installs them.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { deliveryScript } from './enginePage.mjs';

const VIEW = ['--auto-servernum', '/usr/bin/python3', 'tests/support/webKitView.py'];
const env = {
  ...process.env,
  NO_AT_BRIDGE: '1',
  GTK_PRINT_BACKENDS: 'file',
  WEBKIT_DISABLE_COMPOSITING_MODE: '1',
  LC_ALL: 'C.UTF-8',
};

/** Prints HTML as iOS is asked to: the paper and its margins come from the options, in points. */
export function printWithWebKit(html, { width, height, margins }) {
  const folder = mkdtempSync(path.join(tmpdir(), 'webkit-'));
  const [page, pdf] = ['page.html', 'page.pdf'].map((name) => path.join(folder, name));
  try {
    // With a byte order mark, since a phone is told the encoding and a file is not.
    writeFileSync(page, `\uFEFF${html}`);
    const paper = JSON.stringify({ width, height, margins });
    execFileSync('xvfb-run', [...VIEW, pathToFileURL(page).href, pdf, paper], {
      env,
      stdio: 'pipe',
      timeout: 120_000,
    });
    return readFileSync(pdf);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Loads a file, and talks to it as an iPhone's WebView does. */
export function openInWebKit(file, { onText, onCrash }) {
  const view = spawn('xvfb-run', [...VIEW, pathToFileURL(file).href], {
    env,
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  const exited = once(view, 'exit').then(onCrash);
  createInterface({ input: view.stdout }).on('line', onText);
  const run = (script) => view.stdin.write(`${script}\n`);
  return {
    run,
    post: (text) => run(deliveryScript('ios', text)),
    close() {
      view.stdin.end();
      return exited;
    },
  };
}
