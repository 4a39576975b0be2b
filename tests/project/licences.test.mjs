import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../scripts/tools.mjs';

const read = (name) => readFileSync(path.join(ROOT, name), 'utf8');
const BUILD_ONLY = ['expo-build-properties'];

test('the licence notice names every dependency at its version; if not, run `npm run licences`', () => {
  const notice = read('THIRD-PARTY-NOTICES.md');
  const missing = Object.entries(JSON.parse(read('package.json')).dependencies)
    .filter(([name, version]) => !BUILD_ONLY.includes(name) && !notice.includes(`| ${name} ${version} `))
    .map(([name]) => name);
  assert.deepEqual(missing, []);
});
