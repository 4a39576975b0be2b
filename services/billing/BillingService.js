import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { STORE_UNAVAILABLE } from '../../locales/en';
import { Problem } from '../../utils/problem';
import { hasPro } from './limits';

const PLANS = [
  { productId: 'pro_monthly', name: 'Monthly', price: '$4.99', period: 'month', months: 1, trialDays: 0 },
  { productId: 'pro_annual', name: 'Annual', price: '$39.99', period: 'year', months: 12, trialDays: 7 },
];

export const storeUnavailable = () => new Problem(STORE_UNAVAILABLE, 'unavailable');

/**
 * The local billing service: every purchase is a sandbox purchase that charges nothing.
 * A store-backed one keeps these four calls, and rejects a cancelled purchase with the code 'cancelled'.
 */
export function createBillingService({ cache, isOnline, clock }) {
  async function reachStore() {
    if (!(await isOnline())) throw storeUnavailable();
  }

  const plansNow = () =>
    PLANS.map((plan) => ({ ...plan, trialEligible: plan.trialDays > 0 && cache.read().productId === null }));

  /** Judged by the purchase and its end alone, so that a clock that was wrong for a day costs nothing. */
  const checked = (entitlement) => ({
    ...entitlement,
    isPro: hasPro({ ...entitlement, isPro: entitlement.productId !== null }, clock()),
    checkedAt: clock().toISOString(),
  });

  function remember(entitlement) {
    const current = checked(entitlement);
    cache.write(current);
    return current;
  }

  return {
    async getPlans() {
      await reachStore();
      return plansNow();
    },
    async purchase(productId) {
      await reachStore();
      const plan = plansNow().find((candidate) => candidate.productId === productId);
      if (!plan) throw storeUnavailable();
      const paidUntil = addDays(addMonths(clock(), plan.months), plan.trialEligible ? plan.trialDays : 0);
      return remember({ isPro: true, productId, expiresAt: paidUntil.toISOString() });
    },
    async restore() {
      await reachStore();
      return remember(cache.read());
    },
    getEntitlement: async () => checked(cache.read()),
  };
}
