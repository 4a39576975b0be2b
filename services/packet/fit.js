import { sum } from '../../utils/lists';
import { LINE_HEIGHT, linesIn } from './paper';

const FIXED_BYTES = 45_000;
const BYTES_A_PAGE = 1500;

export const bytesAt = ({ isPdf, tiles, rendition }, level) =>
  isPdf ? rendition.bytes[level][0] : sum(tiles, ({ index }) => rendition.bytes[level][index]);

/** Text, fonts and page structure: a guess until a first file has been measured. */
export const guessOverhead = (pageCount) => FIXED_BYTES + BYTES_A_PAGE * pageCount;

/**
 * A level for each exhibit, by id, that brings the evidence within `budget` bytes if the floor allows.
 * No exhibit takes a second step down before all have taken a first, and the largest savings go first.
 */
export function fitLevels(exhibits, budget) {
  const levels = new Map(exhibits.map(({ id }) => [id, 0]));
  let bytes = sum(exhibits, (exhibit) => bytesAt(exhibit, 0));
  const deepest = Math.max(0, ...exhibits.map(({ rendition }) => rendition.bytes.length));
  for (let level = 1; level < deepest; level += 1) {
    const steps = exhibits
      .filter(({ rendition }) => level < rendition.bytes.length)
      .map((exhibit) => ({
        id: exhibit.id,
        saving: bytesAt(exhibit, levels.get(exhibit.id)) - bytesAt(exhibit, level),
      }))
      .sort((a, b) => b.saving - a.saving);
    for (const { id, saving } of steps) {
      if (bytes <= budget || saving <= 0) break;
      levels.set(id, level);
      bytes -= saving;
    }
  }
  return { levels, bytes };
}

const HEADER_HEIGHT = 56;
const SECTION_HEIGHT = 40;
const ROW_PADDING = 5;

/** A guess for the preview. Generation counts the printed pages instead. */
export function guessFrontPages({ summary, statement, timeline, checklist, hasIndex, exhibits }, { inner }) {
  // linesIn errs long, for headings; running text sets about a third tighter.
  const height = (text, share) => Math.max(1, linesIn(text, inner.width * share * 1.35)) * (LINE_HEIGHT - 1);
  const rows = (texts) => sum(texts, (text) => height(text, 0.55) + ROW_PADDING);
  const sections = [
    sum(statement.split('\n').filter(Boolean), (line) => height(line, 1) + 7),
    rows(timeline.map(({ description }) => description)),
    rows(hasIndex ? exhibits.map(({ caption }) => caption) : []),
    rows(checklist.map(({ label, reason }) => label + reason)),
  ].filter(Boolean);
  const total =
    HEADER_HEIGHT +
    rows(summary.map(({ value }) => value)) +
    sum(sections) +
    sections.length * SECTION_HEIGHT;
  return Math.ceil(total / inner.height);
}
