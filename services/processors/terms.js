import { formatMoney } from '../../utils/money';
import { formatBytes } from '../../utils/words';
import { kindOf } from '../cases/kinds';
import { UPLOAD_LIMITS } from '../packet/uploadLimits';
import { processorOf } from './processors';

const NO_CORRECTIONS = { feeMinor: null, responseFeeMinor: null, feeRecoverable: null, uploadLimit: null };

const nameKeyOf = ({ processorLabel = '' }) =>
  processorOf(processorLabel)?.key ?? processorLabel.trim().toLowerCase();

const keyOf = (dispute) => `${nameKeyOf(dispute)}/${dispute.currency}`;

const correctionsFor = (dispute, settings) => settings.processorTerms?.[keyOf(dispute)] ?? NO_CORRECTIONS;

export const isSameProcessor = (a, b) => nameKeyOf(a) === nameKeyOf(b);

function listedFor({ processorLabel, currency }) {
  const processor = processorOf(processorLabel);
  const { unverified = [], ...listed } = processor?.fees[currency] ?? {};
  const verified = (name) => (unverified.includes(name) ? undefined : listed[name]);
  return { processor, listed, verified };
}

function responseFeeOf(dispute, usual, { complianceFee } = {}) {
  const kind = kindOf(dispute);
  if (kind === 'inquiry' || kind === 'bank_return') return 0;
  if (kind !== 'compliance' || !complianceFee) return usual;
  const extra = complianceFee[dispute.currency];
  return usual === undefined || extra === undefined ? undefined : usual + extra;
}

/**
 * What a case's processor charges in the case's currency: the merchant's own corrections, or else the
 * verified list. A fee that is not known is undefined, and is then asked for.
 */
export function termsOf(dispute, settings) {
  const { processor, listed, verified } = listedFor(dispute);
  const own = correctionsFor(dispute, settings);
  const usual = own.responseFeeMinor ?? (processor?.chargesToRespond ? verified('responseFee') : 0);
  return {
    feeMinor: dispute.stage === 'inquiry' ? 0 : (own.feeMinor ?? verified('fee')),
    responseFeeMinor: responseFeeOf(dispute, usual, processor ?? {}),
    feeRecoverable: own.feeRecoverable ?? listed.feeReturns ?? processor?.feeReturns ?? false,
    uploadLimit: own.uploadLimit ?? (UPLOAD_LIMITS[processor?.key] ? processor.key : 'safe'),
  };
}

/** Remembers where `changes` differ from the processor's terms. An unusual dispute's fees teach nothing. */
export function withCorrections(settings, dispute, changes) {
  const terms = termsOf(dispute, settings);
  const corrected = Object.keys(NO_CORRECTIONS)
    .filter((name) => name in changes && changes[name] !== terms[name])
    // A fee left blank is 0 too, and says nothing about the next one.
    .filter((name) => changes[name] !== null && (name !== 'feeMinor' || changes[name] > 0))
    .filter((name) => name === 'uploadLimit' || kindOf(dispute) === 'chargeback')
    .map((name) => [name, changes[name]]);
  if (!corrected.length || !nameKeyOf(dispute) || !dispute.isRealCase) return settings;
  const corrections = { ...correctionsFor(dispute, settings), ...Object.fromEntries(corrected) };
  return { ...settings, processorTerms: { ...settings.processorTerms, [keyOf(dispute)]: corrections } };
}

const LISTED_AS = { feeMinor: 'fee', responseFeeMinor: 'responseFee' };

/** Where a fee comes from, with its date, or why it is asked for. `field` is feeMinor or responseFeeMinor. */
export function feeNote(field, dispute, settings, signs) {
  const { processor, listed, verified } = listedFor(dispute);
  const money = (minor, currency = dispute.currency) => formatMoney(minor, currency, signs);
  const name = processor?.name ?? dispute.processorLabel.trim();
  const isResponseFee = field === 'responseFeeMinor';
  const kind = kindOf(dispute);
  if (kind === 'inquiry') return 'An inquiry usually costs no fee.';
  if (isResponseFee && kind === 'compliance' && processor?.complianceFee)
    return `${name} takes ${money(processor.complianceFee.USD, 'USD')} (USD) more to contest a compliance case.`;
  const own = correctionsFor(dispute, settings)[field];
  if (own !== null) return `You last gave ${money(own)} for ${name}.`;
  if (!processor || (isResponseFee && (!processor.chargesToRespond || kind === 'bank_return'))) return '';
  const figure = listed[LISTED_AS[field]];
  if (figure === undefined) return `What does ${name} charge you in ${dispute.currency}?`;
  if (verified(LISTED_AS[field]) === undefined)
    return `What does ${name} charge you? It may be ${money(figure)}.`;
  return `${name} lists ${figure ? money(figure) : 'none'}, as of ${listed.asOf}.`;
}

/** What else naming a known processor has set, in a line. */
export function termsSummary(dispute, settings, signs) {
  if (!processorOf(dispute.processorLabel)) return '';
  const { responseFeeMinor, feeRecoverable, uploadLimit } = termsOf(dispute, settings);
  return [
    responseFeeMinor === undefined && 'Contesting costs extra.',
    responseFeeMinor > 0 && `${formatMoney(responseFeeMinor, dispute.currency, signs)} more to contest.`,
    feeRecoverable && 'A win returns the fee.',
    uploadLimit !== 'safe' && `Uploads up to ${formatBytes(UPLOAD_LIMITS[uploadLimit].bytes)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
