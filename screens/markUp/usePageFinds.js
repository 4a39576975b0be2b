import { useEffect, useMemo } from 'react';

import { useActions, useSettings } from '../../context/WorkbenchContext';
import { findsOn } from '../../services/reading/finds';
import { linesOf, pageTextOf } from '../../services/reading/pageText';
import { readingPath } from '../../services/reading/paths';
import { useReadings } from './useReadings';

const NOTHING = { details: [], facts: [] };

/** Reads one page and gives its lines and finds. `reading` is undefined until then, and null if it failed. */
export function usePageFinds(file, page, dossier) {
  const { readPage } = useActions();
  const { businessName } = useSettings();
  const reading = useReadings()[readingPath(file, page)];
  useEffect(() => {
    if (reading === undefined) readPage(file, page);
  }, [readPage, reading, file, page]);

  const pageText = reading && pageTextOf(reading);
  const lines = useMemo(() => (pageText ? linesOf(pageText) : []), [pageText]);
  const finds = useMemo(
    () => (reading ? findsOn({ ...file, chosenPages: null }, page, reading, dossier, businessName) : NOTHING),
    [file, page, reading, dossier, businessName],
  );
  return { ...finds, reading, pageText, lines };
}
