import { dossierWith } from '../../tests/support/cases';
import { fileWith } from '../../tests/support/evidence';
import { boxOfLetters, readingOf } from '../../tests/support/readings';
import { findDates } from './dates';
import { pageTextOf } from './pageText';
import { readingPath } from './paths';
import { withFailure, withReading } from './recording';
import { privateWarnings, reportOn } from './report';
import { searchablePage, searchPages } from './search';
import { datesShownIn, showsDay } from './shown';
import { unreadNotes } from './unread';

const SALE = { customerName: 'Dana Whitfield', orderRef: '#1847', trackingNumber: '1Z84F7R20391447265' };

function reportOf(text, { file = fileWith(), dossier = dossierWith(SALE), ...options } = {}) {
  const readings = { [readingPath(file, 1)]: readingOf(text, options) };
  return reportOn(file, {
    dossier: { ...dossier, evidence: [file] },
    readings,
    businessName: 'Fern & Kiln LLC',
  });
}

const details = (...given) => reportOf(...given).details.map(({ kind, text }) => `${kind} ${text}`.trim());
const facts = (...given) => reportOf(...given).facts.map(({ name }) => name);
const marked = (kind, box, file) => fileWith({ ...file, marks: [{ id: 'm', page: 1, kind, box }] });

describe('private details', () => {
  test('other people’s addresses are pointed out, and the customer’s, the shop’s and a robot’s are not', () => {
    const text = [
      'tom.keller@example.com mei @example.org',
      'dana.whitfield@example.com dwhitfield7@example.net',
      'ana@fernandkiln.com no-reply@example.com',
      '2 mugs @ 12.50',
    ].join('\n');
    expect(details(text)).toEqual(['email tom.keller@example.com', 'email mei@example.org']);
  });

  test('account numbers and staff notes are pointed out', () => {
    const text =
      'Account 004417729310 · Routing no. 053000000\nGB82 WEST 1234 5698 7654 32\nStaff note: be careful';
    expect(details(text)).toEqual([
      'account 004417729310',
      'account 053000000',
      'account GB82 WEST 1234 5698 7654 32',
      'note Staff note: be careful',
    ]);
    expect(details('Account ****9310\nYour account 2026-12-07\nAccount 120.50')).toEqual([]);
  });

  test('a packet is warned of the exhibits that would print them', () => {
    const evidence = [fileWith({ id: 'out', included: false }), fileWith()];
    const reading = readingOf('tom@example.com tom@example.com\nAccount 004417729310');
    const readings = Object.fromEntries(evidence.map((file) => [readingPath(file, 1), reading]));
    const warnings = privateWarnings({
      dossier: { ...dossierWith(SALE), evidence },
      readings,
      businessName: '',
    });
    expect(warnings).toMatchObject([{ lines: ['Exhibit A: 1 email address and 1 account number.'] }]);
  });

  test('a detail is named until all of it is covered or cropped away', () => {
    const text = 'tom.keller@example.com';
    expect(details(text, { file: marked('cover', boxOfLetters(0, 0, 10)) })).toHaveLength(1);
    const [half] = marked('cover', boxOfLetters(0, 0, 12)).marks;
    expect(details(text, { file: fileWith({ marks: [half, { ...half, id: 'again' }] }) })).toHaveLength(1);
    expect(details(text, { file: marked('cover', boxOfLetters(0, 0, 22)) })).toEqual([]);
    expect(details(text, { file: marked('crop', { x: 0, y: 0.5, width: 1, height: 0.5 }) })).toEqual([]);
  });

  test.each(['4242424242424242', '4242 4242 4242 4242', '3782 822463 10005'])(
    'the card number %s is pointed out only while it is uncovered',
    (text) => {
      const file = withReading(fileWith(), 1, readingOf(text), dossierWith().dispute, () => 'm');
      expect(reportOf(text, { file })).toMatchObject({ details: [], cardCovers: [{ isCard: true }] });
      expect(details(text, { file: { ...file, marks: [] } })).toEqual(['card']);
    },
  );
});

