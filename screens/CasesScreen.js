import { useCallback, useMemo } from 'react';

import HeaderPill from '../components/app/HeaderPill';
import AtStakePanel from '../components/cases/AtStakePanel';
import { Banner, Button, EmptyState, Page, PageFooter, Stack } from '../components/ui';
import { useActions, useIsPro, useRead, useSigns } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { useNow } from '../hooks/useNow';
import { useWhileFocused } from '../hooks/useWhileFocused';
import { ROUTES } from '../constants/routes';
import { countActive, FREE_ACTIVE_CASES } from '../services/billing/limits';
import { overviewOf } from '../services/cases/overview';
import { plural } from '../utils/words';
import CaseList from './cases/CaseList';

const listedCases = (read) => read.listedCases();

export default function CasesScreen({ navigation }) {
  const cases = useWhileFocused(listedCases);
  const overview = useMemo(() => overviewOf(cases), [cases]);
  const isEmpty = useRead((read) => read.hasAllCases()) && cases.length === 0;
  const heldCount = useRead((read) => read.inbox().length);
  const unreadableCount = useRead((read) => read.unreadableCount());
  const isPro = useIsPro();
  const now = useNow();
  const signs = useSigns();
  const { checkRoomForCase, createSample } = useActions();
  const [attempt] = useAttempt();
  const [attemptSample, isMakingSample] = useAttempt();
  const openCase = useCallback((caseId) => navigation.navigate(ROUTES.case, { caseId }), [navigation]);

  function startCase() {
    checkRoomForCase();
    navigation.navigate(ROUTES.editor);
  }

  async function trySample() {
    const caseId = await createSample();
    if (navigation.isFocused()) openCase(caseId);
  }

  const header = (
    <Stack>
      {unreadableCount > 0 && (
        <Banner
          tone="bad"
          title={`${plural(unreadableCount, 'saved record')} could not be read`}
          text="Nothing has been overwritten, and everything else opens as usual. Export all data, in Settings, includes what is there."
        />
      )}
      {heldCount > 0 && (
        <Banner icon="move-to-inbox" title={`${plural(heldCount, 'shared file')} waiting`}>
          <Button look="link" label="Choose a case" onPress={() => navigation.navigate(ROUTES.inbox)} />
        </Banner>
      )}
      {overview.atStake.length > 0 && <AtStakePanel overview={overview} now={now} signs={signs} />}
      {(isEmpty || isMakingSample) && unreadableCount === 0 && (
        <EmptyState
          icon="folder-open"
          title={isMakingSample ? 'Making the sample…' : 'No disputes yet. Add one when a notice arrives.'}
        >
          <Button label="Try a sample case" busy={isMakingSample} onPress={() => attemptSample(trySample)} />
        </EmptyState>
      )}
    </Stack>
  );

  return (
    <Page
      title="Cases"
      actions={<HeaderPill label={isPro ? 'Pro' : `${countActive(cases)} active of ${FREE_ACTIVE_CASES}`} />}
    >
      <CaseList overview={overview} header={header} onPress={openCase} />
      <PageFooter aboveTabs>
        <Button look="main" icon="add" label="New Case" onPress={() => attempt(startCase)} />
      </PageFooter>
    </Page>
  );
}
