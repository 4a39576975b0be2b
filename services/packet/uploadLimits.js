import { lookUpReasonCode } from '../cases/reasonCodes';

export const LIMITS_AS_OF = 'January 2027';

const MASTERCARD_PAGES = 19;

// `pages` is null where the processor publishes no limit. Megabytes are taken as 1,000,000 bytes, the stricter reading.
export const UPLOAD_LIMITS = {
  safe: { name: 'Any processor', bytes: 1_900_000, pages: MASTERCARD_PAGES },
  stripe: { name: 'Stripe', bytes: 4_500_000, pages: 49 },
  shopify: {
    name: 'Shopify',
    bytes: 1_999_999,
    pages: 49,
    note: 'Shopify is reported to ask for PDF/A, which this file is not.',
  },
  paypal: { name: 'PayPal', bytes: 9_999_999, pages: null },
  square: { name: 'Square', bytes: 5_000_000, pages: null, note: 'Square’s size limit is unconfirmed.' },
  adyen: { name: 'Adyen', bytes: 2_000_000, pages: null },
  braintree: { name: 'Braintree', bytes: 4_000_000, pages: 50 },
  woopayments: { name: 'WooPayments', bytes: 4_500_000, pages: 49 },
};

/** Mastercard's page limit holds unless the reason code shows that the card is another network's. */
export function uploadLimitOf({ uploadLimit, reasonCode }) {
  const preset = UPLOAD_LIMITS[uploadLimit];
  const { network } = lookUpReasonCode(reasonCode);
  return { ...preset, pages: !network || network === 'mastercard' ? MASTERCARD_PAGES : preset.pages };
}
