import { rightOf } from '../../utils/boxes';
import { isCardNumber } from '../packet/cardNumbers';
import { isGuessed, wordsIn } from './pageText';
import { isSameCode } from './references';

const LOOKALIKES = { O: 0, o: 0, D: 0, Q: 0, I: 1, l: 1, '|': 1, Z: 2, S: 5, G: 6, B: 8 };
const MOST_GROUPS = 6;
const SHOWN_DIGITS = 4;
const SEPARATOR = /^ ?[ .,\n·•_~-] ?$|^-\n$/;

const NUMBER_WORDS = '(?:[\\s#:.(-]|number|num|no|id|code|is|was)*$';
const endingIn = (labels) => new RegExp(`\\b(?:${labels})${NUMBER_WORDS}`, 'i');
const CARD_LABEL = endingIn('card|visa|master ?card|amex|american express|discover|debit|credit|pan');
const SHIPPING_LABEL = endingIn(
  'tracking|track|shipment|parcel|package|consignment|waybill|awb|barcode|fedex|ups|usps|dhl|dpd|evri|gls|post|ground|express',
);
const REFERENCE_LABEL = endingIn('order|invoice|reference|ref|transaction|dispute|case|serial|imei|sku');

/** "Order" may only be the last word of a sentence, so before a card's own grouping it needs a "#" or the like. */
const isLabelledOtherwise = (lead, groups) =>
  SHIPPING_LABEL.test(lead) ||
  (REFERENCE_LABEL.test(lead) && (groups.length < 3 || /(#|\b(number|no|id))\W*$/i.test(lead)));

/** Runs of digits. A letter among digits is taken for the digit that it looks like. */
function groupsOf(text) {
  return [...text.matchAll(/[A-Za-z\d|]+/g)].flatMap(({ 0: token, index }) => {
    const label = /^(?:card|visa|no)(?=\d)/i.exec(token)?.[0] ?? '';
    const written = token.slice(label.length);
    if (written.replace(/\D/g, '').length * 2 < written.length) return [];
    const digits = written.replace(/\D/g, (sign) => LOOKALIKES[sign] ?? sign);
    return [{ digits, start: index + label.length, end: index + token.length }];
  });
}

/** Grouped as cards print it, also where a space was missed. */
function isLaidOutAsCard(groups) {
  const lengths = groups.map(({ digits }) => digits.length);
  const isInFours = lengths.slice(0, -1).every((length) => length % 4 === 0) && lengths.at(-1) >= 3;
  return isInFours || /^(4,6,[45]|10,[45]|4,1[01])$/.test(lengths.join());
}

/** The width of the gap between two groups, or null when they are on different lines. */
function gapBetween(pageText, before, after) {
  const [left, right] = [before, after].map((group) => wordsIn(pageText, group)[0]);
  if (left.lineIndex !== right.lineIndex) return null;
  return left === right ? 0 : right.box.x - rightOf(left.box);
}

/** Whether a further group of four carries the number on, as in a long tracking number or an IBAN. */
function continues(pageText, groups, neighbour, [before, after]) {
  const { text } = pageText;
  if (groups.length < 3 || neighbour?.digits.length !== 4) return false;
  const isPartOfDate = /[/.:#-]/.test(text[neighbour.start - 1] ?? '') && text[before.end] === ' ';
  if (isPartOfDate || text.slice(before.end, after.start) !== text.slice(groups[0].end, groups[1].start))
    return false;
  return gapBetween(pageText, before, after) <= 2 * gapBetween(pageText, groups[0], groups[1]);
}

/** 'card', 'doubtful' or null. */
function judge(pageText, all, from, to, references) {
  const groups = all.slice(from, to);
  const digits = groups.map((group) => group.digits).join('');
  if (!/^[2-6]\d{12,18}$/.test(digits)) return null;
  if (references.some((reference) => isSameCode(reference, digits, true))) return null;

  const span = { start: groups[0].start, end: groups.at(-1).end };
  const lead = pageText.text.slice(Math.max(0, span.start - 40), span.start);
  const isCalledCard = CARD_LABEL.test(lead);
  const isValid = isCardNumber(digits);
  const wasGuessed = isGuessed(pageText, span);
  const isTidy = isLaidOutAsCard(groups);
  if (isCalledCard && isValid) return 'card';
  if (!isTidy && !(wasGuessed && (isCalledCard || groups.filter((g) => g.digits.length === 4).length >= 3)))
    return null;
  if (
    continues(pageText, groups, all[from - 1], [all[from - 1], groups[0]]) ||
    continues(pageText, groups, all[to], [groups.at(-1), all[to]])
  )
    return isValid && !isLabelledOtherwise(lead, groups) && !/^9/.test(all[from - 1]?.digits)
      ? 'doubtful'
      : null;
  if (!isCalledCard && isLabelledOtherwise(lead, groups))
    return isValid && groups.length >= 3 ? 'doubtful' : null;
  if (isValid) return 'card';

  // One misread digit breaks the checksum, and the rest of the number is still there to be seen.
  if (!wasGuessed || digits.length < 15 || digits.length > 16) return null;
  if (isCalledCard) return 'card';
  return groups.length >= 3 ? 'doubtful' : null;
}

/** Where the digits before the last four end. */
function endOfSecret(text, end) {
  const shown = new RegExp(`(?:[^A-Za-z\\d|]*[A-Za-z\\d|]){${SHOWN_DIGITS}}$`).exec(
    text.slice(end - 12, end),
  )[0];
  const dash = /^\S(?=\w)/.test(shown) && /^\W/.test(shown) ? 1 : 0;
  return end - shown.length + dash;
}

/**
 * The card numbers on a page, as spans. `secret` is all but the last four digits. One that is not
 * `isSure` is only worth pointing out. `references` are the case's own numbers, which are never cards.
 */
export function findCards(pageText, references = []) {
  const { text } = pageText;
  const all = groupsOf(text);
  const found = [];
  for (let from = 0; from < all.length; from += 1) {
    const choices = [];
    for (let to = from + 1; to <= Math.min(from + MOST_GROUPS, all.length); to += 1) {
      const span = { start: all[from].start, end: all[to - 1].end };
      if (to - from > 1 && !SEPARATOR.test(text.slice(all[to - 2].end, all[to - 1].start))) break;
      if (text.slice(span.start, span.end).split('\n').length > 2) break;
      const verdict = judge(pageText, all, from, to, references);
      if (verdict) choices.push({ ...span, isSure: verdict === 'card', to });
    }
    const best = choices.find(({ isSure }) => isSure) ?? choices[0];
    if (!best) continue;
    const { to, ...card } = best;
    found.push({ ...card, secret: { start: card.start, end: endOfSecret(text, card.end) } });
    if (card.isSure) from = to - 1;
  }
  const sure = found.filter(({ isSure }) => isSure);
  const overlapsSure = ({ start, end }) => sure.some((card) => card.start < end && start < card.end);
  return found.filter((card) => card.isSure || !overlapsSure(card));
}
