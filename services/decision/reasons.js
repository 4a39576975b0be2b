import { formatMoney } from '../../utils/money';
import { listOf } from '../../utils/words';
import { isUncontestable } from './odds';
import { groundsOf } from './route';
import { sharesOf } from './shares';

const MOST_NAMED = 3;

export const capitalized = (text) => text[0].toUpperCase() + text.slice(1);

function side(lead, weights) {
  const causes = [...weights]
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points))
    .map(({ because }) => because);
  const more = causes.length - MOST_NAMED;
  const named = more > 1 ? [...causes.slice(0, MOST_NAMED), `${more} more`] : causes;
  return named.length > 0 && `${lead}: ${listOf(named)}.`;
}

function onTheMerits(dispute, { rule, against, weights }) {
  if (rule) return [`This outweighs the rest: “${rule.label ?? rule.title}”.`];
  if (isUncontestable(dispute)) return ['This kind of dispute takes no evidence.'];
  if (against.length) return [side('This decides it', against)];
  return [
    side(
      'For you',
      weights.filter(({ points }) => points > 0),
    ),
    side(
      'Against you',
      weights.filter(({ points }) => points < 0),
    ),
  ];
}

/** Why the app's odds are what they are, in a line or two. Empty while nothing is known. */
export function reasonsFor(dispute, odds, signs) {
  const { refunded, argued } = sharesOf(dispute);
  const money = (minor) => formatMoney(minor, dispute.currency, signs);
  const needsNetwork =
    !groundsOf(dispute).network && !odds.rule && odds.standing.some((rule) => rule.network && rule.odds);
  const part = dispute.suppliedMinor
    ? `Only ${money(argued)} can be won on the facts.`
    : 'Only a part can be won. Half is assumed until you enter its value.';
  return [
    ...onTheMerits(dispute, odds),
    needsNetwork && 'Enter the reason code in Edit case: on a Visa card your defence counts for much more.',
    odds.isPartial && part,
    odds.countsRefund && `The ${money(refunded)} that you refunded should come back.`,
  ].filter(Boolean);
}
