// A web page's header and footer often span a width that the column between them does not need.
import { bottomOf, boxBetween, intersection, rightOf } from '../../utils/boxes';
import { range } from '../../utils/lists';
import { grown } from '../layout/pixelBoxes';
import { edgesIn, gapIn } from './cuts';
import { rowOf } from './grey';
import { contentOf } from './margins';

// How far in a header or a footer may run, as shares of the picture's height and of its width.
const DEEPEST = { height: 0.25, width: 0.4 };
// A heading may stand out of the column by this share of its width.
const OVERHANG = 0.05;
const LEAST_GAIN = 1.15;
const OTHER_GROUND = 10;

/** These rows of a frame, without the blank at either side. */
function narrowed({ width, data }, frame, top, bottom, margin) {
  const content = contentOf({
    width,
    height: bottom - top,
    data: data.subarray(top * width, bottom * width),
  });
  const rowsOf = (box) => boxBetween(box.x, top, rightOf(box), bottom);
  return (content && intersection(rowsOf(grown(content, margin)), frame)) ?? rowsOf(frame);
}

const hasMarksBeside = (row, column) =>
  edgesIn(row.subarray(0, Math.max(0, column.x))) + edgesIn(row.subarray(rightOf(column))) > 0;

/**
 * A frame as its `body`, with the `header` and `footer` that are wider, where setting them apart lets the body print
 * clearly larger. Together they hold all of its rows. `margin` is the blank to keep beside each, in pixels.
 */
export function sectionsOf(grey, frame, margin) {
  const [top, bottom] = [frame.y, bottomOf(frame)];
  const depth = Math.floor(Math.min(frame.height * DEEPEST.height, frame.width * DEEPEST.width));
  const middle = narrowed(grey, frame, top + depth, bottom - depth, margin);
  if (middle.width * LEAST_GAIN > frame.width) return { body: frame };

  const column = grown(middle, Math.ceil(middle.width * OVERHANG));
  const groundAt = (row) => grey.data[row * grey.width];
  const isInBar = (row) => Math.abs(groundAt(row) - groundAt(middle.y)) > OTHER_GROUND;

  /** Going inward from an edge: the first gap after the last thing beside the column, and after the bar that holds it. */
  function cutFrom(edge, inward) {
    const rows = range(depth).map((step) => (inward > 0 ? edge + step : edge - 1 - step));
    const last = rows.map((row) => hasMarksBeside(rowOf(grey, row), column)).lastIndexOf(true);
    if (last < 0) return edge;
    const clear = rows.slice(last + 1).find((row) => !isInBar(row)) ?? rows[last];
    const [from, to] = [clear, clear + inward * Math.min(3 * margin, depth >> 1)].sort((a, b) => a - b);
    return gapIn(grey, from, to, clear);
  }

  const cuts = [top, cutFrom(top, 1), cutFrom(bottom, -1), bottom];
  const [header, body, footer] = range(3).map(
    (at) => cuts[at] < cuts[at + 1] && narrowed(grey, frame, cuts[at], cuts[at + 1], margin),
  );
  return body.width * LEAST_GAIN > frame.width ? { body: frame } : { header, body, footer };
}
