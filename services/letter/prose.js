const ENDED = /[.!?…。！？][)"”’']?$/;

export const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

/** Starts with a capital, unless its first word has its own, as "iPhone" has. */
export const asHeading = (text) => text.replace(/^[a-z](?=[a-z'’-]*(\s|$))/, (sign) => sign.toUpperCase());

export const ended = (text) => (ENDED.test(text) ? text : `${text.replace(/[\s,;:–-]+$/, '')}.`);

/** Puts a citation inside a sentence's full stop. */
export const citing = (sentence, citation) =>
  citation ? `${sentence.replace(/\.$/, '')} (${citation}).` : sentence;

/** Letters and digits alone, for telling whether two texts say the same. */
export const gistOf = (text) => text.toLowerCase().replace(/[\s!-/:-@[-`{-~‘’“”–—…]+/g, '');

const BREAK = /“[^”]*”|"[^"]*"|[.!?]+\)?(?=\s+[A-Z“"[])|[。！？]|\n/g;
const ABBREVIATION =
  /(\b(mrs?|ms|dr|st|rd|ave|apt|no|inc|ltd|co|vs|exh?s?|approx|[a-z]\.[a-z])|[a-z]{2} [A-Z])$/i;

/** Errs toward long sentences: a quotation or an abbreviation never splits one. */
export function sentencesOf(text) {
  const sentences = [];
  let start = 0;
  for (const { 0: sign, index } of text.matchAll(BREAK)) {
    const end = index + sign.length;
    const before = text.slice(start, index);
    const isEnd = /^[“"]/.test(sign)
      ? ENDED.test(sign) && /^\s+[A-Z]/.test(text.slice(end))
      : sign !== '.' || !ABBREVIATION.test(before) || /Exhibits? [A-Z]$/.test(before);
    if (!isEnd) continue;
    sentences.push(text.slice(start, end).trim());
    start = end;
  }
  return [...sentences, text.slice(start).trim()].filter(Boolean);
}
