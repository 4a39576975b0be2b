import { htmlDocument, markup, row } from './markup';
import { containedIn } from './sheets';

const section = (title, rows) => rows.length > 0 && markup`<h2>${title}</h2>${rows}`;

function indexRow({ id, letter, caption }, spans) {
  const { first, last } = spans.get(id);
  return row(`Exhibit ${letter}`, caption, first === last ? `Page ${first}` : `Pages ${first}–${last}`);
}

/** The pages before the exhibits. Only the review draft is given a checklist. */
export function frontHtml(
  { businessName, summary, statement, timeline, checklist, hasIndex, exhibits },
  spans,
) {
  const paragraphs = statement.split(/\n\s*\n/).filter(Boolean);
  return htmlDocument([
    markup`<header><h1>Response to chargeback</h1><div class="strong"><bdi>${businessName}</bdi></div></header>`,
    summary.map(({ label, value, exhibits }) => row(label, markup`<b>${value}</b>`, exhibits)),
    section(
      'Statement',
      paragraphs.map((text) => markup`<p dir="auto">${text}</p>`),
    ),
    section(
      'Timeline',
      timeline.map(({ when, description, exhibits, isDispute }) =>
        row(when, description, exhibits, isDispute),
      ),
    ),
    section('Exhibits', hasIndex ? exhibits.map((exhibit) => indexRow(exhibit, spans)) : []),
    section(
      'Checklist (for your review; not in the upload copy)',
      checklist.map(({ state, label, reason, exhibits }) =>
        row(state, label + (reason && `: ${reason}`), exhibits),
      ),
    ),
  ]);
}

// A small picture blown up to fill a sheet only looks blurred.
const MOST_POINTS_A_PIXEL = 2;

const percent = (part, whole) => `${((100 * part) / whole).toFixed(2)}%`;

// Widths are shares of the page, because iOS and Android disagree on the size of a CSS point.
function tileMarkup(tile, source, inner) {
  const { exhibit, label, room, width, height } = tile;
  const printedWidth = Math.min(containedIn(tile, room).width, width * MOST_POINTS_A_PIXEL);
  const image =
    !exhibit.isPdf &&
    markup`<img alt="" src="${source}" style="width:${percent(printedWidth, room.width)};aspect-ratio:${width}/${height}">`;
  return markup`<div class="tile" style="width:${percent(room.width, inner.width)}"><div class="heading"><b>Exhibit ${exhibit.letter}</b>${label && `, ${label}`}<div><bdi>${exhibit.caption}</bdi></div></div>${image}</div>`;
}

/** `sources` maps each image tile to its data URI. A PDF's sheet holds only its heading until assembly. */
export const sheetsHtml = (sheets, sources, { inner }) =>
  htmlDocument(
    sheets.map(
      ({ pairing, tiles }) =>
        markup`<div class="sheet ${pairing}">${tiles.map((tile) => tileMarkup(tile, sources.get(tile), inner))}</div>`,
    ),
  );
