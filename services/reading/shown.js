import { sightOf } from '../marks/printed';
import { mayMean } from './dates';

/** For each date that was read where the file prints, the days that it may mean. */
const printedDates = (file) =>
  Object.entries(file.readPages).flatMap(([page, { dates }]) => {
    const { isWhole } = sightOf(file, Number(page));
    return dates.filter(({ box }) => isWhole(box)).map(({ days }) => days);
  });

/** Whether the app read this day in the part of a file that prints, with or without its year. */
export const showsDay = (file, day) => printedDates(file).some((days) => mayMean(days, day));

/** The days that are written there in full, and can be read only one way. */
export const datesShownIn = (file) =>
  [
    ...new Set(printedDates(file).flatMap((days) => (days.length === 1 && days[0][0] !== '-' ? days : []))),
  ].sort();
