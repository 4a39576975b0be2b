import { View } from 'react-native';

import { CheckRow, Fold, Grow, Icon, Line, Touch } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { PACKET_SECTIONS } from '../../locales/en';
import { extentOf } from '../../services/evidence/extent';
import { toggled } from '../../utils/lists';
import { listOf, plural } from '../../utils/words';
import ExhibitThumbnail from '../common/ExhibitThumbnail';

function FileRow({ file, exhibit, onOpen }) {
  const { updateEvidence } = useActions();
  return (
    <Line>
      <Grow>
        <CheckRow
          label={exhibit ? `Exhibit ${exhibit.letter}` : 'Left out'}
          name={`Include ${file.fileName}`}
          detail={[file.fileName, extentOf(file)].filter(Boolean).join(' · ')}
          checked={file.included}
          onChange={(included) => updateEvidence(file.caseId, file.id, { included })}
        />
      </Grow>
      <Touch label={`Choose pages or parts of ${file.fileName}`} onPress={onOpen}>
        <Line gap="xs">
          <ExhibitThumbnail file={file} />
          <Icon name="chevron-right" size={24} color="inkSoft" />
        </Line>
      </Touch>
    </Line>
  );
}

/** What goes into the packet. The cover always does. */
export default function ContentsFold({ dossier: { dispute, evidence }, plan: { exhibits }, onFix }) {
  const { editCase } = useActions();
  const { omittedSections } = dispute;
  const sections = Object.entries(PACKET_SECTIONS);
  const kept = sections.filter(([section]) => !omittedSections.includes(section));
  const names = kept.map(([, label]) => label.replace(/ \(.*/, '').toLowerCase());
  return (
    <Fold title="What to include" summary={listOf(['Cover', ...names, plural(exhibits.length, 'exhibit')])}>
      <View>
        {sections.map(([section, label]) => (
          <CheckRow
            key={section}
            label={label}
            checked={!omittedSections.includes(section)}
            onChange={() => editCase(dispute.id, { omittedSections: toggled(omittedSections, section) })}
          />
        ))}
      </View>
      {evidence.map((file) => (
        <FileRow
          key={file.id}
          file={file}
          exhibit={exhibits.find(({ id }) => id === file.id)}
          onOpen={() => onFix({ to: 'evidenceFile', evidenceId: file.id })}
        />
      ))}
    </Fold>
  );
}
