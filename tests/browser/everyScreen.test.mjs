// The tour of every screen, checked for access, layout and privacy.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { axeFaults, installer } from './harness.mjs';
import { controlFaults, doubleTextSize, layoutFaults } from './inPage.mjs';
import { tour } from './tour.mjs';

const install = installer();

async function faultsOnTour(app, check) {
  const faults = [];
  await tour(app, async (screen) => faults.push(...(await check()).map((fault) => `${screen}: ${fault}`)));
  return faults;
}

test('every control is named and large enough, axe finds nothing serious, and nothing leaves the app', async (t) => {
  const app = await install(t);
  const { page } = app;
  const origin = new URL(page.url()).origin;
  assert.deepEqual(
    await faultsOnTour(app, async () => [
      ...(await axeFaults(page)),
      ...(await page.evaluate(controlFaults)),
    ]),
    [],
  );

  await app.tab('Settings');
  await app.download('Export all data');
  const isOwnFile = (url) => /^\/(|favicon\.ico|(_expo|assets)\/[^?]+)$/.test(url.replace(origin, ''));
  assert.ok(app.requests.length > 0);
  assert.deepEqual(
    app.requests.filter((url) => !isOwnFile(url) && !/^(blob|data):/.test(url)),
    [],
  );
});

test('layouts hold at 320 wide with text at 200%', async (t) => {
  const app = await install(t, { viewport: { width: 320, height: 640 } });
  await app.page.addInitScript(doubleTextSize);
  await app.page.reload();
  assert.deepEqual(await faultsOnTour(app, () => app.page.evaluate(layoutFaults)), []);
});

test('when the keyboard takes half the screen, the field and the main button stay in sight', async (t) => {
  const app = await install(t);
  await app.begin();
  await app.tap('New Case');
  await app.field('Order reference').click();
  await app.page.setViewportSize({ width: 390, height: 480 });
  const save = app.control('button', 'Save');
  await app.until(async () => {
    const [field, button] = [await app.field('Order reference').boundingBox(), await save.boundingBox()];
    return field.y > 56 && field.y + field.height <= button.y && button.y + button.height <= 480;
  });
});
