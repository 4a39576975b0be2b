import { View } from 'react-native';

import PartChecks from '../components/evidence/PartChecks';
import {
  Button,
  Cells,
  CheckRow,
  Choice,
  Copy,
  LiveText,
  Page,
  PageBody,
  Panel,
  SectionTitle,
  Toggle,
  Touch,
  useDialog,
} from '../components/ui';
import { useActions } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { IMAGE_LOOKS } from '../locales/en';
import { ROUTES } from '../constants/routes';
import { EVIDENCE_LIMITS, isPdf } from '../services/evidence/fileTypes';
import { lettersOf } from '../services/evidence/ordering';
import { formatBytes } from '../utils/words';
import PageRangeForm from './evidenceFile/PageRangeForm';
import Rendition from './evidenceFile/Rendition';
import WhileIdle from './common/WhileIdle';
import withDossier from './common/withDossier';

const PREVIEW_HEIGHT = 220;

function EvidenceFileScreen({ navigation, params, dossier: { evidence, items } }) {
  const { caseId, evidenceId: id } = params;
  const { updateEvidence, reshapeEvidence, moveEvidence, linkEvidence, deleteEvidence, openEvidence } =
    useActions();
  const [attempt, isBusy] = useAttempt();
  const dialog = useDialog();
  const index = evidence.findIndex((candidate) => candidate.id === id);
  const file = evidence[index];
  if (!file) return <Page title=" " onBack={navigation.goBack} />;

  const letter = lettersOf(evidence).get(id);
  const update = (changes) => updateEvidence(caseId, id, changes);
  const reshape = (changes) => attempt(() => reshapeEvidence(caseId, id, changes));
  const text = (name) => ({
    limit: EVIDENCE_LIMITS[name],
    value: file[name],
    onCommit: (value) => update({ [name]: value }),
  });
  const move = (label, icon, to) => (
    <Button
      look="small"
      icon={icon}
      label={label}
      disabled={to === index || !evidence[to]}
      onPress={() => moveEvidence(caseId, id, to)}
    />
  );

  async function remove() {
    const loss = 'It is removed from this case. PDFs that you have already generated keep it.';
    if (!(await dialog.confirmLoss('Delete', 'Delete this file?', loss))) return;
    await deleteEvidence(caseId, id);
    navigation.goBack();
  }

  return (
    <Page
      title={letter ? `Exhibit ${letter}` : 'Left out'}
      subtitle={`${file.fileName} · ${formatBytes(file.byteSize)}`}
      onBack={navigation.goBack}
    >
      <PageBody
        footer={
          <WhileIdle>
            <Button look="main" label="Done" onPress={navigation.goBack} />
          </WhileIdle>
        }
      >
        <Panel>
          {isPdf(file) ? (
            <Button
              icon="picture-as-pdf"
              label="Open PDF"
              onPress={() => attempt(() => openEvidence(file))}
            />
          ) : (
            <Touch label="View full screen" onPress={() => navigation.navigate(ROUTES.viewer, params)}>
              <Rendition file={file} part={0} height={PREVIEW_HEIGHT} />
            </Touch>
          )}
          {file.prepared.pageCount > 1 && (
            <PageRangeForm
              prepared={file.prepared}
              disabled={isBusy}
              onChoose={(chosenPages) => reshape({ chosenPages })}
            />
          )}
          {file.prepared.parts.length > 1 && (
            <PartChecks file={file} onChange={(omittedParts) => update({ omittedParts })} />
          )}
          <LiveText
            label="Caption"
            hint="Printed above the exhibit. Say what it proves."
            {...text('caption')}
          />
          <LiveText
            label="File name"
            hint="For you only. Never printed."
            whenEmpty="Give the file a name."
            {...text('fileName')}
          />
        </Panel>
        <SectionTitle title="In the packet" aside={`File ${index + 1} of ${evidence.length}`} />
        <Panel>
          <Toggle
            label="Include in the packet"
            value={file.included}
            onChange={(included) => update({ included })}
          />
          <Cells>
            {move('Move to top', 'vertical-align-top', 0)}
            {move('Move up', 'arrow-upward', index - 1)}
            {move('Move down', 'arrow-downward', index + 1)}
            <Button
              look="small"
              icon="rotate-right"
              label="Rotate"
              disabled={isBusy}
              onPress={() => reshape({ rotation: (file.rotation + 90) % 360 })}
            />
          </Cells>
          {isPdf(file) && file.rotation > 0 && (
            <Copy variant="caption" color="inkSoft">
              Prints turned {file.rotation}° clockwise.
            </Copy>
          )}
          {!isPdf(file) && (
            <Choice
              label="What is it?"
              hint="A paper page gets a whole sheet. The others go two to a sheet."
              options={IMAGE_LOOKS}
              value={file.look}
              onChange={(look) => reshape({ look })}
            />
          )}
        </Panel>
        <SectionTitle title="What it proves" />
        <Panel>
          <View>
            {items.map((item) => (
              <CheckRow
                key={item.id}
                label={item.label}
                checked={item.evidenceIds.includes(id)}
                onChange={(isLinked) => linkEvidence(caseId, item.id, id, isLinked)}
              />
            ))}
          </View>
        </Panel>
        <Button look="dangerLink" icon="delete-outline" label="Delete file" onPress={() => attempt(remove)} />
      </PageBody>
    </Page>
  );
}

export default withDossier(EvidenceFileScreen);
