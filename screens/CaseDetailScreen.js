import { useState } from 'react';

import StatusControl from '../components/cases/StatusControl';
import { EmptyState, IconButton, Page, PageBody, Segments, useDialog, useLeaveGuard } from '../components/ui';
import { useActions, useRead } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { useNow } from '../hooks/useNow';
import { ROUTES } from '../constants/routes';
import { headlineOf } from '../services/cases/standing';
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

function CaseDetailScreen({ navigation, params: { caseId, pane: chosen, itemId }, dossier }) {
  const { dispute } = dossier;
  const [firstPane] = useState(dispute.status === 'closed' ? 'outcome' : 'decision');
  const pane = chosen ?? firstPane;
  const now = useNow();
  const { moveCase, deleteCase, checkRoomForCase } = useActions();
  const { confirmLeave } = useLeaveGuard();
  const dialog = useDialog();
  const [attempt] = useAttempt();
  const isUnreadable = useRead((read) => read.isUnreadable(PANES[pane].record, caseId));
  const Pane = isUnreadable ? UnreadablePane : PANES[pane].Pane;

  async function showPane(next) {
    if (next !== pane && (await confirmLeave())) navigation.setParams({ pane: next, itemId: undefined });
  }

  async function move({ status, needsDeadline }) {
    if (needsDeadline) return navigation.navigate(ROUTES.editor, { caseId, cameBack: true });
    if (status === 'closed') return showPane('outcome');
    // Accepting puts the outcome's form away.
    if (status === 'accepted' && !(await confirmLeave())) return undefined;
    return attempt(() => moveCase(caseId, status));
  }

  function startCopy() {
    checkRoomForCase();
    navigation.navigate(ROUTES.editor, { copyOf: caseId });
  }

  async function openMenu() {
    const choices = [
      { label: 'Edit case', icon: 'edit', value: 'edit' },
      ...(dispute.isRealCase ? [{ label: 'Copy case', icon: 'content-copy', value: 'copy' }] : []),
      { label: 'Delete case', icon: 'delete-outline', value: 'delete' },
    ];
    const choice = await dialog.choose({ title: dispute.title, choices });
    if (choice === 'edit') navigation.navigate(ROUTES.editor, { caseId });
    if (choice === 'copy' && (await confirmLeave())) await attempt(startCopy);
    const loss = 'Its files and PDFs are deleted with it. This cannot be undone.';
    if (choice === 'delete' && (await dialog.confirmLoss('Delete', 'Delete this case?', loss))) {
      deleteCase(caseId);
      navigation.goBack();
    }
  }

  return (
    <Page
      title={dispute.title}
      subtitle={headlineOf(dispute, dossier.outcome, now)}
      onBack={navigation.goBack}
      actions={
        <>
          <StatusControl dispute={dispute} onMove={move} />
          <IconButton icon="more-vert" label="Case options" color="inkInverse" onPress={openMenu} />
        </>
      }
      segments={<Segments options={LABELS} value={pane} onChange={showPane} />}
    >
      <Pane key={itemId} dossier={dossier} navigation={navigation} showPane={showPane} itemId={itemId} />
    </Page>
  );
}

// A copy arrives as new params of this same screen, and starts afresh.
export default withDossier((props) => <CaseDetailScreen key={props.params.caseId} {...props} />);
