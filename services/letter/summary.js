import { REASONS } from '../../locales/en';
import { spelledDay } from '../../utils/dates';
import { formatWithCode } from '../../utils/money';
import { evidenceOfKeys } from '../checklist/checklist';
import { citationOf, exhibitIdsOf } from './citations';
import { pointConflicts } from './conflicts';
import { letterFacts } from './facts';
import { groundsOf } from './grounds';
import { asHeading } from './prose';

const DELIVERY_LABELS = { physical: 'Delivered', digital: 'Access provided', service: 'Service provided' };
const TRACKING_ITEMS = ['proof_of_shipment', 'delivery_verified', 'renewal_shipment'];

/** The references at the head of page 1, as { label, value, exhibits }. */
export function summaryOf(dossier, today) {
  const { dispute, items, evidence } = dossier;
  const { known, holds } = groundsOf(dossier, letterFacts(dossier, today));
  const exhibitIds = exhibitIdsOf(evidence);
  const ofItems = (...keys) => citationOf(evidenceOfKeys(items, keys), exhibitIds);
  const row = (label, value, exhibits = '') => (value ? { label, value, exhibits } : []);
  const dateRow = (label, date) =>
    row(label, date && spelledDay(date.moment), date && citationOf(date.ids, exhibitIds));
  const money = (minor) => minor > 0 && formatWithCode(minor, dispute.currency);

  const isRenewal = dispute.reasonCategory === 'subscription_canceled';
  const isDeliveryHeld = pointConflicts(dossier, today).some(({ points }) => points.includes('delivered'));
  const { charged, delivered } = known.dates;
  const tracking = known.particulars.tracking;
  return [
    row('Dispute ID', dispute.disputeId),
    row('Reason', REASONS[dispute.reasonCategory] + (dispute.reasonCode && ` (${dispute.reasonCode})`)),
    row('Disputed amount', money(dispute.amountMinor)),
    row(
      dispute.stage === 'inquiry' ? 'Inquiry opened' : 'Dispute opened',
      !dispute.isDisputeDateAssumed && spelledDay(dispute.disputeDate),
    ),
    row('Customer', dispute.customerName),
    row('Card ending', dispute.cardLastFour),
    row(isRenewal ? 'Invoice' : 'Order', dispute.orderRef, ofItems('receipt')),
    row(
      'Other order',
      dispute.reasonCategory === 'duplicate' && dispute.otherOrderRef,
      ofItems('other_receipt'),
    ),
    dateRow('Payment date', (isRenewal || dispute.paymentDate) && charged),
    dateRow(
      holds('defence.partly') ? 'Part delivered' : DELIVERY_LABELS[dispute.productType],
      !isDeliveryHeld && delivered,
    ),
    row('Already refunded', money(dispute.refundedMinor), ofItems('refund_proof')),
    row(
      'Tracking number',
      tracking && `${dispute.carrier} ${tracking}`.trim(),
      ofItems(...TRACKING_ITEMS) || ofItems('proof_of_delivery'),
    ),
    row('Transaction ID', dispute.transactionId),
    row('Email', dispute.customerEmail),
    row('Sold', asHeading(dispute.itemDescription)),
  ].flat();
}
