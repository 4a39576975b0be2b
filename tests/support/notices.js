// Invented notices, each with all that it should fill in on 8 March 2027 in New York: [name, text, form, currency].
const sum = (currency, amountMinor, feeMinor) => ({ currency, amountMinor, ...(feeMinor && { feeMinor }) });
const usd = (amount, fee) => sum('USD', amount, fee);
const due = (day, dueTime) => ({ dueDate: `2027-${day}`, ...(dueTime && { dueTime }) });
const why = (reasonCategory, reasonCode) => ({ reasonCategory, reasonCode });
const opened = (day) => ({ disputeDate: `2027-${day}` });

const LABELLED =
  'Disputed amount: $10.00\nDispute date: Mar 1, 2027\nRespond by: Mar 18, 2027 - 2:46AM\nReason: Transaction unauthorized\nOrder: 5120';
const LABELLED_FORM = {
  ...usd('10.00'),
  ...opened('03-01'),
  ...due('03-18', '02:46'),
  ...why('fraud', 'Transaction unauthorized'),
  orderRef: '5120',
};

export const NOTICES = [
  [
    'an advertised price',
    'A subscriber has disputed their $24 payment.\nPlans start at $9/mo.',
    usd('24.00'),
  ],
  [
    'what remains after a refund',
    'The total was $100.00. They opened a chargeback for the remaining $80.00.',
    usd('80.00'),
  ],
  ['a last reminder', 'Your response to the dispute is due tomorrow, March 9', due('03-09')],
  [
    'a claim for part of the payment',
    'Claim. The buyer is asking for a refund of $267.30 USD. The transaction total was $445.50 USD.',
    usd('267.30'),
  ],
  [
    'a currency named in a footnote',
    'Chargeback amount: $780.00\nAll amounts are in AUD.',
    sum('AUD', '780.00'),
  ],
  [
    'a retrieval',
    'Kind: Retrieval\nAmount: $430.00\nIt could become a chargeback.',
    { ...usd('430.00'), stage: 'inquiry' },
  ],
  [
    'a zoned time before its date, after the clocks change',
    'Chargeback due by 5:00 PM ET on March 16, 2027.',
    due('03-16', '17:00'),
  ],
  [
    'the spaces of OCR',
    'Dispute Amount : $ 389 .90\nRespond By : 03/19/2027',
    { ...usd('389.90'), ...due('03-19') },
  ],
  [
    'a mail program’s bold',
    '*Response due:* March 21, 2027\n*Order:* #1630',
    { ...due('03-21'), orderRef: '1630' },
  ],
  ['a second round', 'Original chargeback date: 01/21/2027\nDispute amount: $50.00', usd('50.00')],
  ['labels beside their values', LABELLED, LABELLED_FORM],
  ['labels above their values', LABELLED.replace(/: /g, '\n'), LABELLED_FORM],
  ['labels with colons above their values', LABELLED.replace(/: /g, ':\n'), LABELLED_FORM],
  ['labels and tabs', LABELLED.replace(/: /g, '\t'), LABELLED_FORM],
  ['labels on one line', LABELLED.replace(/\n/g, ' / '), LABELLED_FORM],
  ['labels in capitals', LABELLED.replace(/^.*?:/gm, (label) => label.toUpperCase()), LABELLED_FORM],
  ['labels in bold', LABELLED.replace(/^.*?:/gm, '**$&**'), LABELLED_FORM],
  [
    'euros in prose',
    'A payment of €1.240,00 EUR is disputed as "Product not received". Answer by 17 March 2027.',
    { ...sum('EUR', '1240.00'), ...why('not_received', 'Product not received'), ...due('03-17') },
  ],
  [
    'a payout, and a fee in another currency',
    '$108.09 USD went to your March 2 payout. A chargeback totaling $120.75 CAD + $15.00 USD was opened.',
    { ...sum('CAD', '120.75'), foreignFee: 'USD 15.00' },
  ],
  ['a total with its parts', 'Chargeback totaling $201.40 ($186.40 + $15.00 fee)', usd('186.40', '15.00')],
  [
    'a negative amount, an advert and a span of days',
    'Transaction Amount: -$180.00\nCase #: PP-D-1234\nCover is up to $5,000 a year; a decision takes 75 days.',
    { ...usd('180.00'), disputeId: 'PP-D-1234', processorLabel: 'PayPal' },
  ],
  [
    'an inquiry due at an instant',
    'Inquiry for £18.50 GBP, item not received. Evidence is due 2027-03-12T03:00:00Z.',
    { ...sum('GBP', '18.50'), stage: 'inquiry', ...why('not_received'), ...due('03-11', '22:00') },
  ],
  [
    'a date that reads two ways',
    'Action by 11/03/2027. Amount $88.00, plus a $30 dispute fee.',
    { ...usd('88.00', '30.00'), asks: ['Mar 11, 2027', 'Nov 3, 2027'] },
  ],
  [
    'a screenshot’s broken lines',
    'A chargeback was opened for order\n#2210\nShopify <mailer@shopify.com> Mar 4\nThe bank opened a chargeback totaling\n$79.90 ($64.90 + $15.00 fee).\nReason: Product not received (Visa 13.1)\nCustomer: Sample Customer\nCard: Visa ending 0042\nDispute ID: 5500123\nSubmit evidence by March 19, 2027 at 11:59 PM PDT.',
    {
      ...usd('64.90', '15.00'),
      ...why('not_received', '13.1'),
      ...due('03-20', '02:59'),
      ...opened('03-04'),
      orderRef: '2210',
      processorLabel: 'Shopify',
      customerName: 'Sample Customer',
      cardLastFour: '0042',
      disputeId: '5500123',
    },
  ],
  [
    'a table with a row of headings',
    'Amount\tDispute fee\tReason\tRespond by\n$45.00\t$15.00\tDuplicate\t03/22/2027',
    { ...usd('45.00', '15.00'), ...why('duplicate', 'Duplicate'), ...due('03-22') },
  ],
  [
    'a table drawn with bars',
    '| Order | Disputed amount | Due date |\n|---|---|---|\n| A-77 | CHF 1’240.50 | 2027-03-25 |',
    { ...sum('CHF', '1240.50'), orderRef: 'A-77', ...due('03-25') },
  ],
  [
    'a column of labels, then a column of values',
    'Dispute amount\nDispute fee\nRespond by\n$310.00\n$20.00\nMarch 21, 2027',
    { ...usd('310.00', '20.00'), ...due('03-21') },
  ],
  [
    'tiles with the figure over its label',
    '$54.00\nAmount\n$15.00\nDispute fee\nMar 19, 2027\nRespond by',
    { ...usd('54.00', '15.00'), ...due('03-19') },
  ],
  [
    'labels run together without colons',
    'Disputed amount $20.00 Dispute fee $15.00 Due by March 20, 2027 Dispute date March 3, 2027',
    { ...usd('20.00', '15.00'), ...due('03-20'), ...opened('03-03') },
  ],
  [
    'a monthly total',
    'Chargeback alert: Amex C08 for USD 75.00. Total disputed this month: $940.00',
    { ...usd('75.00'), ...why('not_received', 'C08') },
  ],
  [
    'a chargeback smaller than its payment',
    'Original amount: $200.00\nChargeback: $150.00\nChargeback fee: $25.00',
    usd('150.00', '25.00'),
  ],
  [
    'a reason given as a sentence',
    'A customer disputed a $129.00 payment. The reason given was that the product was unacceptable. Let us know by 3/24/27.',
    { ...usd('129.00'), ...why('not_as_described'), ...due('03-24') },
  ],
  ['a currency in the label', 'Dispute amount (EUR): 210,00', sum('EUR', '210.00')],
  [
    'a round fee for taking the payment',
    'Gross amount $99.00 USD\nFee -$4.00 USD\nNet amount $95.00 USD\nThis is under dispute.',
    usd('99.00'),
  ],
  [
    'dashes after the labels',
    'Dispute ID - 88213\nAmount - $64.00\nFee - $15.00\nDue - 2027-03-18',
    { ...usd('64.00', '15.00'), ...due('03-18'), disputeId: '88213' },
  ],
  [
    'a letter from a person',
    'Order 7781, paid £42 on 14 Feb 2027, shipped 16 Feb 2027. The chargeback was raised 5 March 2027 and we need your evidence by close of business on 15 March 2027. A £14 admin fee applies.',
    {
      ...sum('GBP', '42.00', '14.00'),
      ...opened('03-05'),
      ...due('03-15'),
      paymentDate: '2027-02-14',
      orderRef: '7781',
    },
  ],
  [
    'a conversion in brackets',
    'Amount: $50.00 USD (€46.10 EUR) dispute due on 3/18/2027',
    { ...usd('50.00'), ...due('03-18') },
  ],
  [
    'an inquiry that warns of a fee',
    'An inquiry was opened. If it becomes a chargeback you will pay a $15.00 fee. Amount: $70.00',
    { ...usd('70.00'), stage: 'inquiry' },
  ],
  [
    'an email’s own date',
    'Subject: New dispute for $12.00\nDate: Fri, 5 Mar 2027 09:12:44 -0500',
    { ...usd('12.00'), ...opened('03-05') },
  ],
  [
    'a reminder’s own date',
    'Subject: Reminder: dispute for $12.00\nDate: Fri, 5 Mar 2027 09:12:44 -0500',
    usd('12.00'),
  ],
  ['a dashboard’s unexplained date', 'Date: Feb 20, 2027\nDisputed amount: $12.00', usd('12.00')],
  [
    'more than was paid, with no fee named',
    'Order total $58.00\nThe customer opened a chargeback totaling $73.00.',
    { asks: ['USD 58.00', 'USD 73.00'] },
  ],
  [
    'a countdown with its date, and a name turned round',
    'Dispute: $89.00\nCardholder: SAMPLE, PAT\nDue in 13 days (Mar 21, 2027)',
    { ...usd('89.00'), ...due('03-21') },
  ],
  [
    'a PDF’s table',
    'Disputed amount $64.00\nReason Duplicate\nRespond by March 18, 2027',
    { ...usd('64.00'), ...why('duplicate', 'Duplicate'), ...due('03-18') },
  ],
  [
    'a day-first date settles the others',
    'Chargeback date: 25/02/2027\nReply by: 11/03/2027\nChargeback amount: £72.00',
    { ...sum('GBP', '72.00'), ...opened('02-25'), ...due('03-11') },
  ],
  [
    'a month-first date settles the others',
    'Transaction date: 02/14/2027\nDate opened: 03/02/2027\nResponse due: 03/12/2027',
    { paymentDate: '2027-02-14', ...opened('03-02'), ...due('03-12') },
  ],
  [
    'dotted dates and spaced thousands',
    'Disputed amount: 1 240,00 €\nDeadline: 17.03.2027 18:00 CET',
    { ...sum('EUR', '1240.00'), ...due('03-17', '13:00') },
  ],
  [
    'dashed month names',
    'Chargeback amount: INR 24,000.00\nReason code: 4855\nDue date: 19-Mar-2027',
    { ...sum('INR', '24000.00'), ...why('not_received', '4855'), ...due('03-19') },
  ],
  [
    'yen',
    'A dispute for ¥2,980 was opened on 2027/03/04. Reason: subscription_canceled. Respond by 2027/03/20.',
    {
      ...sum('JPY', '2980'),
      ...opened('03-04'),
      ...due('03-20'),
      ...why('subscription_canceled', 'subscription_canceled'),
    },
  ],
  ['three decimals', 'Disputed amount: KWD 12.500', sum('KWD', '12.500')],
  [
    'a bare dollar sign in Canada',
    'Disputed amount: $59.00\nDispute fee: $15.00',
    sum('CAD', '59.00', '15.00'),
    'CAD',
  ],
  ['a bare dollar sign in Germany', 'Disputed amount: $59.00', usd('59.00'), 'EUR'],
  [
    'a prefixed dollar sign',
    'You received a chargeback of A$1,099.95 and a dispute fee of $25.00.',
    sum('AUD', '1099.95', '25.00'),
  ],
  ['crowns of no stated country', 'Disputed amount: 499,00 kr', sum('', '499.00')],
  ['a currency on its own line', 'Dispute\nAmount: 75.20\nCurrency: nzd', sum('NZD', '75.20')],
  [
    'a weekday, an ordinal and no year',
    'Your customer disputed $32.50. You have until Thursday, March 18th to respond.',
    { ...usd('32.50'), ...due('03-18') },
  ],
  [
    'a time before its date, in a spelled zone',
    'Please submit your evidence no later than 5:00 p.m. Pacific Time on March 10, 2027.',
    due('03-10', '20:00'),
  ],
  ['a zone that cannot be read', 'Respond by 18 March 2027 at 17:00 Sydney time.', due('03-18')],
  ['an offset', 'Evidence due by: 2027-03-18 09:00 +09:00', due('03-17', '20:00')],
  [
    'part of a payment',
    'Transaction amount: $250.00\nDisputed amount: $80.00\nRefunded: $20.00',
    usd('80.00'),
  ],
  ['a payment’s own fee', 'Disputed payment\nAmount: $100.00\nFee: $3.20\nNet: $96.80', usd('100.00')],
  [
    'a second fee for countering',
    'We withdrew the disputed amount of $79.00 and a $15.00 dispute fee. If you counter, a dispute countered fee of $25.00 applies.',
    usd('79.00', '15.00'),
  ],
  [
    'only a total that holds the fee',
    'A chargeback of $115.00, including a $15.00 fee, was taken from your balance.',
    { feeMinor: '15.00' },
  ],
  [
    'a total in a list',
    'Chargeback\nAmount: $60.00\nChargeback fee: $15.00\nTotal: $75.00',
    usd('60.00', '15.00'),
  ],
  [
    'two disputes in one email',
    'Dispute for $20.00 on order 1001.\nDispute for $35.00 on order 1002.',
    { asks: ['USD 20.00', 'USD 35.00'] },
  ],
  [
    'dates that are not the deadline',
    'The disputed order was delivered on March 2, 2027. Expect a decision by May 20, 2027. The bank will respond by June 1, 2027. Amount: $12.00',
    usd('12.00'),
  ],
  [
    'three dates in one sentence',
    'A chargeback was filed on March 3, 2027 for a payment made on February 9, 2027, so respond by March 17, 2027.',
    { ...opened('03-03'), paymentDate: '2027-02-09', ...due('03-17') },
  ],
  [
    'a span of days beside an amount',
    'Dispute amount: $19.00. You must respond within 7 days.',
    usd('19.00'),
  ],
  ['a day that does not exist', 'Dispute amount: $19.00\nRespond by: February 30, 2027', usd('19.00')],
  [
    'last four digits that look like a code',
    'Dispute for $40.00\nCard: Mastercard •••• 4837',
    { ...usd('40.00'), cardLastFour: '4837' },
  ],
  ['a broad code narrowed by its words', 'Reason: 4853 - Goods not received', why('not_received', '4853')],
  ['a code and words that disagree', 'Reason: Fraudulent\nNetwork reason code: 13.1', { reasonCode: '13.1' }],
  [
    'a footer that lists every reason',
    'You have a dispute for $22.00. Common reasons include item not received and duplicate charge. For any inquiry, write to us at 1 Union Square.',
    usd('22.00'),
  ],
  [
    'an inquiry that has become a chargeback',
    'The inquiry on order #881 has been escalated to a chargeback. Respond by April 2.',
    { orderRef: '881', ...due('04-02') },
  ],
  [
    'a compliance case',
    'Dispute du_1AbCdEf234 for $400.00\nReason: Noncompliant\nCharge: ch_3XyZ987654',
    {
      ...usd('400.00'),
      ...why('other', 'Noncompliant'),
      disputeId: 'du_1AbCdEf234',
      transactionId: 'ch_3XyZ987654',
      processorLabel: 'Stripe',
    },
  ],
  [
    'a returned debit',
    'A SEPA payment of 300,00 EUR was disputed because of insufficient funds.',
    { ...sum('EUR', '300.00'), ...why('other', 'insufficient funds') },
  ],
  [
    'a buyer with an address, and a sender among other names',
    'From: PayPal <service@paypal.com>\nA buyer filed a claim on your eBay sale.\nBuyer: Zoë Ångström 山田 (zoe@example.com)\nTransaction ID: 8AB12345CD678901E\nItem: Stripe shirt',
    {
      processorLabel: 'PayPal',
      customerName: 'Zoë Ångström 山田',
      customerEmail: 'zoe@example.com',
      transactionId: '8AB12345CD678901E',
    },
  ],
];
