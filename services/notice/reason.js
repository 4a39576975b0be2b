import { caseRecord } from '../../records/case';
import { kindOf } from '../cases/kinds';
import { lookUpReasonCode } from '../cases/reasonCodes';
import { reasonsMentionedIn } from '../cases/reasonWords';
import { onlyOne } from './layout';

const CODE = String.raw`(?:[A-Z]{1,2}\d{1,4}|\d{2}[.,]\d(?:\.\d)?|\d{2,4})(?![\w]|[.,]\d)`;
const NETWORK = 'Visa|VISA|Master[Cc]ard|Amex|AMEX|American Express|Discover';
const STATED_REASON =
  /\b(?:reason(?: code| description| given| for (?:the )?(?:dispute|chargeback|claim))?|category|dispute type)(?: ?[:=-]| is| was)\s?"?([^\n"]{2,120}?)(?="|\. |\.?$|;| \/ [A-Z][\w ]+:)|\b(?:as|reason|for) "([^\n"]{2,60})"/gim;
const STATED_CODE = new RegExp(
  String.raw`(?:(${NETWORK}) )?(?:(?:[Rr]eason|[Cc]hargeback|[Dd]ispute|[Nn]etwork) [Cc]ode|REASON CODE|[Cc]ondition|\bRC):? ?#?(?:(${NETWORK}) )?(${CODE})`,
  'g',
);
// After a network's name, four digits may be the card's last four, so only dotted and lettered codes count there.
const NETWORK_CODE =
  /\b(Visa|VISA|Amex|AMEX|Discover)()(?: code)? \(?(1[0-3]\.\d(?:\.\d)?|[A-Z]{1,2}\d\d)(?![\w]|[.,]\d)/g;
const CODE_IN_REASON = new RegExp(String.raw`(?:^|\(|- )(?:(${NETWORK}) )?()(?:code )?(${CODE})`, 'g');
const UNUSUAL =
  /\b(non-?compliant|pre-compliance|insufficient[ _]funds|incorrect[ _]account[ _]details|bank[ _]cannot[ _]process|debit[ _]not[ _]authori[sz]ed)\b/i;

const reasonsOf = (words) => lookUpReasonCode(words).reasons;

/** A listed code, with its network only where the code alone would mean something else. */
function codeOf([, before, after, code]) {
  const named = `${before || after || ''} ${code}`.trim();
  const { network, reasons } = lookUpReasonCode(named);
  if (!reasons.length) return [];
  return lookUpReasonCode(code).network === network ? code.replace(',', '.') : named;
}

/** The reason and its code. Where the code and the words disagree, the merchant chooses. */
export function reasonIn(notice) {
  // A PDF's table leaves only a space after the label.
  const text = notice.replace(/^(Reason) (?!Code|CODE)(?=[A-Z\d][^:\n]*$)/gm, '$1: ');
  const stated = [...text.matchAll(STATED_REASON)].map(([, labelled, quoted]) => (labelled ?? quoted).trim());
  const code = onlyOne(
    [
      ...text.matchAll(STATED_CODE),
      ...text.matchAll(NETWORK_CODE),
      ...stated.flatMap((words) => [...words.matchAll(CODE_IN_REASON)]),
    ].flatMap(codeOf),
  );
  const phrases = stated.map((words) =>
    words
      .replace(new RegExp(CODE, 'g'), '')
      .replace(/\(.*\)/, '')
      .trim(),
  );
  const phrase = phrases.find((words) => reasonsOf(words).length);
  const unusual = UNUSUAL.exec(text)?.[0];
  const byCode = reasonsOf(code ?? '');
  const words = phrase ?? unusual;
  const inProse = byCode.length === 1 ? [] : reasonsMentionedIn(text);
  const byWords = words ? phrases.concat(words).flatMap(reasonsOf) : inProse;
  const agreed =
    byCode.length && byWords.length
      ? byWords.filter((reason) => byCode.includes(reason))
      : [...byCode, ...byWords];
  const isRoute = words && kindOf({ reasonCode: words }) !== 'chargeback';
  const name = /^(that|the|they) /i.test(words) ? undefined : words;
  const reasonCode = isRoute ? words : (code ?? name);
  return {
    reasonCategory: onlyOne(agreed),
    reasonCode: reasonCode?.length <= caseRecord.limits.reasonCode ? reasonCode : undefined,
  };
}

const INQUIRY =
  /(?<!\b(?:any|your|general|further|an earlier|not an) )\b(inquiry|enquiry|retrieval|request for information|early fraud warning|warning_needs_response)\b/i;
const CHARGEBACK = /\bcharge ?back\b(?! (fee|protection))/i;
const ESCALATED =
  /\b(has been|was|has|have) escalated|\b(has become|became|turned into|is now) a (formal |full )?(chargeback|dispute)/i;
const STATED_STAGE = /^(?:[\w ]*(?:type|kind|stage|status)): (.*)$/gim;
// PayPal calls its inquiry a dispute.
const BEFORE_A_CLAIM =
  /\b(before it(?: is|'s)? escalate[sd]|(can|may|could) escalate \w+( \w+)?) to a claim/i;
const OPENING = 300;

/** A notice says what it is at its start. Later on, each kind speaks of the other. */
export function stageIn(text) {
  if (ESCALATED.test(text)) return 'chargeback';
  if ([...text.matchAll(STATED_STAGE)].some(([, value]) => INQUIRY.test(value))) return 'inquiry';
  if (BEFORE_A_CLAIM.test(text)) return 'inquiry';
  const [inquiry, chargeback] = [text.search(INQUIRY), text.search(CHARGEBACK)];
  if (inquiry >= 0 && inquiry < OPENING && (chargeback < 0 || inquiry < chargeback)) return 'inquiry';
  return chargeback >= 0 ? 'chargeback' : undefined;
}
