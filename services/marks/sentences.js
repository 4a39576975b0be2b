// An outline follows lines, and a quotation should follow sentences. Each rule takes a list of words.

const LEAST_WORDS = 3;
const FULL_LINE_WORDS = 9;
const ABBREVIATION = /^(\d+|[A-Z]|Mrs?|Ms|Dr|St|No|incl|etc|(\w\.)+\w)\.$/;
const BEFORE_A_TIME = /^(at|by|until|till|from|to|and|before|after|around|is|was)$|\d\W*$/i;

const endsSentence = ({ text }) => /[.!?]["”’)]?$/.test(text) && !ABBREVIATION.test(text);
const runsOn = (word) => /^[a-z]+\b[^.@]*\.?$/.test(word?.text ?? '');

/** A chat bubble ends in its time, often after an emoji that is read as some sign. Neither was said. */
export function withoutChatTime(words) {
  const timeAt = words.length - (/^[AP]M$/.test(words.at(-1)?.text) ? 2 : 1);
  if (timeAt < 1 || !/^\d\d?:\d\d([AP]M)?$/.test(words[timeAt].text)) return words;
  const said = words.slice(0, timeAt - Number(/^\W{1,2}$/.test(words[timeAt - 1].text)));
  return said.length && !BEFORE_A_TIME.test(said.at(-1).text) ? said : words;
}

/** The whole sentences among some of a page's words, or else those words, with the ends at which they are cut. */
export function wholeSentences(words, all) {
  const [preceding, following] = [all[all.indexOf(words[0]) - 1], all[all.indexOf(words.at(-1)) + 1]];
  const breaksOff = (word) =>
    all.filter(({ lineIndex }) => lineIndex === word?.lineIndex).length >= FULL_LINE_WORDS &&
    /^[a-z]+,?$/.test(word.text);
  const last = words.at(-1);
  const isCutBefore = runsOn(words[0]) || breaksOff(preceding);
  const isCutAfter =
    !endsSentence(last) &&
    (runsOn(following) || last.text.endsWith(',') || Boolean(following && breaksOff(last)));
  const ends = words.flatMap((word, index) => (endsSentence(word) ? [index + 1] : []));
  const whole = words.slice(
    isCutBefore ? (ends[0] ?? words.length) : 0,
    isCutAfter ? (ends.at(-1) ?? 0) : words.length,
  );
  return whole.length >= LEAST_WORDS ? { words: whole } : { words, isCutBefore, isCutAfter };
}
