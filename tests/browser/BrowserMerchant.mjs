import { rmSync } from 'node:fs';
import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { Merchant, nameLike } from '../support/Merchant.mjs';

export const PATIENCE = Number(process.env.PATIENCE ?? 120_000);

/** Runs in the page. Dates each click a person's pause after the last, so that no test has to wait one out. */
function paceClicks() {
  if (window.pace) return;
  window.pace = { now: 0, pause: 1000 };
  const date = (event) => Object.defineProperty(event, 'timeStamp', { value: window.pace.now });
  const start = (event) => {
    window.pace.now += window.pace.pause;
    date(event);
  };
  ['mousedown', 'touchstart'].forEach((type) => window.addEventListener(type, start, true));
  window.addEventListener('click', date, true);
}

export class BrowserMerchant extends Merchant {
  patience = PATIENCE;
  pageErrors = [];
  requests = [];

  constructor(page) {
    super();
    this.page = page;
    page.on('pageerror', (error) => this.pageErrors.push(error));
    page.context().on('request', (request) => this.requests.push(request.url()));
  }

  control = (role, name, state) => this.page.getByRole(role, { name: nameLike(name), ...state });
  field = (name) => this.page.getByLabel(name, { exact: true }).filter({ visible: true });

  async click(locator) {
    await (this.isPaced ??= this.page.addInitScript(paceClicks).then(() => this.page.evaluate(paceClicks)));
    await locator.last().click();
  }

  press = (name, role) => this.click(this.control(role, name));
  pressIn = (group, name) =>
    this.click(this.control('radiogroup', group).getByRole('radio', { name, exact: true }));

  /** Taps a button, and 150 ms later by the page's clock the same place, once `hasArrived` is true. */
  async doubleTap(name, hasArrived = () => true, across = 0.5) {
    const { x, y, width, height } = await this.control('button', name).last().boundingBox();
    const click = () => this.page.mouse.click(x + width * across, y + height / 2);
    const pauseFor = (pause) => this.page.evaluate((ms) => (window.pace.pause = ms), pause);
    await click();
    await this.until(hasArrived);
    await pauseFor(150);
    await click();
    await pauseFor(1000);
  }

  fill = (name, text) => this.field(name).fill(text);
  setDate = (name, day) => this.fill(name, day);

  shows = async (text) => (await this.page.getByText(text).filter({ visible: true }).count()) > 0;
  offers = async (name, role = 'button') => (await this.control(role, name, { disabled: false }).count()) > 0;
  values = (testId) => this.page.getByTestId(testId).filter({ visible: true }).allInnerTexts();
  screenText = () => this.page.locator('body').innerText();
  pause = () => setTimeout(20);
  setOnline = (isOnline) => this.page.context().setOffline(!isOnline);

  async restart() {
    await this.until(async () => !(await this.stored()).keys.includes('journal'));
    await this.page.reload();
  }

  async chooseFiles(files, openPicker) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    // By path, as a person's files are: Playwright would copy buffers through the page, and only up to 50 MB.
    const folder = await mkdtemp(path.join(tmpdir(), 'picked-'));
    this.page.once('close', () => rmSync(folder, { recursive: true }));
    await Promise.all(files.map(({ name, buffer }) => writeFile(path.join(folder, name), buffer)));
    await chooser.setFiles(files.map(({ name }) => path.join(folder, name)));
  }

  async receive(share) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), share()]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** Writes records' texts by key and files' base64 by path, and restarts on them. */
  async seed({ records, files = {} }) {
    await this.page.evaluate(async (json) => {
      for (const [table, values] of Object.entries(JSON.parse(json))) {
        const opening = indexedDB.open(`dispute-${table}`);
        opening.onupgradeneeded = () => opening.result.createObjectStore(table);
        await new Promise((resolve) => (opening.onsuccess = resolve));
        const transaction = opening.result.transaction(table, 'readwrite');
        const asStored = (text) =>
          table === 'files'
            ? new Blob([Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0))])
            : text;
        Object.entries(values).forEach(([key, text]) =>
          transaction.objectStore(table).put(asStored(text), key),
        );
        await new Promise((resolve) => (transaction.oncomplete = resolve));
      }
    }, JSON.stringify({ records, files }));
    await this.restart();
  }

  /** Every record's key and every file's path, from the preview's two databases. */
  stored() {
    return this.page.evaluate(async () => {
      const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const existing = (await indexedDB.databases()).map(({ name }) => name);
      async function keysIn(table) {
        if (!existing.includes(`dispute-${table}`)) return [];
        const database = await done(indexedDB.open(`dispute-${table}`));
        return done(database.transaction(table).objectStore(table).getAllKeys());
      }
      return { keys: await keysIn('records'), files: await keysIn('files') };
    });
  }
}
