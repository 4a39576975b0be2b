import { fullDay } from '../../utils/dates';
import { READABLE_POINTS } from '../../utils/printing';
import { deadlineOf } from '../cases/deadlines';
import { progressOf, ticksWithoutFile } from '../checklist/checklist';
import { remarkTexts } from '../evidence/remarks';
import { letterWarnings } from '../letter/warnings';
import { unreadNotes } from '../reading/unread';
import { findingsOf } from '../timeline/findings';
import { namesOf } from './exhibits';
import { cellsOf, SMALLEST_POINTS, textSizeOf } from './sheets';

// `fix` says where a warning is mended: a pane, the editor, the statement, Settings or one file.
const itemWarning = (key, title, items) =>
  items.length
    ? {
        key,
        title,
        lines: [items.map(({ label }) => label).join(' · ')],
        fix: { to: 'checklist', itemId: items[0].id },
      }
    : [];

const exhibitWarning = (kind, { id, letter }, title, lines) =>
  lines.length ? { key: `${kind}-${letter}`, title, lines, fix: { to: 'evidenceFile', evidenceId: id } } : [];

// Below this, a fax loses most numbers.
const SHAKY_POINTS = 8;

const isUnder = (points) => (cell) => textSizeOf(cell) < points - 0.05;

const smallestIn = (cells) => `${Math.floor(10 * Math.min(...cells.map(textSizeOf)) + 0.5) / 10} pt`;

/** Text that would not survive a fax: small even across the sheet, or made small to meet the page limit. */
function smallTextWarnings({ sheets }, { limit }) {
  const cells = sheets.flatMap(cellsOf);
  const tiny = cells.filter(isUnder(SMALLEST_POINTS));
  const named = [...new Set(tiny.map(({ exhibit }) => exhibit))];
  const squeezed = cells.filter(
    (cell) => isUnder(SHAKY_POINTS)(cell) && cell.tile.textSize >= READABLE_POINTS,
  );
  const needed = `A bank’s fax needs ${READABLE_POINTS} pt.`;
  const [where, wayOut] = tiny.some(({ tile }) => tile.isBody)
    ? ['in', 'Crop it to what matters with Mark up, or use Paste text.']
    : ['at the top or foot of', 'Untick that part, or crop it with Mark up if it matters.'];
  return [
    tiny.length > 0 && {
      key: 'small',
      title: `Text ${where} ${namesOf(named)} prints as small as ${smallestIn(tiny)}`,
      lines: [`${needed} ${wayOut}`],
      fix: { to: 'evidenceFile', evidenceId: named[0].id },
    },
    squeezed.length > 0 && {
      key: 'squeezed',
      title: `To fit ${limit.pages} pages, some text prints at ${smallestIn(squeezed)}`,
      lines: [`${needed} Leave something out, and the rest grows.`],
      fix: { to: 'evidence' },
    },
  ].filter(Boolean);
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
    dispute.isDisputeDateAssumed
      ? {
          key: 'assumed',
          title: 'The dispute date is not confirmed',
          lines: ['The notice gave none, so the letter leaves it out. Copy it from your processor’s site.'],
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
    forecast ? [...drawingWarnings(forecast), ...smallTextWarnings(forecast, plan)] : [],
  ].flat();
}
