import { isAnyIn } from '../../checklist/checklist';
import { chosenAcceptSituations, chosenDefences } from '../../checklist/guidance';
import { routeOf } from '../../decision/route';
import { fitsCase } from '../events';
import { factsOf } from '../facts';
import { BILLING } from './billing';
import { CONFLICTS } from './conflicts';
import { FULFILMENT } from './fulfilment';
import { NETWORK_RULES } from './networkRules';

export const RULES = [...CONFLICTS, ...FULFILMENT, ...BILLING, ...NETWORK_RULES];

/** What the dates say, beside what the merchant has chosen and ticked: conflicts and decisive facts first. */
export function findingsOf(dispute, events, today, items = []) {
  const defences = chosenDefences(dispute);
  const facts = {
    ...factsOf(dispute, events.filter(fitsCase(dispute)), today),
    argues: (...keys) => defences.some(({ key }) => keys.includes(key)),
    concedes: (...keys) => chosenAcceptSituations(dispute).some(({ key }) => keys.includes(key)),
    has: (...templateKeys) => isAnyIn('done', items, templateKeys),
  };
  const reason = routeOf(dispute) === 'ordinary' && dispute.reasonCategory;
  const isUrgent = ({ conflict, decisive }) => Number(Boolean(conflict || decisive));
  return RULES.filter(({ reasons, holds }) => (!reasons || reasons.includes(reason)) && holds(facts))
    .map(({ reasons, holds, detail, ...finding }) => ({
      ...finding,
      detail: typeof detail === 'function' ? detail(facts) : detail,
    }))
    .sort((a, b) => isUrgent(b) - isUrgent(a));
}
