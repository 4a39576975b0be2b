import { listOf } from '../../utils/words';
import { quotationsOf } from '../marks/quotations';
import { recordOf, writtenCaption } from './captions';
import { citationOf, relettered } from './citations';
import { citing, ended } from './prose';
import { fill } from './template';
import { quotesSentence, repeats, showsSentence } from './weave';

// The index carries every exhibit's line; a point with many files describes only its first.
const MOST_CAPTIONS = 2;

const joined = (sentences) => sentences.filter(Boolean).join(' ');

/** Writes a letter's points one after another, so that each file and each written answer is told once. */
export function createWriter({ dispute, items: allItems, evidence }, items, slots, exhibitIds) {
  const told = new Set();
  const untold = (things) => things.filter(({ id }) => !told.has(id));
  const cite = (files) =>
    citationOf(
      files.map(({ id }) => id),
      exhibitIds,
    );
  const printed = evidence.filter(({ id }) => exhibitIds.includes(id));
  const filesOf = (owners) =>
    printed.filter(({ id }) => owners.some(({ evidenceIds }) => evidenceIds.includes(id)));
  const itemsOf = (keys) =>
    items.filter(({ templateKey, state }) => state === 'done' && keys.includes(templateKey));
  const loose = printed.filter((file) => !filesOf(items).includes(file));
  let story = '';

  /** What the merchant wrote about each file, and the passages that they outlined in it. */
  function describe(files) {
    let captions = 0;
    const ordered = [...untold(files)].sort((a, b) => quotationsOf(b).length - quotationsOf(a).length);
    return ordered.flatMap((file) => {
      const exhibit = cite([file]);
      const caption = writtenCaption(file, allItems);
      const quotes = [...new Set(quotationsOf(file).map(({ text }) => text))].filter(
        (text) => !repeats(text, story),
      );
      const isNews =
        caption &&
        !repeats(caption, story) &&
        !quotes.some((text) => repeats(text, caption) || repeats(caption, text));
      const shows =
        isNews &&
        (captions += 1) <= MOST_CAPTIONS &&
        showsSentence(exhibit, caption, [dispute.customerName, dispute.carrier]);
      const text = joined([shows, quotes.length > 0 && quotesSentence(shows ? '' : exhibit, quotes)]);
      told.add(file.id);
      story += text;
      return text
        ? { file, text, quote: quotes.length > 0 && quotesSentence(exhibit, quotes.slice(0, 1)) }
        : [];
    });
  }

  function answersOf(owners) {
    const written = untold(owners).filter(({ answer }) => answer.trim());
    written.forEach(({ id }) => told.add(id));
    return written.map(({ answer, exhibitIds: typedIds }) =>
      ended(relettered(answer.trim(), typedIds, evidence).replace(/\s*\n\s*/g, '\n')),
    );
  }

  /** A dated sentence cites only what holds its date, so the point's other files are named apart. */
  function withRest(lead, isDated, owners, rest) {
    if (!rest.length) return [lead];
    if (!isDated) return [citing(lead, cite(rest))];
    const names = owners
      .filter((item) => filesOf([item]).some((file) => rest.includes(file)))
      .map((item) => recordOf(item).name);
    return [lead, `See ${cite(rest)} for ${listOf(names)}.`];
  }

  function write({ key, lead: leadTemplate, details = [], owners, files = filesOf(owners) }) {
    const lead = fill(leadTemplate, slots);
    const leadIds = slots.takeDates().map(({ ids }) => ids);
    const more = details.map((template) => fill(template, slots));
    const datedIds = [...leadIds.flat(), ...slots.takeDates().flatMap(({ ids }) => ids)];
    story += joined([lead, ...more]);
    const answers = answersOf(owners);
    const descriptions = describe([
      ...files,
      ...loose.filter(({ id }) => datedIds.includes(id) && !files.some((file) => file.id === id)),
    ]);
    const restBeside = (ids, described) =>
      files.filter((file) => !ids.includes(file.id) && !described.some((told) => told.file === file));

    const [head, pointer] = lead
      ? withRest(lead, leadIds.length > 0, owners, restBeside(datedIds, descriptions))
      : [];
    const quoted = descriptions.filter(({ quote }) => quote).slice(0, 1);
    const text = joined([head, ...more, ...answers, ...descriptions.map((told) => told.text), pointer]);
    const short =
      lead &&
      joined([
        ...withRest(lead, leadIds.length > 0, owners, restBeside(leadIds.flat(), quoted)),
        quoted[0]?.quote,
      ]);
    return {
      key,
      lead: head ?? '',
      text: lead || descriptions.length ? text : citing(text, cite(files)),
      brief: short || '',
      itemKeys: owners.map(({ templateKey }) => templateKey),
      fileIds: [
        ...new Set([...descriptions.map(({ file }) => file.id), ...files.map(({ id }) => id), ...datedIds]),
      ],
    };
  }

  return {
    filesOf,
    itemsOf,
    loose,
    write,
    /** Whether the merchant's own words about these would go unsaid without a paragraph. */
    hasWords: (owners, files = filesOf(owners)) =>
      untold(owners).some(({ answer }) => answer.trim()) ||
      untold(files).some((file) => quotationsOf(file).length > 0),
    hasCaption: (files) => untold(files).some((file) => writtenCaption(file, allItems)),
  };
}
