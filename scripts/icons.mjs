// Draws the app's icons from assets/mark.svg.
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const BAR = '#7B542F';
const mark = readFileSync('assets/mark.svg');
const square = await sharp(mark)
  .extract({ left: 152, top: 152, width: 720, height: 720 })
  .flatten({ background: BAR })
  .toBuffer();
// Android tints a monochrome icon by its alpha, so the dark strokes become holes.
const silhouette = await sharp(mark)
  .flatten({ background: BAR })
  .greyscale()
  .threshold(130)
  .toColourspace('b-w')
  .toBuffer();

await sharp(mark).toFile('assets/mark.png');
await sharp(square).resize(1024).toFile('assets/icon.png');
await sharp(square).resize(64).toFile('assets/favicon.png');
await sharp({ create: { width: 1024, height: 1024, channels: 3, background: 'white' } })
  .joinChannel(silhouette)
  .toFile('assets/mark-monochrome.png');
