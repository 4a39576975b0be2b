// Photographs every screen into .scratch/screens, and the README's picture into docs/.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { launch } from '../tests/browser/harness.mjs';
import { tour } from '../tests/browser/tour.mjs';
import { renderPage } from '../tests/support/pdfReading.mjs';
import { ROOT, SCRATCH } from './tools.mjs';

const SHOWN = ['decision', 'checklist', 'mark-up', 'packet-ready'];
const [WIDTH, HEIGHT, GAP] = [390, 844, 20];

const folder = path.join(SCRATCH, 'screens');
const pictureOf = (name) => path.join(folder, `${name}.png`);
mkdirSync(folder, { recursive: true });

const lab = await launch();
const app = await lab.install();
await tour(app, async (name) => {
  await app.page.mouse.move(0, 0);
  await app.page.waitForTimeout(400);
  await app.page.screenshot({ path: pictureOf(name) });
  if (name !== 'packet-ready') return;
  const pdf = await app.reviewDraft();
  writeFileSync(path.join(folder, 'packet.pdf'), pdf);
  writeFileSync(pictureOf('first-page'), renderPage(pdf, 1, 80));
}).finally(lab.close);

await sharp({
  create: {
    width: SHOWN.length * (WIDTH + GAP) + GAP,
    height: HEIGHT + 2 * GAP,
    channels: 3,
    background: '#D9C2A0',
  },
})
  .composite(
    SHOWN.map((name, index) => ({ input: pictureOf(name), left: GAP + index * (WIDTH + GAP), top: GAP })),
  )
  .png({ palette: true })
  .toFile(path.join(ROOT, 'docs/screens.png'));
