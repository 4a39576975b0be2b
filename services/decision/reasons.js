import { formatMoney } from '../../utils/money';
import { listOf, plural } from '../../utils/words';
import { isUncontestable } from './odds';
import { groundsOf } from './route';
import { sharesOf } from './shares';

// Two lines of the verdict's card, which keeps its height so that no question moves under the thumb.
const BRIEF_LENGTH = 96;

export const capitalized = (text) => text[0].toUpperCase() + text.slice(1);

function side(lead, weights, most) {
  const causes = [...weights]
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points))
    .map(({ because }) => because);
  const named =
    causes.length > most ? [...causes.slice(0, most), plural(causes.length - most, 'other point')] : causes;
  return named.length > 0 && `${lead}: ${listOf(named)}.`;
}

function onTheMerits(dispute, { rule, against, weights }, most) {
  if (rule) return [`This outweighs the rest: “${rule.label ?? rule.title}”.`];
  if (isUncontestable(dispute)) return ['This kind of dispute takes no evidence.'];
  if (against.length) return [side('This decides it', against, most)];
  const helping = weights.filter(({ points }) => points > 0);
  const hurting = weights.filter(({ points }) => points < 0);
  return [side('For you', helping, most), side('Against you', hurting, most)];
}

/** Why the app's odds are what they are, naming at `most` so many causes a side. Empty while nothing is known. */
export function reasonsFor(dispute, odds, signs, most = 5) {
  const { refunded, argued } = sharesOf(dispute);
  const money = (minor) => formatMoney(minor, dispute.currency, signs);
  const needsNetwork =
    !groundsOf(dispute).network && !odds.rule && odds.standing.some((rule) => rule.network && rule.odds);
  const part = dispute.suppliedMinor
    ? `Only ${money(argued)} can be won on the facts.`
    : 'Only a part can be won. Half is assumed until you enter its value.';
  return [
    ...onTheMerits(dispute, odds, most),
    needsNetwork && 'Enter the reason code in Edit case: on a Visa card your defence counts for much more.',
    odds.isPartial && part,
    odds.countsRefund && `The ${money(refunded)} that you refunded should come back.`,
  ].filter(Boolean);
}

/** The fullest telling of the reasons that is short enough for the card. */
export function briefReasons(dispute, odds, signs) {
  const tellings = [3, 2, 1].map((most) => reasonsFor(dispute, odds, signs, most));
  const fitting = tellings.find((lines) => lines.join(' ').length <= BRIEF_LENGTH);
  return (fitting ?? onTheMerits(dispute, odds, 1).filter(Boolean)).join(' ');
}
