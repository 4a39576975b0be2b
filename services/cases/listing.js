import { LISTED_FIELDS } from '../../records/listedCase';
import { ascending } from '../../utils/lists';
import { isActive } from './status';

// The listing is one stored value, which Android must be able to read back.
const MOST_CHARACTERS = 500_000;

const rowOf = (dispute) => Object.fromEntries(LISTED_FIELDS.map((name) => [name, dispute[name]]));

/** The active cases in brief, or null when the list has to wait for the cases themselves. */
export function listingOf(cases) {
  const rows = cases.filter(isActive).map(rowOf);
  if (!cases.length || JSON.stringify(rows).length > MOST_CHARACTERS) return null;
  return rows.sort((a, b) => ascending(a.id, b.id));
}

/** Either case may be missing: one that is new, or deleted. */
export const changesListing = (before, after) =>
  LISTED_FIELDS.some((name) => before?.[name] !== after?.[name]);
