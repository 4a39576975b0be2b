import NotAddedBanner from '../../components/evidence/NotAddedBanner';
import { useActions, useRead } from '../../context/WorkbenchContext';

/** The files that the last import into a case, or into the inbox, could not take. */
export default function FilesNotAdded({ folder }) {
  const notAdded = useRead((read) => read.session().notAdded);
  const { dismissNotAdded } = useActions();
  return notAdded?.folder === folder ? (
    <NotAddedBanner refused={notAdded.refused} onDismiss={() => dismissNotAdded(folder)} />
  ) : null;
}
