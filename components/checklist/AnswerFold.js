import { View } from 'react-native';

import {
  acceptSituationsFor,
  chosenAcceptSituations,
  chosenDefences,
  defencesFor,
} from '../../services/checklist/guidance';
import { toggled } from '../../utils/lists';
import DetailFields from '../cases/DetailFields';
import { Banner, CheckRow, Copy, Fold } from '../ui';

/** The defences that fit this reason, and the situations in which it is better to stop. */
export default function AnswerFold({ dispute, onEdit }) {
  const defences = chosenDefences(dispute);
  const conceded = chosenAcceptSituations(dispute);
  const summary = [...defences, ...conceded].map(({ label }) => label).join(' · ');
  const option = (field, { key, label }) => (
    <CheckRow
      key={key}
      label={label}
      checked={dispute[field].includes(key)}
      onChange={() => onEdit({ [field]: toggled(dispute[field], key) })}
    />
  );
  return (
    <Fold title="What is your answer?" summary={summary || 'Choose what is true, and the checklist adapts'}>
      <View>
        {defencesFor(dispute).map((defence) => (
          <View key={defence.key}>
            {option('defences', defence)}
            {defences.includes(defence) && Boolean(defence.advice) && <Banner alert text={defence.advice} />}
          </View>
        ))}
      </View>
      <DetailFields names={defences.flatMap(({ asks = [] }) => asks)} dispute={dispute} onEdit={onEdit} />
      <View>
        <Copy variant="action">Better to accept when</Copy>
        {acceptSituationsFor(dispute).map((situation) => option('acceptSituations', situation))}
      </View>
      {conceded.length > 0 && (
        <Banner
          alert
          tone="caution"
          text="A bank is very unlikely to side with you on this. Accepting saves your time and admits no fault."
        />
      )}
    </Fold>
  );
}
