import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import sharp from 'sharp';

import { photo, screenshot, signature } from '../support/makeFiles.mjs';
import { drawn, photographedReceipt, pixelsOf, textLines } from './makePages.mjs';

const isRed = ([red, green, blue]) => red > 200 && green < 70 && blue < 70;
const isDark = (...channels) => channels.every((value) => value < 90);

export function pictureSuite({ engine, add }) {
  const prepare = async (bytes, request = {}) => engine.prepare(add(await bytes), request);

  test('a photo comes out upright and whole, without its metadata, and turns when asked', async () => {
    const source = add(await photo({ width: 3200, height: 2400, orientation: 6 }));
    assert.deepEqual((await engine.inspect(source)).pages, [{ width: 2400, height: 3200 }]);
    const { look, parts } = await engine.prepare(source, { levels: [0, 2], thumbnail: 200 });
    const [{ textSize, pictures, thumbnail }] = parts;
    assert.deepEqual([look, textSize, parts.length], ['object', null, 1]);
    assert.deepEqual(
      [pictures[0], pictures[2], thumbnail].map(({ height }) => height),
      [1600, 1000, 200],
    );
    assert.ok(isRed((await pixelsOf(pictures[0])).at(0.05, 0.05)));
    assert.doesNotMatch(Buffer.from(pictures[0].bytes).toString('latin1'), /Exif|PRIVATECAMERA/);
    assert.ok(
      isRed((await pixelsOf(await engine.draw(source, { rotation: 90, width: 300 }))).at(0.95, 0.05)),
    );
  });

  test('each of EXIF’s eight orientations is followed, in a large JPEG and in a PNG', async () => {
    const corners = [
      [0.1, 0.1],
      [0.9, 0.1],
      [0.1, 0.9],
      [0.9, 0.9],
    ];
    const redCorner = async (picture) => {
      const { at, width, height } = await pixelsOf(picture);
      return [corners.findIndex((corner) => isRed(at(...corner))), width > height];
    };
    const marked = await drawn(40, 24, '<rect width="10" height="6" fill="red"/>').png().toBuffer();
    for (let orientation = 1; orientation <= 8; orientation += 1) {
      const stored = () => sharp(marked).withMetadata({ orientation });
      const png = await stored().png().toBuffer();
      const expected = await redCorner({ bytes: await sharp(png).autoOrient().toBuffer() });
      for (const bytes of [png, await stored().resize(3200, 1700, { fit: 'fill' }).jpeg().toBuffer()])
        assert.deepEqual(
          await redCorner(await engine.draw(add(bytes), { width: 40 })),
          expected,
          `${orientation}`,
        );
    }
  });

  test('a photo too large for a canvas is decoded smaller, and is still upright', async () => {
    const small = await photo({ width: 600, height: 450, orientation: 6 });
    const huge = await sharp(small).keepMetadata().resize(6000, 4500, { kernel: 'nearest' }).toBuffer();
    const marks = { blackOuts: [{ x: 0.5, y: 0.5, width: 0.5, height: 0.5 }] };
    const pixels = await pixelsOf(await engine.draw(add(huge), { width: 300, marks }));
    assert.ok(isDark(...pixels.at(0.75, 0.75)));
    assert.deepEqual(
      [pixels.height, isRed(pixels.at(0.2, 0.2)), isRed(pixels.at(0.8, 0.2))],
      [400, true, false],
    );
  });

  test('a clear ground prints white, and CMYK and 16-bit colours stay true', async () => {
    const signed = await pixelsOf((await prepare(signature())).parts[0].pictures[0]);
    assert.ok(signed.at(0.01, 0.01)[0] > 245 && signed.count(isDark) > 500);
    const red = () => sharp({ create: { width: 60, height: 60, channels: 3, background: 'red' } });
    for (const file of [
      red().toColourspace('cmyk').jpeg(),
      red().toColourspace('rgb16').png({ progressive: true }),
    ])
      assert.ok(isRed((await pixelsOf(await engine.draw(add(await file.toBuffer()), {}))).at(0.5, 0.5)));
  });

  test('a file that is cut short, or is no picture at all, is damaged', async () => {
    const [jpeg, png] = [await photo({ width: 400, height: 300 }), await signature()];
    for (const bytes of [jpeg.subarray(0, -3000), png.subarray(0, -200), Buffer.from('plain words')])
      await assert.rejects(engine.inspect(add(bytes)), { code: 'damaged' });
  });

  test('a tall desktop page is trimmed and sliced between lines at 9 pt, whatever its file type', async () => {
    const page = () =>
      drawn(1920, 3000, `<rect width="100%" height="24" fill="#224"/>${textLines(114, { x: 700 })}`);
    for (const file of [page().png(), page().jpeg()]) {
      const { look, parts } = await prepare(file.toBuffer());
      const [{ printWidth, textSize }] = parts;
      // The type is 16 pixels, so its true size on paper follows from the width that was kept.
      const trueSize = (16 * printWidth) / (parts[0].box.width * 1920);
      assert.equal(look, 'screenshot');
      assert.ok(trueSize > 8.5 && Math.abs(textSize / trueSize - 1) < 0.1, `${textSize} and ${trueSize}`);
      assert.ok(parts.length > 1 && parts.every(({ aspect }) => aspect * printWidth <= 631));
      for (const { pictures } of parts.slice(1)) {
        const { at } = await pixelsOf(pictures[0]);
        assert.ok(
          Array.from({ length: 200 }, (_, step) => at(step / 200, 0)[0]).every((value) => value > 200),
        );
      }
    }
  });

  test('a screenshot fits beside another, and a full desktop admits to small text until it is cropped', async () => {
    const [chat, ...rest] = (await prepare(screenshot())).parts;
    assert.ok(!rest.length && chat.printWidth <= 243 && chat.textSize >= 9);
    const desktop = await drawn(1440, 900, textLines(20, { size: 13 }) + textLines(20, { size: 13, x: 1120 }))
      .png()
      .toBuffer();
    const textSizeIn = async (crop) => (await prepare(desktop, { marks: { crop } })).parts[0].textSize;
    assert.ok((await textSizeIn(null)) < 5.5);
    assert.ok((await textSizeIn({ x: 0, y: 0, width: 0.5, height: 1 })) >= 9);
  });

  test('a site’s wide header and footer are parts of their own, so its column reaches 9 pt and nothing is lost', async () => {
    const labels = [
      [30, 46, 'Parcel Post'],
      [1760, 46, 'Sign in'],
      [670, 140, 'Delivered'],
      [30, 2370, 'Terms of carriage'],
    ];
    const bars =
      '<rect width="100%" height="80" fill="#bcd"/><rect y="2330" width="100%" height="70" fill="#ddd"/>';
    const words = labels.map(([x, y, text]) => textLines(1, { x, y, text: () => text })).join('');
    const page = () => drawn(1920, 2400, bars + words + textLines(80, { x: 700, y: 200 }));
    for (const file of [page().png(), page().jpeg()]) {
      const { parts } = await prepare(file.toBuffer());
      const body = parts.slice(1, -1);
      const partAt = ([x, y]) =>
        parts.findIndex(({ box }) => {
          const [across, down] = [x / 1920 - box.x, y / 2400 - box.y];
          return across > 0 && across + 45 / 1920 < box.width && down > 12 / 2400 && down < box.height;
        });
      assert.deepEqual(labels.map(partAt), [0, 0, 1, parts.length - 1]);
      assert.deepEqual(
        parts.filter(({ isBody }) => isBody),
        body,
      );
      assert.ok(body.every(({ box, printWidth }) => (16 * printWidth) / (box.width * 1920) > 8.5));
      assert.ok(parts[0].textSize < 5, 'the header admits to its size');
      assert.ok(parts.every(({ aspect, printWidth }) => aspect * printWidth <= 631));
      assert.ok(
        parts
          .slice(1)
          .every(({ box }, at) => Math.abs(parts[at].box.y + parts[at].box.height - box.y) < 1e-9),
      );
    }
  });

  test('a receipt photographed as PNG is a page, and is not cut', async () => {
    const { look, parts } = await prepare(
      (await photographedReceipt()).png({ compressionLevel: 1 }).toBuffer(),
    );
    assert.deepEqual([look, parts.length, parts[0].pictures[0].type], ['page', 1, 'jpeg']);
  });

  test('pale grey text is still there at the smallest size, in a few greys', async () => {
    const file = drawn(
      1000,
      700,
      `${textLines(8, { size: 22 })}<g fill="#ddd">${textLines(8, { size: 22, y: 400 })}</g>`,
    );
    const picture = (await prepare(file.png().toBuffer(), { levels: [2] })).parts[0].pictures[2];
    const { count } = await pixelsOf(picture);
    assert.equal(picture.type, 'png');
    assert.ok(count((value) => value === 170) > count(isDark) * 0.6);
  });

  test('parts keep their places whatever is left out, and a left-out part has only its thumbnail', async () => {
    const source = add(await screenshot({ height: 7000 }));
    const { parts } = await engine.prepare(source, { levels: [] });
    const after = await engine.prepare(source, { marks: { leftOut: [parts[1].box] }, thumbnail: 200 });
    assert.deepEqual(
      after.parts.map(({ box }) => box),
      parts.map(({ box }) => box),
    );
    assert.deepEqual(
      after.parts.map(({ isLeftOut, pictures }) => [isLeftOut, 0 in pictures]),
      [
        [false, true],
        [true, false],
        [false, true],
      ],
    );
    assert.ok((await pixelsOf(after.parts[1].thumbnail)).count((value) => value < 200) > 50);
  });

  test('an outline is a heavy black box around what it marks', async () => {
    const marks = { outlines: [{ x: 0.25, y: 0.25, width: 0.5, height: 0.5 }] };
    const { at } = await pixelsOf(
      await engine.draw(add(await drawn(800, 800, '').png().toBuffer()), { marks }),
    );
    assert.deepEqual(
      [at(0.245, 0.5), at(0.5, 0.755), at(0.26, 0.5), at(0.5, 0.5)].map((colour) => isDark(...colour)),
      [true, true, false, false],
    );
  });

  test('no pixel that is covered, left out or cropped away reaches any picture', async () => {
    const secret = { x: 0.31, y: 0.42, width: 0.23, height: 0.17 };
    const hiding = (fill) =>
      drawn(
        500,
        1500,
        `<rect width="500" height="1500" fill="#8ce"/>${textLines(55)}<rect x="155" y="630" width="115" height="255" fill="${fill}"/>`,
      )
        .png()
        .toBuffer();
    const [red, green] = [add(await hiding('red')), add(await hiding('green'))];
    const ways = [
      { blackOuts: [secret] },
      { leftOut: [secret] },
      { crop: { x: 0.54, y: 0.1, width: 0.4, height: 0.8 } },
    ];
    const choices = [[0, 90, 180, 270], ways, ['screenshot', 'page', 'object']].map((list) =>
      fc.constantFrom(...list),
    );
    const reddish = async (picture) => (await pixelsOf(picture)).count((r, g, b) => r > g + 60 && r > b + 60);
    assert.ok(await reddish(await engine.draw(red, { width: 40 })));

    const property = fc.asyncProperty(
      ...choices,
      fc.integer({ min: 30, max: 500 }),
      async (rotation, marks, look, width) => {
        const drawings = await Promise.all(
          [red, green].map((source) => engine.draw(source, { rotation, marks, width })),
        );
        assert.deepEqual(drawings[0], drawings[1]);
        for (const { pictures, thumbnail } of (
          await engine.prepare(red, { rotation, marks, look, thumbnail: 100 })
        ).parts)
          assert.deepEqual([await reddish(pictures[0]), await reddish(thumbnail)], [0, 0]);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 20 });
  });
}
