import { useMemo } from 'react';

import FreePacketNote from '../components/packet/FreePacketNote';
import LimitFold from '../components/packet/LimitFold';
import Warnings from '../components/packet/Warnings';
import {
  Banner,
  Button,
  Fold,
  Page,
  PageBody,
  Panel,
  useAnnouncement,
  useLeaveGuard,
} from '../components/ui';
import { useActions, useIsPro, useSettings } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { useNow } from '../hooks/useNow';
import { usePacketPlan } from '../hooks/usePacketPlan';
import { packetAccess } from '../services/billing/limits';
import { canMove } from '../services/cases/status';
import { adviceForStatus } from '../services/decision/advice';
import { excessTitle } from '../services/packet/remedies';
import { warningsOf } from '../services/packet/warnings';
import { plural } from '../utils/words';
import withDossier from './common/withDossier';
import { usePrivateWarnings } from './markUp/useReadings';
import ContentsFold from './packet/ContentsFold';
import { goToFix } from './packet/destinations';
import FirstPage from './packet/FirstPage';
import NextStep from './packet/NextStep';
import NextVersion from './packet/NextVersion';
import OverLimit from './packet/OverLimit';
import { useForecast } from './packet/useForecast';
import { useGenerate } from './packet/useGenerate';
import Version from './packet/Version';

const REMINDER = 'Review the draft, then upload it yourself on your processor’s site.';

function PacketScreen({ navigation, params: { caseId }, dossier }) {
  const { dispute, packets } = dossier;
  const { editCase, moveCase } = useActions();
  const access = packetAccess(dispute, useSettings(), useIsPro());
  const now = useNow();
  const { hasUnsaved } = useLeaveGuard();
  const [attempt, isBusy] = useAttempt();
  const generate = useGenerate(caseId);
  const plan = usePacketPlan(dossier);
  const { forecast, error } = useForecast(plan);
  const others = useMemo(() => warningsOf(dossier, plan, forecast, now), [dossier, plan, forecast, now]);
  const warnings = [...usePrivateWarnings(dossier), ...others];
  const [latest, ...earlier] = [...packets].reverse();
  const onFix = (fix) => goToFix(navigation, caseId, fix);
  useAnnouncement(latest && `Version ${latest.version} is made`, { atFirst: false });

  const titles = [
    forecast?.isOver ? excessTitle(forecast, plan.limit) : [],
    warnings.map(({ title }) => title),
  ].flat();

  const generateButton = (
    <Button
      look={plan.made ? 'link' : 'main'}
      icon={plan.made ? 'refresh' : 'picture-as-pdf'}
      label={latest ? 'Regenerate PDF' : 'Generate PDF'}
      disabled={isBusy || hasUnsaved}
      onPress={() => attempt(() => generate(titles))}
    />
  );

  return (
    <Page title="Packet preview" subtitle={dispute.title} onBack={navigation.goBack}>
      {/* A new version returns the page to its top, where that version appears. */}
      <PageBody
        key={latest?.id}
        footer={<NextStep plan={plan} forecast={forecast} generateButton={generateButton} />}
      >
        {plan.made ? (
          <Version packet={latest} plan={plan} forecast={forecast} />
        ) : (
          <NextVersion
            title={latest ? 'With your changes' : 'Your packet'}
            paper={plan.paper}
            forecast={forecast}
            error={error}
          />
        )}
        {forecast?.isOver && <OverLimit dossier={dossier} plan={plan} forecast={forecast} onFix={onFix} />}
        {latest && !plan.made && <Version packet={latest} plan={plan} />}
        {dispute.status === 'submitted' ? (
          <Banner tone="good" title="Marked as submitted" text={adviceForStatus(dispute)} />
        ) : (
          <Banner icon="cloud-upload" text={REMINDER}>
            {latest && canMove(dispute, 'submitted') && (
              <Button
                look="link"
                icon="task-alt"
                label="I uploaded it myself"
                onPress={() => moveCase(caseId, 'submitted')}
              />
            )}
          </Banner>
        )}
        <FreePacketNote access={access} />
        <Warnings warnings={warnings} onFix={onFix} />
        <FirstPage
          dossier={dossier}
          contents={plan.contents}
          onEditStatement={() => onFix({ to: 'statement' })}
        />
        <Panel rows>
          <ContentsFold dossier={dossier} plan={plan} onFix={onFix} />
          <LimitFold limit={plan.limit} onChange={(uploadLimit) => editCase(caseId, { uploadLimit })} />
          {earlier.length > 0 && (
            <Fold title="Earlier versions" summary={plural(earlier.length, 'version')}>
              {earlier.map((packet) => (
                <Version key={packet.id} packet={packet} plan={plan} />
              ))}
            </Fold>
          )}
        </Panel>
        {plan.made && generateButton}
      </PageBody>
    </Page>
  );
}

export default withDossier(PacketScreen);
