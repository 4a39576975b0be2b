import { StyleSheet, View } from 'react-native';

import { deadlineOf } from '../../services/cases/deadlines';
import { colors } from '../../theme/colors';
import { space } from '../../theme/spacing';
import { weekDay } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { plural } from '../../utils/words';
import { Cells, Panel, Spread, Stat } from '../ui';

export default function AtStakePanel({ overview: { atStake, nextDue, undecided }, now, signs }) {
  return (
    <Panel lead style={styles.panel}>
      <Spread>
        {atStake.map(({ currency, amountMinor }) => (
          <Stat
            key={currency}
            label={`In dispute · ${currency}`}
            value={formatMoney(amountMinor, currency, signs)}
            variant={atStake.length > 1 ? 'title' : 'figure'}
          />
        ))}
      </Spread>
      <View style={styles.rule} />
      <Cells>
        <Stat
          label="Next response due"
          value={nextDue ? weekDay(nextDue.dueDate) : 'None'}
          color={nextDue && deadlineOf(nextDue, now).isUrgent ? 'badInk' : 'ink'}
        />
        <Stat label="Awaiting your decision" value={plural(undecided, 'case')} />
      </Cells>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  rule: { height: 1, backgroundColor: colors.mark, opacity: 0.35 },
});
