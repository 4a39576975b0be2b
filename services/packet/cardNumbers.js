import { plainDigits } from '../../utils/numbers';

// The major networks' prefixes and lengths. With the checksum, they tell a card from a tracking number.
const CARD = /^(4\d{12}|4\d{15}|4\d{18}|(5[0-8]|2[2-7]|6\d|35)\d{14}|3[47]\d{13}|3[0689]\d{12}|62\d{15,17})$/;
const MOST_GROUPS = 6;

const passesLuhn = (digits) =>
  [...digits]
    .reverse()
    .reduce(
      (total, digit, index) =>
        total + (index % 2 ? ((digit * 2) % 10) + Math.floor(digit / 5) : Number(digit)),
      0,
    ) %
    10 ===
  0;

export const isCardNumber = (digits) => CARD.test(digits) && passesLuhn(digits);

/** Also finds a number that has an expiry date or an order number right beside it. */
export function hasCardNumber(text) {
  const runs = plainDigits(text).match(/\d+(?:[ .-]\d+)*/g) ?? [];
  return runs.some((run) => {
    const groups = run.split(/\D/);
    return groups.some((_, start) => {
      let digits = '';
      return groups.slice(start, start + MOST_GROUPS).some((group) => isCardNumber((digits += group)));
    });
  });
}
