import { useMemo } from 'react';

import { useSettings, useToday } from '../context/WorkbenchContext';
import { letterOf } from '../services/letter/letter';

/** A case's statement as it stands. */
export function useLetter(dossier) {
  const { businessName } = useSettings();
  const today = useToday();
  return useMemo(() => letterOf(dossier, { businessName, today }), [dossier, businessName, today]);
}
