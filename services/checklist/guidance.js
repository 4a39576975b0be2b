import common from './common.json';
import templates from './templates.json';

export const fitsProduct = (productType) => (entry) => !entry.types || entry.types.includes(productType);

/** What the customer claims, what must be proved, and the common mistakes. */
export function briefingFor({ reasonCategory }) {
  const { claim, prove, mistakes } = templates[reasonCategory];
  return { claim, prove, mistakes };
}

export const defencesFor = ({ reasonCategory, productType }) =>
  [...templates[reasonCategory].defences, ...common.defences].filter(fitsProduct(productType));

export const chosenDefences = (dispute) =>
  defencesFor(dispute).filter(({ key }) => dispute.defences.includes(key));

export const acceptSituationsFor = ({ reasonCategory, productType }) =>
  templates[reasonCategory].acceptWhen.filter(fitsProduct(productType));

export const chosenAcceptSituations = (dispute) =>
  acceptSituationsFor(dispute).filter(({ key }) => dispute.acceptSituations.includes(key));

/** A reason's own wording of an item wins over the common one. The receipt always leads. */
function entriesFor(reason) {
  const own = templates[reason].items;
  const shared = common.items.filter(
    (entry) => !own.some(({ templateKey }) => templateKey === entry.templateKey),
  );
  return [
    ...shared.filter(({ required }) => required),
    ...own,
    ...shared.filter(({ required }) => !required),
  ];
}

export function templateFor(dispute) {
  const defences = chosenDefences(dispute);
  const demanded = new Set(defences.flatMap(({ requires }) => requires));
  const waived = new Set(defences.flatMap(({ waives = [] }) => waives));
  // A full refund answers any claim, so only the receipt still has to be found.
  const isSettled = defences.some(({ settles }) => settles);
  const staysRequired = ({ templateKey }) =>
    isSettled ? templateKey === 'receipt' : !waived.has(templateKey);
  return entriesFor(dispute.reasonCategory)
    .filter(fitsProduct(dispute.productType))
    .filter((entry) => !entry.onlyForDefence || demanded.has(entry.templateKey))
    .map((entry) => ({
      ...entry,
      required: demanded.has(entry.templateKey) || (entry.required && staysRequired(entry)),
    }));
}

/** Looked up on read, so a corrected template reaches existing cases. Empty for the merchant's own items. */
export const guidanceFor = ({ reason, templateKey }) =>
  (reason && entriesFor(reason).find((entry) => entry.templateKey === templateKey)) || {};
