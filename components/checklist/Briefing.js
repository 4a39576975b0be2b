import { briefingFor } from '../../services/checklist/guidance';
import { space } from '../../theme/spacing';
import { Copy, Fold, Panel, Stack } from '../ui';
import AnswerFold from './AnswerFold';

export default function Briefing({ dispute, onEdit }) {
  const { claim, prove, mistakes } = briefingFor(dispute);
  return (
    <Panel rows>
      <Stack gap="xs" style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
        <Copy variant="detail" color="inkSoft">
          {claim}
        </Copy>
        <Copy variant="label">{prove}</Copy>
      </Stack>
      <Fold title="Common mistakes">
        {mistakes.map((mistake) => (
          <Copy key={mistake} variant="detail">
            • {mistake}
          </Copy>
        ))}
      </Fold>
      <AnswerFold dispute={dispute} onEdit={onEdit} />
    </Panel>
  );
}
