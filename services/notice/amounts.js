import { isCurrency } from '../../utils/currencies';
import { cue, nearestCue, wordsAround } from './layout';
import { currencyOf, minorOf, sumsIn } from './sums';

const DISPUTE = '(dispute|charge ?back|inquiry|claim|retrieval( request)?|reversal)';
const OTHER_FEE = String.raw`(processing|transaction|payment|service|shipping|application|monthly|late|cancell?ation|restocking|conversion|arbitration|network|additional|counter(ed|ing)?|response|compliance)`;
const NOT_DISPUTED = String.raw`payouts?|balance|refund(ed)?|credited|up to|over|under|than|least|cover(age)?|net|shipping|tax|vat|subtotal|discount|limit|save|deposit|reserve|price|(this|last) (month|year)|to date|so far|start(s|ing)? (at|from)|as (low|little) as`;

const CUES_BEFORE = {
  ignored: cue(`(${NOT_DISPUTED})( amount| total)?|${OTHER_FEE} fees?( amount)?`),
  fee: cue(`(${DISPUTE}|received|admin(istration)?) (fees?|charge|costs?)( amount)?`),
  someFee: cue('fees?( amount)?'),
  total: cue(
    'total (amount )?(debited|deducted|withdrawn|withheld|held)|(debited|deducted|withdrawn) (amount|total)|a total of',
  ),
  disputed: cue(
    String.raw`(disputed?|charge ?back|claim|inquiry) (amount|total|value)|amount (disputed|in dispute|charged back|of the ${DISPUTE})|disput(ed|ing)( (their|an?|the|your))?(?=:? ?$)|${DISPUTE}(?=: ?$)|${DISPUTE}( (?!fee)[\w#]+){0,5}? (for|of|totall?ing|amount of)( (the )?(remaining|remainder of|other|full|whole|only))?(?=:? ?$)`,
  ),
  // What the customer asks back may be less than they paid.
  claimed: cue(
    '(ask(s|ing|ed)? for|request(s|ing|ed)?|seek(s|ing)|wants)( an?)?( partial| full)? refund of|claim(s|ing)(?= ?$)',
  ),
  paid: cue('amount|total|(payment|charge|transaction|purchase|order) (of|for)(?=:? ?$)'),
};

// A word that is followed by a colon, "of" or a number belongs to the next value.
const trailing = (source) =>
  new RegExp(String.raw`^\)? ?\(?(${source})\b(?! ?:| (of|is|amount|fees?|date)\b| [$€£\d])`);
const CUES_AFTER = [
  [
    'ignored',
    trailing(
      `(\\w+ )?${OTHER_FEE} fee|(to|if you) (counter|contest|challenge)|fee (to|if you|for) (counter|contest|challeng|respond)\\w*|(\\w+ ){0,5}payout|refund|(was|has been) refunded|(a|per) (year|month)|off|in (shipping|tax)`,
    ),
  ],
  ['fee', trailing(`([\\w-]+ ){0,2}(${DISPUTE}|received|admin(istration)?) fee`)],
  ['someFee', trailing('(in )?fees?')],
  [
    'disputed',
    trailing(
      `${DISPUTE}|((payment|charge) )?(is|was|has been) (being )?(disputed|charged back)|disputed|in dispute`,
    ),
  ],
  ['paid', trailing('payment|charge|transaction|purchase|order')],
];

