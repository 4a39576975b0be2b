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

/** The most hours that still leave `netWanted`; null when time is free or no hours are few enough. */
export function mostHoursFor(dispute, netWanted = 0) {
  const { net, labor } = figuresOf(dispute);
  const room = net + labor - netWanted;
  if (dispute.laborRateMinor === 0 || room <= 0) return null;
  return Math.floor((room * 100) / dispute.laborRateMinor) / 100;
}

/** The odds, or else the hours, at which the verdict becomes Fight. Either is null when out of reach. */
export function tippingPoints(dispute) {
  const percent = range(101).find(
    (winProbability) => figuresOf({ ...dispute, winProbability }).verdict === 'fight',
  );
  return { percent: percent ?? null, hours: mostHoursFor(dispute, Math.ceil(dispute.amountMinor / 10)) };
}
