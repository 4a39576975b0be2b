class Markup {
  constructor(source) {
    this.source = source;
  }
}

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

// Strings are added, since joining would copy every picture again at each level.
function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.reduce((source, item) => source + render(item), '');
  return value || value === 0 ? String(value).replace(/[&<>"']/g, (sign) => ENTITIES[sign]) : '';
}

/** A template tag that escapes every value, so the merchant's text cannot become markup. */
export const markup = (strings, ...values) =>
  new Markup(strings.reduce((source, text, index) => source + text + render(values[index]), ''));

// Plain CSS only: the browser preview's printer draws just text, images and borders.
const STYLE = new Markup(`
* { box-sizing: border-box; margin: 0; }
body { font: 12pt/16pt Helvetica, Arial, "Liberation Sans", sans-serif; color: black; overflow-wrap: anywhere;
  font-kerning: none; font-variant-ligatures: none; -webkit-text-size-adjust: 100%; }
h1 { flex: none; font-size: 20pt; line-height: 26pt; }
h2 { font-size: 14pt; line-height: 18pt; padding: 14pt 0 3pt; border-bottom: 1px solid black; break-after: avoid; break-inside: avoid; }
header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; padding-bottom: 5pt; border-bottom: 2px solid black; }
p { padding-top: 8pt; white-space: pre-wrap; }
.summary { display: flex; flex-wrap: wrap; padding: 6pt 0; margin-bottom: 3pt; border-bottom: 1px solid black; }
.cell { width: 50%; padding: 0.5pt 8pt 0.5pt 0; }
.wide { width: 100%; }
.point { display: flex; break-inside: avoid; }
.number { flex: none; width: 22pt; padding-top: 8pt; }
.point p { flex: 1; min-width: 0; }
.together { break-inside: avoid; }
.row { display: flex; padding: 1.5pt 0; border-bottom: 1px solid silver; break-inside: avoid; }
.label { flex: none; width: 25%; padding-right: 8pt; }
.value { flex: 1; min-width: 0; white-space: pre-wrap; }
.aside { flex: none; max-width: 30%; padding-left: 8pt; text-align: right; }
.strong { font-weight: bold; }
`);

export const htmlDocument = (body) =>
  markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><style>${STYLE}</style></head><body>${body}</body></html>`
    .source;

export const row = (label, value, aside, isStrong) =>
  markup`<div class="row${isStrong && ' strong'}"><div class="label">${label}</div><div class="value"><bdi>${value}</bdi></div><div class="aside">${aside}</div></div>`;
