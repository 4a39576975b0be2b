import { useState } from 'react';

import { useExhibitPage, useExhibitPicture } from '../../hooks/useExhibit';
import { isChosen, leadOf, marksOn, partsOf, printedPagesOf } from '../../services/evidence/choices';
import { WHOLE } from '../../utils/boxes';

const isCutAlike = (prepared, file, page) =>
  prepared?.page === page &&
  prepared.rotation === file.rotation &&
  JSON.stringify(prepared.frame) === JSON.stringify(marksOn(file, page).crop ?? WHOLE);

/**
 * The page and part of a file that a screen is showing. Unless it is given a `start`, it shows the first that
 * prints, and goes back to that when the page in view is left out.
 */
export function usePlace(file, start) {
  const [place, setPlace] = useState({ page: start?.page, part: start?.part });
  const hasDropped = !start && place.wasChosen && !isChosen(file, place.page);
  if (hasDropped) setPlace({});
  const page = Math.min(place.page ?? printedPagesOf(file)[0] ?? 1, file.pageCount);
  const { value, previous } = useExhibitPage(file, page);
  // Leaving a part out does not move the cuts, so its box need not wait for the page to be drawn again.
  const prepared = value ?? (isCutAlike(previous, file, page) ? previous : undefined);
  const parts = prepared ? partsOf(file, prepared) : [];
  const part = place.part < parts.length ? place.part : leadOf(parts);
  const show = (number, index) => setPlace({ page: number, part: index, wasChosen: isChosen(file, number) });
  return {
    page,
    part,
    parts,
    prepared,
    picture: useExhibitPicture(file, page, part),
    showFirst: () => setPlace({}),
    showPage: show,
    showPart: (index) => show(page, index),
  };
}
