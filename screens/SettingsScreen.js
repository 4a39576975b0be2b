import { Button, Cells, Copy, Page, PageBody, Panel, SectionTitle, Stat, useDialog } from '../components/ui';
import { useActions, useIsPro, useRead, useSettings } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { DISCLAIMER, NOTHING_TO_RESTORE } from '../locales/en';
import { ROUTES } from '../constants/routes';
import { FREE_ACTIVE_CASES } from '../services/billing/limits';
import { fullDay, localDayOf } from '../utils/dates';
import BusinessName from './common/BusinessName';
import DefaultRate from './common/DefaultRate';
import YourData from './settings/YourData';

function planSummary(isPro, { expiresAt }, { packetWorkflowsUsed }) {
  const day = expiresAt && fullDay(localDayOf(expiresAt));
  if (isPro) return `Unlimited active cases and packets${day ? ` until ${day}` : ''}.`;
  const packet = packetWorkflowsUsed
    ? 'Your free packet has been used.'
    : 'Your free packet is still unused.';
  return `${day ? `Pro ended on ${day}. ` : ''}Up to ${FREE_ACTIVE_CASES} active cases. ${packet}`;
}

export default function SettingsScreen({ navigation }) {
  const settings = useSettings();
  const isPro = useIsPro();
  const entitlement = useRead((read) => read.entitlement());
  const { restorePurchases } = useActions();
  const [attemptRestore, isRestoring] = useAttempt();
  const dialog = useDialog();

  const restore = async () =>
    dialog.tell({ title: (await restorePurchases()) ? 'Pro is active.' : NOTHING_TO_RESTORE });

  return (
    <Page title="Settings">
      <PageBody>
        <SectionTitle title="Your business" />
        <Panel>
          <BusinessName />
          <DefaultRate />
        </Panel>
        <SectionTitle title="Subscription" />
        <Panel>
          <Stat label="Your plan" value={isPro ? 'Pro' : 'Free'} testID="plan" />
          <Copy variant="detail" color="inkSoft">
            {planSummary(isPro, entitlement, settings)}
          </Copy>
          <Cells>
            {!isPro && (
              <Button look="main" label="Upgrade" onPress={() => navigation.navigate(ROUTES.paywall)} />
            )}
            <Button label="Restore purchases" busy={isRestoring} onPress={() => attemptRestore(restore)} />
          </Cells>
        </Panel>
        <SectionTitle title="Your data" />
        <YourData onDeleteAll={() => navigation.navigate(ROUTES.deleteAll)} />
        <Copy variant="caption" color="inkSoft">
          {DISCLAIMER}
        </Copy>
      </PageBody>
    </Page>
  );
}
