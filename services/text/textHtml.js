import { batchesWithin } from '../../utils/lists';
import { PICTURE_AREA } from '../../utils/printing';
import { markup } from '../packet/markup';
import { CELL, columnWidths, linesOf, LONG_NUMBER, rowHeight } from './measure';
import { tableIn } from './table';

const MARGIN = 24;

/** As large as the room that an exhibit has in a packet, so that the text prints at the size it is set in. */
export const TEXT_PAPER = {
  width: PICTURE_AREA.width + 2 * MARGIN,
  height: PICTURE_AREA.height + 2 * MARGIN,
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  inner: PICTURE_AREA,
};

const PROSE = { size: 11, lineHeight: 15 };
const STYLE = `
* { box-sizing: border-box; margin: 0; }
body { font-family: Helvetica, Arial, "Liberation Sans", sans-serif; overflow-wrap: anywhere; font-kerning: none;
  font-variant-ligatures: none; -webkit-text-size-adjust: 100%; }
.line { font-size: ${PROSE.size}pt; line-height: ${PROSE.lineHeight}pt; min-height: ${PROSE.lineHeight}pt; white-space: pre-wrap; }
.envelope { padding-bottom: 8pt; border-bottom: 1px solid black; }
.cells { display: flex; padding: ${CELL.padding}pt 0; border-bottom: 1px solid silver; break-inside: avoid; }
.cells, .record { font-size: ${CELL.size}pt; line-height: ${CELL.lineHeight}pt; white-space: pre-wrap; }
.cells > div { flex: none; padding-right: ${CELL.gap}pt; }
.header { font-weight: bold; border-bottom: 1px solid black; }
.record { padding: 4pt 0; border-bottom: 1px solid silver; break-inside: avoid; }
.fresh { break-before: page; }
.whole { white-space: pre; }
`;

const ENVELOPE = /^(?:(?:From|To|Cc|Date|Sent|Subject|Attachments): .*(?:\n|$)){2,}/;

const words = (text) =>
  text
    .split(LONG_NUMBER)
    .map((piece, index) => (index % 2 ? markup`<span class="whole">${piece}</span>` : piece));

const line = (content) => markup`<div class="line" dir="auto">${content}</div>`;

function prose(text) {
  const [envelope = ''] = ENVELOPE.exec(text) ?? [];
  const body = text.slice(envelope.length);
  const headers = [...envelope.matchAll(/^(\w+:)(.*)/gm)].map(([, name, value]) =>
    line(markup`<b>${name}</b>${words(value)}`),
  );
  return [
    envelope && markup`<div class="envelope">${headers}</div>`,
    body && body.split('\n').map(words).map(line),
  ];
}

function cellsOf(cells, widths, kind = '') {
  const shareOf = (column) =>
    (cells.length > 1 ? (100 * widths[column]) / PICTURE_AREA.width : 100).toFixed(2);
  const cell = (text, column) =>
    markup`<div style="width:${shareOf(column)}%"><bdi>${words(text)}</bdi></div>`;
  return markup`<div class="cells ${kind}">${cells.map(cell)}</div>`;
}

/** The rows a page at a time, each page under the header. They follow a short title on its page. */
function tablePages({ before, header, rows }, widths) {
  const room = PICTURE_AREA.height - (header ? rowHeight(header, widths) + CELL.lineHeight : 0);
  const titleHeight = before ? linesOf(`${before}\n`, PICTURE_AREA.width * 0.9) * PROSE.lineHeight * 1.1 : 0;
  const blocks = [
    { height: titleHeight },
    ...rows.map((cells) => ({ cells, height: rowHeight(cells, widths) })),
  ];
  return batchesWithin(blocks, room, ({ height }) => height).map((batch, index) => {
    const onPage = batch.filter(({ cells }) => cells).map(({ cells }) => cellsOf(cells, widths));
    return (
      onPage.length > 0 &&
      markup`<div class="${index > 0 && 'fresh'}">${header && cellsOf(header, widths, 'header')}${onPage}</div>`
    );
  });
}

/** Too many columns for a page: each row becomes a paragraph, with every value after its heading. */
const records = ({ header, rows }) =>
  rows.map((cells) => {
    const headingOf = (column) => cells.length > 1 && header?.[column] && markup`<b>${header[column]}:</b> `;
    const values = cells.flatMap((cell, column) =>
      cell ? markup`${headingOf(column)}<bdi>${words(cell)}</bdi>` : [],
    );
    return markup`<div class="record">${values.map((value, index) => [index > 0 && '  |  ', value])}</div>`;
  });

function tabled(table) {
  const { before, header, rows, after } = table;
  // Bold type is wider, which the extra letter allows for.
  const headings = header ? [header.map((heading) => `${heading}n`)] : [];
  const widths = columnWidths([...headings, ...rows], PICTURE_AREA.width);
  return [
    before && prose(`${before}\n`),
    widths ? tablePages(table, widths) : records(table),
    after && prose(`\n${after}`),
  ];
}

/** A tidied text as a document to print. Whatever it holds stays text. */
export function textHtml(text) {
  const table = tableIn(text);
  const body = markup`${table ? tabled(table) : prose(text)}`.source;
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${STYLE}</style></head><body>${body}</body></html>`;
}
