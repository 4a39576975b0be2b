import { tippingPoints } from '../../services/decision/figures';
import { formatDecimal } from '../../utils/numbers';
import { Banner } from '../ui';

function whatWouldTip(dispute, signs) {
  const { percent, hours } = tippingPoints(dispute);
  const ways = [
    percent !== null && `at odds of ${percent}% or more`,
    hours && `in ${formatDecimal(hours, signs)} hours or less`,
  ].filter(Boolean);
  return ways.length
    ? `It becomes a Fight ${ways.join(', or ')}.`
    : 'Neither better odds nor fewer hours alone would make it a Fight.';
}

/** What the verdict leaves unsaid: what would tip it, and whether time has been counted. */
export default function VerdictNotes({ dispute, verdict, signs }) {
  const freeTime = dispute.asksForRate
    ? `Your time is being counted as free. What is an hour worth in ${dispute.currency}? Enter it under Labor rate and it is remembered; your other rates are never converted.`
    : 'Your time is being counted as free. Enter a labor rate for a truer verdict.';
  return (
    <>
      {verdict === 'marginal' && <Banner tone="caution" icon="balance" text={whatWouldTip(dispute, signs)} />}
      {dispute.laborRateMinor === 0 && <Banner icon="schedule" text={freeTime} />}
    </>
  );
}
