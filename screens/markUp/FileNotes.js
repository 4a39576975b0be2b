import NoteRow from '../../components/markUp/NoteRow';
import { Copy, Panel, Stack } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { quotationsOf } from '../../services/marks/quotations';
import { boxesFor } from '../../services/reading/pageText';
import { factsToOutline, groupsOfDetails, nameFacts } from '../../services/reading/report';
import { CHECK_YOURSELF, namePages } from '../../services/reading/unread';
import { plural } from '../../utils/words';
import { useReport } from './useReadings';

function statusOf({ isReading, isAllRead, readCount, hasWriting, failedPages }) {
  if (isReading) return 'Reading it on this device…';
  if (failedPages.length || !readCount) return '';
  if (!isAllRead)
    return `Only ${plural(readCount, 'page')} read so far. The rest are read before a PDF is made.`;
  if (!hasWriting) return `No writing could be read in it. ${CHECK_YOURSELF}`;
  return 'Read on this device. Reading is for English and can miss things, so look it over too.';
}

/** What reading found in a file, each with the one tap that deals with it. */
export default function FileNotes({ dossier, file }) {
  const { addMarks, removeMarks, editCase, readPage } = useActions();
  const report = useReport(file, dossier);
  const { cardCovers, details, failedPages, offeredTracking, itemLackingTracking } = report;
  const { caseId, id } = file;
  const facts = factsToOutline(report.facts);
  const status = statusOf(report);

  const mark = (kind, finds) =>
    addMarks(
      caseId,
      id,
      finds.flatMap((find) => boxesFor(kind, find).map((box) => ({ page: find.page, kind, box }))),
    );

  const notes = [
    failedPages.length > 0 && {
      key: 'failed',
      icon: 'warning-amber',
      color: 'cautionInk',
      text: `${file.pageCount > 1 ? namePages(failedPages) : 'This file'} could not be read`,
      detail: CHECK_YOURSELF,
      action: { label: 'Try again', onPress: () => failedPages.forEach((page) => readPage(file, page)) },
    },
    cardCovers.length > 0 && {
      key: 'covered',
      icon: 'credit-card',
      color: 'goodInk',
      text: cardCovers.length > 1 ? 'Card numbers are covered' : 'A card number is covered',
      detail: 'All but the last four digits.',
      action: {
        label: 'Uncover',
        onPress: () =>
          removeMarks(
            caseId,
            id,
            cardCovers.map((cover) => cover.id),
          ),
      },
    },
    ...groupsOfDetails(details).map(({ kind, found, name, texts }) => ({
      key: kind,
      icon: 'visibility',
      color: 'cautionInk',
      text: name,
      detail: `${kind === 'email' ? 'Someone else’s? ' : ''}${texts.join(', ')}`,
      action: { label: 'Cover', name: `Cover ${name}`, onPress: () => mark('cover', found) },
      otherwise: kind === 'email' &&
        texts.length === 1 &&
        !dossier.dispute.customerEmail && {
          label: 'It is the customer’s',
          icon: 'check',
          onPress: () => editCase(caseId, { customerEmail: texts[0] }),
        },
    })),
    offeredTracking && {
      key: 'tracking',
      icon: 'local-shipping',
      text: 'Is this the order’s tracking number?',
      detail: offeredTracking.code,
      action: {
        label: 'Add to case',
        onPress: () =>
          editCase(caseId, {
            trackingNumber: offeredTracking.code,
            carrier: dossier.dispute.carrier || offeredTracking.carrier,
          }),
      },
    },
    itemLackingTracking && {
      key: 'lacking',
      icon: 'info-outline',
      text: 'The tracking number does not seem to be on it',
      detail: `“${itemLackingTracking.label}” should show ${dossier.dispute.trackingNumber}. If you can see it, ignore this.`,
    },
    facts.length > 0 && {
      key: 'facts',
      icon: 'search',
      text: `Shows ${nameFacts(facts)}`,
      action: { label: 'Outline', name: 'Outline what was found', onPress: () => mark('outline', facts) },
    },
    ...quotationsOf(file).map(({ id: key, text }) => ({
      key,
      icon: 'format-quote',
      text: 'Quoted in the letter',
      detail: `“${text}”`,
    })),
  ].filter(Boolean);

  if (!notes.length && !status) return null;
  return (
    <Stack gap="xs">
      {notes.length > 0 && (
        <Panel rows>
          {notes.map(({ key, ...note }) => (
            <NoteRow key={key} {...note} />
          ))}
        </Panel>
      )}
      {Boolean(status) && (
        <Copy testID="reading-status" variant="caption" color="inkSoft">
          {status}
        </Copy>
      )}
    </Stack>
  );
}
