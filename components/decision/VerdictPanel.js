import { StyleSheet, View } from 'react-native';

import { VERDICTS } from '../../locales/en';
import { colors, tones } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { typography } from '../../theme/typography';
import { formatMoney } from '../../utils/money';
import { Copy, Grow, Icon, Line, Panel, Spread, Stack, useAnnouncement } from '../ui';
import SumLines from './SumLines';

const ICONS = { fight: 'trending-up', marginal: 'trending-flat', accept: 'trending-down' };
const DISCS = {
  good: colors.goodSolid,
  caution: colors.cautionInk,
  note: colors.noteInk,
  plain: colors.inkSoft,
};

function Obstacle({ obstacle: { title, text, blocks } }) {
  const { ink, wash } = tones[blocks ? 'bad' : 'caution'];
  return (
    <Line style={[styles.section, styles.obstacle, { backgroundColor: wash }]}>
      <Icon name={blocks ? 'error-outline' : 'schedule'} size={20} color={ink} />
      <Grow accessible testID="obstacle">
        <Copy variant="action" color={ink}>
          {title}
        </Copy>
        <Copy variant="detail" color={ink}>
          {text}
        </Copy>
      </Grow>
    </Line>
  );
}

/** What stands in the way, the verdict, why in two lines, then the lines that add up to it. */
export default function VerdictPanel({ dispute, assessment, signs, children }) {
  const { figures, obstacle, gist, tone } = assessment;
  const { net, verdict } = figures;
  const { ink, wash } = tones[tone];
  useAnnouncement([obstacle?.title, `Verdict: ${VERDICTS[verdict]}`].filter(Boolean).join('. '), {
    atFirst: false,
  });
  return (
    <Panel rows>
      {obstacle && <Obstacle obstacle={obstacle} />}
      <Stack gap="xs" style={[styles.section, { backgroundColor: wash }]}>
        <Spread>
          <Line gap="md" style={styles.shrinks}>
            <View style={[styles.disc, { backgroundColor: DISCS[tone] }]}>
              <Icon name={ICONS[verdict]} size={26} color="inkInverse" />
            </View>
            <View accessible role="status" style={styles.shrinks}>
              <Copy variant="caption" color={ink}>
                {obstacle ? 'By the numbers' : 'Verdict'}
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
              {(net > 0 ? '+' : '') + formatMoney(net, dispute.currency, signs)}
            </Copy>
          </View>
        </Spread>
        {Boolean(gist) && (
          <Copy variant="detail" color={ink} testID="verdict-note" style={styles.gist}>
            {gist}
          </Copy>
        )}
      </Stack>
      <Stack gap="xs" style={styles.section}>
        <SumLines dispute={dispute} figures={figures} signs={signs} />
        {children}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: space.lg, paddingVertical: space.sm + 2 },
  obstacle: { alignItems: 'flex-start' },
  gist: { minHeight: 2 * typography.detail.lineHeight },
  disc: { padding: space.md - 1, borderRadius: corners.pill },
  shrinks: { flexShrink: 1, maxWidth: '100%' },
  net: { flexGrow: 1, alignItems: 'flex-end', maxWidth: '100%' },
});
