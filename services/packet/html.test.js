import { dossierWith, TODAY } from '../../tests/support/cases';
import { fileWith } from '../../tests/support/evidence';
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
