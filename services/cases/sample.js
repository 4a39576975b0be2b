import { dayAfter, spelledDay } from '../../utils/dates';
import { htmlDocument, markup, row } from '../packet/markup';
import { starterOf } from '../timeline/events';

export const SAMPLE_SHOP = 'Sample Shop';

const CUSTOMER = 'Sample Customer';
const ADDRESS = '1 Example Street, Sampleton 00000';
const TRACKING = 'SAMPLE00001042';
const ADMISSION = 'The organizer arrived and looks great on my desk.';

/** `outlined` is a line of the paper that is outlined and quoted. */
const paper = ({ title, rows, lines = [], ...rest }) => ({
  ...rest,
  name: `${title}.pdf`,
  html: htmlDocument([
    markup`<header><h1>${title}</h1></header>`,
    rows.map(([label, value]) => row(label, value)),
    lines.map((line) => markup`<p>${line}</p>`),
  ]),
});

const papersOf = ({ ordered, shipped, delivered, acknowledged }) => [
  paper({
    title: 'Customer email',
    proves: ['possession'],
    caption: 'The customer’s email to us, asking whether it comes in oak',
    outlined: ADMISSION,
    rows: [
      ['From', CUSTOMER],
      ['To', SAMPLE_SHOP],
      ['Date', spelledDay(acknowledged)],
      ['Subject', 'Re: Order 1042'],
    ],
    lines: ['Hello,', ADMISSION, 'Do you make it in oak as well?', CUSTOMER],
  }),
  paper({
    title: 'Tracking history',
    proves: ['proof_of_delivery'],
    caption: 'The carrier’s final scan, with the parcel left at the front door',
    rows: [
      ['Tracking number', TRACKING],
      ['Address', ADDRESS],
      [spelledDay(delivered), 'Delivered, left at the front door'],
      [spelledDay(shipped), 'Accepted by Sample Post'],
    ],
  }),
  paper({
    title: 'Receipt',
    proves: ['receipt', 'order_address'],
    caption: 'The order as the customer entered it at checkout',
    rows: [
      ['Seller', SAMPLE_SHOP],
      ['Order', '1042'],
      ['Date', spelledDay(ordered)],
      ['Item', 'Walnut desk organizer'],
      ['Paid', 'USD 200.00, card ending 0000'],
      ['Ship to', `${CUSTOMER}, ${ADDRESS}`],
    ],
  }),
  paper({
    title: 'Shipping label',
    proves: ['proof_of_shipment'],
    caption: 'The label, made out to the same name and address',
    rows: [
      ['Carrier', 'Sample Post'],
      ['Tracking number', TRACKING],
      ['Shipped', spelledDay(shipped)],
      ['Ship to', `${CUSTOMER}, ${ADDRESS}`],
    ],
  }),
];

/** A not-received dispute with its evidence, dated around today. Every name in it is a placeholder. */
export function sampleCase(today) {
  const day = (offset) => dayAfter(today, offset);
  const days = { ordered: day(-24), shipped: day(-23), delivered: day(-19), acknowledged: day(-17) };
  return {
    details: {
      title: 'Sample: walnut desk organizer',
      processorLabel: 'Card processor A',
      orderRef: '1042',
      currency: 'USD',
      amountMinor: 20_000,
      feeMinor: 1500,
      reasonCategory: 'not_received',
      reasonCode: '13.1',
      disputeId: 'SAMPLE-0001',
      itemDescription: 'A walnut desk organizer',
      customerName: CUSTOMER,
      cardLastFour: '0000',
      shippingAddress: ADDRESS,
      carrier: 'Sample Post',
      trackingNumber: TRACKING,
      disputeDate: day(-2),
      dueDate: day(9),
      defences: ['delivered', 'acknowledged'],
      laborRateMinor: 3000,
      asksForRate: false,
      isRealCase: false,
    },
    events: Object.entries(days).map(([starter, occurredAt]) => {
      const { kind, label } = starterOf(starter);
      return { starter, occurredAt, kind, description: label };
    }),
    papers: papersOf(days),
  };
}
