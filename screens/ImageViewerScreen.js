import { FlatList, View } from 'react-native';

import PartChecks from '../components/evidence/PartChecks';
import { Page } from '../components/ui';
import { useActions } from '../context/WorkbenchContext';
import { space } from '../theme/spacing';
import Rendition from './evidenceFile/Rendition';
import withDossier from './common/withDossier';

function ImageViewerScreen({ navigation, params: { caseId, evidenceId }, dossier: { evidence } }) {
  const { updateEvidence } = useActions();
  const file = evidence.find(({ id }) => id === evidenceId);
  const isSliced = file.prepared.parts.length > 1;
  return (
    <Page title={file.fileName} onBack={navigation.goBack}>
      <FlatList
        tabIndex={0}
        data={file.prepared.parts}
        extraData={file}
        initialNumToRender={2}
        windowSize={3}
        maximumZoomScale={4}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', paddingBottom: space.xxl }}
        renderItem={({ index }) => (
          <View>
            {isSliced && (
              <View style={{ paddingHorizontal: space.lg }}>
                <PartChecks
                  only={index}
                  file={file}
                  onChange={(omittedParts) => updateEvidence(caseId, evidenceId, { omittedParts })}
                />
              </View>
            )}
            <Rendition file={file} part={index} />
          </View>
        )}
      />
    </Page>
  );
}

export default withDossier(ImageViewerScreen);
