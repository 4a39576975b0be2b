import { QUOTE_LIMIT } from '../../records/marks';
import { turnBox, union } from '../../utils/boxes';
import { groupBy } from '../../utils/lists';
import { lengthOf } from '../../utils/text';
import { heartOf, pageTextOf } from '../reading/pageText';
import { isMostlyIn, sightOf } from './printed';
import { wholeSentences, withoutChatTime } from './sentences';

const GAP = '…';

/** The quotations that the merchant confirmed, for as long as every word of them prints. */
export const quotationsOf = (file) =>
  file.marks
    .filter(({ kind, quote }) => kind === 'outline' && quote)
    .filter(({ page, box, quoted = [box] }) => quoted.every(sightOf(file, page).isWhole))
    .map(({ id, page, quote }) => ({ id, page, text: quote }));

const withoutReplyMarks = (line) =>
  line.filter((_, index) => !line.slice(0, index + 1).every(({ text }) => /^>+$/.test(text)));

/** The words inside an outline. A slanted line that only dips into it is left out. */
function wordsInside(box, pageText) {
  const inColumn = pageText.words.filter((word) =>
    isMostlyIn(word.box, { ...turnBox(box, word.turn), y: 0, height: 1 }),
  );
  return [...groupBy(inColumn, ({ lineIndex }) => lineIndex).values()]
    .filter((line) => line.every((word) => isMostlyIn(heartOf(word), box)))
    .flatMap(withoutReplyMarks);
}

/** What an outline offers as `{ quote, quoted }`: its words that print, and where they are. Null if none. */
export function offeredQuotation(file, { page, box }, reading) {
  const pageText = pageTextOf(reading);
  const { isWhole } = sightOf(file, page);
  const inside = wordsInside(box, pageText);
  if (!inside.length) return null;
  const { words, isCutBefore, isCutAfter } = wholeSentences(withoutChatTime(inside), pageText.words);

  const pieces = isCutBefore ? [GAP] : [];
  const markGap = () => pieces.at(-1) !== GAP && pieces.push(GAP);
  const taken = [];
  for (const word of words) {
    const heart = heartOf(word);
    if (lengthOf([...pieces, word.text, GAP].join(' ')) > QUOTE_LIMIT) {
      markGap();
      break;
    }
    if (isWhole(heart)) {
      taken.push({ heart, run: `${word.lineIndex} ${pieces.length - taken.length}` });
      pieces.push(word.text);
    } else markGap();
  }
  if (isCutAfter) markGap();
  const quote = pieces.join(' ');
  if (!/[\p{L}\p{N}]/u.test(quote)) return null;

  // One box for a run of words keeps the record small, unless that box would reach a cover on a slanted line.
  const quoted = [...groupBy(taken, ({ run }) => run).values()].flatMap((run) => {
    const hearts = run.map(({ heart }) => heart);
    return isWhole(union(hearts)) ? [union(hearts)] : hearts;
  });
  return { quote, quoted };
}
