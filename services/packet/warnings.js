import { fullDay } from '../../utils/dates';
import { READABLE_POINTS } from '../../utils/printing';
import { groupBy } from '../../utils/lists';
import { deadlineOf } from '../cases/deadlines';
import { progressOf, ticksWithoutFile } from '../checklist/checklist';
import { remarkTexts } from '../evidence/remarks';
import { letterWarnings } from '../letter/warnings';
import { unreadNotes } from '../reading/unread';
import { findingsOf } from '../timeline/findings';
import { cellsOf, SMALLEST_POINTS, textSizeOf } from './sheets';

// `fix` says where a warning is mended: a pane, the editor, the statement, Settings or one file.
const itemWarning = (key, title, items) =>
  items.length
    ? { key, title, lines: items.map(({ label }) => label), fix: { to: 'checklist', itemId: items[0].id } }
    : [];

const exhibitWarning = (kind, { id, letter }, title, lines) =>
  lines.length ? { key: `${kind}-${letter}`, title, lines, fix: { to: 'evidenceFile', evidenceId: id } } : [];

/** Text that would not survive a fax, even across the whole sheet. */
function smallTextWarnings({ sheets }) {
  const cells = sheets.flatMap(cellsOf).filter((cell) => textSizeOf(cell) < SMALLEST_POINTS - 0.05);
  return [...groupBy(cells, ({ exhibit }) => exhibit)].flatMap(([exhibit, small]) => {
    const size = Math.floor(10 * Math.min(...small.map(textSizeOf))) / 10;
    return exhibitWarning('small', exhibit, `Exhibit ${exhibit.letter}’s text prints at ${size} pt`, [
      `A bank’s fax needs ${READABLE_POINTS} pt. Crop it to what matters with Mark up, or use Paste text.`,
    ]);
  });
}

function drawingWarnings({ exhibits }) {
  return exhibits
    .flatMap((exhibit) => [
      exhibitWarning(
        'undrawn',
        exhibit,
        `Not all of Exhibit ${exhibit.letter} prints`,
        remarkTexts(exhibit.remarks),
      ),
      exhibitWarning(
        'blank',
        exhibit,
        `Exhibit ${exhibit.letter} is blank`,
        exhibit.tiles.every(({ isBlank }) => isBlank) ? ['Leave it out, or add the right file.'] : [],
      ),
    ])
    .flat();
}

function readingWarnings(dossier, { exhibits }) {
  const notes = unreadNotes(dossier);
  return exhibits.flatMap((exhibit) =>
    exhibitWarning(
      'unread',
      exhibit,
      `Check Exhibit ${exhibit.letter} yourself`,
      notes.filter(({ evidenceId }) => evidenceId === exhibit.id).map(({ text }) => text),
    ),
  );
}

/** What to look at before generating. None of it blocks the packet. `forecast` is null until the pages are drawn. */
export function warningsOf(dossier, plan, forecast, now) {
  const { dispute, items, events } = dossier;
  const today = now.slice(0, 10);
  const { open, unavailable } = progressOf(items);
  const printedIds = plan.exhibits.map(({ id }) => id);
  const conflicts = findingsOf(dispute, events, today).filter(({ conflict }) => conflict);
  return [
    letterWarnings(dossier, plan.contents, today),
    deadlineOf(dispute, now)?.isOverdue
      ? {
          key: 'overdue',
          title: 'This response is overdue',
          lines: [`It was due on ${fullDay(dispute.dueDate)}. Check that your processor still takes it.`],
          fix: { to: 'editor' },
        }
      : [],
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
    readingWarnings(dossier, plan),
    forecast ? [...drawingWarnings(forecast), ...smallTextWarnings(forecast)] : [],
  ].flat();
}
