import { space } from '../../theme/spacing';
import { Copy, Meter, Panel } from '../ui';

/** Where to find the form, and how much of it is done. */
export default function FormPanel({ form: { open, advice }, done, total }) {
  return (
    <Panel lead style={{ gap: space.sm, paddingTop: space.md }}>
      <Copy variant="item" testID="upload-progress">
        <Copy variant="display">
          {done} of {total}
        </Copy>{' '}
        done
      </Copy>
      <Meter label="Steps done" fraction={total ? done / total : 0} />
      <Copy variant="detail">{[open, advice].filter(Boolean).join(' ')}</Copy>
    </Panel>
  );
}
