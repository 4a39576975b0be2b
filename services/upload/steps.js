import MurmurHash3 from 'imurmurhash';

import { spelledDay } from '../../utils/dates';
import { formatBytes, listOf, plural } from '../../utils/words';
import { arguedDefences } from '../decision/answers';
import { letterFacts } from '../letter/facts';
import { shortLetter } from '../letter/shortForms';
import { topicText } from '../letter/topics';

/** The allow-list of short fields. */
function factsFor(dossier, today) {
  const { productType, carrier, trackingNumber, shippingAddress } = dossier.dispute;
  const { shipped, delivered } = letterFacts(dossier, today);
  if (productType !== 'physical') return { served: delivered && spelledDay(delivered) };
  return { carrier, trackingNumber, shippingAddress, shipped: shipped && spelledDay(shipped) };
}

/** The app holds neither ID, so these steps only say where to find one, and only when the case rests on it. */
const NEEDS_LOOKING_UP = {
  refundId: (defences) => defences.includes('refunded'),
  otherChargeId: (defences) => defences.includes('two_orders'),
};

function contentsOf({ key, name, letters, pageCount }) {
  if (!letters) return name.endsWith('.pdf') && plural(pageCount, 'page');
  const exhibits = letters.length > 0 && `${letters.length > 1 ? 'Exhibits' : 'Exhibit'} ${listOf(letters)}`;
  return [key === 'packet' && 'Letter', exhibits].filter(Boolean).join(', ');
}

const fileStep = (file) => ({
  file,
  detail: [file.name, contentsOf(file), formatBytes(file.byteSize)].filter(Boolean).join(' · '),
});

const wholeFileOf = ({ names, uploadByteSize, uploadPageCount }) => ({
  key: 'packet',
  name: names.upload,
  byteSize: uploadByteSize,
  pageCount: uploadPageCount,
});

/**
 * A form's boxes in order, each with its `text` or its `file`. A box with nothing to put in it is skipped.
 * `cutFiles` are the packet's slot files or pictures; without them the packet goes whole.
 * A step's `tick` changes with what it gives, and with the form and its deadline, so that a tick never stands
 * for an older text or file, or for an earlier round.
 */
export function stepsOf(form, dossier, { businessName, today, cutFiles }) {
  const packet = dossier.packets.at(-1);
  const voice = { businessName, today };
  const facts = factsFor(dossier, today);
  const files = cutFiles ?? [wholeFileOf(packet)];
  const texts = (text) => (text ? [{ text }] : []);
  const filesFor = ({ key }) => files.filter((file) => file.key === key).map(fileStep);
  const defences = arguedDefences(dossier, today).map(({ key }) => key);
  const GIVEN = {
    fact: ({ key }) => texts(facts[key]),
    topic: ({ key }) => texts(topicText(key, dossier, voice, form.textLimit)),
    letter: () => texts(shortLetter(dossier, voice, form.textLimit)),
    lookUp: ({ key }) => (NEEDS_LOOKING_UP[key](defences) ? [{}] : []),
    slot: filesFor,
    packet: filesFor,
    pictures: ({ label }) =>
      (cutFiles ?? []).map((file, index) => ({
        ...fileStep(file),
        key: file.key,
        label: `${label} ${index + 1}`,
        isVerified: true,
      })),
  };
  return form.boxes
    .flatMap((box) => GIVEN[box.gives](box).map((given) => ({ ...box, ...given })))
    .map(({ key, label, isVerified = false, note, text, file, detail }) => {
      const content = [form.key, dossier.dispute.dueDate, text, file && packet.id + file.name].join();
      return {
        key,
        label,
        isVerified,
        note,
        text,
        file,
        detail,
        tick: `${key}:${new MurmurHash3(content).result()}`,
      };
    });
}
