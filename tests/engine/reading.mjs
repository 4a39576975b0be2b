import assert from 'node:assert/strict';
import { test } from 'node:test';

import sharp from 'sharp';

import { photo, scannedPdf } from '../support/makeFiles.mjs';
import { drawn, textLines } from './makePages.mjs';

const SENTENCE = 'Tracking number 9400 1118 was delivered';
const sentenceAt = (x, y, size, more = '') =>
  `<text x="${x}" y="${y}" font-size="${size}" ${more}>${SENTENCE}</text>`;

export function readingSuite({ engine, add }) {
  /** Reads a picture, and checks that the sentence's first word was found around a point. */
  async function assertFound(file, [x, y], request = {}) {
    const { lines } = await engine.read(add(await file.png().toBuffer()), request);
    const found = lines.find(({ text }) => text === SENTENCE);
    assert.ok(found, JSON.stringify(lines.map(({ text }) => text)));
    const { box } = found.words[0];
    assert.ok(box.x < x && x < box.x + box.width && box.y < y && y < box.y + box.height, JSON.stringify(box));
  }

  test('light text in a bubble on a dark screen', () =>
    assertFound(
      drawn(
        1000,
        500,
        `<rect width="100%" height="100%"/><rect x="60" y="180" width="880" height="110" rx="40" fill="#065"/>${sentenceAt(100, 250, 40, 'fill="white"')}`,
      ),
      [0.15, 0.47],
    ));

  test('small desktop text', () => assertFound(drawn(1000, 500, sentenceAt(500, 250, 12)), [0.52, 0.492]));

  test('text that runs uphill', () =>
    assertFound(drawn(1000, 500, sentenceAt(100, 300, 36, 'transform="rotate(-6 100 300)"')), [0.15, 0.565]));

  test('a picture on its side, whether or not the merchant has turned it', async () => {
    const sideways = () => drawn(500, 1000, sentenceAt(250, 900, 36, 'transform="rotate(-90 250 900)"'));
    await assertFound(sideways(), [0.48, 0.85], { rotation: 90 });
    await assertFound(sideways(), [0.48, 0.85]);
    await assertFound(
      drawn(500, 1000, sentenceAt(250, 100, 36, 'transform="rotate(90 250 100)"')),
      [0.52, 0.15],
    );
  });

  test('the foot of a tall thread', () =>
    assertFound(drawn(1000, 6000, textLines(2, { size: 36 }) + sentenceAt(100, 5900, 36)), [0.15, 0.9815]));

  test('a scan is read beside the text of its PDF, unless only the text is wanted', async () => {
    const source = add(
      await scannedPdf([
        await drawn(1190, 1400, sentenceAt(100, 300, 26))
          .jpeg()
          .toBuffer(),
      ]),
    );
    const read = async (ocr) => (await engine.read(source, { ocr })).lines.map(({ text }) => text);
    assert.deepEqual(await read(true), ['Scan sheet 1', SENTENCE]);
    assert.deepEqual(await read(false), ['Scan sheet 1']);
  });

  test('a number that stands alone in widely spaced groups', async () => {
    const groups = ['4242', '5555', '0606', '1881'].map(
      (group, n) => `<text x="${60 + n * 200}" y="150" font-size="44">${group}</text>`,
    );
    const { lines } = await engine.read(add(await drawn(900, 300, groups.join('')).png().toBuffer()), {});
    assert.deepEqual(
      lines.map(({ text }) => text),
      ['4242 5555 0606 1881'],
    );
  });

  test('a label in a busy photo', async () => {
    const label = await drawn(620, 120, sentenceAt(30, 70, 28))
      .png()
      .toBuffer();
    await assertFound(
      sharp(await photo({ width: 1600, height: 1200 })).composite([{ input: label, left: 700, top: 800 }]),
      [0.48, 0.718],
    );
  });

  test('a photo without writing has no lines', async () =>
    assert.deepEqual((await engine.read(add(await photo({ width: 1200, height: 900 })), {})).lines, []));

  test('an email is decoded from its own character set', async () => {
    const email =
      'Subject: Order\nContent-Type: text/plain; charset=iso-8859-1\nContent-Transfer-Encoding: quoted-printable\n\nCaf=E9\n';
    assert.match(JSON.stringify(await engine.textOf(add(email), { isEmail: true })), /Café/);
  });
}
