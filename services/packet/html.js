import { isWide } from './frontLength';
import { htmlDocument, markup, row } from './markup';

// Up to this many rows, the timeline and the index move to a new page together. Past it, their last few do.
const MOST_ROWS_TOGETHER = 24;
const FEWEST_ROWS_ALONE = 7;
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

/** The blocks with their end held together, so that no page is left with only a few rows. */
function withEndHeld(paragraphs, rows) {
  const blocks = [...paragraphs, ...rows];
  const held =
    rows.length > MOST_ROWS_TOGETHER
      ? FEWEST_ROWS_ALONE
      : rows.length + (rows.length < FEWEST_ROWS_ALONE ? CLOSING_PARAGRAPHS : 0);
  return [blocks.slice(0, -held), markup`<div class="together">${blocks.slice(-held)}</div>`];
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
    withEndHeld(letter.map(paragraphHtml), [
      ...section('Timeline', events),
      ...section('Exhibits', hasIndex ? index : []),
    ]),
    section(
      'Checklist (for your review; not in the upload copy)',
      checklist.map(({ state, label, reason, exhibits }) =>
        row(state, label + (reason && `: ${reason}`), exhibits),
      ),
    ),
  ]);
}
