export const REASONS = {
  fraud: 'Fraud',
  not_received: 'Not received',
  not_as_described: 'Not as described',
  duplicate: 'Duplicate',
  subscription_canceled: 'Subscription canceled',
  credit_not_processed: 'Credit not processed',
  other: 'Other',
};

export const PRODUCT_TYPES = { physical: 'Physical goods', digital: 'Digital goods', service: 'Service' };

export const STATUSES = {
  draft: 'Draft',
  evaluating: 'Evaluating',
  fighting: 'Fighting',
  submitted: 'Submitted',
  closed: 'Closed',
  accepted: 'Accepted',
};

export const VERDICTS = { fight: 'Fight', marginal: 'Marginal', accept: 'Accept' };

export const EVENT_KINDS = {
  order: 'Order placed',
  payment: 'Payment',
  promised_delivery: 'Promised delivery',
  shipment: 'Shipped',
  delivery: 'Delivered',
  access: 'Access or use',
  renewal: 'Renewal',
  cancellation: 'Cancellation',
  contact: 'Customer contact',
  refund_request: 'Refund request',
  return: 'Return',
  refund_issued: 'Refund issued',
  policy: 'Policy',
  other: 'Other',
};

export const RESULTS = { won: 'Won', lost: 'Lost', partial: 'Partially won', withdrawn: 'Withdrawn' };

export const ROOT_CAUSES = {
  friendly_fraud: 'Friendly fraud',
  true_fraud: 'True fraud',
  shipping_issue: 'Shipping issue',
  product_issue: 'Product issue',
  unclear_policy: 'Unclear policy',
  billing_descriptor: 'Billing descriptor',
  customer_service: 'Customer service',
  other: 'Other',
};

export const IMAGE_LOOKS = { screenshot: 'Screenshot', page: 'Paper page', object: 'Photo of an object' };

export const PACKET_SECTIONS = {
  statement: 'Statement',
  timeline: 'Timeline',
  index: 'Exhibit index',
  checklist: 'Checklist (review draft only)',
};

export const DISCLAIMER =
  'This app is a decision aid, not legal advice, and there is no guarantee that you will recover anything.';

export const PRIVACY =
  'Nothing leaves this device unless you share it. There is no account, no tracking and no sign-in to your processor.';

export const PACKET_FOOTER = 'Draft for merchant review — not legal advice.';

export const STORE_UNAVAILABLE = 'Store unavailable, try again';

export const NOTHING_TO_RESTORE = 'No active purchase was found.';
