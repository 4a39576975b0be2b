import { caseRecord } from '../../records/case';
import { readDay } from '../../utils/dates';
import { readText } from '../../utils/forms';
import { formatMoney, readMoney } from '../../utils/money';
import { plainDigits } from '../../utils/numbers';

const CODE = { autoCapitalize: 'none', autoCorrect: false };
const NAME = { autoCapitalize: 'words', autoCorrect: false };

/** The optional facts of a sale: how each is asked for, wherever that is. */
export const SALE_FACTS = {
  orderRef: { label: 'Order reference', input: CODE },
  disputeId: { label: 'Dispute ID', input: CODE },
  transactionId: { label: 'Transaction ID', input: CODE },
  otherOrderRef: { label: 'Other order', input: CODE },
  itemDescription: { label: 'What was sold', isLong: true, hint: 'As the receipt names it.' },
  customerName: { label: 'Customer name', input: NAME },
  customerEmail: { label: 'Customer email', isLong: true, input: { ...CODE, inputMode: 'email' } },
  billingAddress: { label: 'Billing address', isLong: true, input: { ...NAME, multiline: true } },
  shippingAddress: { label: 'Shipping address', isLong: true, input: { ...NAME, multiline: true } },
  cardLastFour: { label: 'Card’s last four digits', input: { inputMode: 'numeric' } },
  carrier: { label: 'Carrier', input: NAME },
  trackingNumber: { label: 'Tracking number', input: { ...CODE, autoCapitalize: 'characters' } },
  paymentDate: { label: 'Payment date', type: 'day' },
  refundedMinor: { label: 'Already refunded', type: 'money', hint: 'Of the disputed amount.' },
};

function readLastFour(typed) {
  const digits = plainDigits(typed).replace(/^[\s*•·.x-]+(?=\d)/i, '');
  return /^(\d{4})?$/.test(digits)
    ? { value: digits }
    : { error: 'Type exactly four digits. Never type the whole card number.' };
}

function readEmail(typed) {
  const reading = readText(typed, caseRecord.limits.customerEmail);
  return reading.value && !/^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(reading.value)
    ? { error: 'Type an address such as name@example.com.' }
    : reading;
}

function readPaymentDate(typed, { disputeDate }) {
  const reading = readDay(typed);
  return disputeDate && reading.value > disputeDate
    ? { error: 'The payment must be on or before the dispute date.' }
    : reading;
}

function readRefunded(typed, { amountMinor, currency }, signs) {
  if (!currency) return {};
  const reading = readMoney(typed, currency, signs);
  return reading.value > amountMinor
    ? { error: `Count no more than the disputed ${formatMoney(amountMinor, currency, signs)}.` }
    : reading;
}

const READERS = {
  cardLastFour: readLastFour,
  customerEmail: readEmail,
  paymentDate: readPaymentDate,
  refundedMinor: readRefunded,
};

export const readSaleFact = (name, typed, dispute, signs) =>
  READERS[name]?.(typed, dispute, signs) ?? readText(typed, caseRecord.limits[name]);
