// Picked text files, through the page engine, which is where a phone reads them.
import { device } from '../../device';
import { readTextFile } from '../../pipeline/text/readTextFile';
import { TOO_LONG } from '../../services/text/pastedText';
import { TEXT_PAPER, textHtml } from '../../services/text/textHtml';
import { allFiles, phone, resetPhone } from '../phone/phone';
import { pagesOf } from '../support/pdfReading.mjs';

async function textIn(name, content) {
  phone.picked = [{ name, buffer: Buffer.from(content) }];
  const [source] = await device.pickers.document();
  return readTextFile(device, source).finally(() => device.files.incoming.discard(source));
}

beforeEach(resetPhone);
afterEach(() => expect(allFiles().map(({ uri }) => uri)).toEqual([]));

const LOG = 'day;client\n4;Zoë paid 5 €';
const utf16 = Buffer.from(`\uFEFF${LOG}`, 'utf16le');

test.each([
  ['UTF-8', LOG],
  ['UTF-8 with a mark and Windows line ends', `\uFEFF${LOG.replace('\n', '\r\n')}\r\n`],
  ['UTF-16', utf16],
  ['big-endian UTF-16', Buffer.from(utf16).swap16()],
  ['Windows-1252', Buffer.from(LOG.replace('€', '\x80'), 'latin1')],
])('a log in %s gives the same text', async (_, content) =>
  expect(await textIn('log.csv', content)).toBe(LOG),
);

const HEADERS = [
  'Received: from mail.example by shop.example',
  'From: =?iso-8859-1?Q?Zo=EB?= <buyer@mail.example>',
  'To: Shop <help@shop.example>, owner@shop.example',
  'Bcc: hidden@shop.example',
  'Date: Mon, 4 Jan 2027 23:30:00 -0800',
  'Subject: =?utf-8?B?UmU6IOazqOaWhyAxMDQy?=',
];
const KEPT = [
  'From: Zoë <buyer@mail.example>',
  'To: Shop <help@shop.example>, owner@shop.example',
  'Date: Mon, 4 Jan 2027 23:30:00 -0800',
  'Subject: Re: 注文 1042',
].join('\n');
const email = (...lines) => [...HEADERS, ...lines].join('\r\n');

test('an email keeps its sender, recipients, date and subject, and says that it had attachments', async () => {
  const message = email(
    'Content-Type: multipart/mixed; boundary=b',
    '',
    '--b',
    'Content-Type: text/plain; charset=iso-8859-2',
    'Content-Transfer-Encoding: quoted-printable',
    '',
    'It came on Monday to =A3=F3d=BC, <thanks>.',
    '--b',
    'Content-Type: application/pdf',
    'Content-Disposition: attachment; filename=private.pdf',
    '',
    '%PDF-',
    '--b--',
  );
  expect(await textIn('Reply.EML', message)).toBe(
    `${KEPT}\nAttachments: 1 file, not shown here\n\nIt came on Monday to Łódź, <thanks>.`,
  );
});

test('an email that is only HTML gives its words', async () => {
  const html =
    '<style>p{color:red}</style><p>It came &amp; it’s <b>fine</b>.</p><a href="https://t.example/1">Track</a>';
  expect(await textIn('a.eml', email('Content-Type: text/html; charset=utf-8', '', html))).toBe(
    `${KEPT}\n\nIt came & it’s fine.\n\nTrack`,
  );
});

test.each([
  ['log.txt', '', 'It is empty.'],
  ['log.txt', ' \r\n', 'It is empty.'],
  ['log.csv', 'PK\x03\x04\0\0', 'Its content is not plain text.'],
  ['a.eml', 'Just some words', 'It is not an email.'],
  ['log.csv', 'a,b\n'.repeat(5001), TOO_LONG],
])('%s is refused with its cause (%#)', (name, content, cause) =>
  expect(textIn(name, content)).rejects.toThrow(cause),
);

test('a file far past the limit is refused unread', async () => {
  const textOf = jest.spyOn(device.engine, 'textOf');
  await expect(textIn('log.csv', Buffer.alloc(800_001, 'a'))).rejects.toThrow(TOO_LONG);
  expect(textOf).not.toHaveBeenCalled();
});

test('a WebView prints a table whose cells wrap with its header on every page, and every row once', async () => {
  phone.printer = 'chromium';
  const rows = Array.from(
    { length: 60 },
    (_, index) => `row${index}\t${'WIDE words, and narrow ones. '.repeat(index % 9)}`,
  );
  const text = ['Access log', 'entry\tremark', ...rows].join('\n');
  const pages = pagesOf(Buffer.from(await device.print(textHtml(text), TEXT_PAPER)));
  expect(pages.length).toBeGreaterThan(2);
  expect(pages.filter((page) => !/entry\s+remark/.test(page))).toEqual([]);
  expect(pages.join().match(/row\d+/g)).toEqual(rows.map((row) => row.split('\t')[0]));
});
