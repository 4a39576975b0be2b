import { createServer } from 'node:http';
import path from 'node:path';
import { after, before } from 'node:test';

import axe from 'axe-core';
import { chromium } from 'playwright-core';
import sirv from 'sirv';

import { findChromium, ROOT } from '../../scripts/tools.mjs';
import { BrowserMerchant, PATIENCE } from './BrowserMerchant.mjs';

export const TODAY = '2027-03-08';

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'UTC' };

export const browserOptions = (flags = []) => ({
  executablePath: findChromium(),
  args: ['--disable-quic', ...flags],
});

export async function merchantIn(context, origin) {
  context.setDefaultTimeout(PATIENCE);
  const merchant = new BrowserMerchant(await context.newPage());
  await merchant.page.goto(origin);
  return merchant;
}

/** Serves the static build on the loopback address and starts Chromium. */
export async function launch(flags = []) {
  const server = createServer(sirv(path.join(ROOT, 'dist')));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;
  const browser = await chromium.launch(browserOptions(flags));
  return {
    browser,
    origin,
    /** A fresh install on a phone-sized screen. */
    async install({ now = `${TODAY}T18:00:00Z`, ...options } = {}) {
      const context = await browser.newContext({ ...PHONE, ...options });
      if (now) await context.clock.setSystemTime(now);
      return merchantIn(context, origin);
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}

/** For a test file: returns a function that installs the app for one test, which then fails on any page error. */
export function installer() {
  let lab;
  before(async () => (lab = await launch()));
  after(() => lab.close());
  return async (test, options) => {
    const merchant = await lab.install(options);
    test.after(async () => {
      await merchant.page.context().close();
      if (merchant.pageErrors.length) throw merchant.pageErrors[0];
    });
    return merchant;
  };
}

export async function axeFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} ${html.slice(0, 160)}`));
}
