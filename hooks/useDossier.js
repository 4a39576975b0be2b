import { useEffect } from 'react';

import { useActions, useRead } from '../context/WorkbenchContext';

/** A case with its records, loaded on first use. Undefined while loading and after deletion. */
export function useDossier(caseId) {
  const { loadCase } = useActions();
  useEffect(() => {
    if (caseId) loadCase(caseId);
  }, [caseId, loadCase]);
  return useRead((read) => (caseId ? read.dossier(caseId) : undefined));
}
