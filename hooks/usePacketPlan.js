import { useMemo } from 'react';

import { useSettings, useStore, useToday } from '../context/WorkbenchContext';
import { planPacket } from '../services/packet/plan';

export function usePacketPlan(dossier) {
  const { businessName } = useSettings();
  const today = useToday();
  const { region } = useStore().read.locale;
  return useMemo(
    () => planPacket(dossier, { businessName, region, today }),
    [dossier, businessName, region, today],
  );
}
