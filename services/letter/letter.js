import { forPrint, relettered, withoutCitations } from './citations';
import { draftOf } from './draft';
import { sentencesOf } from './prose';
import { quotationsIn } from './weave';

export const basisOf = (paragraph) => withoutCitations(paragraph.text);

export const following = ({ key, role }) => ({
  key,
  mode: 'follows',
  role,
  text: '',
  exhibitIds: [],
  rests: '',
  basis: '',
});

/** The stored paragraphs, with each newly drafted one after its neighbour. A letter written from scratch takes none. */
function entriesOf(statement, draft) {
  const entries = [...(statement?.paragraphs ?? [])];
  if (statement && !entries.some(({ key, mode }) => key && mode !== 'removed')) return entries;
  const placeOf = (key) => entries.findIndex((entry) => entry.key === key);
  draft.forEach((paragraph, index) => {
    if (placeOf(paragraph.key) < 0)
      entries.splice(index && placeOf(draft[index - 1].key) + 1, 0, following(paragraph));
  });
  return entries;
}

/** Words that were quoted from an exhibit must not outlive its being covered, cropped or removed. */
const isStillQuoted = ({ basis }, draft) =>
  quotationsIn(basis).every((words) => draft.some(({ text }) => withoutCitations(text).includes(words)));

function paragraphOf(entry, draft, evidence) {
  const drafted = draft.find(({ key }) => key === entry.key);
  const typed = relettered(entry.text, entry.exhibitIds, evidence);
  const hasGround =
    (!entry.rests || draft.some(({ rests }) => rests === entry.rests)) && isStillQuoted(entry, draft);
  if (entry.mode === 'removed') return [];
  if (entry.mode === 'follows' || !hasGround) {
    const added = entry.mode === 'follows' ? typed : '';
    return drafted ? { ...drafted, text: drafted.text + added, entry } : [];
  }
  const [first] = sentencesOf(typed);
  return {
    itemKeys: [],
    ...drafted,
    key: entry.key,
    role: entry.role,
    text: typed,
    lead: entry.role === 'point' && (drafted?.lead || !drafted) ? first : '',
    brief: '',
    entry,
    isReworded: true,
    /** The draft, where the case has changed it since the merchant edited this paragraph. */
    redrafted: drafted && basisOf(drafted) !== entry.basis ? drafted.text : '',
  };
}

/**
 * The statement as it stands: the draft, with the merchant's edits in today's exhibit letters. An edited paragraph
 * whose point the case no longer makes is `withheld`, and returns if the point does.
 */
export function letterOf(dossier, context) {
  const draft = draftOf(dossier, context);
  const entries = entriesOf(dossier.dispute.statement, draft);
  let count = 0;
  const paragraphs = entries
    .flatMap((entry) => paragraphOf(entry, draft, dossier.evidence))
    .map((paragraph) => ({ ...paragraph, number: paragraph.role === 'point' ? (count += 1) : 0 }));
  const isShown = (entry) =>
    paragraphs.some(
      (paragraph) => paragraph.entry === entry && (entry.mode === 'follows' || paragraph.isReworded),
    );
  const withheld = entries
    .filter((entry) => entry.text && !isShown(entry))
    .map(({ text, exhibitIds }) => relettered(text.trim(), exhibitIds, dossier.evidence));
  return { draft, entries, paragraphs, withheld };
}

const numbered = ({ number, text }) => (number ? `${number}. ${text}` : text);

export const textOf = (paragraphs) => paragraphs.map(numbered).join('\n\n');

/** The paragraphs as the bank reads them. */
export const printedParagraphs = (dossier, context) =>
  letterOf(dossier, context).paragraphs.map((paragraph) => ({
    ...paragraph,
    text: forPrint(paragraph.text),
    lead: forPrint(paragraph.lead),
  }));
