import { useMemo } from 'react';

import { useRead, useSettings } from '../../context/WorkbenchContext';
import { privateWarnings, readingContextOf, reportOn } from '../../services/reading/report';

export const useReadings = () => useRead((read) => read.session().readings);

function useReadingContext(dossier) {
  const readings = useReadings();
  const settings = useSettings();
  return useMemo(() => readingContextOf(dossier, readings, settings), [dossier, readings, settings]);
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
