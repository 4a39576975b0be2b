import * as fc from 'fast-check';
import Papa from 'papaparse';
import { range } from '../../utils/lists';
import { textError, tidied, TOO_LONG } from './pastedText';
import { tableIn } from './table';
import { textHtml } from './textHtml';

const HEADER = ['time', 'user', 'amount', 'note'];
const ROWS = [
  ['2026-10-02 14:05', 'buyer@shop.example', '007.50', 'signed in, then left; "quickly"'],
  ['02/10/2026', ' buyer ', '1,240.00', ''],
  ['1e5', '=SUM(A1)', '7,45', 'two\nlines'],
];
const tableOf = (text) => tableIn(tidied(text));

describe.each([',', ';', '\t', '|'])('separated by %j', (delimiter) => {
  const written = (rows, options) => Papa.unparse(rows, { delimiter, newline: '\n', ...options });
  const plain = written([HEADER, ...ROWS]);
  const blank = ['', '', '', ''];

  test.each([
    ['as it is', plain, ''],
    ['with a byte order mark and Windows line ends', `\uFEFF${plain.replaceAll('\n', '\r\n')}\r\n`, ''],
    ['with old Mac line ends', plain.replaceAll('\n', '\r'), ''],
    ['with every value quoted', written([HEADER, ...ROWS], { quotes: true }), ''],
    ['with empty rows', `\n${written([HEADER, [], ROWS[0], blank, ...ROWS.slice(1), blank])}\n\n`, ''],
    ['with an empty last column', written([HEADER, ...ROWS].map((row) => [...row, ''])), ''],
    ['with Excel’s note of the separator', `sep=${delimiter}\n${plain}`, ''],
    [
      'under a title with as many commas',
      `Log, Oak Shop, October, 2026\n${plain}`,
      'Log, Oak Shop, October, 2026',
    ],
    [
      'under a title in several cells',
      written([['Log', 'Oak Shop', 'October', ''], HEADER, ...ROWS]),
      'Log Oak Shop October',
    ],
    ['under a title', `Access log, October\n\n${plain}`, 'Access log, October'],
    [
      'under a padded title',
      written([['Access log, October', '', '', ''], blank, HEADER, ...ROWS]),
      'Access log, October',
    ],
  ])('a log gives its values exactly: %s', (_, text, before) => {
    expect(tableOf(text)).toEqual({ before, header: HEADER, rows: ROWS, after: '' });
  });
});

test('a first row of data is no header, a row of another width is kept whole, and a stray quote is a value', () => {
  const rows = range(5).map((day) => [`2027-01-0${day + 1}`, '"Great" she said']);
  const lines = rows.map((row) => row.join('\t'));
  expect(
    tableOf([...lines.slice(0, 2), 'one\ttoo\tmany', ...lines.slice(2), 'End of log'].join('\n')),
  ).toEqual({
    before: '',
    header: null,
    rows: [...rows.slice(0, 2), ['one\ttoo\tmany'], ...rows.slice(2)],
    after: 'End of log',
  });
});

test('a log with a space after each comma is a table', () => {
  expect(
    tableOf('date, user, action\n2027-01-04, buyer, login\n2027-01-05, buyer, export').rows,
  ).toHaveLength(2);
});

test.each([
  'Hello, it came on Monday, thanks.\nWell, good, enjoy it.\nYes, we will, goodbye.',
  'Red, green, blue\nOak, ash, walnut\nSmall, medium, large',
  '[1/4/27, 10:02] Buyer: it came, thanks\n[1/4/27, 10:03] Shop: good, enjoy\n[1/4/27, 10:04] Buyer: yes, will do',
  'We paid 1,200 on Monday\nand 1,100 came back\nthen 2,300 more',
  'Returns: within 30 days; unused\nRefunds: to the card; in 5 days',
  'From: Buyer <a@shop.example>\nDate: Mon, 4 Jan 2027 10:00\n\nHi,\nit came, thanks\n\nBest,\nBuyer',
  '\tAn indented paragraph.\n\tAnd another.',
  'one,line,only',
])('prose is not a table: %j', (text) => expect(tableOf(text)).toBeNull());

const unescaped = (html) =>
  html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, '')
    .replace(
      /&(lt|gt|quot|#39|amp);/g,
      (_, name) => ({ lt: '<', gt: '>', quot: '"', '#39': "'", amp: '&' })[name],
    );

test('whatever is pasted, markup stays text and no word is lost or moved', () => {
  const piece = fc.constantFrom(...'a b7 <img> </div> &amp; , , ; | " \t \n \n \r\n'.split(' '), ' ', ', ');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
      const text = tidied(pieces.join(''));
      const html = textHtml(text);
      const letters = (words) => words.replace(/[\s,;|":]/g, '');
      expect(html).not.toContain('<img');
      if (!html.includes('class="record"')) expect(letters(unescaped(html))).toBe(letters(text));
    }),
    { seed: 13, numRuns: 1500 },
  );
});

test('a long table has its header on every page, and a very wide one beside every value', () => {
  const long = textHtml(['day,action', ...range(100).map((day) => `${day},login`)].join('\n'));
  const pages = long.split('<div class="fresh">');
  expect(pages.map((page) => page.match(/cells header/g).length)).toEqual([1, 1, 1]);

  const wide = [(column) => `heading_${column}`, (column) => `${column} is a value`].map((cell) =>
    range(20).map(cell).join('\t'),
  );
  expect(unescaped(textHtml(wide.join('\n')))).toContain('heading_19: 19 is a value');
});

test('the limits are inclusive, and blank text is refused', () => {
  expect(['a'.repeat(200_000), 'a\n'.repeat(5000)].map(textError)).toEqual([undefined, undefined]);
  expect(['a'.repeat(200_001), 'a\n'.repeat(5001)].map(textError)).toEqual([TOO_LONG, TOO_LONG]);
  expect(textError(' \n\uFEFF')).toBe('Paste or type the text first.');
});
