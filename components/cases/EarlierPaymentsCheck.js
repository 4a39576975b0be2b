import { View } from 'react-native';

import { MATCHING_DETAILS } from '../../services/timeline/earlierPayments';
import { toggled } from '../../utils/lists';
import { Banner, CheckRow, Copy, DateField, Fold, Panel } from '../ui';

const TONES = { may_qualify: 'good', no: 'note', unknown: 'note' };

export default function EarlierPaymentsCheck({ payments, check, onChange }) {
  const day = (name) => ({
    optional: true,
    value: payments[name],
    onChange: (value) => onChange({ ...payments, [name]: value }),
  });
  return (
    <Panel rows>
      <Fold title="Has this card paid you before?" summary="Check Visa’s earlier-payments rule">
        <Copy variant="detail" color="inkSoft">
          Count only payments on the same card that were never disputed or reported as fraud. Payments to
          other sellers at your processor are reported to count too: ask it.
        </Copy>
        <DateField label="First earlier payment" {...day('first')} />
        <DateField label="Second earlier payment" {...day('second')} />
        <View>
          <Copy variant="label">The same on all three payments</Copy>
          {Object.entries(MATCHING_DETAILS).map(([key, label]) => (
            <CheckRow
              key={key}
              label={label}
              checked={payments.matches.includes(key)}
              onChange={() => onChange({ ...payments, matches: toggled(payments.matches, key) })}
            />
          ))}
        </View>
        <Banner alert tone={TONES[check.result]} text={check.text} />
      </Fold>
    </Panel>
  );
}
