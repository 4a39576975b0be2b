import { readdirSync } from 'node:fs';
import path from 'node:path';
import { buildWeb, expo, installPackages, installTestTools, ROOT, run } from './tools.mjs';

const nodeTests = readdirSync(path.join(ROOT, 'tests'), { recursive: true })
  .filter((name) => name.endsWith('.test.mjs'))
  .map((name) => path.join('tests', name));

installPackages();
installTestTools();
run('npm', ['run', 'lint']);
run('npx', ['jest', '--maxWorkers=100%']);
expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', '.scratch/phones']);
buildWeb();
run('node', ['--test', '--test-concurrency=2', '--test-reporter=spec', ...nodeTests]);
