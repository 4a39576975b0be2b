import { isWide } from './frontLength';
import { htmlDocument, markup, row } from './markup';

// In rows: what fills a page, what is too little to stand on one, and what is too little even with both headings.
const PAGE_OF_ROWS = 32;
const FEW_ROWS = 12;
const FEWEST_ROWS = 7;
const CLOSING_PARAGRAPHS = 3;

const section = (title, rows) => (rows.length > 0 ? [markup`<h2>${title}</h2>`, ...rows] : []);

const summaryCell = (cell) =>
  markup`<div class="cell${isWide(cell) && ' wide'}">${cell.label}: <b><bdi>${cell.value}</bdi></b>${cell.exhibits && ` (${cell.exhibits})`}</div>`;

const boldBetweenCitations = (lead) =>
  lead.split(/( \(Exhibits? [^)]+\)[.,]?)/).map((part, index) => (index % 2 ? part : markup`<b>${part}</b>`));

function paragraphHtml({ role, number, lead, text }) {
  const words = text.startsWith(lead) ? [boldBetweenCitations(lead), text.slice(lead.length)] : text;
  // Only the merchant's own paragraphs may run right to left; a drafted one may begin with such a name.
  const direction = role === 'further' && !lead ? 'auto' : 'ltr';
  return number
    ? markup`<div class="point"><b class="number">${number}.</b><p>${words}</p></div>`
    : markup`<p dir="${direction}">${words}</p>`;
}

const together = (blocks) => markup`<div class="together">${blocks}</div>`;

/** The blocks with their end held together, so that no page is left with only a few rows. */
function withEndHeld(paragraphs, timeline, index) {
  const blocks = [...paragraphs, ...timeline, ...index];
  const rows = index.length > FEW_ROWS ? index.length : timeline.length + index.length;
  const wanted = rows < FEWEST_ROWS ? rows + CLOSING_PARAGRAPHS : rows;
  const held = blocks.slice(-(wanted > PAGE_OF_ROWS ? FEW_ROWS : wanted));
  // Long rows may make even this taller than a page, and then its own end is held.
  return [
    blocks.slice(0, -held.length),
    together([held.slice(0, -FEW_ROWS), together(held.slice(-FEW_ROWS))]),
  ];
}

/** The pages before the exhibits. `places` says where each exhibit is. Only the review draft is given a checklist. */
export function frontHtml(
  { title, businessName, summary, letter, timeline, checklist, hasIndex, exhibits },
  places,
) {
  const events = timeline.map(({ when, description, exhibits, isDispute }) =>
    row(when, description, exhibits, isDispute),
  );
  const index = exhibits.map(({ id, letter, caption }) => row(`Exhibit ${letter}`, caption, places.get(id)));
  const cells = [...summary.filter((cell) => !isWide(cell)), ...summary.filter(isWide)];
  return htmlDocument([
    markup`<header><h1>${title}</h1><div class="strong"><bdi>${businessName}</bdi></div></header>`,
    markup`<div class="summary">${cells.map(summaryCell)}</div>`,
    withEndHeld(
      letter.map(paragraphHtml),
      section('Timeline', events),
      section('Exhibits', hasIndex ? index : []),
    ),
    section(
      'Checklist (for your review; not in the upload copy)',
      checklist.map(({ state, label, reason, exhibits }) =>
        row(state, label + (reason && `: ${reason}`), exhibits),
      ),
    ),
  ]);
}
