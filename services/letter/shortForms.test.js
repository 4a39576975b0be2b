import * as fc from 'fast-check';

import { caseWith, CONTEXT, DINNER_SET, edited, printedText } from '../../tests/support/letters';
import { sentencesOf } from './prose';
import { shortLetter } from './shortForms';
import { topicText } from './topics';

const dossier = caseWith(DINNER_SET);

test('a letter that fits is sent whole', () => {
  expect(shortLetter(dossier, CONTEXT, 2000)).toBe(printedText(dossier));
});

test('the weakest points go first, and the claim, the best point and the request stay', () => {
  expect(shortLetter(dossier, CONTEXT, 900)).not.toContain('We shipped');
  expect(shortLetter(dossier, CONTEXT, 500).split('\n\n')).toEqual([
    expect.stringMatching(/^The customer says/),
    expect.stringMatching(/^1.*The box came Monday/),
    expect.stringMatching(/^2. UPS delivered/),
    expect.stringMatching(/^We ask/),
  ]);
});

test('whatever the merchant wrote, the text is within its limit and no sentence is cut', () => {
  const sentence = fc
    .integer({ min: 1, max: 150 })
    .map((words) => `Dr. Lee said “no. Never” ${'山田 📦 '.repeat(words)}twice.`);
  fc.assert(
    fc.property(
      fc.array(sentence, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 300, max: 2500 }),
      (sentences, limit) => {
        const written = { complaint_reply: sentences.join(' ') };
        const long = caseWith({ reasonCategory: 'not_as_described', defences: ['matched', 'kept'], written });
        const text = shortLetter(long, CONTEXT, limit);
        expect(text.length).toBeLessThanOrEqual(limit);
        expect(text).toContain('We ask that');
        expect(sentencesOf(printedText(long).replace(/^\d\. /gm, ''))).toEqual(
          expect.arrayContaining(sentencesOf(text.replace(/^\d\. /gm, ''))),
        );
        expect(text.split('Dr.').length).toBe(text.split('twice.').length);
      },
    ),
    { seed: 15, numRuns: 60 },
  );
});

test('a box follows the merchant’s edits, but never holds a card number', () => {
  const typed = edited(dossier, (text) => `${text}\n\nThe card was 4242 4242 4242 4242. Thank you.`);
  expect(shortLetter(typed, CONTEXT, 20_000)).toBe(`${printedText(dossier)}\n\nThank you.`);
});

test('each of a form’s further boxes gets the points on its topic, or nothing', () => {
  const renewal = caseWith({
    reasonCategory: 'subscription_canceled',
    productType: 'digital',
    dates: { renewed: '2027-03-01', canceled: '2027-03-04' },
    files: { terms: { proves: ['cancellation_policy'], quotes: ['Cancel any time in Settings.'] } },
  });
  const textOn = (topic) => topicText(topic, renewal, CONTEXT, 20_000);
  expect(textOn('cancellation_rebuttal')).toBe(
    'The customer canceled on 4 March 2027, 3 days after the charge.',
  );
  expect(textOn('cancellation_policy_disclosure')).toContain(
    'Exhibit A reads: “Cancel any time in Settings.”',
  );
  expect(textOn('duplicate_charge_explanation')).toBe('');
  expect(topicText('product_description', dossier, CONTEXT, 500)).toBe('Stoneware dinner set.');
});
