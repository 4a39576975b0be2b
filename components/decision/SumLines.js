import { StyleSheet } from 'react-native';

import { space } from '../../theme/spacing';
import { formatMoney } from '../../utils/money';
import { formatDecimal } from '../../utils/numbers';
import { Copy, Spread } from '../ui';

function SumLine({ label, working, value, testID }) {
  return (
    <Spread accessible style={styles.line}>
      <Spread style={styles.words}>
        <Copy variant="label">{label}</Copy>
        <Copy variant="caption" color="inkSoft">
          {working}
        </Copy>
      </Spread>
      <Copy variant="action" testID={testID} style={styles.figure}>
        {value}
      </Copy>
    </Spread>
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
  line: { alignItems: 'baseline', columnGap: space.sm, rowGap: 0 },
  words: {
    flexGrow: 1,
    flexBasis: 170,
    justifyContent: 'flex-start',
    alignItems: 'baseline',
    columnGap: space.sm,
    rowGap: 0,
    maxWidth: '100%',
  },
  figure: { fontVariant: ['tabular-nums'], marginLeft: 'auto' },
});
