import { useMemo } from 'react';

import FeesPanel from '../../components/cases/FeesPanel';
import Findings from '../../components/cases/Findings';
import OddsPanel from '../../components/cases/OddsPanel';
import OddsSuggestion from '../../components/cases/OddsSuggestion';
import VerdictNotes from '../../components/cases/VerdictNotes';
import VerdictPanel from '../../components/cases/VerdictPanel';
import AnswerFold from '../../components/checklist/AnswerFold';
import FreePacketNote from '../../components/packet/FreePacketNote';
import {
  Banner,
  Button,
  Cells,
  FooterNote,
  LiveText,
  PageBody,
  Panel,
  useLeaveGuard,
} from '../../components/ui';
import { useActions, useIsPro, useSettings, useSigns, useToday } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { packetAccess } from '../../services/billing/limits';
import { awaitsResponse, isUndecided } from '../../services/cases/status';
import { adviceForStatus } from '../../services/decision/advice';
import { figuresOf } from '../../services/decision/figures';
import { suggestOdds } from '../../services/decision/odds';
import { findingsOf } from '../../services/timeline/findings';
import { NOTE_LIMIT } from '../../records/fields';
import PreviewButton from './PreviewButton';

const RECORDED = { fight: 'You decided to fight', accept: 'You decided to accept' };

function DecisionButtons({ dispute, navigation, onRecord }) {
  const { hasUnsaved } = useLeaveGuard();
  const canAccept = awaitsResponse(dispute);
  return (
    <>
      <FooterNote isProblem={hasUnsaved}>
        {hasUnsaved
          ? 'The figures leave out the field marked in red.'
          : 'An estimate, not legal advice or a guarantee.'}
      </FooterNote>
      {canAccept && (
        <Cells>
          <Button label="Accept" disabled={hasUnsaved} onPress={() => onRecord('accepted')} />
          {isUndecided(dispute) ? (
            <Button
              look="main"
              label="Fight this dispute"
              disabled={hasUnsaved}
              onPress={() => onRecord('fighting')}
            />
          ) : (
            <PreviewButton caseId={dispute.id} navigation={navigation} />
          )}
        </Cells>
      )}
    </>
  );
}

export default function DecisionPane({ dossier: { dispute, items, events }, navigation, showPane }) {
  const { setDecisionInput, editCase, moveCase } = useActions();
  const settings = useSettings();
  const isPro = useIsPro();
  const today = useToday();
  const signs = useSigns();
  const [attempt] = useAttempt();
  const figures = figuresOf(dispute);
  const findings = useMemo(() => findingsOf(dispute, events, today), [dispute, events, today]);
  const access = packetAccess(dispute, settings, isPro);
  const advice = adviceForStatus(dispute);
  const inputs = { dispute, signs, onChange: (field, value) => setDecisionInput(dispute.id, field, value) };

  async function record(status) {
    moveCase(dispute.id, status);
    if (status === 'fighting') await showPane('checklist');
  }

  const footer = (
    <DecisionButtons
      dispute={dispute}
      onRecord={(status) => attempt(() => record(status))}
      navigation={navigation}
    />
  );

  return (
    // The key returns the page to its top, where the advice on accepting appears.
    <PageBody key={dispute.status === 'accepted'} footer={footer}>
      {dispute.status === 'accepted' && <Banner alert title={RECORDED.accept} text={advice} />}
      <VerdictPanel dispute={dispute} figures={figures} signs={signs} />
      <VerdictNotes dispute={dispute} verdict={figures.verdict} signs={signs} />
      <Findings findings={findings.filter(({ decisive }) => decisive)} />
      <OddsPanel {...inputs} />
      <OddsSuggestion
        suggestion={suggestOdds(dispute, items, findings)}
        current={dispute.winProbability}
        onApply={(percent) => inputs.onChange('winProbability', percent)}
      />
      <Findings findings={findings.filter(({ decisive }) => !decisive)} />
      <Panel rows>
        <AnswerFold dispute={dispute} onEdit={(changes) => editCase(dispute.id, changes)} />
      </Panel>
      <FeesPanel {...inputs} />
      {dispute.decision === 'fight' && advice && <Banner title={RECORDED.fight} text={advice} />}
      {access === 'needs_pro' && <FreePacketNote access={access} />}
      <Panel>
        <LiveText
          multiline
          label="Decision note"
          hint="For you only. Never printed."
          limit={NOTE_LIMIT}
          value={dispute.decisionNote}
          onCommit={(note) => inputs.onChange('decisionNote', note)}
        />
      </Panel>
    </PageBody>
  );
}
