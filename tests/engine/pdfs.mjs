import assert from 'node:assert/strict';
import { test } from 'node:test';

import { degrees, PDFName, PDFString } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import { photo, textPdf } from '../support/makeFiles.mjs';
import { japanese, line, pdfOf, pixelsOf } from './makePages.mjs';

const SHOWN = 'Payout report for order 1042';
const RECT = [55, 590, 400, 620];
const BOX = '55 590 345 30 re';

// Each hides the drawing instructions that it is given, on the line at height 600.
const HIDINGS = {
  'a black box': (secret) => [`${secret} ${BOX} f`],
  'a white box': (secret) => [`${secret} 1 g ${BOX} f`],
  'white ink': (secret) => [`1 g ${secret}`],
  'text that is never drawn': (secret) => [`3 Tr ${secret}`],
  'a clip': (secret) => [`0 0 9 9 re W n ${secret}`],
  'a layer that is off': (secret) => [`/OC /Off BDC ${secret} EMC`],
  'the crop box': (secret) => [secret, ({ page }) => page.setCropBox(0, 650, 612, 142)],
  'a markup box': (secret) => [
    secret,
    ({ annotate }) => annotate({ Subtype: 'Square', Rect: RECT, appearance: `${BOX} f` }),
  ],
  'a markup box without an appearance': (secret) => [
    secret,
    ({ annotate }) => annotate({ Subtype: 'Square', Rect: RECT, IC: [0, 0, 0] }),
  ],
  'a markup box on a layer that is on': (secret) => [
    secret,
    ({ annotate, on }) => annotate({ Subtype: 'Square', Rect: RECT, OC: on, appearance: `${BOX} f` }),
  ],
  'a Redact mark that was never applied': (secret) => [
    secret,
    ({ annotate }) => annotate({ Subtype: 'Redact', Rect: RECT }),
  ],
  'a note on a layer that is off': (secret) => [
    '',
    ({ annotate, off }) => annotate({ Subtype: 'FreeText', Rect: RECT, OC: off, appearance: secret }),
  ],
  'a note that needs a layer that is off': (secret) => [
    '',
    ({ annotate, on, off, add }) =>
      annotate({
        Subtype: 'FreeText',
        Rect: RECT,
        OC: add({ Type: 'OCMD', OCGs: [on, off], P: 'AllOn' }),
        appearance: secret,
      }),
  ],
};

