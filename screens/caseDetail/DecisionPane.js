import { useEffect, useMemo, useState } from 'react';

import Findings from '../../components/cases/Findings';
import FeesPanel from '../../components/decision/FeesPanel';
import OddsPanel from '../../components/decision/OddsPanel';
import OddsReasons from '../../components/decision/OddsReasons';
import VerdictPanel from '../../components/decision/VerdictPanel';
import FreePacketNote from '../../components/packet/FreePacketNote';
import { Banner, Fold, LiveText, PageBody, Panel } from '../../components/ui';
import { useActions, useIsPro, useSettings, useSigns } from '../../context/WorkbenchContext';
import { useNow } from '../../hooks/useNow';
import { NOTE_LIMIT } from '../../records/fields';
import { packetAccess } from '../../services/billing/limits';
import { awaitsResponse } from '../../services/cases/status';
import { adviceForStatus } from '../../services/decision/advice';
import { tallyOf } from '../../services/decision/answers';
import { assess } from '../../services/decision/assessment';
import Conflicts from '../common/Conflicts';
import DecisionButtons from './DecisionButtons';
import Questions from './Questions';
import RateField from './RateField';
import ResponseFeeField from './ResponseFeeField';

export default function DecisionPane({ dossier, navigation, showPane }) {
  const { dispute } = dossier;
  const { setDecisionInput, followOdds, refreshOdds } = useActions();
  const access = packetAccess(dispute, useSettings(), useIsPro());
  const now = useNow();
  const signs = useSigns();
  const assessment = useMemo(() => assess(dossier, now, signs), [dossier, now, signs]);
  const { odds, notes, findings, leansToAccept, isStale } = assessment;
  const isOpen = awaitsResponse(dispute);
  const tally = tallyOf(odds.answers);
  const advice = adviceForStatus(dispute);
  const inputs = { dispute, signs, onChange: (field, value) => setDecisionInput(dispute.id, field, value) };
  const onFollow = () => followOdds(dispute.id);

  // The field stays in the card once it is there, since the first digit typed removes the obstacle.
  const [asksRateInCard, setAsksRateInCard] = useState(false);
  if (assessment.obstacle?.key === 'no_rate' && !asksRateInCard) setAsksRateInCard(true);
  const rateField = <RateField dispute={dispute} />;

  useEffect(() => {
    if (isStale) refreshOdds(dispute.id);
  }, [isStale, dispute.id, refreshOdds]);

  return (
    // The key returns the page to its top, where the advice on accepting appears.
    <PageBody
      key={dispute.status === 'accepted'}
      footer={<DecisionButtons {...{ dispute, leansToAccept, navigation, showPane }} />}
    >
      {dispute.status === 'accepted' && <Banner alert title="You decided to accept" text={advice} />}
      <VerdictPanel dispute={dispute} assessment={assessment} signs={signs}>
        {asksRateInCard && rateField}
      </VerdictPanel>
      {tally.total > 0 && (
        <Panel rows>
          <Fold title="Quick questions" summary={tally.words} startsOpen={isOpen && tally.left > 0}>
            <Questions dossier={dossier} answers={odds.answers} />
          </Fold>
        </Panel>
      )}
      {isOpen && <Conflicts dossier={dossier} />}
      <Findings findings={findings} />
      {notes.length > 1 && <Banner text={notes.slice(1).map(({ text }) => text)} />}
      <OddsPanel {...inputs} onFollow={onFollow} rateField={!asksRateInCard && rateField}>
        {isOpen && <OddsReasons dispute={dispute} assessment={assessment} onFollow={onFollow} />}
      </OddsPanel>
      <FeesPanel {...inputs}>
        <ResponseFeeField dispute={dispute} />
      </FeesPanel>
      {dispute.decision === 'fight' && advice && <Banner title="You decided to fight" text={advice} />}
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
