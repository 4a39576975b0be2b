import { listOf } from '../../utils/words';
import { recordOf } from './captions';
import { citationOf } from './citations';
import { citing } from './prose';
import { createTeller } from './telling';
import { fill } from './template';

const joined = (sentences) => sentences.filter(Boolean).join(' ');
const idsOf = (files) => files.map(({ id }) => id);

/** Writes a letter's paragraphs one after another. A paragraph's `owners` are the checklist items behind it. */
export function createWriter(dossier, items, slots, exhibitIds) {
  const teller = createTeller(dossier, exhibitIds);
  const cite = (files) => citationOf(idsOf(files), exhibitIds);
  const printed = dossier.evidence.filter(({ id }) => exhibitIds.includes(id));
  const filesOf = (owners) =>
    printed.filter(({ id }) => owners.some(({ evidenceIds }) => evidenceIds.includes(id)));
  const linked = filesOf(items);
  const loose = printed.filter((file) => !linked.includes(file));

  /** The lead with the files that nothing else cites. A dated one cites only what holds its date, so they go apart. */
  function citedLead({ text, isDated }, owners, rest) {
    if (!text || !rest.length) return [text];
    if (!isDated) return [citing(text, cite(rest))];
    const named = owners.filter(({ evidenceIds }) => rest.some(({ id }) => evidenceIds.includes(id)));
    return [text, `See ${cite(rest)} for ${listOf(named.map((item) => recordOf(item).name))}.`];
  }

  function sentenceOf(template) {
    const text = fill(template, slots);
    const dates = slots.takeDates();
    return { text, isDated: dates.length > 0, ids: dates.flatMap(({ ids }) => ids) };
  }

  /** Takes a paragraph's facts, and returns the function that adds the merchant's own words to them. */
  function begin({ key, lead: template, details = [], owners, files = filesOf(owners) }) {
    const sentences = [template, ...details].map(sentenceOf);
    const [lead, ...more] = sentences;
    const datedIds = sentences.flatMap(({ ids }) => ids);
    const uncited = (ids, described) =>
      files.filter((file) => !ids.includes(file.id) && !described.some((one) => one.file === file));
    teller.hear(sentences.map(({ text }) => text));

    return () => {
      const answers = teller.answersOf(owners);
      const described = teller.describeEach([
        ...new Set([...files, ...loose.filter(({ id }) => datedIds.includes(id))]),
      ]);
      const [head, pointer] = citedLead(lead, owners, uncited(datedIds, described));
      const text = joined([
        head,
        ...more.map((one) => one.text),
        ...answers,
        ...described.map((one) => one.text),
        pointer,
      ]);
      const quoted = described.filter(({ firstQuote }) => firstQuote).slice(0, 1);
      return {
        key,
        lead: head,
        text: head || described.length || !text ? text : citing(text, cite(files)),
        brief: head && joined([...citedLead(lead, owners, uncited(lead.ids, quoted)), quoted[0]?.firstQuote]),
        itemKeys: owners.map(({ templateKey }) => templateKey),
      };
    };
  }

  return {
    begin,
    write: (paragraph) => begin(paragraph)(),
    filesOf,
    loose,
    itemsOf: (keys) =>
      items.filter(({ templateKey, state }) => state === 'done' && keys.includes(templateKey)),
    hasWords: (owners, files = filesOf(owners)) => teller.hasWords(owners, files),
    hasCaption: teller.hasCaption,
  };
}
