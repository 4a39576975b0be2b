import {
  areaOf,
  bottomOf,
  boxBetween,
  intersection,
  rightOf,
  turnBox,
  union,
  WHOLE,
} from '../../utils/boxes';
import { remainderOf } from '../evidence/regions';
import { boxesAround, linesOf } from '../reading/pageText';
import { isMostlyIn } from './printed';

// Each rule takes the marks of one page and gives new ones. `blank` is a mark without its box.

const CROP_MARGIN = 0.025;
const NEARLY_WHOLE = 0.995;
const SURE = 0.6;

export const cropOf = (marks) => marks.find(({ kind }) => kind === 'crop');

/** A page has one crop, and none when it would keep everything. */
export function withMark(marks, mark) {
  const others = marks.filter(({ id, kind }) => id !== mark.id && !(kind === 'crop' && mark.kind === 'crop'));
  return mark.kind === 'crop' && areaOf(mark.box) > NEARLY_WHOLE ? others : [...others, mark];
}

/** A mark that is moved frames other words, so it is no longer the app's cover, nor a confirmed quotation. */
export const reshaped = ({ id, page, kind }, box) => ({ id, page, kind, box });

function withMargin(box) {
  const [left, top] = [box.x - CROP_MARGIN, box.y - CROP_MARGIN];
  return intersection(boxBetween(left, top, rightOf(box) + CROP_MARGIN, bottomOf(box) + CROP_MARGIN), WHOLE);
}

/** Whether `box` is the line just above or below `outline`, in the same column. */
function adjoins(outline, box, turn) {
  const [a, b] = [outline, box].map((each) => turnBox(each, turn));
  const gap = Math.max(a.y - bottomOf(b), b.y - bottomOf(a));
  return gap < b.height * 1.4 && a.x < rightOf(b) && b.x < rightOf(a);
}

/** The marks of a kind that hold a passage. Covers must hide every word of it between them. */
export function marksHolding(marks, kind, { hearts }) {
  const ofKind = marks.filter((mark) => mark.kind === kind);
  const boxes = ofKind.map(({ box }) => box);
  const isHeld = (heart) =>
    kind === 'outline' ? boxes.some((box) => isMostlyIn(heart, box)) : !remainderOf(heart, boxes).length;
  return hearts.every(isHeld)
    ? ofKind.filter(({ box }) => hearts.some((heart) => intersection(heart, box)))
    : [];
}

/** Marks a box of writing. A crop grows to take it in, and so does an outline on the next line. */
export function withLine(marks, blank, box, turn) {
  if (blank.kind === 'cover') return [...marks, { ...blank, box }];
  const isCrop = blank.kind === 'crop';
  const joined = marks.filter((mark) => mark.kind === blank.kind && (isCrop || adjoins(mark.box, box, turn)));
  return withMark(
    marks.filter((mark) => !joined.includes(mark)),
    { ...blank, box: union([box, ...joined.map((mark) => mark.box)]) },
  );
}

/** The frame around a page's writing, or null when that would save little. */
export function frameOfWriting(pageText) {
  const words = pageText.words.filter(
    ({ text, confidence }) => confidence >= SURE && /[\p{L}\p{N}]{2}/u.test(text),
  );
  if (words.length < 3) return null;
  const sure = union(boxesAround(words));
  // A signature or an unsure word that touches the rest stays in.
  const near = linesOf(pageText).flatMap(({ boxes }) =>
    boxes.filter((box) => intersection(box, withMargin(sure))),
  );
  const frame = withMargin(union([sure, ...near]));
  return areaOf(frame) < 0.8 ? frame : null;
}

/** A stroke, widened to the words that it runs through. */
export function boxOfStroke(kind, stroke, pageText) {
  const words = pageText.words.filter(({ box, turn }) => {
    const level = turnBox(stroke, turn);
    const middle = level.y + level.height / 2;
    return box.y <= middle && middle <= bottomOf(box) && intersection(box, level)?.width > box.width / 4;
  });
  return union([stroke, ...boxesAround(words, kind)]);
}
