import { range, runsOf } from '../../utils/lists';
import { plainDigits } from '../../utils/numbers';
import { plural } from '../../utils/words';

/** Reads "1-3, 7" as page numbers in order. Blank or "all" is every page. */
export function readPageRange(typed, pageCount) {
  const text = plainDigits(typed)
    .toLowerCase()
    .replace(/\b(pages?|pp?)\b\.?/g, '')
    .replace(/ ?(-|to|through) ?/g, '-')
    .trim();
  const spans = !text || text === 'all' ? ['1-'] : text.split(/(?:[,;&、 ]|and)+/).filter(Boolean);
  const pages = new Set();
  for (const span of spans) {
    const [, from, dash, to] = /^(\d+)(-(\d*))?$/.exec(span) ?? [];
    if (!from) return { error: 'Type page numbers, such as 1-3, 7.' };
    const [first, last] = [Number(from), Number(dash ? to || pageCount : from)];
    if (first < 1 || Math.max(first, last) > pageCount)
      return { error: `This PDF has ${plural(pageCount, 'page')}.` };
    if (last < first) return { error: `${span} runs backwards.` };
    range(last - first + 1).forEach((offset) => pages.add(first + offset));
  }
  return pages.size ? { value: [...pages].sort((a, b) => a - b) } : { error: 'Choose at least one page.' };
}

export const formatPageRange = (pages) =>
  runsOf(pages)
    .map((run) => (run.length > 1 ? `${run[0]}-${run.at(-1)}` : run[0]))
    .join(', ');
