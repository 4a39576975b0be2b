import { StyleSheet, View } from 'react-native';

import { VERDICTS } from '../../locales/en';
import { colors, tones } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { formatMoney } from '../../utils/money';
import { formatDecimal } from '../../utils/numbers';
import { Copy, Icon, Line, Panel, Spread, Stack, useAnnouncement } from '../ui';

const LOOKS = {
  fight: { tone: 'good', icon: 'trending-up', disc: colors.goodSolid },
  marginal: { tone: 'caution', icon: 'trending-flat', disc: colors.cautionInk },
  accept: { tone: 'note', icon: 'trending-down', disc: colors.noteInk },
};

function SumLine({ label, working, value, testID }) {
  return (
    <Spread accessible>
      <View style={styles.shrinks}>
        <Copy variant="item">{label}</Copy>
        <Copy variant="caption" color="inkSoft">
          {working}
        </Copy>
      </View>
      <Copy variant="heading" testID={testID} style={styles.figure}>
        {value}
      </Copy>
    </Spread>
  );
}

/** The verdict first, then the lines that add up to it. */
export default function VerdictPanel({ dispute, figures, signs }) {
  const { recovery, feeBack, responseRisk, labor, net, verdict } = figures;
  const { tone, icon, disc } = LOOKS[verdict];
  const { ink, wash } = tones[tone];
  const money = (minor) => formatMoney(minor, dispute.currency, signs);
  const odds = dispute.winProbability;
  useAnnouncement(`Verdict: ${VERDICTS[verdict]}`, { atFirst: false });
  return (
    <Panel rows>
      <Spread style={[styles.head, { backgroundColor: wash }]}>
        <Line gap="md" style={styles.shrinks}>
          <View style={[styles.disc, { backgroundColor: disc }]}>
            <Icon name={icon} size={26} color="inkInverse" />
          </View>
          <View accessible role="status" style={styles.shrinks}>
            <Copy variant="caption" color={ink}>
              Verdict
            </Copy>
            <Copy variant="display" color={ink} testID="verdict">
              {VERDICTS[verdict]}
            </Copy>
          </View>
        </Line>
        <View accessible style={styles.net}>
          <Copy variant="caption" color={ink}>
            Net expected value
          </Copy>
          <Copy variant="display" color={ink} testID="net">
            {(net > 0 ? '+' : '') + money(net)}
          </Copy>
        </View>
      </Spread>
      <Stack gap="sm" style={styles.lines}>
        <SumLine
          label="Expected recovery"
          working={`${odds}% of ${money(dispute.amountMinor)}`}
          value={money(recovery)}
          testID="expected-recovery"
        />
        {dispute.feeRecoverable && (
          <SumLine
            label="Fee returned on a win"
            working={`${odds}% of ${money(dispute.feeMinor)}`}
            value={money(feeBack)}
          />
        )}
        {dispute.responseFeeMinor > 0 && (
          <SumLine
            label="Response fee at risk"
            working={`${100 - odds}% of ${money(dispute.responseFeeMinor)}`}
            value={money(-responseRisk)}
          />
        )}
        <SumLine
          label="Labor cost"
          working={`${formatDecimal(dispute.estHours, signs)} h × ${money(dispute.laborRateMinor)}`}
          value={money(-labor)}
        />
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingVertical: space.md },
  disc: { padding: space.md - 1, borderRadius: corners.pill },
  shrinks: { flexShrink: 1, maxWidth: '100%' },
  net: { flexGrow: 1, alignItems: 'flex-end', maxWidth: '100%' },
  lines: { paddingHorizontal: space.lg, paddingVertical: space.md },
  figure: { fontVariant: ['tabular-nums'] },
});
