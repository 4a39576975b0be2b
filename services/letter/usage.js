import { addMonths } from 'date-fns/addMonths';

import { dayAfter, dayOf, toDate, toDay } from '../../utils/dates';
import { evidenceOfKeys } from '../checklist/checklist';
import { datesShownIn } from '../reading/shown';
import { isInPacket } from '../evidence/ordering';

// Fewer dates than this in a file may be its heading, not a log.
const FEWEST_LOGGED_DAYS = 3;

/** The last day that a renewal paid for: as entered, else up to the next renewal, else a month on. */
function lastPaidDay({ all, started }, first) {
  const later = (moments) => moments.map(dayOf).find((day) => day > first);
  const next = later(all('renewal')) ?? toDay(addMonths(toDate(first), 1));
  return later(started('period_ended')) ?? dayAfter(next, -1);
}

/** Use that answers for this charge: on the timeline, and as dates read in the usage record. */
export function usageOf(facts, { dispute, items, evidence }) {
  const first = facts.charged && dayOf(facts.charged);
  const isRenewal = dispute.reasonCategory === 'subscription_canceled';
  const last = first && isRenewal ? lastPaidDay(facts, first) : facts.today;
  const counts = (moment) =>
    first ? dayOf(moment) >= first && dayOf(moment) <= last && dayOf(moment) <= facts.today : !isRenewal;

  const logIds = evidenceOfKeys(items, isRenewal ? ['access_log', 'service_proof'] : ['access_log']);
  const logs = evidence.filter((file) => logIds.includes(file.id) && isInPacket(file));
  const read = [...new Set(logs.flatMap(datesShownIn))].sort();
  const logged = read.length >= FEWEST_LOGGED_DAYS ? read : [];
  const [uses, days] = [facts.all('access').filter(counts), first ? logged.filter(counts) : []];
  const isUsedInPeriod = uses.length + days.length > 0;
  return {
    uses,
    logs,
    days,
    isUsedOnlyOutside: Boolean(first) && !isUsedInPeriod && facts.all('access').length + logged.length > 0,
  };
}
