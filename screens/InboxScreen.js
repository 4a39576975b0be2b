import { useEffect, useMemo } from 'react';

import { Button, Cells, Copy, Page, PageFooter, Panel, Stack, useDialog } from '../components/ui';
import { useActions, useRead } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { ROUTES } from '../constants/routes';
import { overviewOf } from '../services/cases/overview';
import { INBOX } from '../services/evidence/paths';
import { plural } from '../utils/words';
import CaseList from './cases/CaseList';
import FilesNotAdded from './common/FilesNotAdded';
import WhileIdle from './common/WhileIdle';

/** Files shared into the app wait here until the merchant picks their case. */
export default function InboxScreen({ navigation }) {
  const held = useRead((read) => read.inbox());
  const cases = useRead((read) => read.listedCases());
  const overview = useMemo(() => overviewOf(cases), [cases]);
  const { fileInbox, discardInbox, checkRoomForCase, dismissNotAdded } = useActions();
  const [attempt] = useAttempt();
  const dialog = useDialog();
  useEffect(() => () => void dismissNotAdded(INBOX), [dismissNotAdded]);

  async function addTo(caseId) {
    await fileInbox(caseId);
    navigation.replace(ROUTES.case, { caseId, pane: 'evidence' });
  }

  function startCase() {
    checkRoomForCase();
    navigation.navigate(ROUTES.editor, { returnsAfterSave: true });
  }

  async function discard() {
    if (!(await dialog.confirmLoss('Discard', 'Discard the shared files?'))) return;
    await discardInbox();
    navigation.goBack();
  }

  const header = (
    <Stack>
      <FilesNotAdded folder={INBOX} />
      {held.length > 0 && (
        <Panel lead>
          <Copy variant="title">Which case {held.length > 1 ? 'are these' : 'is this'} for?</Copy>
          <Copy variant="detail" numberOfLines={4}>
            {plural(held.length, 'file')}: {held.map(({ name }) => name).join(', ')}
          </Copy>
        </Panel>
      )}
    </Stack>
  );

  return (
    <Page title="Shared files" onBack={navigation.goBack}>
      <CaseList
        overview={held.length ? overview : overviewOf([])}
        header={header}
        onPress={(caseId) => attempt(() => addTo(caseId))}
      />
      <PageFooter>
        <WhileIdle>
          <Cells>
            <Button label="Discard files" disabled={!held.length} onPress={() => attempt(discard)} />
            <Button look="main" icon="add" label="New Case" onPress={() => attempt(startCase)} />
          </Cells>
        </WhileIdle>
      </PageFooter>
    </Page>
  );
}
