import { boxBetween, unturnBox } from '../../../utils/boxes';
import { ascending, runsOf } from '../../../utils/lists';

// Format 1 cut a picture, once turned, into parts of one height that overlapped by this share of its width.
const OVERLAP = 0.12;

/** The regions that none of the kept parts showed. */
function leftOutOf({ omittedParts = [], rotation = 0, prepared: { parts } }) {
  const { width = 1, height = 1 } = parts[0];
  const step = height - width * OVERLAP;
  const whole = step * (parts.length - 1) + height;
  return runsOf([...omittedParts].sort(ascending)).map((run) => {
    const top = run[0] === 0 ? 0 : (step * (run[0] - 1) + height) / whole;
    const bottom = run.at(-1) === parts.length - 1 ? 1 : (step * (run.at(-1) + 1)) / whole;
    return { page: 1, box: unturnBox(boxBetween(0, top, 1, bottom), rotation) };
  });
}

/** Format 1 guessed the look from the file's type. Such a guess gives way to one from the content. */
function lookOf({ look = null, mimeType, omittedParts }) {
  const guess = mimeType === 'image/png' ? 'screenshot' : 'object';
  return look === guess && !omittedParts?.length ? null : look;
}

function upgradeFile(file, checklist) {
  const isForMerchant = checklist.some(
    ({ templateKey, evidenceIds }) => templateKey === 'claim_details' && evidenceIds?.includes(file.id),
  );
  const { prepared, omittedParts, ...kept } = file;
  return {
    ...kept,
    pageCount: prepared.pageCount ?? 1,
    leftOut: leftOutOf(file),
    look: lookOf(file),
    // Linking a file gave it the item's label, which may be private.
    caption: checklist.some(({ label }) => label === file.caption) ? '' : file.caption,
    included: file.included && !isForMerchant,
  };
}

export const upgradeEvidence = (evidence, { checklist = [] }) =>
  evidence.map((file) => upgradeFile(file, checklist));
