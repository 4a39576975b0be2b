import { dayOf, shortDay } from '../../utils/dates';
import { isMostlyIn, sightOf } from '../marks/printed';
import { findDates, mayMean } from './dates';
import { boxesUpTo, heartOf, pageTextOf, passageAt, lineHolding, wordsIn } from './pageText';
import { findPrivateDetails } from './privateDetails';
import { findCode, findTrackingNumbers, referencesOf } from './references';

const scanned = new WeakMap();

const daysOf = ({ dispute, events }) =>
  [...new Set([dispute.paymentDate, ...events.map(({ occurredAt }) => dayOf(occurredAt))])]
    .filter(Boolean)
    .sort();

function detailAt(pageText, span) {
  if (span.kind === 'note') return { ...lineHolding(pageText, wordsIn(pageText, span)[0]), kind: span.kind };
  if (span.kind !== 'card') {
    const text = pageText.text.slice(span.start, span.end);
    return {
      ...passageAt(pageText, span),
      kind: span.kind,
      text:
        span.kind === 'email'
          ? text
              .replace(/ (?=com)/, '.')
              .replace(/ /g, '')
              .toLowerCase()
          : text,
    };
  }
  // Only a word's start is sure to be under a cover that stops short of the last four digits.
  const hearts = wordsIn(pageText, span).map((word) => {
    const share = word.end > span.end ? (0.8 * (span.end - word.start)) / (word.end - word.start) : 1;
    return heartOf({ ...word, box: { ...word.box, width: word.box.width * share } });
  });
  return { kind: 'card', text: '', boxes: boxesUpTo(pageText, span), hearts };
}

/** A fact is outlined with its line, which says what it is. */
function factAt(pageText, span, name) {
  const line = lineHolding(pageText, wordsIn(pageText, span)[0]);
  return { ...line, name, hearts: passageAt(pageText, span).hearts };
}

/** All that a page holds for a case, whatever its marks. Kept, since lists ask at every change. */
function scan(reading, dossier, businessName) {
  const { dispute } = dossier;
  const days = daysOf(dossier);
  const { customerName, customerEmail, orderRef, trackingNumber, otherOrderRef } = dispute;
  const key = JSON.stringify([
    referencesOf(dispute),
    orderRef,
    customerName,
    customerEmail,
    businessName,
    days,
  ]);
  if (scanned.get(reading)?.key === key) return scanned.get(reading);

  const pageText = pageTextOf(reading);
  const codes = {
    'the tracking number': trackingNumber,
    'the order number': orderRef,
    'the other order’s number': otherOrderRef,
  };
  const dates = findDates(pageText);
  const result = {
    key,
    details: findPrivateDetails(pageText, dispute, businessName).map((span) => detailAt(pageText, span)),
    facts: [
      ...Object.entries(codes).flatMap(([name, code]) =>
        findCode(pageText, code).map((span) => ({
          ...factAt(pageText, span, name),
          isTracking: code === trackingNumber,
        })),
      ),
      ...days.flatMap((day) =>
        dates.filter((date) => mayMean(date.days, day)).map((span) => factAt(pageText, span, shortDay(day))),
      ),
    ],
    trackingNumbers: findTrackingNumbers(pageText).map((span) => ({ ...span, ...passageAt(pageText, span) })),
  };
  scanned.set(reading, result);
  return result;
}

/**
 * What was found in the part of a page that prints: private `details` that are still in sight, the case's
 * own `facts`, and anything that looks like a tracking number.
 */
export function findsOn(file, page, reading, dossier, businessName) {
  const { details, facts, trackingNumbers } = scan(reading, dossier, businessName);
  const { isWhole, isHidden } = sightOf(file, page);
  const outlines = file.marks.filter((mark) => mark.page === page && mark.kind === 'outline');
  const printed = (finds) => finds.filter(({ hearts }) => hearts.every(isWhole));
  return {
    details: details.filter(({ hearts }) => !hearts.every(isHidden)).map((detail) => ({ ...detail, page })),
    facts: printed(facts).map((fact) => ({
      ...fact,
      page,
      isOutlined: outlines.some(({ box }) => isMostlyIn(fact.hearts[0], box)),
    })),
    trackingNumbers: printed(trackingNumbers),
  };
}
