import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '../../theme/colors';
import { space } from '../../theme/spacing';
import { monthName } from '../../utils/dates';
import { Copy, Icon, Line, Spread } from '../ui';

const HEIGHT = 96;
const SERIES = [
  { field: 'recovered', label: 'Recovered (left)', color: 'goodSolid', x: '14%' },
  { field: 'lost', label: 'Lost (right)', color: 'badSolid', x: '52%' },
];

export default function TrendChart({ trend, money }) {
  const tallest = Math.max(1, ...trend.flatMap(({ recovered, lost }) => [recovered, lost]));
  return (
    <>
      <Copy variant="caption" color="inkSoft">
        {monthName(trend[0].month)} to {monthName(trend.at(-1).month)}. The tallest bar is {money(tallest)}.
      </Copy>
      <View style={styles.months}>
        {trend.map((point) => (
          <View
            key={point.month}
            accessible
            role="img"
            aria-label={`${monthName(point.month)}: recovered ${money(point.recovered)}, lost ${money(point.lost)}`}
            style={styles.month}
          >
            <Svg width="100%" height={HEIGHT + 1}>
              {SERIES.map(({ field, color, x }) => {
                const height = Math.ceil((HEIGHT * point[field]) / tallest);
                return (
                  <Rect
                    key={field}
                    x={x}
                    y={HEIGHT - height}
                    width="34%"
                    height={height}
                    rx={2}
                    fill={colors[color]}
                  />
                );
              })}
              <Rect y={HEIGHT} width="100%" height={1} fill={colors.rule} />
            </Svg>
            <Copy variant="caption" color="inkSoft" numberOfLines={1} style={styles.label}>
              {monthName(point.month).slice(0, 3)}
            </Copy>
          </View>
        ))}
      </View>
      <Spread style={styles.legend}>
        {SERIES.map(({ label, color }) => (
          <Line key={label} gap="xs">
            <Icon name="circle" size={12} color={color} />
            <Copy variant="caption">{label}</Copy>
          </Line>
        ))}
      </Spread>
    </>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row' },
  month: { flex: 1, gap: space.xs },
  label: { textAlign: 'center' },
  legend: { justifyContent: 'center' },
});
