import { sightOf } from '../marks/printed';
import { heartOf, pageTextOf, wordsIn } from './pageText';

export const LEAST_QUERY = 3;
const BEFORE = 35;
const AFTER = 110;

const known = new WeakMap();

/** Lower case, without accents or line ends, and as long as the text, so that places carry over. */
const fold = (text) =>
  text.replace(/[^a-z\d ]/g, (sign) => (/\s/.test(sign) ? ' ' : sign.toLowerCase().normalize('NFD')[0]));

function foldedText(reading) {
  if (!known.has(reading)) known.set(reading, fold(pageTextOf(reading).text));
  return known.get(reading);
}

/** The phrase, or else the rarest of the words if the page has them all. */
function placeOf(text, words) {
  const start = text.indexOf(words.join(' '));
  if (start >= 0) return { start, isPhrase: true };
  if (!words.every((word) => text.includes(word))) return null;
  const [rarest] = [...words].sort((a, b) => text.split(a).length - text.split(b).length);
  return { start: text.indexOf(rarest), isPhrase: false };
}

/** The pages that hold what was typed, as `{ page, start }`, whole phrases first. */
export function searchPages(readings, typed) {
  const words = fold(typed.normalize('NFKC').replace(/[’‘]/g, "'")).split(' ').filter(Boolean);
  if (words.join('').length < LEAST_QUERY) return [];
  const found = Object.entries(readings).flatMap(([page, reading]) => {
    const place = reading && placeOf(foldedText(reading), words);
    return place ? [{ page: Number(page), ...place }] : [];
  });
  return found
    .sort((a, b) => b.isPhrase - a.isPhrase || a.page - b.page)
    .map(({ page, start }) => ({ page, start }));
}

/** The words around a result. What the merchant covered stays covered. */
export function excerptOf(file, { page, start }, reading) {
  const pageText = pageTextOf(reading);
  const covers = file.marks.filter(({ kind }) => kind === 'cover');
  const { isWhole } = sightOf({ ...file, marks: covers, leftOut: [], chosenPages: null }, page);
  return wordsIn(pageText, { start: start - BEFORE, end: start + AFTER })
    .map((word) => (isWhole(heartOf(pageText, word)) ? word.text : '…'))
    .join(' ');
}
