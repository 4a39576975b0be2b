import { Banner, Button, Cells, Page, PageBody, Panel, useDialog } from '../components/ui';
import { ROUTES } from '../constants/routes';
import { useActions } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { useExhibitFacts } from '../hooks/useExhibit';
import { itemsLinkedTo } from '../services/checklist/checklist';
import { privateItemOf } from '../services/evidence/links';
import { lettersOf } from '../services/evidence/ordering';
import { remarkTexts } from '../services/evidence/remarks';
import { formatBytes } from '../utils/words';
import WhatItShows from './common/WhatItShows';
import withFile from './common/withFile';
import FileOptions from './evidenceFile/FileOptions';
import LeadPicture from './evidenceFile/LeadPicture';
import { usePlace } from './evidenceFile/usePlace';
import WhatPrints from './evidenceFile/WhatPrints';
import FileNotes from './markUp/FileNotes';

function EvidenceFileScreen({ navigation, dossier, file }) {
  const { evidence, items } = dossier;
  const { caseId, id } = file;
  const { updateEvidence, deleteEvidence } = useActions();
  const [attempt] = useAttempt();
  const dialog = useDialog();
  const place = usePlace(file);
  const facts = useExhibitFacts(file).value;
  const remarks = remarkTexts([facts, place.prepared].flatMap((found) => found?.remarks ?? []));
  const letter = lettersOf(evidence).get(id);
  const box = place.parts.length > 1 ? place.parts[place.part].box : undefined;
  const open = (route, params) => navigation.navigate(route, { caseId, evidenceId: id, ...params });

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
      <PageBody footer={<Button look="main" label="Done" onPress={navigation.goBack} />}>
        <LeadPicture
          file={file}
          place={place}
          onPress={() => open(ROUTES.viewer, { page: place.page, part: place.part })}
        />
        <Cells>
          <Button
            look="small"
            icon="edit"
            label="Mark up"
            onPress={() => open(ROUTES.markUp, { page: place.page, box })}
          />
          {file.textPath ? (
            <Button look="small" icon="notes" label="Edit text" onPress={() => open(ROUTES.pasteText)} />
          ) : (
            <Button
              look="small"
              icon="rotate-right"
              label="Rotate"
              onPress={() => updateEvidence(caseId, id, { rotation: (file.rotation + 90) % 360 })}
            />
          )}
        </Cells>
        {remarks.length > 0 && <Banner tone="caution" title="Not all of it prints" text={remarks} />}
        {!privateItemOf(file, items) && (
          <Panel>
            <WhatItShows file={file} item={itemsLinkedTo(items, id)[0]} />
          </Panel>
        )}
        <FileNotes dossier={dossier} file={file} />
        <WhatPrints file={file} place={place} />
        <FileOptions dossier={dossier} file={file} />
        <Button look="dangerLink" icon="delete-outline" label="Delete file" onPress={() => attempt(remove)} />
      </PageBody>
    </Page>
  );
}

export default withFile(EvidenceFileScreen);
