import { ascending, groupBy, sum } from '../../utils/lists';
import { ACTIVE_STATUSES, awaitsResponse, isActive, isUndecided } from './status';

const lastMinute = ({ dueDate, dueTime }) => `${dueDate}T${dueTime || '24:00'}`;

/** The Cases list: active cases by status, soonest due first, and what is at stake in each currency. */
export function overviewOf(cases) {
  const active = cases
    .filter(isActive)
    .sort((a, b) => ascending(lastMinute(a), lastMinute(b)) || ascending(a.createdAt, b.createdAt));
  const byStatus = groupBy(active, ({ status }) => status);
  const real = active.filter(({ isRealCase }) => isRealCase);
  return {
    groups: ACTIVE_STATUSES.filter((status) => byStatus.has(status)).map((status) => ({
      status,
      cases: byStatus.get(status),
    })),
    finished: cases.filter((dispute) => !isActive(dispute)),
    atStake: [...groupBy(real, ({ currency }) => currency)].map(([currency, group]) => ({
      currency,
      amountMinor: sum(group, ({ amountMinor }) => amountMinor),
    })),
    nextDue: real.find(awaitsResponse),
    undecided: real.filter(isUndecided).length,
  };
}

export const latestFirst = (cases) => [...cases].sort((a, b) => ascending(b.updatedAt, a.updatedAt));
