class Markup {
  constructor(source) {
    this.source = source;
  }
}

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join('');
  return value || value === 0 ? String(value).replace(/[&<>"']/g, (sign) => ENTITIES[sign]) : '';
}

/** A template tag that escapes every value, so the merchant's text cannot become markup. */
export const markup = (strings, ...values) =>
  new Markup(strings.map((text, index) => text + render(values[index])).join(''));

// Plain CSS only: the browser preview's printer draws just text, images and borders.
const STYLE = new Markup(`
* { box-sizing: border-box; margin: 0; }
body { font: 12pt/16pt Helvetica, Arial, "Liberation Sans", sans-serif; color: black; overflow-wrap: anywhere;
  font-kerning: none; font-variant-ligatures: none; -webkit-text-size-adjust: 100%; }
h1 { font-size: 22pt; line-height: 28pt; }
h2 { font-size: 14pt; line-height: 18pt; padding: 16pt 0 4pt; border-bottom: 1px solid black; break-after: avoid; break-inside: avoid; }
header { padding-bottom: 8pt; border-bottom: 2px solid black; }
p { padding-top: 7pt; white-space: pre-wrap; }
.row { display: flex; padding: 2.5pt 0; border-bottom: 1px solid silver; break-inside: avoid; }
.label { flex: none; width: 30%; padding-right: 8pt; }
.value { flex: 1; min-width: 0; white-space: pre-wrap; }
.aside { flex: none; max-width: 30%; padding-left: 8pt; text-align: right; }
.strong { font-weight: bold; }
.sheet + .sheet { break-before: page; }
.side { display: flex; justify-content: space-between; }
.stack .tile + .tile { padding-top: 14pt; }
.heading { padding-bottom: 6pt; }
img { display: block; border: 1px solid gray; }
`);

export const htmlDocument = (body) =>
  markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><style>${STYLE}</style></head><body>${body}</body></html>`
    .source;

export const row = (label, value, aside, isStrong) =>
  markup`<div class="row${isStrong && ' strong'}"><div class="label">${label}</div><div class="value"><bdi>${value}</bdi></div><div class="aside">${aside}</div></div>`;