export function pdfSuite({ engine, add }) {
  const wordsIn = async (source, request) =>
    (await engine.read(source, request)).lines.map(({ text }) => text);

  for (const [name, hide] of Object.entries(HIDINGS)) {
    test(`what is hidden by ${name} is neither drawn nor read`, async () => {
      const drawings = [];
      for (const secret of [line('SECRET refund', 600), japanese('秘密の返金', 600), '']) {
        const [content, change] = hide(secret);
        const source = add(await pdfOf(`${line(SHOWN, 700)} q ${content} Q`, change));
        drawings.push(await engine.draw(source, { width: 400 }));
        if (secret) assert.deepEqual(await wordsIn(source, { ocr: false }), [SHOWN]);
      }
      assert.deepEqual(drawings[0], drawings[2]);
      assert.deepEqual(drawings[1], drawings[2]);
    });
  }

  test('text pasted over other text is read alone, and highlighted text is still read', async () => {
    const content = `${line('SECRET refund of 900', 600)} 1 g ${BOX} f 0 g ${line('Delivered on Monday', 600)} ${line(SHOWN, 500)}`;
    const highlight = {
      Subtype: 'Highlight',
      Rect: [55, 495, 400, 515],
      QuadPoints: [55, 515, 400, 515, 55, 495, 400, 495],
      C: [1, 1, 0],
    };
    const source = add(await pdfOf(content, ({ annotate }) => annotate(highlight)));
    assert.deepEqual(await wordsIn(source, { ocr: false }), ['Delivered on Monday', SHOWN]);
    assert.ok(
      (await pixelsOf(await engine.draw(source, { width: 300 }))).count((r, g, b) => r > 200 && b < 80) > 500,
    );
  });

  test('Japanese whose font is not in the file is drawn and read', async () => {
    const source = add(await pdfOf(japanese('請求書配達完了', 600)));
    const { isBlank, remarks } = await engine.prepare(source, {});
    assert.deepEqual([isBlank, remarks, await wordsIn(source, {})], [false, [], ['請求書配達完了']]);
  });

  test('a form shows its values, even with no appearance for them', async () => {
    const bytes = await textPdf('Return', 1, (pdf) => {
      const field = pdf.getForm().createTextField('order');
      field.addToPage(pdf.getPage(0), { x: 60, y: 600, width: 300, height: 28, borderWidth: 0 });
      field.setFontSize(14);
      field.setText('Dana Whitlock 77341');
      field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
      pdf.getForm().acroForm.dict.set(PDFName.of('NeedAppearances'), pdf.context.obj(true));
    });
    assert.deepEqual(await wordsIn(add(bytes), {}), ['Return sheet 1', 'Dana Whitlock 77341']);
  });

  test('boxes follow a turned page with an offset crop box, and a black-out lands on its word', async () => {
    const source = add(
      await pdfOf(line('Alone', 600), ({ page }) => {
        page.setCropBox(50, 400, 300, 250);
        page.setRotation(degrees(90));
      }),
    );
    assert.deepEqual((await engine.inspect(source)).pages, [{ width: 250, height: 300 }]);
    const [{ box }] = (await engine.read(source, { ocr: false })).lines;
    const inkWith = async (marks) =>
      (await pixelsOf(await engine.draw(source, { width: 500, rotation: 270, marks }))).count(
        (value) => value < 200,
      );
    assert.ok(box.width * box.height < 0.02 && (await inkWith({})) > 100);
    assert.equal(await inkWith({ leftOut: [box] }), 0);
  });

  test('a locked file opens unless it needs a password, and a broken one is damaged', async () => {
    const locked = (passwords) =>
      textPdf('Locked', 2, (pdf) => pdf.encrypt({ ownerPassword: 'owner', ...passwords }));
    assert.deepEqual(await wordsIn(add(await locked({})), { page: 2 }), ['Locked sheet 2']);
    await assert.rejects(engine.inspect(add(await locked({ userPassword: 'user' }))), { code: 'password' });
    await assert.rejects(engine.inspect(add('%PDF-1.7\nnothing more')), { code: 'damaged' });
    const trailing = Buffer.concat([
      await textPdf('Saved'),
      Buffer.from('<html><body>An object</body></html>'),
    ]);
    assert.equal((await engine.inspect(add(trailing))).pageCount, 1);
  });

  test('what is not on the pages, or cannot be drawn, is named', async () => {
    const remarksOn = async (isPortfolio) => {
      const bytes = await pdfOf('', async ({ pdf }) => {
        await pdf.attach(new Uint8Array(9), 'receipt.pdf');
        if (isPortfolio) pdf.catalog.set(PDFName.of('Collection'), pdf.context.obj({}));
      });
      return (await engine.inspect(add(bytes))).remarks;
    };
    assert.deepEqual(await remarksOn(true), [{ type: 'portfolio', names: ['receipt.pdf'] }]);
    assert.deepEqual(await remarksOn(false), [{ type: 'attachments', names: ['receipt.pdf'] }]);
    const stamped = await pdfOf('', ({ annotate }) =>
      annotate({ Subtype: 'Stamp', Rect: RECT, Contents: PDFString.of('Paid') }),
    );
    const { remarks, isBlank } = await engine.prepare(add(stamped), {});
    assert.deepEqual([remarks, isBlank], [[{ type: 'undrawnMarks', count: 1 }], true]);
  });

  test('19 dense pages fit in 1.9 MB, and a lossless photo shrinks', async () => {
    const words =
      'the customer agrees that refunds follow delivery within thirty days of written notice'.split(' ');
    const sentence = (n) =>
      Array.from({ length: 17 }, (_, at) => words[(n * 7 + at * at * (n + 1)) % words.length]).join(' ');
    const dense = Array.from({ length: 48 }, (_, n) => line(sentence(n), 740 - n * 14, '/F 10 Tf')).join(' ');
    const { parts } = await engine.prepare(add(await pdfOf(dense)), { levels: [2] });
    const { length } = parts[0].pictures[2].bytes;
    assert.ok(parts.length === 1 && length * 19 < 1.8e6, `${length} bytes a page`);

    const png = await sharp(await photo({ width: 1200, height: 900 }))
      .png({ compressionLevel: 1 })
      .toBuffer();
    const heavy = await textPdf('Product', 1, async (pdf) =>
      pdf.getPage(0).drawImage(await pdf.embedPng(png), { x: 60, y: 380, width: 480, height: 360 }),
    );
    const [{ pictures }] = (await engine.prepare(add(heavy), {})).parts;
    assert.ok(heavy.length > 1.5e6 && pictures[0].type === 'jpeg' && pictures[0].bytes.length < 0.3e6);
  });

  test('a web page saved as one long page is sliced at a readable size', async () => {
    const rows = Array.from({ length: 120 }, (_, n) =>
      line(`Scan ${n}: arrived at the regional facility in Springfield`, 2950 - n * 24),
    );
    const { parts } = await engine.prepare(add(await pdfOf(rows.join(' '), undefined, [768, 3000])), {
      levels: [],
    });
    assert.ok(parts.length > 2 && parts.every(({ textSize }) => textSize >= 9));
  });
}
