import { dossierWith, TODAY } from '../../tests/support/cases';
import { answered, markedUnavailable } from '../checklist/checklist';
import { frontHtml, sheetsHtml } from './html';
import { planPacket } from './plan';
import { pageSpans } from './sheets';

const DETAILS = [
  'orderRef',
  'otherOrderRef',
  'disputeId',
  'reasonCode',
  'customerName',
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
  const prepared = { pairings: [], parts: [{}], pages: [1], bytes: [[1]] };
  dossier.evidence = [
    {
      id: 'a',
      mimeType: 'application/pdf',
      caption: typed('caption'),
      included: true,
      omittedParts: [],
      prepared,
    },
  ];

  const { contents, sheets, paper } = planPacket(dossier, { businessName: typed('business'), today: TODAY });
  const html = frontHtml(contents, pageSpans(sheets, 1)) + sheetsHtml(sheets, new Map(), paper);
  expect(html).not.toContain('<u');
  for (const field of [...DETAILS, 'event', 'answer', 'label', 'why', 'caption', 'business'])
    expect(html).toContain(`&lt;/head&gt;&lt;u id=&quot;${field}&quot;&gt;$&amp;山田📦متجر`);
});
