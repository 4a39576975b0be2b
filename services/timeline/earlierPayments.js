import { dayAfter, daysBetween, fullDay } from '../../utils/dates';

const FROM_DISPUTE = { least: 121, most: 365 };
// Stripe's own check counts back from the disputed payment instead.
const FROM_PAYMENT = { least: 120, most: 364 };

export const MATCHING_DETAILS = {
  ip: 'IP address',
  device: 'Device ID or fingerprint',
  login: 'Account or login ID',
  address: 'Delivery address',
};

/** Visa's Compelling Evidence 3.0, as far as dates and ticks can tell (§11.7.5.3, §11.7.5.6). */
export function checkEarlierPayments({ dispute, network, code, charged }) {
  const { first, second, matches } = dispute.earlierPayments;
  const span = `${fullDay(dayAfter(dispute.disputeDate, -FROM_DISPUTE.most))} to ${fullDay(dayAfter(dispute.disputeDate, -FROM_DISPUTE.least))}`;
  const no = (text) => ({ result: 'no', text });
  if ((network && network !== 'visa') || (code && code !== '10.4'))
    return no('The rule covers only Visa code 10.4.');
  if (!first || !second)
    return { result: 'unknown', text: `Look for two undisputed payments on the same card from ${span}.` };

  const bothWithin = ({ least, most }, end) =>
    [first, second].map((day) => daysBetween(day, end)).every((days) => days >= least && days <= most);
  if (!bothWithin(FROM_DISPUTE, dispute.disputeDate))
    return no(`Both payments must date from ${span}. Others still count as ordinary evidence.`);
  if (matches.length < 2 || !matches.some((match) => match === 'ip' || match === 'device')) {
    return no('Two details must match on all three payments, and one must be the IP address or the device.');
  }
  const note =
    charged && !bothWithin(FROM_PAYMENT, charged)
      ? ' Stripe counts from the payment instead, so its own check may not show it.'
      : '';
  return {
    result: 'may_qualify',
    text: `This may qualify if the code is Visa 10.4. Confirm with your processor.${note}`,
  };
}
