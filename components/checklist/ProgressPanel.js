import { space } from '../../theme/spacing';
import { Copy, Meter, Panel, Spread } from '../ui';

export default function ProgressPanel({ progress: { done, total } }) {
  return (
    <Panel style={{ gap: space.sm, paddingTop: space.md }}>
      <Spread style={{ alignItems: 'baseline' }}>
        <Copy variant="item" testID="progress">
          <Copy variant="display">
            {done} of {total}
          </Copy>{' '}
          required done
        </Copy>
        <Copy variant="detail" color="inkSoft">
          {done === total ? 'All in' : `${total - done} to go`}
        </Copy>
      </Spread>
      <Meter label="Required items done" fraction={total ? done / total : 1} />
    </Panel>
  );
}
