import { useNavigation } from '@react-navigation/native';

import AttachButtons from '../../components/evidence/AttachButtons';
import { ROUTES } from '../../constants/routes';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import FilesNotAdded from './FilesNotAdded';

/** The ways to add evidence to a case, or to one of its checklist items, and what they could not add. */
export default function AddFiles({ caseId, itemId }) {
  const navigation = useNavigation();
  const { pickEvidence } = useActions();
  const [attempt, isBusy] = useAttempt();

  async function add(way) {
    const pasting = way === 'text' ? { caseId, itemId } : await pickEvidence(caseId, way, itemId);
    if (pasting) navigation.navigate(ROUTES.pasteText, pasting);
  }

  return (
    <>
      <AttachButtons disabled={isBusy} onPick={(way) => attempt(() => add(way))} />
      <FilesNotAdded folder={caseId} />
    </>
  );
}
