import { memo } from 'react';
import AttachButtons from '../../components/evidence/AttachButtons';
import EvidenceRow from '../../components/evidence/EvidenceRow';
import { EmptyState, PageBody, Panel, SectionTitle } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useFileUri } from '../../hooks/useFileUri';
import { ROUTES } from '../../constants/routes';
import { itemsLinkedTo } from '../../services/checklist/checklist';
import { MAX_FILE_MEGABYTES, MAX_FILES } from '../../services/evidence/fileTypes';
import { lettersOf } from '../../services/evidence/ordering';
import { thumbnailPath } from '../../services/evidence/paths';
import FilesNotAdded from '../common/FilesNotAdded';
import PreviewButton from './PreviewButton';

// Kept from drawing again, so that adding the sixtieth file costs what the first did.
const Row = memo(function Row({ file, letter, items, navigation }) {
  return (
    <EvidenceRow
      file={file}
      letter={letter}
      thumbnailUri={useFileUri(thumbnailPath(file.prepared))}
      linkedLabels={itemsLinkedTo(items, file.id).map(({ label }) => label)}
      onPress={() => navigation.navigate(ROUTES.evidenceFile, { caseId: file.caseId, evidenceId: file.id })}
    />
  );
});

export default function EvidencePane({ dossier: { dispute, items, evidence }, navigation }) {
  const { pickEvidence } = useActions();
  const [attempt, isBusy] = useAttempt();
  const letters = lettersOf(evidence);
  const caseId = dispute.id;

  return (
    <PageBody footer={<PreviewButton caseId={caseId} navigation={navigation} />}>
      <AttachButtons disabled={isBusy} onPick={(picker) => attempt(() => pickEvidence(caseId, picker))} />
      <FilesNotAdded folder={caseId} />
      {evidence.length === 0 ? (
        <EmptyState
          icon="attach-file"
          title="No evidence yet."
          text={`Add PDFs, photos and screenshots of up to ${MAX_FILE_MEGABYTES} MB each. You can also share files to this app from another one.`}
        />
      ) : (
        <>
          <SectionTitle title="In packet order" aside={`${evidence.length} of ${MAX_FILES} files`} />
          <Panel rows>
            {evidence.map((file) => (
              <Row
                key={file.id}
                file={file}
                letter={letters.get(file.id)}
                items={items}
                navigation={navigation}
              />
            ))}
          </Panel>
        </>
      )}
    </PageBody>
  );
}
