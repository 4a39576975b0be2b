// The packets that scripts/checkPrinters.mjs has each printer make.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { named, paper, signature, typicalImages } from '../support/makeFiles.mjs';

export const OUTPUT = '.scratch/printers';
export const CUSTOMER = 'Zoë Ångström 山田 Иванов';
export const BUSINESS = 'متجر الخشب 📦';

const GENERATED = '.scratch/trials';
const MOST_FILES = 60;

/** Once for all printers, since photos are slow to make, and slower under Jest. */
export async function generateFiles() {
  const few = [await paper('Receipt', 2), named('signed.png', await signature())];
  rmSync(GENERATED, { recursive: true, force: true });
  for (const [trial, files] of Object.entries({ few, typical: await typicalImages() })) {
    mkdirSync(path.join(GENERATED, trial), { recursive: true });
    files.forEach(({ name, buffer }) => writeFileSync(path.join(GENERATED, trial, name), buffer));
  }
}

/** A folder gives one trial for each case that it fills. */
function trialsOf(title, folder) {
  const names = readdirSync(folder).filter((name) => /\.(pdf|jpe?g|png|heic)$/i.test(name));
  return Array.from({ length: Math.ceil(names.length / MOST_FILES) }, (_, index) => [
    title + (index || ''),
    () =>
      names
        .slice(index * MOST_FILES, (index + 1) * MOST_FILES)
        .map((name) => named(name, readFileSync(path.join(folder, name)))),
  ]);
}

/** Each trial's name, and a function that reads its files. */
export const trialsWith = (folder) => [
  ...readdirSync(GENERATED).flatMap((trial) => trialsOf(trial, path.join(GENERATED, trial))),
  ...(folder ? trialsOf('folder', folder) : []),
];

export const keep = (name, bytes) => writeFileSync(path.join(OUTPUT, `${name}.pdf`), bytes);

/** Only the first three pages of such a file are printed. */
export function isLong({ buffer }) {
  const { stdout } = spawnSync('pdfinfo', ['-'], { input: buffer, encoding: 'utf8' });
  return /^Pages: +\d\d/m.test(stdout);
}
