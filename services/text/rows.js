const NO_QUOTES = '\0';

function parse(text, delimiter, quoteChar) {
  const rows = [];
  let start = 0;
  let isSound = true;
  // Loaded on first use, so that it costs start-up nothing.
  require('papaparse').parse(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    step({ data, errors, meta }) {
      isSound &&= errors.length === 0;
      rows.push({ cells: data, line: text.slice(start, meta.cursor).replace(/\n$/, '') });
      start = meta.cursor;
    },
  });
  return isSound && rows;
}

/** Each row's cells and its own text. Quotes that do not pair up as a spreadsheet's would are the writer's own. */
export const rowsIn = (text, delimiter) => parse(text, delimiter, '"') || parse(text, delimiter, NO_QUOTES);
