import { range } from '../../utils/lists';
import { divideHalfUp, toHundredths } from '../../utils/numbers';

export const laborCost = (rateMinor, hours) => divideHalfUp(rateMinor * toHundredths(hours), 100);

const returnedFee = (dispute) => (dispute.feeRecoverable ? dispute.feeMinor : 0);

export function verdictOf(net, amountMinor) {
  if (net <= 0) return 'accept';
  return net * 10 >= amountMinor ? 'fight' : 'marginal';
}

/** Each line is rounded before adding, so the lines on screen add up to the net. */
export function figuresOf(dispute) {
  const { amountMinor, winProbability, responseFeeMinor, laborRateMinor, estHours } = dispute;
  const recovery = divideHalfUp(amountMinor * winProbability, 100);
  const feeBack = divideHalfUp(returnedFee(dispute) * winProbability, 100);
  const responseRisk = divideHalfUp(responseFeeMinor * (100 - winProbability), 100);
  const labor = laborCost(laborRateMinor, estHours);
  const net = recovery + feeBack - responseRisk - labor;
  return { recovery, feeBack, responseRisk, labor, net, verdict: verdictOf(net, amountMinor) };
}

/** In percent, to one decimal. Above 100 when even a certain win would not pay. */
export function breakEvenOf(dispute) {
  const stake = dispute.responseFeeMinor + laborCost(dispute.laborRateMinor, dispute.estHours);
  return (
    divideHalfUp(stake * 1000, dispute.amountMinor + returnedFee(dispute) + dispute.responseFeeMinor) / 10
  );
}

/** What is left for labor once `netWanted` is set aside. */
function roomForLabor(dispute, netWanted) {
  const { net, labor } = figuresOf(dispute);
  return net + labor - netWanted;
}

/** The most hours that still leave `netWanted`, down to a quarter. Null when time is free or none are few enough. */
export function mostHoursFor(dispute, netWanted = 0) {
  if (dispute.laborRateMinor === 0) return null;
  const quarters = Math.floor((roomForLabor(dispute, netWanted) * 4) / dispute.laborRateMinor);
  return quarters > 0 ? quarters / 4 : null;
}

/** The hourly rate below which fighting pays, down to two significant digits. Null when no rate does. */
export function breakEvenRateOf(dispute) {
  const rate = Math.floor((roomForLabor(dispute, 0) * 100) / toHundredths(dispute.estHours));
  if (!Number.isFinite(rate) || rate <= 0) return null;
  const unit = 10 ** Math.max(0, String(rate).length - 2);
  return rate - (rate % unit);
}

/** The odds, or else the hours, at which the verdict becomes Fight. Either is null when out of reach. */
export function tippingPoints(dispute) {
  const percent = range(101).find(
    (winProbability) => figuresOf({ ...dispute, winProbability }).verdict === 'fight',
  );
  return { percent: percent ?? null, hours: mostHoursFor(dispute, Math.ceil(dispute.amountMinor / 10)) };
}
