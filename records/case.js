import { declareRecord } from './declare';
import {
  currency,
  day,
  decimal,
  flag,
  id,
  instant,
  list,
  lookup,
  NOTE_LIMIT,
  oneOf,
  orNull,
  requiredText,
  shape,
  text,
  time,
  whole,
} from './fields';
import { ROOT_CAUSE_KEYS } from './outcome';
import { statement } from './statement';

export const REASON_KEYS = [
  'fraud',
  'not_received',
  'not_as_described',
  'duplicate',
  'subscription_canceled',
  'credit_not_processed',
  'other',
];
export const PRODUCT_TYPE_KEYS = ['physical', 'digital', 'service'];
export const STATUS_KEYS = ['draft', 'evaluating', 'fighting', 'submitted', 'closed', 'accepted'];
const STAGE_KEYS = ['chargeback', 'inquiry'];
const ANSWER_KEYS = ['yes', 'no', 'unsure'];
export const SECTION_KEYS = ['statement', 'timeline', 'index', 'checklist'];

const FROM_THE_NOTICE = {
  title: requiredText(80),
  processorLabel: text(40),
  orderRef: text(60),
  currency: currency(),
  amountMinor: whole(),
  feeMinor: whole(0),
  reasonCategory: oneOf(REASON_KEYS),
  reasonCode: text(60),
  stage: oneOf(STAGE_KEYS, 'chargeback'),
  disputeId: text(60),
  disputeDate: day(),
  /** A pasted notice gave none. It is not told to the bank until the merchant confirms it. */
  isDisputeDateAssumed: flag(),
  dueDate: day(),
  dueTime: time(''),
  customerNote: text(NOTE_LIMIT),
};

const THE_SALE = {
  productType: oneOf(PRODUCT_TYPE_KEYS, 'physical'),
  itemDescription: text(120),
  customerName: text(80),
  customerEmail: text(120),
  billingAddress: text(200),
  shippingAddress: text(200),
  cardLastFour: text(4),
  transactionId: text(60),
  paymentDate: day(''),
  carrier: text(40),
  trackingNumber: text(60),
  otherOrderRef: text(60),
  refundedMinor: whole(0),
  /** What the part that was delivered or used is worth. */
  suppliedMinor: whole(0),
  earlierPayments: shape(
    { first: day(''), second: day(''), matches: list(text()) },
    { first: '', second: '', matches: [] },
  ),
};

const THE_DECISION = {
  answers: lookup(oneOf(ANSWER_KEYS)),
  defences: list(text()),
  acceptSituations: list(text()),
  winProbability: whole(),
  estHours: decimal(),
  laborRateMinor: whole(0),
  responseFeeMinor: whole(0),
  feeRecoverable: flag(),
  decisionNote: text(NOTE_LIMIT),
  acceptedCause: orNull(oneOf(ROOT_CAUSE_KEYS)),
};

const THE_PACKET = {
  statement,
  omittedSections: list(oneOf(SECTION_KEYS)),
  uploadLimit: text(40, 'safe'),
  uploadTicks: list(text()),
};

export const caseRecord = declareRecord('case', {
  managed: {
    id: id(),
    isRealCase: flag(true),
    status: oneOf(STATUS_KEYS, 'draft'),
    decision: oneOf(['none', 'fight', 'accept'], 'none'),
    /** The decision inputs that the merchant set, which the app then leaves alone. */
    setByMerchant: list(text()),
    asksForRate: flag(),
    asksForResponseFee: flag(),
    /** Outlives deleted packets, so that no version number is used twice. */
    lastPacketVersion: whole(0),
    acceptedAt: orNull(instant()),
    createdAt: instant(),
    updatedAt: instant(),
  },
  editable: { ...FROM_THE_NOTICE, ...THE_SALE, ...THE_DECISION, ...THE_PACKET },
});
