import { declareRecord } from './declare';
import { flag, instant, orNull, text } from './fields';

export const entitlementRecord = declareRecord('plan', {
  managed: {
    isPro: flag(),
    productId: orNull(text()),
    expiresAt: orNull(instant()),
    checkedAt: orNull(instant()),
  },
});
