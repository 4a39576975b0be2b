import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Copy, Grow, IconButton, Line, Stack, Touch } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useActions } from '../../context/WorkbenchContext';
import { isInPacket } from '../../services/evidence/ordering';
import { space } from '../../theme/spacing';
import ExhibitThumbnail from '../common/ExhibitThumbnail';
import WhatItShows from '../common/WhatItShows';

/** A checklist item's files, each with the line that says what it shows. */
export default function LinkedFiles({ dossier: { evidence }, item }) {
  const navigation = useNavigation();
  const { linkEvidence } = useActions();
  const { caseId } = item;
  const files = evidence.filter(({ id }) => item.evidenceIds.includes(id));

  return files.map((file) => {
    const note = isInPacket(file) ? 'Open to mark it up' : 'Left out of the packet';
    return (
      <Stack key={file.id} gap="sm">
        <Line gap="xs">
          <Touch
            label={[file.fileName, note]}
            onPress={() => navigation.navigate(ROUTES.evidenceFile, { caseId, evidenceId: file.id })}
            style={styles.file}
          >
            <ExhibitThumbnail file={file} />
            <Grow>
              <Copy variant="item" numberOfLines={1}>
                {file.fileName}
              </Copy>
              <Copy variant="caption" color={isInPacket(file) ? 'inkLink' : 'noteInk'}>
                {note}
              </Copy>
            </Grow>
          </Touch>
          <IconButton
            icon="link-off"
            color="inkSoft"
            label={`Unlink ${file.fileName}`}
            onPress={() => linkEvidence(caseId, item.id, file.id, false)}
          />
        </Line>
        {isInPacket(file) && <WhatItShows file={file} item={item} isNamed={files.length > 1} />}
      </Stack>
    );
  });
}

const styles = StyleSheet.create({
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
