// Writes THIRD-PARTY-NOTICES.md from what the bundles really hold.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

import { ROOT } from '../tools.mjs';
import { shippedFolders } from './shipped.mjs';

const NOTICE = path.join(ROOT, 'THIRD-PARTY-NOTICES.md');
const read = (...parts) => readFileSync(path.join(ROOT, ...parts), 'utf8');
// What is compiled into a package, or cut from it, which no bundler can see.
const EMBEDDED = JSON.parse(read('scripts/licences/embedded.json'));

function packageIn(folder) {
  const { name, version, license, author } = JSON.parse(read(folder, 'package.json'));
  const texts = readdirSync(path.join(ROOT, folder), { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map((entry) =>
      read(folder, entry.name)
        .replace(/[ \t\r]+$/gm, '')
        .trim(),
    );
  const holder = (author?.name ?? author ?? '').replace(/\s*[<(].*/, '');
  return { id: `${name} ${version}`, license: license ?? 'See its text', holder, texts };
}

const folders = [...shippedFolders(), ...Object.keys(EMBEDDED).map((name) => `node_modules/${name}`)];
const found = [...new Set(folders)]
  .filter((folder) => existsSync(path.join(ROOT, folder, 'package.json')))
  .map(packageIn);
const packages = [...new Map(found.map((each) => [each.id, each])).values()].sort((a, b) =>
  a.id < b.id ? -1 : 1,
);

const usersOfText = new Map();
for (const { id, texts } of packages)
  for (const text of texts) usersOfText.set(text, [...(usersOfText.get(text) ?? []), id]);

const table = (rows) =>
  [rows[0], rows[0].map(() => '-'), ...rows.slice(1)].map((cells) => `| ${cells.join(' | ')} |`).join('\n');

const notice = `# Third-party notices

Written by \`npm run licences\` from the Android, iOS and browser bundles, the page engine and the linked native modules.

## What this does not cover

- Libraries that Gradle and CocoaPods fetch during a native build, such as Hermes, AndroidX and the image loaders.
- The full texts of the libraries that are compiled into a package. Their list below is model-labelled, and has not been checked against the binaries.
- A package marked "no text" ships none; its licence is the standard one of that name.

libheif and libde265, which are under the LGPL, are only in the browser preview, in a file of their own.

## Inside other packages

${table([['Part', 'In', 'Licence', 'Credit'], ...Object.entries(EMBEDDED).flatMap(([within, parts]) => parts.map(([part, ...rest]) => [part, within, ...rest]))])}

## Packages

${table([['Package', 'Licence', 'Author'], ...packages.map(({ id, license, holder, texts }) => [id, texts.length ? license : `${license}, no text`, holder])])}

## Licence texts

${[...usersOfText].map(([text, ids]) => `### ${ids.join(', ')}\n\n\`\`\`\`text\n${text}\n\`\`\`\``).join('\n\n')}
`;

writeFileSync(NOTICE, await format(notice, { ...(await resolveConfig(NOTICE)), filepath: NOTICE }));
console.log(`${packages.length} packages are listed in THIRD-PARTY-NOTICES.md.`);
