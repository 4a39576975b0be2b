import { briefingFor } from '../../services/checklist/guidance';
import { Copy, Fold } from '../ui';

export default function Briefing({ dispute }) {
  const { claim, prove, mistakes } = briefingFor(dispute);
  return (
    <Fold title="What you must prove" summary="And the common mistakes">
      <Copy variant="detail" color="inkSoft">
        {claim}
      </Copy>
      <Copy variant="label">{prove}</Copy>
      <Copy variant="action">Common mistakes</Copy>
      {mistakes.map((mistake) => (
        <Copy key={mistake} variant="detail">
          • {mistake}
        </Copy>
      ))}
    </Fold>
  );
}
