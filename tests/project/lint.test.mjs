import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { ROOT } from '../../scripts/tools.mjs';

const eslint = new ESLint({ cwd: ROOT });

async function assertRefused(code, filePath, message) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  assert.match(messages.map((found) => found.message).join('\n'), message, `${code} in ${filePath}`);
}

test('lint forbids network calls in app code', async () => {
  const calls = [
    'fetch(address)',
    'globalThis.fetch(address)',
    'new XMLHttpRequest()',
    'new WebSocket(address)',
    'navigator.sendBeacon(address)',
    'file.upload(address)',
    'File.downloadFileAsync(address)',
  ];
  for (const filePath of ['screens/New.js', 'device/new.js', 'device/new.web.js'])
    for (const call of calls)
      await assertRefused(`export const run = (address, file) => ${call};`, filePath, /no network request/);
});

test('lint keeps the platform inside device/ and storage/', async () => {
  await assertRefused("export { File } from 'expo-file-system';", 'screens/New.js', /Only device\//);
  await assertRefused(
    "export { default } from '@react-native-async-storage/async-storage';",
    'store/new.js',
    /Only storage\//,
  );
  await assertRefused("export { View } from 'react-native';", 'services/new.js', /without React/);
});
