import { NOTE_LIMIT } from '../../records/fields';
import { readText } from '../../utils/forms';
import { lengthOf } from '../../utils/text';
import { listOf } from '../../utils/words';
import { letterAt } from '../evidence/ordering';
import { citedIn, exhibitIdsOf, REMOVED, unknownLetters, withoutCitations } from './citations';
import { basisOf, following, textOf } from './letter';

const NUMBER = /^\d{1,2}[.)]\s+(?![^]*\n\d{1,2}[.)]\s)/;
// Below this share of common words, a typed paragraph is a new one and not an edit.
const LEAST_LIKENESS = 0.4;
const ROOM_TO_EDIT = 500;

/** A draft that holds long written answers may pass the usual limit, and must still be editable. */
export const statementLimit = ({ draft }) => Math.max(NOTE_LIMIT, lengthOf(textOf(draft)) + ROOM_TO_EDIT);

export function readStatement(text, letter, evidence) {
  const read = readText(text, statementLimit(letter), 'Write a statement, or untick it in the preview.');
  const unknown = read.error ? [] : [...new Set(unknownLetters(text, exhibitIdsOf(evidence)))];
  return unknown.length
    ? { error: `The packet has no Exhibit ${listOf(unknown.slice(0, 3))}. Check the letters.` }
    : read;
}

const wordsIn = (text) =>
  new Set(
    withoutCitations(text)
      .toLowerCase()
      .match(/[^\s.,:;“”"()]+/g),
  );

function likeness(typed, shown) {
  if (typed === shown) return 3;
  if (typed.startsWith(shown)) return 2;
  const [these, those] = [wordsIn(typed), wordsIn(shown)];
  return (2 * [...these].filter((word) => those.has(word)).length) / (these.size + those.size || 1);
}

/** For each typed block, the paragraph that it came from, best matches first. */
function sourcesOf(blocks, paragraphs) {
  const pairs = blocks
    .flatMap((block) =>
      paragraphs.map((paragraph) => ({
        block,
        paragraph,
        score: Math.max(...[block.text, block.whole].map((text) => likeness(text, paragraph.text))),
      })),
    )
    .filter(({ score }) => score >= LEAST_LIKENESS)
    .sort((a, b) => b.score - a.score);
  const sources = new Map();
  for (const { block, paragraph } of pairs)
    if (!sources.has(block) && ![...sources.values()].includes(paragraph)) sources.set(block, paragraph);
  return sources;
}

/** Binds typed letters to today's files. A removed file's citation stays its own, in case the file is put back. */
function bound(text, previous, current) {
  const lost = (previous ? citedIn(previous.text, previous.exhibitIds) : [])
    .map((ids) => ids.filter((id) => !current.includes(id)))
    .filter((ids) => ids.length > 0);
  const pieces = text.split(REMOVED);
  const canTell =
    pieces.length - 1 === lost.length && !previous?.text.includes(REMOVED) && lost.flat().every(Boolean);
  if (!canTell || !lost.length) return { text, exhibitIds: current };
  const exhibitIds = [...new Set([...current, ...lost.flat()])];
  const named = (ids) =>
    `Exhibit${ids.length > 1 ? 's' : ''} ${listOf(ids.map((id) => letterAt(exhibitIds.indexOf(id))))}`;
  return { text: pieces.reduce((all, piece, index) => all + named(lost[index - 1]) + piece), exhibitIds };
}

function entryOf(block, source, draft, current) {
  // A paragraph that starts with a number of its own is not thereby one of the points.
  const hasOwnNumber = source && !source.number && NUMBER.test(source.text);
  const text = hasOwnNumber ? block.whole : block.text;
  const { entry, isReworded } = source ?? {};
  const drafted = draft.find(({ key }) => key === source?.key);
  const basis = drafted ? basisOf(drafted) : '';

  if (text === source?.text) return isReworded ? { ...entry, basis } : entry;
  const added = drafted && text.startsWith(drafted.text) ? text.slice(drafted.text.length) : null;
  if (added === '') return following(drafted);
  if (added && /^\s/.test(added)) return { ...following(drafted), ...bound(added, entry, current) };

  const plainRole = !source || source.role === 'point' ? 'further' : source.role;
  return {
    key: source?.key ?? '',
    mode: 'edited',
    role: text === block.whole ? plainRole : 'point',
    ...bound(text, entry, current),
    rests: drafted?.rests ?? '',
    basis,
  };
}

/** What to store for a statement as typed. Only the paragraphs that were changed stop following the case. */
export function editedStatement(typed, { draft, entries, paragraphs }, evidence) {
  const blocks = typed
    .replace(/\r\n?/g, '\n')
    .split(/\n\s*\n/)
    .map((block) => block.trim())
    .filter(Boolean)
    .map((whole) => ({ whole, text: whole.replace(NUMBER, '') }));
  const sources = sourcesOf(blocks, paragraphs);
  const current = exhibitIdsOf(evidence);
  const stored = blocks.map((block) => entryOf(block, sources.get(block), draft, current));

  // What was deleted stays deleted, and what was out of sight keeps its place.
  const isTyped = (entry) => [...sources.values()].some((source) => source.entry === entry);
  entries.forEach((entry, index) => {
    if (!entry.key || isTyped(entry)) return;
    const wasShown = paragraphs.some((paragraph) => paragraph.entry === entry);
    const place = index && stored.findIndex(({ key }) => key && key === entries[index - 1].key) + 1;
    const kept = wasShown ? { ...following(entry), mode: 'removed' } : entry;
    if (kept.text || kept.mode === 'removed') stored.splice(place || Math.min(index, stored.length), 0, kept);
  });

  const isAsDrafted =
    stored.length === draft.length &&
    stored.every(({ key, mode, text }, index) => mode === 'follows' && !text && key === draft[index].key);
  return isAsDrafted ? null : { paragraphs: stored };
}
