import { turnBox, union } from '../../utils/boxes';
import { nearest } from './dragging';

const ON_TARGET = 3;

/** A mark of this tool is selected, and a detail or a line is marked. Only then is a mark that is merely near taken. */
export function tapped({ tool, marks, lines, details, rotation }, point, size) {
  const markAt = (some, reach) => nearest(some, ({ box }) => turnBox(box, rotation), point, size, reach);
  const passageAt = (some, reach) =>
    nearest(some, ({ boxes }) => turnBox(union(boxes), rotation), point, size, reach);
  const own = markAt(
    marks.filter(({ kind }) => kind === tool),
    0,
  );
  if (own) return { mark: own };
  const near = markAt(marks.filter(({ kind }) => kind !== 'crop'));
  const passage =
    (tool === 'cover' && passageAt(details, ON_TARGET)) || passageAt(lines, near ? ON_TARGET : undefined);
  return passage ? { passage } : { mark: near };
}
