import { range, runsOf } from '../../utils/lists';
import { listOf } from '../../utils/words';
import { isInPacket, letterAt } from '../evidence/ordering';

/** Stands in the merchant's text where it cited a file that has left the packet. */
export const REMOVED = '[removed exhibit]';

/** The files that print, in order. Kept beside a typed text, it says which file each of its letters meant. */
export const exhibitIdsOf = (evidence) => evidence.filter(isInPacket).map(({ id }) => id);

/** "Exhibits A and C to F", or "" when none of the files prints. */
export function citationOf(ids, exhibitIds) {
  const places = exhibitIds.flatMap((id, place) => (ids.includes(id) ? place : []));
  const names = runsOf(places).flatMap((run) =>
    run.length > 2 ? `${letterAt(run[0])} to ${letterAt(run.at(-1))}` : run.map(letterAt),
  );
  return places.length ? `Exhibit${places.length > 1 ? 's' : ''} ${listOf(names)}` : '';
}

// A quotation is matched too, so as to be passed over: a contract may have an "Exhibit B" of its own.
const START = /“[^”\n]*”|(?:^|\s)"[^"\n]*"|\b(exhibits?\s+|exh?s?\.\s*)([ab]?[a-z])(?!\w)/gi;
const NEXT = /^(?:(\s+to\s+|\s+through\s+|-|\s*–\s*)|,?\s+(?:and|or)\s+|\s*[,&/+]\s*)([ab]?[a-z])(?!\w)/i;
const WORDS = /^(a|i|am|an|as|at|be|by)$/i;
const GOES_ON = /^['’](?!s\b)|^\s+(?!(and|or|to|through|is|are|has|have|(show|read|prove|confirm)s?)\b)\w/i;

const placeOf = (letter) =>
  [...letter.toUpperCase()].reduce((total, sign) => total * 26 + sign.charCodeAt(0) - 64, 0) - 1;

const isLowerPair = (letter) => letter.length > 1 && letter !== letter.toUpperCase();
const isWord = (letter, rest) => WORDS.test(letter) && (isLowerPair(letter) || GOES_ON.test(rest));

function readCitation(text, { 0: whole, 1: name, 2: first, index: start }) {
  let end = start + whole.length;
  const isPlainly = /^E/.test(name) && first === first.toUpperCase();
  if (!isPlainly && isWord(first, text.slice(end))) return [];
  const places = [placeOf(first)];
  for (let next; (next = NEXT.exec(text.slice(end))); end += next[0].length) {
    const [link, isRange, letter] = next;
    const [from, to] = [places.at(-1), placeOf(letter)];
    if (isWord(letter, text.slice(end + link.length)) || (isRange && to <= from)) break;
    places.push(...(isRange ? range(to - from).map((step) => from + step + 1) : [to]));
  }
  return { start, end, places };
}

const citationsIn = (text) =>
  [...text.matchAll(START)].flatMap((match) => (match[1] ? readCitation(text, match) : []));

const rewritten = (text, rewrite) =>
  citationsIn(text).reduceRight(
    (result, { start, end, places }) =>
      result.slice(0, start) + rewrite(places, text.slice(start, end)) + result.slice(end),
    text,
  );

/** For each citation of a text, the files that it names. A letter that named no file gives undefined. */
export const citedIn = (text, exhibitIds) =>
  citationsIn(text).map(({ places }) => places.map((place) => exhibitIds[place]));

export const unknownLetters = (text, exhibitIds) =>
  citationsIn(text).flatMap(({ places }) => places.filter((place) => !exhibitIds[place]).map(letterAt));

/** A text that was typed when the exhibits were `exhibitIds`, in today's letters. With none kept, it is as typed. */
export function relettered(text, exhibitIds, evidence) {
  if (!exhibitIds?.length) return text;
  const current = exhibitIdsOf(evidence);
  return rewritten(text, (places, typed) => {
    const ids = places.map((place) => exhibitIds[place]);
    if (places.every((place, index) => ids[index] && current[place] === ids[index])) return typed;
    const isWhole = ids.every((id) => current.includes(id));
    return [citationOf(ids, current), !isWhole && REMOVED].filter(Boolean).join(' and ');
  });
}

/** For a field. Until the exhibits change it stays as typed, since a half-typed word can look like a letter. */
export const forEditing = (text, exhibitIds, evidence) =>
  String(exhibitIds) === String(exhibitIdsOf(evidence)) ? text : relettered(text, exhibitIds, evidence);

export const withoutCitations = (text) => rewritten(text, () => '').replace(/ ?\(\)/g, '');

/** For the bank, a removed file's citation is dropped wherever the sentence stands without it. */
export const forPrint = (text) =>
  text
    .replace(/ ?\((see )?\[removed exhibit\]\)/gi, '')
    .replace(/(\bExhibits? [A-Z, ]+(?:(?:and|to) [A-Z, ]+)*) and \[removed exhibit\]/g, '$1');
