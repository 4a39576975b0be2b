import { lookUpReasonCode } from '../cases/reasonCodes';

export const LIMITS_AS_OF = 'January 2027';

export const MASTERCARD_PAGES = 19;

// `bytes` is for one file, and `totalBytes` for all of a response's where that differs. `pages` is null where
// the processor publishes no limit. Megabytes are taken as 1,000,000 bytes, the stricter reading.
export const UPLOAD_LIMITS = {
  safe: { name: 'Any processor', bytes: 1_900_000, pages: MASTERCARD_PAGES },
  stripe: { name: 'Stripe', bytes: 4_500_000, pages: 49 },
  shopify: { name: 'Shopify', bytes: 1_999_999, totalBytes: 4_000_000, pages: 49 },
  paypal: { name: 'PayPal', bytes: 9_999_999, totalBytes: 50_000_000, pages: null },
  square: { name: 'Square', bytes: 5_000_000, pages: null, note: 'Square’s size limit is unconfirmed.' },
  adyen: { name: 'Adyen', bytes: 2_000_000, pages: null },
  braintree: { name: 'Braintree', bytes: 4_000_000, pages: 50 },
  woopayments: { name: 'WooPayments', bytes: 4_500_000, pages: 49 },
  ebay: {
    name: 'eBay',
    bytes: 1_750_000,
    pages: 5,
    takesPictures: true,
    note: 'eBay takes no PDF, so each page is sent as a picture.',
  },
};

/** Mastercard's page limit holds unless the reason code shows that the card is another network's. */
export function uploadLimitOf({ uploadLimit, reasonCode }) {
  const key = Object.hasOwn(UPLOAD_LIMITS, uploadLimit) ? uploadLimit : 'safe';
  const preset = UPLOAD_LIMITS[key];
  const { network } = lookUpReasonCode(reasonCode);
  const mayBeMastercard = !network || network === 'mastercard';
  return {
    key,
    totalBytes: preset.bytes,
    takesPictures: false,
    ...preset,
    pages: mayBeMastercard ? Math.min(MASTERCARD_PAGES, preset.pages ?? Infinity) : preset.pages,
  };
}
