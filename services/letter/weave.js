import { listOf } from '../../utils/words';
import { ended, gistOf, oneLine } from './prose';

const PREAMBLE = /^(?:(?:this|it|the exhibit|exhibit [A-Z]{1,2})\s+)?(?:shows|showing|proves|confirms):?\s+/i;
const FOLLOWS_SHOWS =
  /^(the|a|an|our|their|his|her|its|both|all|each|every|two|three|four|that|how|what|when|where|who|we|they|he|she|it)\s/i;
const COUNTS = /^\d+ [a-z]/;
// A subject of up to three words, then a verb that cannot be mistaken for part of a phrase.
const IS_CLAUSE =
  /^((we|they|he|she|it) |(?!.*\b(that|which|who|how|what|when|where|i|we|they|he|she)\b)([^\s,]+ ){1,3}(is|are|was|were|has|have|had|says|said|wrote|did|came|asked|matches|agrees|confirms)\b)/i;
const TAKES_THE =
  /^(customer|client|cardholder|buyer|carrier|courier|parcel|package|box|order|receipt|invoice|listing|contract|agreement|policy|signed|final|tracking|shipping|delivery|checkout|refund|account|subscription|item|product|address|label)(?!\s+[#\d])[\s'’]/i;
const TAKES_A =
  /^(photo|photograph|picture|screenshot|copy|list|log|record|message|chat|text) (of|from|to|with)\s/i;
const PLAIN_START =
  /^(delivered|shipped|left|sent|paid|logins?|proof|photos?|screenshots?|emails?|messages|terms|clause|no)\b/i;
// Only where the merchant plainly speaks of their own act, since "I love it" may be the customer's words.
const OWN_ACT =
  /^I (?=(sent|shipped|offered|refunded|replied|delivered|told|emailed|asked|replaced|repaired)\b)/i;

const lowered = (text) => (/^[A-Z]([a-z]|\s)/.test(text) ? text[0].toLowerCase() + text.slice(1) : text);
const isShouted = (text) => /[A-Z]{2,} [A-Z]{2,} [A-Z]{2,}/.test(text) && !/[a-z]/.test(text);

const pointerTo = (exhibit, line) =>
  line.includes(': ') ? `See ${exhibit} (${line.replace(/\.$/, '')}).` : ended(`See ${exhibit}: ${line}`);

/** A line of "What it shows" as a sentence about its exhibit, whether it was typed as a phrase, a sentence or a label. */
export function showsSentence(exhibit, caption, names = []) {
  const typed = oneLine(caption);
  const line = typed
    .replace(PREAMBLE, '')
    .replace(OWN_ACT, 'we ')
    .replace(/^my (?=\w)/i, 'our ');
  const shows = (rest) => ended(`${exhibit} shows ${IS_CLAUSE.test(rest) ? 'that ' : ''}${rest}`);
  const isNamed = names.some((name) => name && line.split(/[\s'’]/)[0] === name.split(' ')[0]);
  if (isShouted(line)) return pointerTo(exhibit, line);
  if (isNamed || COUNTS.test(line)) return shows(line);
  if (FOLLOWS_SHOWS.test(line)) return shows(lowered(line));
  if (TAKES_THE.test(line)) return shows(`the ${lowered(line)}`);
  if (TAKES_A.test(line)) return ended(`${exhibit} is a ${lowered(line)}`);
  if (PREAMBLE.test(typed)) return shows(line);
  return pointerTo(exhibit, PLAIN_START.test(line) ? lowered(line) : line);
}

const quoted = (text) =>
  `“${oneLine(text)
    .replace(/^["“]([^"“”]*)["”]$/, '$1')
    .replace(/“/g, '‘')
    .replace(/”/g, '’')}”`;

/** Who wrote an outlined line is not known, so it is quoted and not attributed. */
export function quotesSentence(exhibit, quotes) {
  const where = exhibit && ` in ${exhibit}`;
  const words = listOf(quotes.map(quoted));
  return ended(
    quotes.length > 1
      ? `The outlined passages${where} read ${words}`
      : `The outlined passage${where} reads: ${words}`,
  );
}

export const quotationsIn = (text) => /The outlined passage.*/s.exec(text)?.[0].match(/“[^”]*”/g) ?? [];

/** What was sold, fit for the middle of a sentence: as it stands after an article or a count, else as a name. */
export function soldPhrase(description) {
  const words = oneLine(description).replace(/\.$/, '');
  return /^(an?|the|our|one|two|three|\d+) /i.test(words) ? lowered(words) : quoted(words);
}

export const repeats = (text, earlier) => gistOf(earlier).includes(gistOf(text));
