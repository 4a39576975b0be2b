/** A case keeps the odds that it had, as if the merchant had set them, and its choices keep their meaning. */
export function upgradeDecision(dispute) {
  const { setByMerchant = [], defences = [], acceptSituations = [], productType } = dispute;
  const renamed = (key) => (key === 'matched' && productType === 'service' ? 'as_agreed' : key);
  return {
    ...dispute,
    setByMerchant: [...new Set([...setByMerchant, 'winProbability'])],
    defences: defences.map(renamed),
    acceptSituations: acceptSituations.filter((key) => key !== 'no_consent'),
    answers: acceptSituations.includes('no_consent') ? { consented: 'no' } : {},
  };
}

/** Work kept from an earlier reason is set aside. */
export const upgradeChecklist = (items, siblings) =>
  items.map((item) => ({
    ...item,
    isAside: Boolean(item.reason && siblings.case && item.reason !== siblings.case.reasonCategory),
  }));
