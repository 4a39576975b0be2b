import { addMonths } from 'date-fns/addMonths';

import { toDate, toDay } from '../../utils/dates';
import { groupBy, range, sum } from '../../utils/lists';
import { divideHalfUp, toHundredths } from '../../utils/numbers';
import { laborCost } from '../decision/figures';

const TREND_MONTHS = 6;

const monthOf = (date) => toDay(date).slice(0, 7);

function closedLine(dispute, { result, recoveredMinor, actualHours, rootCause, closedAt }) {
  const isFullReturn = result === 'won' || result === 'withdrawn';
  const feeBack = isFullReturn && dispute.feeRecoverable ? dispute.feeMinor : 0;
  const forfeited = isFullReturn ? 0 : dispute.responseFeeMinor;
  const net = recoveredMinor - laborCost(dispute.laborRateMinor, actualHours) + feeBack - forfeited;
  return { result, recovered: recoveredMinor, hours: actualHours, net, rootCause, endedAt: closedAt };
}

/** One finished case's figures, or nothing for the sample, an active case or a reopened one. */
function lineOf(dispute, outcome) {
  const { status, isRealCase, currency, amountMinor, feeMinor, acceptedCause, acceptedAt } = dispute;
  if (!isRealCase || !(status === 'accepted' || (status === 'closed' && outcome))) return [];
  const line =
    status === 'closed'
      ? closedLine(dispute, outcome)
      : { result: 'accepted', recovered: 0, hours: 0, net: 0, rootCause: acceptedCause, endedAt: acceptedAt };
  return { ...line, currency, fee: feeMinor, lost: amountMinor - line.recovered };
}

const total = (lines, field) => sum(lines, (line) => line[field]);

function lossesByCause(lines) {
  const losses = groupBy(
    lines.filter(({ lost }) => lost > 0),
    ({ rootCause }) => rootCause,
  );
  return [...losses]
    .map(([rootCause, group]) => ({ rootCause, count: group.length, lost: total(group, 'lost') }))
    .sort((a, b) => b.lost - a.lost);
}

/** The six months that end with the latest finished case, empty ones included. */
function trendOf(lines) {
  const latest = toDate(
    monthOf(new Date(lines.reduce((last, { endedAt }) => (endedAt > last ? endedAt : last), ''))),
  );
  return range(TREND_MONTHS).map((index) => {
    const start = addMonths(latest, index + 1 - TREND_MONTHS);
    const [from, to] = [start.toISOString(), addMonths(start, 1).toISOString()];
    const group = lines.filter(({ endedAt }) => endedAt >= from && endedAt < to);
    return { month: monthOf(start), recovered: total(group, 'recovered'), lost: total(group, 'lost') };
  });
}

/** Null until a case is finished. Money is totalled per currency and never converted. */
export function insightsOf(cases, outcomes) {
  const outcomeOf = new Map(outcomes.map((outcome) => [outcome.caseId, outcome]));
  const lines = cases.flatMap((dispute) => lineOf(dispute, outcomeOf.get(dispute.id)));
  if (!lines.length) return null;
  const contested = lines.filter(({ result }) => ['won', 'partial', 'lost'].includes(result));
  const won = contested.filter(({ result }) => result === 'won').length;
  return {
    won,
    contested: contested.length,
    winRate: contested.length ? divideHalfUp(won * 100, contested.length) : null,
    hours: sum(lines, ({ hours }) => toHundredths(hours)) / 100,
    currencies: [...groupBy(lines, ({ currency }) => currency)]
      .sort(([, a], [, b]) => b.length - a.length)
      .map(([currency, group]) => ({
        currency,
        recovered: total(group, 'recovered'),
        lost: total(group, 'lost'),
        net: total(group, 'net'),
        fees: total(group, 'fee'),
        causes: lossesByCause(group),
        trend: trendOf(group),
      })),
  };
}
