import { View } from 'react-native';

import { awaitsResponse } from '../../services/cases/status';
import { breakEvenOf, mostHoursFor } from '../../services/decision/figures';
import { hasOwnOdds } from '../../services/decision/odds';
import { formatDecimal, readHours, readPercent } from '../../utils/numbers';
import HoursField from '../cases/HoursField';
import { Cells, Copy, LiveField, Panel, Slider, Spread } from '../ui';

function originOf(dispute) {
  if (hasOwnOdds(dispute)) return 'Your own figure';
  return awaitsResponse(dispute) ? 'Follows the case until you set it' : 'As it stood at the time';
}

export default function OddsPanel({ dispute, signs, onChange, onFollow, rateField, children }) {
  const breakEven = breakEvenOf(dispute);
  const mostHours = mostHoursFor(dispute);
  const input = (field) => ({ value: dispute[field], onCommit: (value) => onChange(field, value) });
  return (
    <Panel>
      <View>
        <Spread>
          <View style={{ maxWidth: '100%' }}>
            <Copy variant="item">Win probability</Copy>
            <Copy variant="caption" color="inkSoft">
              {originOf(dispute)}
            </Copy>
          </View>
          <View style={{ width: 104 }}>
            <LiveField
              name="Win probability percent"
              suffix="%"
              inputMode="numeric"
              selectTextOnFocus
              read={readPercent}
              onRevert={hasOwnOdds(dispute) ? undefined : onFollow}
              {...input('winProbability')}
            />
          </View>
        </Spread>
        <Slider
          label="Win probability"
          value={dispute.winProbability}
          mark={breakEven}
          onChange={(value) => onChange('winProbability', value)}
        />
        <Copy variant="badge" style={{ textAlign: 'center' }}>
          {breakEven > 100
            ? 'Even a certain win would not pay for the time'
            : `Break-even ${formatDecimal(breakEven, signs)}%`}
        </Copy>
      </View>
      {children}
      <Cells basis={150}>
        <LiveField
          as={HoursField}
          signs={signs}
          label="Estimated hours"
          selectTextOnFocus
          hint={mostHours !== null && `Worth at most ${formatDecimal(mostHours, signs)} h`}
          format={(hours) => formatDecimal(hours, signs)}
          read={(text) => readHours(text, signs)}
          {...input('estHours')}
        />
        {rateField}
      </Cells>
    </Panel>
  );
}
