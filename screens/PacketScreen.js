import { useMemo } from 'react';

import ContentsPanel from '../components/packet/ContentsPanel';
import FreePacketNote from '../components/packet/FreePacketNote';
import SizeLine from '../components/packet/SizeLine';
import SizePanel from '../components/packet/SizePanel';
import Warnings from '../components/packet/Warnings';
import {
  Banner,
  Button,
  Page,
  PageBody,
  SectionTitle,
  useAnnouncement,
  useDialog,
  useLeaveGuard,
} from '../components/ui';
import { useActions, useIsPro, useSettings, useStore, useToday } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { ROUTES } from '../constants/routes';
import { packetAccess } from '../services/billing/limits';
import { planPacket } from '../services/packet/plan';
import { warningsOf } from '../services/packet/warnings';
import FirstPage from './packet/FirstPage';
import PacketVersions from './packet/PacketVersions';
import WhileIdle from './common/WhileIdle';
import withDossier from './common/withDossier';

function PacketScreen({ navigation, params: { caseId }, dossier }) {
  const { dispute, packets } = dossier;
  const { editCase, updateEvidence, checkPacketAllowed, generatePacket } = useActions();
  const settings = useSettings();
  const isPro = useIsPro();
  const today = useToday();
  const { region } = useStore().read.locale;
  const { hasUnsaved } = useLeaveGuard();
  const [attempt, isBusy] = useAttempt();
  const dialog = useDialog();
  const plan = useMemo(
    () => planPacket(dossier, { businessName: settings.businessName, region, today }),
    [dossier, settings.businessName, region, today],
  );
  const warnings = useMemo(() => warningsOf(dossier, plan, today), [dossier, plan, today]);
  const latest = packets.at(-1);
  const isCurrent = latest?.fingerprint === plan.fingerprint;
  const onEdit = (changes) => editCase(caseId, changes);
  useAnnouncement(latest && `Version ${latest.version} is ready`, { atFirst: false });

  function goFix({ to, ...target }) {
    if (to === 'settings') navigation.popTo(ROUTES.home, { screen: ROUTES.settings });
    else if (ROUTES[to]) navigation.navigate(ROUTES[to], { caseId, showsDetails: true, ...target });
    else navigation.popTo(ROUTES.case, { caseId, pane: to, ...target });
  }

  async function generate() {
    checkPacketAllowed(caseId);
    const question = {
      title: 'Generate with these warnings?',
      message: warnings.map(({ title }) => `• ${title}`),
    };
    if (!warnings.length || (await dialog.confirm('Generate anyway', question))) await generatePacket(caseId);
  }

  const footer = (
    <WhileIdle>
      {!plan.isMeasured && <SizeLine plan={plan} />}
      <Button
        look={isCurrent ? 'outline' : 'main'}
        icon="picture-as-pdf"
        label={latest ? 'Regenerate PDF' : 'Generate PDF'}
        disabled={isBusy || hasUnsaved}
        onPress={() => attempt(generate)}
      />
    </WhileIdle>
  );

  return (
    <Page title="Packet preview" subtitle={dispute.title} onBack={navigation.goBack}>
      {/* A new version returns the page to its top, where that version appears. */}
      <PageBody key={latest?.id} footer={footer}>
        <PacketVersions dossier={dossier} fingerprint={plan.fingerprint} />
        <Banner
          icon="cloud-upload"
          text="Review the draft, then upload it yourself on your processor’s site. There is usually only one submission."
        />
        <FreePacketNote access={packetAccess(dispute, settings, isPro)} />
        <Warnings warnings={warnings} onFix={goFix} />
        <SizePanel
          plan={plan}
          uploadLimit={dispute.uploadLimit}
          onChange={(uploadLimit) => onEdit({ uploadLimit })}
        />
        <SectionTitle title="Page 1" />
        <FirstPage
          dispute={dispute}
          contents={plan.contents}
          onEditStatement={() => goFix({ to: 'statement' })}
        />
        <SectionTitle title="What to include" aside="The cover always prints" />
        <ContentsPanel
          dossier={dossier}
          onEdit={onEdit}
          onUpdateFile={(id, changes) => updateEvidence(caseId, id, changes)}
        />
      </PageBody>
    </Page>
  );
}

export default withDossier(PacketScreen);
