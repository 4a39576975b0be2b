import { countDetails } from '../../services/reading/report';
import { plural } from '../../utils/words';
import { useReport } from './useReadings';

/** Badges for a file's row. Their labels also belong in the row's spoken name. */
export function useFileFlags(file, dossier) {
  const { details, failedPages, cardCovers, offeredTracking, itemLackingTracking } = useReport(file, dossier);
  if (!file.included) return [];
  return [
    details.length > 0 && {
      label: plural(countDetails(details), 'private detail'),
      tone: 'caution',
      icon: 'visibility',
    },
    failedPages.length > 0 && { label: 'Could not be read', tone: 'caution' },
    cardCovers.length > 0 && { label: 'Card covered', tone: 'good', icon: 'credit-card' },
    offeredTracking && { label: 'Tracking number found', tone: 'note' },
    itemLackingTracking && { label: 'No tracking number seen', tone: 'note' },
  ].filter(Boolean);
}
