import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import Copy from './Copy';
import Labelled from './Labelled';
import Touch from './Touch';

/** One of a few options, as chips. `options` maps each value to its label. `even` chips share their row. */
export default function Choice({ label, name = label, even = false, options, value, onChange, error, hint }) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View role="radiogroup" aria-label={name} style={styles.chips}>
        {Object.entries(options).map(([option, text]) => {
          const isChosen = option === value;
          return (
            <Touch
              key={option}
              role="radio"
              label={text}
              accessibilityHint={label ? undefined : name}
              aria-checked={isChosen}
              onPress={() => onChange(option)}
              style={[styles.target, even && styles.evenTarget]}
            >
              <View style={[styles.chip, even && styles.evenChip, isChosen && styles.chosen]}>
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
  evenTarget: { flexGrow: 1, flexBasis: 72 },
  evenChip: { alignItems: 'center', paddingHorizontal: space.sm },
  chosen: { borderColor: colors.selected, backgroundColor: colors.selected },
});
