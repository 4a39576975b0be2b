import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import Copy from './Copy';
import Labelled from './Labelled';
import Touch from './Touch';

/** One of a few options, as chips. `options` maps each value to its label. */
export default function Choice({ label, options, value, onChange, error, hint }) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {Object.entries(options).map(([option, text]) => {
          const isChosen = option === value;
          return (
            <Touch
              key={option}
              role="radio"
              label={text}
              aria-checked={isChosen}
              onPress={() => onChange(option)}
              style={styles.target}
            >
              <View style={[styles.chip, isChosen && styles.chosen]}>
                <Copy variant="label" color={isChosen ? 'inkInverse' : 'ink'}>
                  {text}
                </Copy>
              </View>
            </Touch>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm + 1,
    borderWidth: 1,
    borderRadius: corners.pill,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  chosen: { borderColor: colors.selected, backgroundColor: colors.selected },
});
