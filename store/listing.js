import { listingOf } from '../services/cases/listing';

/**
 * The listing is a copy of what the Cases list shows, read at start so that the list need not wait for a long
 * history. It is checked against the cases as soon as they are read, so nothing rests on its being right.
 */
export function refreshListing(records) {
  if (!records.hasAllCases()) return;
  const listing = listingOf(records.all('case'));
  if (JSON.stringify(listing) !== JSON.stringify(records.get('listing') ?? null))
    records.put([['listing', null, listing]]);
}
