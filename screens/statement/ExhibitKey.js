import { Copy, Fold, Panel } from '../../components/ui';
import { isInPacket, letterAt } from '../../services/evidence/ordering';
import { captionOf } from '../../services/letter/captions';
import { plural } from '../../utils/words';

/** Which letter is which file, for citing by hand. */
export default function ExhibitKey({ dossier }) {
  const files = dossier.evidence.filter(isInPacket);
  if (!files.length) return null;
  return (
    <Panel rows>
      <Fold title="Exhibit letters" summary={plural(files.length, 'exhibit')}>
        {files.map((file, place) => (
          <Copy key={file.id} variant="detail">
            <Copy variant="label">Exhibit {letterAt(place)}</Copy> {captionOf(file, dossier)}
          </Copy>
        ))}
      </Fold>
    </Panel>
  );
}
