import { buildWeb, expo, installPackages, installTestTools, run } from './tools.mjs';

installPackages();
installTestTools();
run('npm', ['run', 'lint']);
run('npx', ['jest']);
expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', '.scratch/phones']);
buildWeb();
run('node', ['--test', 'tests/browser/mainJob.test.mjs']);
