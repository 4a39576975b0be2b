// The packets that scripts/checkPrinters.mjs has each printer make.
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { named, paper, signature, typicalImages } from '../support/makeFiles.mjs';

export const OUTPUT = '.scratch/printers';
export const CUSTOMER = 'Zoë Ångström 山田 Иванов';
export const BUSINESS = 'متجر الخشب 📦';

const MOST_FILES = 60;

const filesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /\.(pdf|jpe?g|png|heic)$/i.test(entry.name))
    .map(({ name }) => name);

/** Each trial's name, and a function that makes its files. A folder gives one trial for each full case. */
export function trialsWith(folder) {
  const names = folder ? filesIn(folder) : [];
  const ofFolder = Array.from({ length: Math.ceil(names.length / MOST_FILES) }, (_, index) => [
    `folder${index + 1}`,
    () =>
      names
        .slice(index * MOST_FILES, (index + 1) * MOST_FILES)
        .map((name) => named(name, readFileSync(path.join(folder, name)))),
  ]);
  const few = async () => [await paper('Receipt', 2), named('signed.png', await signature())];
  return [['few', few], ['typical', () => typicalImages()], ...ofFolder];
}

export const keep = (name, bytes) => writeFileSync(path.join(OUTPUT, `${name}.pdf`), bytes);

/** Only the first three pages of such a file are printed. */
export function isLong({ buffer }) {
  const { stdout } = spawnSync('pdfinfo', ['-'], { input: buffer, encoding: 'utf8' });
  return /^Pages: +\d\d/m.test(stdout);
}
