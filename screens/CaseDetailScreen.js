import StatusControl from '../components/cases/StatusControl';
import { EmptyState, IconButton, Page, PageBody, Segments, useDialog, useLeaveGuard } from '../components/ui';
import { useActions, useRead, useToday } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { REASONS } from '../locales/en';
import { ROUTES } from '../constants/routes';
import { deadlineOf } from '../services/cases/deadlines';
import { shortDay } from '../utils/dates';
import ChecklistPane from './caseDetail/ChecklistPane';
import DecisionPane from './caseDetail/DecisionPane';
import EvidencePane from './caseDetail/EvidencePane';
import OutcomePane from './caseDetail/OutcomePane';
import TimelinePane from './caseDetail/TimelinePane';
import withDossier from './common/withDossier';

// `record` is the stored part that a pane cannot work without.
const PANES = {
  decision: { label: 'Decision', Pane: DecisionPane, record: 'case' },
  checklist: { label: 'Checklist', Pane: ChecklistPane, record: 'checklist' },
  timeline: { label: 'Timeline', Pane: TimelinePane, record: 'events' },
  evidence: { label: 'Evidence', Pane: EvidencePane, record: 'evidence' },
  outcome: { label: 'Outcome', Pane: OutcomePane, record: 'outcome' },
};
const LABELS = Object.fromEntries(Object.entries(PANES).map(([key, { label }]) => [key, label]));

function UnreadablePane() {
  return (
    <PageBody>
      <EmptyState
        icon="error-outline"
        title="This part of the case could not be read."
        text="It has been left as it is. Export all data, in Settings, includes it."
      />
    </PageBody>
  );
}

function CaseDetailScreen({ navigation, params: { caseId, pane = 'decision', itemId }, dossier }) {
  const { dispute } = dossier;
  const { moveCase, deleteCase } = useActions();
  const { confirmLeave } = useLeaveGuard();
  const dialog = useDialog();
  const [attempt] = useAttempt();
  const isUnreadable = useRead((read) => read.isUnreadable(PANES[pane].record, caseId));
  const Pane = isUnreadable ? UnreadablePane : PANES[pane].Pane;
  const isOverdue = deadlineOf(dispute, useToday())?.daysLeft < 0;

  async function showPane(next) {
    if (next !== pane && (await confirmLeave())) navigation.setParams({ pane: next, itemId: undefined });
  }

  async function openMenu() {
    const choices = [
      { label: 'Edit case', icon: 'edit', value: 'edit' },
      { label: 'Delete case', icon: 'delete-outline', value: 'delete' },
    ];
    const choice = await dialog.choose({ title: dispute.title, choices });
    if (choice === 'edit') navigation.navigate(ROUTES.editor, { caseId });
    const loss = 'Its files and PDFs are deleted with it. This cannot be undone.';
    if (choice === 'delete' && (await dialog.confirmLoss('Delete', 'Delete this case?', loss))) {
      deleteCase(caseId);
      navigation.goBack();
    }
  }

  return (
    <Page
      title={dispute.title}
      subtitle={`${REASONS[dispute.reasonCategory]} · ${isOverdue ? 'Overdue' : `due ${shortDay(dispute.dueDate)}`}`}
      onBack={navigation.goBack}
      actions={
        <>
          <StatusControl
            dispute={dispute}
            onMove={(status) =>
              status === 'closed' ? showPane('outcome') : attempt(() => moveCase(caseId, status))
            }
          />
          <IconButton icon="more-vert" label="Case options" color="inkInverse" onPress={openMenu} />
        </>
      }
      segments={<Segments options={LABELS} value={pane} onChange={showPane} />}
    >
      <Pane
        key={`${caseId}/${itemId}`}
        dossier={dossier}
        navigation={navigation}
        showPane={showPane}
        itemId={itemId}
      />
    </Page>
  );
}

export default withDossier(CaseDetailScreen);
