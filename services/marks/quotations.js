import { QUOTE_LIMIT } from '../../records/marks';
import { union } from '../../utils/boxes';
import { groupBy } from '../../utils/lists';
import { lengthOf } from '../../utils/text';
import { heartOf, pageTextOf } from '../reading/pageText';
import { isMostlyIn, sightOf } from './printed';

const GAP = '…';

/** The quotations that the merchant confirmed, for as long as every word of them prints. */
export const quotationsOf = (file) =>
  file.marks
    .filter(({ kind, quote }) => kind === 'outline' && quote)
    .filter(({ page, box, quoted = [box] }) => quoted.every(sightOf(file, page).isWhole))
    .map(({ id, page, quote }) => ({ id, page, text: quote }));

/** A chat bubble ends in its time, often after an emoji that is read as some sign. Neither was said. */
function withoutChatTime(text) {
  const [, said] = /^(.*?[A-Za-z][.!?]*)(?: [^\w\s…]{1,2})? \d\d?:\d\d(?: ?[AP]M)?$/.exec(text) ?? [];
  return said && !/\b(at|by|until|till|from|to|and|before|after|around|is|was)$/i.test(said) ? said : text;
}

/** What an outline offers as `{ quote, quoted }`: its words that print, and where they are. Null if none. */
export function offeredQuotation(file, { page, box }, reading) {
  const pageText = pageTextOf(reading);
  const { isWhole } = sightOf(file, page);
  const words = pageText.words
    .map((word) => ({ ...word, heart: heartOf(pageText, word) }))
    .filter(({ heart }) => isMostlyIn(heart, box));

  let quote = '';
  let gaps = 0;
  const taken = [];
  for (const word of words) {
    const isShown = isWhole(word.heart);
    if (lengthOf(`${quote} ${word.text} ${GAP}`) > QUOTE_LIMIT) {
      quote += quote.endsWith(GAP) ? '' : ` ${GAP}`;
      break;
    }
    if (isShown) taken.push({ ...word, run: `${word.lineIndex} ${gaps}` });
    else gaps += 1;
    if (isShown || !quote.endsWith(GAP)) quote += ` ${isShown ? word.text : GAP}`;
  }
  if (!/[\p{L}\p{N}]/u.test(quote)) return null;

  // One box for a run of words keeps the record small, unless that box would reach a cover on a slanted line.
  const quoted = [...groupBy(taken, ({ run }) => run).values()].flatMap((run) => {
    const hearts = run.map(({ heart }) => heart);
    return isWhole(union(hearts)) ? [union(hearts)] : hearts;
  });
  return { quote: withoutChatTime(quote.trim()), quoted };
}
