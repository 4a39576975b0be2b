import { detailOf, FRAME, FRAME_PADDING, HEADING } from './heading';
import { markup } from './markup';
import { GAP } from './sheets';

// Widths are shares of the page, because iOS and Android disagree on the size of a CSS point.
const percent = (part, whole) => `${((100 * part) / whole).toFixed(2)}%`;

const STYLE = markup`
* { box-sizing: border-box; margin: 0; }
body { font: ${HEADING.size}pt/${HEADING.lineHeight}pt Helvetica, Arial, "Liberation Sans", sans-serif; color: black;
  overflow-wrap: anywhere; font-kerning: none; font-variant-ligatures: none; -webkit-text-size-adjust: 100%; }
.sheet + .sheet { break-before: page; }
.headings, .pictures { display: flex; justify-content: space-between; }
.headings { padding-bottom: ${HEADING.gap}pt; }
.pictures + .headings { padding-top: ${GAP - 1}pt; }
.frame { padding: ${FRAME_PADDING}pt; border: 1px solid gray; }
img { display: block; width: 100%; }
`;

const headingOf = (cell) =>
  markup`<b>Exhibit ${cell.exhibit.letter}</b>${detailOf(cell)}${cell.hasCaption && markup`<div><bdi>${cell.exhibit.caption}</bdi></div>`}`;

// A data address is the app's own base64, and too long to search for signs to escape.
const asItIs = (source) => markup([source]);

const imageOf = ({ width, column, tile }, source) =>
  markup`<div class="frame" style="width:${percent(Math.min(width + FRAME, column), column)}"><img alt="" src="${asItIs(source)}" style="aspect-ratio:${(1 / tile.aspect).toFixed(4)}"></div>`;

/** `sources` maps each cell to its picture's data address. A row's headings share a line, so its pictures align. */
export function sheetsHtml(sheets, sources, { inner }) {
  const across = (kind, cells, contentOf) =>
    markup`<div class="${kind}">${cells.map((cell) => markup`<div style="width:${percent(cell.column, inner.width)}">${contentOf(cell)}</div>`)}</div>`;
  const rowOf = ({ cells }) => [
    across('headings', cells, headingOf),
    across('pictures', cells, (cell) => imageOf(cell, sources.get(cell))),
  ];
  const body = sheets.map((rows) => markup`<div class="sheet">${rows.map(rowOf)}</div>`);
  return markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><style>${STYLE}</style></head><body>${body}</body></html>`
    .source;
}
