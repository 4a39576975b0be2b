import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildSync } from 'esbuild';

import { expo, ROOT } from '../tools.mjs';

const ENGINE_ENTRIES = ['engine/page/index.js', 'engine/worker.js'];

/** Every file in the three platforms' bundles, by their source maps. */
function appSources() {
  const folder = mkdtempSync(path.join(tmpdir(), 'licences-'));
  try {
    expo(['export', '--platform', 'all', '--source-maps', '--no-bytecode', '--output-dir', folder]);
    return readdirSync(folder, { recursive: true })
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8')).sources);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function engineSources() {
  const options = {
    absWorkingDir: ROOT,
    entryPoints: ENGINE_ENTRIES,
    outdir: 'unwritten',
    logLevel: 'error',
  };
  return Object.keys(buildSync({ ...options, bundle: true, write: false, metafile: true }).metafile.inputs);
}

/** Packages whose native code is linked in, whether or not the app imports them. */
function nativeSources() {
  const ask = (command, platform) =>
    execFileSync('npx', ['expo-modules-autolinking', command, '--platform', platform, '--json'], {
      cwd: ROOT,
      encoding: 'utf8',
    });
  return ['android', 'ios']
    .flatMap((platform) => [ask('resolve', platform), ask('react-native-config', platform)])
    .flatMap((answer) => answer.match(/node_modules\/[^"]+/g) ?? []);
}

const packageFolderOf = (source) =>
  /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(source)?.[0];

/** The folder of each package of which something ships. */
export const shippedFolders = () =>
  [...appSources(), ...engineSources(), ...nativeSources()].map(packageFolderOf).filter(Boolean);
