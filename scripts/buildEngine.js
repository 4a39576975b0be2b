// Bundles engine/ into the one page that phones and the preview load. Metro's and Jest's settings both call this,
// so every way of building or testing the app has a current page.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { gzipSync } = require('node:zlib');
const { buildSync } = require('esbuild');

const ROOT = path.join(__dirname, '..');
const ENGINE_PAGE = path.join(ROOT, 'engine/generated/engine.html');

const PAYLOADS = {
  pdfium: '@embedpdf/pdfium/dist/pdfium.wasm',
  tesseract: 'tesseract-wasm/dist/tesseract-core.wasm',
  english: '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
};

const sha256 = (...parts) =>
  parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest('base64');

function bundle(entry) {
  const { outputFiles } = buildSync({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16.4', 'chrome92'],
    define: { 'import.meta.url': '"file:///"' },
  });
  // Inside a script element, this would change how the HTML parser reads what follows.
  return outputFiles[0].text.replaceAll('<!--', '\\x3c!--');
}

const inert = (id, text) => `<script type="text/plain" id="${id}">${text}</script>`;

function buildEngine() {
  const [page, worker] = ['engine/page/index.js', 'engine/worker.js'].map(bundle);
  const payloads = Object.entries(PAYLOADS).map(([id, file]) => ({
    id,
    bytes: readFileSync(path.join(ROOT, 'node_modules', file)),
    isPacked: file.endsWith('.gz'),
  }));
  const stamp = sha256(readFileSync(__filename), page, worker, ...payloads.map(({ bytes }) => bytes));
  const opening = `<!doctype html><!-- ${stamp} -->`;
  if (existsSync(ENGINE_PAGE) && readFileSync(ENGINE_PAGE, 'latin1').startsWith(opening)) return ENGINE_PAGE;

  // Workers inherit this policy, so nothing in the engine can reach an address of any kind.
  // WebViews before Chrome 97 allow WebAssembly only under 'unsafe-eval'.
  const policy = `default-src 'none'; script-src 'sha256-${sha256(page)}' 'wasm-unsafe-eval' 'unsafe-eval'; worker-src blob:; base-uri 'none'; form-action 'none'`;
  const html = [
    opening,
    '<html lang="en"><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<title>Page engine</title>',
    inert('worker', worker),
    `<script>${page}</script>`,
    ...payloads.map(({ id, bytes, isPacked }) =>
      inert(id, (isPacked ? bytes : gzipSync(bytes)).toString('base64')),
    ),
  ].join('\n');
  mkdirSync(path.dirname(ENGINE_PAGE), { recursive: true });
  const draft = `${ENGINE_PAGE}.${process.pid}`;
  writeFileSync(draft, html);
  renameSync(draft, ENGINE_PAGE);
  return ENGINE_PAGE;
}

module.exports = { buildEngine };
