import { LIMITS_AS_OF, MASTERCARD_PAGES, UPLOAD_LIMITS } from '../../services/packet/uploadLimits';
import { formatBytes, plural } from '../../utils/words';
import { Choice, Fold } from '../ui';

const PROCESSORS = Object.fromEntries(Object.entries(UPLOAD_LIMITS).map(([key, { name }]) => [key, name]));

export default function LimitFold({ limit: { key, name, bytes, pages, note }, onChange }) {
  const allowed = [formatBytes(bytes), pages && plural(pages, 'page')].filter(Boolean).join(', ');
  const hint = [
    `Limits as of ${LIMITS_AS_OF}; your notice is the authority.`,
    `Mastercard takes ${MASTERCARD_PAGES} pages, so that applies unless the reason code names another network.`,
    note,
  ];
  return (
    <Fold title="Upload limit" summary={`${name}: ${allowed}`}>
      <Choice
        label="Where will you upload it?"
        options={PROCESSORS}
        value={key}
        onChange={onChange}
        hint={hint.filter(Boolean).join(' ')}
      />
    </Fold>
  );
}
