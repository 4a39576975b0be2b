import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

// A day is "2027-03-10". A moment is a day with an optional wall-clock time, "2027-03-10T14:30".
// Neither has a time zone, so both read the same everywhere and sort as text.

export const toDay = (date) => format(date, 'yyyy-MM-dd');
export const toTime = (date) => format(date, 'HH:mm');
/** The day of a UTC instant, where the device is. */
export const localDayOf = (instant) => toDay(new Date(instant));
export const toDate = (moment) => parseISO(moment);
export const toMoment = (day, time) => (time ? `${day}T${time}` : day);
export const momentAt = (date) => toMoment(toDay(date), toTime(date));
export const dayOf = (moment) => moment.slice(0, 10);
export const timeOf = (moment) => moment.slice(11, 16);

export const daysBetween = (from, to) => differenceInCalendarDays(parseISO(dayOf(to)), parseISO(dayOf(from)));
export const dayAfter = (day, days) => toDay(addDays(parseISO(day), days));

/** False when either is unknown, and on a shared day unless both have a time. */
export function isBefore(a, b) {
  if (!a || !b) return false;
  return timeOf(a) && timeOf(b) ? a < b : dayOf(a) < dayOf(b);
}

const formatter = (pattern) => (moment) => format(parseISO(dayOf(moment)), pattern);
export const shortDay = formatter('MMM d');
export const weekDay = formatter('EEE, MMM d');
export const fullDay = formatter('MMM d, yyyy');
export const spelledDay = formatter('d MMMM yyyy');
export const monthName = (month) => format(parseISO(`${month}-01`), 'MMM yyyy');
export const withTime = (formatDay, moment) => [formatDay(moment), timeOf(moment)].filter(Boolean).join(', ');

export function readDay(text, whenEmpty) {
  if (!text) return whenEmpty ? { error: whenEmpty } : { value: '' };
  const isReal = /^20\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
  return isReal ? { value: text } : { error: 'Choose a real date between 2000 and 2099.' };
}
