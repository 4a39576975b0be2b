import { INBOX } from '../services/evidence/paths';
import { without } from '../utils/lists';

/** The list of files that the last import could not take. */
export function createNotAddedActions({ records, read, setSession }) {
  const forgetUnfinished = () => records.put([['unfinishedImport', null, null]]);

  return {
    /** Call once at start. It is told at every start until the merchant has seen it. */
    reportUnfinishedImport() {
      const unfinished = records.get('unfinishedImport');
      if (!unfinished) return;
      if (unfinished.folder === INBOX || records.get('case', unfinished.folder))
        setSession({ notAdded: unfinished });
      else forgetUnfinished();
    },

    /** Dismisses one entry, or all of a folder's. */
    dismissNotAdded(folder, entry) {
      const { notAdded } = read.session();
      if (notAdded?.folder !== folder) return;
      const refused = entry ? without(notAdded.refused, entry) : [];
      setSession({ notAdded: refused.length ? { folder, refused } : null });
      if (notAdded === records.get('unfinishedImport')) forgetUnfinished();
    },
  };
}
