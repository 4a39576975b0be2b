import { listOf } from '../../utils/words';
import { isWorkedOn, progressOf } from '../checklist/checklist';
import { chosenAcceptSituations, chosenDefences, fitsProduct } from '../checklist/guidance';
import ODDS from './odds.json';

const REFUND_PROVED = 75;
const DECIDED_AGAINST = 5;

export const startingGuess = (reason) => ({
  winProbability: ODDS[reason].start,
  estHours: ODDS[reason].hours,
});

const halfway = (from, to) => Math.round((from + to) / 10) * 5;

function oddsFromEvidence(dispute, items, findings, isDone) {
  const { start, low, strong } = ODDS[dispute.reasonCategory];
  const { open, unavailable } = progressOf(items);
  const missing = [...open, ...unavailable];
  const levels = strong.filter(fitsProduct(dispute.productType));
  const reached = levels.find(
    ({ needs, finding, standsAlone }) =>
      needs.some(isDone) &&
      (!finding || findings.some(({ key }) => key === finding)) &&
      (standsAlone || !missing.length),
  );
  if (reached) return { percent: reached.percent, reasons: [reached.because] };
  if (!items.some(isWorkedOn)) return { percent: start, reasons: [] };
  if (missing.length) {
    const names = listOf(missing.map(({ label }) => `“${label}”`));
    return {
      percent: low,
      reasons: [`Still missing: ${names}. With everything required, expect about ${start}%.`],
    };
  }
  const isHelped = findings.some(({ effect, tentative }) => effect === 'helps' && !tentative);
  const modestStrong = Math.min(...levels.map(({ percent }) => percent));
  return {
    percent: isHelped ? halfway(start, modestStrong) : start,
    reasons: ['You have every required item.'],
  };
}

/** An estimate with its reasons in words, or null while the case holds nothing to go on. */
export function suggestOdds(dispute, items, findings) {
  const isDone = (key) => items.some((item) => item.templateKey === key && item.state === 'done');
  const isRefunded = chosenDefences(dispute).some(({ settles }) => settles);
  if (isRefunded && isDone('refund_proof')) {
    return { percent: REFUND_PROVED, reasons: ['You can prove a full refund to the card.'] };
  }
  const conceded = chosenAcceptSituations(dispute);
  if (conceded.length) return { percent: 0, reasons: conceded.map(({ label }) => `You said: “${label}”.`) };
  const firm = findings.filter(({ tentative }) => !tentative);
  const decisive = firm.filter((finding) => finding.effect === 'hurts' && finding.decisive);
  if (decisive.length) return { percent: DECIDED_AGAINST, reasons: decisive.map(({ title }) => `${title}.`) };

  const { low } = ODDS[dispute.reasonCategory];
  const evidence = oddsFromEvidence(dispute, items, findings, isDone);
  const isHurt = firm.some(({ effect }) => effect === 'hurts');
  const reasons = [
    ...evidence.reasons,
    ...firm.map(({ effect, title }) => `${effect === 'helps' ? 'For' : 'Against'} you: ${title}.`),
  ];
  if (!evidence.reasons.length && !isHurt) return null;
  return { percent: isHurt ? halfway(low, evidence.percent) : evidence.percent, reasons };
}
