import { fullDay } from '../../utils/dates';
import { formatBytes, listOf, plural } from '../../utils/words';
import { deadlineOf } from '../cases/deadlines';
import { progressOf, ticksWithoutFile } from '../checklist/checklist';
import { findingsOf } from '../timeline/findings';
import { hasCardNumber } from './cardNumbers';
import { bytesAt } from './fit';

const NAMED_FILES = 3;

// `fix` says where a warning is mended: a pane, the editor, the statement, Settings or one file.
const itemWarning = (key, title, items) =>
  items.length
    ? { key, title, lines: items.map(({ label }) => label), fix: { to: 'checklist', itemId: items[0].id } }
    : [];

function cardWarnings({ contents }) {
  const places = [
    ['the business name', 'settings', [contents.businessName]],
    ['the case details', 'editor', contents.summary.map(({ value }) => value)],
    ['the statement', 'statement', [contents.statement]],
    ['the timeline', 'timeline', contents.timeline.map(({ description }) => description)],
    ['the checklist', 'checklist', contents.checklist.flatMap(({ label, reason }) => [label, reason])],
    ['a caption', 'evidence', contents.exhibits.map(({ caption }) => caption)],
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

/** What is over the limit and which files weigh most. */
function sizeWarnings({ contents, limit, levels, pageCount, byteSize, isOverPages, isOverBytes }, evidence) {
  function warning(key, title, advice, weightOf, describe) {
    const heaviest = [...contents.exhibits].sort((a, b) => weightOf(b) - weightOf(a)).slice(0, NAMED_FILES);
    const nameOf = (exhibit) =>
      `${evidence.find(({ id }) => id === exhibit.id).fileName} (${describe(exhibit)})`;
    const lines = heaviest.length
      ? [`${advice} The largest: ${listOf(heaviest.map(nameOf))}.`]
      : ['Shorten the statement or the timeline.'];
    return {
      key,
      title,
      lines,
      fix: heaviest.length ? { to: 'evidenceFile', evidenceId: heaviest[0].id } : { to: 'timeline' },
    };
  }
  const weight = (exhibit) => bytesAt(exhibit, levels.get(exhibit.id));
  return [
    isOverPages
      ? warning(
          'pages',
          `${pageCount} pages is over the limit of ${limit.pages} pages`,
          'Choose a page range, or leave out parts or whole files.',
          ({ tiles, pairings }) => tiles.length / (pairings.length ? 2 : 1),
          ({ tiles, isPdf }) => plural(tiles.length, isPdf ? 'page' : 'part'),
        )
      : [],
    isOverBytes
      ? warning(
          'bytes',
          `${formatBytes(byteSize)} is over the limit of ${formatBytes(limit.bytes)}`,
          'Images are already as small as stays legible, so leave something out.',
          weight,
          (exhibit) => formatBytes(weight(exhibit)),
        )
      : [],
  ].flat();
}

function statementWarning({ statement }, { contents }) {
  const hasMoved =
    contents.statement && statement?.exhibitIds.some((id, index) => contents.exhibits[index]?.id !== id);
  return hasMoved
    ? {
        key: 'letters',
        title: 'Exhibit letters have changed since you edited the statement',
        lines: ['Check the letters that it cites.'],
        fix: { to: 'statement' },
      }
    : [];
}

/** What to look at before generating. None of it blocks the packet. */
export function warningsOf({ dispute, items, events, evidence }, plan, today) {
  const { open, unavailable } = progressOf(items);
  const printedIds = plan.contents.exhibits.map(({ id }) => id);
  const conflicts = findingsOf(dispute, events, today).filter(({ conflict }) => conflict);
  return [
    cardWarnings(plan),
    deadlineOf(dispute, today)?.daysLeft < 0
      ? {
          key: 'overdue',
          title: 'This response is overdue',
          lines: [`It was due on ${fullDay(dispute.dueDate)}. Check that your processor still takes it.`],
          fix: { to: 'editor' },
        }
      : [],
    sizeWarnings(plan, evidence),
    itemWarning('open', 'Required items are still open', open),
    itemWarning('unavailable', 'Required items are marked not available', unavailable),
    itemWarning(
      'unproved',
      'Ticked, but no file in the packet shows it',
      ticksWithoutFile(items, printedIds),
    ),
    conflicts.length
      ? {
          key: 'dates',
          title: 'Some dates conflict',
          lines: conflicts.map(({ title }) => title),
          fix: { to: 'timeline' },
        }
      : [],
    statementWarning(dispute, plan),
    evidence
      .filter(({ id, prepared }) => printedIds.includes(id) && prepared.undrawnMarks > 0)
      .map(({ id, fileName, prepared }) => ({
        key: `marks-${id}`,
        title: `${plural(prepared.undrawnMarks, 'mark')} in ${fileName} will be dropped`,
        lines: [
          'Its pages are kept, but these notes, highlights or field values cannot be drawn. If they matter, attach a screenshot.',
        ],
        fix: { to: 'evidenceFile', evidenceId: id },
      })),
  ].flat();
}
