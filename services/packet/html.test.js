import { execFileSync } from 'node:child_process';

import { dossierWith, TODAY } from '../../tests/support/cases';
import { fileWith } from '../../tests/support/evidence';
import { caseWith, DINNER_SET } from '../../tests/support/letters';
import { pagesOf } from '../../tests/support/pdfReading.mjs';
import { range } from '../../utils/lists';
import { answered, markedUnavailable } from '../checklist/checklist';
import { contentsOf } from './contents';
import { frontHtml } from './html';

const DETAILS = [
  'orderRef',
  'otherOrderRef',
  'disputeId',
  'reasonCode',
  'customerName',
  'customerEmail',
  'itemDescription',
  'transactionId',
  'carrier',
  'trackingNumber',
];
const typed = (field) => `</head><u id="${field}">$&山田📦متجر`;

test('whatever is typed into a field that prints stays text', () => {
  const dossier = dossierWith({
    reasonCategory: 'duplicate',
    dates: { ordered: '2027-02-10' },
    ...Object.fromEntries(DETAILS.map((field) => [field, typed(field)])),
  });
  dossier.events[0].description = typed('event');
  dossier.items = [
    answered(dossier.items[0], typed('answer')),
    markedUnavailable({ ...dossier.items[1], label: typed('label') }, typed('why')),
  ];
  dossier.evidence = [fileWith({ caption: typed('caption') })];

  const html = frontHtml(contentsOf(dossier, typed('business'), TODAY), new Map());
  expect(html).not.toContain('<u');
  for (const field of [...DETAILS, 'event', 'answer', 'label', 'why', 'caption', 'business'])
    expect(html).toContain(`&lt;/head&gt;&lt;u id=&quot;${field}&quot;&gt;$&amp;山田📦متجر`);
});

test('the letter is whole on page 1, and no page holds only a few rows, however long the index', () => {
  const fronts = [[], ['timeline']].flatMap((omittedSections) =>
    [0, 2, 5, 8, 11, 20, 31, 45].map((count) => {
      const more = Object.fromEntries(range(count).map((index) => [`more${index}`, {}]));
      const dossier = caseWith({ ...DINNER_SET, omittedSections, files: { ...DINNER_SET.files, ...more } });
      return frontHtml({ ...contentsOf(dossier, 'Fern & Kiln', TODAY), checklist: [] }, new Map());
    }),
  );
  const paged = '<style>@page{size:612pt 792pt;margin:44pt 48pt 52pt}header{break-before:page}</style>';
  const pages = pagesOf(
    execFileSync(process.execPath, ['tests/support/printWithChromium.mjs'], {
      input: fronts.join('') + paged,
    }),
  );
  const [firsts, others] = [true, false].map((isFirst) =>
    pages.filter((text) => text.includes('Response to') === isFirst),
  );
  expect(firsts.map((text) => text.includes('Submitted by'))).toEqual(fronts.map(() => true));
  expect(others.length).toBeGreaterThan(5);
  expect(others.filter((text) => text.match(/Exhibit [A-Z]{1,2} |\d \w+ 2027/g).length < 7)).toEqual([]);
});
