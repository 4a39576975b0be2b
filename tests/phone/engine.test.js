// The phone's side of the page engine: the adapter, the hidden WebView and the real page inside it.
import { readFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import sharp from 'sharp';

import App, { createAppStore } from '../../App';
import { createEngine } from '../../device/engine/client';
import { pieceOf, send } from '../../device/engine/originals';
import { connect } from '../../device/engine/view';
import { files } from '../../device/files';
import { photo, textPdf } from '../support/makeFiles.mjs';
import { webViews } from './natives/webView';
import { allFiles, phone, resetPhone } from './phone';

const { engine } = jest.requireActual('../../device/engine');
const INVOICE = { path: 'a/invoice.pdf' };

async function stored(path, bytes) {
  await files.write(path, new Uint8Array(bytes));
  return { path };
}

async function until(isSo) {
  while (!isSo()) await new Promise((resolve) => setTimeout(resolve, 5));
}

/** Calls `mishap` with the WebView whenever it is given a job. */
function onEachJob(mishap) {
  const { prototype } = require('react-native-webview').WebView;
  const { postMessage } = prototype;
  return jest.spyOn(prototype, 'postMessage').mockImplementation(function (text) {
    postMessage.call(this, text);
    if (text.startsWith('{"type":"run"')) mishap(this, JSON.parse(text).job);
  });
}

beforeEach(async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await resetPhone();
  await stored(INVOICE.path, await textPdf('Invoice', 3));
  render(<App store={createAppStore()} />);
});

afterEach(() => {
  engine.reset();
  jest.restoreAllMocks();
});

test('it loads on first use, takes each file once, and may go nowhere', async () => {
  await new Promise((resolve) => setTimeout(resolve, 50));
  expect(webViews).toHaveLength(0);
  const posts = onEachJob(() => {});
  const large = await stored('a/photo.jpg', await photo({ width: 3000, height: 2000, orientation: 6 }));

  const picture = await engine.draw(large, { width: 1500, quality: 95 });
  await engine.prepare(large, {});

  // Decoding every row shows that the pieces came back whole and in order.
  expect(picture.bytes.length).toBeGreaterThan(400_000);
  const { info } = await sharp(Buffer.from(picture.bytes)).raw().toBuffer({ resolveWithObject: true });
  expect([info.width, info.height]).toEqual([1500, 2250]);
  const pieces = posts.mock.calls.map(([text]) => text.split('\t')[1]).filter(Boolean);
  expect(pieces.length).toBeGreaterThan(1);
  expect(Buffer.from(pieces.join(''), 'base64').length).toBe(await files.sizeOf(large.path));

  const openURL = jest.spyOn(Linking, 'openURL');
  expect(['https://example.com/', 'file:///etc/hosts'].map((url) => webViews[0].navigate(url))).toEqual([
    false,
    false,
  ]);
  expect(openURL).not.toHaveBeenCalled();
});

test('a large PDF is read by ranges, and a range that cannot be read fails that job alone', async () => {
  const pad = ({ context }) => context.register(context.stream(new Uint8Array(6_000_000)));
  const scan = await stored('a/scan.pdf', await textPdf('Scan', 2, pad));
  const failure = new Error('the disk could not be read');
  const failing = jest.fn(pieceOf).mockRejectedValueOnce(failure);
  const unlucky = createEngine({ connect, send, pieceOf: failing, sizeOf: ({ path }) => files.sizeOf(path) });
  const posts = onEachJob(() => {});

  await expect(unlucky.inspect(scan)).rejects.toBe(failure);
  posts.mockClear();
  expect((await unlucky.inspect(scan)).pageCount).toBe(2);

  expect(posts.mock.calls.join('').length).toBeLessThan(3_000_000);
  unlucky.reset();
});

test('warmed up ahead of need, it serves the first job from the same page', async () => {
  engine.warmUp();
  await until(() => webViews.length);
  const [warmed] = webViews;
  expect((await engine.inspect(INVOICE)).pageCount).toBe(3);
  expect(webViews[0]).toBe(warmed);
});

test('the system converts a HEIC, and a cut-short one is refused', async () => {
  const heic = readFileSync('tests/fixtures/mug.heic');
  // The image library's stand-in cannot decode HEIC, so it is given a JPEG to find there.
  const { ImageManipulator } = require('expo-image-manipulator');
  const { manipulate } = ImageManipulator;
  const decoded = await files.uriOf(
    (await stored('a/decoded', await photo({ width: 400, height: 300 }))).path,
  );
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementation(() => manipulate(decoded));

  const { pages } = await engine.inspect(await stored('a/mug.heic', heic));

  expect(pages).toEqual([{ width: 400, height: 300 }]);
  expect(phone.liveImages).toBe(0);
  expect(allFiles().filter(({ uri }) => uri.includes('ImageManipulator'))).toEqual([]);
  await expect(engine.inspect(await stored('a/cut.heic', heic.subarray(0, -200)))).rejects.toMatchObject({
    code: 'damaged',
  });
});

test('a file that kills it fails alone, and the others are done after a restart', async () => {
  const fatal = await stored('a/fatal.pdf', await textPdf('Fatal'));
  await engine.inspect(INVOICE);
  onEachJob((webView, { key }) => key.startsWith(fatal.path) && webView.kill());

  const results = await Promise.allSettled(
    [INVOICE, fatal, INVOICE].map((source) => engine.draw(source, { width: 200 })),
  );

  expect(results.map(({ value, reason }) => value?.width ?? reason.code)).toEqual([200, 'engine', 200]);
});

test('it is restarted when it hangs, and when Android rebuilds the screens', async () => {
  const patience = { inspect: 60_000, draw: 100 };
  const impatient = createEngine(
    { connect, send, pieceOf, sizeOf: ({ path }) => files.sizeOf(path) },
    patience,
  );
  await impatient.inspect(INVOICE);
  const mishaps = [
    (webView) => {
      webView.hang();
      patience.draw = 60_000;
    },
    () => {},
    () => {
      screen.unmount();
      render(<App store={createAppStore()} />);
    },
  ];
  onEachJob((webView) => mishaps.shift()?.(webView));

  expect((await impatient.draw(INVOICE, { width: 100 })).width).toBe(100);
  expect((await impatient.draw(INVOICE, { width: 120 })).width).toBe(120);
  expect(mishaps).toEqual([]);
  impatient.reset();
});

test('a job can be cancelled, waiting or running, and a reset unloads the page', async () => {
  const cancelling = new AbortController();
  const posts = onEachJob(() => cancelling.abort());
  const jobs = [1, 2, 3].flatMap((page) =>
    [1, 2, 3].map(() => engine.prepare(INVOICE, { page }, cancelling)),
  );

  const codes = (await Promise.allSettled(jobs)).map(({ reason }) => reason?.code);

  expect(codes).toEqual(Array(9).fill('cancelled'));
  expect((await engine.inspect(INVOICE)).pageCount).toBe(3);
  expect(posts.mock.calls.filter(([text]) => text.includes('"prepare"'))).toHaveLength(1);
  await expect(engine.inspect({ path: 'a/gone.pdf' })).rejects.toMatchObject({ code: 'missing' });
  engine.reset();
  await until(() => !webViews.length);
});
