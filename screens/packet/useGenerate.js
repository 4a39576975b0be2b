import { useDialog } from '../../components/ui';
import { useStore } from '../../context/WorkbenchContext';
import { isInPacket } from '../../services/evidence/ordering';
import { privateWarnings } from '../../services/reading/report';
import { pagesToCheck } from '../../services/reading/unread';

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
    if (
      !read
        .dossier(caseId)
        .evidence.filter(isInPacket)
        .some((file) => pagesToCheck(file).length)
    )
      return [];
    await actions.readForPacket(caseId);
    const context = {
      dossier: read.dossier(caseId),
      readings: read.session().readings,
      businessName: read.settings().businessName,
    };
    return privateWarnings(context).map(({ title }) => title);
  }

  return async function generate(titles) {
    actions.checkPacketAllowed(caseId);
    if (!(await isAccepted(titles))) return;
    const unseen = (await foundByReading()).filter((title) => !titles.includes(title));
    if (await isAccepted(unseen)) await actions.generatePacket(caseId);
  };
}
