import { formatMoney, readMoney } from '../../utils/money';
import { chosenAcceptSituations, chosenDefences } from '../checklist/guidance';

/**
 * Splits the disputed amount into what was `refunded` already and what is `argued` on its merits. With a
 * defence that covers only a part, the rest is given up, and half is assumed until its value is typed.
 */
export function sharesOf(dispute) {
  const { amountMinor, refundedMinor, suppliedMinor } = dispute;
  const refunded = refundedMinor < amountMinor ? refundedMinor : 0;
  const rest = amountMinor - refunded;
  const isPartial = chosenDefences(dispute).some(({ partial }) => partial);
  const part = suppliedMinor || Math.round(amountMinor / 2);
  return { refunded, argued: isPartial ? Math.min(part, rest) : rest, isPartial };
}

/** The sum to ask back. It is never an assumed one. */
export function contestedMinor(dispute) {
  const { refunded, argued, isPartial } = sharesOf(dispute);
  if (chosenDefences(dispute).some(({ outranks }) => outranks)) return dispute.amountMinor;
  if (refunded && chosenAcceptSituations(dispute).length) return refunded;
  return isPartial && dispute.suppliedMinor ? refunded + argued : dispute.amountMinor;
}

/** The sum that a defence asks for, if it covers only a part. */
export function shareOf({ key, partial }) {
  if (key === 'part_refunded') return { field: 'refundedMinor', label: 'Amount refunded' };
  return partial ? { field: 'suppliedMinor', label: partial } : null;
}

export function readShare(text, { amountMinor, currency }, signs) {
  const reading = readMoney(text, currency, signs);
  return reading.value >= amountMinor
    ? { error: `A part must be less than the disputed ${formatMoney(amountMinor, currency, signs)}.` }
    : reading;
}
