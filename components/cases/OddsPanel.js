import { View } from 'react-native';

import { breakEvenOf, mostHoursFor } from '../../services/decision/figures';
import { formatDecimal, readHours, readPercent } from '../../utils/numbers';
import { Cells, Copy, LiveField, LiveMoney, Panel, Slider, Spread } from '../ui';

export default function OddsPanel({ dispute, signs, onChange }) {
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
              {dispute.setByMerchant.includes('winProbability') ? 'Your estimate' : 'A starting guess'}
            </Copy>
          </View>
          <View style={{ width: 104 }}>
            <LiveField
              name="Win probability percent"
              suffix="%"
              inputMode="numeric"
              selectTextOnFocus
              read={readPercent}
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
      <Cells basis={150}>
        <LiveField
          label="Estimated hours"
          suffix="hours"
          inputMode="decimal"
          selectTextOnFocus
          hint={mostHours !== null && `Worth at most ${formatDecimal(mostHours, signs)} h`}
          format={(hours) => formatDecimal(hours, signs)}
          read={(text) => readHours(text, signs)}
          {...input('estHours')}
        />
        <LiveMoney
          label="Labor rate"
          suffix="/h"
          currency={dispute.currency}
          signs={signs}
          {...input('laborRateMinor')}
        />
      </Cells>
    </Panel>
  );
}
