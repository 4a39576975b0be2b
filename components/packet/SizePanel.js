import { LIMITS_AS_OF, UPLOAD_LIMITS } from '../../services/packet/uploadLimits';
import { space } from '../../theme/spacing';
import { formatBytes, plural } from '../../utils/words';
import { Cells, Choice, Fold, Panel, Stack, Stat } from '../ui';

const PROCESSORS = Object.fromEntries(Object.entries(UPLOAD_LIMITS).map(([key, { name }]) => [key, name]));

export default function SizePanel({
  plan: { pageCount, byteSize, limit, isMeasured, isOverPages, isOverBytes },
  uploadLimit,
  onChange,
}) {
  const allowed = [formatBytes(limit.bytes), limit.pages && plural(limit.pages, 'page')]
    .filter(Boolean)
    .join(', ');
  return (
    <Panel rows>
      <Stack style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
        <Cells>
          <Stat
            label={isMeasured ? 'Pages' : 'Pages, about'}
            testID="planned-pages"
            value={pageCount}
            color={isOverPages ? 'badInk' : 'ink'}
          />
          <Stat
            label={isMeasured ? 'Size' : 'Size, about'}
            value={formatBytes(byteSize)}
            color={isOverBytes ? 'badInk' : 'ink'}
          />
        </Cells>
      </Stack>
      <Fold title="Upload limit" summary={`${limit.name}: ${allowed}`}>
        <Choice
          label="Where will you upload it?"
          options={PROCESSORS}
          value={uploadLimit}
          onChange={onChange}
          hint={`Limits as of ${LIMITS_AS_OF}; your notice is the authority. Mastercard takes 19 pages everywhere, so that applies unless the reason code names another network. ${limit.note ?? ''}`}
        />
      </Fold>
    </Panel>
  );
}
