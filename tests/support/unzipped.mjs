import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** An archive's files by name, in name order, as the system's own unzip extracts them. */
export function unzipped(archive) {
  const folder = mkdtempSync(path.join(tmpdir(), 'export-'));
  const inside = (name) => path.join(folder, 'out', name);
  try {
    writeFileSync(path.join(folder, 'export.zip'), archive);
    execFileSync('unzip', ['-q', 'export.zip', '-d', 'out'], {
      cwd: folder,
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    });
    const names = readdirSync(inside(''), { recursive: true }).filter((name) =>
      statSync(inside(name)).isFile(),
    );
    return Object.fromEntries(names.sort().map((name) => [name, readFileSync(inside(name))]));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
