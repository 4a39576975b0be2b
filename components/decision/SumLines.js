import { StyleSheet } from 'react-native';

import { formatMoney } from '../../utils/money';
import { formatDecimal } from '../../utils/numbers';
import { Copy, Line } from '../ui';

function SumLine({ label, working, value, testID }) {
  return (
    <Line accessible style={styles.line}>
      <Copy variant="label" style={styles.words}>
        {label}{' '}
        <Copy variant="caption" color="inkSoft">
          {' '}
          {working}
        </Copy>
      </Copy>
      <Copy variant="action" testID={testID} style={styles.figure}>
        {value}
      </Copy>
    </Line>
  );
}

export default function SumLines({ dispute, figures, signs }) {
  const money = (minor) => formatMoney(minor, dispute.currency, signs);
  const odds = dispute.winProbability;
  const rate = dispute.asksForRate ? 'no rate yet' : money(dispute.laborRateMinor);
  return (
    <>
      <SumLine
        label="Expected recovery"
        working={`${odds}% of ${money(dispute.amountMinor)}`}
        value={money(figures.recovery)}
        testID="expected-recovery"
      />
      {dispute.feeRecoverable && dispute.feeMinor > 0 && (
        <SumLine
          label="Fee back on a win"
          working={`${odds}% of ${money(dispute.feeMinor)}`}
          value={money(figures.feeBack)}
        />
      )}
      {dispute.responseFeeMinor > 0 && (
        <SumLine
          label="Response fee at risk"
          working={`${100 - odds}% of ${money(dispute.responseFeeMinor)}`}
          value={money(-figures.responseRisk)}
        />
      )}
      <SumLine
        label="Labor cost"
        working={`${formatDecimal(dispute.estHours, signs)} h × ${rate}`}
        value={money(-figures.labor)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline' },
  words: { flex: 1 },
  figure: { fontVariant: ['tabular-nums'], maxWidth: '60%', flexShrink: 0 },
});
