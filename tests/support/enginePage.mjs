// Loads the page that phones ship, from file://, and talks to it only in strings, as a WebView does.
import { pathToFileURL } from 'node:url';

/** react-native-webview's own script for delivering a message, which differs between the platforms. */
export const deliveryScript = (platform, text) =>
  `${platform === 'ios' ? 'window' : 'document'}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: text })}));`;

export async function openInChromium(browser, file, { platform, onText, onCrash }) {
  const page = await browser.newPage();
  const session = await page.context().newCDPSession(page);
  page.on('crash', onCrash);
  session.on('Runtime.bindingCalled', ({ name, payload }) => name === 'toApp' && onText(payload));
  await session.send('Runtime.enable');
  await session.send('Runtime.addBinding', { name: 'toApp' });
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => toApp(text) }');
  await page.goto(pathToFileURL(file).href, { waitUntil: 'commit' });
  // A WebView drops what is sent to a page that has gone.
  const run = (expression) => session.send('Runtime.evaluate', { expression }).catch(() => {});
  return { run, post: (text) => run(deliveryScript(platform, text)), close: () => page.close() };
}
