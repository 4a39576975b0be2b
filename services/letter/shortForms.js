import { hasCardNumber } from '../packet/cardNumbers';
import { REMOVED } from './citations';
import { printedParagraphs, textOf } from './letter';
import { sentencesOf } from './prose';

// Below this many points, saying each more briefly serves better than dropping another.
const FEWEST_WHOLE_POINTS = 3;

const isFit = (sentence) => !hasCardNumber(sentence) && !sentence.includes(REMOVED);
const fitPart = (text) => (isFit(text) ? text : sentencesOf(text).filter(isFit).join(' '));

/** Paragraphs for a form's box, less any sentence that holds a card number or cites a file that is gone. */
export const boxParagraphs = (dossier, context) =>
  printedParagraphs(dossier, context)
    .map((paragraph) => ({ ...paragraph, text: fitPart(paragraph.text), brief: fitPart(paragraph.brief) }))
    .filter(({ text }) => text);

const isBody = ({ role }) => role === 'point' || role === 'further';

function renumbered(paragraphs) {
  let count = 0;
  return paragraphs.map((paragraph) => ({ ...paragraph, number: paragraph.number && (count += 1) }));
}

const isLonger = ({ text, brief }) => Boolean(brief) && brief.length < text.length;
const hasSeveral = ({ text }) => sentencesOf(text).length > 1;
const drop = () => [];
const shorten = (paragraph) => ({ ...paragraph, text: paragraph.brief });
const trim = (paragraph) => ({ ...paragraph, text: sentencesOf(paragraph.text).slice(0, -1).join(' ') });

// Each step, in order, is taken on the last paragraph that it applies to, for as long as one does.
const STEPS = [
  [(paragraph, bodies) => isBody(paragraph) && bodies > FEWEST_WHOLE_POINTS, drop],
  [({ role }) => role === 'sender', drop],
  [isLonger, shorten],
  [({ role }) => role === 'sale', drop],
  [(paragraph, bodies) => isBody(paragraph) && bodies > 1, drop],
  [(paragraph) => paragraph.role !== 'request' && hasSeveral(paragraph), trim],
  [({ role }) => role === 'opening', drop],
  [isBody, drop],
  [hasSeveral, trim],
  [() => true, drop],
];

/** Paragraphs as one text of at most `limit` characters, weakest out first and every sentence whole. */
export function textWithin(paragraphs, limit) {
  const text = textOf(renumbered(paragraphs));
  // A form that sends each line break as two characters counts them so.
  if (text.replace(/\n/g, '\r\n').length <= limit) return text;
  const bodies = paragraphs.filter(isBody).length;
  const [applies, change] = STEPS.find(([test]) => paragraphs.some((paragraph) => test(paragraph, bodies)));
  const last = paragraphs.findLast((paragraph) => applies(paragraph, bodies));
  return textWithin(
    paragraphs.flatMap((paragraph) => (paragraph === last ? change(paragraph) : paragraph)),
    limit,
  );
}

export const shortLetter = (dossier, context, limit) => textWithin(boxParagraphs(dossier, context), limit);
