import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { daysBetween, isBefore, spelledDay, timeOf, toDate } from '../../utils/dates';
import { plural } from '../../utils/words';
import { citationOf } from './citations';

const RELATION = /^(\w+)(<=?)(\w+)$/;

const spelledMoment = (moment) => [spelledDay(moment), timeOf(moment)].filter(Boolean).join(' at ');

function gapBetween(from, to) {
  const days = daysBetween(from, to);
  if (days > 0) return plural(days, 'day');
  const minutes = differenceInMinutes(toDate(to), toDate(from));
  return minutes < 60 ? plural(minutes, 'minute') : plural(Math.floor(minutes / 60), 'hour');
}

/** Tests a condition: a flag, a known fact, or the order of two dates, as in "charged<canceled". */
export const testerOf = ({ flags, words = {}, particulars = {}, dates }) =>
  function holds(condition) {
    if (condition.startsWith('!')) return !holds(condition.slice(1));
    const [, first, sign, second] = RELATION.exec(condition) ?? [];
    if (!sign)
      return flags.has(condition) || Boolean(words[condition] || particulars[condition] || dates[condition]);
    const [from, to] = [dates[first]?.moment, dates[second]?.moment];
    return sign === '<' ? isBefore(from, to) : Boolean(from && to) && !isBefore(to, from);
  };

/**
 * What one letter's templates are filled from. `words` may recur. A particular, a date or a gap between two
 * dates reads as empty once it has been said, which is why no letter repeats a fact.
 */
export function createSlots(known, exhibitIds) {
  const { words, particulars, dates } = known;
  const holds = testerOf(known);
  const said = new Set();
  let dated = [];

  function valueOf(name) {
    if (name in words) return words[name];
    if (said.has(name) || !holds(name)) return '';
    const [, first, , second] = RELATION.exec(name) ?? [];
    if (first) return gapBetween(dates[first].moment, dates[second].moment);
    if (!dates[name]) return particulars[name];
    const citation = citationOf(dates[name].ids, exhibitIds);
    return spelledMoment(dates[name].moment) + (citation && ` (${citation})`);
  }

  return {
    holds,
    valueOf,
    markSaid(name) {
      said.add(name);
      if (dates[name]) dated.push(dates[name]);
    },
    /** The dates written since this was last asked. */
    takeDates() {
      const taken = dated;
      dated = [];
      return taken;
    },
  };
}
