import { View } from 'react-native';

import {
  Button,
  Cells,
  CheckRow,
  Choice,
  Copy,
  Fold,
  LiveText,
  Panel,
  Spread,
  Toggle,
} from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { IMAGE_LOOKS } from '../../locales/en';
import { itemsLinkedTo } from '../../services/checklist/checklist';
import { EVIDENCE_LIMITS, isPdf } from '../../services/evidence/fileTypes';
import { privateItemOf } from '../../services/evidence/links';
import { space } from '../../theme/spacing';

const AUTOMATIC = 'automatic';
const LOOKS = { [AUTOMATIC]: 'Automatic', ...IMAGE_LOOKS };

/** What is changed less often, folded away. */
export default function FileOptions({ dossier: { evidence, items }, file }) {
  const { updateEvidence, moveEvidence, linkEvidence } = useActions();
  const { caseId, id } = file;
  const index = evidence.indexOf(file);
  const privateItem = privateItemOf(file, items);
  const linkedItems = itemsLinkedTo(items, id);
  const update = (changes) => updateEvidence(caseId, id, changes);
  const move = (label, icon, to, look = 'small') =>
    to !== index &&
    evidence[to] && (
      <Button look={look} icon={icon} label={label} onPress={() => moveEvidence(caseId, id, to)} />
    );

  return (
    <Panel rows>
      <View style={{ paddingHorizontal: space.lg, paddingVertical: space.xs }}>
        {privateItem ? (
          <Copy variant="detail" style={{ paddingVertical: space.sm }}>
            It stays out of the packet, because “{privateItem.label}” is for you alone.
          </Copy>
        ) : (
          <Toggle
            label="Include in the packet"
            value={file.included}
            onChange={(included) => update({ included })}
          />
        )}
        {index > 0 && <Spread>{move('Move to top', 'vertical-align-top', 0, 'link')}</Spread>}
      </View>
      {evidence.length > 1 && (
        <Fold title="Order" summary={`File ${index + 1} of ${evidence.length}`}>
          <Cells>
            {move('Move up', 'arrow-upward', index - 1)}
            {move('Move down', 'arrow-downward', index + 1)}
          </Cells>
        </Fold>
      )}
      <Fold
        title="What it proves"
        summary={linkedItems.map(({ label }) => label).join(', ') || 'No checklist item yet'}
      >
        <View>
          {items.map((item) => (
            <CheckRow
              key={item.id}
              label={item.label}
              checked={linkedItems.includes(item)}
              onChange={(isLinked) => linkEvidence(caseId, item.id, id, isLinked)}
            />
          ))}
        </View>
      </Fold>
      <Fold title={isPdf(file) ? 'Name' : 'Name and kind'} summary={file.fileName}>
        <LiveText
          label="File name"
          hint="For you only. Never printed."
          whenEmpty="Give the file a name."
          limit={EVIDENCE_LIMITS.fileName}
          value={file.fileName}
          onCommit={(fileName) => update({ fileName })}
        />
        {!isPdf(file) && (
          <Choice
            label="What is it?"
            hint="A screenshot or a page prints large enough to read. A photo is never cut into parts."
            options={LOOKS}
            value={file.look ?? AUTOMATIC}
            onChange={(look) => update({ look: look === AUTOMATIC ? null : look })}
          />
        )}
      </Fold>
    </Panel>
  );
}
