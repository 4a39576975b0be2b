import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { ROOT_CAUSES } from '../../locales/en';
import { colors } from '../../theme/colors';
import { space } from '../../theme/spacing';
import { Copy, Spread } from '../ui';

const BAR = 12;

/** Labels are ordinary text beside the drawing, so they grow with the phone's text size. */
export default function CauseChart({ causes, money }) {
  if (!causes.length) return <Copy color="inkSoft">No losses so far.</Copy>;
  return causes.map(({ rootCause, count, lost }) => {
    const name = ROOT_CAUSES[rootCause] ?? 'No cause given';
    const figure = `${count} ${count === 1 ? 'loss' : 'losses'} · ${money(lost)}`;
    return (
      <View key={name} accessible role="img" aria-label={`${name}: ${figure}`} style={{ gap: space.xs }}>
        <Spread>
          <Copy variant="label">{name}</Copy>
          <Copy variant="detail" color="inkSoft">
            {figure}
          </Copy>
        </Spread>
        <Svg width="100%" height={BAR}>
          <Rect width="100%" height={BAR} rx={BAR / 2} fill={colors.sand} />
          <Rect
            width={`${Math.max(3, (100 * lost) / causes[0].lost)}%`}
            height={BAR}
            rx={BAR / 2}
            fill={colors.mark}
          />
        </Svg>
      </View>
    );
  });
}
