import common from './common.json';
import creditNotProcessed from './credit_not_processed.json';
import duplicate from './duplicate.json';
import fraud from './fraud.json';
import notAsDescribed from './not_as_described.json';
import notReceived from './not_received.json';
import other from './other.json';
import subscriptionCanceled from './subscription_canceled.json';

// docs/templates.md explains each field of this data.
export const COMMON = common;

export const TEMPLATES = {
  fraud,
  not_received: notReceived,
  not_as_described: notAsDescribed,
  duplicate,
  subscription_canceled: subscriptionCanceled,
  credit_not_processed: creditNotProcessed,
  other,
};
