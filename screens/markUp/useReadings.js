import { useMemo } from 'react';

import { useRead, useSettings } from '../../context/WorkbenchContext';
import { reportOn } from '../../services/reading/report';

export const useReadings = () => useRead((read) => read.session().readings);

/** What reading has found in a file so far. */
export function useReport(file, dossier) {
  const readings = useReadings();
  const { businessName } = useSettings();
  return useMemo(
    () => reportOn(file, { dossier, readings, businessName }),
    [file, dossier, readings, businessName],
  );
}
