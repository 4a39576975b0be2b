import { intersection, union } from '../../utils/boxes';
import { groupBy } from '../../utils/lists';
import { findCards } from './cards';
import { findDates } from './dates';
import { boxesUpTo, pageTextOf, passageAt } from './pageText';
import { referencesOf } from './references';

// A long log holds thousands of dates, and a case's files share one stored value.
const MOST_DATES_A_PAGE = 64;
const MOST_DATES_A_FILE = 200;
const PLACES_A_DATE = 2;

const rounded = (box) =>
  Object.fromEntries(Object.entries(box).map(([side, value]) => [side, Math.round(value * 1e6) / 1e6]));

// In most screen fonts a capital I is a plain bar.
const mended = ({ text, confidence }, next) =>
  text === '|' && confidence < 1 && /^[a-z]/.test(next?.text ?? '') ? 'I' : text;

/** The engine's answer as it is kept. */
export const readingFrom = ({ lines }, rotation) => ({
  rotation,
  lines: lines
    .map(({ words }, row) => ({
      words: words
        .filter(({ text, box }) => text.trim() && box.width > 0 && box.height > 0)
        .map((word, index, line) => ({
          text: mended(word, line[index + 1] ?? lines[row + 1]?.words[0]),
          box: word.box,
          confidence: word.confidence,
        })),
    }))
    .filter(({ words }) => words.length),
});

function datesToKeep(file, page, pageText) {
  const kept = Object.entries(file.readPages).flatMap(([other, { dates }]) =>
    Number(other) === page ? [] : dates,
  );
  const places = [...groupBy(findDates(pageText), ({ days }) => days.join()).values()];
  const firsts = places.map(([first]) => first);
  return [...firsts, ...places.flatMap((spans) => spans.slice(1, PLACES_A_DATE))]
    .slice(0, Math.min(MOST_DATES_A_PAGE, Math.max(0, MOST_DATES_A_FILE - kept.length)))
    .map((span) => ({ days: span.days, box: rounded(union(passageAt(pageText, span).hearts)) }));
}

const withPage = (file, page, changes) => ({
  ...file,
  readPages: {
    ...file.readPages,
    [page]: { cards: [], dates: [], ...file.readPages[page], rotation: file.rotation, ...changes },
  },
});

export const withFailure = (file, page) => withPage(file, page, { isRead: false });

/** A file once one of its pages has been read: each card number that is new to it is covered. */
export function withReading(file, page, reading, dispute, newId) {
  const pageText = pageTextOf(reading);
  const known = file.readPages[page]?.cards ?? [];
  const isKnown = (box) =>
    known.some(
      (other) =>
        intersection(box, other)?.height > box.height / 2 && intersection(box, other).width > box.width / 2,
    );
  const cards = findCards(pageText, referencesOf(dispute))
    .filter(({ isSure }) => isSure)
    .flatMap(({ secret }) => boxesUpTo(pageText, secret).map(rounded))
    .filter((box) => !isKnown(box));
  const covers = cards.map((box) => ({ id: newId(), page, kind: 'cover', box, isCard: true }));
  return {
    ...withPage(file, page, {
      isRead: true,
      cards: [...known, ...cards],
      dates: datesToKeep(file, page, pageText),
    }),
    marks: covers.length ? [...file.marks, ...covers] : file.marks,
  };
}
