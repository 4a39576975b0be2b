import { momentAt } from '../../utils/dates';
import { amountsIn } from './amounts';
import { datesIn } from './dates';
import { flattened } from './layout';
import { reasonIn, stageIn } from './reason';
import { processorIn, referencesIn } from './references';

export const NOTICE_LIMIT = 20_000;
const MOST_CHOICES = 4;

const OF_A_DISPUTE =
  /disput|charge ?back|charged back|[ie]nquiry|retrieval|\bclaim|\bcase ?(#|id|n[ou])|\breason\b|\b(respond|response|evidence)\b|\breply[ -](by|within|before)/i;
const SPAN_OF_TIME = /\b(within|have) \d+ (\w+ )?(hours|days)\b/i;

const TOO_LONG = `This is too long to be one notice. Paste only the notice, up to ${NOTICE_LIMIT / 1000},000 characters.`;
const NOT_A_NOTICE = 'This does not read like a dispute notice in English, so nothing was filled in.';
const NOTHING_FOUND = 'No amount, date or reason was found, so nothing was filled in.';
const NO_DUE_DATE =
  'A due date is never worked out from a number of hours or days. Copy it from your processor’s site.';

/**
 * Reads an email's or a dashboard's text. Returns { error }, or { facts, fee, candidates }: `facts` are case fields,
 * and `candidates` lists what the amount and each date may be, so one is an answer and several are a question.
 * `currency` is the merchant's own, which a bare "$" may mean.
 */
export function readNotice(pasted, { today, currency, localMomentAt = momentAt }) {
  if (!pasted.trim()) return { error: 'There is no text to read yet.' };
  if (pasted.length > NOTICE_LIMIT) return { error: TOO_LONG };
  const text = flattened(pasted);
  if (!OF_A_DISPUTE.test(text)) return { error: NOT_A_NOTICE };
  const { amounts, fee } = amountsIn(text, currency);
  const candidates = Object.entries({ amount: amounts, ...datesIn(text, { today, localMomentAt }) }).filter(
    ([, values]) => values.length > 0 && values.length <= MOST_CHOICES,
  );
  const facts = Object.entries({
    ...reasonIn(text),
    ...referencesIn(text),
    processorLabel: processorIn(text),
  }).filter(([, value]) => value);
  if (!candidates.length && !facts.length && !fee)
    return { error: SPAN_OF_TIME.test(text) ? `Nothing was filled in. ${NO_DUE_DATE}` : NOTHING_FOUND };
  const stage = stageIn(text);
  return {
    facts: { ...Object.fromEntries(facts), ...(stage && { stage }) },
    // An inquiry names the fee that a chargeback would bring.
    fee: stage === 'inquiry' ? undefined : fee,
    candidates: Object.fromEntries(candidates),
  };
}
