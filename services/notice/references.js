import { readSaleFact } from '../cases/saleFacts';
import { PROCESSORS } from '../processors/processors';
import { onlyOne } from './layout';

// It holds a digit, and is not the start of a sum, a date or a span of days.
const ID = String.raw`#?((?=[\w-]*\d)[A-Za-z0-9][\w-]*[A-Za-z0-9]|\d)(?![\w-]|[.,/:]\d| (?:days?|hours?|items?|[A-Z]{3}\b(?<=USD|EUR|GBP)))`;
const NUMBERED = String.raw`(?: (?:id|number|no\.?|ref(?:erence)?\.?)(?: is)?| ?#)`;
const idAfter = (label) => new RegExp(String.raw`\b(?:${label}) ?[:-]? ?${ID}`, 'gi');

const PATTERNS = {
  orderRef: [
    idAfter(`order(?:${NUMBERED}| code|(?=:| [\\w-]{3}))`),
    idAfter(`invoice${NUMBERED}|merchant reference`),
  ],
  disputeId: [
    /\b((?:du|dp)_\w{6,}|PP-[DR]-[\w-]*\d)\b/g,
    idAfter(`(?:dispute|chargeback|inquiry|claim|case)${NUMBERED}`),
  ],
  transactionId: [idAfter(`(?:transaction|payment|charge)${NUMBERED}`), /\b((?:ch|pi|py)_\w{6,})\b/g],
  customerName: [
    /(?:^|[.;/] )(?:customer|buyer|card ?holder)(?:'s)?(?: name)?: ([^\n\d@<(,;:/]{2,80}?)(?=\.?$| ?[<(;/]| \S+@)/gim,
  ],
  customerEmail: [
    /\b(?:customer|buyer|card ?holder)(?:'s)?(?: name| e-?mail(?: address)?)?: (?:[^\n@:]{0,80}[ <(])?([\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+)/gi,
  ],
  cardLastFour: [
    /\b(?:card|visa|mastercard|amex|american express|discover)\b:? ?(?:number:? )?\(?(?:ending(?: in| with)?:?|last (?:4|four)(?: digits)?:?|[•*x·.][•*x·. -]{1,18}) ?(\d{4})\b(?![ -]?\d)/gi,
  ],
};
const NOT_A_NAME = /^(n\/?a|none|unknown|guest|not \w+)$|\b(says?|claims?|did|has|is|was|the|not)\b/i;
const A_DAY = /^\d{4}-\d\d-\d\d$/;

function factIn(text, name) {
  const values = PATTERNS[name]
    .map((pattern) => [...text.matchAll(pattern)].map(([, value]) => value.trim()))
    .find((found) => found.length);
  const value = onlyOne(values ?? []);
  const isDoubtful = !value || A_DAY.test(value) || (name === 'customerName' && NOT_A_NAME.test(value));
  return isDoubtful ? undefined : readSaleFact(name, value).value;
}

/** The references and the customer, each only where the notice labels it and gives just one. */
export const referencesIn = (text) =>
  Object.fromEntries(Object.keys(PATTERNS).map((name) => [name, factIn(text, name)]));

const ID_SHAPES = { Stripe: /\b(du|dp)_\w{6}/, PayPal: /\bPP-[DR]-\w/ };
const ABOUT_THE_SALE = /^(to|items?|products?|description|customer|buyer|ship|bill|address)[\w ]*:.*$/gim;
const SENDER = /^(from|processor|sent by): .*$|^[^:\n<]{1,60}<[^\s@]{1,64}@[^\s>]{1,80}>/gim;

const namedIn = (text) =>
  PROCESSORS.filter(({ spelling, inNotices }) =>
    (inNotices ? new RegExp(inNotices, 'm') : spelling).test(text),
  ).map(({ name }) => name);

/** The sender, or else the only processor named, or else the one whose IDs look like this. */
export function processorIn(text) {
  const named = namedIn(text.replace(ABOUT_THE_SALE, ''));
  const byId = Object.keys(ID_SHAPES).filter((name) => ID_SHAPES[name].test(text));
  return onlyOne(namedIn(text.match(SENDER)?.join('\n') ?? '')) ?? onlyOne(named) ?? onlyOne(byId);
}
