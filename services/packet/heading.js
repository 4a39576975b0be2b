export const HEADING = { size: 11, lineHeight: 14, gap: 3 };
/** Keeps a picture's frame off the lines between which it was sliced. */
export const FRAME_PADDING = 1.5;
/** What the frame adds to a picture's width and height. */
export const FRAME = 2 * (FRAME_PADDING + 0.75);

// iOS prints CSS points about 7% large.
const ALLOWANCE = 1.08;
// A line also loses the end that its next word does not fit in. East Asian text breaks anywhere.
const LONG_WORD = /[^\s\u2E80-\uFFFF]{8,}/g;
const RAGGED = { ems: 3, emsALetter: 0.45 };
const NARROW = /[ !',.:;\/fijlrtI-]/g;
const USUAL = /[a-ln-vx-z0-9()?]/g;

/** What follows the bold "Exhibit A" on a heading's first line. */
export const detailOf = ({ exhibit: { note }, tile: { label } }) =>
  (label && `, ${label}`) + (note && ` (${note})`);

/** A generous guess, made without a WebView to measure it. Capitals and other scripts count as a whole em. */
function emsOf(text) {
  const withoutNarrow = text.replace(NARROW, '');
  const wide = withoutNarrow.replace(USUAL, '').length;
  return (text.length - withoutNarrow.length) * 0.34 + (withoutNarrow.length - wide) * 0.56 + wide;
}

function linesOf(text, width) {
  const [ems, room] = [emsOf(text), width / (HEADING.size * ALLOWANCE)];
  if (ems <= room) return 1;
  const losses = (text.match(LONG_WORD) ?? []).map(({ length }) => length * RAGGED.emsALetter);
  return Math.ceil(ems / Math.max(room / 2, room - Math.max(RAGGED.ems, ...losses)));
}

/** The room that a cell's heading and frame need, in a column of this width. */
export function headingHeight(cell, width) {
  const { exhibit, hasCaption } = cell;
  const lines =
    linesOf(`Exhibit ${exhibit.letter}${detailOf(cell)}`, width) +
    (hasCaption ? linesOf(exhibit.caption, width) : 0);
  return (lines * HEADING.lineHeight + HEADING.gap + FRAME) * ALLOWANCE;
}
