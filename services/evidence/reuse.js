import { groupBy } from '../../utils/lists';
import { evidenceOfKeys } from '../checklist/checklist';
import { privateItemOf } from './links';

const sameFileKey = ({ file }) =>
  JSON.stringify([file.fileName, file.byteSize, file.rotation, file.chosenPages, file.leftOut, file.marks]);

/**
 * The files of other cases that could answer an item, with those that answered the same item first.
 * A file that several cases hold, prepared alike, is listed once.
 */
export function reusableFiles(dossiers, item) {
  const entries = dossiers.flatMap(({ dispute, evidence, items }) => {
    const answers = item?.templateKey ? evidenceOfKeys(items, [item.templateKey]) : [];
    return evidence
      .filter((file) => !privateItemOf(file, items))
      .map((file) => ({ file, source: dispute.title, isSuggested: answers.includes(file.id) }));
  });
  const ranked = [true, false].flatMap((wanted) =>
    entries.filter(({ isSuggested }) => isSuggested === wanted),
  );
  return [...groupBy(ranked, sameFileKey).values()].map(([first]) => first);
}

export function matching(entries, search) {
  const words = search.toLowerCase().split(/\s+/);
  return entries.filter(({ file, source }) => {
    const text = `${file.fileName} ${file.caption} ${source}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
