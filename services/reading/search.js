export const LEAST_QUERY = 3;
const BEFORE = 45;
const AFTER = 110;

/** Lower case, without accents or curled quotes, and as long as the text, so that places carry over. */
const fold = (text) =>
  text.replace(/[^ -@[-~]/g, (sign) => (/[’‘]/.test(sign) ? "'" : sign.toLowerCase().normalize('NFD')[0]));

/** All that a search keeps of a page, since a file may have hundreds. */
export function searchablePage({ lines }) {
  const text = lines
    .map((line) => line.text)
    .join(' ')
    .normalize('NFKC')
    .replace(/\s+/g, ' ');
  return { text, folded: fold(text) };
}

/** The phrase, or else the rarest of the words if the page has them all. */
function placeOf(folded, words) {
  const start = folded.indexOf(words.join(' '));
  if (start >= 0) return { start, isPhrase: true };
  if (!words.every((word) => folded.includes(word))) return null;
  const [rarest] = [...words].sort((a, b) => folded.split(a).length - folded.split(b).length);
  return { start: folded.indexOf(rarest), isPhrase: false };
}

function excerptAt(text, start) {
  const from = start > BEFORE ? text.lastIndexOf(' ', start - BEFORE) + 1 : 0;
  const to = text.indexOf(' ', start + AFTER);
  return `${from ? '… ' : ''}${to < 0 ? text.slice(from) : `${text.slice(from, to)} …`}`;
}

/** The pages that hold what was typed, as `{ page, excerpt }`, whole phrases first. */
export function searchPages(pages, typed) {
  const words = fold(typed.normalize('NFKC')).split(/\s+/).filter(Boolean);
  if (words.join('').length < LEAST_QUERY) return [];
  return Object.entries(pages)
    .map(([page, found]) => ({ page: Number(page), ...found, ...placeOf(found.folded, words) }))
    .filter((found) => 'start' in found)
    .sort((a, b) => b.isPhrase - a.isPhrase || a.page - b.page)
    .map(({ page, text, start }) => ({ page, excerpt: excerptAt(text, start) }));
}
