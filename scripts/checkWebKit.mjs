// Runs the page engine's tests in WebKitGTK, the nearest thing to an iPhone's WebView that needs no Mac.
import { installPackages, installTestTools, run, WEBKIT_TOOLS } from './tools.mjs';

installPackages();
installTestTools(WEBKIT_TOOLS);
run('node', ['--test', '--test-reporter=spec', 'tests/engine/engine.test.mjs'], { ENGINE_BROWSER: 'webkit' });
