import Refusals from '../../components/evidence/Refusals';
import { useActions, useRead } from '../../context/WorkbenchContext';

/** The files that the last import into a case, or into the inbox, could not take. */
export default function RefusedFiles({ folder }) {
  const refusals = useRead((read) => read.session().refusals);
  const { dismissRefusals } = useActions();
  return refusals?.folder === folder ? (
    <Refusals refused={refusals.refused} onDismiss={() => dismissRefusals(folder)} />
  ) : null;
}
