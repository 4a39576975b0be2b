import { findCards } from './cards';
import { spanOf } from './pageText';
import { referencesOf } from './references';

const EMAIL = /[\w.+-]{1,64} ?@ ?[a-z\d-]{2,63}(?:\.[a-z\d-]{1,63}){0,4}(?:\.[a-z]{2,24}| com\b)/gi;
const NOBODY =
  /^(no-?reply|do-?not-?reply|support|help|info|hello|contact|service|sales|orders?|billing|mailer|notifications?|receipts?|team|privacy|legal|returns|disputes?)\b/;
const ACCOUNT =
  /\b(?:account|acct|a\/c|routing|aba|sort code|bsb)(?:[\s#:.]|number|no|is)*(\d{6,18}|\d{2,4}(?:[ -]\d{2,7}){1,4})\b(?![.,/]\d)/gi;
const IBAN = /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){2,7}(?: ?[A-Z\d]{1,3})?\b/g;
const STAFF_NOTE = /\b(?:staff|internal|private) (?:note|comment)s?:/gi;

const lettersOf = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d ]/g, '');
const squash = (text) => lettersOf(text).replace(/ /g, '');

/** Whether an address is the customer's, the merchant's, or no person's. */
function belongsToTheCase(address, { customerEmail, customerName }, businessName) {
  const [mailbox, domain] = address.toLowerCase().replace(/ /g, '').split('@');
  if (NOBODY.test(mailbox) || squash(address) === squash(customerEmail)) return true;
  const names = lettersOf(customerName).split(' ').filter(Boolean);
  const spellings = [names.join(''), names[0] + names.at(-1), names[0]?.[0] + names.at(-1)];
  if (names.length > 1 && spellings.includes(squash(mailbox).replace(/\d+$/, ''))) return true;
  const shop = (text) => squash(text).replace(/and|(llc|ltd|inc)$/g, '');
  return shop(businessName).length > 3 && shop(domain.split('.')[0]) === shop(businessName);
}

function hasIbanChecksum(written) {
  const code = written.replace(/ /g, '');
  const digits = [...code.slice(4), ...code.slice(0, 4)].map((sign) => parseInt(sign, 36)).join('');
  return code.length >= 15 && [...digits].reduce((rest, digit) => (rest * 10 + Number(digit)) % 97, 0) === 1;
}

const isAccountNumber = (written) =>
  written.replace(/\D/g, '').length >= 6 && !/^\d{4}-\d\d-\d\d$|^\d\d-\d\d-\d{4}$/.test(written);

/** Spans that the bank has no need to see, each with its `kind`: card, email, account or note. */
export function findPrivateDetails(pageText, dispute, businessName) {
  const { text } = pageText;
  const spans = (kind, pattern, isPrivate = () => true) =>
    [...text.matchAll(pattern)].filter(isPrivate).map((match) => ({ kind, ...spanOf(match, match[1]) }));
  const cards = findCards(pageText, referencesOf(dispute));
  const isCard = ({ start }) => cards.some((card) => card.start === start);
  return [
    ...cards.map(({ secret }) => ({ kind: 'card', ...secret })),
    ...spans('email', EMAIL, ([address]) => !belongsToTheCase(address, dispute, businessName)),
    ...spans('account', ACCOUNT, ([, number]) => isAccountNumber(number)).filter((span) => !isCard(span)),
    ...spans(
      'account',
      IBAN,
      ({ 0: code, index }) =>
        hasIbanChecksum(code) || /IBAN\W{0,3}$/.test(text.slice(Math.max(0, index - 8), index)),
    ),
    ...spans('note', STAFF_NOTE),
  ];
}
