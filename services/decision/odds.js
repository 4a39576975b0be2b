import { sum, without } from '../../utils/lists';
import { awaitsResponse } from '../cases/status';
import { itemsOfKeys } from '../checklist/checklist';
import { ALL_DEFENCES } from '../checklist/guidance';
import ODDS from './odds.json';
import { groundsOf } from './route';
import { sharesOf } from './shares';
import { weigh } from './weighing';

const DECIDED_AGAINST = 5;
const UNCONTESTABLE = ['monitoring', 'chip', 'bank_debit'];
const FULL_REFUND = ALL_DEFENCES.find(({ key }) => key === 'refunded');

export const isUncontestable = (dispute) => UNCONTESTABLE.includes(groundsOf(dispute).route);

export const startingGuess = (reason) => ({
  winProbability: ODDS[reason].start,
  estHours: ODDS[reason].hours,
});

/** The least odds that a rule gives by itself: more once its proof is ticked, none if there is no proof. */
function floorOf({ odds, requires = [] }, items) {
  const states = itemsOfKeys(items, requires).map(({ state }) => state);
  if (!odds || states.includes('unavailable')) return 0;
  return states.length && !states.includes('open') ? odds.proved : odds.stated;
}

/** One network's rule sets a floor only when the card is known to be that network's. */
function strongestRule({ dispute, items }, { standing, findings }) {
  const { network } = groundsOf(dispute);
  return [...standing, ...findings]
    .filter((rule) => !rule.network || rule.network === network)
    .map((rule) => ({ rule, percent: floorOf(rule, items) }))
    .reduce((best, next) => (next.percent > best.percent ? next : best), { percent: 0 });
}

function onTheMerits(dossier, weighed) {
  const { dispute } = dossier;
  const { start, low, high } = ODDS[dispute.reasonCategory];
  const floor = strongestRule(dossier, weighed);
  if (groundsOf(dispute).route === 'bank_debit') return { percent: 0 };
  if (isUncontestable(dispute)) return floor;
  if (weighed.against.length)
    return { percent: weighed.against.some(({ isConceded }) => isConceded) ? 0 : DECIDED_AGAINST };
  const percent = Math.min(high, Math.max(low, start + sum(weighed.weights, ({ points }) => points)));
  return floor.percent > percent ? floor : { percent };
}

/**
 * The app's estimate, with all that was weighed and the `rule` that carries it, if one does. A part that is
 * refunded or given up has odds of its own, so the figure is the share of the amount expected back.
 */
export function oddsOf(dossier, today) {
  const { dispute, items } = dossier;
  const weighed = weigh(dossier, today);
  const { percent: merits, rule } = onTheMerits(dossier, weighed);
  const { refunded, argued, isPartial } = sharesOf(dispute);
  const refundOdds = groundsOf(dispute).route === 'bank_debit' ? 0 : floorOf(FULL_REFUND, items);
  const rest = weighed.isOutranked ? dispute.amountMinor - refunded : argued;
  const percent = Math.round((refunded * Math.max(refundOdds, merits) + rest * merits) / dispute.amountMinor);
  const countsRefund = refunded > 0 && refundOdds > merits;
  return { ...weighed, percent, rule, countsRefund, isPartial: isPartial && !weighed.isOutranked };
}

export const hasOwnOdds = ({ setByMerchant }) => setByMerchant.includes('winProbability');

export const withoutOwnOdds = (dispute) => ({
  ...dispute,
  setByMerchant: without(dispute.setByMerchant, 'winProbability'),
});

/** The case with the app's odds, unless the merchant set their own or there is nothing left to decide. */
export function withFollowedOdds(dossier, today) {
  const { dispute } = dossier;
  if (hasOwnOdds(dispute) || !awaitsResponse(dispute)) return dispute;
  const { percent } = oddsOf(dossier, today);
  return percent === dispute.winProbability ? dispute : { ...dispute, winProbability: percent };
}
