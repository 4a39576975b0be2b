import { listOf, plural } from '../../utils/words';

const MOST_NAMES = 5;

const namesIn = ({ names }) =>
  listOf(
    names.length > MOST_NAMES ? [...names.slice(0, MOST_NAMES), `${names.length - MOST_NAMES} more`] : names,
  );

const USE_A_SCREENSHOT = 'Compare it with the original, and add a screenshot if something is missing.';

const TEXTS = {
  portfolio: (remark) =>
    `It is a PDF portfolio, so only its cover prints. Save the documents inside it (${namesIn(remark)}) and add each one.`,
  attachments: (remark) =>
    `Files attached inside it do not print (${namesIn(remark)}). If they matter, save them and add each one.`,
  xfa: () =>
    'It is a form that only Adobe Reader can show in full. Print it to a PDF from there, and add that instead.',
  undrawnText: () => `Some of its text could not be drawn. ${USE_A_SCREENSHOT}`,
  undrawnMarks: ({ count }) => `${plural(count, 'note')} on it could not be drawn. ${USE_A_SCREENSHOT}`,
};

/** What the page engine could not draw, and what to do about it. */
export const remarkTexts = (remarks) => [...new Set(remarks.map((remark) => TEXTS[remark.type](remark)))];
