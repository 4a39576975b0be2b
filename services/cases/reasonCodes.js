import { plainDigits } from '../../utils/numbers';
import CODES from './reasonCodes.json';
import { reasonsNamedBy } from './reasonWords';

const CARD_NETWORKS = ['visa', 'mastercard', 'amex', 'discover'];
const NAMED_SOURCE = new RegExp(Object.keys(CODES).join('|'));
const FILLER = /\b(reason|code|condition)\b|[#:]/g;

const compact = (text) => text.toLowerCase().replace(/[^a-z0-9]/g, '');

// Braintree writes Visa's 10.4 as 1040, and drops the 48 from Mastercard's codes.
function spellingsOf(source, code) {
  if (source === 'visa' && code.includes('.')) return [compact(code), compact(code).padEnd(4, '0')];
  if (source === 'mastercard' && code.startsWith('48')) return [code, code.slice(2)];
  return [compact(code)];
}

const ENTRIES = Object.entries(CODES).flatMap(([source, codes]) =>
  Object.entries(codes).map(([code, reasons]) => ({
    source,
    code,
    reasons,
    spellings: spellingsOf(source, code),
  })),
);

function entriesSpelled(text, source) {
  const matches = ENTRIES.filter(
    (entry) => (!source || entry.source === source) && entry.spellings.includes(compact(text)),
  );
  const exact = matches.filter(({ code }) => code === text.replace(/ /g, ''));
  return exact.length ? exact : matches;
}

/** Reads a code as it stands on a notice, with or without the network's name or the code's title, or a reason's words. */
export function lookUpReasonCode(typed) {
  const text = plainDigits(typed)
    .toLowerCase()
    .replace(/(\d) ?[.,] ?(?=\d)/g, '$1.')
    .replace(/american express/, 'amex')
    .replace(/\bmc\b|master card/, 'mastercard');
  const source = NAMED_SOURCE.exec(text)?.[0];
  const rest = text.replace(NAMED_SOURCE, '').replace(FILLER, ' ').trim();
  const leadingCode = /[a-z]{0,2}\d[\d.]*/.exec(rest)?.[0] ?? '';
  const attempts = [[rest, source], [leadingCode, source], [rest], [leadingCode]];
  const matches = attempts.map((attempt) => entriesSpelled(...attempt)).find((found) => found.length) ?? [];
  const [only] = new Set(matches.map((match) => match.source)).size === 1 ? matches : [];
  const isCardCode = CARD_NETWORKS.includes(only?.source);
  const byCode = [...new Set(matches.flatMap(({ reasons }) => reasons))];
  return {
    reasons: byCode.length ? byCode : reasonsNamedBy(rest),
    network: isCardCode ? only.source : (CARD_NETWORKS.find((network) => network === source) ?? null),
    code: isCardCode ? only.code : null,
  };
}

/**
 * A code with one meaning picks the reason. Otherwise the merchant's own choice stands if the code allows it,
 * and is cleared if not, so that they are asked and nothing is guessed.
 */
export function reasonFor(code, chosen) {
  const { reasons } = lookUpReasonCode(code);
  if (reasons.length === 1) return reasons[0];
  return !reasons.length || reasons.includes(chosen) ? chosen : null;
}
