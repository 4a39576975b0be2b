import { groundsOf, routeOf } from '../decision/route';
import { COMMON, TEMPLATES } from './templates';

export const fitsProduct = (productType) => (entry) => !entry.types || entry.types.includes(productType);

/** A network's own rule is offered unless the reason code names another network. */
const appliesTo = (dispute) => (entry) => {
  const { network, code, route } = groundsOf(dispute);
  return (
    fitsProduct(dispute.productType)(entry) &&
    (!entry.network || !network || entry.network === network) &&
    (entry.only?.includes(code) ?? true) &&
    !entry.except?.includes(code) &&
    (entry.routes?.includes(route) ?? true)
  );
};

function offered(part, dispute) {
  const own = routeOf(dispute) === 'ordinary' ? TEMPLATES[dispute.reasonCategory][part] : [];
  return [...own, ...(COMMON[part] ?? [])].filter(appliesTo(dispute));
}

/** What the customer claims, what must be proved, and the common mistakes. */
export function briefingFor({ reasonCategory }) {
  const { claim, prove, mistakes } = TEMPLATES[reasonCategory];
  return { claim, prove, mistakes };
}

export const questionsFor = (dispute) => offered('questions', dispute);
export const defencesFor = (dispute) => offered('defences', dispute);
export const acceptSituationsFor = (dispute) => offered('acceptWhen', dispute);

export const ALL_DEFENCES = Object.entries({ ...TEMPLATES, '': COMMON }).flatMap(([reason, { defences }]) =>
  defences.map((defence) => ({ reason, ...defence })),
);

export const REFUND_DEFENCES = ['refunded', 'part_refunded'];

/** An amount refunded says which of the two refund defences holds, whichever was ticked. */
function withRefund(keys, { refundedMinor, amountMinor }) {
  const [full, part] = REFUND_DEFENCES;
  const byAmount = refundedMinor > 0 && (refundedMinor < amountMinor ? part : full);
  const refund = byAmount || REFUND_DEFENCES.find((key) => keys.includes(key));
  return [...keys.filter((key) => !REFUND_DEFENCES.includes(key)), refund];
}

/** The defences that the merchant chose, directly or by a Yes. */
export function chosenDefences(dispute) {
  const byAnswer = questionsFor(dispute)
    .filter(({ key }) => dispute.answers[key] === 'yes')
    .map(({ yes }) => yes.defence);
  const keys = withRefund([...dispute.defences, ...byAnswer], dispute);
  return defencesFor(dispute).filter(({ key }) => keys.includes(key));
}

export const chosenAcceptSituations = (dispute) =>
  acceptSituationsFor(dispute).filter(({ key }) => dispute.acceptSituations.includes(key));

/** A reason's own wording of an item wins over the common one. The receipt always leads. */
function entriesFor(reason) {
  const own = TEMPLATES[reason].items;
  const shared = COMMON.items.filter(
    (entry) => !own.some(({ templateKey }) => templateKey === entry.templateKey),
  );
  return [
    ...shared.filter(({ required }) => required),
    ...own,
    ...shared.filter(({ required }) => !required),
  ];
}

const isCommon = (entry) => COMMON.items.some(({ templateKey }) => templateKey === entry.templateKey);

/**
 * The items that a case should have. `isCore` marks those that the reason itself requires, and `isRuledOut`
 * an optional one that a No has already answered.
 */
export function templateFor(dispute) {
  const defences = chosenDefences(dispute);
  const answered = (answer) => questionsFor(dispute).filter(({ key }) => dispute.answers[key] === answer);
  const demanded = [...defences, ...answered('yes').map(({ yes }) => yes)].flatMap(
    ({ requires = [] }) => requires,
  );
  const denied = answered('no').flatMap(({ proof = [] }) => proof);
  const waived = defences.flatMap(({ waives = [] }) => waives);
  // A full refund answers any claim, so only the receipt still has to be found.
  const isSettled = defences.some(({ settles }) => settles);
  const isNeeded = ({ templateKey, optionalFor = [] }) =>
    isSettled
      ? templateKey === 'receipt'
      : !waived.includes(templateKey) && !optionalFor.includes(dispute.productType);
  return entriesFor(dispute.reasonCategory)
    .filter((entry) => routeOf(dispute) === 'ordinary' || isCommon(entry))
    .filter(fitsProduct(dispute.productType))
    .filter((entry) => !entry.onlyForDefence || demanded.includes(entry.templateKey))
    .map((entry) => {
      const isCore = entry.required && isNeeded(entry);
      const required = isCore || demanded.includes(entry.templateKey);
      return { ...entry, isCore, required, isRuledOut: !required && denied.includes(entry.templateKey) };
    });
}

/** Looked up on read, so a corrected template reaches existing cases. Empty for the merchant's own items. */
export const guidanceFor = ({ reason, templateKey }) =>
  (reason && entriesFor(reason).find((entry) => entry.templateKey === templateKey)) || {};
