import { PRODUCT_TYPES, REASONS } from '../../locales/en';
import { chosenDefences, defencesFor, templateFor } from './guidance';

const KINDS = Object.keys(REASONS).flatMap((reason) =>
  Object.keys(PRODUCT_TYPES).map((type) => [reason, type]),
);

test.each(KINDS)(
  '%s, %s has unique keys, whole guidance and shipping only for goods',
  (reasonCategory, productType) => {
    const defences = defencesFor({ reasonCategory, productType }).map(({ key }) => key);
    const items = templateFor({ reasonCategory, productType, defences });
    expect(new Set(items.map(({ templateKey }) => templateKey)).size).toBe(items.length);
    expect(
      items.filter(({ label, hint, why, show, where }) => !(label && hint && why && show && where)),
    ).toEqual([]);
    expect(
      items.filter(
        ({ label, show }) => productType !== 'physical' && /\bship|tracking|carrier/i.test(label + show),
      ),
    ).toEqual([]);
  },
);

test('the statement cites only proof of delivery for "It was delivered"', () => {
  const [defence] = chosenDefences({
    reasonCategory: 'not_received',
    productType: 'physical',
    defences: ['delivered'],
  });
  expect(defence.requires).toEqual(['proof_of_delivery']);
});
