import { guidanceFor } from '../checklist/guidance';
import { recordOf } from './captions';
import { FEWEST_POINTS, MOST_POINTS } from './ranking';

/** Paragraphs for the ticked items and loose files that none of the `count` points has told of. */
export function furtherParagraphs(writer, items, count) {
  const waiting = new Set([
    ...items.map((item) => ({
      key: `item:${item.templateKey || item.id}`,
      item,
      owners: [item],
      files: writer.filesOf([item]),
    })),
    ...writer.loose.map((file) => ({ key: `file:${file.id}`, owners: [], files: [file] })),
  ]);
  const paragraphs = [];

  function writeUpTo(most, isWanted) {
    for (const candidate of waiting) {
      if (count + paragraphs.length >= most || !isWanted(candidate)) continue;
      const record = candidate.item && recordOf(candidate.item);
      const lead = record?.lead ?? (record && candidate.files.length > 0 ? `We enclose ${record.name}.` : []);
      paragraphs.push(writer.write({ ...candidate, lead }));
      waiting.delete(candidate);
    }
  }

  const isEnclosed = ({ item, files }) => Boolean(item?.templateKey) && files.length > 0;
  writeUpTo(Infinity, ({ owners, files }) => writer.hasWords(owners, files));
  writeUpTo(Infinity, (candidate) => isEnclosed(candidate) && guidanceFor(candidate.item).strong);
  writeUpTo(MOST_POINTS, ({ files }) => writer.hasCaption(files));
  writeUpTo(FEWEST_POINTS, isEnclosed);
  return paragraphs;
}
