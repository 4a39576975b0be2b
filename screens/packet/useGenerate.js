import { useDialog } from '../../components/ui';
import { useStore } from '../../context/WorkbenchContext';
import { privateWarnings, readingContextOf } from '../../services/reading/report';
import { hasPagesToCheck } from '../../services/reading/unread';

/** Generates once the merchant has seen `titles`, and whatever pages that were still being read turn out to hold. */
export function useGenerate(caseId) {
  const { read, actions } = useStore();
  const dialog = useDialog();

  const isAccepted = (titles) =>
    !titles.length ||
    dialog.confirm('Generate anyway', {
      title: 'Generate with these warnings?',
      message: titles.map((title) => `• ${title}`),
    });

  async function foundByReading() {
    if (!hasPagesToCheck(read.dossier(caseId).evidence)) return [];
    await actions.readForPacket(caseId);
    return privateWarnings(
      readingContextOf(read.dossier(caseId), read.session().readings, read.settings()),
    ).map(({ title }) => title);
  }

  return async function generate(titles) {
    actions.checkPacketAllowed(caseId);
    if (!(await isAccepted(titles))) return;
    const unseen = (await foundByReading()).filter((title) => !titles.includes(title));
    if (await isAccepted(unseen)) await actions.generatePacket(caseId);
  };
}
