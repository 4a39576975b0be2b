import { createBillingService } from '../../services/billing/BillingService';
import { Problem } from '../../utils/problem';

/**
 * A billing service whose every call ends as `results[call]` says: 'success' (the default), 'cancelled',
 * 'offline' or 'delayed'. A delayed call succeeds when `arrive` is called.
 */
export function billingStandIn(results = {}) {
  const delayed = [];
  const calls = [];
  const ENDINGS = {
    success: async () => {},
    cancelled: () => Promise.reject(new Problem('Cancelled.', 'cancelled')),
    offline: () => Promise.reject(new Error('the network is unreachable')),
    delayed: () => new Promise((resolve) => delayed.push(resolve)),
  };
  const createBilling = (parts) =>
    Object.fromEntries(
      Object.entries(createBillingService(parts)).map(([call, answer]) => [
        call,
        (...values) => {
          calls.push(call);
          return ENDINGS[results[call] ?? 'success']().then(() => answer(...values));
        },
      ]),
    );
  return { createBilling, results, calls, arrive: () => delayed.splice(0).forEach((resolve) => resolve()) };
}
