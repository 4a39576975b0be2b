import { uploadLimitOf } from './uploadLimits';

test.each([
  ['stripe', '4855', 19],
  ['stripe', '', 19],
  ['stripe', '13.1', 49],
  ['paypal', '4837', 19],
  ['paypal', '10.4', null],
  ['safe', '13.1', 19],
  ['ebay', '4855', 5],
  ['constructor', '13.1', 19],
])('%s with reason code “%s” takes %s pages', (uploadLimit, reasonCode, pages) =>
  expect(uploadLimitOf({ uploadLimit, reasonCode }).pages).toBe(pages),
);
