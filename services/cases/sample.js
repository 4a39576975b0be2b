import { dayAfter, spelledDay } from '../../utils/dates';
import { htmlDocument, markup, row } from '../packet/markup';
import { starterOf } from '../timeline/events';

export const SAMPLE_SHOP = 'Sample Shop';

/** A not-received dispute with its evidence, dated around today. Every name in it is a placeholder. */
export function sampleCase(today) {
  const day = (offset) => dayAfter(today, offset);
  const [ordered, shipped, delivered] = [day(-24), day(-23), day(-19)];
  const address = ['Ship to', 'Sample Customer, 1 Example Street, Sampleton 00000'];
  const tracking = ['Tracking number', 'SAMPLE00001042'];
  const paper = (title, proves, rows) => ({
    name: `${title}.pdf`,
    proves,
    html: htmlDocument([
      markup`<header><h1>${title}</h1></header>`,
      rows.map(([label, value]) => row(label, value)),
    ]),
  });
  const event = (starter, occurredAt) => ({
    starter,
    occurredAt,
    kind: starterOf(starter).kind,
    description: starterOf(starter).label,
    evidenceIds: null,
  });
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
      customerName: 'Sample Customer',
      carrier: 'Sample Post',
      trackingNumber: tracking[1],
      disputeDate: day(-2),
      dueDate: day(9),
      defences: ['delivered'],
      laborRateMinor: 3000,
      asksForRate: false,
      isRealCase: false,
    },
    events: [event('ordered', ordered), event('shipped', shipped), event('delivered', delivered)],
    papers: [
      paper(
        'Receipt',
        ['receipt', 'order_address'],
        [
          ['Seller', SAMPLE_SHOP],
          ['Order', '1042'],
          ['Date', spelledDay(ordered)],
          ['Item', 'Walnut desk organizer'],
          ['Paid', 'USD 200.00, card ending 0000'],
          address,
        ],
      ),
      paper(
        'Shipping label',
        ['proof_of_shipment'],
        [['Carrier', 'Sample Post'], tracking, ['Shipped', spelledDay(shipped)], address],
      ),
      paper(
        'Delivery record',
        ['proof_of_delivery'],
        [tracking, ['Status', 'Delivered, left at the front door'], ['Date', spelledDay(delivered)], address],
      ),
    ],
  };
}
