import { storeUnavailable } from '../services/billing/BillingService';
import { joining } from './joining';

const STORE_TIMEOUT_MS = 10_000;
const TERMS = ['isPro', 'productId', 'expiresAt'];

export function createPlanActions({ records, read, clock, device }, createBilling) {
  function write(entitlement) {
    if (entitlement !== read.entitlement()) records.put([['entitlement', null, entitlement]]);
  }
  const billing = createBilling({
    cache: { read: read.entitlement, write },
    isOnline: device.isOnline,
    clock,
  });

  /** Only the wait times out: a success that arrives later is still kept. */
  function askStore(request) {
    let timer;
    const timeout = new Promise((_, reject) => (timer = setTimeout(reject, STORE_TIMEOUT_MS)));
    return Promise.race([request, timeout])
      .catch((error) => {
        throw error?.code === 'cancelled' ? error : storeUnavailable();
      })
      .finally(() => clearTimeout(timer));
  }

  return {
    /** Takes up a renewal or a refund made outside the app. Without an answer, the cached plan stands. */
    async refreshEntitlement() {
      const cached = read.entitlement();
      const current = await askStore(billing.getEntitlement()).catch(() => cached);
      const hasChanged = TERMS.some((term) => current[term] !== cached[term]);
      // A purchase or Delete all data may have overtaken the question.
      if (hasChanged && read.entitlement() === cached && read.session().phase === 'ready') write(current);
    },
    getPlans: () => askStore(billing.getPlans()),
    purchase: joining((productId) => askStore(billing.purchase(productId).then(write))),
    /** Resolves to whether there was anything to restore. */
    restorePurchases: () => askStore(billing.restore().then(write)).then(read.isPro),
  };
}
