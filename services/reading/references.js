import { isGuessed, spanOf } from './pageText';

const LOOKALIKES = { O: '0', Q: '0', I: '1', L: '1', Z: '2', S: '5', B: '8' };
const LEAST_LENGTH = 3;
// In a code this long, one wrong sign in a picture is far likelier to be a misreading than another code.
const LONG_CODE = 12;

const squash = (code) => code.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
const fold = (code) => code.replace(/[OQILZSB]/g, (letter) => LOOKALIKES[letter]);

/** Whether one sign changed, added or lost is all that parts two texts. */
function isOneSlipApart(a, b) {
  let same = 0;
  while (same < a.length && a[same] === b[same]) same += 1;
  return [
    [1, 1],
    [1, 0],
    [0, 1],
  ].some(([skipA, skipB]) => a.slice(same + skipA) === b.slice(same + skipB));
}

export function isSameCode(typed, read, mayBeMisread) {
  const [a, b] = [squash(typed), squash(read)];
  if (!mayBeMisread) return a === b;
  return a.length >= LONG_CODE ? isOneSlipApart(fold(a), fold(b)) : fold(a) === fold(b);
}

/** Every place where an order or tracking number is written, however it is spaced. */
export function findCode(pageText, typed) {
  const code = typed.replace(/^order\b\s*(no\b\.?|number\b)?/i, '');
  const { length } = squash(code);
  if (length < LEAST_LENGTH) return [];
  const { text } = pageText;
  const tokens = [...text.matchAll(/[\p{L}\p{N}]+/gu)].map((match) => spanOf(match));
  const joint = /[./_]/.test(code) ? /^[ ./_#-]{1,3}$/ : /^[ #-]{1,3}$/;
  return tokens.flatMap(({ start }, first) => {
    let [last, taken] = [first, tokens[first].end - start];
    while (taken < length && joint.test(text.slice(tokens[last].end, tokens[last + 1]?.start ?? 0))) {
      last += 1;
      taken += tokens[last].end - tokens[last].start;
    }
    const span = { start, end: tokens[last].end };
    const isFound =
      Math.abs(taken - length) <= 1 &&
      isSameCode(code, text.slice(start, span.end), isGuessed(pageText, span));
    return isFound ? [span] : [];
  });
}

const CARRIER_CODES = [
  { carrier: 'UPS', pattern: /\b[1I]Z(?: ?[A-Z\d]){16}\b/g, mend: (code) => `1${code.slice(1)}` },
  { carrier: 'USPS', pattern: /\b9[2-5](?: ?\d){18}(?:(?: ?\d){2}(?:(?: ?\d){4})?)?\b/g },
  { carrier: 'Amazon', pattern: /\bTBA\d{12}\b/g },
  { carrier: '', pattern: /\b[A-Z]{2} ?\d{3} ?\d{3} ?\d{3} ?[A-Z]{2}\b/g },
];
const LABELLED =
  /\b(?:tracking|waybill|consignment)(?:[\s#:.]|number|no|id|code|is)*(\d{3,4}(?: \d{2,4}){2,6}|[A-Z\d][A-Z\d-]{7,33})\b/gi;

/** Codes that a carrier's form or a label marks as tracking numbers. */
export function findTrackingNumbers({ text }) {
  const byForm = CARRIER_CODES.flatMap(({ carrier, pattern, mend = (code) => code }) =>
    [...text.matchAll(pattern)].map((match) => ({ ...spanOf(match), carrier, code: mend(squash(match[0])) })),
  );
  const byLabel = [...text.matchAll(LABELLED)]
    .filter(([, code]) => code.replace(/\D/g, '').length >= 8 && !/^\d{4}-\d\d-\d\d$/.test(code))
    .map((match) => ({ ...spanOf(match, match[1]), carrier: '', code: squash(match[1]) }));
  return [...byForm, ...byLabel.filter(({ start }) => !byForm.some((known) => known.start === start))];
}

/** The case's own long numbers, which may pass for a card's. */
export const referencesOf = (dispute) =>
  [
    dispute.trackingNumber,
    dispute.orderRef,
    dispute.otherOrderRef,
    dispute.transactionId,
    dispute.disputeId,
  ].filter(Boolean);
