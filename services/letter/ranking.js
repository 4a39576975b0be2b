import { guidanceFor } from '../checklist/guidance';
import { contestedMinor } from '../decision/shares';

export const FEWEST_POINTS = 3;
export const MOST_POINTS = 5;

/** The points that the case raises and nothing contradicts or covers, strongest first, and those held back. */
export function standingPoints(raised, conflicts) {
  const heldKeys = conflicts.flatMap(({ points }) => points);
  const free = raised.filter(({ key }) => !heldKeys.includes(key));
  // A held claim of a part delivery still keeps the letter from saying that all was delivered.
  const covering = raised.filter((point) => free.includes(point) || point.isPartial).map(({ key }) => key);
  return {
    standing: free.filter(({ unless }) => !unless.some((key) => covering.includes(key))),
    held: raised.filter((point) => !free.includes(point)),
  };
}

/** How much of the sum the points answer for: `share` is 0 where it is a part that has not been given. */
export function stakeOf(dispute, standing) {
  const argued = standing.filter(({ answer }) => answer);
  const has = (key) => standing.some((point) => point.key === key);
  const refunded = has('part_refunded') ? dispute.refundedMinor : 0;
  if (standing.some(({ isPartial }) => isPartial) && !has('refunded') && !has('withdrawn'))
    return { flag: 'isPartial', share: dispute.suppliedMinor && contestedMinor(dispute) };
  if (has('part_refunded') && (argued.length === 1 || contestedMinor(dispute) === refunded))
    return { flag: 'isRefundOnly', share: refunded };
  return { flag: 'isWhole', share: 0 };
}

/**
 * The best five, keeping every defence that the merchant chose and every strong item before any other.
 * A point with an exhibit behind it goes before one without, unless that one sets the sum that is asked for.
 */
export function rankedPoints(standing, writer) {
  const weighed = standing.map((point) => {
    const own = writer.itemsOf(point.items);
    const owners = writer.filesOf(own).length ? own : [...own, ...writer.itemsOf(point.otherwise)];
    const isStrong = own.some((item) => guidanceFor(item).strong);
    const isProved = writer.filesOf(owners).length > 0 || point.hasCitedDate || writer.hasWords(owners);
    return {
      ...point,
      owners,
      leads: isProved || Boolean(point.isPartial || point.settles),
      isKept: Boolean(point.defence) || isStrong || writer.hasWords(owners),
    };
  });
  const ordered = [...weighed.filter(({ leads }) => leads), ...weighed.filter(({ leads }) => !leads)];
  const room = Math.max(0, MOST_POINTS - ordered.filter(({ isKept }) => isKept).length);
  const admitted = ordered.filter(({ isKept }) => !isKept).slice(0, room);
  return ordered.filter((point) => point.isKept || admitted.includes(point));
}
