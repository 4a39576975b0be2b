import { EmptyState, PageBody, Panel, SectionTitle } from '../../components/ui';
import { MAX_FILE_MEGABYTES, MAX_FILES } from '../../services/evidence/fileTypes';
import { lettersOf } from '../../services/evidence/ordering';
import AddFiles from '../common/AddFiles';
import FileRow from './FileRow';
import PreviewButton from './PreviewButton';

export default function EvidencePane({ dossier, navigation }) {
  const { dispute, evidence } = dossier;
  const letters = lettersOf(evidence);
  return (
    <PageBody footer={<PreviewButton caseId={dispute.id} navigation={navigation} />}>
      <AddFiles caseId={dispute.id} />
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
              <FileRow
                key={file.id}
                dossier={dossier}
                file={file}
                letter={letters.get(file.id)}
                navigation={navigation}
              />
            ))}
          </Panel>
        </>
      )}
    </PageBody>
  );
}
