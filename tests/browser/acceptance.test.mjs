import { test } from 'node:test';
import { CHECKS } from '../support/acceptance.mjs';
import { installer } from './harness.mjs';

const install = installer();

for (const [name, check] of Object.entries(CHECKS)) {
  test(name, async (t) => {
    const app = await install(t);
    await app.begin();
    await check(app);
  });
}
