import { useState } from 'react';

import { useExhibitPage, useExhibitPicture } from '../../hooks/useExhibit';
import { marksOn, partsOf, printedPagesOf } from '../../services/evidence/choices';
import { WHOLE } from '../../utils/boxes';

const isCutAlike = (prepared, file, page) =>
  prepared?.page === page &&
  prepared.rotation === file.rotation &&
  JSON.stringify(prepared.frame) === JSON.stringify(marksOn(file, page).crop ?? WHOLE);

/** The page and part of a file that a screen is showing. It starts at the first that prints. */
export function usePlace(file, start = {}) {
  const [place, setPlace] = useState({ page: start.page ?? printedPagesOf(file)[0] ?? 1, part: start.part });
  const page = Math.min(place.page, file.pageCount);
  const { value, previous } = useExhibitPage(file, page);
  // Leaving a part out does not move the cuts, so its box need not wait for the page to be drawn again.
  const prepared = value ?? (isCutAlike(previous, file, page) ? previous : undefined);
  const parts = prepared ? partsOf(file, prepared) : [];
  const firstPrinted = Math.max(
    0,
    parts.findIndex(({ prints }) => prints !== 'none'),
  );
  const part = place.part < parts.length ? place.part : firstPrinted;
  return {
    page,
    part,
    parts,
    prepared,
    picture: useExhibitPicture(file, page, part),
    showPage: (number) => setPlace({ page: number }),
    showPart: (index) => setPlace({ page, part: index }),
  };
}
