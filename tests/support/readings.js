import { unturnBox } from '../../utils/boxes';

const LETTER = 0.01;
const LINE = 0.04;

/** The reading of a page that shows `text` in letters of one width. Below 1, `confidence` stands for OCR. */
export const readingOf = (text, { rotation = 0, confidence = 1 } = {}) => ({
  rotation,
  lines: text.split('\n').map((line, row) => ({
    words: [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word,
      confidence,
      box: unturnBox(
        { x: (index + 2) * LETTER, y: (row + 1) * LINE, width: word.length * LETTER, height: LINE * 0.6 },
        rotation,
      ),
    })),
  })),
});

/** Where some of that page's letters are. */
export const boxOfLetters = (row, start, count, rotation = 0) =>
  unturnBox(
    { x: (start + 2) * LETTER, y: (row + 1) * LINE, width: count * LETTER, height: LINE * 0.6 },
    rotation,
  );
