import { factsOf } from '../facts';
import { BILLING } from './billing';
import { CONFLICTS } from './conflicts';
import { FULFILMENT } from './fulfilment';
import { NETWORK_RULES } from './networkRules';

export const RULES = [...CONFLICTS, ...FULFILMENT, ...BILLING, ...NETWORK_RULES];

/** What the entered dates say about the case: conflicts and decisive facts first. */
export function findingsOf(dispute, events, today) {
  const facts = factsOf(dispute, events, today);
  const isUrgent = ({ conflict, decisive }) => Number(Boolean(conflict || decisive));
  return RULES.filter(
    ({ reasons, holds }) => (!reasons || reasons.includes(dispute.reasonCategory)) && holds(facts),
  )
    .map(({ reasons, holds, detail, ...finding }) => ({
      ...finding,
      detail: typeof detail === 'function' ? detail(facts) : detail,
    }))
    .sort((a, b) => isUrgent(b) - isUrgent(a));
}