describe('the case’s own facts', () => {
  test('are found however they are spaced, and allowing for misreading only in a picture', () => {
    expect(facts('Order#1847\n1Z 84F 7R2 03 9144 7265')).toEqual(['the tracking number', 'the order number']);
    expect(facts('IZ84F7R2O391447266', { confidence: 0.7 })).toEqual(['the tracking number']);
    expect(facts('UPS 1Z284F7R20391447265,', { confidence: 0.7 })).toEqual(['the tracking number']);
    expect(facts('1Z84F7R20391447266 $18.47 18470')).toEqual([]);
  });

  test('include the timeline’s dates', () => {
    const dossier = dossierWith({ dates: { delivered: '2026-12-07T14:14' } });
    expect(facts('Monday, December 07, 2026\nDecember 8, 2026', { dossier })).toEqual(['Dec 7']);
  });

  test('a tracking number is offered only to a case that lacks one', () => {
    const offered = (text, dossier = dossierWith()) => reportOf(text, { dossier }).offeredTracking;
    expect(offered('Your shipment\n1Z84F7R20391447265')).toMatchObject({
      carrier: 'UPS',
      code: SALE.trackingNumber,
    });
    expect(offered('9400 1118 9922 3456 7890 12 Delivered').code).toBe('9400111899223456789012');
    expect(offered('Tracking number: 7749 1234 5678').code).toBe('774912345678');
    expect(offered('Tracking information for 2026-12-07')).toBeUndefined();
    expect(offered('1Z84F7R20391447265', dossierWith(SALE))).toBeUndefined();
  });

  test('an item that must show the tracking number is noted while none of its files does', () => {
    const dossier = dossierWith(SALE);
    dossier.items.find(({ templateKey }) => templateKey === 'proof_of_delivery').evidenceIds = ['file'];
    const lacking = (text, file) => reportOf(text, { dossier, file }).itemLackingTracking?.templateKey;
    expect(lacking('Delivered')).toBe('proof_of_delivery');
    expect(lacking(SALE.trackingNumber)).toBeUndefined();
    expect(lacking(SALE.trackingNumber, marked('cover', boxOfLetters(0, 0, 18)))).toBe('proof_of_delivery');
  });
});

describe('dates', () => {
  test.each([
    ['on December 07, 2026 at 2:14', ['2026-12-07']],
    ['7th of Dec 2026', ['2026-12-07']],
    ['07-Dec-2026', ['2026-12-07']],
    ['2026-12-07T03:00', ['2026-12-07']],
    ['12/17/26', ['2026-12-17']],
    ['03.04.2027', ['2027-03-04', '2027-04-03']],
    ['Order 12 Dec 7, 2026', ['2026-12-07']],
    ['Jan 4 10:15', ['--01-04']],
    ['12/17 2:14 PM', ['--12-17']],
    ['Feb 30, 2027 and 10.0.0.12 and 14:22 and 1/2 and you may 3 and December 2026', []],
  ])('%s', (text, days) => {
    expect(findDates(pageTextOf(readingOf(text))).flatMap((date) => date.days)).toEqual(days);
  });

  test('count for the letter only where they print', () => {
    const reading = readingOf('Dec 3, 2026\nDec 7, 2026\nJan 4');
    const file = withReading(fileWith({ pageCount: 2 }), 1, reading, dossierWith().dispute, () => 'm');
    expect(datesShownIn(file)).toEqual(['2026-12-03', '2026-12-07']);
    expect([showsDay(file, '2027-01-04'), showsDay(file, '2027-12-07')]).toEqual([true, false]);
    expect(datesShownIn(marked('cover', boxOfLetters(1, 4, 1), file))).toEqual(['2026-12-03']);
    expect(datesShownIn({ ...file, leftOut: [{ page: 1, box: boxOfLetters(0, 0, 20) }] })).toEqual([
      '2026-12-07',
    ]);
    expect(datesShownIn({ ...file, chosenPages: [2] })).toEqual([]);
  });
});

test('a chosen page that could not be read is named', () => {
  const file = withFailure(fileWith({ pageCount: 3 }), 2);
  expect(unreadNotes({ evidence: [file] })[0].text).toMatch(/^Page 2 of Exhibit A could not be read/);
  expect(unreadNotes({ evidence: [{ ...file, chosenPages: [1] }] })).toEqual([]);
});

test('a search finds a phrase across lines first, then its words, whatever the case and accents', () => {
  const pageOf = (...lines) => searchablePage({ lines: lines.map((text) => ({ text })) });
  const pages = { 1: pageOf('Refunds: no'), 2: pageOf(), 3: pageOf('Café: there’s NO', 'refund') };
  expect(searchPages(pages, 'no  refund')).toEqual([
    { page: 3, excerpt: 'Café: there’s NO refund' },
    { page: 1, excerpt: 'Refunds: no' },
  ]);
  expect(searchPages(pages, "cafe there's")).toHaveLength(1);
  expect(searchPages(pages, '.*(')).toEqual([]);
});
