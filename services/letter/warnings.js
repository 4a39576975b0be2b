import { hasCardNumber } from '../packet/cardNumbers';
import { citesMissingFile } from './captionLetters';
import { exhibitIdsOf, REMOVED } from './citations';
import { conflictsOf } from './conflicts';
import { letterOf } from './letter';

function cardWarnings({ businessName, summary, letter, timeline, checklist, exhibits }) {
  const places = [
    ['the business name', 'settings', [businessName]],
    ['the case details', 'editor', summary.map(({ value }) => value)],
    ['the statement', 'statement', letter.filter(({ role }) => role !== 'sender').map(({ text }) => text)],
    ['the timeline', 'timeline', timeline.map(({ description }) => description)],
    ['the checklist', 'checklist', checklist.flatMap(({ label, reason }) => [label, reason])],
    ['what an exhibit shows', 'evidence', exhibits.map(({ caption }) => caption)],
  ];
  return places
    .filter(([, , texts]) => texts.some(hasCardNumber))
    .map(([place, to]) => ({
      key: `card-${to}`,
      title: `There seems to be a full card number in ${place}`,
      lines: ['Processors refuse files that hold one. Keep only the last 4 digits.'],
      fix: { to },
    }));
}

/** What the merchant should know about their own edits. */
export function editNotes({ paragraphs, withheld }) {
  return [
    paragraphs.some(({ text }) => text.includes(REMOVED)) && {
      key: 'removed',
      title: 'The statement cites a file that is not in the packet',
      lines: [`Look for ${REMOVED}, then reword it or put the file back.`],
    },
    paragraphs.some(({ redrafted }) => redrafted) && {
      key: 'redrafted',
      title: 'The case has changed since you edited a paragraph',
      lines: ['Check that your wording is still true.'],
    },
    withheld.length > 0 && {
      key: 'withheld',
      title: 'Your wording is left out, because the case no longer makes that point',
      lines: withheld.map((text) => `“${text}”`),
    },
  ].filter(Boolean);
}

/** What to look at in the front pages before generating. */
export function letterWarnings(dossier, contents, today) {
  const conflicts = conflictsOf(dossier, today);
  const exhibitIds = exhibitIdsOf(dossier.evidence);
  const naming = contents.exhibits.find(({ caption }) => citesMissingFile(caption, exhibitIds));
  const notes = contents.letter.length
    ? editNotes(letterOf(dossier, { businessName: contents.businessName, today }))
    : [];
  return [
    ...cardWarnings(contents),
    ...conflicts.map(({ key, title, detail }) => ({
      key: `conflict-${key}`,
      title,
      lines: [detail],
      fix: { to: 'timeline' },
    })),
    ...notes.map((note) => ({ ...note, fix: { to: 'statement' } })),
    ...(naming
      ? [
          {
            key: 'caption-letter',
            title: `Exhibit ${naming.letter}’s line cites a file that is not in the packet`,
            lines: ['Reword What it shows, or put the file back.'],
            fix: { to: 'evidenceFile', evidenceId: naming.id },
          },
        ]
      : []),
  ];
}
