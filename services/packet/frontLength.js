import { sum } from '../../utils/lists';

// Points, as the front's style sets them.
const LINE = 16;
const HEADER = 34;
const SECTION = 36;
const ROW_PADDING = 4;
const PARAGRAPH_GAP = 8;
const NARROW_SIGN = 5.5;
const WIDE_SIGN = 12;
const HALF_LINE = 250;

const widthOf = (text) =>
  text.length * NARROW_SIGN + text.replace(/[ -\u2e7f]/g, '').length * (WIDE_SIGN - NARROW_SIGN);

/** Whether a line of the summary needs more than half the page. Its value is bold, and often in capitals. */
export const isWide = ({ label, value, exhibits }) =>
  widthOf(`${label}: ${exhibits && ` (${exhibits})`}`) + widthOf(value) * 1.15 > HALF_LINE;

/** A guess for the preview. Generation counts the printed pages instead. */
export function guessFrontPages({ summary, letter, timeline, checklist, hasIndex, exhibits }, { inner }) {
  const height = (text, width) =>
    sum(text.split('\n'), (line) => Math.max(1, Math.ceil(widthOf(line) / width)) * LINE);
  const section = (texts) =>
    texts.length && SECTION + sum(texts, (text) => height(text, inner.width * 0.62) + ROW_PADDING);
  const wide = summary.filter(isWide).length;
  const page1 =
    HEADER +
    (wide + Math.ceil((summary.length - wide) / 2) + 1) * (LINE + 1) +
    sum(letter, ({ text }) => height(text, inner.width * 0.95) + PARAGRAPH_GAP);
  const records =
    section(timeline.map(({ description }) => description)) +
    section(hasIndex ? exhibits.map(({ caption }) => caption) : []);
  const isMovedWhole = page1 < inner.height && page1 + records > inner.height && records < inner.height;
  const total =
    (isMovedWhole ? inner.height : page1) +
    records +
    section(checklist.map(({ label, reason }) => label + reason));
  return Math.ceil(total / inner.height);
}
