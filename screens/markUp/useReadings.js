import { useMemo } from 'react';

import { useRead, useSettings } from '../../context/WorkbenchContext';
import { privateWarnings, reportOn } from '../../services/reading/report';

export const useReadings = () => useRead((read) => read.session().readings);

function useReadingContext(dossier) {
  const readings = useReadings();
  const { businessName } = useSettings();
  return useMemo(() => ({ dossier, readings, businessName }), [dossier, readings, businessName]);
}

/** What reading has found in a file so far. */
export function useReport(file, dossier) {
  const context = useReadingContext(dossier);
  return useMemo(() => reportOn(file, context), [file, context]);
}

export function usePrivateWarnings(dossier) {
  const context = useReadingContext(dossier);
  return useMemo(() => privateWarnings(context), [context]);
}
