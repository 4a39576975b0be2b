import { Button, Copy, Icon, Line, Page, PageBody, Panel, useLeaveGuard } from '../components/ui';
import { useActions } from '../context/WorkbenchContext';
import { DISCLAIMER, PRIVACY } from '../locales/en';
import DefaultRate from './common/DefaultRate';

const PROMISES = { lock: PRIVACY, balance: DISCLAIMER };

export default function NoticeScreen() {
  const { updateSettings } = useActions();
  const { hasUnsaved } = useLeaveGuard();
  return (
    <Page title="Welcome">
      <PageBody
        footer={
          <Button
            look="main"
            label="Continue"
            disabled={hasUnsaved}
            onPress={() => updateSettings({ disclaimerAccepted: true })}
          />
        }
      >
        <Panel lead>
          <Copy variant="display">Is this chargeback worth fighting?</Copy>
          <Copy>
            Find out in a minute. Then gather the evidence that fits the claim, and get a PDF to upload
            yourself.
          </Copy>
        </Panel>
        <Panel>
          {Object.entries(PROMISES).map(([icon, text]) => (
            <Line key={icon} gap="md">
              <Icon name={icon} color="inkLink" />
              <Copy variant="detail">{text}</Copy>
            </Line>
          ))}
        </Panel>
        <Panel>
          <DefaultRate />
        </Panel>
      </PageBody>
    </Page>
  );
}
