import { View } from 'react-native';

import { PACKET_SECTIONS } from '../../locales/en';
import { extentOf } from '../../services/evidence/extent';
import { lettersOf } from '../../services/evidence/ordering';
import { space } from '../../theme/spacing';
import { toggled } from '../../utils/lists';
import PartChecks from '../evidence/PartChecks';
import { CheckRow, Panel } from '../ui';

const ROW = { paddingHorizontal: space.lg, paddingVertical: space.xs };

/** What goes into the packet, down to the parts of a tall screenshot. */
export default function ContentsPanel({ dossier: { dispute, evidence }, onEdit, onUpdateFile }) {
  const letters = lettersOf(evidence);
  return (
    <Panel rows>
      <View style={ROW}>
        {Object.entries(PACKET_SECTIONS).map(([section, label]) => (
          <CheckRow
            key={section}
            label={label}
            checked={!dispute.omittedSections.includes(section)}
            onChange={() => onEdit({ omittedSections: toggled(dispute.omittedSections, section) })}
          />
        ))}
      </View>
      {evidence.map((file) => (
        <View key={file.id} style={ROW}>
          <CheckRow
            label={
              [letters.has(file.id) && `Exhibit ${letters.get(file.id)}`, file.caption]
                .filter(Boolean)
                .join(': ') || 'Left out'
            }
            name={`Include ${file.fileName}`}
            detail={[file.fileName, extentOf(file)].filter(Boolean).join(' · ')}
            checked={file.included}
            onChange={(included) => onUpdateFile(file.id, { included })}
          />
          {file.included && file.prepared.parts.length > 1 && (
            <PartChecks file={file} onChange={(omittedParts) => onUpdateFile(file.id, { omittedParts })} />
          )}
        </View>
      ))}
    </Panel>
  );
}
