import { useNavigation } from '@react-navigation/native';

import NotAddedBanner from '../../components/evidence/NotAddedBanner';
import { ROUTES } from '../../constants/routes';
import { useActions, useRead } from '../../context/WorkbenchContext';

/** The files that the last import into a case, or into the inbox, could not take. */
export default function FilesNotAdded({ folder }) {
  const navigation = useNavigation();
  const notAdded = useRead((read) => read.session().notAdded);
  const { dismissNotAdded } = useActions();
  if (notAdded?.folder !== folder) return null;

  function paste(entry) {
    dismissNotAdded(folder, entry);
    navigation.navigate(ROUTES.pasteText, entry.offer);
  }

  return (
    <NotAddedBanner refused={notAdded.refused} onPaste={paste} onDismiss={() => dismissNotAdded(folder)} />
  );
}
