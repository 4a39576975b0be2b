import { formatBytes, plural } from '../../utils/words';
import { standingOf } from '../packet/plan';
import { uploadLimitOf } from '../packet/uploadLimits';

const HOLD_UPS = {
  none: { title: 'There is no packet yet', text: 'Generate the PDF first.' },
  outOfDate: {
    title: 'The packet is out of date',
    text: 'The case has changed since it was made, so its texts and files would not agree. Regenerate it first.',
  },
  over: { title: 'The packet is over its limit', text: 'Packet preview names the cuts that make it fit.' },
};

/**
 * Why the latest packet must not be uploaded yet, or null when it may. A packet made for another
 * limit than the form's own is held to both, and `limitKey` then names the one to make it for.
 */
export function holdUpOf(form, { dispute, packets }, plan) {
  const packet = packets.at(-1);
  const holdUp = HOLD_UPS[packet ? standingOf(packet, plan) : 'none'];
  if (holdUp || !form.name) return holdUp ?? null;
  const { key, bytes, pages, takesPictures } = uploadLimitOf({ ...dispute, uploadLimit: form.key });
  const misfit = [
    takesPictures && plan.limit.key !== key && 'only pictures',
    packet.uploadPageCount > (pages ?? Infinity) && `at most ${plural(pages, 'page')}`,
    packet.uploadByteSize > bytes && `at most ${formatBytes(bytes)}`,
  ].find(Boolean);
  if (!misfit) return null;
  return {
    title: `The packet does not fit ${form.name}`,
    text: `It was made for another limit, and ${form.name} takes ${misfit}.`,
    limitKey: key,
  };
}
