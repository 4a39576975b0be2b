import { quotationsOf } from '../marks/quotations';
import { writtenCaption } from './captions';
import { citationOf, relettered } from './citations';
import { ended } from './prose';
import { quotesSentence, repeats, showsSentence } from './weave';

// The index carries every exhibit's line, so a point with many files describes only its first.
const MOST_CAPTIONS = 2;

/** Gives out the merchant's own words for one letter: each written answer, line and quotation at most once. */
export function createTeller({ dispute, items, evidence }, exhibitIds) {
  const told = new Set();
  const untold = (things) => things.filter(({ id }) => !told.has(id));
  const writtenOf = (owners) => untold(owners).filter(({ answer }) => answer.trim());
  let story = '';

  function describe(file, hasRoom) {
    const exhibit = citationOf([file.id], exhibitIds);
    const caption = writtenCaption(file, { items, evidence });
    const quotes = [...new Set(quotationsOf(file).map(({ text }) => text))].filter(
      (text) => !repeats(text, story),
    );
    const isNews =
      !repeats(caption, story) && !quotes.some((text) => repeats(text, caption) || repeats(caption, text));
    const shows =
      hasRoom && isNews ? showsSentence(exhibit, caption, [dispute.customerName, dispute.carrier]) : '';
    const quoted = quotes.length > 0 ? quotesSentence(shows ? '' : exhibit, quotes) : '';
    const text = `${shows} ${quoted}`.trim();
    told.add(file.id);
    story += text;
    return text ? { file, text, firstQuote: quoted && quotesSentence(exhibit, quotes.slice(0, 1)) } : null;
  }

  return {
    /** Notes sentences that the letter already has, so that no line or quotation says them again. */
    hear(sentences) {
      story += sentences.join(' ');
    },

    /** What each file shows and the passages outlined in it, as { file, text, firstQuote }, quoted files first. */
    describeEach: (files) =>
      untold(files)
        .sort((a, b) => quotationsOf(b).length - quotationsOf(a).length)
        .reduce((found, file) => found.concat(describe(file, found.length < MOST_CAPTIONS) ?? []), []),

    answersOf: (owners) =>
      writtenOf(owners).map(({ id, answer, exhibitIds: typedIds }) => {
        told.add(id);
        return ended(relettered(answer.trim(), typedIds, evidence).replace(/\s*\n\s*/g, '\n'));
      }),

    /** Whether an answer or a quotation would go unsaid without a paragraph for these. */
    hasWords: (owners, files) =>
      writtenOf(owners).length > 0 || untold(files).some((file) => quotationsOf(file).length > 0),
    hasCaption: (files) => untold(files).some((file) => writtenCaption(file, { items, evidence })),
  };
}
