import { readdirSync } from 'node:fs';
import path from 'node:path';
import { buildWeb, expo, installPackages, installTestTools, ROOT, run } from './tools.mjs';

const browserTests = readdirSync(path.join(ROOT, 'tests/browser'))
  .filter((name) => name.endsWith('.test.mjs'))
  .map((name) => `tests/browser/${name}`);

installPackages();
installTestTools();
run('npm', ['run', 'lint']);
run('npx', ['jest']);
expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', '.scratch/phones']);
buildWeb();
run('node', ['--test', '--test-concurrency=2', '--test-reporter=spec', ...browserTests]);
