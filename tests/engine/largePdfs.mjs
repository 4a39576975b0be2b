// A large PDF crosses to the engine only as it is read, and must give what it would give whole.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PDFDocument } from '@cantoo/pdf-lib';

import { photo } from '../support/makeFiles.mjs';
import { line, pdfOf } from './makePages.mjs';

const NUMBERS = Array.from({ length: 16 }, (_, index) => index + 1);

/** A picture on each page. Without object streams, each page's own entry lies between two pictures. */
async function scanOf({ isLocked = false, useObjectStreams = true } = {}) {
  const picture = new Uint8Array(await photo({ width: 1500, height: 2000 }));
  const pdf = await PDFDocument.create();
  for (const number of NUMBERS) {
    const page = pdf.addPage([595, 800 + number]);
    page.drawImage(await pdf.embedJpg(picture), { x: 60, y: 60, width: 450, height: 600 });
    page.drawText(`Sheet ${number}`, { x: 60, y: 760, size: 20 });
  }
  if (isLocked) pdf.encrypt({ ownerPassword: 'owner' });
  return Buffer.from(await pdf.save({ useObjectStreams }));
}

export function largePdfSuite({ engine, add, bytesSentOf }) {
  const pageOf = (source, page) => engine.draw(source, { page, width: 120 });
  const wholly = (bytes) => ({ ...add(bytes), isSentWhole: true });

  for (const [name, options] of Object.entries({
    'a locked scan': { isLocked: true },
    'a scan whose pages lie between its pictures': { useObjectStreams: false },
  })) {
    test(`${name} gives its first page from under a third of its bytes, and every page as it is`, async () => {
      const bytes = await scanOf(options);
      const [source, whole] = [add(bytes), wholly(bytes)];
      const { pages } = await engine.inspect(source);
      await engine.prepare(source, {});

      assert.ok(bytesSentOf(source) < bytes.length / 3, `${bytesSentOf(source)} of ${bytes.length}`);
      assert.deepEqual(
        pages,
        NUMBERS.map((number) => ({ width: 595, height: 800 + number })),
      );
      const drawAll = (from) => Promise.all(NUMBERS.map((number) => pageOf(from, number)));
      assert.deepEqual(await drawAll(source), await drawAll(whole));
      assert.ok(bytesSentOf(source) <= bytes.length, 'a part crossed twice');
    });
  }

  test('one whose table of objects is lost is searched whole', async () => {
    const bytes = await scanOf({ useObjectStreams: false });
    const intact = await pageOf(add(bytes), 10);
    bytes.fill(' ', bytes.lastIndexOf('\nxref'), bytes.lastIndexOf('trailer'));
    assert.deepEqual(await pageOf(add(bytes), 10), intact);
  });

  test('a cover that lies in a part not yet sent still hides what is under it', async () => {
    const cover = { Subtype: 'Square', Rect: [55, 590, 400, 620], appearance: '55 590 345 30 re f' };
    const content = `${line('Shown', 700)} ${line('SECRET refund', 600)}`;
    const bytes = await pdfOf(content, ({ pdf: { context }, annotate }) => {
      const pad = () => context.register(context.stream(new Uint8Array(3_000_000)));
      pad();
      annotate(cover);
      pad();
    });
    const source = add(bytes);
    const { lines } = await engine.read(source, { ocr: false });
    assert.deepEqual(
      lines.map(({ text }) => text),
      ['Shown'],
    );
    assert.deepEqual(await pageOf(source, 1), await pageOf(wholly(bytes), 1));
    assert.ok(bytesSentOf(source) < bytes.length / 2);
  });
}