function roleOf(text, sum, previous) {
  const words = wordsAround(text, sum.start, sum.end);
  const before = words.before.slice(Math.max(0, words.before.length - (sum.start - (previous?.end ?? 0))));
  const roleBefore = nearestCue(before, CUES_BEFORE);
  const isLabelled = /(:|\b(amount|fee)) ?\(?$/.test(before);
  const isConversion =
    previous && /^ ?\((about |approx\.? |≈ ?|~)?$/.test(before) && words.after.startsWith(')');
  if (isConversion || (!sum.isMarked && !isLabelled)) return 'ignored';
  const roleAfter = CUES_AFTER.find(([, pattern]) => pattern.test(words.after))?.[0];
  if (roleBefore && isLabelled) return roleBefore;
  if (roleAfter && (roleAfter !== 'paid' || !roleBefore)) return roleAfter;
  if (previous && /^ ?\+ ?$/.test(before) && /^($|\)|\.| (was|has|is)\b)/.test(words.after)) return 'added';
  return roleBefore ?? 'bare';
}

const firstOf = (sums, roles) =>
  roles.map((wanted) => sums.filter(({ role }) => role === wanted)).find((found) => found.length) ?? [];

/** The same digits with a currency code and without are one sum, and the code says more. */
const withoutRepeats = (sums) =>
  sums
    .map((sum) => sums.find(({ digits, code }) => code && digits === sum.digits && !sum.code) ?? sum)
    .filter(
      (sum, index, all) =>
        all.findIndex(({ digits, code }) => digits === sum.digits && code === sum.code) === index,
    );

function valued(sum, likely) {
  const currency = currencyOf(sum, likely);
  const minor = minorOf(sum.digits, currency || 'USD');
  return minor === undefined ? [] : { ...sum, currency, minor };
}

const differing = (sums) =>
  sums.filter(
    (sum, index) =>
      sums.findIndex(({ minor, currency }) => minor === sum.minor && currency === sum.currency) === index,
  );

/** A plain "Fee" with cents, or beside a net amount, is the cost of taking the payment. */
function feesAmong(sums, text) {
  const hasNet = /^net\b/im.test(text);
  const isOfPayment = ({ role, digits }) => role === 'someFee' && (hasNet || /[.,](?!00)\d\d$/.test(digits));
  return firstOf(
    sums.filter((sum) => !isOfPayment(sum)),
    ['fee', 'someFee', 'added'],
  );
}

/** Takes out a total that holds the fee, and gives its standing to the part that is the disputed amount. */
function withoutTotals(text, sums, fee) {
  if (!fee) return sums;
  const isPartOf = (total) => (part) =>
    part.minor > 0 && part !== total && part.role !== fee.role && part.minor + fee.minor === total.minor;
  const saysSo = ({ start, end }) =>
    /^[ ,(]*(which |that |this )?incl/.test(wordsAround(text, start, end).after) ||
    /\binclud\w+( \w+){0,3} fee/.test(wordsAround(text, start, end).before);
  const totals = sums.filter((sum) => sums.some(isPartOf(sum)) || saysSo(sum));
  return sums
    .filter((sum) => !totals.includes(sum))
    .map((sum) =>
      sum.role === 'bare' && totals.some((total) => isPartOf(total)(sum))
        ? { ...sum, role: 'disputed' }
        : sum,
    );
}

const MOST_SUMS = 60;
const STATED_CURRENCY =
  /\b(?:currency: |amount \((?=\w{3}\))|(?:amounts|figures|prices|values) (?:are |shown |stated |quoted )*in )([a-z]{3})\b/i;

/** The sums that may be the disputed amount, and the fee if there is just one. Each is { minor, currency }. */
export function amountsIn(text, ownCurrency) {
  const stated = STATED_CURRENCY.exec(text)?.[1].toUpperCase();
  const likely = isCurrency(stated) ? stated : ownCurrency;
  const sums = sumsIn(text)
    .slice(0, MOST_SUMS)
    .map((sum, index, all) => ({ ...sum, role: roleOf(text, sum, all[index - 1]) }));
  const feesIn = (currency) =>
    differing(withoutRepeats(feesAmong(sums, text)).flatMap((sum) => valued(sum, currency)));
  const positive = sums.flatMap((sum) => valued(sum, likely)).filter(({ minor }) => minor > 0);
  const parts = withoutTotals(text, positive, feesIn(likely)[0]);
  const best = firstOf(parts, ['disputed', 'claimed', 'paid', 'bare']);
  // More cannot be disputed than was paid, so a larger sum may hold a fee that the notice does not name.
  const paid = parts.filter(({ role }) => role === 'paid');
  const exceedsPaid = (sum) =>
    paid.every(({ minor, currency }) => currency === sum.currency && minor < sum.minor);
  const amounts = differing(withoutRepeats(best.some(exceedsPaid) ? [...paid, ...best] : best));
  const fees = feesIn(amounts[0]?.currency || likely);
  const money = ({ minor, currency }) => ({ minor, currency });
  return { amounts: amounts.map(money), fee: fees.length === 1 ? money(fees[0]) : undefined };
}
