import { dayOf, readDay, toDate, toMoment } from '../../utils/dates';
import { cue, distinct, nearestCue, wordsAround } from './layout';

const MONTH_NAME =
  /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)|\d(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
const YEAR_FIRST = /\b\d{4}[-/.]\d\d?[-/.]\d\d?/;
const YEAR_LAST = /\b(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)\b/;
const UNREAD_ZONE = /^,? ?\(?(?!your|local)([A-Z]{2,5}\b|[A-Z]\w+\/[A-Z]|([A-Z]\w+ ){1,3}[Tt]ime\b)/;

const ELSE = String.raw`deci(de|des|sion)|expect\w*|estimated|resol\w+|review\w*|payouts?|deliver\w*|ship\w*|arriv\w+|refund\w*|funds|invoice|placed|order(ed| date)|updated?|closed|cancel\w+|renew\w*|promised`;
const BEFORE_BY = {
  other: cue(
    `${ELSE}|(bank|issuer|buyer|customer|cardholder|they|we) (will|must|has until|have until|should)( \\w+)?`,
  ),
  dueDate: cue(
    'respond|response|reply|answer|submit\\w*|evidence|due|act|action|you have|challenge|contest|defend|counter|upload|provide|send|hear from you|let us know|documents?|documentation|confirm|give us|tell us( \\w+){0,3}|information|settle|resolve (this|it)( \\w+){0,3}',
  ),
};
const BEFORE_ON = {
  other: cue(
    `${ELSE}|(payment|invoice|delivery|payout|decision|amount|balance) (is )?due( date)?|(card|offer) expires|(original|first) (dispute|charge ?back) date`,
  ),
  dueDate: cue(
    'due( date)?|deadline( date)?( (for|to) \\w+( \\w+)?)?|(response|reply|respond by|reply by) date|last day to \\w+|(defen[cs]e period|response window) (ends|closes)',
  ),
  paymentDate: cue(
    '(transaction|payment|purchase|charge) (date|time|created)|date of (the )?(transaction|payment|purchase|charge)|paid|charged(?! back)|purchased|(payment|charge|transaction|purchase)( of \\S+( \\w{3})?)? (made|from|dated|processed)',
  ),
  disputeDate: cue(
    '(dispute|charge ?back|inquiry|claim|case) (date|created|received)|date (of (the )?(dispute|charge ?back|claim)|received|reported)|(received|rfi|retrieval|request|notification) date|(dispute|charge ?back|inquiry|claim)( \\S+){0,4} (was|has been) (created|posted|received)|we( have)? received an? (dispute|charge ?back|inquiry)|disputed|opened|filed|initiated|raised|charged back',
  ),
};
const BY =
  /\b(by|before|until|later than)( the)?( end of( the)? day| eod| midnight| noon| close of business| cob)?( on)?( date)?:? ?$/;
const ON =
  /(\b(on|is|of|from|dated|due( today,| tomorrow,)?|deadline|date|opened|filed|raised|received|disputed|at|ends|closes|was)|:| -)( the)? ?$/;

const COUNTDOWN = /\b(due|respond|reply) (with)?in \d+ (hours?|days?) \($/;
const SENT = /^(date|sent): ?$|<[^\s@]+@[^\s>]+>,? (on )?$/;
const EMAIL_HEADER = /^(from|subject): |<[^\s@]{1,64}@/im;
const LATER_EMAIL = /\b(reminder|days? left|update|escalated)\b/i;

function roleOf({ before: words, after }) {
  const before = words.replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? (the )?$/, '');
  if (SENT.test(before)) return 'sent';
  if (COUNTDOWN.test(before)) return 'dueDate';
  if (BY.test(before)) {
    const role = nearestCue(before, BEFORE_BY);
    return role ?? (/^,? (to|please) (respond|reply|submit|answer)/.test(after) ? 'dueDate' : undefined);
  }
  if (!ON.test(before)) return /^ is (the|your) (deadline|last day)/.test(after) ? 'dueDate' : undefined;
  const role = nearestCue(before, BEFORE_ON);
  // In "disputed a payment on 3 March", the date may be either's.
  const isEithers =
    role === 'disputeDate' && /\bdisputed .*\b(payment|charge|purchase|transaction)\b/.test(before);
  return isEithers ? undefined : role;
}

/** Spellings that chrono would read as something else, or not at all. */
const respelled = (text) =>
  text
    .replace(
      /\(?\b(Pacific|Mountain|Central|Eastern)( Standard| Daylight)? Time\b\)?/gi,
      (_, zone, season = '') => `${zone[0]}${season.slice(1, 2)}T`.toUpperCase(),
    )
    .replace(/(\d{4}) ?[-@] (?=\d\d?(:\d\d| ?[ap]\.?m))/gi, '$1 at ')
    .replace(/(\d ?[ap])\.m\.(?= [A-Z][a-z])/g, '$1m.')
    .replace(/(\d ?[ap])\.m\.?/gi, '$1m');

const two = (number) => String(number).padStart(2, '0');

function momentOf({ start, text, index }, whole, localMomentAt) {
  const day = `${start.get('year')}-${two(start.get('month'))}-${two(start.get('day'))}`;
  if (readDay(day).error) return [];
  const hasTime = start.isCertain('hour') && /\d:\d\d|\d ?[ap]m/i.test(text);
  if (!hasTime) return day;
  if (start.isCertain('timezoneOffset')) return localMomentAt(start.date());
  if (UNREAD_ZONE.test(whole.slice(index + text.length))) return day;
  return toMoment(day, `${two(start.get('hour'))}:${two(start.get('minute'))}`);
}

/** 25/02/2027 shows that the same notice's 11/03/2027 has its day first. */
function ordersShownBy(text) {
  const dates = [...text.matchAll(new RegExp(YEAR_LAST, 'g'))];
  const isDayFirst = dates.some(([, first, , second]) => first > 12 && first <= 31 && second <= 12);
  const isMonthFirst = dates.some(([, first, , second]) => second > 12 && second <= 31 && first <= 12);
  return isDayFirst === isMonthFirst ? [false, true] : [isDayFirst];
}

const isWrittenOut = ({ start, end, text }) =>
  !end &&
  start.isCertain('day') &&
  start.isCertain('month') &&
  [MONTH_NAME, YEAR_FIRST, YEAR_LAST].some((shape) => shape.test(text));

/**
 * For each of dueDate, disputeDate and paymentDate, the moments that the notice may mean. Only a date that is
 * written out counts: "within 72 hours" is never worked out.
 */
export function datesIn(notice, { today, localMomentAt }) {
  // Loaded here, so that start-up does not pay for it.
  const { Chrono, configuration } = require('chrono-node/en');
  const text = respelled(notice);
  const found = { dueDate: [], disputeDate: [], paymentDate: [], sent: [] };
  const parserFor = (isDayFirst) => new Chrono(configuration.createConfiguration(true, isDayFirst));
  const forWords = [parserFor(false)];
  const forNumbers = ordersShownBy(text).map(parserFor);
  const reference = toDate(toMoment(today, '12:00'));
  for (const line of text.split('\n').filter((words) => /\d/.test(words))) {
    for (const parser of YEAR_LAST.test(line) ? forNumbers : forWords) {
      for (const result of parser.parse(line, reference).filter(isWrittenOut)) {
        const lead = /^(on|at|by|from) /i.exec(result.text)?.[0].length ?? 0;
        const role = roleOf(wordsAround(line, result.index + lead, result.index + result.text.length));
        // A zone such as ET takes its offset from the reference day when the time stands before the date.
        const [onItsDay = result] = parser.parse(result.text, result.start.date());
        found[role]?.push(momentOf({ ...result, start: onItsDay.start }, line, localMomentAt));
      }
    }
  }
  const { sent, ...dates } = found;
  // The email that announces a dispute is sent as it opens.
  if (!dates.disputeDate.length && EMAIL_HEADER.test(text) && !LATER_EMAIL.test(text))
    dates.disputeDate = sent
      .flat()
      .map(dayOf)
      .filter((day) => day <= today);
  return Object.fromEntries(
    Object.entries(dates).map(([role, moments]) => [role, mostExact(distinct(moments.flat()))]),
  );
}

/** A day that is given again with its time is one deadline. */
const mostExact = (moments) =>
  moments.filter((moment) => !moments.some((other) => other !== moment && other.startsWith(moment))).sort();
